import {
  check,
  describeProblem,
  formatPhone,
  identitySubmission,
  isInUs,
  Refused,
  type Contact,
  type IdentitySubmission,
} from '@family/core';
import { Redirect, router, useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient, useApi } from '../../api/client';
import { fieldProblemsOf, wasRefused } from '../../api/failures';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import { LargeFact } from '../../ui/facts';
import { FieldError } from '../../ui/field';
import { deviceTimeZone, useFormat } from '../../ui/format';
import { CardList } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { useConfirm } from '../confirmation/confirmation';
import { SentCode } from '../confirmation/sent-code';
import { WriteButton } from '../connection/notices';
import { AddressFact } from '../membership/address-fact';
import { useAnswers, useCurrentAnswers } from './draft';
import { Step } from './step';

export function SummaryScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const answers = useCurrentAnswers();
  const [contact, setContact] = useState<Contact | null>(null);
  const submit = useSubmit(setContact);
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
  function proceedTo(next: Contact | null) {
    setContact(next);
    if (!next) send();
  }

  return (
    <Step
      name="summary"
      footer={
        <>
          {Object.entries(fieldProblemsOf(submit.error)).map(([name, problem]) => (
            <FieldError key={name}>{describeProblem(t, problem)}</FieldError>
          ))}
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
          label={t(isInUs(details.country) ? 'onboarding.details.ssn' : 'onboarding.summary.taxId')}
          value={
            details.taxId
              ? t('onboarding.summary.endingIn', { last4: details.taxId.slice(-4) })
              : t('onboarding.summary.notGiven')
          }
        />
        <LargeFact
          label={t(`onboarding.document.types.${details.documentType}`)}
          value={details.documentNumber}
        />
      </CardList>
      <Button
        kind="link"
        label={t('onboarding.summary.change')}
        onPress={() => router.dismissTo('/onboarding/details')}
      />
      {contact && (
        <ContactSheet
          contact={contact}
          phone={details.phone}
          onNext={proceedTo}
          onClose={() => setContact(null)}
        />
      )}
    </Step>
  );
}

function useSubmit(onUnconfirmed: (contact: Contact) => void) {
  const { api, queryClient } = useClient();
  const navigation = useNavigation();
  const { amend } = useAnswers();
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useWrite(async (submission: IdentitySubmission) => {
    const me = await confirm(t('onboarding.summary.purpose'), (confirmation) =>
      api.identity.submit.call({ ...submission, confirmation }),
    ).catch((error: unknown) => {
      // An earlier submission succeeded, and only its reply was lost.
      if (wasRefused(error, 'identity_already_submitted')) return api.identity.me.call();
      if (error instanceof Refused && error.refusal.code === 'contact_unconfirmed') {
        onUnconfirmed(error.refusal.contact);
        return undefined;
      }
      throw error;
    });
    if (!me) return;
    queryClient.setQueryData(api.identity.me.queryKey(), me);
    navigation.dispatch(
      CommonActions.reset({ routes: [{ name: '(tabs)' }, { name: 'onboarding/status' }] }),
    );
    amend({ pin: undefined, submitted: true });
  });
}

interface ContactSheetProps {
  contact: Contact;
  phone: string;
  /** Called with the next contact that the partner wants confirmed, or null if there is none. */
  onNext: (contact: Contact | null) => void;
  onClose: () => void;
}

function ContactSheet({ contact, phone, onNext, onClose }: ContactSheetProps) {
  const { t } = useTranslation();
  const { identity } = useApi();
  const address = { email: useMe().email, phone: formatPhone(phone) }[contact];
  const proceed = (awaited: { contact: Contact | null }) => onNext(awaited.contact);
  return (
    <Sheet title={t(`contacts.${contact}.title`)} onClose={onClose}>
      <SentCode
        key={contact}
        onCode={(code) => identity.confirmContact.call({ contact, code }).then(proceed)}
        onResend={() => identity.sendContactCode.call().then(proceed)}
      >
        {t(`contacts.${contact}.sentTo`, { address })}
      </SentCode>
    </Sheet>
  );
}
