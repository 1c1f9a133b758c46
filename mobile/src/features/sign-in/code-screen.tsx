import { Redirect } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../api/client';
import { describeFailure } from '../../api/failures';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import { DigitsField } from '../../ui/digits-field';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { FailureNotice } from '../connection/notices';
import { codeSentToAtom } from './code-sent-to';

export function CodeScreen() {
  const { t } = useTranslation();
  const { api, session } = useClient();
  const email = useAtomValue(codeSentToAtom);

  const signIn = useWrite(async (code: string) => {
    await session.begin(await api.signIn.createSession.call({ email, code }));
  });
  const resend = useWrite(async () => {
    await api.signIn.requestCode.call({ email });
    signIn.clearError();
    toast(t('signIn.resent'));
  });

  if (!email) return <Redirect href="/sign-in" />;
  return (
    <Screen title={t('signIn.checkEmail')}>
      <Text colour="soft">{t('signIn.sentTo', { email })}</Text>
      <DigitsField
        label={t('signIn.code')}
        busy={signIn.busy}
        error={signIn.error ? describeFailure(t, signIn.error) : undefined}
        onComplete={signIn.run}
      />
      <FailureNotice error={resend.error} />
      <Button kind="link" label={t('signIn.resend')} busy={resend.busy} onPress={resend.run} />
    </Screen>
  );
}
