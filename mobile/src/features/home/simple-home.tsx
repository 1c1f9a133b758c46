import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { BigAction } from '../../ui/action-tiles';
import { CardList } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { useAccountId, useMayAsk } from '../account/use-account';
import { TransactionRow } from '../activity/transaction-row';
import { AccountNotices } from './account-notices';
import { HomeFrame } from './home-frame';
import { LeadingFigure } from './leading-figure';

export function SimpleHome() {
  const { t } = useTranslation();
  const input = { id: useAccountId(), type: 'card', limit: '1' } as const;
  const last = useQuery(useApi().accounts.transactions.queryOptions({ input })).data?.items[0];
  return (
    <HomeFrame hero={<LeadingFigure />}>
      <AccountNotices />
      <BigAction icon="card" label={t('home.myCard')} onPress={() => router.navigate('/card')} />
      {useMayAsk() && (
        <BigAction
          icon="ask"
          tone="notice"
          label={t('ask.title')}
          onPress={() => router.push('/ask')}
        />
      )}
      <BigAction
        icon="activity"
        label={t('home.whatISpent')}
        onPress={() => router.navigate('/activity')}
      />
      {last && (
        <>
          <Heading kind="heading">{t('home.lastPurchase')}</Heading>
          <CardList>
            <TransactionRow transaction={last} dated />
          </CardList>
        </>
      )}
    </HomeFrame>
  );
}
