import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/use-write';
import { CardList } from '../../ui/layout';
import { LinkRow, ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { OfflineNotice, WriteToggle } from '../connection/notices';
import { LanguagePicker } from '../language/language-picker';
import { SignOutButton } from '../membership/sign-out';
import { useMay, useMembership } from '../membership/use-account';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { email, accounts } = useMe();
  const membership = useMembership();

  return (
    <Screen title={t('settings.title')}>
      <OfflineNotice />
      <CardList>
        <LinkRow
          to="/settings/profile"
          badge={{ icon: 'person' }}
          title={t('settings.profile')}
          subtitle={email}
        />
        <LinkRow
          to="/settings/security"
          badge={{ icon: 'shield' }}
          title={t('settings.security')}
        />
        <LinkRow
          to="/settings/notifications"
          badge={{ icon: 'bell' }}
          title={t('settings.notifications')}
        />
        <LanguagePicker>
          {(name, open) => (
            <ListRow
              badge={{ icon: 'language' }}
              title={t('settings.language')}
              value={<Text colour="soft">{name}</Text>}
              onPress={open}
            />
          )}
        </LanguagePicker>
        {membership?.role === 'member' && (
          <SimpleViewRow accountId={membership.id} on={membership.simpleView} />
        )}
      </CardList>
      <CardList>
        <LinkRow to="/help" badge={{ icon: 'help' }} title={t('help.title')} />
        {useMay('view_all') && (
          <LinkRow to="/statements" badge={{ icon: 'download' }} title={t('statement.title')} />
        )}
        <LinkRow to="/settings/fees" badge={{ icon: 'fee' }} title={t('settings.fees')} />
        <LinkRow
          to="/settings/agreements"
          badge={{ icon: 'document' }}
          title={t('agreements.title')}
        />
        <LinkRow to="/settings/your-money" badge={{ icon: 'bank' }} title={t('yourMoney.title')} />
        <LinkRow
          to="/settings/disclosures"
          badge={{ icon: 'info' }}
          title={t('settings.disclosures')}
        />
        <LinkRow
          to="/settings/deletion"
          badge={{ icon: 'delete', tone: 'trouble' }}
          title={t('leaving.title')}
          subtitle={
            accounts.some(({ role }) => role === 'owner') ? t('leaving.closesAccount') : undefined
          }
        />
      </CardList>
      <SignOutButton kind="second" icon="signOut" />
    </Screen>
  );
}

function SimpleViewRow({ accountId, on }: { accountId: string; on: boolean }) {
  const { t } = useTranslation();
  const api = useApi();
  const change = useWrite((wanted: boolean) =>
    api.family.setSimpleView.call({ accountId, on: wanted }),
  );
  return (
    <WriteToggle
      write={change}
      on={on}
      badge={{ icon: 'simple' }}
      title={t('settings.simpleView')}
      subtitle={t('settings.simpleViewText')}
    />
  );
}
