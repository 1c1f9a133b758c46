import type { InferType } from 'yup';
import { parseDay } from '../input/identity';
import { confirmation, group, id, line, minorUnits, typed, version } from './fields';
import { route } from './route';
import { byAccount, byId, checked, nothing, stripped } from './schema';
import { statedAmount, statedLimit } from './stated-amounts';

import * as reply from './reply-fields';

const jarFields = group({
  name: line(40).required(),
  goal: statedAmount.nullable().default(null).optional(),
  /** The day by which to reach the goal. */
  goalOn: typed(parseDay),
});

const move = group({ id: id(), moveId: id(), amountCents: minorUnits().required() });

const jar = reply.record({
  id: reply.id(),
  name: reply.text(),
  balanceCents: reply.integer(),
  goal: statedLimit,
  goalOn: reply.text().nullable(),
  /** Null without a goal, or while we have no rate for its currency. */
  progress: reply
    .record({
      /** The jar's money in the goal's currency, at a recent rate. */
      savedMinor: reply.integer(),
      shortCents: reply.integer(),
      /** What to add each month. Null without a day, after it, or once the goal is reached. */
      monthlyCents: reply.integer().nullable(),
    })
    .nullable(),
  version: reply.text(),
});

export type Jar = InferType<typeof jar>;
export type JarFields = InferType<typeof jarFields>;
export type JarMove = InferType<typeof move>;

export const jars = {
  list: route('GET', '/v1/accounts/{accountId}/jars', 'session', "An account's jars")
    .input(byAccount)
    .output(stripped(reply.record({ items: reply.list(jar) }))),

  create: route('POST', '/v1/accounts/{accountId}/jars', 'session', 'Make a jar')
    .input(checked(jarFields.shape({ accountId: id() })))
    .output(stripped(jar)),

  edit: route('PUT', '/v1/jars/{id}', 'session', "Change a jar's name and goal")
    .input(checked(jarFields.shape({ id: id(), version: version() })))
    .output(stripped(jar)),

  deposit: route(
    'POST',
    '/v1/jars/{id}/deposits',
    'session',
    'Move money into a jar. A moveId sent again moves nothing.',
  )
    .input(checked(move))
    .output(stripped(jar)),

  withdraw: route(
    'POST',
    '/v1/jars/{id}/withdrawals',
    'pin',
    'Move money from a jar back to the balance',
  )
    .input(checked(move.shape({ confirmation })))
    .output(stripped(jar)),

  remove: route('DELETE', '/v1/jars/{id}', 'session', 'Delete an empty jar')
    .input(byId)
    .output(nothing),
};
