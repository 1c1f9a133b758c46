import {
  cleanText,
  corridorOf,
  MAX_NOTE_LENGTH,
  parseMessage,
  type PayoutCurrency,
  type TypedAmount,
} from '@family/core';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useDraft } from '../../api/drafts';
import { wasRefused } from '../../api/failures';
import { TextField } from '../../ui/field';
import { useUnsavedChangesGuard } from '../confirmation/use-unsaved-changes-guard';
import { MessageField } from './message-field';
import { Review } from './review';
import { useQuote } from './use-quotes';
import { useSend } from './use-send';

export function ReviewScreen() {
  const { recipientId, currency, sourceCents, targetMinor } = useLocalSearchParams<{
    recipientId: string;
    currency?: PayoutCurrency;
    sourceCents?: string;
    targetMinor?: string;
  }>();
  const typed = Number(sourceCents ?? targetMinor);
  // A link that was cut short has no amount.
  if (!Number.isSafeInteger(typed) || typed <= 0) return <Redirect href={`/send/${recipientId}`} />;
  const amount = sourceCents ? { sourceCents: typed } : { targetMinor: typed };
  return <SendReview recipientId={recipientId} currency={currency} amount={amount} />;
}

function SendReview({
  recipientId,
  currency,
  amount,
}: {
  recipientId: string;
  currency?: PayoutCurrency;
  amount: TypedAmount;
}) {
  const { t } = useTranslation();
  const api = useApi();
  const live = useQuote({ recipientId, currency }, amount);

  const [note, setNote] = useState('');
  const tooLong = cleanText(note).length > MAX_NOTE_LENGTH;
  // Rent that is sent without its reference can go astray, so the reference survives a reload.
  const draft = useDraft<string>(`message ${recipientId}`);
  const [typedMessage, setMessage] = useState(draft.read);
  const [quoted] = live.quotes;
  const longest = quoted ? corridorOf(quoted.targetCurrency).messageLength : 0;
  const message = longest > 0 ? (typedMessage ?? quoted?.message ?? '') : '';
  const parsed = quoted && parseMessage(message, quoted.targetCurrency);
  const guard = useUnsavedChangesGuard(note);
  const send = useSend(live, {
    create: (id, quotes, confirmation) =>
      Promise.all(
        quotes.map((quote) =>
          api.transfers.create.call({ id, quoteId: quote.id, note, message, confirmation }),
        ),
      ),
    onSent(id) {
      guard.release();
      draft.clear();
      router.dismissTo('/');
      router.push(`/transfers/${id}`);
    },
  });

  const retype = {
    label: t('send.enterAgain'),
    onPress: () => router.dismissTo(`/send/${recipientId}`),
  };
  return (
    <Review
      live={live}
      send={send}
      label={t('send.confirm')}
      disabled={tooLong || parsed?.ok === false}
      asksForMessage
      fallbackAction={wasRefused(live.error, 'currency_changed') ? retype : undefined}
    >
      {quoted && (
        <MessageField
          currency={quoted.targetCurrency}
          value={message}
          onChangeText={(text) => {
            setMessage(text);
            draft.write(text);
          }}
        />
      )}
      <TextField
        label={t('send.note')}
        hint={t('send.noteHint')}
        error={tooLong ? t('problems.too_long') : undefined}
        value={note}
        onChangeText={setNote}
        autoCorrect
      />
      {guard.question}
    </Review>
  );
}
