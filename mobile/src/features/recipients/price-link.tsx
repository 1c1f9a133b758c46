import type { PayoutCurrency } from '@family/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';

export function PriceLink({ currency }: { currency?: PayoutCurrency }) {
  const { t } = useTranslation();
  return (
    <Button
      kind="link"
      label={t('price.title')}
      onPress={() => router.push({ pathname: '/price', params: { currency } })}
    />
  );
}
