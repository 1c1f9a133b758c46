import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { TabBar, tabScreenLayout } from '../../ui/navigation';
import { useMe } from '../account/me';

export function TabsLayout() {
  const { t } = useTranslation();
  if (useMe().kycState === 'none') return <Redirect href="/onboarding/details" />;

  const tabs = [
    { name: 'index', icon: 'home', label: t('home.title') } as const,
    { name: 'activity', icon: 'activity', label: t('activity.title') } as const,
    { name: 'send', icon: 'send', label: t('send.title') } as const,
  ];
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={tabScreenLayout}
      tabBar={(bar) => <TabBar {...bar} tabs={tabs} />}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
