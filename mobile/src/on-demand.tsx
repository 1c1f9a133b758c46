import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Offline } from './api/failures';
import { Loaded } from './features/connection/loaded';
import type * as LaterScreens from './later-screens';
import { codeOnDemand } from './ui/code-on-demand';
import { Screen, TabScreen, TabTitle } from './ui/screen';

export const laterScreens = codeOnDemand(() => import('./later-screens'));

/** A route's component, for a screen in `later-screens.ts`. */
export const onDemand = (name: keyof typeof LaterScreens) =>
  function ScreenOnDemand() {
    const { t } = useTranslation();
    const { code, hasFailed } = laterScreens.useCode();
    const Wanted = code?.[name];
    if (Wanted) return <Wanted />;

    const waiting = (
      <Loaded
        query={{
          data: undefined,
          error: hasFailed && new Offline(),
          isFetching: false,
          refetch: laterScreens.load,
        }}
      />
    );
    return router.canDismiss() ? (
      <Screen title={t('appName')}>{waiting}</Screen>
    ) : (
      <TabScreen top={<TabTitle>{t('appName')}</TabTitle>}>{waiting}</TabScreen>
    );
  };
