import { formatPhone, isVerified } from '@family/core';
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
import { UnconfirmedContactNotice } from '../partner-codes/contact-sheet';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { legalName, email, address, country, phone, hasPin, kycState } = useMe();
  return (
    <Screen
      title={t('settings.profile')}
      footer={
        hasPin && (
          <>
            {isVerified(kycState) && address && (
              <Button
                kind="second"
                label={t('settings.changeContactDetails')}
                onPress={() => router.push('/settings/contact-details')}
              />
            )}
            <Button
              label={t('settings.changeEmail')}
              onPress={() => router.push('/settings/email')}
            />
          </>
        )
      }
    >
      <UnconfirmedContactNotice />
      <CardList>
        <LargeFact label={t('signIn.email')} value={email} />
        {legalName && <LargeFact label={t('onboarding.details.legalName')} value={legalName} />}
        {address && country && <AddressFact address={address} country={country} />}
        {phone && <LargeFact label={t('onboarding.details.phone')} value={formatPhone(phone)} />}
      </CardList>
      {legalName && !address && <GivePinButton kind="second" label={t('settings.showAddress')} />}
      <Caption>{t('settings.profileText')}</Caption>
    </Screen>
  );
}
