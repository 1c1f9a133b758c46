import type { Dispute } from '@family/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { useOwnMoney } from '../membership/use-own-currency';

export function DisputeNotice({
  dispute: { state, creditedCents, creditAt, takeBackAt },
  money,
}: {
  dispute: Dispute;
  money?: (cents: number) => string;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const ownMoney = useOwnMoney();
  const amount = (money ?? ownMoney)(creditedCents);

  const undecided =
    creditedCents > 0
      ? t('dispute.credited', { amount })
      : t('dispute.creditBy', { day: format.date(creditAt) });
  const afterLoss = takeBackAt
    ? t('dispute.takenBackOn', { amount, day: format.date(takeBackAt) })
    : t('dispute.kept');
  const texts = {
    waiting: undecided,
    filed: undecided,
    stalled: undecided,
    won: t('dispute.kept'),
    refunded: t('dispute.once'),
    lost: creditedCents > 0 ? afterLoss : t('dispute.stands'),
  };
  return (
    <Notice
      tone={state === 'won' || state === 'refunded' ? 'good' : 'notice'}
      icon="shield"
      title={t(`dispute.states.${state}`)}
    >
      {texts[state]}
    </Notice>
  );
}
