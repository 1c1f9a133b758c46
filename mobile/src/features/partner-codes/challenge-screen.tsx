import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { useFormat } from '../../ui/format';
import { Headline } from '../../ui/headline';
import { Message } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { OfflineNotice } from '../connection/notices';
import { ChallengeForm, useChallenge } from './challenge-form';

export function ChallengeScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const challenge = useChallenge(id);

  if (!challenge) {
    return (
      <Screen title={t('challenge.screen')}>
        <Message icon="clock" title={t('refusals.challenge_over')} text={t('challenge.overText')}>
          <Button label={t('verification.goHome')} onPress={() => router.dismissTo('/')} />
        </Message>
      </Screen>
    );
  }
  const { about, minor, currency, counterparty } = challenge;
  const showMoney = () =>
    router.replace(about === 'transfer' ? `/transfers/${id}` : `/transactions/${id}`);
  return (
    <Screen title={t('challenge.screen')}>
      <OfflineNotice />
      <Headline icon="clock" tone="notice" amount={format.money(minor, currency)}>
        {t(`challenge.headline.${about}`, { name: counterparty })}
      </Headline>
      <ChallengeForm id={id} onPassed={showMoney} />
    </Screen>
  );
}
