import {
  categoryOf,
  chargedCents,
  countedCents,
  purchaseRows,
  roundingMicrosOf,
  type DeclineReason,
  type Price,
  type PurchaseAmounts,
} from '@family/core';
import { max } from 'date-fns';
import { sql, type Selectable } from 'kysely';
import type { Locked, LockedAccount } from '../../ledger/locks';
import type { Posting } from '../../ledger/posting';
import type { Tx } from '../../platform/database';
import { prepared } from '../../platform/prepared';
import type { Purchases } from '../../platform/tables';
import type { PurchaseFacts } from '../../ports/partner-events';
import { newRowId, type PostingWithRows, type Row } from '../activity/post-transactions';
import { monthOf } from '../membership/monthly-spending';
import { localRateOf, type RecentRates } from '../rates/recent-rates';

export type Purchase = Omit<Selectable<Purchases>, 'dueAt' | 'shortChecks'>;

export interface Holder {
  cardId: string;
  membershipId: string;
  userId: string;
  name: string;
  country: string;
  rates: RecentRates;
  accountId: string;
  ownerId: string;
  statementZone: string;
  lastPostedAt: Date | null;
}

/** A stored purchase, its cardholder, and the issuer's latest message about it. */
export interface PurchaseContext {
  purchase: Purchase;
  holder: Locked<Holder>;
  facts: PurchaseFacts;
}

export const cashCentsOf = ({ cashCents, mcc }: PurchaseFacts, cents: number) =>
  categoryOf(mcc) === 'cash' ? cents : (cashCents ?? 0);

export const newPurchase = (facts: PurchaseFacts, { cardId }: Holder, month: string): Purchase => ({
  partnerPurchaseId: facts.purchaseId,
  id: newRowId(),
  cardId,
  month,
  firstRow: null,
  heldCents: 0,
  clearedCents: 0,
  refundedCents: 0,
  creditedCents: 0,
  coveredCents: 0,
  surchargeCents: facts.surchargeCents ?? 0,
  cashCents: 0,
  cashAt: null,
  roundingMicros: 0,
  revision: 0,
  reportedRequests: [],
  answers: [],
  timeline: [],
});

export const priceOf = (facts: PurchaseFacts, cents: number): Price => ({
  cents,
  minor: facts.merchantMinor,
  currency: facts.merchantCurrency,
});

const rowOf = (
  { purchase, holder, facts }: PurchaseContext,
  amountCents: number,
  state: Row['state'],
): Row => ({
  accountId: holder.accountId,
  userId: holder.userId,
  type: 'card',
  amountCents,
  counterparty: facts.merchant,
  category: categoryOf(facts.mcc),
  rail: 'card',
  refId: purchase.id,
  state,
});

const merchantAmount = ({ merchantMinor, merchantCurrency }: PurchaseFacts) =>
  merchantCurrency !== 'USD' &&
  merchantMinor > 0 && { originalMinor: merchantMinor, originalCurrency: merchantCurrency };

export const declinedRow = (
  context: PurchaseContext,
  cents: number,
  declineReason: DeclineReason,
): Row => ({
  declineReason,
  ...rowOf(context, -cents, 'declined'),
  // The local price is the purchase's total, so omit it when only an increase was declined.
  ...(!context.purchase.firstRow && merchantAmount(context.facts)),
});

/** Applies new amounts to a purchase. Returns it updated, with a posting for any difference. */
export function movePurchase(
  context: PurchaseContext,
  {
    heldCents,
    clearedCents,
    refundedCents,
    coveredCents = context.purchase.coveredCents,
  }: PurchaseAmounts & { coveredCents?: number },
  cause: { kind: 'hold' | 'purchase'; key: string; now: Date; limitCents?: number | null },
) {
  const { purchase: before, holder, facts } = context;
  const held = heldCents - before.heldCents;
  const cleared = clearedCents - before.clearedCents;
  const refunded = refundedCents - before.refundedCents;
  if (!held && !cleared && !refunded) return { purchase: before, postings: [] };

  // The ledger never dates an account's posting before its last one.
  const at = max([cause.now, holder.lastPostedAt ?? cause.now]);
  const after = { heldCents, clearedCents, refundedCents };
  const closedCents = centsOnClosedStatement(before, at, holder.statementZone);
  const { first, later } = purchaseRows(before, after, closedCents);
  const firstRow = first && {
    id: before.id,
    alreadyCents: -first.was,
    ...rowOf(context, -first.cents, first.state),
    ...(closedCents === undefined && merchantAmount(facts)),
  };
  const laterRows = later.map(({ type, cents }) => ({
    ...rowOf(context, cents, 'posted'),
    type,
    // The merchant's amount applies if the whole charge is returned, or if this is only a refund.
    ...((cents === chargedCents(before) || (!before.firstRow && !first && cents > 0)) &&
      merchantAmount(facts)),
  }));

  const counted = countedCents({ ...before, ...after, coveredCents });
  const cashCents = Math.max(before.cashCents, cashCentsOf(facts, chargedCents(after)));
  const purchase = {
    ...before,
    ...after,
    coveredCents,
    cashCents,
    cashAt: before.cashAt ?? (cashCents > 0 ? at : null),
    firstRow: first?.state ?? before.firstRow,
    roundingMicros: roundingMicrosOf(priceOf(facts, counted), localRateOf(holder)),
    timeline: [...before.timeline, { at: at.toISOString(), ...after }],
  };
  const posting: PostingWithRows = {
    kind: cause.kind,
    key: cause.key,
    account: holder.account,
    rows: firstRow ? [firstRow, ...laterRows] : laterRows,
    entries: { card_holds: held, owed_to_issuer: cleared - refunded },
    cashReference: before.partnerPurchaseId,
    spend: {
      ...spendBetween(before, purchase),
      membershipId: holder.membershipId,
      limitCents: cause.limitCents,
    },
  };
  return { purchase, postings: [posting] };
}

const spendBetween = (before: Purchase, after: Purchase) => ({
  month: before.month,
  spentCents: countedCents(after) - countedCents(before),
  roundingMicros: after.roundingMicros - before.roundingMicros,
});

/** The purchase's amount at the end of its first month. Undefined until that month ends. */
function centsOnClosedStatement(
  { timeline }: Purchase,
  now: Date,
  zone: string,
): number | undefined {
  const charges = timeline
    .filter((step) => chargedCents(step) > 0)
    .map((step) => ({ cents: chargedCents(step), month: monthOf(new Date(step.at), zone) }));
  const last = charges.findLast(({ month }) => month === charges[0]?.month);
  return last && last.month !== monthOf(now, zone) ? last.cents : undefined;
}

/** Records support's credit, and returns the change to monthly spending. */
export async function creditPurchase(
  tx: Tx,
  account: LockedAccount,
  id: string,
  cents: number,
): Promise<Posting['spend']> {
  const before = await tx
    .selectFrom('purchases')
    .innerJoin('cards', 'cards.id', 'cardId')
    .selectAll('purchases')
    .select('membershipId')
    .where('purchases.id', '=', id)
    .where('accountId', '=', account.id)
    .executeTakeFirst();
  if (!before) return undefined;
  const after = { ...before, creditedCents: before.creditedCents + cents, roundingMicros: 0 };
  await savePurchases([after]).execute(tx);
  return { ...spendBetween(before, after), membershipId: before.membershipId };
}

export const purchaseColumns = sql`
  partner_purchase_id, id, card_id, month, first_row, held_cents, cleared_cents, refunded_cents,
  credited_cents, rounding_micros, revision, reported_requests, answers, timeline, surcharge_cents, cash_cents, cash_at, covered_cents`;

/** Saves purchases. One that holds money is due for a check a day after its last change. */
export const savePurchases = (purchases: Purchase[]) => sql`
  insert into purchases (${purchaseColumns}, due_at)
  select *, case when "heldCents" > 0 then (timeline -> -1 ->> 'at')::timestamptz + interval '24 hours' end
  from json_to_recordset(${JSON.stringify(purchases)}) as (
    "partnerPurchaseId" text, id uuid, "cardId" uuid, month text, "firstRow" first_row_state,
    "heldCents" bigint, "clearedCents" bigint, "refundedCents" bigint, "creditedCents" bigint,
    "roundingMicros" bigint, revision bigint, "reportedRequests" text[], answers json, timeline json,
    "surchargeCents" bigint, "cashCents" bigint, "cashAt" timestamptz, "coveredCents" bigint
  )
  on conflict (partner_purchase_id) do update set
    first_row = excluded.first_row, held_cents = excluded.held_cents,
    cleared_cents = excluded.cleared_cents, refunded_cents = excluded.refunded_cents,
    credited_cents = excluded.credited_cents, rounding_micros = excluded.rounding_micros,
    revision = excluded.revision, reported_requests = excluded.reported_requests,
    cash_cents = excluded.cash_cents, cash_at = excluded.cash_at, covered_cents = excluded.covered_cents,
    answers = excluded.answers, timeline = excluded.timeline, due_at = excluded.due_at, short_checks = 0 ${prepared}`;
