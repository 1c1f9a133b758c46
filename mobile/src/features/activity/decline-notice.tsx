import type { DeclineReason, Transaction } from '@family/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/notice';
import { useMay, useMayAskForMore } from '../membership/use-account';
import { useCallActions } from '../membership/use-call-actions';

/** The screen on which a cardholder can fix each reason for a decline. */
const remedies = {
  frozen: '/card',
  cancelled: '/card',
  expired: '/card',
  wrong_pin: '/card',
  pin_blocked: '/card',
  wrong_cvv: '/card',
  wrong_expiry: '/card',
  not_activated: '/plastic',
  limit: '/ask',
  balance: '/receive',
  blocked: null,
  cash_limit: null,
  network: null,
} as const satisfies Record<DeclineReason, string | null>;

/** Says why a purchase was declined and, to its cardholder, what to do. */
export function DeclineNotice({
  transaction: { declineReason, memberName },
  title,
}: {
  transaction: Transaction;
  title?: string;
}) {
  const { t } = useTranslation();
  const labels = {
    '/card': t('home.myCard'),
    '/plastic': t('plastic.activate'),
    '/ask': useMayAskForMore() && t('ask.title'),
    '/receive': useMay('view_all') && t('home.addMoney'),
  };
  const calls = useCallActions();
  if (!declineReason) return null;
  const screen = memberName === null && remedies[declineReason];
  const label = screen && labels[screen];
  return (
    <Notice
      title={title}
      moreActions={memberName === null ? calls : []}
      action={label ? { label, onPress: () => router.navigate(screen) } : undefined}
    >
      {[t(`activity.declines.${declineReason}.why`), t('activity.noMoneyMoved')].join(' ')}
    </Notice>
  );
}
