import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { NoAnswer } from '../../api/failures';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Loaded } from '../connection/loaded';
import { RecipientRow } from '../recipients/recipient-row';
import { useRecipients } from '../recipients/use-recipients';
import { Review } from '../send/review';
import { useConfirmQuotes, useLiveQuotes } from '../send/use-quotes';

export function ClosingPayoutScreen() {
  const { t } = useTranslation();
  const recipients = useRecipients();
  const [recipientId, setRecipientId] = useState<string>();
  if (recipientId) return <ClosingReview recipientId={recipientId} />;
  return (
    <Screen
      title={t('leaving.whoGetsIt')}
      footer={
        <Button
          kind="second"
          icon="add"
          label={t('recipients.add')}
          onPress={() => router.push('/recipients/new?then=back')}
        />
      }
    >
      <Loaded query={recipients}>
        {({ items }) => (
          <CardList>
            {items.map((recipient) => (
              <RecipientRow
                key={recipient.id}
                recipient={recipient}
                onPress={() => setRecipientId(recipient.id)}
              />
            ))}
          </CardList>
        )}
      </Loaded>
    </Screen>
  );
}

/** It cannot be sent twice, since the first leaves nothing to send. */
function ClosingReview({ recipientId }: { recipientId: string }) {
  const { t } = useTranslation();
  const { leaving } = useApi();
  const live = useLiveQuotes({ closing: recipientId }, async () => [
    await leaving.quote.call({ recipientId }),
  ]);
  const confirmQuotes = useConfirmQuotes(live);
  const send = useWrite(async () => {
    if (
      await confirmQuotes(([quote], confirmation) =>
        leaving.request.call({ quoteId: quote?.id, confirmation }),
      )
    )
      router.back();
  });
  return (
    <Review
      live={live}
      label={t('leaving.sendAndDelete')}
      busy={send.busy}
      onConfirm={send.run}
      failure={send.error}
      unanswered={send.error instanceof NoAnswer ? t('plans.noAnswer') : undefined}
    />
  );
}
