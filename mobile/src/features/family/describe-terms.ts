import {
  lowersLimit,
  sourceCentsFor,
  type MemberTerms,
  type Spending,
  type StatedAmount,
} from '@family/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/format';

/** Describes some of a member's terms, one to a line, for the PIN sheet that confirms them. */
export function useDescribeTerms() {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    { monthlyLimit, canSend, visibility, blockedCategories = [] }: MemberTerms,
    which: (keyof MemberTerms)[],
  ) => {
    const lines = {
      monthlyLimit: monthlyLimit
        ? `${t('terms.limit')}: ${money(monthlyLimit.minor, monthlyLimit.currency)}`
        : t('terms.unlimited'),
      blockedCategories: `${t('terms.blocked')}: ${blockedCategories.map((kind) => t(`terms.blockable.${kind}`)).join(', ') || t('terms.nothing')}`,
      isDeputy: `${t('deputy.title')}: ${t('deputy.text')}`,
      canSend: t(canSend ? 'terms.canSend' : 'terms.cannotSend'),
      visibility: `${t('terms.sees')}: ${t(`terms.visibilities.${visibility}`)}`,
    };
    return which.map((term) => `• ${lines[term]}`).join('\n');
  };
}

/** Says what a member would have left under the `wanted` limit, if that limit is lower. */
export function useDescribeLowering(name: string, spending: Spending) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { local, spentCents, extraCents } = spending;

  return (wanted: StatedAmount | null) => {
    if (!wanted) return undefined;
    const inLocal = wanted.currency === local?.currency ? local : undefined;
    const monthlyLimitCents = inLocal ? sourceCentsFor(wanted.minor, inLocal) : wanted.minor;
    if (!lowersLimit(spending, { monthlyLimit: wanted, monthlyLimitCents })) return undefined;

    const left = money(
      Math.max(wanted.minor - (inLocal?.spentMinor ?? spentCents), 0),
      wanted.currency,
    );
    const extra = money(inLocal?.extraMinor ?? extraCents, wanted.currency);
    return [
      t('terms.willHaveLeft', { name, left }),
      ...(extraCents > 0 ? [t('terms.extraGoes', { extra })] : []),
    ].join(' ');
  };
}
