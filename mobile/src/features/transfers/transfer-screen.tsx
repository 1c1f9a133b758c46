import {
  bankReferenceLabel,
  businessDaysOf,
  describeDestination,
  displayName,
  isCausedByWrongDetails,
  isDomestic,
  isLargeClosingPayout,
  isOpen,
  isReversed,
  totalCentsOf,
  totalMinorOf,
  type Transfer,
  type TransferState,
} from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useOnline } from '../../api/connection';
import { useMe } from '../../api/me';
import { notPersisted } from '../../api/persisted-cache';
import { Fact } from '../../ui/facts';
import { useFormat } from '../../ui/format';
import { Headline } from '../../ui/headline';
import type { IconName } from '../../ui/icon';
import { Card, Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import type { Tone } from '../../ui/theme';
import { Timeline } from '../../ui/timeline';
import { OwnWords } from '../activity/own-words';
import { TransactionScreen } from '../activity/transaction-screen';
import { ReportProblem, SupportNotice } from '../cases/support-links';
import { Loaded } from '../connection/loaded';
import { useOwnCurrency } from '../membership/use-own-currency';
import { ChallengeForm } from '../partner-codes/challenge-form';
import { FiguresCard, FiguresOnRequest } from './figures';
import { Arrival } from './quote-status';
import { TrackingLink } from './tracking-link';
import { TransferActions } from './transfer-actions';

const marks: Record<TransferState, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'clock', tone: 'notice' },
  processing: { icon: 'send', tone: 'brand' },
  completed: { icon: 'check', tone: 'good' },
  failed: { icon: 'alert', tone: 'trouble' },
  cancelled: { icon: 'undo', tone: 'brand' },
  returned: { icon: 'undo', tone: 'trouble' },
};

const stillToCome: Partial<Record<TransferState, TransferState[]>> = {
  pending: ['processing', 'completed'],
  processing: ['completed'],
};

export function TransferScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(useApi().transfers.get.queryOptions({ input: { id }, ...notPersisted }));
  // Offline, fall back to the transfer's cached row from Activity.
  if (!useOnline() && !query.data) return <TransactionScreen />;
  return (
    <Screen
      title={t('transfer.title')}
      footer={query.data && <TransferActions transfer={query.data} />}
    >
      <Loaded query={query}>{(transfer) => <Detail transfer={transfer} />}</Loaded>
    </Screen>
  );
}

function Detail({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { state, recipient, failureReason, delayed, deliveredAfterRefund } = transfer;
  const outcome = deliveredAfterRefund ? 'completed' : state;
  const isSlow = businessDaysOf(transfer.rail) > 0;
  const me = useMe();
  const isSender = me.id === transfer.userId;
  const ownerName = me.accounts.find(({ id }) => id === transfer.accountId)?.ownerName ?? '';
  const isMyMove = isSender && transfer.isOwnMove;
  const steps = [
    ...transfer.timeline.map((step) => ({
      label: t(`transfer.steps.${step.state}`),
      at: step.at,
      stopped: isReversed(step.state),
    })),
    ...(stillToCome[state] ?? []).map((step) => ({ label: t(`transfer.steps.${step}`) })),
  ];

  return (
    <>
      <Headline
        {...marks[outcome]}
        amount={format.money(transfer.targetMinor, transfer.targetCurrency)}
        struck={isReversed(outcome)}
      >
        {isMyMove
          ? t(`link.headlines.${outcome}`)
          : t(`transfer.headlines.${outcome}`, { name: displayName(recipient) })}
      </Headline>
      <ChallengeForm id={transfer.id} />
      {transfer.awaitsOwnersCode && isSender && !transfer.cancelRequested && (
        <Notice icon="clock">{t('transfer.awaitsOwnersCode')}</Notice>
      )}
      {state === 'pending' && isLargeClosingPayout(transfer) && !delayed && (
        <Notice icon="clock">
          {t('leaving.leavesAt', { when: format.moment(transfer.leavesAt) })}
        </Notice>
      )}
      {transfer.inReview && transfer.heldByUsUntil && (
        <Notice icon="shield" title={t('transfer.inReview')}>
          {t('transfer.inReviewText', { until: transfer.heldByUsUntil })}
        </Notice>
      )}
      {delayed && !transfer.inReview && (
        <Notice icon="clock" title={t('transfer.delayed')}>
          {transfer.heldByUsUntil
            ? t('transfer.delayedByUs', { until: transfer.heldByUsUntil })
            : t('transfer.delayedText')}
        </Notice>
      )}
      {isOpen(state) && !delayed && isSlow && (
        <Column centred>
          <Arrival rail={transfer.rail} />
        </Column>
      )}
      {state === 'pending' && transfer.cancelRequested && (
        <Notice>{t('transfer.cancellingText')}</Notice>
      )}
      {(state === 'processing' || state === 'completed') && transfer.cancelRequested && (
        <Notice>{t('transfer.tooLateToCancel')}</Notice>
      )}
      {deliveredAfterRefund && (
        <Notice>{t('transfer.deliveredAfterRefund', { cents: totalCentsOf(transfer) })}</Notice>
      )}
      {failureReason && !deliveredAfterRefund && (
        <Notice tone="trouble">
          {isMyMove && (isCausedByWrongDetails(failureReason) || failureReason === 'other')
            ? t('link.refused', { name: ownerName })
            : t(`transfer.failures.${failureReason}`)}
        </Notice>
      )}
      {isReversed(outcome) && (
        <Notice tone="good" icon="check">
          {isMyMove
            ? t('link.cameBack', {
                amount: { minor: totalMinorOf(transfer), currency: transfer.targetCurrency },
              })
            : t('transfer.refunded', {
                amount: { minor: totalCentsOf(transfer), currency: 'USD' },
              })}
        </Notice>
      )}
      {state === 'processing' && (delayed || (isSlow && !isDomestic(transfer.targetCurrency))) && (
        <SupportNotice kind="stop" transactionId={transfer.id}>
          {t(delayed ? 'transfer.stopWhenDelayed' : 'transfer.stopThroughSupport')}
        </SupportNotice>
      )}
      <Timeline steps={steps} />
      {isSender && <TrackingLink transfer={transfer} />}
      {useOwnCurrency() ? <FiguresOnRequest of={transfer} /> : <FiguresCard of={transfer} />}
      <Card>
        <Fact label={t('transfer.recipient')} value={recipient.name} />
        {describeDestination(t, recipient).map((line) => (
          <Fact key={line.label} {...line} />
        ))}
        {transfer.message && <Fact label={t('send.message')} value={transfer.message} />}
        <Fact label={t('activity.date')} value={format.date(transfer.createdAt)} />
        {!isReversed(state) && !delayed && (
          <Fact
            label={t('transfer.dateAvailable')}
            value={format.date(`${transfer.dateAvailable}T12:00`)}
          />
        )}
        <Fact label={t('recipients.purpose')} value={t(`purposes.${transfer.purpose}`)} />
        <Fact label={t('activity.reference')} value={transfer.reference} />
        {transfer.bankReference && (
          <Fact label={bankReferenceLabel(t, transfer.rail)} value={transfer.bankReference} />
        )}
      </Card>
      <OwnWords id={transfer.id} />
      <ReportProblem transactionId={transfer.id} />
    </>
  );
}
