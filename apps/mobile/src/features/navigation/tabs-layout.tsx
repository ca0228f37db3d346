import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from './tab-bar';
import { HasTabBarContext } from '../../ui/layout/screen';

export function TabsLayout(): ReactNode {
  return (
    <HasTabBarContext value>
      <Tabs
        initialRouteName="index"
        backBehavior="initialRoute"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      />
    </HasTabBarContext>
  );
}
