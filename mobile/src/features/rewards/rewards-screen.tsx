import type { Rewards } from '@family/core';
import { useTranslation } from 'react-i18next';
import { Fact } from '../../ui/facts';
import { useFormat } from '../../ui/format';
import { Headline } from '../../ui/headline';
import { Card, Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { Caption, Heading } from '../../ui/text';
import { Loaded } from '../connection/loaded';
import { OfflineNotice } from '../connection/notices';
import { useRewards } from './use-rewards';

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

/** A bar chart, newest month first. The bars are horizontal, to leave room for labels. */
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
