import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../api/client';
import { useOnline } from '../../api/connection';
import { Button, ButtonRow, IconButton } from '../../ui/button';
import { useFormat } from '../../ui/format';
import { Hero, HeroAmount } from '../../ui/hero';
import { CardList, Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { TabScreen } from '../../ui/screen';
import { Caption, Heading, Title } from '../../ui/text';
import { useMe } from '../account/me';
import { SupportNotice } from '../account/support-notice';
import { useAccount } from '../account/use-account';
import { VerificationBanner } from '../account/verification-banner';
import { AddMoneyButton, NoActivity } from '../activity/no-activity';
import { TransactionRow } from '../activity/transaction-row';
import { useLatestActivity } from '../activity/use-activity';
import { Loaded } from '../connection/loaded';
import { OfflineNotice } from '../connection/notices';

export function HomeScreen() {
  return useMe().kycState === 'approved' ? (
    <AccountHome />
  ) : (
    <HomeFrame>
      <VerificationBanner />
    </HomeFrame>
  );
}

function HomeFrame({ hero, children }: { hero?: ReactNode; children: ReactNode }) {
  const { t } = useTranslation();
  const top = (
    <Hero>
      <Row spread>
        <Title kind="heading" colour="onHero">
          {t('home.account')}
        </Title>
        <IconButton
          icon="settings"
          colour="onHero"
          label={t('settings.title')}
          onPress={() => router.push('/settings')}
        />
      </Row>
      {hero}
    </Hero>
  );
  return (
    <TabScreen top={top} onRefresh={useClient().refresh}>
      {children}
    </TabScreen>
  );
}

function AccountHome() {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const { balanceCents, frozen, updatedAt } = useAccount();
  const hero = (
    <>
      <Column gap="none" accessible>
        <Caption colour="onHeroSoft">{t('home.balance')}</Caption>
        <HeroAmount>{balanceCents === undefined ? '…' : format.money(balanceCents)}</HeroAmount>
      </Column>
      <ButtonRow>
        <Button
          kind="accent"
          icon="send"
          label={t('send.title')}
          disabled={!online}
          onPress={() => router.navigate('/send')}
        />
        <Button
          kind="onHero"
          icon="receive"
          label={t('receive.title')}
          onPress={() => router.push('/receive')}
        />
      </ButtonRow>
    </>
  );
  return (
    <HomeFrame hero={hero}>
      <OfflineNotice updatedAt={updatedAt} />
      {frozen && <SupportNotice>{t('refusals.account_frozen')}</SupportNotice>}
      {balanceCents !== undefined && balanceCents < 0 && (
        <Notice>{t('home.negative', { cents: -balanceCents })}</Notice>
      )}
      <RecentActivity outOfMoney={balanceCents !== undefined && balanceCents <= 0} />
    </HomeFrame>
  );
}

function RecentActivity({ outOfMoney }: { outOfMoney: boolean }) {
  const { t } = useTranslation();
  return (
    <Loaded query={useLatestActivity()}>
      {({ items }) =>
        items.length === 0 ? (
          <NoActivity />
        ) : (
          <Column gap="none">
            {outOfMoney && <AddMoneyButton />}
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
        )
      }
    </Loaded>
  );
}
