import { useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useLive } from '../../api/use-live';
import { stackOptions } from '../../ui/navigation';
import { TabScreen, TabTitle } from '../../ui/screen';
import { toast } from '../../ui/toasts';
import { MeContext } from '../account/me';
import { useForgetLostAccess } from '../account/use-forget-lost-access';
import { ConfirmationProvider } from '../confirmation/confirmation';
import { Loaded } from '../connection/loaded';
import { useShareLanguage } from '../language/use-share-language';
import { usePush } from '../notifications/use-push';
import { DraftProvider } from '../onboarding/draft';
import { AppLock } from '../security/app-lock';

const onboarding = ['details', 'fees', 'document', 'camera', 'pin', 'summary'].map(
  (step) => `onboarding/${step}`,
);

const needingAnAccount = [
  'ask',
  'challenges/[id]',
  'members/invite',
  'members/[id]',
  'help/new',
  'plans/index',
  'plans/new',
  'plans/[id]/index',
  'plans/[id]/edit',
  'plans/[id]/review',
  'statements',
  'receive',
  'rewards',
  'settings/closing-payout',
  'recipients/new',
  'recipients/[id]',
  'send/[recipientId]/index',
  'send/[recipientId]/review',
  'transfers/[id]',
  'transactions/[id]',
];

const screens = (names: string[]) => names.map((name) => <Stack.Screen key={name} name={name} />);

export function SignedInLayout() {
  const { t } = useTranslation();
  const query = useQuery(useApi().identity.me.queryOptions());
  useLive((about) => {
    if (about === 'sign_in') toast(t('signIn.elsewhere'), 'info');
  });

  const me = query.data;
  useForgetLostAccess(me);
  usePush();
  useShareLanguage();
  if (!me) {
    return (
      <TabScreen top={<TabTitle>{t('appName')}</TabTitle>}>
        <Loaded query={query} />
      </TabScreen>
    );
  }
  return (
    <MeContext value={me}>
      <ConfirmationProvider>
        <DraftProvider>
          <Stack screenOptions={stackOptions}>
            <Stack.Screen name="(tabs)" />
            <Stack.Protected guard={me.kycState !== 'approved'}>
              {screens(onboarding)}
            </Stack.Protected>
            <Stack.Protected guard={me.kycState === 'approved' && me.accounts.length > 0}>
              {screens(needingAnAccount)}
            </Stack.Protected>
          </Stack>
        </DraftProvider>
      </ConfirmationProvider>
      <AppLock />
    </MeContext>
  );
}
