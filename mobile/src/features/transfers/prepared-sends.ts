import type { PayoutCurrency, PreparedSend, StatedAmount, TypedAmount } from '@family/core';
import { router } from 'expo-router';

/** Opens Review with the account, recipient, currency and amount fixed in its URL. */
export const goToReview = (
  chosen: { account: string; recipientId: string; currency: PayoutCurrency },
  amount: TypedAmount,
) => router.push({ pathname: '/send/[recipientId]/review', params: { ...chosen, ...amount } });

export const statedAmountOf = ({
  recipient,
  sourceCents = 0,
  targetMinor,
}: PreparedSend): StatedAmount =>
  targetMinor
    ? { minor: targetMinor, currency: recipient.currency }
    : { minor: sourceCents, currency: 'USD' };

export const typedAmountFrom = ({ minor, currency }: StatedAmount): TypedAmount =>
  currency === 'USD' ? { sourceCents: minor } : { targetMinor: minor };
