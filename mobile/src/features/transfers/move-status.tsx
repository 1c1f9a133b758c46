import type { Refusal } from '@family/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { wasRefused } from '../../api/failures';
import { Notice } from '../../ui/notice';
import { useAccount, useMayAskForMore, useMembership } from '../membership/use-account';
import { SendStatus } from './review';
import { useMaximum } from './use-maximum';
import type { LiveQuotes } from './use-quotes';
import type { Send } from './use-send';

const tooMuch = new Set<Refusal['code']>([
  'monthly_limit',
  'insufficient_balance',
  'daily_cap',
  'amount_too_large',
]);

/** The message above a move's button. It says why an amount cannot be moved, in words without dollars. */
export function MoveStatus({
  recipientId,
  live,
  send,
  onUseAmount,
}: {
  recipientId: string;
  live: LiveQuotes;
  send: Send;
  onUseAmount: (minor: number) => void;
}) {
  const { t } = useTranslation();
  const name = useMembership()?.ownerName ?? '';
  const maximum = useMaximum(recipientId);
  // The maximum ignores a balance that she may not see, so it is not named when that balance is low.
  const maxMinor = useAccount().isHiddenBalanceLow ? undefined : maximum?.targetMinor;
  const askForMore = useMayAskForMore()
    ? { label: t('ask.title'), onPress: () => router.push('/ask') }
    : undefined;
  const [quote] = live.quotes;
  const refusal = live.isCurrent && live.refusal;

  // Quotes do not check a hidden balance, so that refusal comes only after the PIN.
  if (!refusal && wasRefused(send.error, 'insufficient_balance'))
    return (
      <Notice tone="trouble" title={t('send.notSent')}>
        {t('link.balanceTooLow', { name })}
      </Notice>
    );
  if (!quote || !refusal || !(refusal.code === 'amount_too_small' || tooMuch.has(refusal.code)))
    return <SendStatus live={live} send={send} />;

  const { targetCurrency: currency, targetMinor } = quote;
  if (maximum?.sourceCents === null)
    return refusal.code === 'insufficient_balance' ? (
      <Notice>{t('link.balanceTooLow', { name })}</Notice>
    ) : (
      <Notice action={refusal.code === 'monthly_limit' ? askForMore : undefined}>
        {t('link.nothingLeft')}
      </Notice>
    );
  // The maximum is fetched separately from the quote, so it may be missing or out of date.
  if (refusal.code === 'amount_too_small')
    return maximum?.minTargetMinor ? (
      <Notice>
        {t('link.tooLittle', { amount: { minor: maximum.minTargetMinor, currency } })}
      </Notice>
    ) : (
      <SendStatus live={live} send={send} />
    );
  return maxMinor && maxMinor < targetMinor ? (
    <Notice action={{ label: t('link.useMost'), onPress: () => onUseAmount(maxMinor) }}>
      {t('link.most', { amount: { minor: maxMinor, currency } })}
    </Notice>
  ) : (
    <Notice>{t('link.tooMuch')}</Notice>
  );
}
