import { Redirect, router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { entryFor, useMe } from '../../api/me';
import { Button } from '../../ui/button';
import { BottomBar, TabBar, tabScreenLayout } from '../../ui/tabs';
import { useRememberAccount } from '../membership/account-screen';
import { useMembership } from '../membership/use-account';

export function TabsLayout() {
  const { t } = useTranslation();
  const entry = entryFor(useMe());
  const simple = useMembership()?.simpleView;
  useRememberAccount();
  if (entry) return <Redirect href={entry} />;

  const tabs = [
    { name: 'index', icon: 'home', label: t('home.title') } as const,
    { name: 'activity', icon: 'activity', label: t('activity.title') } as const,
    { name: 'send', icon: 'send', label: t('send.title') } as const,
    { name: 'card', icon: 'card', label: t('card.title') } as const,
    { name: 'family', icon: 'people', label: t('family.title') } as const,
  ];
  const wayHome = (
    <BottomBar>
      <Button
        kind="second"
        icon="back"
        label={t('home.backHome')}
        onPress={() => router.navigate('/')}
      />
    </BottomBar>
  );
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={tabScreenLayout}
      tabBar={(bar) => (simple ? bar.state.index > 0 && wayHome : <TabBar {...bar} tabs={tabs} />)}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
