import type { Address, Country } from '@family/core';
import { useTranslation } from 'react-i18next';
import { LargeFact } from '../../ui/facts';

export function AddressFact({
  address: { line1, line2, city, region, postalCode },
  country,
}: {
  address: Address;
  country: Country;
}) {
  const { t } = useTranslation();
  const lines = [line1, line2, city, region, postalCode, t(`countries.${country}`)];
  return (
    <LargeFact label={t('onboarding.details.address')} value={lines.filter(Boolean).join(', ')} />
  );
}
