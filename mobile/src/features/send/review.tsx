import {
  everydayName,
  formatDestinationNumber,
  institutionOf,
  sumOfTotals,
  type Quote,
} from '@family/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../api/failures';
import { Button } from '../../ui/button';
import { Fact, LargeFact } from '../../ui/facts';
import { useFormat } from '../../ui/format';
import { LargeAmount } from '../../ui/large-amount';
import { CardList, Column, Divider } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Skeleton } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { Caption, Text } from '../../ui/text';
import { Doubt } from '../recipients/destination-fields';
import { FiguresCard } from './figures';
import { Arrival, Countdown, Obstacle } from './quote-status';
import { sameDeals, type LiveQuotes } from './use-quotes';

interface ReviewProps {
  live: LiveQuotes;
  label: string;
  busy: boolean;
  disabled?: boolean;
  onConfirm: () => void;
  /** Below the figures. */
  extra?: ReactNode;
  /** Why the last try failed. */
  failure: unknown;
  /** What to say in its place, when money may have left all the same. */
  unanswered?: string;
}

/** The last look before any money leaves, for one send or several. */
export function Review({
  live,
  label,
  busy,
  disabled,
  onConfirm,
  extra,
  failure,
  unanswered,
}: ReviewProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { quotes } = live;
  return (
    <Screen
      title={t('send.review')}
      footer={
        <>
          {quotes.length > 0 && <ChangeNotice quotes={quotes} />}
          <Obstacle live={live} />
          {unanswered ? (
            <Notice icon="clock">{unanswered}</Notice>
          ) : (
            !live.refusal && !live.error && <NotSent error={failure} />
          )}
          {quotes.length > 1 && (
            <Fact strong label={t('send.allTogether')} value={format.money(sumOfTotals(quotes))} />
          )}
          <Button
            label={label}
            disabled={!live.payable || disabled}
            busy={busy}
            onPress={onConfirm}
          />
        </>
      }
    >
      {quotes.length === 0 && live.renewing && <Skeleton />}
      {quotes.map((quote, place) => (
        <Column key={quote.id} gap="gutter">
          {place > 0 && <Divider />}
          <Summary quote={quote} />
        </Column>
      ))}
      <Countdown until={live.expiry} />
      {extra}
      <Caption>{t('send.rights')}</Caption>
    </Screen>
  );
}

function NotSent({ error }: { error: unknown }) {
  const { t } = useTranslation();
  return error ? (
    <Notice tone="trouble" title={t('send.notSent')}>
      {describeFailure(t, error)}
    </Notice>
  ) : null;
}

function Summary({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { recipient } = quote;
  const name = everydayName(recipient);
  return (
    <Column>
      <Column centred gap="hair">
        <Text colour="soft" align="center">
          {t('send.gets', { name })}
        </Text>
        <LargeAmount>{format.money(quote.targetMinor, quote.targetCurrency)}</LargeAmount>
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
    </Column>
  );
}

/** Says so when renewed quotes are not the ones that the person first saw here. */
function ChangeNotice({ quotes }: { quotes: Quote[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [first] = useState(quotes);
  if (sameDeals(first, quotes)) return null;

  const [was = '', is = ''] = [first, quotes].map((some) =>
    t('send.deal', {
      amount: some
        .map((quote) => format.money(quote.targetMinor, quote.targetCurrency))
        .join(' + '),
      cents: sumOfTotals(some),
    }),
  );
  return was === is ? (
    <Notice>{t('refusals.recipient_changed')}</Notice>
  ) : (
    <Notice title={t('send.priceChanged')}>{t('send.wasAndIs', { was, is })}</Notice>
  );
}
