import { Tabs } from 'expo-router/js-tabs';

import { TabBarCover } from '@/design';
import { useSubscriptionRefresh } from '@/features/account/subscription/useSubscription';
import { useNewEntry } from '@/features/journal/useNewEntry';
import { TAB_BAR_COVER, TabBar } from '@/navigation/TabBar';

export function TabsLayout() {
  const newEntry = useNewEntry();
  useSubscriptionRefresh();
  return (
    <TabBarCover value={TAB_BAR_COVER}>
      <Tabs
        initialRouteName="index"
        backBehavior="initialRoute"
        screenOptions={{ headerShown: false }}
        tabBar={(bar) => <TabBar {...bar} onNew={newEntry} />}
      />
    </TabBarCover>
  );
}
