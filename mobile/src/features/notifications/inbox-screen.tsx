import { describeNotice, topicOfNotice, type Notification } from '@family/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import { useFormat } from '../../ui/format';
import { CardList, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Message } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { Caption, Text } from '../../ui/text';
import { Loaded } from '../connection/loaded';
import { OfflineNotice } from '../connection/notices';
import { PushNotice } from './push-notice';
import { useOpenNotification } from './use-push';

export function InboxScreen() {
  const { t } = useTranslation();
  const { notifications } = useApi();
  const inbox = useInfiniteQuery(
    notifications.list.infiniteOptions({
      input: (cursor: string | null) => ({ cursor: cursor ?? undefined }),
      initialPageParam: null,
      getNextPageParam: ({ nextCursor }) => nextCursor,
    }),
  );
  const items = inbox.data?.pages.flatMap((page) => page.items) ?? [];

  const markRead = useEffectEvent(
    useWrite((id: number) => notifications.markRead.call({ through: String(id) })).run,
  );
  const newestUnread = items.find(({ read }) => !read)?.id;
  useEffect(() => {
    if (newestUnread) markRead(newestUnread);
  }, [newestUnread]);

  return (
    <Screen title={t('inbox.title')}>
      <OfflineNotice updatedAt={inbox.dataUpdatedAt} />
      <PushNotice />
      <Loaded query={inbox}>
        {() =>
          items.length === 0 && (
            <Message icon="bell" title={t('inbox.empty')} text={t('inbox.emptyText')} />
          )
        }
      </Loaded>
      <CardList>
        {items.map((notification) => (
          <NotificationRow key={notification.id} notification={notification} />
        ))}
      </CardList>
      {inbox.hasNextPage && (
        <Button
          kind="link"
          label={t('activity.older')}
          busy={inbox.isFetchingNextPage}
          onPress={() => void inbox.fetchNextPage()}
        />
      )}
    </Screen>
  );
}

const badges = {
  money: { icon: 'received', tone: 'good' },
  transfers: { icon: 'send', tone: 'notice' },
  purchases: { icon: 'purchase' },
  family: { icon: 'people', tone: 'notice' },
  identity: { icon: 'idCard' },
  security: { icon: 'shield' },
} as const;

function NotificationRow({ notification }: { notification: Notification }) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenNotification();
  // Opening the inbox marks everything as read, but the "New" label stays for this visit.
  const [isNew] = useState(!notification.read);
  const { subject, text } = describeNotice(t, notification);
  return (
    <ListRow
      badge={badges[topicOfNotice(notification.kind)]}
      title={subject}
      subtitle={text}
      below={
        <Row spread>
          <Caption>{format.moment(notification.createdAt)}</Caption>
          {isNew && (
            <Text kind="label" colour="brand">
              {t('inbox.new')}
            </Text>
          )}
        </Row>
      }
      onPress={() => open(notification)}
    />
  );
}
