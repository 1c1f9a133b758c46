import type { Permission } from '@family/core';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Fact } from '../../ui/facts';
import { Message } from '../../ui/placeholders';
import { Frame, TabTitle } from '../../ui/screen';
import {
  PinnedAccount,
  useAccountName,
  useChosenAccountId,
  useMay,
  useMembership,
  useSwitchAccount,
} from './use-account';

interface AccountScreenProps {
  needs: Permission;
  children: ReactNode;
}

/**
 * Ties a screen to the account that it was opened for: the one in its URL, or else the one that was
 * showing. If the person loses that account or the permission, the screen says so. It never
 * switches to another account by itself.
 */
export function AccountScreen({ named, ...screen }: AccountScreenProps & { named?: string }) {
  const chosen = useChosenAccountId();
  const showing = useMembership()?.id;
  const [id, pin] = useState(named ?? chosen ?? showing);
  const pinned = useMemo(() => ({ id, pin }), [id]);
  return (
    <PinnedAccount value={pinned}>
      <IfAllowed {...screen} />
    </PinnedAccount>
  );
}

function IfAllowed({ needs, children }: AccountScreenProps) {
  useRememberAccount();
  return useMay(needs) ? children : <NotAllowed needs={needs} />;
}

/** This renders outside the route, so it cannot set the route's header, and draws its own title. */
function NotAllowed({ needs }: { needs: Permission }) {
  const { t } = useTranslation();
  const membership = useMembership();
  return (
    <Frame
      top={<TabTitle>{t('appName')}</TabTitle>}
      footer={<Button label={t('verification.goHome')} onPress={() => router.dismissTo('/')} />}
    >
      <Message
        icon="lock"
        tone="notice"
        title={t(membership ? 'refusals.not_allowed' : 'refusals.membership_ended')}
        text={needs === 'send' ? t('account.nothingMoreSent') : undefined}
      />
    </Frame>
  );
}

/** Makes the focused screen's account the current one, so that the next screen uses it too. */
export function useRememberAccount(): void {
  const id = useMembership()?.id;
  const switchTo = useSwitchAccount();
  useFocusEffect(
    useCallback(() => {
      if (id) switchTo(id);
    }, [id, switchTo]),
  );
}

export function PayingAccount({ accountId }: { accountId?: string }) {
  const { t } = useTranslation();
  const showing = useMembership()?.id;
  const name = useAccountName()(accountId ?? showing);
  return name && <Fact strong label={t('account.paysFrom')} value={name} />;
}
