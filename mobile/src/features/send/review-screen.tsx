import { cleanText, LONGEST_NOTE, type TypedAmount } from '@family/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoAnswer } from '../../api/failures';
import { TextField } from '../../ui/field';
import { Notice } from '../../ui/notice';
import { NotSent, Review } from './review';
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
  const [note, setNote] = useState('');
  const tooLong = cleanText(note).length > LONGEST_NOTE;
  const send = useSend(live, note);
  return (
    <Review
      live={live}
      label={t('send.confirm')}
      busy={send.busy}
      disabled={!send.settled || tooLong}
      extra={
        <TextField
          label={t('send.note')}
          hint={t('send.noteHint')}
          error={tooLong ? t('problems.too_long') : undefined}
          value={note}
          onChangeText={setNote}
          autoCorrect
        />
      }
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
  return <NotSent error={error} />;
}
