import type { InferType } from 'yup';
import { accountStatuses } from '../rules/access';
import { spending } from './family';
import { group, timeZone } from './fields';
import { route } from './route';
import { byId, checked, stripped } from './schema';
import * as reply from './reply-fields';

const account = reply.record({
  id: reply.id(),
  ownerId: reply.id(),
  /** Null for a member who may see only their allowance. */
  balanceCents: reply.integer().nullable(),
  /** The money in jars, which is not part of `balanceCents`. Null for a member who does not see everything. */
  savedCents: reply.integer().nullable(),
  currency: reply.oneOf(['USD']),
  rewardRate: reply.text(),
  status: reply.oneOf(accountStatuses),
  createdAt: reply.instant(),
  /** The caller's own monthly limit and spending on this account. */
  spending,
});

export type Account = InferType<typeof account>;

export const accounts = {
  open: route('POST', '/v1/accounts', 'session', 'Open your own account, unless you have one')
    .input(checked(group({ timeZone: timeZone() })))
    .output(stripped(reply.record({ id: reply.id() }))),

  get: route('GET', '/v1/accounts/{id}', 'session', 'An account and its balance')
    .input(byId)
    .output(stripped(account)),
};
