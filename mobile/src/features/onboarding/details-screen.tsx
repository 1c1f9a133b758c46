import {
  eligibilityProblems,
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
import { useMe } from '../account/me';
import { useSignOut } from '../account/use-sign-out';
import { useTerms } from '../account/use-terms';
import { useTypingGuard } from '../confirmation/use-typing-guard';
import { useDraft } from './draft';
import { Step } from './step';

export function DetailsScreen() {
  const { t } = useTranslation();
  const { control, submit, guard } = useDetailsForm();
  const signOut = useSignOut();
  const country = useWatch({ control, name: 'country' });
  const inUs = country === 'US';

  return (
    <Step
      name="details"
      action={<Button kind="link" label={t('settings.signOut')} onPress={signOut.run} />}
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
      <FormText
        control={control}
        name="taxId"
        label={t(`onboarding.details.${inUs ? 'ssn' : 'taxId'}`)}
        hint={t('onboarding.details.taxIdHint')}
        autoComplete="off"
        autoCapitalize="characters"
        inputMode={inUs ? 'numeric' : 'text'}
      />
      {guard.question}
    </Step>
  );
}

/** Only the whole name is kept. Wherever it is cut, the parts join to the same name again. */
function likelyParts(legalName: string) {
  const [givenName, ...others] = legalName.split(' ');
  return { givenName, familyName: others.join(' ') };
}

function useDetailsForm() {
  const { legalName, dob, country, address } = useMe();
  const [draft, amend] = useDraft();
  const unsupportedCountries = useTerms().data?.unsupportedCountries ?? [];
  const lastSubmitted =
    legalName && dob && country && address
      ? { ...likelyParts(legalName), dob, country, address }
      : {};
  const form = useCheckedForm(personalDetails, {
    initial: draft.details ?? lastSubmitted,
  });
  // Watching the values would redraw this long form at every key.
  const guard = useTypingGuard(form.formState.dirtyFields);

  function onValid(details: PersonalDetails) {
    const problems = eligibilityProblems(details, { today: today(), unsupportedCountries });
    const failing = (['dob', 'country'] as const).filter((name) => problems[name]);
    for (const name of failing)
      form.setError(name, { message: problems[name] }, { shouldFocus: true });
    if (failing.length > 0) return;
    amend({ details });
    guard.release();
    router.push('/onboarding/fees');
  }
  return { control: form.control, guard, submit: () => form.submit(onValid) };
}
