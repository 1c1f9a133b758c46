import { check, formatPhone, identitySubmission, type IdentitySubmission } from '@family/core';
import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { wasRefused } from '../../api/failures';
import { Button } from '../../ui/button';
import { LargeFact } from '../../ui/facts';
import { deviceTimeZone, useFormat } from '../../ui/format';
import { CardList } from '../../ui/layout';
import { WriteButton } from '../connection/notices';
import { AddressFact } from '../membership/address-fact';
import { useCurrentAnswers } from './draft';
import { taxIdLabel } from './person-fields';
import { Step } from './step';
import { FieldProblems, useSubmitForCheck, useSubmitWithCodes } from './submitting';

export function SummaryScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const answers = useCurrentAnswers();
  const submit = useSubmit();
  const { consent, pin } = answers;
  const whole = check(identitySubmission, {
    ...answers.details,
    ...answers.document,
    consent,
    pin,
    timeZone: deviceTimeZone(),
  });
  if ('problems' in whole) return <Redirect href="/onboarding" />;
  const details = whole.value;

  const send = () => submit.run(details);

  return (
    <Step
      name="summary"
      footer={
        <>
          <FieldProblems of={submit.error} />
          <WriteButton write={submit} label={t('onboarding.summary.submit')} onPress={send} />
        </>
      }
    >
      <CardList>
        <LargeFact label={t('onboarding.details.givenName')} value={details.givenName} />
        <LargeFact
          label={t('onboarding.details.familyName')}
          value={details.familyName ?? t('onboarding.summary.notGiven')}
        />
        <LargeFact label={t('onboarding.details.dob')} value={format.calendarDay(details.dob)} />
        <LargeFact
          label={t('onboarding.details.nationality')}
          value={t(`countries.${details.nationality}`)}
        />
        <AddressFact {...details} />
        <LargeFact label={t('onboarding.details.phone')} value={formatPhone(details.phone)} />
        <LargeFact
          label={taxIdLabel(t, details)}
          value={
            details.taxId
              ? t('onboarding.summary.endingIn', { last4: details.taxId.slice(-4) })
              : t('onboarding.summary.notGiven')
          }
        />
      </CardList>
      <Button
        kind="link"
        label={t('onboarding.summary.changeDetails')}
        onPress={() => router.dismissTo('/onboarding/details?from=summary')}
      />
      <CardList>
        <LargeFact
          label={t(`onboarding.document.types.${details.documentType}`)}
          value={details.documentNumber}
        />
      </CardList>
      <Button
        kind="link"
        label={t('onboarding.summary.changeId')}
        onPress={() => router.dismissTo('/onboarding/document')}
      />
      {submit.sheet}
    </Step>
  );
}

function useSubmit() {
  const api = useApi();
  const submitForCheck = useSubmitForCheck();
  return useSubmitWithCodes(
    (submission: IdentitySubmission) =>
      submitForCheck((confirmation) =>
        api.identity.submit.call({ ...submission, confirmation }),
      ).catch((error: unknown) => {
        if (!wasRefused(error, 'agreements_needed')) throw error;
        router.dismissTo('/onboarding/agreements');
      }),
    ({ phone }) => phone,
  );
}
