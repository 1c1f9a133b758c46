import { nameOfOurOwn, type TransactionDetail } from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { unsaved } from '../../api/persisted-cache';
import { Button } from '../../ui/button';
import { Fact } from '../../ui/facts';
import { useFormat } from '../../ui/format';
import { Headline } from '../../ui/headline';
import { Card } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Timeline } from '../../ui/timeline';
import { Loaded } from '../connection/loaded';
import { OfflineNotice } from '../connection/notices';
import { ReportProblem, SupportNotice } from '../help/ways-to-help';
import { describeTransaction } from './describe-transaction';

export function TransactionScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(useApi().accounts.transaction.queryOptions({ input: { id }, ...unsaved }));
  const transferId = query.data?.transfer && query.data.refId;
  return (
    <Screen
      title={t('activity.transaction')}
      footer={
        transferId && (
          <Button
            kind="second"
            label={t('activity.seeTransfer')}
            onPress={() => router.push(`/transfers/${transferId}`)}
          />
        )
      }
    >
      <OfflineNotice updatedAt={query.dataUpdatedAt} />
      <Loaded query={query}>{(transaction) => <Detail transaction={transaction} />}</Loaded>
    </Screen>
  );
}

function Detail({ transaction }: { transaction: TransactionDetail }) {
  const { t } = useTranslation();
  const format = useFormat();
  const {
    amountCents,
    originalMinor,
    originalCurrency,
    counterparty,
    reference,
    deposit,
    occurredAt,
  } = transaction;
  const { icon, tone, title, notes, struck } = describeTransaction(t, transaction);
  const { declineReason } = transaction;
  const isPurchase = transaction.rail === 'card';
  const otherParty = isPurchase ? 'activity.merchant' : 'transfer.recipient';
  const steps = deposit?.timeline.map(({ state, at }) => ({
    label: t(`activity.depositStates.${state}`),
    at,
    stopped: state === 'held' || state === 'reversed',
  }));

  return (
    <>
      <Headline icon={icon} tone={tone} amount={format.signed(amountCents)} struck={struck}>
        {[title, ...notes].join(' · ')}
      </Headline>
      {deposit?.state === 'held' && (
        <SupportNotice transactionId={transaction.id}>{t('activity.why.held')}</SupportNotice>
      )}
      {(deposit?.state === 'pending' || deposit?.state === 'reversed') && (
        <Notice>{t(`activity.why.${deposit.state}`)}</Notice>
      )}
      {declineReason && <Notice>{t(`activity.declines.${declineReason}.why`)}</Notice>}
      {isPurchase && transaction.state === 'pending' && <Notice>{t('activity.why.hold')}</Notice>}
      <Timeline
        steps={
          steps ?? [
            {
              label: t(`activity.steps.${onlyStepOf(transaction)}`),
              at: occurredAt,
              stopped: struck,
            },
          ]
        }
      />
      <Card>
        {!nameOfOurOwn(t, transaction) && (
          <Fact label={t(deposit ? 'activity.from' : otherParty)} value={counterparty || title} />
        )}
        {originalMinor !== null && originalCurrency && (
          <Fact
            label={t(isPurchase ? 'activity.price' : 'activity.amountSent')}
            value={format.money(originalMinor, originalCurrency)}
          />
        )}
        {deposit && <Fact label={t('receive.fee')} value={t('receive.free')} />}
        <Fact strong label={t('activity.inDollars')} value={format.money(Math.abs(amountCents))} />
        {deposit?.network ? (
          <Fact label={t('receive.fields.network')} value={deposit.network} />
        ) : null}
        {deposit?.memo ? <Fact label={t('activity.memo')} value={deposit.memo} /> : null}
        <Fact label={t('activity.date')} value={format.date(occurredAt)} />
        {reference && <Fact label={t('activity.reference')} value={reference} />}
      </Card>
      <ReportProblem transactionId={transaction.id} />
    </>
  );
}

function onlyStepOf({ state, amountCents }: TransactionDetail) {
  if (state === 'pending' || state === 'declined') return state;
  return amountCents > 0 ? 'credited' : 'charged';
}
