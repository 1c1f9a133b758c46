import { describeProblem, Refused, type Confirmation, type Contact, type Me } from '@family/core';
import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../api/client';
import { fieldProblemsOf, wasRefused } from '../../api/failures';
import { useWrite } from '../../api/use-write';
import { FieldError } from '../../ui/field';
import { useConfirm } from '../confirmation/confirmation';
import { ContactSheet } from '../partner-codes/contact-sheet';
import { useAnswers } from './draft';

/** Confirms and sends details for the identity check, and then leaves for the screen that follows it. */
export function useSubmitForCheck() {
  const { t } = useTranslation();
  const { api, queryClient } = useClient();
  const navigation = useNavigation();
  const { amend } = useAnswers();
  const confirm = useConfirm();

  return async (send: (confirmation: Confirmation) => Promise<Me>) => {
    const me = await confirm(t('onboarding.summary.purpose'), send).catch((error: unknown) => {
      // An earlier submission succeeded, and only its reply was lost.
      if (wasRefused(error, 'identity_already_submitted')) return api.identity.me.call();
      throw error;
    });
    if (!me) return;
    queryClient.setQueryData(api.identity.me.queryKey(), me);
    navigation.dispatch(
      CommonActions.reset({ routes: [{ name: '(tabs)' }, { name: 'onboarding/status' }] }),
    );
    amend({ pin: undefined, submitted: true });
  };
}

/** Submits details. If the partner first wants a contact confirmed, `sheet` asks for its code and submits again. */
export function useSubmitWithCodes<Details>(
  submit: (details: Details) => Promise<unknown>,
  phoneOf: (details: Details) => string | undefined,
) {
  const [waiting, setWaiting] = useState<{ contact: Contact; details: Details } | null>(null);
  const write = useWrite((details: Details) =>
    submit(details).catch((error: unknown) => {
      if (!(error instanceof Refused && error.refusal.code === 'contact_unconfirmed')) throw error;
      setWaiting({ contact: error.refusal.contact, details });
    }),
  );
  const sheet = waiting && (
    <ContactSheet
      contact={waiting.contact}
      phone={phoneOf(waiting.details) ?? ''}
      onNext={(contact) => {
        setWaiting(contact && { ...waiting, contact });
        if (!contact) write.run(waiting.details);
      }}
      onClose={() => setWaiting(null)}
    />
  );
  return { ...write, sheet };
}

/** What the server or the partner found wrong with the details. */
export function FieldProblems({ of: error }: { of: unknown }) {
  const { t } = useTranslation();
  return Object.entries(fieldProblemsOf(error)).map(([name, problem]) => (
    <FieldError key={name}>{describeProblem(t, problem)}</FieldError>
  ));
}
