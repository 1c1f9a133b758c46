import { isPayoutCurrency, proportionOf, type Transaction } from '@family/core';
import { useTranslation } from 'react-i18next';
import { StatedAmountField, useStatedAmount } from '../../ui/stated-amount-field';

/** Asks what a purchase should have cost, in the currency of the till, and works out the excess in cents. */
export function useOvercharge(purchase: Transaction | null) {
  const { t } = useTranslation();
  const cents = -(purchase?.amountCents ?? 0);
  const { originalMinor, originalCurrency } = purchase ?? {};
  const price =
    originalMinor && originalCurrency && isPayoutCurrency(originalCurrency)
      ? { minor: originalMinor, currency: originalCurrency }
      : { minor: cents, currency: null };
  const amount = useStatedAmount(price.currency);
  const isTooHigh = amount.stated !== undefined && amount.stated.minor >= price.minor;

  return {
    field: purchase && (
      <StatedAmountField
        label={t('dispute.shouldBe')}
        amount={{
          ...amount,
          local: null,
          problem: isTooHigh ? 'not_less_than_charged' : amount.problem,
        }}
      />
    ),
    /** Undefined if nothing was asked, and null if the answer is not valid. */
    read() {
      if (!purchase) return undefined;
      const stated = amount.read();
      return stated && !isTooHigh
        ? Math.max(proportionOf(cents, price.minor - stated.minor, price.minor), 1)
        : null;
    },
  };
}
