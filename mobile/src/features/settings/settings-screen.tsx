import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Heading } from '../../ui/text';
import { useMe } from '../account/me';
import { useMembership } from '../account/use-account';
import { useSignOut } from '../account/use-sign-out';
import { OfflineNotice } from '../connection/notices';
import { BiometricsRow } from './biometrics-row';
import { SimpleViewRow } from './simple-view-row';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { legalName, email } = useMe();
  const membership = useMembership();
  const signOut = useSignOut();
  const name = legalName ?? email;
  return (
    <Screen
      title={t('settings.title')}
      footer={
        <Button
          kind="second"
          icon="signOut"
          label={t('settings.signOut')}
          busy={signOut.busy}
          onPress={signOut.run}
        />
      }
    >
      <OfflineNotice />
      <CardList>
        <ListRow badge={{ initialOf: name }} title={name} subtitle={email} />
        {membership?.role === 'member' && (
          <SimpleViewRow accountId={membership.id} on={membership.simpleView} />
        )}
      </CardList>
      <Heading>{t('settings.security')}</Heading>
      <CardList>
        <BiometricsRow />
      </CardList>
    </Screen>
  );
}
