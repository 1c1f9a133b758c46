import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { Button } from '../../ui/button';
import { LargeFact } from '../../ui/facts';
import { CardList } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Caption } from '../../ui/text';
import { GivePinButton } from '../confirmation/give-pin-button';
import { AddressFact } from '../membership/address-fact';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { legalName, email, address, country, hasPin } = useMe();
  return (
    <Screen
      title={t('settings.profile')}
      footer={
        hasPin && (
          <Button
            label={t('settings.changeEmail')}
            onPress={() => router.push('/settings/email')}
          />
        )
      }
    >
      <CardList>
        <LargeFact label={t('signIn.email')} value={email} />
        {legalName && <LargeFact label={t('onboarding.details.legalName')} value={legalName} />}
        {address && country && <AddressFact address={address} country={country} />}
      </CardList>
      {legalName && !address && <GivePinButton kind="second" label={t('settings.showAddress')} />}
      <Caption>{t('settings.profileText')}</Caption>
    </Screen>
  );
}
