import { categories, flows, type Flow, type Overview } from '@family/core';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Fact } from '../../ui/facts';
import { useFormat } from '../../ui/format';
import { Message } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { Caption } from '../../ui/text';
import { ActivityList } from '../activity/activity-list';
import { useActivity } from '../activity/use-activity';
import { Loaded } from '../connection/loaded';
import { useOverview, type Figure } from './use-overview';

/** The rows of Activity that add up to one figure of the overview. */
export function RowsScreen() {
  const { t } = useTranslation();
  const { month, relative, ...linked } = useLocalSearchParams<{
    month?: string;
    flow?: string;
    relative?: string;
    category?: string;
  }>();
  const flow = flows.find((each) => each === linked.flow) ?? 'spent';
  return (
    <Screen fixed title={t(`overview.flows.${flow}`)}>
      <Loaded query={useOverview(month)}>
        {(overview) => (
          <Rows
            overview={overview}
            flow={flow}
            relative={relative || undefined}
            category={categories.find((each) => each === linked.category)}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function Rows({ overview, ...figure }: Figure & { overview: Overview; flow: Flow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { month, from, before, relatives } = overview;
  const activity = useActivity({ behind: { ...figure, from, before } });
  const relative = relatives.find(({ name }) => (name || '-') === figure.relative);
  const { flow, category } = figure;
  let cents = overview.cents[flow] ?? undefined;
  if (figure.relative) cents = relative?.[flow === 'sent' ? 'transferCents' : 'cardCents'];
  if (category) cents = overview.categories.find((each) => each.category === category)?.cents;
  const label = [
    category && t(`categories.${category}`),
    relative?.nickname ?? figure.relative,
    format.calendarMonth(month),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      <Fact strong label={label} value={format.money(cents ?? 0)} />
      {relative && figure.flow === 'sent' && <Caption>{t('overview.withoutFees')}</Caption>}
      <Loaded query={activity}>
        {({ pages }) =>
          pages[0]?.items.length ? (
            <ActivityList activity={activity} />
          ) : (
            <Message icon="activity" title={t('overview.nothing')} />
          )
        }
      </Loaded>
    </>
  );
}
