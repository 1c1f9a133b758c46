import { router, type ErrorBoundaryProps } from 'expo-router';
import { atom } from 'jotai';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../api/client';
import { useDevice } from '../../device/device';
import { Button } from '../../ui/button';
import { Message } from '../../ui/placeholders';
import { TabScreen, TabTitle } from '../../ui/screen';

const hasCrashedAtom = atom(false);

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { reportCrash } = useDevice();
  const { queryClient, store, probe } = useClient();

  // The saved cache may be the cause, and would be again at each start. So the first crash drops it, and tries again.
  const recover = useEffectEvent(() => {
    reportCrash?.(error);
    if (store.get(hasCrashedAtom)) return;
    store.set(hasCrashedAtom, true);
    void tryAgain();
  });
  useEffect(() => recover(), []);

  async function tryAgain() {
    // Offline, the cache is all that the other screens have.
    if (await probe())
      void queryClient.resetQueries({ predicate: ({ queryKey: [route] }) => Array.isArray(route) });
    void retry();
  }

  return (
    <TabScreen top={<TabTitle>{t('appName')}</TabTitle>}>
      <Message
        icon="alert"
        tone="trouble"
        title={t('connection.crashed')}
        text={t('connection.crashedText')}
      >
        <Button label={t('actions.tryAgain')} onPress={() => void tryAgain()} />
        <Button kind="link" label={t('home.backHome')} onPress={() => router.dismissTo('/')} />
      </Message>
    </TabScreen>
  );
}
