import type { InferType } from 'yup';
import { payoutRails } from '../corridors/rails';
import { debitReturnReasons } from '../rules/bank-debit';
import { categories } from '../rules/categories';
import { declineReasons, disputeStates } from '../rules/purchase';
import { MAX_NOTE_LENGTH } from '../rules/send';
import { transferStates } from '../rules/transfer-states';
import { choice, group, id, instant, line, matching } from './fields';
import { flows } from './overview';
import { depositNeeds, depositRails, depositStates } from './receiving';
import { route } from './route';
import { byId, checked, nothing, stripped } from './schema';

import * as reply from './reply-fields';

export const transactionTypes = [
  'card',
  'send',
  'receive',
  'reward',
  'fee',
  'reversal',
  'jar',
] as const;

export const transactionRails = [
  ...depositRails,
  ...payoutRails,
  'card',
  'rewards',
  'remainder',
  'support',
  'correction',
  'jar',
] as const;

const transaction = reply.record({
  id: reply.id(),
  accountId: reply.id(),
  userId: reply.id(),
  type: reply.oneOf(transactionTypes),
  amountCents: reply.integer(),
  /** The amount that was sent or received, if it was not in dollars. */
  originalMinor: reply.integer().nullable(),
  originalCurrency: reply.text().nullable(),
  counterparty: reply.text(),
  rail: reply.oneOf(transactionRails),
  /** The id of the transfer, deposit or purchase that this row belongs to. */
  refId: reply.id(),
  state: reply.oneOf(['pending', 'posted', 'declined', 'held']),
  declineReason: reply.oneOf(declineReasons).nullable(),
  /** Only card purchases have one. */
  category: reply.oneOf(categories).nullable(),
  /** The member who made the transaction. Null if that is the caller. */
  memberName: reply.text().nullable(),
  occurredAt: reply.instant(),
  /** The caller's own private note on this payment. */
  note: reply.text().nullable(),
  /** For a deposit: the sender's reference, and the caller's own name for the sender. */
  memo: reply.text().nullable(),
  payerName: reply.text().nullable(),
  /** Set when a later row has returned some or all of this row's money. */
  undone: reply
    .record({
      how: reply.oneOf(['not_charged', 'disputed', 'refunded', 'partly_refunded']),
      cents: reply.integer(),
    })
    .nullable(),
  /** The related earlier row: the refunded or changed payment, or a fee's transfer. */
  original: reply
    .record({ id: reply.id(), counterparty: reply.text(), occurredAt: reply.instant() })
    .nullable(),
  depositState: reply.oneOf(depositStates).nullable(),
  /** True for a bank debit that the owner or an operator cancelled before it went to their bank. */
  depositCancelled: reply.flag(),
  /** What the owner must do to have a held deposit released, if it is up to them. */
  depositNeeds: reply.oneOf(depositNeeds).nullable(),
  reference: reply.text(),
  transfer: reply
    .record({
      state: reply.oneOf(transferStates),
      delayed: reply.flag(),
      deliveredAfterRefund: reply.flag(),
      nickname: reply.text().nullable(),
      institution: reply.text().nullable(),
    })
    .nullable(),
});

/** How a dispute with the card's issuer stands. It is `waiting` until the purchase has cleared. */
export const dispute = reply.record({
  state: reply.oneOf(disputeStates),
  creditedCents: reply.integer(),
  /** When it is credited provisionally, if it is still undecided. */
  creditAt: reply.instant(),
  /** When the credit for a lost dispute is taken back. */
  takeBackAt: reply.instant().nullable(),
});
export type Dispute = InferType<typeof dispute>;

const transactionDetail = transaction.shape({
  /** False once the transaction is too old for a problem with it to be reported. */
  reportable: reply.flag(),
  /** The support case behind a credit. Null if someone else opened the case. */
  caseId: reply.id().nullable(),
  /** What a cash machine added. It is part of the amount. */
  surchargeCents: reply.integer(),
  dispute: dispute.nullable(),
  /** For a card purchase, its amounts after each change, oldest first. */
  purchaseSteps: reply.list(
    reply.record({
      at: reply.instant(),
      heldCents: reply.integer(),
      clearedCents: reply.integer(),
      refundedCents: reply.integer(),
    }),
  ),
  deposit: reply
    .record({
      state: reply.oneOf(depositStates),
      /** The message or invoice number that the payer sent with the money. */
      memo: reply.text().nullable(),
      network: reply.text().nullable(),
      /** For a bank debit: when its money should be available, and why it came back, if it did. */
      expectedOn: reply.text().nullable(),
      returnReason: reply.oneOf(debitReturnReasons).nullable(),
      cancellable: reply.flag(),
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
  /** Text to find: a name, a note, a reference, an amount, or a word that Activity shows. */
  search: line(60),
  /** The rows behind a figure of the overview. These three need `from` and `before`, at most a year apart. */
  flow: choice(flows),
  relative: line(200),
  category: choice(categories),
  from: instant(),
  before: instant(),
});

export type Transaction = InferType<typeof transaction>;
export type TransactionRail = Transaction['rail'];
export type TransactionDetail = InferType<typeof transactionDetail>;
export type TransactionQuery = InferType<typeof transactionQuery>;

export const activity = {
  setNote: route(
    'PUT',
    '/v1/transactions/{id}/note',
    'session',
    'Write your private note on a payment. An empty one deletes it',
  )
    .input(checked(group({ id: id(), note: line(MAX_NOTE_LENGTH).nullable() })))
    .output(nothing),

  namePayer: route(
    'PUT',
    '/v1/transactions/{id}/payer-name',
    'session',
    "Give a deposit's sender your own name for them. An empty one deletes it",
  )
    .input(checked(group({ id: id(), name: line(40).nullable() })))
    .output(nothing),

  transactions: route('GET', '/v1/accounts/{id}/transactions', 'session', 'Activity, newest first')
    .input(checked(transactionQuery))
    .output(
      stripped(
        reply.record({
          items: reply.list(transaction),
          nextCursor: reply.text().nullable(),
          /** First page only. It changes whenever a posted row on a later page changes. */
          historyVersion: reply.text().nullable(),
        }),
      ),
    ),

  transaction: route('GET', '/v1/transactions/{id}', 'session', 'One transaction')
    .input(byId)
    .output(stripped(transactionDetail)),
};
