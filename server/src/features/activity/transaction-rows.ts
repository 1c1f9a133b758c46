import {
  chargedCents,
  institutionOf,
  isReversed,
  type PurchaseAmounts,
  type Transaction,
} from '@family/core';
import { sql, type InferResult } from 'kysely';
import type { Database } from '../../platform/database';
import type { Actor } from '../../services';
import { memberName } from '../membership/members';
import { noteOn, payerNameFor } from './notes';

// The name of the member who made the transaction, even if they have since been removed.
const whose = sql<string>`(
  select ${memberName} from memberships join users on users.id = memberships.user_id
  where memberships.account_id = "row".account_id and memberships.user_id = "row".user_id
  order by memberships.created_at desc limit 1
)`;

const purchaseAmounts = sql<
  (PurchaseAmounts & { creditedCents: number; isProvisional: boolean }) | null
>`(
  select json_build_object(
    'heldCents', held_cents, 'clearedCents', cleared_cents,
    'refundedCents', refunded_cents, 'creditedCents', purchases.credited_cents,
    'isProvisional', purchases.credited_cents > 0 and exists (
      select from disputes where purchase_id = purchases.id and disputes.credited_cents > 0 and disputes.state <> 'won'
    )
  ) from purchases where purchases.id = "row".ref_id
)`;

const isCardFeeReturned = sql<boolean>`"row".type = 'fee' and "row".rail = 'card' and exists (
  select from postings where key = 'card-fee-refund:' || "row".id
)`;

/**
 * Joins each transaction with its transfer, purchase or deposit, and with the earlier row that it
 * relates to. A credit from support relates to its case's transaction. Activity and statements both
 * use this query, so they agree.
 */
export const transactionsWithContext = (db: Database, readerId: string | null) => {
  const subjectId = sql<string>`coalesce(cases.ref_id, "row".ref_id)`;
  return db
    .selectFrom('transactions as row')
    .leftJoin('cases', 'cases.id', 'row.refId')
    .leftJoin('transactions as original', (join) =>
      join.on('original.id', '=', subjectId).onRef('original.id', '<>', 'row.id'),
    )
    .leftJoin('transfers', (join) => join.on('transfers.id', '=', subjectId))
    .leftJoin('deposits', 'deposits.id', 'row.refId')
    .selectAll('row')
    .select([
      'original.id as originalId',
      'original.counterparty as originalCounterparty',
      'original.amountCents as originalCents',
      'original.occurredAt as originalAt',
      'deposits.state as depositState',
      'memo',
      noteOn('row.refId', readerId),
      payerNameFor(readerId),
    ]);
};

export const transactionRows = (db: Database, { userId }: Actor) =>
  transactionsWithContext(db, userId)
    .leftJoin('recipients', 'recipients.id', 'transfers.recipientId')
    .select([
      'transfers.state as transferState',
      'transfers.recipient',
      'transfers.creditedCents',
      'transfers.delayed',
      'latePayoutCents',
      'deposits.needs as depositNeeds',
      'deposits.returnReason',
    ])
    .select([
      whose.as('memberName'),
      'recipients.name as currentName',
      'recipients.nickname as currentNickname',
      purchaseAmounts.as('purchase'),
      isCardFeeReturned.as('isCardFeeReturned'),
    ]);

type TransactionRow = InferResult<ReturnType<typeof transactionRows>>[number];

export function showTransaction(row: TransactionRow, actor: Actor): Transaction {
  const { transferState, recipient, originalId, originalCounterparty, originalAt } = row;
  const own = row.userId === actor.userId;
  // If the recipient's full name has changed since the transfer, their current nickname may be someone else's.
  const nickname =
    row.currentName === recipient?.name ? row.currentNickname : (recipient?.nickname ?? null);
  return {
    ...row,
    memberName: own ? null : row.memberName,
    occurredAt: row.occurredAt.toISOString(),
    undone: returnedMoneyOf(row),
    depositCancelled: row.returnReason === 'cancelled',
    original:
      originalId && originalAt
        ? {
            id: originalId,
            counterparty: originalCounterparty ?? '',
            occurredAt: originalAt.toISOString(),
          }
        : null,
    transfer:
      transferState && recipient && row.rail !== 'support' && row.rail !== 'correction'
        ? {
            state: transferState,
            delayed: Boolean(row.delayed),
            deliveredAfterRefund: Boolean(row.latePayoutCents),
            nickname: own ? nickname : null,
            institution: institutionOf(recipient) ?? null,
          }
        : null,
  };
}

function returnedMoneyOf(row: TransactionRow): Transaction['undone'] {
  const { type, state, amountCents, transferState, purchase } = row;
  if (row.isCardFeeReturned) return { how: 'refunded', cents: -amountCents };
  if (type === 'card' && state !== 'declined' && purchase) {
    if (purchase.isProvisional)
      return { how: 'disputed', cents: purchase.refundedCents + purchase.creditedCents };
    if (chargedCents(purchase) > 0)
      return refundOf(purchase.refundedCents + purchase.creditedCents, chargedCents(purchase));
    return row.id === row.refId ? { how: 'not_charged', cents: -amountCents } : null;
  }
  if (!transferState || type === 'reversal') return null;
  if (isReversed(transferState)) return refundOf(-amountCents, -amountCents);
  // A credit from support counts toward the amount sent first, and then toward the fee.
  const forTheSend = type === 'fee' ? -(row.originalCents ?? 0) : 0;
  return refundOf((row.creditedCents ?? 0) - forTheSend, -amountCents);
}

function refundOf(cents: number, ofCents: number): Transaction['undone'] {
  return cents > 0 ? { how: cents >= ofCents ? 'refunded' : 'partly_refunded', cents } : null;
}
