import type { InferType } from 'yup';
import { payoutCurrencies } from '../corridors/corridors';
import { parseDay } from '../input/identity';
import { MAX_PLAN_SENDS, planRepeats } from '../rules/plan';
import {
  choice,
  confirmation,
  flag,
  group,
  id,
  list,
  minorUnits,
  timeZone,
  typed,
  version,
} from './fields';
import { route } from './route';
import { byAccount, byId, checked, nothing, stripped } from './schema';
import { preparedSend, quote, transfer } from './transfers';
import * as reply from './reply-fields';

const plannedSend = group({
  recipientId: id(),
  sourceCents: minorUnits(),
  targetMinor: minorUnits(),
  /** The currency that the caller saw. The plan is refused if the recipient now takes another. */
  targetCurrency: choice(payoutCurrencies),
});

const planFields = group({
  /** Chosen by the caller as an idempotency key, so that saving twice makes one plan. */
  id: id(),
  accountId: id(),
  sends: list(plannedSend, MAX_PLAN_SENDS),
  repeat: choice(planRepeats).required(),
  /** Today, if not given. */
  startsOn: typed(parseDay),
  /** For a `payday` plan: a deposit above this amount makes the plan due. */
  aboveCents: minorUnits()
    .min(0, 'negative')
    .when('repeat', ([repeat], above) => (repeat === 'payday' ? above.required() : above.strip())),
  timeZone: timeZone(),
  version: version(),
});

const plan = reply.record({
  id: reply.id(),
  accountId: reply.id(),
  sends: reply.list(preparedSend),
  /** True if a recipient was deleted or changed currency. Saving the plan clears it. */
  lostRecipient: reply.flag(),
  repeat: reply.oneOf(planRepeats),
  startsOn: reply.text(),
  aboveCents: reply.integer().nullable(),
  state: reply.oneOf(['waiting', 'due', 'paused']),
  /** The occurrence that is due, or else the next one. `dueOn` is its day, if it has one. */
  occurrenceId: reply.id(),
  dueOn: reply.text().nullable(),
  /** Set when this occurrence retries undelivered sends: the ids of the recipients to pay. */
  undelivered: reply.list(reply.id()),
  /** About three months of past occurrences, and any sent or skipped early. Newest first. */
  history: reply.list(
    reply.record({
      id: reply.id(),
      dueOn: reply.text(),
      outcome: reply.oneOf(['sent', 'undelivered', 'skipped', 'missed', 'settled']),
      canUndo: reply.flag(),
    }),
  ),
  version: reply.text(),
});

const occurrence = group({ id: id(), occurrenceId: id() });

export type PlanFields = InferType<typeof planFields>;
export type Plan = InferType<typeof plan>;
export type Occurrence = InferType<typeof occurrence>;

export const plans = {
  list: route('GET', '/v1/accounts/{accountId}/plans', 'session', 'Your plans')
    .input(byAccount)
    .output(stripped(reply.record({ items: reply.list(plan) }))),
  save: route('PUT', '/v1/plans/{id}', 'pin', 'Make a plan, or change it')
    .input(checked(planFields.shape({ confirmation })))
    .output(stripped(plan)),
  pause: route('PUT', '/v1/plans/{id}/paused', 'session', 'Pause or resume it')
    .input(checked(group({ id: id(), on: flag().required() })))
    .output(stripped(plan)),
  skip: route('POST', '/v1/plans/{id}/skip', 'session', 'Leave one occurrence out')
    .input(checked(occurrence))
    .output(stripped(plan)),
  undoSkip: route(
    'POST',
    '/v1/plans/{id}/undo-skip',
    'session',
    'Bring back the occurrence that was skipped last',
  )
    .input(checked(occurrence))
    .output(stripped(plan)),

  remove: route('DELETE', '/v1/plans/{id}', 'session', 'Delete it').input(byId).output(nothing),
  quote: route(
    'POST',
    '/v1/plans/{id}/quotes',
    'session',
    'Price each send. A refusal of their total is on the last quote',
  )
    .input(checked(occurrence))
    .output(stripped(reply.record({ items: reply.list(quote) }))),
  send: route(
    'POST',
    '/v1/plans/{id}/transfers',
    'pin',
    'Send all of an occurrence, or none. Sent again, it returns its transfers',
  )
    .meta({ guard: 'pin', decidesResetHold: true })
    .input(
      checked(
        occurrence.shape({
          quoteIds: list(id(), MAX_PLAN_SENDS),
          /** The first transfer's id, made by the caller so that it can be looked up after a lost reply. */
          transferId: id().optional(),
          confirmation,
        }),
      ),
    )
    .output(stripped(reply.record({ items: reply.list(transfer) }))),
};
