import { describeProblem, formatPhone, legalNameOf, type IdentitySubmission } from '@family/core';
import { Redirect, router, useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../api/client';
import { fieldProblemsOf, wasRefused } from '../../api/failures';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import { LargeFact } from '../../ui/facts';
import { FieldError } from '../../ui/field';
import { useFormat } from '../../ui/format';
import { CardList } from '../../ui/layout';
import { AddressFact } from '../account/address-fact';
import { useConfirm } from '../confirmation/confirmation';
import { WriteButton } from '../connection/notices';
import { useDraft } from './draft';
import { Step } from './step';

export function SummaryScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const [{ details, document, consent, pin }] = useDraft();
  const timeZone = format.timeZone;
  const submit = useSubmit();
  if (!details || !document || !consent) return <Redirect href="/onboarding/details" />;

  return (
    <Step
      name="summary"
      footer={
        <>
          {Object.entries(fieldProblemsOf(submit.error)).map(([name, problem]) => (
            <FieldError key={name}>{describeProblem(t, problem)}</FieldError>
          ))}
          <WriteButton
            write={submit}
            label={t('onboarding.summary.submit')}
            onPress={() => submit.run({ ...details, ...document, consent, pin, timeZone })}
          />
        </>
      }
    >
      <CardList>
        <LargeFact label={t('onboarding.details.legalName')} value={legalNameOf(details)} />
        <LargeFact label={t('onboarding.details.dob')} value={format.calendarDay(details.dob)} />
        <LargeFact
          label={t('onboarding.details.nationality')}
          value={t(`countries.${details.nationality}`)}
        />
        <AddressFact {...details} />
        <LargeFact label={t('onboarding.details.phone')} value={formatPhone(details.phone)} />
        <LargeFact
          label={t(`onboarding.document.types.${document.documentType}`)}
          value={document.documentNumber}
        />
      </CardList>
      <Button
        kind="link"
        label={t('onboarding.summary.change')}
        onPress={() => router.dismissTo('/onboarding/details')}
      />
    </Step>
  );
}

function useSubmit() {
  const { api, queryClient } = useClient();
  const navigation = useNavigation();
  const [, amend] = useDraft();
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useWrite(async (submission: IdentitySubmission) => {
    const me = await confirm(t('verification.title'), (confirmation) =>
      api.identity.submit.call({ ...submission, confirmation }),
    ).catch((error: unknown) => {
      // The first try arrived, and only its reply was lost.
      if (wasRefused(error, 'identity_already_submitted')) return api.identity.me.call();
      throw error;
    });
    if (!me) return;
    queryClient.setQueryData(api.identity.me.queryKey(), me);
    navigation.dispatch(
      CommonActions.reset({ routes: [{ name: '(tabs)' }, { name: 'onboarding/status' }] }),
    );
    amend('forget');
  });
}
