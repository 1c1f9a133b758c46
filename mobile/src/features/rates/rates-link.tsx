import { fixedRateOf, type PayoutCurrency } from '@family/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';

export function RatesLink({ currency }: { currency: PayoutCurrency }) {
  const { t } = useTranslation();
  if (fixedRateOf(currency)) return null;
  return (
    <Button
      kind="link"
      icon="rate"
      label={t('rates.see')}
      onPress={() => router.push({ pathname: '/rates', params: { currency } })}
    />
  );
}
