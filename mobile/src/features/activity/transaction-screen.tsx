import {
  internalCounterpartyName,
  purchaseChangeOf,
  type Transaction,
  type TransactionDetail,
} from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useOnline } from '../../api/connection';
import { notPersisted } from '../../api/persisted-cache';
import { Button } from '../../ui/button';
import { Fact } from '../../ui/facts';
import { useFormat } from '../../ui/format';
import { Headline } from '../../ui/headline';
import { Card, CardList } from '../../ui/layout';
import { LinkRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Timeline, type Step } from '../../ui/timeline';
import { DisputeNotice } from '../cases/dispute-notice';
import { ReportProblem, SupportNotice } from '../cases/support-links';
import { Loaded } from '../connection/loaded';
import { OfflineNotice } from '../connection/notices';
import { DepositReceiptButton } from '../documents/deposit-receipt-button';
import { useMay, useMembership } from '../membership/use-account';
import { useOwnCurrency, useOwnMoney } from '../membership/use-own-currency';
import { WalletDeclarationForm } from '../receiving/wallet-declaration';
import { DebitNotice } from './debit-notice';
import { DeclineNotice } from './decline-notice';
import { describeTransaction } from './describe-transaction';
import { OwnWords } from './own-words';
import { useListedTransaction } from './use-activity';
import { useShownAmount } from './use-shown-amount';

export function TransactionScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(
    useApi().accounts.transaction.queryOptions({ input: { id }, ...notPersisted }),
  );
  const listed = useListedTransaction(id);
  const online = useOnline();
  const transferId = query.data?.transfer && query.data.refId;
  return (
    <Screen
      title={t('activity.transaction')}
      footer={
        query.data?.depositState === 'completed' ? (
          <DepositReceiptButton id={query.data.refId} />
        ) : (
          transferId && (
            <Button
              kind="second"
              label={t('activity.seeTransfer')}
              onPress={() => router.push(`/transfers/${transferId}`)}
            />
          )
        )
      }
    >
      <OfflineNotice updatedAt={query.dataUpdatedAt} />
      {!query.data && !online && listed ? (
        <Detail transaction={listed} />
      ) : (
        <Loaded query={query}>{(transaction) => <Detail transaction={transaction} />}</Loaded>
      )}
    </Screen>
  );
}

/** Offline, only the fields from the cached list row are available. */
type Known = Transaction & Partial<TransactionDetail>;

function Detail({ transaction }: { transaction: Known }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, state, rail, depositState, original, caseId } = transaction;
  const { amount, money } = useShownAmount(transaction);
  const { icon, tone, title, notes, struck } = describeTransaction(t, transaction, money);
  const isSimple = useMembership()?.simpleView;
  const needs = useMay('manage') && transaction.depositNeeds;
  return (
    <>
      <Headline icon={icon} tone={tone} amount={amount} struck={struck}>
        {[title, ...notes].join(' · ')}
      </Headline>
      {needs && <WalletDeclarationForm id={transaction.refId} needs={needs} />}
      {depositState === 'held' && !needs && (
        <SupportNotice transactionId={id} kind="held_deposit">
          {t(rail === 'usdc' ? 'activity.why.held' : 'activity.why.heldByBank')}
        </SupportNotice>
      )}
      {rail === 'bank_debit' && transaction.deposit && (
        <DebitNotice id={transaction.refId} deposit={transaction.deposit} />
      )}
      {rail !== 'bank_debit' && (depositState === 'pending' || depositState === 'reversed') && (
        <Notice>{t(`activity.why.${depositState}`)}</Notice>
      )}
      {transaction.undone && !transaction.dispute?.creditedCents && (
        <Notice tone="good" icon="check">
          {t('activity.why.undone', { amount: money(transaction.undone.cents) })}
        </Notice>
      )}
      <DeclineNotice transaction={transaction} />
      {transaction.dispute && <DisputeNotice dispute={transaction.dispute} money={money} />}
      {rail === 'correction' && (
        <Notice>{t(original ? 'activity.lateChargeWhy' : 'activity.correctionWhy')}</Notice>
      )}
      {rail === 'card' && state === 'pending' && !isSimple && (
        <Notice>
          {t(transaction.category === 'cash' ? 'activity.why.cashHold' : 'activity.why.hold')}
        </Notice>
      )}
      {!isSimple && <Timeline steps={stepsOf(t, transaction)} />}
      <Facts transaction={transaction} title={title} />
      <OwnWords id={id} />
      <CardList>
        {original && !transaction.transfer && (
          <LinkRow
            to={`/transactions/${original.id}`}
            badge={{ icon: 'activity' }}
            title={t('activity.seeOriginal')}
            subtitle={[original.counterparty, format.date(original.occurredAt)]
              .filter(Boolean)
              .join(' · ')}
          />
        )}
        {caseId && (
          <LinkRow to={`/help/${caseId}`} badge={{ icon: 'mail' }} title={t('activity.seeCase')} />
        )}
      </CardList>
      <ReportProblem transactionId={id} />
    </>
  );
}

function Facts({ transaction, title }: { transaction: Known; title: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const {
    amountCents,
    originalMinor,
    originalCurrency,
    counterparty,
    reference,
    deposit,
    depositState,
    occurredAt,
  } = transaction;
  const { category, surchargeCents } = transaction;
  const showsDollars = !useOwnCurrency();
  const money = useOwnMoney();
  const isPurchase = transaction.rail === 'card';
  const otherParty = isPurchase ? 'activity.merchant' : 'transfer.recipient';
  return (
    <Card>
      {transaction.rail !== 'jar' && !internalCounterpartyName(t, transaction) && (
        <Fact
          label={t(depositState ? 'activity.from' : otherParty)}
          value={counterparty || title}
        />
      )}
      {originalMinor !== null && originalCurrency && (
        <Fact
          label={t(isPurchase ? 'activity.price' : 'activity.amountSent')}
          value={format.money(originalMinor, originalCurrency)}
        />
      )}
      {depositState && <Fact label={t('receive.fee')} value={t('receive.free')} />}
      {surchargeCents ? (
        <Fact label={t('activity.surcharge')} value={money(surchargeCents)} />
      ) : null}
      {showsDollars && (
        <Fact strong label={t('activity.inDollars')} value={format.money(Math.abs(amountCents))} />
      )}
      {category && category !== 'other' && (
        <Fact label={t('activity.category')} value={t(`categories.${category}`)} />
      )}
      {deposit?.network ? (
        <Fact label={t('receive.fields.network')} value={deposit.network} />
      ) : null}
      {deposit?.memo ? <Fact label={t('activity.memo')} value={deposit.memo} /> : null}
      <Fact label={t('activity.date')} value={format.date(occurredAt)} />
      {reference ? <Fact label={t('activity.reference')} value={reference} /> : null}
    </Card>
  );
}

function stepsOf(
  t: TFunction,
  { deposit, depositCancelled, purchaseSteps = [], state, amountCents, occurredAt }: Known,
): Step[] {
  if (deposit) {
    return deposit.timeline.map((step) => ({
      label:
        depositCancelled && step.state === 'reversed'
          ? t('transfer.states.cancelled')
          : t(`activity.depositStates.${step.state}`),
      at: step.at,
      stopped: step.state === 'held' || step.state === 'reversed',
    }));
  }
  if (purchaseSteps.length > 0) {
    return purchaseSteps.map((step, index) => {
      const { change, cents } = purchaseChangeOf(step, purchaseSteps[index - 1]);
      return { label: t(`activity.purchaseSteps.${change}`, { cents }), at: step.at };
    });
  }
  const posted = amountCents > 0 ? 'credited' : 'charged';
  if (state === 'held' || (state === 'pending' && amountCents > 0))
    return [{ label: t(`activity.depositStates.${state}`), at: occurredAt }];
  return [
    {
      label: t(`activity.steps.${state === 'posted' ? posted : state}`),
      at: occurredAt,
      stopped: state === 'declined',
    },
  ];
}
