import { isInUs } from '@family/core';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText, type Bound } from '../../ui/form';

export function TaxIdField<Values extends FieldValues>({
  country,
  ...bound
}: Omit<Bound<Values>, 'label'> & { country: string }) {
  const { t } = useTranslation();
  const inUs = isInUs(country);
  return (
    <FormText
      {...bound}
      label={t(`onboarding.details.${inUs ? 'ssn' : 'taxId'}`)}
      autoComplete="off"
      autoCapitalize="characters"
      inputMode={inUs ? 'numeric' : 'text'}
    />
  );
}
