import {
  formatDestinationNumber,
  institutionOf,
  sameFigures,
  totalCentsOf,
  type Quote,
  type TypedAmount,
} from '@family/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure, NoAnswer } from '../../api/failures';
import { Button } from '../../ui/button';
import { LargeFact } from '../../ui/facts';
import { useFormat } from '../../ui/format';
import { CardList, Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Skeleton } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { Caption, Text } from '../../ui/text';
import { Doubt } from '../recipients/destination-fields';
import { everydayName } from '../recipients/recipient-row';
import { FiguresCard } from './figures';
import { Arrival, Countdown, Obstacle } from './quote-status';
import { useQuote } from './use-quote';
import { sameDeal, useSend } from './use-send';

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
  const send = useSend(live.renew);
  const { quote } = live;
  const ready = quote?.refusal === null && send.settled && !send.offline;

  return (
    <Screen
      title={t('send.review')}
      footer={
        <>
          {quote && <ChangeNotice quote={quote} />}
          <Obstacle live={live} />
          {send.stillUnknown && !send.error && (
            <Notice icon="clock">{t('send.unknownOutcome')}</Notice>
          )}
          {send.error && !quote?.refusal && !live.error && (
            <Outcome error={send.error} settled={send.settled} />
          )}
          <Button
            label={t('send.confirm')}
            disabled={!ready}
            busy={send.busy}
            onPress={() => quote && send.run(quote)}
          />
        </>
      }
    >
      {quote ? <Summary quote={quote} /> : live.renewing && <Skeleton />}
      {quote && !send.offline && <Countdown until={quote.expiresOnStopwatch} />}
      <Caption>{t('send.rights')}</Caption>
    </Screen>
  );
}

function Summary({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { recipient } = quote;
  const name = everydayName(recipient);
  return (
    <>
      <Column centred gap="hair">
        <Text colour="soft" align="center">
          {t('send.gets', { name })}
        </Text>
        <Text kind="amount" figures>
          {format.money(quote.targetMinor, quote.targetCurrency)}
        </Text>
        <Arrival rail={quote.rail} />
      </Column>
      {quote.warnings.map((warning) => (
        <Notice key={warning}>{t(`send.warnings.${warning}`)}</Notice>
      ))}
      <Doubt about={recipient} />
      <CardList>
        <LargeFact label={t('recipients.name')} value={recipient.name} />
        <LargeFact
          label={institutionOf(recipient) ?? t('recipients.accountNumber')}
          value={formatDestinationNumber(recipient)}
        />
      </CardList>
      <FiguresCard of={quote} />
    </>
  );
}

/** Says so when a renewed quote is not the one that the person first saw here. */
function ChangeNotice({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [first] = useState(quote);
  if (sameDeal(first, quote)) return null;

  const deal = (of: Quote) =>
    t('send.deal', {
      amount: format.money(of.targetMinor, of.targetCurrency),
      cents: totalCentsOf(of),
    });
  return sameFigures(first, quote) ? (
    <Notice>{t('refusals.recipient_changed')}</Notice>
  ) : (
    <Notice title={t('send.priceChanged')}>
      {t('send.wasAndIs', { was: deal(first), is: deal(quote) })}
    </Notice>
  );
}

/** What became of a try that failed, and above all whether money moved. */
function Outcome({ error, settled }: { error: Error; settled: boolean }) {
  const { t } = useTranslation();
  if (!(error instanceof NoAnswer))
    return (
      <Notice tone="trouble" title={t('send.notSent')}>
        {describeFailure(t, error)}
      </Notice>
    );
  return <Notice icon="clock">{t(settled ? 'send.safeToRetry' : 'send.unknownOutcome')}</Notice>;
}
