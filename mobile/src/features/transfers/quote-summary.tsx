import {
  DEFAULT_PURPOSE,
  describeDestination,
  displayName,
  institutionOf,
  isLargeClosingPayout,
  type Quote,
} from '@family/core';
import { useTranslation } from 'react-i18next';
import { LargeFact } from '../../ui/facts';
import { useFormat } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { LargeAmount } from '../../ui/large-amount';
import { CardList, Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Caption, Text } from '../../ui/text';
import { DestinationWarning } from '../recipients/destination-warning';
import { FiguresCard } from './figures';
import { Arrival } from './quote-status';
import { useCorrection } from './use-correction';

export function QuoteSummary({ quote, showsMessage }: { quote: Quote; showsMessage: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { recipient } = quote;
  const name = displayName(recipient);
  const isOwn = quote.purpose === 'self';

  return (
    <Column>
      <Column centred gap="hair">
        <Text colour="soft" align="center">
          {t(isOwn ? 'send.toOwn' : 'send.gets', { name })}
        </Text>
        <LargeAmount>{format.money(quote.targetMinor, quote.targetCurrency)}</LargeAmount>
        {!isLargeClosingPayout(quote) && <Arrival rail={quote.rail} />}
      </Column>
      {isLargeClosingPayout(quote) && <Notice icon="clock">{t('leaving.waits')}</Notice>}
      <QuoteWarnings quote={quote} />
      <CardList>
        <LargeFact
          label={t('recipients.name')}
          value={recipient.name}
          control={quote.nameCheck === 'match' && <NameMatches />}
        />
        {quote.nameAtBank && <LargeFact label={t('nameCheck.atBank')} value={quote.nameAtBank} />}
        {describeDestination(t, recipient).map((line) => (
          <LargeFact key={line.label} {...line} />
        ))}
        {showsMessage && quote.message && (
          <LargeFact label={t('send.message')} value={quote.message} />
        )}
        {quote.purpose !== DEFAULT_PURPOSE && (
          <LargeFact label={t('recipients.purpose')} value={t(`purposes.${quote.purpose}`)} />
        )}
      </CardList>
      <FiguresCard of={quote} />
    </Column>
  );
}

export function QuoteWarnings({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const { recipient } = quote;
  // There is nobody to check one's own number with, and a wallet has a stronger warning of its own.
  const warnings = quote.warnings.filter(
    (warning) => warning !== 'first_send' || !(quote.purpose === 'self' || recipient.network),
  );
  const correction = useCorrection(quote.recipientId);
  return (
    <>
      {warnings.map((warning) => (
        <Notice key={warning} action={warning === 'failed_before' ? correction : undefined}>
          {t(`send.warnings.${warning}`, {
            device: quote.addedOnDevice ?? t('security.unnamedDevice'),
          })}
        </Notice>
      ))}
      <DestinationWarning about={recipient} />
      {recipient.network && (
        <Notice icon="alert">
          {t('send.cannotBeUndone', { network: institutionOf(recipient) ?? '' })}
        </Notice>
      )}
    </>
  );
}

function NameMatches() {
  return (
    <Row gap="hair">
      <Icon name="check" colour="good" size="small" />
      <Caption colour="good">{useTranslation().t('nameCheck.match')}</Caption>
    </Row>
  );
}
