import { isInUs, needsState, type Address } from '@family/core';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText, type Bound, type NestedFields } from '../../ui/form';

export function AddressFields<Values extends FieldValues>({
  control,
  pathOf,
  country,
}: NestedFields<Values, keyof Address> & { country: string }) {
  const { t } = useTranslation();
  const inUs = isInUs(country);
  return (
    <>
      <FormText
        control={control}
        name={pathOf('line1')}
        label={t('onboarding.details.line1')}
        autoComplete="address-line1"
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name={pathOf('line2')}
        label={t('onboarding.details.line2')}
        autoComplete="address-line2"
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name={pathOf('city')}
        label={t('onboarding.details.city')}
        textContentType="addressCity"
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name={pathOf('region')}
        label={t(`onboarding.details.${needsState(country) ? 'state' : 'region'}`)}
        textContentType="addressState"
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name={pathOf('postalCode')}
        label={t(`onboarding.details.${inUs ? 'zip' : 'postalCode'}`)}
        autoComplete="postal-code"
        autoCapitalize="characters"
        inputMode={inUs ? 'numeric' : 'text'}
      />
    </>
  );
}

export function PhoneField<Values extends FieldValues>(bound: Omit<Bound<Values>, 'label'>) {
  return (
    <FormText
      {...bound}
      label={useTranslation().t('onboarding.details.phone')}
      autoComplete="tel"
      inputMode="tel"
    />
  );
}
