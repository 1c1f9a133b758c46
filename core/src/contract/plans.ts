import type { InferType } from 'yup';
import { payoutCurrencies } from '../corridors/corridors';
import { parseDay } from '../input/identity';
import { runWaits } from '../rules/automatic-plan';
import { MAX_JARS } from '../rules/jars';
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
  text,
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
  /** For the recipient's statement. If left out, the last message to this recipient is used. */
  message: text(),
});

const planFields = group({
  /** Chosen by the caller as an idempotency key, so that saving twice makes one plan. */
  id: id(),
  accountId: id(),
  /** A plan needs at least one send or saving. */
  sends: list(plannedSend, MAX_PLAN_SENDS).min(0),
  savings: list(group({ jarId: id(), amountCents: minorUnits().required() }), MAX_JARS)
    .min(0)
    .optional(),
  /** Lets the plan run by itself. `maxCents` is the most that one run may take, with fees and savings. */
  automatic: group({ maxCents: minorUnits().required() }).nullable().default(undefined).optional(),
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
  sends: reply.list(preparedSend.shape({ message: reply.text().optional() })),
  savings: reply.list(
    reply.record({ jarId: reply.id(), jarName: reply.text(), amountCents: reply.integer() }),
  ),
  automatic: reply.record({ maxCents: reply.integer() }).nullable(),
  /** Whether the occurrence below will go without a tap. */
  runsByItself: reply.flag(),
  /** The day of the next automatic run, even if an earlier occurrence is waiting for a tap. */
  nextRunOn: reply.text().nullable(),
  /** Set if an automatic run was refused: what it now waits for, why, and until when it is retried. */
  waiting: reply
    .record({ for: reply.oneOf(runWaits), refusal: reply.refusal(), until: reply.instant() })
    .nullable(),
  /** What one run would take from the balance at recent rates. Null while a rate is unknown. */
  costCents: reply.integer().nullable(),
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
  pause: route(
    'PUT',
    '/v1/plans/{id}/paused',
    'session_or_pin',
    'Pause or resume it. Resuming an automatic plan needs the PIN',
  )
    .input(
      checked(group({ id: id(), on: flag().required(), confirmation: confirmation.optional() })),
    )
    .output(stripped(plan)),
  skip: route('POST', '/v1/plans/{id}/skip', 'session', 'Leave one occurrence out')
    .input(checked(occurrence))
    .output(stripped(plan)),
  undoSkip: route(
    'POST',
    '/v1/plans/{id}/undo-skip',
    'session_or_pin',
    'Bring back the occurrence that was skipped last. An automatic plan needs the PIN',
  )
    .input(checked(occurrence.shape({ confirmation: confirmation.optional() })))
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
          quoteIds: list(id(), MAX_PLAN_SENDS).min(0),
          /** The first transfer's id, made by the caller so that it can be looked up after a lost reply. */
          transferId: id().optional(),
          confirmation,
        }),
      ),
    )
    .output(stripped(reply.record({ items: reply.list(transfer) }))),
};
