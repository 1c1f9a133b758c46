import type { IdentityDocument, RejectionReason } from '@family/core';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { GivePinButton } from '../confirmation/give-pin-button';
import { firstOpenStep, useAnswers } from './draft';

/** The photos to retake after each kind of rejection. Other kinds restart at the details. */
const photosToRetake: Partial<Record<RejectionReason, Partial<IdentityDocument>>> = {
  selfie_mismatch: { selfie: undefined },
  document_unreadable: { frontPhoto: undefined, backPhoto: undefined },
  document_expired: { frontPhoto: undefined, backPhoto: undefined, documentNumber: undefined },
};

/** Redirects to the step where the person left off, or to the step that a rejection is about. */
export function ResumeScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const { read, amend } = useAnswers();
  // The server shows earlier answers only to a device that has given the PIN.
  const needsPin = me.kycState === 'rejected' && !read().details;

  useFocusEffect(
    useCallback(() => {
      if (needsPin) return;
      const { submitted, document, consent } = read();
      if (me.kycRejection === 'refused') return router.replace('/onboarding/status');
      if (me.kycNeeds.length > 0) {
        if (submitted) amend({ document: {} });
        return router.replace('/onboarding/more');
      }

      const retake = submitted && me.kycRejection && photosToRetake[me.kycRejection];
      if (retake) amend({ document: { ...document, ...retake } });
      const isPastDetails = submitted ? retake : consent;
      router.replace(`/onboarding/${isPastDetails ? firstOpenStep(read(), me) : 'details'}`);
    }, [needsPin, me, read, amend]),
  );

  return (
    needsPin && (
      <Screen
        title={t('verification.title')}
        footer={<GivePinButton label={t('actions.continue')} />}
      >
        <Text>{t('verification.pinFirst')}</Text>
      </Screen>
    )
  );
}
