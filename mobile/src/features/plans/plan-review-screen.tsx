import {
  displayName,
  sumOfSavings,
  sumOfTotals,
  totalCentsOf,
  type Plan,
  type Quote,
} from '@family/core';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { Fact } from '../../ui/facts';
import { useFormat } from '../../ui/format';
import { Card, Divider } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Caption } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { useConfirm } from '../confirmation/confirmation';
import { MissingRecordScreen } from '../connection/missing-record-screen';
import { WriteButton } from '../connection/notices';
import { Review } from '../transfers/review';
import { useLiveQuotes } from '../transfers/use-quotes';
import { useSend } from '../transfers/use-send';
import { openLinesOf, useLinesInWords, usePlanInUrl } from './use-plans';

export function PlanReviewScreen() {
  const { t } = useTranslation();
  const { occurrenceId } = useLocalSearchParams<{ occurrenceId?: string }>();
  const { query, plan } = usePlanInUrl();
  if (!plan) return <MissingRecordScreen title={t('send.review')} query={query} />;
  if (!occurrenceId) return <Redirect href={`/plans/${plan.id}`} />;
  const ItsReview = plan.sends.length > 0 || plan.lostRecipient ? SendsReview : SavingsReview;
  return <ItsReview plan={plan} occurrenceId={occurrenceId} />;
}

interface Reviewed {
  plan: Plan;
  occurrenceId: string;
}

function SendsReview({ plan, occurrenceId }: Reviewed) {
  const { t } = useTranslation();
  const { plans } = useApi();
  const { id, version } = plan;
  const { savings } = openLinesOf(plan);
  // The plan's version is in the query key, so an edit on another device fetches new quotes.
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
    alongside: useLinesInWords({ sends: [], savings }),
  });
  const hasSeveral = live.quotes.length > 0 && live.quotes.length + savings.length > 1;

  return (
    <Review
      live={live}
      send={send}
      fallbackAction={{ label: t('plans.see'), onPress: () => router.dismissTo(`/plans/${id}`) }}
      summary={hasSeveral && <Summary quotes={live.quotes} savings={savings} />}
      label={t(hasSeveral ? 'plans.sendAll' : 'send.confirm')}
    />
  );
}

/** A plan that only fills jars has no price to quote. */
function SavingsReview({ plan, occurrenceId }: Reviewed) {
  const { t } = useTranslation();
  const { plans } = useApi();
  const confirm = useConfirm();
  const purpose = useLinesInWords(plan);
  const save = useWrite(async () => {
    const saved = await confirm(purpose, (confirmation) =>
      plans.send.call({ id: plan.id, occurrenceId, quoteIds: [], confirmation }),
    );
    if (saved) router.dismissTo('/');
  });
  return (
    <Screen
      title={t('send.review')}
      footer={<WriteButton write={save} label={t('jars.move.in')} onPress={save.run} />}
    >
      <Summary quotes={[]} savings={plan.savings} />
    </Screen>
  );
}

function Summary({ quotes, savings }: { quotes: Quote[]; savings: Plan['savings'] }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      {quotes.map((quote) => (
        <Fact
          key={quote.recipientId}
          label={t('send.amountTo', {
            amount: format.money(quote.targetMinor, quote.targetCurrency),
            name: displayName(quote.recipient),
          })}
          value={format.money(totalCentsOf(quote))}
        />
      ))}
      {savings.map(({ jarId, jarName, amountCents }) => (
        <Fact
          key={jarId}
          label={t('jars.amount.in', { name: jarName })}
          value={format.money(amountCents)}
        />
      ))}
      <Divider />
      <Fact
        strong
        label={t('send.allTogether')}
        value={format.money(sumOfTotals(quotes) + sumOfSavings(savings))}
      />
      {quotes.length > 0 && (
        <Caption>
          {t(
            quotes.some(({ warnings }) => warnings.length > 0)
              ? 'plans.warningsBelow'
              : 'plans.detailsBelow',
          )}
        </Caption>
      )}
    </Card>
  );
}
