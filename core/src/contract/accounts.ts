import type { InferType } from 'yup';
import { declineReasons } from '../rules/purchase';
import { payoutRails } from '../rules/quote';
import { accountStatuses } from '../rules/send';
import { transferStates } from '../rules/transfer-states';
import { spending } from './family';
import { choice, group, id, instant, line, matching, timeZone } from './fields';
import { depositRails, depositStates } from './receiving';
import * as reply from './reply-fields';
import { route } from './route';
import { byId, checked, stripped } from './schema';

export const transactionTypes = ['card', 'send', 'receive', 'reward', 'fee', 'reversal'] as const;

const account = reply.record({
  id: reply.id(),
  ownerId: reply.id(),
  /** Null to a member who sees only their allowance. */
  balanceCents: reply.integer().nullable(),
  currency: reply.oneOf(['USD']),
  rewardRate: reply.text(),
  status: reply.oneOf(accountStatuses),
  createdAt: reply.instant(),
  /** The caller's own. */
  spending,
});

const transaction = reply.record({
  id: reply.id(),
  accountId: reply.id(),
  userId: reply.id(),
  type: reply.oneOf(transactionTypes),
  amountCents: reply.integer(),
  /** What was sent or received, where that was not dollars. */
  originalMinor: reply.integer().nullable(),
  originalCurrency: reply.text().nullable(),
  counterparty: reply.text(),
  rail: reply.oneOf([...depositRails, ...payoutRails, 'card', 'rewards', 'remainder', 'support']),
  /** The transfer, deposit or purchase behind it. */
  refId: reply.id(),
  state: reply.oneOf(['pending', 'posted', 'declined', 'held']),
  declineReason: reply.oneOf(declineReasons).nullable(),
  /** Whose it is, when it is not the caller's. */
  memberName: reply.text().nullable(),
  occurredAt: reply.instant(),
  transfer: reply
    .record({
      state: reply.oneOf(transferStates),
      nickname: reply.text().nullable(),
      institution: reply.text().nullable(),
    })
    .nullable(),
});

const transactionDetail = transaction.shape({
  reference: reply.text(),
  deposit: reply
    .record({
      state: reply.oneOf(depositStates),
      /** The payer's own words or number. */
      memo: reply.text().nullable(),
      network: reply.text().nullable(),
      timeline: reply.timeline(depositStates),
    })
    .nullable(),
});

const transactionQuery = group({
  id: id(),
  cursor: matching(/^\d{1,14}_\d{1,15}$/),
  /** 1 to 100. */
  limit: matching(/^([1-9]\d?|100)$/),
  type: choice(transactionTypes),
  userId: id().optional(),
  /** A name, a note or an amount. */
  search: line(60),
  from: instant(),
  before: instant(),
});

export type Account = InferType<typeof account>;
export type Transaction = InferType<typeof transaction>;
export type TransactionRail = Transaction['rail'];
export type TransactionDetail = InferType<typeof transactionDetail>;
export type TransactionQuery = InferType<typeof transactionQuery>;

export const accounts = {
  open: route('POST', '/v1/accounts', 'session', 'Open your own account, unless you have one')
    .input(checked(group({ timeZone: timeZone() })))
    .output(stripped(reply.record({ id: reply.id() }))),

  get: route('GET', '/v1/accounts/{id}', 'session', 'An account and its balance')
    .input(byId)
    .output(stripped(account)),

  transactions: route('GET', '/v1/accounts/{id}/transactions', 'session', 'Activity, newest first')
    .input(checked(transactionQuery))
    .output(
      stripped(
        reply.record({ items: reply.list(transaction), nextCursor: reply.text().nullable() }),
      ),
    ),

  transaction: route('GET', '/v1/transactions/{id}', 'session', 'One transaction')
    .input(byId)
    .output(stripped(transactionDetail)),
};
