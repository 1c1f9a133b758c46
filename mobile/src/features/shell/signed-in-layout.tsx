import { isVerified, type Permission } from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { Stack, useGlobalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { MeContext } from '../../api/me';
import { useLive } from '../../api/use-live';
import { stackOptions } from '../../ui/navigation';
import { TabScreen, TabTitle } from '../../ui/screen';
import { LeastTextScale } from '../../ui/text-scale';
import { toast } from '../../ui/toasts';
import { ConfirmationProvider } from '../confirmation/confirmation';
import { Loaded } from '../connection/loaded';
import { useForgetApprovedApplication } from '../identity/draft';
import { useShareLanguage } from '../language/use-share-language';
import { AccountScreen } from '../membership/account-screen';
import { useMembership, useSwitchAccount } from '../membership/use-account';
import { useTerms } from '../membership/use-terms';
import { usePush } from '../notifications/use-push';
import { AppLock } from '../sign-in/app-lock';
import { useFollowLink } from '../sign-in/progress';
import { useSettleUnansweredSend } from '../transfers/earlier-send';

const onboarding = [
  'index',
  'details',
  'fees',
  'agreements',
  'document',
  'camera',
  'pin',
  'summary',
  'more',
].map((step) => `onboarding/${step}`);

/** The screens that show one account, each with the permission that it needs. */
const accountScreens: Partial<Record<string, Permission>> = {
  ask: 'view_own',
  'challenges/[id]': 'view_own',
  'overview/index': 'view_own',
  'overview/rows': 'view_own',
  'plastic/index': 'view_own',
  'plastic/order': 'view_own',
  receive: 'view_own',
  'recipients/new': 'view_own',
  'recipients/[id]': 'view_own',
  'settings/closing-payout': 'view_own',
  'settings/closing-review': 'view_own',
  'transfers/[id]': 'view_own',
  'transactions/[id]': 'view_own',
  rewards: 'view_all',
  statements: 'view_all',
  'plans/index': 'send',
  'plans/new': 'send',
  'plans/[id]/index': 'send',
  'plans/[id]/edit': 'send',
  'plans/[id]/review': 'send',
  'send/[recipientId]/index': 'send',
  'send/[recipientId]/review': 'send',
  'bank/index': 'manage',
  'bank/add': 'manage',
  'bank/link': 'manage',
  'bank/withdraw': 'manage',
  'bank/[id]': 'manage',
  'jars/index': 'view_all',
  'jars/[id]/index': 'view_all',
  'jars/new': 'manage',
  'jars/[id]/edit': 'manage',
  'jars/[id]/move': 'manage',
  'members/invite': 'manage',
  'members/[id]/index': 'view_all',
  'members/[id]/link': 'manage',
  'members/[id]/settings': 'manage',
  'years/[year]': 'view_all',
  move: 'view_own',
};

function withinItsAccount({
  route,
  children,
}: {
  route: { name: string; params?: { account?: string } };
  children: ReactElement;
}) {
  const needs = accountScreens[route.name];
  return needs ? (
    <AccountScreen needs={needs} named={route.params?.account}>
      {children}
    </AccountScreen>
  ) : (
    children
  );
}

/** Switches to the account in the URL's `account` parameter, which links in emails carry. */
function SwitchToLinkedAccount() {
  const { account } = useGlobalSearchParams<{ account?: string }>();
  const switchTo = useSwitchAccount();
  useEffect(() => {
    if (account) switchTo(account);
  }, [account, switchTo]);
  return null;
}

/** What runs for as long as someone is signed in, whatever is on screen. */
function BackgroundTasks({ sessionIsLive }: { sessionIsLive: boolean }) {
  useFollowLink(sessionIsLive);
  useSettleUnansweredSend();
  useForgetApprovedApplication();
  // Fetched here so that the fees and disclosures are cached, and open offline.
  useTerms();
  return <SwitchToLinkedAccount />;
}

function LargeTypeIfSimple({ children }: { children: ReactElement }) {
  return <LeastTextScale value={useMembership()?.simpleView ? 1.2 : 1}>{children}</LeastTextScale>;
}

const screens = (names: string[]) => names.map((name) => <Stack.Screen key={name} name={name} />);

export function SignedInLayout() {
  const { t } = useTranslation();
  const query = useQuery(useApi().identity.me.queryOptions());
  useLive((about) => {
    if (about === 'sign_in') toast(t('signIn.elsewhere'), 'info');
  });

  const me = query.data;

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
      <LargeTypeIfSimple>
        <ConfirmationProvider>
          <Stack screenOptions={stackOptions} screenLayout={withinItsAccount}>
            <Stack.Screen name="(tabs)" />
            <Stack.Protected guard={!isVerified(me.kycState)}>
              {screens(onboarding)}
            </Stack.Protected>
            <Stack.Protected guard={isVerified(me.kycState) && me.accounts.length > 0}>
              {screens(Object.keys(accountScreens))}
            </Stack.Protected>
          </Stack>
        </ConfirmationProvider>
      </LargeTypeIfSimple>
      <BackgroundTasks sessionIsLive={query.isSuccess && query.isFetchedAfterMount} />
      <AppLock />
    </MeContext>
  );
}
