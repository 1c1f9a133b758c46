import { randomUUID } from 'node:crypto';
import {
  declineReasons,
  field,
  proportionOf,
  sourceCentsFor,
  targetMinorFor,
  type PayoutCurrency,
  type PurchaseAmounts,
} from '@family/core';
import { bundledRateTable } from '@family/server';
import { addHours } from 'date-fns';
import { partnerCardIdOf } from './card-issuer';
import { issuersReasonToDecline } from './card-life';
import { availableCents, recordPurchase } from './issuer-cash';
import type { Purchase, Swipe } from './store';
import type { Surroundings } from './surroundings';
import { emit, sign, type PostWebhook } from './webhooks';

// The card network. It asks us about every purchase, and reports each change to one.

const rateTo = (currency: PayoutCurrency) => ({ currency, rate: bundledRateTable[currency] });

export async function swipe(outside: Surroundings, post: PostWebhook, wanted: Swipe) {
  const { merchant, mcc, surchargeCents, currency = 'USD' } = wanted;
  const amountCents =
    wanted.amountCents ?? sourceCentsFor(wanted.merchantMinor ?? 0, rateTo(currency));
  const merchantMinor = wanted.merchantMinor ?? targetMinorFor(amountCents, rateTo(currency));
  const purchase: Purchase = {
    type: 'purchase.updated',
    purchaseId: `purchase-${randomUUID()}`,
    cardId: partnerCardIdOf(wanted.cardId),
    merchant,
    merchantMinor,
    merchantCurrency: currency,
    mcc,
    surchargeCents,
    revision: 0,
    requestIds: [],
    heldCents: 0,
    clearedCents: 0,
    refundedCents: 0,
  };
  if (!wanted.forced) return ask(outside, post, purchase, { ...wanted, amountCents });
  await report(outside, { ...purchase, clearedCents: amountCents });
  return { approved: true, purchaseId: purchase.purchaseId };
}

const laterActs = {
  reverse: ({ heldCents }, cents = heldCents) => ({ heldCents: Math.max(heldCents - cents, 0) }),
  expire: () => ({ heldCents: 0 }),
  clear: ({ heldCents, clearedCents }, cents = heldCents) => ({
    heldCents: 0,
    clearedCents: clearedCents + cents,
  }),
  refund: ({ clearedCents, refundedCents }, cents = clearedCents - refundedCents) => ({
    refundedCents: refundedCents + Math.max(cents, 0),
  }),
} satisfies Record<string, (before: PurchaseAmounts, cents?: number) => Partial<PurchaseAmounts>>;

export const purchaseActs = ['increment', 'reverse', 'expire', 'clear', 'refund'] as const;

/** Without an amount, each act is for all that there is. */
export async function changePurchase(
  outside: Surroundings,
  post: PostWebhook,
  {
    purchaseId,
    act,
    amountCents,
  }: { purchaseId: string; act: (typeof purchaseActs)[number]; amountCents?: number },
) {
  const { event } = await outside.store
    .selectFrom('outside.purchases')
    .select('event')
    .where('id', '=', purchaseId)
    .executeTakeFirstOrThrow();
  const total = event.heldCents + event.clearedCents;
  const pricedAt = (cents: number) => ({
    ...event,
    merchantMinor:
      cents && cents !== total
        ? targetMinorFor(cents, rateTo(event.merchantCurrency))
        : event.merchantMinor,
  });
  if (act === 'increment')
    return ask(outside, post, pricedAt(total + (amountCents ?? total)), {
      amountCents: amountCents ?? total,
    });

  const { heldCents, clearedCents, refundedCents } = {
    ...event,
    ...laterActs[act](event, amountCents),
  };
  return report(outside, {
    ...pricedAt(heldCents + clearedCents),
    heldCents,
    clearedCents,
    refundedCents,
  });
}

export async function clearDuePurchases(outside: Surroundings): Promise<void> {
  const due = await outside.store
    .selectFrom('outside.purchases')
    .select('event')
    .where('dueAt', '<=', outside.clock.now())
    .execute();
  for (const { event } of due) await report(outside, { ...event, ...laterActs.clear(event) });
}

const answer = field
  .group({
    reason: field.choice(declineReasons),
    partialCents: field.minorUnits(),
    availableCents: field.minorUnits(),
  })
  .json();

async function ask(
  outside: Surroundings,
  post: PostWebhook,
  purchase: Purchase,
  {
    amountCents,
    isOnline,
    acceptsPartial,
    isBalanceInquiry,
    mistake,
  }: Partial<Swipe> & { amountCents: number },
) {
  const { purchaseId, cardId, merchant, merchantMinor, merchantCurrency, mcc, surchargeCents } =
    purchase;
  const facts = {
    purchaseId,
    cardId,
    merchant,
    merchantMinor,
    merchantCurrency,
    mcc,
    surchargeCents,
  };
  const request = {
    ...facts,
    requestId: randomUUID(),
    amountCents,
    isOnline,
    acceptsPartial,
    isBalanceInquiry,
  };

  // The issuer also declines, without asking us, what our cash there does not cover.
  const ownReason = await issuersReasonToDecline(outside, cardId, mistake);
  const isAsked = !ownReason && amountCents <= (await availableCents(outside.store));
  const reply = isAsked ? await post('authorizations', sign(request)) : null;
  const decision = answer.cast(reply ?? { reason: ownReason ?? 'network' });
  const { reason, partialCents } = decision;

  if (!isBalanceInquiry)
    await report(outside, {
      ...purchase,
      requestIds: [...purchase.requestIds, request.requestId],
      ...(reason
        ? { declined: { reason, amountCents } }
        : { heldCents: purchase.heldCents + (partialCents ?? amountCents) }),
      ...(partialCents && {
        merchantMinor: proportionOf(merchantMinor, partialCents, amountCents),
      }),
    });
  return { approved: !reason, ...decision, purchaseId };
}

function report({ store, clock }: Surroundings, purchase: Purchase) {
  const event = { ...purchase, revision: purchase.revision + 1 };
  // Left alone, a hold clears the next day.
  const dueAt = event.heldCents > 0 ? addHours(clock.now(), 24) : null;
  return store.transaction().execute(async (tx) => {
    await recordPurchase(tx, { event, dueAt, changedAt: clock.now() });
    await emit(tx, 'payments', event);
  });
}
