import {
  formatFigure,
  institutionOf,
  isDomestic,
  totalMinorOf,
  typedAmountOf,
  type Recipient,
} from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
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
import { Caption } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { WhatIsLeft } from '../allowances/what-is-left';
import { Loaded } from '../connection/loaded';
import { useAccount, useMembership } from '../membership/use-account';
import { RecipientRow } from '../recipients/recipient-row';
import { FoundSendNotice } from './earlier-send';
import { FiguresOnRequest } from './figures';
import { MoveStatus } from './move-status';
import { NameQuestion } from './name-question';
import { Arrival } from './quote-status';
import { QuoteWarnings } from './quote-summary';
import { ChangeNotice, SendersRights } from './review';
import { useAmount } from './use-amount';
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
  const { t } = useTranslation();
  const { query, recipient, title } = useOwnDestination();
  const account = useAccount().query;
  const name = useMembership()?.ownerName ?? '';
  if (recipient) return <Move recipient={recipient} title={title} />;
  return (
    <Screen title={title}>
      <Loaded query={account.data ? query : account}>
        {() => <Notice>{t('link.ended', { name })}</Notice>}
      </Loaded>
    </Screen>
  );
}

function Move({ recipient, title }: { recipient: Recipient; title: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const api = useApi();
  const { amount, figures, live, field } = useAmount(recipient);
  const [quote] = live.quotes;
  const { query, isHiddenBalanceLow } = useAccount();
  const spending = query.data?.spending;
  const name = useMembership()?.ownerName ?? '';
  const { currency } = recipient;
  const entry = field(isDomestic(currency) ? 'sourceCents' : 'targetMinor');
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

  const isInDoubt =
    quote?.warnings.includes('failed_before') || live.refusal?.code === 'name_unconfirmed';

  return (
    <Screen
      title={title}
      footer={
        <>
          {quote && (
            <ChangeNotice key={JSON.stringify(typedAmountOf(quote))} quotes={live.quotes} />
          )}
          {amount && (
            <MoveStatus
              recipientId={recipient.id}
              live={live}
              send={send}
              onUseAmount={(minor) =>
                entry.onChangeText(formatFigure(minor, { currency, locale: format.locale }))
              }
            />
          )}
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
      <AmountField label={t('link.howMuch')} currency={currency} {...entry} />
      {isHiddenBalanceLow ? (
        <Notice>{t('home.balanceIsLow')}</Notice>
      ) : (
        spending && spending.limitCents !== null && <WhatIsLeft spending={spending} />
      )}
      <CardList>
        <RecipientRow recipient={recipient} />
      </CardList>
      <NameQuestion live={live} />
      {/* The owner chose this destination, so she has nobody to check it with. */}
      {quote && <QuoteWarnings quote={{ ...quote, purpose: 'self' }} />}
      {isInDoubt && <Caption>{t('link.askToCorrect', { name })}</Caption>}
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
