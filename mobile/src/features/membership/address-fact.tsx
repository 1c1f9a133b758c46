import { addressLines, type Address, type Country } from '@family/core';
import { useTranslation } from 'react-i18next';
import { LargeFact } from '../../ui/facts';

export function AddressFact({
  label,
  address,
  country,
}: {
  label?: string;
  address: Address;
  country: Country;
}) {
  const { t } = useTranslation();
  const lines = [...addressLines(address), t(`countries.${country}`)].filter(Boolean);
  return <LargeFact label={label ?? t('onboarding.details.address')} value={lines.join(', ')} />;
}
