import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BigAction } from '../../ui/action-tiles';
import { CardList } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { TransactionRow } from '../activity/transaction-row';
import { useActivity } from '../activity/use-activity';
import { useMayAskForMore } from '../membership/use-account';
import { AccountNotices } from './account-notices';
import { HomeFrame } from './home-frame';
import { MainFigure } from './main-figure';

export function SimpleHome() {
  const { t } = useTranslation();
  const last = useActivity({}).data?.pages[0]?.items.find(
    ({ type, state, original, undone }) =>
      type === 'card' && state !== 'declined' && !original && undone?.how !== 'not_charged',
  );
  return (
    <HomeFrame hero={<MainFigure />}>
      <AccountNotices />
      <BigAction icon="card" label={t('home.myCard')} onPress={() => router.navigate('/card')} />
      {useMayAskForMore() && (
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
