import { flows, formatWholeMoney, monthsThrough, type Flow, type Overview } from '@family/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../ui/bar-chart';
import { useFormat } from '../../ui/format';
import type { IconName } from '../../ui/icon';
import { Card, CardList } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { SelectField } from '../../ui/select';
import { Caption, Heading, Text } from '../../ui/text';
import { categoryIcons } from '../activity/category-icons';
import { Loaded } from '../connection/loaded';
import { OfflineNotice } from '../connection/notices';
import { openRows, useOverview } from './use-overview';

export function OverviewScreen() {
  const { t } = useTranslation();
  const query = useOverview(useLocalSearchParams<{ month?: string }>().month);
  return (
    <Screen title={t('overview.title')}>
      <OfflineNotice updatedAt={query.dataUpdatedAt} />
      <Loaded query={query}>
        {(overview) => (
          <>
            <MonthField {...overview} />
            <Totals {...overview} />
            <Relatives {...overview} />
            <Categories {...overview} />
            {overview.recent.length > 1 && <RecentMonths {...overview} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function MonthField({ month, firstMonth, currentMonth }: Overview) {
  const { t } = useTranslation();
  const format = useFormat();
  const options = monthsThrough(firstMonth, currentMonth)
    .map((value) => ({ value, label: format.calendarMonth(value) }))
    .reverse();
  return (
    <SelectField
      label={t('activity.month')}
      options={options}
      value={month}
      onChange={(chosen) => router.setParams({ month: chosen })}
    />
  );
}

const icons = { in: 'received', sent: 'send', spent: 'card', saved: 'jar' } as const;

const shownFlows = (cents: Overview['cents']) => flows.filter((flow) => cents[flow] !== null);

function Totals({ month, cents }: Overview) {
  const { t } = useTranslation();
  const largest = Math.max(...flows.map((flow) => cents[flow] ?? 0), 1);
  return (
    <>
      <CardList>
        {shownFlows(cents).map((flow) => (
          <FigureRow
            key={flow}
            icon={icons[flow]}
            title={t(`overview.flows.${flow}`)}
            cents={cents[flow] ?? 0}
            of={largest}
            onPress={() => openRows(month, { flow })}
          />
        ))}
      </CardList>
      <Caption>{t(cents.in === null ? 'overview.aboutOwn' : 'overview.about')}</Caption>
    </>
  );
}

function Relatives({ month, relatives }: Overview) {
  const { t } = useTranslation();
  if (relatives.length === 0) return null;
  const rows = relatives.flatMap((relative) =>
    (
      [
        { ...relative, flow: 'sent', cents: relative.transferCents },
        { ...relative, flow: 'spent', cents: relative.cardCents },
      ] as const
    ).filter(({ cents }) => cents !== 0),
  );
  const largest = Math.max(...rows.map(({ cents }) => cents), 1);
  return (
    <>
      <Heading>{t('overview.byPerson')}</Heading>
      <CardList>
        {rows.map(({ name, nickname, flow, cents, cardCents, transferCents }) => (
          <FigureRow
            key={`${flow} ${name}`}
            icon={icons[flow]}
            title={nickname ?? (name || t('activity.formerMember'))}
            subtitle={[
              t(flow === 'sent' ? 'statement.columns.byTransfer' : 'statement.columns.byCard'),
              cardCents &&
                transferCents &&
                t('overview.inAll', { cents: cardCents + transferCents }),
            ]
              .filter(Boolean)
              .join(' · ')}
            cents={cents}
            of={largest}
            // An erased member has no name. Names are matched without their punctuation, so a dash finds them.
            onPress={() => openRows(month, { flow, relative: name || '-' })}
          />
        ))}
      </CardList>
    </>
  );
}

function Categories({ month, categories }: Overview) {
  const { t } = useTranslation();
  const [largest] = categories;
  if (!largest) return null;
  return (
    <>
      <Heading>{t('overview.byCategory')}</Heading>
      <CardList>
        {categories.map(({ category, cents }) => (
          <FigureRow
            key={category}
            icon={categoryIcons[category]}
            title={t(`categories.${category}`)}
            cents={cents}
            of={largest.cents}
            onPress={() => openRows(month, { flow: 'spent', category })}
          />
        ))}
      </CardList>
    </>
  );
}

interface FigureRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  cents: number;
  /** The amount that fills the bar. */
  of: number;
  onPress: () => void;
}

function FigureRow({ icon, cents, of, ...row }: FigureRowProps) {
  return (
    <ListRow
      {...row}
      badge={{ icon }}
      value={
        <Text kind="strong" figures>
          {useFormat().money(cents)}
        </Text>
      }
      below={<ProgressBar done={cents} of={of} />}
    />
  );
}

function RecentMonths({ recent, month: shown, cents }: Overview) {
  const { t } = useTranslation();
  const format = useFormat();
  const [flow, setFlow] = useState<Flow>(cents.sent === 0 ? 'spent' : 'sent');
  return (
    <>
      <Heading>{t('overview.recent')}</Heading>
      <Segmented
        label={t('overview.recent')}
        options={shownFlows(cents).map((value) => ({ value, label: t(`overview.flows.${value}`) }))}
        value={flow}
        onChange={setFlow}
      />
      <Card>
        <BarChart
          bars={recent.map(({ month, cents: { [flow]: total } }) => ({
            key: month,
            label: format.shortMonth(month),
            figure: formatWholeMoney(total ?? 0, {
              currency: 'USD',
              locale: format.locale,
            }).replace('US$', '$'),
            description: `${format.calendarMonth(month)}: ${format.money(total ?? 0)}`,
            size: total ?? 0,
            chosen: month === shown,
            onPress: () => openRows(month, { flow }),
          }))}
        />
      </Card>
    </>
  );
}
