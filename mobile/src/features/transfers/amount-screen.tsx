import { displayName, isDomestic, payoutRailFor, type Recipient } from '@family/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../ui/amount-field';
import { Button } from '../../ui/button';
import { CardList, Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Skeleton } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { Caption } from '../../ui/text';
import { MissingRecordScreen } from '../connection/missing-record-screen';
import { PayingAccount } from '../membership/account-screen';
import { useAccount, useAccountId } from '../membership/use-account';
import { RatesLink } from '../rates/rates-link';
import { isKnownKind, NeedsNewerApp } from '../recipients/needs-newer-app';
import { RecipientRow } from '../recipients/recipient-row';
import { useRecipient } from '../recipients/use-recipients';
import { FiguresCard, PriceCard } from './figures';
import { NameQuestion } from './name-question';
import { goToReview } from './prepared-sends';
import { Arrival, Countdown, Obstacle } from './quote-status';
import { useAmount } from './use-amount';
import { useMaximum } from './use-maximum';

export function AmountScreen() {
  const { t } = useTranslation();
  const query = useRecipient(useLocalSearchParams<{ recipientId: string }>().recipientId);
  if (query.data && !isKnownKind(query.data)) return <NeedsNewerApp title={t('send.title')} />;
  return query.data ? (
    <InOneCurrency recipient={query.data} />
  ) : (
    <MissingRecordScreen title={t('send.title')} query={query} />
  );
}

/** Resets the amount if the recipient's currency changes, so that ₱1,000 never becomes €1,000. */
function InOneCurrency({ recipient }: { recipient: Recipient }) {
  const [atFirst] = useState(recipient.currency);
  return (
    <Amount
      key={recipient.currency}
      recipient={recipient}
      currencyChanged={recipient.currency !== atFirst}
    />
  );
}

function Amount({
  recipient,
  currencyChanged,
}: {
  recipient: Recipient;
  currencyChanged: boolean;
}) {
  const account = useAccountId();
  const { t } = useTranslation();
  const { amount, figures, live, field, setDollars } = useAmount(recipient);
  const [quote] = live.quotes;
  const ready = live.isCurrent && live.payable;
  const hasOneAmount = isDomestic(recipient.currency);
  const arrival = (
    <Arrival rail={payoutRailFor(recipient, figures?.targetMinor ?? 0, quote?.takesInstant)} />
  );
  const review = () =>
    ready &&
    amount &&
    goToReview({ account, recipientId: recipient.id, currency: recipient.currency }, amount);

  return (
    <Screen
      title={t('send.to', { name: displayName(recipient) })}
      footer={
        <>
          {currencyChanged && !amount && <Notice>{t('refusals.currency_changed')}</Notice>}
          <Obstacle live={live} />
          <PayingAccount />
          <Button label={t('send.review')} disabled={!ready} onPress={review} />
        </>
      }
    >
      <CardList>
        <RecipientRow
          recipient={recipient}
          control={
            <Button
              kind="link"
              label={t('send.change')}
              onPress={() => router.dismissTo('/send')}
            />
          }
        />
      </CardList>
      <NameQuestion live={live} />
      <AmountField
        label={t('send.youSend')}
        currency="USD"
        onSubmitEditing={review}
        {...field('sourceCents')}
      >
        <Available recipientId={recipient.id} onMaximum={setDollars} />
      </AmountField>
      {hasOneAmount ? (
        quote && <Column centred>{arrival}</Column>
      ) : (
        <AmountField
          label={t('send.theyGet')}
          currency={recipient.currency}
          onSubmitEditing={review}
          {...field('targetMinor')}
        >
          {arrival}
        </AmountField>
      )}

      {figures ? <FiguresCard of={figures} /> : quote && <PriceCard of={quote} />}
      {figures && <Countdown live={live} />}
      {!quote && live.renewing && <Skeleton />}
      <RatesLink currency={recipient.currency} />
    </Screen>
  );
}

function Available({
  recipientId,
  onMaximum,
}: {
  recipientId: string;
  onMaximum: (cents: number) => void;
}) {
  const { t } = useTranslation();
  const { spendableCents } = useAccount();
  const most = useMaximum(recipientId)?.sourceCents;
  return (
    <Row spread>
      {spendableCents !== undefined && (
        <Caption figures>{t('send.available', { cents: spendableCents })}</Caption>
      )}
      <Button
        kind="inline"
        label={t('send.maximum')}
        disabled={!most}
        onPress={() => most && onMaximum(most)}
      />
    </Row>
  );
}
