import { field, noticeTopics } from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useDevice } from '../../device/device';
import { useInForeground } from '../../ui/use-in-foreground';
import { useSwitchAccount } from '../membership/use-account';

const target = field.group({
  path: field.matching(/^\/(?!\/)/).required(),
  accountId: field.id().optional(),
});

export function useOpenNotification() {
  const switchTo = useSwitchAccount();
  return ({ path, accountId }: { path: string; accountId?: string | null }) => {
    if (accountId) switchTo(accountId);
    if (['/', '/activity', '/card', '/family'].includes(path)) router.dismissTo(path);
    else router.push(path);
  };
}

/** Registers this phone's push token. The query's data says whether pushes are allowed. */
export function usePushRegistration() {
  const { t } = useTranslation();
  const api = useApi();
  const { push } = useDevice();
  return useQuery({
    queryKey: ['push-registered'],
    async queryFn() {
      // Android shows the permission prompt only once a channel exists.
      await push?.nameChannels?.({
        ...Object.fromEntries(noticeTopics.map((topic) => [topic, t(`inbox.topics.${topic}`)])),
        security: t('settings.security'),
      });
      const pushToken = await push?.getToken({ ask: false });
      if (pushToken) await api.notifications.setPushToken.call({ pushToken });
      return Boolean(pushToken);
    },
    // Reruns on each return to the foreground, in case the permission changed meanwhile.
    enabled: useInForeground(),
    staleTime: 0,
    meta: { notPersisted: true, selfTimed: true },
  });
}

export function usePush(): void {
  const { push } = useDevice();
  const open = useEffectEvent(useOpenNotification());
  usePushRegistration();
  useEffect(() => push?.onTap((data) => target.isValidSync(data) && open(data)), [push]);
}
