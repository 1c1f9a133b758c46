import { isInUs, taxIdNameIn } from '@family/core';
import type { TFunction } from 'i18next';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '../../ui/checkbox';
import { FormText, type NestedFields } from '../../ui/form';

export function NameFields<Values extends FieldValues>({
  control,
  pathOf,
}: NestedFields<Values, 'givenName' | 'familyName'>) {
  const { t } = useTranslation();
  return (
    <>
      <FormText
        control={control}
        name={pathOf('givenName')}
        label={t('onboarding.details.givenName')}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name={pathOf('familyName')}
        label={t('onboarding.details.familyName')}
        hint={t('onboarding.details.familyNameHint')}
        autoComplete="family-name"
        autoCapitalize="words"
      />
    </>
  );
}

export function taxIdLabel(
  t: TFunction,
  { country, hasUsTaxId }: { country: string; hasUsTaxId?: boolean },
) {
  if (isInUs(country) || hasUsTaxId) return t('onboarding.details.ssn');
  const name = taxIdNameIn(country);
  return name ? t('onboarding.details.localTaxId', { name }) : t('onboarding.details.taxId');
}

export function TaxIdField<Values extends FieldValues>({
  control,
  pathOf,
  country,
  hint,
}: NestedFields<Values, 'taxId' | 'hasUsTaxId'> & { country: string; hint: string }) {
  const { t } = useTranslation();
  const { field: isUs } = useController({ control, name: pathOf('hasUsTaxId') });
  const hasUsTaxId = Boolean(isUs.value);
  return (
    <>
      <FormText
        control={control}
        name={pathOf('taxId')}
        label={taxIdLabel(t, { country, hasUsTaxId })}
        hint={hint}
        autoComplete="off"
        autoCapitalize="characters"
        inputMode={isInUs(country) || hasUsTaxId ? 'numeric' : 'text'}
      />
      {Boolean(country) && !isInUs(country) && (
        <Checkbox label={t('onboarding.details.useSsn')} on={hasUsTaxId} onChange={isUs.onChange} />
      )}
    </>
  );
}
