import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/layout';
import { LinkRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { useMe } from '../account/me';
import { useMembership } from '../account/use-account';
import { useSignOut } from '../account/use-sign-out';
import { OfflineNotice } from '../connection/notices';
import { SimpleViewRow } from './simple-view-row';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { email } = useMe();
  const membership = useMembership();
  const signOut = useSignOut();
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
        {membership?.role === 'member' && (
          <SimpleViewRow accountId={membership.id} on={membership.simpleView} />
        )}
      </CardList>
      <CardList>
        <LinkRow to="/settings/fees" badge={{ icon: 'fee' }} title={t('settings.fees')} />
        <LinkRow
          to="/settings/disclosures"
          badge={{ icon: 'document' }}
          title={t('settings.disclosures')}
        />
        <LinkRow
          to="/settings/deletion"
          badge={{ icon: 'delete', tone: 'trouble' }}
          title={t('leaving.title')}
        />
      </CardList>
      <Button
        kind="second"
        icon="signOut"
        label={t('settings.signOut')}
        busy={signOut.busy}
        onPress={signOut.run}
      />
    </Screen>
  );
}
