import { fixedRateOf, sumOfTotals, typedAmountOf, type Quote } from '@family/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure, NoAnswer } from '../../api/failures';
import { Button, type ButtonProps } from '../../ui/button';
import { useFormat } from '../../ui/format';
import { Column, Divider } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Skeleton } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { Caption } from '../../ui/text';
import { PayingAccount } from '../membership/account-screen';
import { FoundSendNotice } from './earlier-send';
import { NameQuestion } from './name-question';
import { Countdown, Obstacle } from './quote-status';
import { QuoteSummary } from './quote-summary';
import { samePrices, sameRecipients, type LiveQuotes } from './use-quotes';
import type { Send } from './use-send';

interface ReviewProps {
  live: LiveQuotes;
  send: Send;
  label: string;
  disabled?: boolean;
  /** If given, the main button calls this instead of sending, to ask another question first. */
  onConfirm?: () => void;
  /** A button to offer when no quote can be made, such as one to enter the amount again. */
  fallbackAction?: ButtonProps;
  /** True if `children` has the field for the message. Otherwise the recipient's last one is shown. */
  asksForMessage?: boolean;
  /** Shown first, above the details of each send. */
  summary?: ReactNode;
  children?: ReactNode;
}

export function Review({
  live,
  send,
  label,
  disabled,
  onConfirm = send.run,
  fallbackAction,
  asksForMessage,
  summary,
  children,
}: ReviewProps) {
  const { t } = useTranslation();
  const { quotes } = live;
  return (
    <Screen
      title={t('send.review')}
      footer={
        <>
          {quotes.length > 0 && <ChangeNotice quotes={quotes} />}
          <SendStatus live={live} send={send} fallbackAction={fallbackAction} />
          {quotes[0] && <PayingAccount accountId={quotes[0].accountId} />}

          <Button
            label={label}
            disabled={!live.payable || !send.settled || disabled}
            busy={send.busy}
            onPress={onConfirm}
          />
        </>
      }
    >
      {send.foundAnother && <FoundSendNotice aboveNewSend />}
      <NameQuestion live={live} />
      {quotes.length === 0 && live.renewing && <Skeleton />}
      {summary}
      {quotes.map((quote) => (
        <Column key={quote.recipientId} gap="gutter">
          {summary && <Divider />}
          <QuoteSummary quote={quote} showsMessage={!asksForMessage} />
        </Column>
      ))}
      <Countdown live={live} />
      {children}
      <SendersRights quotes={quotes} />
    </Screen>
  );
}

export function SendersRights({ quotes }: { quotes: Quote[] }) {
  const { t } = useTranslation();
  return (
    <Caption>
      {quotes.every(({ targetCurrency }) => fixedRateOf(targetCurrency))
        ? t('send.checkNumber')
        : [t('send.rights'), t('send.mayGetLess')].join(' ')}
    </Caption>
  );
}

/** The message above the main button. An unknown outcome hides every other message. */
export function SendStatus({
  live,
  send,
  fallbackAction,
}: Pick<ReviewProps, 'live' | 'send' | 'fallbackAction'>) {
  const { t } = useTranslation();
  const unanswered = send.error instanceof NoAnswer;
  const isUnknown = send.stillUnknown || (unanswered && !send.settled);
  const isBlocked = Boolean(live.refusal ?? live.error);
  const failure = !isUnknown && !isBlocked && send.error;
  return (
    <>
      {isUnknown ? (
        <Notice icon="clock">{t('send.unknownOutcome')}</Notice>
      ) : (
        <Obstacle live={live} fallbackAction={fallbackAction} />
      )}
      {failure && unanswered && <Notice icon="clock">{t('send.safeToRetry')}</Notice>}
      {failure && !unanswered && (
        <Notice tone="trouble" title={t('send.notSent')}>
          {describeFailure(t, failure)}
        </Notice>
      )}
    </>
  );
}

/** Warns when renewed quotes differ from the ones that the person first saw on this screen. */
export function ChangeNotice({ quotes }: { quotes: Quote[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [first] = useState(quotes);

  const sameAmounts =
    JSON.stringify(first.map(typedAmountOf)) === JSON.stringify(quotes.map(typedAmountOf));
  const [was = '', is = ''] = [first, quotes].map((some) => {
    const amount = some
      .map((quote) => format.money(quote.targetMinor, quote.targetCurrency))
      .join(' + ');
    const cents = sumOfTotals(some);
    // Dollars sent for free cost what they deliver.
    return amount === format.money(cents) ? amount : t('send.deal', { amount, cents });
  });
  return (
    <>
      {!sameRecipients(first, quotes) && <Notice>{t('refusals.recipient_changed')}</Notice>}
      {!samePrices(first, quotes) && (
        <Notice title={t(sameAmounts ? 'send.priceChanged' : 'send.amountChanged')}>
          {t('send.wasAndIs', { was, is })}
        </Notice>
      )}
    </>
  );
}
