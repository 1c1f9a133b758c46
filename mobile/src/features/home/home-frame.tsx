import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../api/client';
import { useMe } from '../../api/me';
import { IconButton } from '../../ui/button';
import { Hero } from '../../ui/hero';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { TabScreen } from '../../ui/screen';
import { OptionSheet } from '../../ui/select';
import { Title } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { LeavingNotice } from '../leaving/leaving-notice';
import { useAccountName, useMembership, useSwitchAccount } from '../membership/use-account';
import { ResetHoldNotice } from '../sign-in/reset-hold-notice';

export function HomeFrame({ hero, children }: { hero?: ReactNode; children: ReactNode }) {
  const { t } = useTranslation();
  const {
    hasUnread,
    invitations: [invitation],
  } = useMe();
  const top = (
    <Hero>
      <Row gap="none">
        <Column fill>
          <AccountSwitcher />
        </Column>
        <IconButton
          icon={hasUnread ? 'unread' : 'bell'}
          colour={hasUnread ? 'accent' : 'onHero'}
          label={t(hasUnread ? 'inbox.unread' : 'inbox.title')}
          onPress={() => router.push('/notifications')}
        />
        <IconButton
          icon="settings"
          colour="onHero"
          label={t('settings.title')}
          onPress={() => router.push('/settings')}
        />
      </Row>
      {hero}
    </Hero>
  );
  return (
    <TabScreen hero top={top} onRefresh={useClient().refresh}>
      <ResetHoldNotice />
      <LeavingNotice />
      {invitation && (
        <Notice
          tone="brand"
          icon="invite"
          action={{ label: t('invitation.see'), onPress: () => router.push('/invitation') }}
        >
          {t('invitation.from', { name: invitation.ownerName })}
        </Notice>
      )}
      {children}
    </TabScreen>
  );
}

function AccountSwitcher() {
  const { t } = useTranslation();
  const { accounts } = useMe();
  const current = useMembership();
  const switchTo = useSwitchAccount();
  const [choosing, setChoosing] = useState(false);
  const nameOfAccount = useAccountName();
  const nameOf = ({ id }: { id: string }) => nameOfAccount(id) ?? '';

  if (!current || accounts.length === 1) {
    return (
      <Title kind="heading" colour="onHero">
        {t('home.account')}
      </Title>
    );
  }
  return (
    <>
      <Touchable
        aria-label={`${t('home.switchAccount')}: ${nameOf(current)}`}
        onPress={() => setChoosing(true)}
      >
        <Row gap="tight">
          <Title kind="heading" colour="onHero">
            {nameOf(current)}
          </Title>
          <Icon name="open" colour="onHero" />
        </Row>
      </Touchable>
      {choosing && (
        <OptionSheet
          title={t('home.switchAccount')}
          options={accounts.map((account) => ({ value: account.id, label: nameOf(account) }))}
          value={current.id}
          onChange={switchTo}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
