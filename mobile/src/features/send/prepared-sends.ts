import type { PreparedSend, StatedAmount, TypedAmount } from '@family/core';
import { router } from 'expo-router';

export const goToReview = (recipientId: string, amount: TypedAmount) =>
  router.push({ pathname: '/send/[recipientId]/review', params: { recipientId, ...amount } });

/** The amount that was typed, in the currency that it was typed in. */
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
