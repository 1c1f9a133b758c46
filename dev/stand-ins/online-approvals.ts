import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { partnerCardIdOf } from './card-issuer';
import { swipe } from './purchases';
import type { Swipe } from './store';
import type { Surroundings } from './surroundings';
import { emit, type PostWebhook } from './webhooks';

/** An online shop asks the cardholder first (3-D Secure), and makes the purchase once they approve. */
export async function askCardholder({ store, clock }: Surroundings, wanted: Swipe) {
  const { cardId, merchant, currency = 'USD', merchantMinor = wanted.amountCents ?? null } = wanted;
  const approvalId = randomUUID();
  await store
    .insertInto('outside.approvals')
    .values({ id: approvalId, swipe: { ...wanted, isOnline: true } })
    .execute();
  await emit(store, 'payments', {
    type: 'approval.requested',
    approvalId,
    cardId: partnerCardIdOf(cardId),
    merchant,
    minor: merchantMinor,
    currency,
    expiresAt: addMinutes(clock.now(), 10).toISOString(),
  });
  return { approvalId };
}

export async function makeApprovedPurchases(
  outside: Surroundings,
  post: PostWebhook,
): Promise<void> {
  const approved = await outside.store
    .updateTable('outside.approvals')
    .set({ isTried: true })
    .where((eb) => eb.and({ approved: true, isTried: false }))
    .returning('swipe')
    .execute();
  for (const each of approved) await swipe(outside, post, each.swipe);
}
