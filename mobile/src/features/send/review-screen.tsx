import { cleanText, LONGEST_NOTE, type TypedAmount } from '@family/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoAnswer } from '../../api/failures';
import { TextField } from '../../ui/field';
import { useTypingGuard } from '../confirmation/use-typing-guard';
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
  const [note, setNote] = useState('');
  const tooLong = cleanText(note).length > LONGEST_NOTE;
  const guard = useTypingGuard(note);
  const send = useSend(live, { note, onSent: guard.release });
  return (
    <Review
      live={live}
      label={t('send.confirm')}
      busy={send.busy}
      disabled={!send.settled || tooLong}
      extra={
        <>
          <TextField
            label={t('send.note')}
            hint={t('send.noteHint')}
            error={tooLong ? t('problems.too_long') : undefined}
            value={note}
            onChangeText={setNote}
            autoCorrect
          />
          {guard.question}
        </>
      }
      onConfirm={send.run}
      failure={send.error}
      unanswered={
        send.stillUnknown || send.error instanceof NoAnswer
          ? t(send.settled ? 'send.safeToRetry' : 'send.unknownOutcome')
          : undefined
      }
    />
  );
}
