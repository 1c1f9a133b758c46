import { comingDayOf, daysBetween, displayName, shortfallOf, type Plan } from '@family/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { today, useFormat } from '../../ui/format';
import { CardList, Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { useAccount, useMay } from '../membership/use-account';
import { costsTooMuch, usePlans } from './use-plans';

const DAYS_AHEAD = 7;
const MOST_SHOWN = 2;

/** Warns when the balance will not cover the plans of the next few days. */
export function ShortfallNotice() {
  const { t } = useTranslation();
  const { balanceCents, query } = useAccount();
  const isOwner = useMay('manage');
  const plans = usePlans().data?.items;
  const waiting = plans?.find((plan) => plan.waiting?.for === 'money');
  const short =
    plans && balanceCents !== undefined && shortfallOf(plans, { balanceCents, today: today() });
  if (!short) return null;
  const add = query.data?.savedCents
    ? { label: t('jars.cover'), onPress: () => router.push('/jars') }
    : { label: t('plans.addMoney'), onPress: () => router.push('/bank') };
  return (
    <Notice
      icon="alert"
      title={waiting && t('plans.notSentYet')}
      mainAction={isOwner ? add : undefined}
      action={
        waiting && { label: t('plans.see'), onPress: () => router.push(`/plans/${waiting.id}`) }
      }
    >
      {[
        t(short.day > today() ? 'plans.shortBy' : 'plans.shortNow', short),
        waiting?.waiting && t('plans.goesOnceFunded', { until: waiting.waiting.until }),
      ]
        .filter(Boolean)
        .join(' ')}
    </Notice>
  );
}

export function ComingUp() {
  const { t } = useTranslation();
  const coming = (usePlans().data?.items ?? [])
    .map((plan) => ({ ...plan, dueOn: comingDayOf(plan) }))
    .filter(({ state, dueOn, runsByItself }) =>
      dueOn
        ? daysBetween(today(), dueOn) <= DAYS_AHEAD && !(state === 'due' && runsByItself)
        : runsByItself,
    )
    .sort((one, other) => (one.dueOn ?? 'payday').localeCompare(other.dueOn ?? 'payday'));
  if (coming.length === 0) return null;
  return (
    <Column gap="none">
      <Row spread>
        <Heading>{t('plans.comingUp')}</Heading>
        <Button kind="link" label={t('plans.all')} onPress={() => router.push('/plans')} />
      </Row>
      <CardList>
        {coming.slice(0, MOST_SHOWN).map((plan) => (
          <ComingRow key={plan.id} plan={plan} />
        ))}
      </CardList>
    </Column>
  );
}

function ComingRow({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, dueOn, costCents, sends, savings } = plan;
  const names = [
    ...sends.map(({ recipient }) => displayName(recipient)),
    ...savings.map(({ jarName }) => jarName),
  ];
  return (
    <ListRow
      badge={{ icon: 'plan' }}
      title={names.join(', ') || t('plans.plan')}
      subtitle={[
        dueOn ? format.shortDay(dueOn) : t('plans.nextPay'),
        costsTooMuch(plan)
          ? t('plans.overMostShort')
          : t(plan.automatic ? 'plans.automatic' : 'plans.youConfirm'),
      ].join(' · ')}
      value={
        costCents !== null && (
          <Text colour="soft" figures>
            {format.money(costCents)}
          </Text>
        )
      }
      onPress={() => router.push(`/plans/${id}`)}
    />
  );
}
