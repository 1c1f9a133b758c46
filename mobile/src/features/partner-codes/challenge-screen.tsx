import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import { useFormat } from '../../ui/format';
import { Headline } from '../../ui/headline';
import { Notice } from '../../ui/notice';
import { Message } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { FailureNotice, OfflineNotice } from '../connection/notices';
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
  const { about, minor, currency, counterparty, sentBy } = challenge;
  const showMoney = () =>
    router.replace(about === 'transfer' ? `/transfers/${id}` : `/transactions/${id}`);
  return (
    <Screen title={t('challenge.screen')}>
      <OfflineNotice />
      <Headline icon="clock" tone="notice" amount={format.money(minor, currency)}>
        {t(`challenge.headline.${about}`, { name: counterparty })}
      </Headline>
      {sentBy && <Notice>{t('challenge.sentByMember', sentBy)}</Notice>}
      <ChallengeForm id={id} onPassed={showMoney} />
      {about === 'transfer' && <DeclineButton id={id} onDeclined={showMoney} />}
    </Screen>
  );
}

function DeclineButton({ id, onDeclined }: { id: string; onDeclined: () => void }) {
  const { t } = useTranslation();
  const { transfers } = useApi();
  const cancel = useWrite(() => transfers.cancel.call({ id }).then(onDeclined));
  return (
    <>
      <FailureNotice error={cancel.error} />
      <Button
        kind="danger"
        label={t('transfer.cancel')}
        busy={cancel.busy}
        disabled={cancel.offline}
        onPress={cancel.run}
      />
    </>
  );
}
