import { readableMerchant } from '@family/core';
import { lockAccount } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import { prepared } from '../../platform/prepared';
import type { Clock } from '../../ports/clock';
import type { PurchaseEvent } from '../../ports/partner-events';
import { newRowId, postTransactions } from '../activity/post-transactions';
import { memberName } from '../membership/members';
import { monthOf } from '../membership/monthly-spending';
import { notify } from '../notifications/notify';
import { recentRates } from '../rates/recent-rates';
import { unreportedCents } from './answers';
import { holderNotice, purchaseNotices } from './purchase-notices';
import {
  declinedRow,
  movePurchase,
  newPurchase,
  savePurchases,
  type PurchaseContext,
} from './purchases';

/** Locks a card's account, and then reads its holder. Undefined if the card is unknown. */
export async function lockHolder(tx: Tx, partnerCardId: string) {
  const holderQuery = tx
    .selectFrom('cards')
    .innerJoin('memberships', 'memberships.id', 'membershipId')
    .innerJoin('accounts', 'accounts.id', 'cards.accountId')
    .innerJoin('users', 'users.id', 'cards.userId')
    .select(['cards.id as cardId', 'membershipId', 'cards.userId', 'cards.accountId'])
    .select(['memberships.timeZone', 'memberships.country', recentRates, memberName.as('name')])
    .select([
      'cards.state as cardState',
      'ownerId',
      'lastPostedAt',
      'accounts.timeZone as statementZone',
    ])
    .where('partnerCardId', '=', partnerCardId)
    .modifyEnd(prepared);
  const card = await holderQuery.clearSelect().select('cards.accountId').executeTakeFirst();
  if (!card) return undefined;

  const account = await lockAccount(tx, card.accountId);
  return { ...(await holderQuery.executeTakeFirstOrThrow()), account };
}

/**
 * Applies the issuer's report of a purchase, by posting the difference from what was already
 * charged. No limit or balance is checked, because a cleared purchase is owed regardless. Returns
 * false if the card is unknown.
 */
export async function applyPurchaseEvent(
  tx: Tx,
  clock: Clock,
  event: PurchaseEvent,
): Promise<boolean> {
  const holder = await lockHolder(tx, event.cardId);
  if (!holder) return false;
  const now = clock.now();
  const known = await tx
    .selectFrom('purchases')
    .selectAll()
    .where('partnerPurchaseId', '=', event.purchaseId)
    .executeTakeFirst();
  if (known && known.cardId !== holder.cardId) return false;
  if (known && known.revision >= event.revision) return true;

  const heldCents = event.heldCents + unreportedCents(known?.answers ?? [], event);

  const context = {
    purchase: known ?? newPurchase(event, holder, monthOf(now, holder.timeZone)),
    holder,
    facts: { ...event, merchant: readableMerchant(event.merchant) },
  };
  const { id } = context.purchase;
  const { purchase, postings } = movePurchase(
    context,
    { ...event, heldCents },
    { kind: 'purchase', key: `purchase:${id}:${event.revision}`, now },
  );
  // Record a decline only if the issuer made it. Our own declines already have a row.
  if (!known && event.declined) await recordIssuersDecline(tx, context, event.declined, now);

  await savePurchases([
    { ...purchase, revision: event.revision, reportedRequests: event.requestIds },
  ]).execute(tx);
  if (postings.length > 0) {
    await postTransactions(tx, now, postings);

    const refundCents = purchase.refundedCents - context.purchase.refundedCents;
    // Announce only a purchase that we never approved. An approved one was announced at the time.
    const isNews = purchase.firstRow && !context.purchase.firstRow;
    const notices = isNews
      ? purchaseNotices(context, { at: now, cents: heldCents + event.clearedCents })
      : [];
    if (refundCents > 0)
      notices.push(
        holderNotice(context, { kind: 'purchase_refunded', cents: refundCents, at: now }),
      );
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

async function recordIssuersDecline(
  tx: Tx,
  context: PurchaseContext,
  { reason: declineReason, amountCents: cents }: NonNullable<PurchaseEvent['declined']>,
  at: Date,
): Promise<void> {
  const { cardId, userId, accountId } = context.holder;
  const id = newRowId();
  await postTransactions(tx, at, [], [{ id, ...declinedRow(context, cents, declineReason) }]);
  const notice = {
    ...holderNotice(context, { kind: 'purchase_declined', cents, at }),
    declineReason,
  };
  await notify(tx, { about: 'purchase', id, userId, accountId, notices: [notice] });
  // In case the issuer's webhook about the blocked PIN was lost.
  if (declineReason === 'pin_blocked')
    await tx.updateTable('cards').set({ dueAt: at }).where('id', '=', cardId).execute();
}
