import { countedCents, purchaseRows, type DeclineReason, type PurchaseAmounts } from '@family/core';
import { sql, type Selectable } from 'kysely';
import { newRowId, type Posting, type Row } from '../../ledger/post';
import type { Purchases } from '../../platform/tables';
import type { PurchaseFacts } from '../../ports/partner-events';
import type { Notice } from '../notifications/notify';

export type Purchase = Selectable<Purchases>;

/** Whose card it is. */
export interface Holder {
  cardId: string;
  membershipId: string;
  userId: string;
  accountId: string;
}

/** A purchase, with all that its rows say of it. */
export interface PurchaseInHand {
  purchase: Purchase;
  holder: Holder;
  facts: PurchaseFacts;
}

export const newPurchase = (facts: PurchaseFacts, { cardId }: Holder, month: string): Purchase => ({
  partnerPurchaseId: facts.purchaseId,
  id: newRowId(),
  cardId,
  month,
  firstRow: null,
  heldCents: 0,
  clearedCents: 0,
  refundedCents: 0,
  revision: 0,
  reportedRequests: [],
  answers: [],
});

const rowOf = (
  { purchase, holder, facts }: PurchaseInHand,
  amountCents: number,
  state: Row['state'] = 'posted',
): Row => ({
  accountId: holder.accountId,
  userId: holder.userId,
  type: amountCents > 0 ? 'reversal' : 'card',
  amountCents,
  counterparty: facts.merchant,
  rail: 'card',
  refId: purchase.id,
  state,
});

const atTheTill = ({ merchantMinor, merchantCurrency }: PurchaseFacts) =>
  merchantCurrency !== 'USD' &&
  merchantMinor > 0 && { originalMinor: merchantMinor, originalCurrency: merchantCurrency };

export const declinedRow = (
  inHand: PurchaseInHand,
  cents: number,
  declineReason: DeclineReason,
): Row => ({
  declineReason,
  ...rowOf(inHand, -cents, 'declined'),
  // The till's amount is the whole purchase's, which a declined increment is not.
  ...(!inHand.purchase.firstRow && atTheTill(inHand.facts)),
});

/** The purchase once it amounts to `after`, and the posting of the difference, if there is any. */
export function movePurchase(
  inHand: PurchaseInHand,
  after: PurchaseAmounts,
  cause: { key: string; limitCents?: number | null },
) {
  const { purchase: before, holder, facts } = inHand;
  const { heldCents, clearedCents, refundedCents } = after;
  const held = heldCents - before.heldCents;
  const cleared = clearedCents - before.clearedCents;
  const refunded = refundedCents - before.refundedCents;
  if (!held && !cleared && !refunded) return { purchase: before, postings: [] };

  const { first, later } = purchaseRows(before, after);
  const firstRow = first && {
    id: before.id,
    alreadyCents: -first.was,
    ...rowOf(inHand, -first.cents, first.state),
    ...atTheTill(facts),
  };
  const posting: Posting = {
    key: cause.key,
    rows: [...(firstRow ? [firstRow] : []), ...later.map((cents) => rowOf(inHand, cents))],
    books: { card_holds: held, card_partner: cleared - refunded },
    spend: {
      membershipId: holder.membershipId,
      month: before.month,
      spentCents: countedCents(after) - countedCents(before),
      limitCents: cause.limitCents,
    },
  };
  const purchase = {
    ...before,
    heldCents,
    clearedCents,
    refundedCents,
    firstRow: first?.state ?? before.firstRow,
  };
  return { purchase, postings: [posting] };
}

export const purchaseColumns = sql`
  partner_purchase_id, id, card_id, month, first_row, held_cents, cleared_cents, refunded_cents,
  revision, reported_requests, answers`;

export const savePurchases = (purchases: Purchase[]) => sql`
  insert into purchases (${purchaseColumns})
  select * from json_to_recordset(${JSON.stringify(purchases)}) as (
    "partnerPurchaseId" text, id uuid, "cardId" uuid, month text, "firstRow" first_row_state,
    "heldCents" bigint, "clearedCents" bigint, "refundedCents" bigint,
    revision bigint, "reportedRequests" text[], answers json
  )
  on conflict (partner_purchase_id) do update set
    first_row = excluded.first_row, held_cents = excluded.held_cents,
    cleared_cents = excluded.cleared_cents, refunded_cents = excluded.refunded_cents,
    revision = excluded.revision, reported_requests = excluded.reported_requests, answers = excluded.answers`;

/** The holder hears of their purchase, and so does the owner whose money it is. */
export function purchaseNotices(
  { userId, ownerId, name }: { userId: string; ownerId: string; name: string },
  told: { cents: number; merchant: string; at: Date },
): Notice[] {
  const own = { kind: 'purchase_made', ...told } as const;
  return userId === ownerId
    ? [own]
    : [own, { kind: 'member_purchase', to: ownerId, name, ...told }];
}
