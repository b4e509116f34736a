import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBar, type TabDefinition } from '../../../components/ui/TabBar';
import { commonText } from '../../../i18n/common';

const { tabs } = commonText;

const TABS: readonly TabDefinition[] = [
  { name: 'index', label: tabs.home, icon: 'home-outline', activeIcon: 'home' },
  { name: 'q-list', label: tabs.qList, icon: 'bookmark-outline', activeIcon: 'bookmark' },
  { name: 'history', label: tabs.history, icon: 'time-outline', activeIcon: 'time' },
  { name: 'market', label: tabs.market, icon: 'stats-chart-outline', activeIcon: 'stats-chart' },
  { name: 'settings', label: tabs.settings, icon: 'settings-outline', activeIcon: 'settings' },
];

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar tabs={TABS} {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
