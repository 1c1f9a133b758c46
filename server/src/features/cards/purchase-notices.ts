import { chargedCents, targetMinorFor, type NoticeKind } from '@family/core';
import type { NewLimitRequest } from '../allowances/limit-requests';
import type { Notice, Change } from '../notifications/notify';
import { localRateOf } from '../rates/recent-rates';
import type { PurchaseContext } from './purchases';

/** A notification for the cardholder, in their own currency if they are a member or the purchase was made in it. */
export function holderNotice(
  { purchase, holder, facts }: PurchaseContext,
  { kind, cents, at }: { kind: NoticeKind; cents: number; at: Date },
): Notice {
  const notice = { kind, cents, merchant: facts.merchant, at };
  const local = localRateOf(holder);
  const isPricedLocally = local?.currency === facts.merchantCurrency;
  if (!local || (!isPricedLocally && holder.userId === holder.ownerId)) return notice;
  const isWholePurchase =
    !purchase.firstRow || (kind === 'purchase_refunded' && cents === chargedCents(purchase));
  const minor =
    isPricedLocally && isWholePurchase ? facts.merchantMinor : targetMinorFor(cents, local);
  return { ...notice, minor, currency: local.currency };
}

/** A notification for the account's owner, unless the owner is the card's holder. */
export function ownerNotices(
  { holder: { userId, ownerId, name }, facts: { merchant } }: PurchaseContext,
  notice: { kind: NoticeKind; cents: number; at: Date },
): Notice[] {
  return userId === ownerId ? [] : [{ ...notice, to: ownerId, name, merchant }];
}

export const purchaseNotices = (
  context: PurchaseContext,
  told: { cents: number; at: Date },
  isPartial = false,
) => [
  holderNotice(context, { kind: isPartial ? 'purchase_partly_paid' : 'purchase_made', ...told }),
  ...ownerNotices(context, { kind: 'member_purchase', ...told }),
];

/** The limit request and notification that ask the owner to cover an over-limit purchase. */
export function shortfallRequestFor(
  context: PurchaseContext,
  { amountCents, shortCents, now }: { amountCents: number; shortCents: number; now: Date },
): { limitRequest: NewLimitRequest; change: Change } {
  const {
    purchase,
    holder: { membershipId, userId, accountId, cardId },
    facts,
  } = context;
  const notices = ownerNotices(context, { kind: 'limit_reached', cents: shortCents, at: now });
  return {
    limitRequest: {
      membershipId,
      cardId,
      kind: 'decline',
      month: purchase.month,
      amountCents,
      originalMinor: facts.merchantMinor,
      originalCurrency: facts.merchantCurrency,
      reason: facts.merchant,
      updatedAt: now,
    },
    change: { about: 'member', id: membershipId, userId, accountId, notices },
  };
}
