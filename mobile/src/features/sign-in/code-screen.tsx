import { Refused } from '@family/core';
import { Redirect, router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../api/client';
import { wasRefused } from '../../api/failures';
import { useDevice } from '../../device/device';
import { Button } from '../../ui/button';
import { useReader } from '../../ui/reader';
import { Screen } from '../../ui/screen';
import { SentCode } from '../confirmation/sent-code';
import { LongCodeButton } from './long-code';
import { signInProgressAtom, useAwaitCode } from './progress';

export function CodeScreen() {
  const { t } = useTranslation();
  const { api, session } = useClient();
  const { language } = useReader();
  const deviceName = useDevice().name;
  const [email = ''] = useState(useAtomValue(signInProgressAtom).email);
  const awaitCode = useAwaitCode();
  const stopAwaiting = useEffectEvent(awaitCode);
  // Forget the saved email address on leaving. A restart skips this, so the address survives it.
  useEffect(() => () => stopAwaiting(), []);
  const [isShutOut, setShutOut] = useState(false);
  function noteIfShutOut(error: unknown): never {
    if (
      wasRefused(error, 'too_many_requests') ||
      (error instanceof Refused && 'usedUp' in error.refusal)
    )
      setShutOut(true);
    throw error;
  }
  const signIn = async (code: string) =>
    session.begin(
      await api.signIn.createSession.call({ email, code, deviceName }).catch(noteIfShutOut),
    );

  function startAgain() {
    awaitCode();
    router.replace('/sign-in');
  }

  if (!email) return <Redirect href="/sign-in" />;
  return (
    <Screen title={t('signIn.checkEmail')}>
      <SentCode
        onCode={signIn}
        onResend={() => api.signIn.requestCode.call({ email, language }).catch(noteIfShutOut)}
      >
        {t('signIn.sentTo', { email })}
      </SentCode>
      {isShutOut && <LongCodeButton email={email} />}
      {/* After a reload, the header has no Back. */}
      {!router.canGoBack() && (
        <Button kind="link" label={t('signIn.otherEmail')} onPress={startAgain} />
      )}
    </Screen>
  );
}
