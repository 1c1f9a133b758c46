import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { AskFirstSheet } from '../confirmation/ask-first';
import { Review } from '../transfers/review';
import { useLiveQuotes } from '../transfers/use-quotes';
import { useSend } from '../transfers/use-send';

export function ClosingReviewScreen() {
  const { recipientId } = useLocalSearchParams<{ recipientId?: string }>();
  return recipientId ? (
    <ClosingReview recipientId={recipientId} />
  ) : (
    <Redirect href="/settings/deletion" />
  );
}

function ClosingReview({ recipientId }: { recipientId: string }) {
  const { t } = useTranslation();
  const { leaving } = useApi();
  const [asking, setAsking] = useState(false);
  const live = useLiveQuotes({ closing: recipientId }, async () => [
    await leaving.quote.call({ recipientId }),
  ]);
  const send = useSend(live, {
    create: (transferId, [quote], confirmation) =>
      leaving.request.call({ transferId, quoteId: quote?.id, confirmation }).then(() => []),
    onSent: () => router.dismissTo('/settings/deletion'),
  });

  return (
    <Review
      live={live}
      send={send}
      label={t('leaving.sendAndDelete')}
      onConfirm={() => setAsking(true)}
    >
      {asking && (
        <AskFirstSheet
          label={t('leaving.sendAndDelete')}
          question={t('leaving.question')}
          consequence={t('leaving.about.owner')}
          onYes={send.run}
          onClose={() => setAsking(false)}
        />
      )}
    </Review>
  );
}
