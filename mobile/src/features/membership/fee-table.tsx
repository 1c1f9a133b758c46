import { isDomestic, type Terms } from '@family/core';
import { useTranslation } from 'react-i18next';
import { Fact } from '../../ui/facts';
import { Card, Divider } from '../../ui/layout';
import { useOwnMoney } from './use-own-currency';

// The fees that U.S. rules require every prepaid account to disclose, in the required order, and then our own.
const standardFees = [
  'monthly',
  'perPurchase',
  'atmWithdrawal',
  'cashReload',
  'balanceInquiry',
  'customerService',
  'inactivity',
  'plasticCard',
] as const;

export function FeeTable({ terms: { feesCents, corridors: offered } }: { terms: Terms }) {
  const { t } = useTranslation();
  const money = useOwnMoney();
  const price = (cents: number | null = null) =>
    cents === null ? t('fees.notOffered') : money(cents);
  return (
    <Card>
      <Fact strong label={t('fees.send')} value={price(feesCents.send)} />
      {offered
        .filter(({ feeCents }) => feeCents !== feesCents.send)
        .map(({ currency, feeCents }) => (
          <Fact
            key={currency}
            strong
            label={isDomestic(currency) ? t('fees.sendInUs') : t('fees.sendIn', { currency })}
            value={price(feeCents)}
          />
        ))}
      <Divider />
      {standardFees.map((fee) => (
        <Fact key={fee} label={t(`fees.${fee}`)} value={price(feesCents[fee])} />
      ))}
    </Card>
  );
}
