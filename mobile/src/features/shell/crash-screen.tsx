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

export const AppCrashScreen = (props: ErrorBoundaryProps) => <CrashScreen {...props} isWholeApp />;

export function CrashScreen({
  error,
  retry,
  isWholeApp = false,
}: ErrorBoundaryProps & { isWholeApp?: boolean }) {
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
      void queryClient.resetQueries({
        // Dropping who the person is would close every screen.
        predicate: ({ queryKey: [route] }) =>
          Array.isArray(route) && (isWholeApp || route[0] !== 'identity'),
      });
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
        {!isWholeApp && (
          <>
            {router.canDismiss() && (
              <Button
                kind="link"
                label={t('home.backHome')}
                onPress={() => router.dismissTo('/')}
              />
            )}
            <Button
              kind="link"
              label={t('settings.title')}
              onPress={() => router.push('/settings')}
            />
          </>
        )}
      </Message>
    </TabScreen>
  );
}
