import type { Rewards } from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { Fact } from '../../ui/facts';
import { useFormat } from '../../ui/format';
import { Headline } from '../../ui/headline';
import { HeroChip } from '../../ui/hero';
import { Card, Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { Caption, Heading } from '../../ui/text';
import { useAccountId, useMay } from '../account/use-account';
import { Loaded } from '../connection/loaded';
import { OfflineNotice } from '../connection/notices';

function useRewards() {
  return useQuery(
    useApi().rewards.get.queryOptions({
      input: { accountId: useAccountId() },
      enabled: useMay('view_all'),
    }),
  );
}

export function RewardsChip() {
  const { t } = useTranslation();
  const format = useFormat();
  const { data, isEnabled } = useRewards();
  if (!data || !isEnabled) return null;
  const label = t('rewards.thisMonth', {
    cents: data.months.at(-1)?.cents ?? 0,
    rate: format.percent(data.rate),
  });
  return <HeroChip icon="rewards" label={label} onPress={() => router.push('/rewards')} />;
}

export function RewardsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useRewards();
  return (
    <Screen title={t('rewards.title')}>
      <OfflineNotice updatedAt={query.dataUpdatedAt} />
      <Loaded query={query}>
        {({ totalCents, rate, nextPayoutOn, months }) => (
          <>
            <Headline icon="rewards" tone="good" amount={format.money(totalCents)}>
              {t('rewards.toDate')}
            </Headline>
            <Card>
              <Fact
                label={t('rewards.rate')}
                value={t('rewards.aYear', { rate: format.percent(rate) })}
              />
              <Fact label={t('rewards.nextPayout')} value={format.dayOfYear(nextPayoutOn)} />
              <Caption>{t('rewards.note')}</Caption>
            </Card>
            <Heading>{t('rewards.byMonth')}</Heading>
            <Chart months={months} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

/** Bars on their sides, newest first, so that each has room for its month and amount in words. */
function Chart({ months }: Pick<Rewards, 'months'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const most = Math.max(1, ...months.map(({ cents }) => cents));
  return (
    <Card>
      <Column role="list">
        {[...months].reverse().map(({ month, cents }, age) => {
          const name = format.calendarMonth(`${month}-01`);
          return (
            <Column key={month} role="listitem" gap="tight">
              <Fact
                label={age === 0 ? t('rewards.soFar', { month: name }) : name}
                value={format.money(cents)}
              />
              <ProgressBar done={cents} of={most} />
            </Column>
          );
        })}
      </Column>
    </Card>
  );
}
