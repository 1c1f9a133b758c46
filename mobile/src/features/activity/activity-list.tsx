import type { Transaction } from '@family/core';
import { LegendList } from '@legendapp/list/react-native';
import { isSameDay } from 'date-fns/isSameDay';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../ui/button';
import { useFormat } from '../../ui/format';
import { CardSlice, Column } from '../../ui/layout';
import { Spinner } from '../../ui/placeholders';
import { aboveKeyboard } from '../../ui/scrolling';
import { Heading } from '../../ui/text';
import { FeeTotals } from '../documents/fee-totals';
import { TransactionRow } from './transaction-row';
import type { Activity } from './use-activity';

// In a browser the list passes unknown props to a plain <div>, so these are for phones only.
const phoneOnly = Platform.OS !== 'web' && aboveKeyboard;

export function ActivityList({ activity, showsFees }: { activity: Activity; showsFees?: boolean }) {
  const { t } = useTranslation();
  const rows = useMemo(
    () => byDay(activity.data?.pages.flatMap(({ items }) => items) ?? []),
    [activity.data],
  );
  const loadMore = useLoadMore(activity);

  const more = activity.isFetching ? (
    <Spinner />
  ) : (
    <Button kind="link" label={t('activity.older')} onPress={loadMore} />
  );
  return (
    <LegendList
      data={rows}
      keyExtractor={({ transaction }) => transaction.id}
      renderItem={({ item }) => <DayRow {...item} />}
      recycleItems
      {...phoneOnly}
      ListHeaderComponent={showsFees ? FeeTotals : undefined}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      ListFooterComponent={<Column padded>{activity.hasNextPage && more}</Column>}
    />
  );
}

/** Remembers `onEndReached`, which fires only once, in case a refresh interrupts the load. */
function useLoadMore(activity: Activity) {
  const { isFetching, isError, fetchNextPage } = activity;
  const next = activity.data?.pages.at(-1)?.nextCursor;
  const [wanted, setWanted] = useState<typeof next>();
  useEffect(() => {
    if (next && next === wanted && !isFetching && !isError) void fetchNextPage();
  }, [next, wanted, isFetching, isError, fetchNextPage]);
  return () => (isError ? void fetchNextPage({ cancelRefetch: false }) : setWanted(next));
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
