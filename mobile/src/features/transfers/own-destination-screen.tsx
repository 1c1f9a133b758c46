import {
  institutionOf,
  isDomestic,
  minimumMinorFor,
  totalMinorOf,
  typedAmountOf,
  type Quote,
  type Recipient,
  type Refusal,
} from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { BigAction } from '../../ui/action-tiles';
import { AmountField } from '../../ui/amount-field';
import { Button } from '../../ui/button';
import { Fact } from '../../ui/facts';
import { useFormat } from '../../ui/format';
import { Card, CardList } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { toast } from '../../ui/toasts';
import { WhatIsLeft } from '../allowances/what-is-left';
import { MissingRecordScreen } from '../connection/missing-record-screen';
import { useAccount } from '../membership/use-account';
import { RecipientRow } from '../recipients/recipient-row';
import { FoundSendNotice } from './earlier-send';
import { FiguresOnRequest } from './figures';
import { NameQuestion } from './name-question';
import { Arrival } from './quote-status';
import { QuoteWarnings } from './quote-summary';
import { ChangeNotice, SendersRights, SendStatus } from './review';
import { useAmount } from './use-amount';
import { useMaximum } from './use-maximum';
import { useSend } from './use-send';

/** The one destination that the owner lets a member send to, and the name of that action. */
function useOwnDestination() {
  const { t } = useTranslation();
  const id = useAccount().query.data?.spending.ownRecipientId;
  const query = useQuery(useApi().recipients.list.queryOptions());
  const recipient = query.data?.items.find((each) => each.id === id);
  const place = recipient && institutionOf(recipient);
  return { query, recipient, title: place ? t('link.moveTo', { place }) : t('link.move') };
}

export function MoveAction() {
  const { recipient, title } = useOwnDestination();
  return recipient ? (
    <BigAction icon="wallet" label={title} onPress={() => router.push('/move')} />
  ) : null;
}

export function OwnDestinationScreen() {
  const { query, recipient, title } = useOwnDestination();
  return recipient ? (
    <Move recipient={recipient} title={title} />
  ) : (
    <MissingRecordScreen title={title} query={query} />
  );
}

const tooMuch = new Set<Refusal['code']>([
  'monthly_limit',
  'insufficient_balance',
  'daily_cap',
  'amount_too_large',
]);

/** Why an amount cannot be moved, in words without dollars. */
function amountProblemOf(
  t: TFunction,
  refusal: Refusal,
  { targetCurrency: currency, rate, targetMinor }: Quote,
  maxMinor?: number,
) {
  if (refusal.code === 'amount_too_small')
    return t('link.tooLittle', {
      amount: { minor: minimumMinorFor(refusal.minCents, { currency, rate }), currency },
    });
  if (!tooMuch.has(refusal.code)) return undefined;
  // The maximum is fetched separately from the quote, so it may be missing or out of date.
  return maxMinor && maxMinor < targetMinor
    ? t('link.most', { amount: { minor: maxMinor, currency } })
    : t('link.tooMuch');
}

function Move({ recipient, title }: { recipient: Recipient; title: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const api = useApi();
  const { amount, figures, live, field } = useAmount(recipient);
  const [quote] = live.quotes;
  const { query, spendableCents } = useAccount();
  const spending = query.data?.spending;
  const maximum = useMaximum(recipient.id);
  // The maximum ignores a balance that she may not see, so it is not named when that balance is low.
  const maxMinor = spendableCents === undefined ? undefined : maximum?.targetMinor;
  const { currency } = recipient;
  const movedMinor = figures?.targetMinor ?? 0;
  const totalMinor = figures ? totalMinorOf(figures) : 0;
  const total = format.money(totalMinor, currency);
  const send = useSend(live, {
    summary: `${title}: ${format.money(movedMinor, currency)}\n${t('link.uses')}: ${total}`,
    create: (id, quotes, confirmation) =>
      Promise.all(
        quotes.map(({ id: quoteId }) => api.transfers.create.call({ id, quoteId, confirmation })),
      ),
    onSent() {
      toast(t('link.moved'));
      router.dismissTo('/');
    },
  });

  const problem =
    quote && live.isCurrent && live.refusal && amountProblemOf(t, live.refusal, quote, maxMinor);

  return (
    <Screen
      title={title}
      footer={
        <>
          {quote && (
            <ChangeNotice key={JSON.stringify(typedAmountOf(quote))} quotes={live.quotes} />
          )}
          {problem ? <Notice>{problem}</Notice> : amount && <SendStatus live={live} send={send} />}
          <Button
            label={t('link.moveIt')}
            disabled={!live.isCurrent || !live.payable || !send.settled}
            busy={send.busy}
            onPress={send.run}
          />
        </>
      }
    >
      {send.foundAnother && <FoundSendNotice aboveNewSend />}
      <AmountField
        label={t('link.howMuch')}
        currency={currency}
        {...field(isDomestic(currency) ? 'sourceCents' : 'targetMinor')}
      />
      {spending && spending.limitCents !== null && <WhatIsLeft spending={spending} />}
      <CardList>
        <RecipientRow recipient={recipient} />
      </CardList>
      <NameQuestion live={live} />
      {/* The owner chose this destination, so she has nobody to check it with. */}
      {quote && <QuoteWarnings quote={{ ...quote, purpose: 'self' }} />}
      {figures && (
        <>
          <Card>
            <Fact
              label={t('receive.fee')}
              value={format.money(totalMinor - movedMinor, currency)}
            />
            <Fact strong label={t('link.uses')} value={total} />
          </Card>
          {quote && <Arrival rail={quote.rail} />}
          <FiguresOnRequest of={figures} />
          <SendersRights quotes={live.quotes} />
        </>
      )}
    </Screen>
  );
}
