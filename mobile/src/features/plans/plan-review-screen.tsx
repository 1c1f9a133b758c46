import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { NoAnswer } from '../../api/failures';
import { useWrite } from '../../api/use-write';
import { useDevice } from '../../device/device';
import { toast } from '../../ui/toasts';
import { Review } from '../send/review';
import { useConfirmQuotes, useLiveQuotes } from '../send/use-quotes';

/** It is for one occurrence, so confirming again after a lost reply sends nothing more. */
export function PlanReviewScreen() {
  const { t } = useTranslation();
  const { plans } = useApi();
  const { signalSuccess } = useDevice();
  const { id, occurrenceId } = useLocalSearchParams<{ id: string; occurrenceId: string }>();
  const live = useLiveQuotes(
    { occurrenceId },
    async () => (await plans.quote.call({ id, occurrenceId })).items,
  );
  const confirmQuotes = useConfirmQuotes(live);

  const send = useWrite(async () => {
    const sent = await confirmQuotes((quotes, confirmation) =>
      plans.send.call({
        id,
        occurrenceId,
        quoteIds: quotes.map((quote) => quote.id),
        confirmation,
      }),
    );
    if (!sent) return;
    signalSuccess?.();
    toast(t('plans.sent'));
    router.dismissTo('/');
  });

  return (
    <Review
      live={live}
      label={t(live.quotes.length > 1 ? 'plans.sendAll' : 'send.confirm')}
      busy={send.busy}
      onConfirm={send.run}
      failure={send.error}
      unanswered={send.error instanceof NoAnswer ? t('plans.noAnswer') : undefined}
    />
  );
}
