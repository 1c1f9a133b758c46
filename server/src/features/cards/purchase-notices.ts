import { chargedCents, targetMinorFor, type NoticeKind } from '@family/core';
import { localRateOf } from '../membership/recent-rates';
import type { Notice } from '../notifications/notify';
import type { PurchaseContext } from './purchases';

/**
 * A notification for the card's holder. A purchase in the holder's own currency is shown in that
 * currency.
 */
export function holderNotice(
  { purchase, holder, facts }: PurchaseContext,
  { kind, cents, at }: { kind: NoticeKind; cents: number; at: Date },
): Notice {
  const notice = { kind, cents, merchant: facts.merchant, at };
  const local = localRateOf(holder);
  if (local?.currency !== facts.merchantCurrency) return notice;
  const isWholePurchase =
    !purchase.firstRow || (kind === 'purchase_refunded' && cents === chargedCents(purchase));
  const minor = isWholePurchase ? facts.merchantMinor : targetMinorFor(cents, local.rate);
  return { ...notice, minor, currency: local.currency };
}

/** A notification for the account's owner, unless the owner is the card's holder. */
export function ownerNotices(
  { holder: { userId, ownerId, name }, facts: { merchant } }: PurchaseContext,
  notice: { kind: NoticeKind; cents: number; at: Date },
): Notice[] {
  return userId === ownerId ? [] : [{ ...notice, to: ownerId, name, merchant }];
}

export const purchaseNotices = (context: PurchaseContext, told: { cents: number; at: Date }) => [
  holderNotice(context, { kind: 'purchase_made', ...told }),
  ...ownerNotices(context, { kind: 'member_purchase', ...told }),
];
