import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { toast } from '../../ui/toasts';
import { Review } from '../transfers/review';
import { useLiveQuotes } from '../transfers/use-quotes';
import { useSend } from '../transfers/use-send';
import { usePlanInUrl } from './use-plans';

export function PlanReviewScreen() {
  const { t } = useTranslation();
  const { plans } = useApi();
  const { id, occurrenceId } = useLocalSearchParams<{ id: string; occurrenceId: string }>();
  // The plan's version is in the query key, so an edit on another device fetches new quotes.
  const version = usePlanInUrl().plan?.version;
  const live = useLiveQuotes(
    { occurrenceId, version },
    async () => (await plans.quote.call({ id, occurrenceId })).items,
  );

  const send = useSend(live, {
    async create(transferId, quotes, confirmation) {
      const quoteIds = quotes.map((quote) => quote.id);
      const { items } = await plans.send.call({
        id,
        occurrenceId,
        transferId,
        quoteIds,
        confirmation,
      });
      toast(t('plans.sent'));
      return items;
    },
    onSent: () => router.dismissTo('/'),
  });

  const fallbackAction = { label: t('plans.see'), onPress: () => router.dismissTo(`/plans/${id}`) };
  return (
    <Review
      live={live}
      send={send}
      fallbackAction={fallbackAction}
      label={t(live.quotes.length > 1 ? 'plans.sendAll' : 'send.confirm')}
    />
  );
}
