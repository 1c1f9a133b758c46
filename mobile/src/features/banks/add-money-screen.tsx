import {
  bankLabelOf,
  daysBetween,
  debitRefusal,
  describeRefusal,
  Refused,
  type DebitRequest,
  type LinkedBank,
  type LinkedBanks,
  type Terms,
} from '@family/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useDraft, useWatchedDraft } from '../../api/drafts';
import { useMe } from '../../api/me';
import { newId } from '../../api/new-id';
import { useWrite } from '../../api/use-write';
import { Fact } from '../../ui/facts';
import { useFormat } from '../../ui/format';
import { Card } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { SelectField } from '../../ui/select';
import { StatedAmountField, useStatedAmount } from '../../ui/stated-amount-field';
import { Caption, Text } from '../../ui/text';
import { SupportNotice } from '../cases/support-links';
import { useConfirm } from '../confirmation/confirmation';
import { Loaded } from '../connection/loaded';
import { WriteButton } from '../connection/notices';
import { useAccount } from '../membership/use-account';
import { useTerms } from '../membership/use-terms';
import { BankList } from './bank-screen';
import { useBanks } from './use-banks';

export function AddMoneyScreen() {
  const { t } = useTranslation();
  const query = useBanks();
  const terms = useTerms().data;
  const [first, ...others] = query.data?.items.filter(({ state }) => state === 'proved') ?? [];
  if (query.data && terms && first && !query.data.isStopped)
    return <AddMoney limits={query.data} proved={[first, ...others]} terms={terms} />;

  return (
    <Screen title={t('home.addMoney')}>
      <Loaded query={query}>
        {({ items, isStopped }) =>
          isStopped ? (
            <SupportNotice>{t('refusals.debits_stopped')}</SupportNotice>
          ) : (
            <>
              <Text colour="soft">{t('bank.linkFirst')}</Text>
              <BankList banks={items} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

interface AddMoneyProps {
  limits: LinkedBanks;
  proved: [LinkedBank, ...LinkedBank[]];
  terms: Terms;
}

function AddMoney({ limits, proved, terms }: AddMoneyProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = useMe().legalName ?? '';
  const status = useAccount().query.data?.status ?? 'active';
  const [bankId, setBankId] = useState(useLocalSearchParams().bankId);
  const bank = proved.find(({ id }) => id === bankId) ?? proved[0];
  const amount = useStatedAmount(null);
  const cents = amount.stated?.minor;
  const refusal = cents ? debitRefusal(cents, { ...limits, status }) : null;
  const debit = useDebit(bank);
  // After a lost reply, the debit itself may have used up the limit. Sending it again only finds it.
  const blocker = debit.busy || debit.isRetryOf(cents) ? null : refusal;

  function add() {
    const typed = amount.read()?.minor;
    if (typed && !blocker) debit.run(typed);
  }

  return (
    <Screen
      title={t('home.addMoney')}
      footer={
        <>
          {blocker && <Notice tone="trouble">{describeRefusal(t, blocker)}</Notice>}
          <WriteButton write={debit} label={t('bank.agree')} onPress={add} />
        </>
      }
    >
      {debit.unansweredCents !== undefined && (
        <Notice icon="clock">{t('bank.unanswered', { cents: debit.unansweredCents })}</Notice>
      )}
      <StatedAmountField
        label={t('bank.youAdd')}
        hint={t('bank.upTo', { cents: limits.leftCents })}
        amount={amount}
      />
      <SelectField
        label={t('activity.from')}
        options={proved.map((each) => ({ value: each.id, label: bankLabelOf(each) }))}
        value={bank.id}
        onChange={setBankId}
      />
      <Card>
        <Fact label={t('receive.fee')} value={t('receive.free')} />
        <Fact label={t('bank.expectedBy')} value={format.dayOfYear(limits.expectedOn)} />
      </Card>
      {cents ? (
        <Caption>
          {t('bank.authorization', {
            ...terms,
            name,
            cents,
            bank: bankLabelOf(bank),
            day: format.date(`${limits.today}T12:00`),
          })}
        </Caption>
      ) : null}
    </Screen>
  );
}

/** Authorizes a debit exactly once. Its id is saved first, so a retry after a lost reply or a restart finds it. */
function useDebit(bank: LinkedBank) {
  const { t } = useTranslation();
  const api = useApi();
  const confirm = useConfirm();
  const unanswered = useDraft<DebitRequest & { day: string }>('debit');
  const today = useBanks().data?.today ?? '';

  function earlierTry(amountCents?: number) {
    const tried = unanswered.read();
    return tried?.bankId === bank.id &&
      tried.amountCents === amountCents &&
      daysBetween(tried.day, today) <= 1
      ? tried
      : undefined;
  }

  const write = useWrite(async (amountCents: number) => {
    const earlier = earlierTry(amountCents);
    const request = earlier ?? {
      id: newId(),
      bankId: bank.id,
      amountCents,
      day: today,
    };
    const debit = await confirm(
      t('bank.addPurpose', { cents: amountCents, bank: bankLabelOf(bank) }),
      (confirmation) => {
        unanswered.write(request);
        return api.banks.debit.call({ ...request, confirmation }).catch((error: unknown) => {
          if (error instanceof Refused && !earlier) unanswered.clear();
          throw error;
        });
      },
    );
    if (!debit) return;
    unanswered.clear();
    router.dismissTo('/');
    router.push(`/transactions/${debit.transactionId}`);
  });
  useWatchedDraft('debit');
  const unansweredCents = write.busy
    ? undefined
    : earlierTry(unanswered.read()?.amountCents)?.amountCents;
  return {
    ...write,
    unansweredCents,
    isRetryOf: (amountCents?: number) => earlierTry(amountCents) !== undefined,
  };
}
