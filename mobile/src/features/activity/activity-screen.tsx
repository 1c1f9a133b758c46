import type { Transaction } from '@family/core';
import { LegendList } from '@legendapp/list/react-native';
import { isSameDay } from 'date-fns/isSameDay';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button, IconButton } from '../../ui/button';
import { SearchField } from '../../ui/field';
import { useFormat } from '../../ui/format';
import { CardSlice, Column } from '../../ui/layout';
import { Message, Spinner } from '../../ui/placeholders';
import { TabScreen, TabTitle } from '../../ui/screen';
import { Heading } from '../../ui/text';
import { useRested } from '../../ui/use-rested';
import { AccountTab } from '../account/account-tab';
import { useMay, useMembership } from '../account/use-account';
import { Loaded } from '../connection/loaded';
import { OfflineNotice } from '../connection/notices';
import { FeeTotals } from '../statements/fee-totals';
import { Filters } from './filters';
import { NoActivity } from './no-activity';
import { TransactionRow } from './transaction-row';
import { useActivity, useLoadMore, type Filter } from './use-activity';

export function ActivityScreen() {
  const { t } = useTranslation();
  return (
    <AccountTab title={t('activity.title')}>
      <Activity />
    </AccountTab>
  );
}

function Activity() {
  const { t } = useTranslation();
  const seesAll = useMay('view_all');
  const [chips, setChips] = useState<Filter>({});
  const [typed, setTyped] = useState<string>();
  const filter = { ...chips, search: useRested(typed?.trim() || undefined) };
  const activity = useActivity(filter);
  const rows = useMemo(
    () => byDay(activity.data?.pages.flatMap(({ items }) => items) ?? []),
    [activity.data],
  );
  const loadMore = useLoadMore(activity);

  const nothing = Object.values(filter).some(Boolean) ? (
    <Message icon="search" title={t('activity.noMatch')}>
      <Button
        kind="second"
        label={t('activity.clearFilters')}
        onPress={() => {
          setChips({});
          setTyped(undefined);
        }}
      />
    </Message>
  ) : (
    <NoActivity />
  );
  const more = activity.isFetching ? (
    <Spinner />
  ) : (
    <Button kind="link" label={t('activity.older')} onPress={loadMore} />
  );

  const actions = (
    <>
      {typed === undefined ? (
        <IconButton icon="search" label={t('actions.search')} onPress={() => setTyped('')} />
      ) : (
        <IconButton
          icon="close"
          label={t('activity.closeSearch')}
          onPress={() => setTyped(undefined)}
        />
      )}
      {seesAll && (
        <IconButton
          icon="document"
          label={t('statement.title')}
          onPress={() => router.push('/statements')}
        />
      )}
    </>
  );

  return (
    <TabScreen fixed top={<TabTitle actions={actions}>{t('activity.title')}</TabTitle>}>
      <OfflineNotice updatedAt={activity.dataUpdatedAt} />
      {typed !== undefined && (
        <SearchField
          autoFocus
          label={t('activity.search')}
          maxLength={60}
          value={typed}
          onChangeText={setTyped}
        />
      )}
      {!useMembership()?.simpleView && <Filters filter={chips} onChange={setChips} />}
      <Loaded query={activity}>
        {() =>
          rows.length === 0 ? (
            <ScrollView keyboardShouldPersistTaps="handled">{nothing}</ScrollView>
          ) : (
            <LegendList
              key={JSON.stringify(filter)}
              data={rows}
              keyExtractor={({ transaction }) => transaction.id}
              renderItem={({ item }) => <DayRow {...item} />}
              recycleItems
              keyboardShouldPersistTaps="handled"
              ListHeaderComponent={seesAll ? FeeTotals : undefined}
              onEndReached={loadMore}
              onEndReachedThreshold={1}
              ListFooterComponent={<Column padded>{activity.hasNextPage && more}</Column>}
            />
          )
        }
      </Loaded>
    </TabScreen>
  );
}

/** Marks where each day, in the device's time zone, begins and ends. */
function byDay(transactions: Transaction[]) {
  return transactions.map((transaction, index) => {
    const startsOrEnds = (other?: Transaction) =>
      !other || !isSameDay(other.occurredAt, transaction.occurredAt);
    return {
      transaction,
      first: startsOrEnds(transactions[index - 1]),
      last: startsOrEnds(transactions[index + 1]),
    };
  });
}

function DayRow({ transaction, first, last }: ReturnType<typeof byDay>[number]) {
  const { t } = useTranslation();
  const format = useFormat();
  function nameOf(day: string) {
    if (isToday(day)) return t('activity.today');
    return isYesterday(day) ? t('activity.yesterday') : format.date(day);
  }
  return (
    <>
      {first && (
        <Column padded>
          <Heading>{nameOf(transaction.occurredAt)}</Heading>
        </Column>
      )}
      <CardSlice first={first} last={last}>
        <TransactionRow transaction={transaction} />
      </CardSlice>
    </>
  );
}
