import { eligibilityProblems, personalDetails, type PersonalDetails } from '@family/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { BirthDateField } from '../../ui/birth-date-field';
import { Button } from '../../ui/button';
import { FormCountry, useCheckedForm } from '../../ui/form';
import { today } from '../../ui/format';
import { Heading } from '../../ui/text';
import { AskFirstSheet } from '../confirmation/ask-first';
import { AddressFields, PhoneField } from '../membership/address-fields';
import { SignOutButton } from '../membership/sign-out';
import { useTerms } from '../membership/use-terms';
import { firstOpenStep, useAnswers } from './draft';
import { NameFields, TaxIdField } from './person-fields';
import { Step } from './step';

export function DetailsScreen() {
  const { t } = useTranslation();
  const [askingAboutTaxId, setAskingAboutTaxId] = useState(false);
  const proceed = useProceed();
  const { amend } = useAnswers();
  const { control, submit } = useDetailsForm(({ taxId }) =>
    taxId ? proceed() : setAskingAboutTaxId(true),
  );
  const country = useWatch({ control, name: 'country' });

  return (
    <Step
      name="details"
      action={<SignOutButton kind="link" />}
      footer={<Button label={t('actions.continue')} onPress={submit} />}
    >
      <NameFields control={control} pathOf={(name) => name} />
      <BirthDateField control={control} name="dob" label={t('onboarding.details.dob')} />
      <FormCountry
        control={control}
        name="nationality"
        label={t('onboarding.details.nationality')}
      />
      <PhoneField control={control} name="phone" />

      <Heading>{t('onboarding.details.address')}</Heading>
      <FormCountry control={control} name="country" label={t('onboarding.details.country')} />
      <AddressFields
        control={control}
        pathOf={(part) => `address.${part}` as const}
        country={country}
      />
      <TaxIdField
        control={control}
        pathOf={(name) => name}
        country={country}
        hint={t('onboarding.details.taxIdHint')}
      />
      {askingAboutTaxId && (
        <AskFirstSheet
          {...t('onboarding.details.withoutTaxId', { returnObjects: true })}
          onYes={() => {
            amend({ gaveTaxId: false });
            proceed();
          }}
          onClose={() => setAskingAboutTaxId(false)}
        />
      )}
    </Step>
  );
}

/** Someone who came from the summary to correct a detail skips the steps that they have finished. */
function useProceed() {
  const me = useMe();
  const { read } = useAnswers();
  const { from } = useLocalSearchParams<{ from?: string }>();
  return () =>
    router.push(`/onboarding/${from === 'summary' ? firstOpenStep(read(), me) : 'fees'}`);
}

function useDetailsForm(onSaved: (details: PersonalDetails) => void) {
  const { read, amend } = useAnswers();
  const unsupportedCountries = useTerms().data?.unsupportedCountries ?? [];
  const form = useCheckedForm(personalDetails, {
    initial: read().details,
    onEdit: (details) => amend({ details, detailsEdits: (read().detailsEdits ?? 0) + 1 }),
  });

  function onValid(details: PersonalDetails) {
    const problems = eligibilityProblems(details, { today: today(), unsupportedCountries });
    const failing = (['dob', 'country'] as const).filter((name) => problems[name]);
    for (const name of failing)
      form.setError(name, { message: problems[name] }, { shouldFocus: true });
    if (failing.length > 0) return;
    amend({ details });
    onSaved(details);
  }
  return { control: form.control, submit: () => form.submit(onValid) };
}
