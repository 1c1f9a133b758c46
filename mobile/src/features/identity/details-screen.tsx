import {
  eligibilityProblems,
  isInUs,
  needsState,
  personalDetails,
  type PersonalDetails,
} from '@family/core';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BirthDateField } from '../../ui/birth-date-field';
import { Button } from '../../ui/button';
import { FormCountry, FormText, useCheckedForm } from '../../ui/form';
import { today } from '../../ui/format';
import { Heading } from '../../ui/text';
import { SignOutButton } from '../membership/sign-out';
import { useTerms } from '../membership/use-terms';
import { useAnswers } from './draft';
import { Step } from './step';
import { TaxIdField } from './tax-id-field';

export function DetailsScreen() {
  const { t } = useTranslation();
  const { control, submit } = useDetailsForm();
  const country = useWatch({ control, name: 'country' });
  const inUs = isInUs(country);

  return (
    <Step
      name="details"
      action={<SignOutButton kind="link" />}
      footer={<Button label={t('actions.continue')} onPress={submit} />}
    >
      <FormText
        control={control}
        name="givenName"
        label={t('onboarding.details.givenName')}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name="familyName"
        label={t('onboarding.details.familyName')}
        hint={t('onboarding.details.familyNameHint')}
        autoComplete="family-name"
        autoCapitalize="words"
      />
      <BirthDateField control={control} name="dob" label={t('onboarding.details.dob')} />
      <FormCountry
        control={control}
        name="nationality"
        label={t('onboarding.details.nationality')}
      />
      <FormText
        control={control}
        name="phone"
        label={t('onboarding.details.phone')}
        autoComplete="tel"
        inputMode="tel"
      />

      <Heading>{t('onboarding.details.address')}</Heading>
      <FormCountry control={control} name="country" label={t('onboarding.details.country')} />
      <FormText
        control={control}
        name="address.line1"
        label={t('onboarding.details.line1')}
        autoComplete="address-line1"
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name="address.line2"
        label={t('onboarding.details.line2')}
        autoComplete="address-line2"
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name="address.city"
        label={t('onboarding.details.city')}
        textContentType="addressCity"
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name="address.region"
        label={t(`onboarding.details.${needsState(country) ? 'state' : 'region'}`)}
        textContentType="addressState"
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name="address.postalCode"
        label={t(`onboarding.details.${inUs ? 'zip' : 'postalCode'}`)}
        autoComplete="postal-code"
        autoCapitalize="characters"
        inputMode={inUs ? 'numeric' : 'text'}
      />
      <TaxIdField
        control={control}
        name="taxId"
        country={country}
        hint={t('onboarding.details.taxIdHint')}
      />
    </Step>
  );
}

function useDetailsForm() {
  const { read, amend } = useAnswers();
  const unsupportedCountries = useTerms().data?.unsupportedCountries ?? [];
  const form = useCheckedForm(personalDetails, {
    initial: read().details,
    onEdit: (details) => amend({ details }),
  });

  function onValid(details: PersonalDetails) {
    const problems = eligibilityProblems(details, { today: today(), unsupportedCountries });
    const failing = (['dob', 'country'] as const).filter((name) => problems[name]);
    for (const name of failing)
      form.setError(name, { message: problems[name] }, { shouldFocus: true });
    if (failing.length > 0) return;
    amend({ details });

    router.push('/onboarding/fees');
  }
  return { control: form.control, submit: () => form.submit(onValid) };
}
