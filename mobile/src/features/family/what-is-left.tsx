import { localMinorOf, roomCents, type Spending } from '@family/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/format';
import { Caption } from '../../ui/text';

/** Of a monthly limit, in the member's own currency where they have one. */
export function WhatIsLeft({
  spending,
  spending: { local, monthlyLimit },
}: {
  spending: Spending;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const cents = Math.max(roomCents(spending), 0);
  const left = local
    ? format.money(localMinorOf(cents, local.rate, monthlyLimit), local.currency)
    : format.money(cents);
  return (
    <Caption figures kind="label" colour="text">
      {t('family.left', { left })}
    </Caption>
  );
}
