import type { Card, PlasticCard, Spending } from '@family/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Fact } from '../../ui/facts';
import { useFormat } from '../../ui/format';
import { CardList, Card as Panel, Row } from '../../ui/layout';
import { LinkRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { PaymentCard } from '../../ui/payment-card';
import { Spinner } from '../../ui/placeholders';
import { ProgressBar } from '../../ui/progress';
import { TabScreen, TabTitle } from '../../ui/screen';
import { Caption, Text } from '../../ui/text';
import { RateMoved, useAllowanceInWords, WhatIsLeft } from '../allowances/what-is-left';
import { Loaded } from '../connection/loaded';
import { OfflineNotice } from '../connection/notices';
import { PayingAccount } from '../membership/account-screen';
import { AccountTab } from '../membership/account-tab';
import { useAccount, useMembership } from '../membership/use-account';
import { AddToWallet } from './add-to-wallet';
import { CardActions } from './card-actions';
import { BlockedPinNotice, PurchaseApprovals } from './card-notices';
import { FreezeRow } from './freeze-row';
import { useCardOrder } from './use-card-order';

export function CardScreen() {
  const { t } = useTranslation();
  return (
    <AccountTab title={t('card.title')}>
      <OwnCard />
    </AccountTab>
  );
}

function OwnCard() {
  const { t } = useTranslation();
  const { query } = useAccount();
  const isSimple = useMembership()?.simpleView;
  if (query.data?.spending.card === null)
    return <NoCardYet plastic={query.data.spending.plastic} />;

  return (
    <TabScreen top={<TabTitle>{t('card.title')}</TabTitle>}>
      <OfflineNotice updatedAt={query.dataUpdatedAt} />
      <Loaded query={query}>
        {({ spending, spending: { card, plastic } }) => (
          <>
            <PurchaseApprovals />
            <Picture card={isSimple && plastic?.last4 ? plastic : card} />
            <PayingAccount />
            {card?.state === 'ordered' && <Spinner>{t('card.beingMade')}</Spinner>}
            {card?.last4 && <CardActions key={card.id} card={card} plastic={plastic} />}
            <BlockedPinNotice card={plastic} />
            <BlockedPinNotice card={card} />
            {card && (card.last4 ?? plastic) && (
              <CardList>
                <FreezeRow card={plastic?.last4 ? { ...card, state: plastic.state } : card} />
                <PlasticRow plastic={plastic} />
              </CardList>
            )}
            {card?.last4 && (
              <>
                {!isSimple && <MonthlyLimit spending={spending} />}
                <AddToWallet card={card} last4={card.last4} />
              </>
            )}
          </>
        )}
      </Loaded>
    </TabScreen>
  );
}

function Picture({ card }: { card: Pick<Card, 'last4' | 'state'> | null }) {
  const { t } = useTranslation();
  const last4 = card?.last4 ?? null;
  return (
    <PaymentCard
      brand={t('appName')}
      last4={last4}
      caption={t('card.kind')}
      label={last4 ? t('card.endingIn', { last4 }) : t('card.kind')}
      statusLabel={card?.state === 'frozen' ? t('card.frozen') : undefined}
    />
  );
}

function PlasticRow({ plastic }: { plastic: PlasticCard | null }) {
  const { t } = useTranslation();
  if (!plastic)
    return (
      <LinkRow
        to="/plastic/order"
        badge={{ icon: 'cash' }}
        title={t('plastic.get')}
        subtitle={t('plastic.pitch')}
      />
    );
  const { delivery, last4 } = plastic;
  return (
    <LinkRow
      to="/plastic"
      badge={{ icon: 'cash' }}
      title={t('plastic.title')}
      subtitle={
        delivery ? t(`plastic.deliveries.${delivery}`) : t('card.endingIn', { last4: last4 ?? '' })
      }
    />
  );
}

function NoCardYet({ plastic }: { plastic: PlasticCard | null }) {
  const { t } = useTranslation();
  const { fields, button } = useCardOrder();
  return (
    <TabScreen top={<TabTitle>{t('card.title')}</TabTitle>} footer={button}>
      <Picture card={null} />
      <PayingAccount />
      <Text colour="soft">{t('card.pitch')}</Text>
      {fields}
      {plastic && (
        <CardList>
          <PlasticRow plastic={plastic} />
        </CardList>
      )}
    </TabScreen>
  );
}

function MonthlyLimit({
  spending,
  spending: { limitCents, spentCents, resetsOn },
}: {
  spending: Spending;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const membership = useMembership();
  const { limit, spent } = useAllowanceInWords(spending);
  return (
    <Panel>
      <Fact strong label={t('terms.limit')} value={limit ?? t('terms.noLimit')} />
      {limitCents !== null && (
        <>
          <ProgressBar done={limitCents - spentCents} of={limitCents} />
          <WhatIsLeft spending={spending} />
        </>
      )}
      <Row spread>
        <Caption figures>{t('card.spent', { amount: spent })}</Caption>
        {limitCents !== null && (
          <Caption>{t('card.resets', { day: format.dayOfYear(resetsOn) })}</Caption>
        )}
        {membership?.role === 'owner' && (
          <Button
            kind="inline"
            label={t('card.changeLimit')}
            onPress={() => router.push(`/members/${membership.membershipId}/settings`)}
          />
        )}
      </Row>
      <RateMoved spending={spending} />
      {spending.blockedCategories.length > 0 && (
        <Fact
          label={t('terms.blocked')}
          value={spending.blockedCategories.map((kind) => t(`terms.blockable.${kind}`)).join(', ')}
        />
      )}
      {membership?.role === 'member' && spending.balanceIsLow && (
        <Notice title={t('home.balanceIsLow')}>
          {t('home.balanceIsLowText', { name: membership.ownerName })}
        </Notice>
      )}
    </Panel>
  );
}
