import type { TypedAmount } from '@family/core';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { describeFailure, NoAnswer } from '../../api/failures';
import { Notice } from '../../ui/notice';
import { Review } from './review';
import { useQuote } from './use-quotes';
import { useSend } from './use-send';

export function ReviewScreen() {
  const { t } = useTranslation();
  const { recipientId, sourceCents, targetMinor } = useLocalSearchParams<{
    recipientId: string;
    sourceCents?: string;
    targetMinor?: string;
  }>();
  const amount: TypedAmount = sourceCents
    ? { sourceCents: Number(sourceCents) }
    : { targetMinor: Number(targetMinor) };
  const live = useQuote(recipientId, amount);
  const send = useSend(live);
  return (
    <Review
      live={live}
      label={t('send.confirm')}
      busy={send.busy}
      disabled={!send.settled}
      onConfirm={send.run}
    >
      <Outcome {...send} />
    </Review>
  );
}

/** What became of a try that failed, and above all whether money moved. */
function Outcome({ error, settled, stillUnknown }: ReturnType<typeof useSend>) {
  const { t } = useTranslation();
  if (stillUnknown || error instanceof NoAnswer)
    return <Notice icon="clock">{t(settled ? 'send.safeToRetry' : 'send.unknownOutcome')}</Notice>;
  return (
    error && (
      <Notice tone="trouble" title={t('send.notSent')}>
        {describeFailure(t, error)}
      </Notice>
    )
  );
}
