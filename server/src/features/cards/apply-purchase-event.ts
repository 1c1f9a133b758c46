import { lockAccount } from '../../ledger/locks';
import { post } from '../../ledger/post';
import type { Tx } from '../../platform/database';
import type { Clock } from '../../ports/clock';
import type { PurchaseEvent } from '../../ports/partner-events';
import { monthOf } from '../membership/allowance';
import { memberName } from '../membership/members';
import { notify } from '../notifications/notify';
import {
  declinedRow,
  movePurchase,
  newPurchase,
  purchaseNotices,
  savePurchases,
} from './purchases';

/**
 * Posts the difference between what a purchase now amounts to and what it has been charged. It
 * asks no rule: what the network has cleared is owed, whatever the card, limit or balance.
 * Returns whether it found the card.
 */
export async function applyPurchaseEvent(
  tx: Tx,
  clock: Clock,
  event: PurchaseEvent,
): Promise<boolean> {
  const holder = await tx
    .selectFrom('cards')
    .innerJoin('memberships', 'memberships.id', 'membershipId')
    .innerJoin('accounts', 'accounts.id', 'cards.accountId')
    .innerJoin('users', 'users.id', 'cards.userId')
    .select(['cards.id as cardId', 'membershipId', 'cards.userId', 'cards.accountId'])
    .select(['memberships.timeZone', 'ownerId', memberName.as('name')])
    .where('partnerCardId', '=', event.cardId)
    .executeTakeFirst();
  if (!holder) return false;

  await lockAccount(tx, holder.accountId);
  const now = clock.now();
  const known = await tx
    .selectFrom('purchases')
    .selectAll()
    .where('partnerPurchaseId', '=', event.purchaseId)
    .executeTakeFirst();
  if (known && known.cardId !== holder.cardId) return false;
  if (known && known.revision >= event.revision) return true;

  const heldCents = (known?.answers ?? [])
    .filter(({ requestId, reason }) => !reason && !event.requestIds.includes(requestId))
    .reduce((total, { amountCents }) => total + amountCents, event.heldCents);

  const inHand = {
    purchase: known ?? newPurchase(event, holder, monthOf(now, holder.timeZone)),
    holder,
    facts: event,
  };
  const { id } = inHand.purchase;
  const { purchase, postings } = movePurchase(
    inHand,
    { ...event, heldCents },
    { key: `purchase:${id}:${event.revision}` },
  );
  // A decline of our own already has its row.
  const declined =
    !known && event.declined
      ? [declinedRow(inHand, event.declined.amountCents, event.declined.reason)]
      : [];

  await savePurchases([
    { ...purchase, revision: event.revision, reportedRequests: event.requestIds },
  ]).execute(tx);
  if (postings.length + declined.length > 0) {
    await post(tx, now, postings, declined);
    const told = { merchant: event.merchant, at: now };
    const refundCents = purchase.refundedCents - inHand.purchase.refundedCents;
    // One that we approved was announced then.
    const isNews = purchase.firstRow && !inHand.purchase.firstRow;
    const notices = isNews
      ? purchaseNotices(holder, { ...told, cents: heldCents + event.clearedCents })
      : [];
    if (refundCents > 0) notices.push({ kind: 'purchase_refunded', ...told, cents: refundCents });
    await notify(tx, {
      about: 'purchase',
      id,
      userId: holder.userId,
      accountId: holder.accountId,
      notices,
    });
  }
  return true;
}
