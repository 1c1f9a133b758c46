import { noticeChannels, type NoticeChannel, type NoticeTopic } from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { useDevice } from '../../device/device';
import { CardList } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Caption, Heading } from '../../ui/text';
import { Loaded } from '../connection/loaded';
import { OfflineNotice, WriteToggle } from '../connection/notices';
import { PushNotice } from './push-notice';

export function ChoicesScreen() {
  const { t } = useTranslation();
  const { push } = useDevice();
  const choices = useQuery(useApi().notifications.choices.queryOptions());
  return (
    <Screen title={t('settings.notifications')}>
      <OfflineNotice />
      <PushNotice />
      <Caption>{t('inbox.always')}</Caption>
      <Loaded query={choices}>
        {({ items }) =>
          noticeChannels.map((channel) => (
            <Fragment key={channel}>
              <Heading>{t(`inbox.channels.${channel}`)}</Heading>
              {channel === 'push' && !push && <Caption>{t('inbox.noPush')}</Caption>}
              <CardList>
                {items.map((item) => (
                  <Choice
                    key={item.topic}
                    topic={item.topic}
                    channel={channel}
                    on={item[channel]}
                  />
                ))}
              </CardList>
            </Fragment>
          ))
        }
      </Loaded>
    </Screen>
  );
}

function Choice({
  topic,
  channel,
  on,
}: {
  topic: NoticeTopic;
  channel: NoticeChannel;
  on: boolean;
}) {
  const { t } = useTranslation();
  const api = useApi();
  const change = useWrite((wanted: boolean) =>
    api.notifications.choose.call({ topic, channel, on: wanted }),
  );
  return <WriteToggle write={change} on={on} title={t(`inbox.topics.${topic}`)} />;
}
