import { remainingLimitCents, remainingLimitMinor, type Spending } from '@family/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/format';
import { Caption } from '../../ui/text';
import { useOwnCurrency } from '../membership/use-own-currency';

/** A month's limit and spending, in the currency that the limit was stated in, or in the simple view, the member's own. */
export function useAllowanceInWords({ local, monthlyLimit, limitCents, spentCents }: Spending) {
  const { money } = useFormat();
  const currency = useOwnCurrency()?.currency ?? monthlyLimit?.currency;
  if (local && currency === local.currency)
    return {
      limit: local.limitMinor === null ? undefined : money(local.limitMinor, local.currency),
      spent: money(local.spentMinor, local.currency),
    };
  return { limit: limitCents === null ? undefined : money(limitCents), spent: money(spentCents) };
}

/** What is left of a monthly limit, in the member's own currency if they have one. */
export const leftOf = ({ local, ...allowance }: Spending) => ({
  minor: Math.max(local ? remainingLimitMinor(local) : remainingLimitCents(allowance), 0),
  currency: local?.currency,
});

export function WhatIsLeft({ spending }: { spending: Spending }) {
  const { t } = useTranslation();
  const { minor, currency } = leftOf(spending);
  const left = useFormat().money(minor, currency);
  return (
    <Caption figures kind="label" colour="text">
      {t('family.left', { left })}
    </Caption>
  );
}

/** Explains why a limit that was set in the member's currency shows as another amount. */
export function RateMoved({ spending: { local, monthlyLimit } }: { spending: Spending }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  if (!local?.limitMinor || monthlyLimit?.currency !== local.currency) return null;
  const stated = money(monthlyLimit.minor, local.currency);
  const today = money(local.limitMinor - local.extraMinor, local.currency);
  return stated === today ? null : <Caption>{t('family.rateMoved', { stated, today })}</Caption>;
}
