import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { Notice } from '../../ui/notice';
import { LimitRequests } from '../allowances/limit-requests';
import { BlockedPinNotice, PurchaseApprovals, ShippedCardNotice } from '../cards/card-notices';
import { SupportNotice } from '../cases/support-links';
import { OfflineNotice } from '../connection/notices';
import { NegativeBalanceNotice } from '../jars/home-parts';
import { useAccount, useMay, useMembership } from '../membership/use-account';
import { useCallActions } from '../membership/use-call-actions';
import { ChallengeNotices } from '../partner-codes/challenge-notices';
import { UnconfirmedContactNotice } from '../partner-codes/contact-sheet';
import { ShortfallNotice } from '../plans/coming-up';
import { DuePlans } from '../plans/due-plans';
import { FoundSendNotice } from '../transfers/earlier-send';

/** Whatever needs the person's attention, above the rest of Home. */
export function AccountNotices() {
  const { t } = useTranslation();
  const { query, balanceCents = 0 } = useAccount();
  const isMember = useMembership()?.role === 'member';
  const { hasNewAgreements, needsPartnerLogin } = useMe();
  const calls = useCallActions();
  const { card, plastic } = query.data?.spending ?? {};
  return (
    <>
      <OfflineNotice updatedAt={query.dataUpdatedAt} />
      <PurchaseApprovals />
      {query.data?.status === 'frozen' && (
        <SupportNotice kind="frozen_account">{t('refusals.account_frozen')}</SupportNotice>
      )}
      {balanceCents < 0 && <NegativeBalanceNotice owedCents={-balanceCents} />}
      {card?.state === 'frozen' && (
        <Notice icon="freeze" moreActions={card.frozenByOwner || card.frozenByDeputy ? calls : []}>
          {card.frozenByOwner
            ? t('refusals.frozen_by_owner')
            : t(card.frozenByDeputy ? 'refusals.frozen_by_deputy' : 'card.isFrozen')}
        </Notice>
      )}
      {isMember && card === null && (
        <Notice
          tone="brand"
          icon="card"
          action={{ label: t('card.get'), onPress: () => router.navigate('/card') }}
        >
          {t('card.noneYet')}
        </Notice>
      )}
      <BlockedPinNotice card={plastic} />
      <ShippedCardNotice plastic={plastic} />
      <FoundSendNotice />
      <ChallengeNotices />
      <UnconfirmedContactNotice />
      {needsPartnerLogin && (
        <Notice
          icon="shield"
          action={{ label: t('actions.continue'), onPress: () => router.push('/partner-login') }}
        >
          {t('partnerLogin.due')}
        </Notice>
      )}
      {hasNewAgreements && (
        <Notice
          icon="document"
          action={{
            label: t('agreements.review'),
            onPress: () => router.push('/settings/agreements'),
          }}
        >
          {t('agreements.changed')}
        </Notice>
      )}
      <LimitRequests />
      {useMay('send') && <DuePlans />}
      {useMay('send') && <ShortfallNotice />}
    </>
  );
}
