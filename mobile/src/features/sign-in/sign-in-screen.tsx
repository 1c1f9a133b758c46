import { skipToken, useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../api/client';
import { describeFailure } from '../../api/failures';
import { notPersisted } from '../../api/persisted-cache';
import { endedTokenAtom } from '../../api/session';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import { DigitsField } from '../../ui/digits-field';
import { Skeleton } from '../../ui/placeholders';
import { TabScreen, TabTitle } from '../../ui/screen';
import { Text } from '../../ui/text';
import { WelcomeScreen } from './welcome-screen';

/** Asks only for the PIN if that can renew this device's last session. */
export function SignInScreen() {
  const { t } = useTranslation();
  const { api, session } = useClient();
  const token = useAtomValue(endedTokenAtom);
  const { data, isLoading } = useQuery(
    api.signIn.checkRenewal.queryOptions({
      input: token ? { token } : skipToken,

      ...notPersisted,
    }),
  );
  const isRenewable = data?.isRenewable;
  useEffect(() => {
    if (isRenewable === false) void session.forgetEndedToken();
  }, [isRenewable, session]);
  if (isLoading)
    return (
      <TabScreen top={<TabTitle>{t('appName')}</TabTitle>}>
        <Skeleton />
      </TabScreen>
    );
  return token && isRenewable ? <RenewSession token={token} /> : <WelcomeScreen />;
}

function RenewSession({ token }: { token: string }) {
  const { t } = useTranslation();
  const { api, session } = useClient();
  const renew = useWrite(async (pin: string) =>
    session.begin(await api.signIn.renewSession.call({ token, pin })),
  );
  return (
    <TabScreen top={<TabTitle>{t('signIn.welcomeBack')}</TabTitle>}>
      <Text colour="soft">{t('signIn.renewText')}</Text>
      <DigitsField
        secret
        label={t('confirmation.pin')}
        busy={renew.busy}
        error={renew.error ? describeFailure(t, renew.error) : undefined}
        onEdit={renew.clearError}
        onComplete={renew.run}
      />
      <Button
        kind="link"
        label={t('signIn.useEmail')}
        onPress={() => void session.forgetEndedToken()}
      />
    </TabScreen>
  );
}
