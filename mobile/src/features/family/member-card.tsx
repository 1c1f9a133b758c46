import { decimalsOf, parseTimeZone, type Member, type Spending } from '@family/core';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { Pill } from '../../ui/badge';
import { useFormat } from '../../ui/format';
import { CardSlice, Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress';
import { Caption, Text } from '../../ui/text';
import { usePolledValue } from '../../ui/use-polled-value';
import { leftOf, useAllowanceInWords } from '../allowances/what-is-left';
import { useMembers } from '../membership/use-members';

const alertTones = {
  expired: 'trouble',
  invited: 'notice',
  verifying: 'notice',
  not_started: 'notice',
  not_verified: 'trouble',
  none: 'notice',
  frozen: 'notice',
  spent: 'trouble',
} as const;

function alertOf({
  state,
  role,
  invitationExpired,
  verified,
  kycState,
  spending,
}: Member): keyof typeof alertTones | undefined {
  if (!spending) return undefined;
  if (state === 'invited') return invitationExpired ? 'expired' : 'invited';
  if (kycState === 'rejected') return 'not_verified';
  if (!verified) return kycState === 'none' ? 'not_started' : 'verifying';
  if (spending.card?.state === 'frozen') return 'frozen';
  if (!spending.card && role === 'member') return 'none';
  // Her own Home rounds down, and so shows less than one peso as nothing.
  const { minor, currency = 'USD' } = leftOf(spending);
  return minor < 10 ** decimalsOf(currency) ? 'spent' : undefined;
}

/** Each person's colour, in the order that they joined. */
const personTones = ['brand', 'violet', 'sky', 'rose', 'notice'] as const;

export function MemberCard({ member, onPress }: { member: Member; onPress?: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = new Date(usePolledValue(Date.now, 20_000));
  const { id, name, role, isDeputy, state, country, timeZone, spending } = member;
  const place = useMembers().data?.items.findIndex((each) => each.id === id) ?? 0;
  const alert = alertOf(member);
  const me = useMe();
  // An older Android lacks the newer time zones.
  const timeThere = parseTimeZone(timeZone).ok ? format.timeIn(timeZone, now) : format.time(now);
  const notes = [
    role === 'owner' && t('family.roles.owner'),
    isDeputy && t('deputy.title'),
    t(`countries.${country}`),
    state === 'active' &&
      member.userId !== me.id &&
      timeThere !== format.time(now) &&
      t('family.timeThere', { time: timeThere }).replaceAll(' ', '\u00A0'),
  ];

  return (
    <CardSlice first last>
      <ListRow
        badge={{ initialOf: name, tone: personTones[place % personTones.length] }}
        title={name}
        subtitle={notes.filter(Boolean).join(' · ')}
        onPress={onPress}
        below={
          spending && (
            <Column gap="tight">
              {state === 'active' && <ThisMonth spending={spending} />}
              {alert && (
                <Row>
                  <Pill tone={alertTones[alert]}>{t(`family.statuses.${alert}`)}</Pill>
                </Row>
              )}
            </Column>
          )
        }
      />
    </CardSlice>
  );
}

/** What is left, with a bar that empties as it does on the member's own Home. Without a limit, what was spent. */
function ThisMonth({ spending }: { spending: Spending }) {
  const { limitCents, spentCents, local } = spending;
  const { t } = useTranslation();
  const format = useFormat();
  const { limit = '', spent } = useAllowanceInWords(spending);
  const { minor, currency } = leftOf(spending);
  // What is left is in the member's currency, so a limit that was set in dollars is given in both.
  const localLimit = local?.limitMinor ? format.money(local.limitMinor, currency) : limit;
  const whole = localLimit === limit ? limit : `${localLimit} (${limit})`;
  return (
    <>
      <Column gap="none">
        <Text kind="large" figures>
          {limitCents === null ? spent : format.money(minor, currency)}
        </Text>
        <Caption figures>
          {limitCents === null ? t('family.spentThisMonth') : t('family.leftOf', { limit: whole })}
        </Caption>
      </Column>
      {limitCents !== null && <ProgressBar done={limitCents - spentCents} of={limitCents} />}
    </>
  );
}
