import type { DeclineReason, Transaction } from '@family/core';
import { isReversed } from '@family/core';
import { differenceInHours } from 'date-fns';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BigAction } from '../../ui/action-tiles';
import { CardList } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { usePolledValue } from '../../ui/use-polled-value';
import { DeclineNotice } from '../activity/decline-notice';
import { TransactionRow } from '../activity/transaction-row';
import { useActivity } from '../activity/use-activity';
import { useMayAskForMore } from '../membership/use-account';
import { MoveAction } from '../transfers/own-destination-screen';
import { AccountNotices } from './account-notices';
import { HomeFrame } from './home-frame';
import { MainFigure } from './main-figure';

export function SimpleHome() {
  const { t } = useTranslation();
  const rows = useActivity({}).data?.pages[0]?.items ?? [];
  const last = rows.find(isPayment);
  return (
    <HomeFrame hero={<MainFigure />}>
      <AccountNotices />
      {rows[0] && <RecentDecline transaction={rows[0]} />}
      <BigAction icon="card" label={t('home.myCard')} onPress={() => router.navigate('/card')} />
      {useMayAskForMore() && (
        <BigAction
          icon="ask"
          tone="notice"
          label={t('ask.title')}
          onPress={() => router.push('/ask')}
        />
      )}
      <MoveAction />
      <BigAction
        icon="activity"
        label={t('home.whatISpent')}
        onPress={() => router.navigate('/activity')}
      />
      <BigAction icon="help" label={t('home.getHelp')} onPress={() => router.push('/help')} />
      {last && (
        <>
          <Heading kind="heading">
            {t(last.type === 'card' ? 'home.lastPurchase' : 'home.lastMove')}
          </Heading>
          <CardList>
            <TransactionRow transaction={last} dated />
          </CardList>
        </>
      )}
    </HomeFrame>
  );
}

const isPayment = ({ type, state, original, undone, transfer }: Transaction) =>
  (type === 'send' && transfer && !isReversed(transfer.state)) ||
  (type === 'card' && state !== 'declined' && !original && undone?.how !== 'not_charged');

/** Home has other notices for these, which go once the cause has. */
const shownElsewhere = new Set<DeclineReason | null>([
  'limit',
  'frozen',
  'not_activated',
  'pin_blocked',
]);

/** Explains a decline of the last hour. */
function RecentDecline({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const now = usePolledValue(Date.now, 60_000);
  const { declineReason, occurredAt, counterparty: merchant } = transaction;
  if (shownElsewhere.has(declineReason) || differenceInHours(now, occurredAt) >= 1) return null;
  return (
    <DeclineNotice
      transaction={transaction}
      title={t('notices.purchase_declined.subject', { merchant })}
    />
  );
}
