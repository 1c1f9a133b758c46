import type { Card, PlasticCard, PurchaseApproval } from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { notPersisted } from '../../api/persisted-cache';
import { useWrite } from '../../api/use-write';
import { useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { toast } from '../../ui/toasts';
import { useConfirm } from '../confirmation/confirmation';
import { FailureNotice } from '../connection/notices';
import { useOwnMoney } from '../membership/use-own-currency';
import { useConfirmForCard } from './use-confirm-for-card';

export function BlockedPinNotice({ card }: { card?: Card | PlasticCard | null }) {
  const { t } = useTranslation();
  const { cards } = useApi();
  const confirm = useConfirmForCard(card ?? { last4: null });
  const unblock = useWrite((id: string) =>
    confirm(t('card.unblock'), (confirmation) => cards.unblockPin.call({ id, confirmation })),
  );
  if (card?.pinState !== 'blocked') return null;
  return (
    <>
      <Notice
        icon="key"
        action={{
          label: t('card.unblock'),
          disabled: unblock.offline,
          onPress: () => unblock.run(card.id),
        }}
      >
        {t('card.pinBlocked')}
      </Notice>
      <FailureNotice error={unblock.error} />
    </>
  );
}

export function ShippedCardNotice({ plastic }: { plastic?: PlasticCard | null }) {
  const { t } = useTranslation();
  if (plastic?.delivery !== 'shipped') return null;
  return (
    <Notice
      tone="brand"
      icon="mail"
      action={{ label: t('plastic.itCame'), onPress: () => router.push('/plastic') }}
    >
      {t('notices.plastic_shipped.subject')}
    </Notice>
  );
}

/** The online purchases that wait for the cardholder. One that is answered or runs out leaves the list, but not its error. */
export function PurchaseApprovals() {
  const { t } = useTranslation();
  const format = useFormat();
  const { cards } = useApi();
  const confirm = useConfirm();
  const approvals = useQuery(cards.approvals.queryOptions(notPersisted)).data?.items ?? [];
  const ownMoney = useOwnMoney();
  const describe = ({ merchant, minor, currency }: PurchaseApproval) =>
    t(minor ? 'approval.purchase' : 'approval.saveCard', {
      merchant: merchant || t('activity.unknownMerchant'),
      amount: currency === 'USD' ? ownMoney(minor ?? 0) : format.money(minor ?? 0, currency),
    });

  const answer = useWrite(
    async ({ approval, yes }: { approval: PurchaseApproval; yes: boolean }) => {
      const { id } = approval;
      const answered = await (yes
        ? confirm(describe(approval), (confirmation) => cards.approve.call({ id, confirmation }))
        : cards.refuse.call({ id }));
      if (answered) toast(t(yes ? 'approval.approved' : 'approval.refused'));
    },
  );

  return (
    <>
      {approvals.map((approval) => (
        <Notice
          key={approval.id}
          icon="shield"
          title={`${t('approval.title')}\n${describe(approval)}`}
          mainAction={{
            label: t('approval.yes'),
            disabled: answer.offline,
            onPress: () => answer.run({ approval, yes: true }),
          }}
          action={{
            label: t('approval.no'),
            disabled: answer.offline,
            onPress: () => answer.run({ approval, yes: false }),
          }}
        >
          {t('approval.warning', { time: format.time(approval.expiresAt) })}
        </Notice>
      ))}
      <FailureNotice error={answer.error} />
    </>
  );
}
