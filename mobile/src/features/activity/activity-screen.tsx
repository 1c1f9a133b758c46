import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button, IconButton } from '../../ui/button';
import { SearchField } from '../../ui/field';
import { Message } from '../../ui/placeholders';
import { TabScreen, TabTitle } from '../../ui/screen';
import { aboveKeyboard } from '../../ui/scrolling';
import { useDebounced } from '../../ui/use-debounced';
import { Loaded } from '../connection/loaded';
import { OfflineNotice } from '../connection/notices';
import { AccountTab } from '../membership/account-tab';
import { useMay, useMembership } from '../membership/use-account';
import { ActivityList } from './activity-list';
import { Filters } from './filters';
import { NoActivity } from './no-activity';
import { useActivity, type Filter } from './use-activity';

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
  const simple = useMembership()?.simpleView;
  const [chips, setChips] = useState<Filter>({});
  const [typed, setTyped] = useState<string>();
  const filter = { ...chips, search: useDebounced(typed?.trim() || undefined) };
  const activity = useActivity(filter);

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
      {!simple && (
        <IconButton
          icon="chart"
          label={t('overview.title')}
          onPress={() => router.push('/overview')}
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
      {!simple && <Filters filter={chips} onChange={setChips} />}
      <Loaded query={activity}>
        {({ pages }) =>
          pages.every(({ items }) => items.length === 0) ? (
            <ScrollView {...aboveKeyboard}>{nothing}</ScrollView>
          ) : (
            <ActivityList
              key={JSON.stringify(filter)}
              activity={activity}
              showsFees={seesAll && !simple}
            />
          )
        }
      </Loaded>
    </TabScreen>
  );
}
