import type { Member, Spending } from '@family/core';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../ui/badge';
import { useFormat } from '../../ui/format';
import { CardSlice, Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress';
import { Caption } from '../../ui/text';
import { usePolledValue } from '../../ui/use-polled-value';
import { useAllowanceInWords, WhatIsLeft } from '../allowances/what-is-left';

const statusTones = {
  expired: 'trouble',
  invited: 'notice',
  verifying: 'notice',
  not_started: 'notice',
  not_verified: 'trouble',
  none: 'brand',
  ordered: 'notice',
  active: 'good',
  frozen: 'brand',
  cancelled: 'brand',
} as const;

function statusOf({
  state,
  invitationExpired,
  verified,
  kycState,
  spending,
}: Member): keyof typeof statusTones {
  if (state === 'invited') return invitationExpired ? 'expired' : 'invited';
  if (kycState === 'rejected') return 'not_verified';
  if (kycState === 'none') return 'not_started';
  return verified ? (spending?.card?.state ?? 'none') : 'verifying';
}

export function MemberCard({ member, onPress }: { member: Member; onPress?: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = new Date(usePolledValue(Date.now, 20_000));
  const { name, role, state, country, timeZone, spending } = member;
  const status = statusOf(member);
  const timeThere = format.timeIn(timeZone, now);
  const notes = [
    t(`family.roles.${role}`),
    t(`countries.${country}`),
    state === 'active' &&
      timeThere !== format.time(now) &&
      t('family.timeThere', { time: timeThere }).replaceAll(' ', '\u00A0'),
    role === 'member' && spending?.canSend && t('family.canSend'),
  ];
  return (
    <CardSlice first last>
      <ListRow
        badge={{ initialOf: name, tone: role === 'owner' ? 'brand' : 'notice' }}
        title={name}
        subtitle={notes.filter(Boolean).join(' · ')}
        value={spending && <Pill tone={statusTones[status]}>{t(`family.statuses.${status}`)}</Pill>}
        onPress={onPress}
      />
      {spending && <MonthSoFar spending={spending} />}
    </CardSlice>
  );
}

function MonthSoFar({ spending }: { spending: Spending }) {
  const { t } = useTranslation();
  const { limitCents, spentCents } = spending;
  const { limit = '', spent } = useAllowanceInWords(spending);
  if (limitCents === null) {
    return (
      <Column footed>
        <Caption figures>{t('family.spentWithoutLimit', { spentCents })}</Caption>
      </Column>
    );
  }

  return (
    <Column footed gap="tight">
      <ProgressBar done={spentCents} of={limitCents} />
      <Row spread>
        <Caption figures>{t('family.spentOf', { spent, limit })}</Caption>
        <WhatIsLeft spending={spending} />
      </Row>
    </Column>
  );
}
