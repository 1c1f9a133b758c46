import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../api/connection';
import { Button } from '../../ui/button';
import { ButtonBar } from '../../ui/button-row';
import { CardList, Column, Row } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { AddMoneyButton, NoActivity } from '../activity/no-activity';
import { TransactionRow } from '../activity/transaction-row';
import { useLatestActivity } from '../activity/use-activity';
import { Loaded } from '../connection/loaded';
import { SavingsChip } from '../jars/home-parts';
import { NoAccess } from '../membership/account-tab';
import { useAccount, useMay, useMayAskForMore, useMembership } from '../membership/use-account';
import { ComingUp } from '../plans/coming-up';
import { RewardsChip } from '../rewards/rewards-chip';
import { MoveAction } from '../transfers/own-destination-screen';
import { SendAgain } from '../transfers/send-again';
import { AccountNotices } from './account-notices';
import { HomeFrame } from './home-frame';
import { MainFigure } from './main-figure';
import { SimpleHome } from './simple-home';

export function HomeScreen() {
  const simple = useMembership()?.simpleView;
  if (useMay('view_own')) return simple ? <SimpleHome /> : <FullHome />;
  return (
    <HomeFrame>
      <NoAccess />
    </HomeFrame>
  );
}

const FullHome = () => (
  <HomeFrame
    hero={
      <>
        <MainFigure />
        <SavingsChip />
        {useMay('view_all') && <RewardsChip />}
        <QuickActions />
      </>
    }
  >
    <AccountNotices />
    {useMay('send') ? <SendAgain /> : <MoveAction />}
    {useMay('send') && <ComingUp />}
    <RecentActivity />
  </HomeFrame>
);

function QuickActions() {
  const { t } = useTranslation();
  const online = useOnline();
  const maySend = useMay('send');
  const mayAsk = useMayAskForMore();
  return (
    <ButtonBar
      buttons={[
        maySend && {
          kind: 'accent',
          icon: 'send',
          label: t('send.title'),
          disabled: !online,
          onPress: () => router.navigate('/send'),
        },
        {
          kind: 'onHero',
          icon: 'receive',
          label: t('receive.title'),
          onPress: () => router.push('/receive'),
        },
        {
          kind: maySend ? 'onHero' : 'accent',
          icon: 'card',
          label: t('card.title'),
          onPress: () => router.navigate('/card'),
        },
        mayAsk && {
          kind: 'onHero',
          icon: 'ask',
          label: t('ask.title'),
          onPress: () => router.push('/ask'),
        },
      ]}
    />
  );
}

function RecentActivity() {
  const { t } = useTranslation();
  const { balanceCents = Infinity } = useAccount();
  const shouldAddMoney = useMay('view_all') && balanceCents <= 0;
  return (
    <Loaded query={useLatestActivity()}>
      {({ items }) =>
        items.length === 0 ? (
          <NoActivity />
        ) : (
          <>
            {shouldAddMoney && <AddMoneyButton />}
            <Column gap="none">
              <Row spread>
                <Heading>{t('home.recent')}</Heading>
                <Button
                  kind="link"
                  label={t('home.seeAll')}
                  onPress={() => router.navigate('/activity')}
                />
              </Row>
              <CardList>
                {items.map((transaction) => (
                  <TransactionRow key={transaction.id} transaction={transaction} dated />
                ))}
              </CardList>
            </Column>
          </>
        )
      }
    </Loaded>
  );
}
