import { Tabs } from 'expo-router/js-tabs';

import { TabBarCover } from '@/design';
import { useTemplateOnDrafts } from '@/features/drafts/useTemplateOnDrafts';
import { useNewEntry } from '@/features/editor/useNewEntry';
import { useSubscriptionRefresh } from '@/features/subscription/useSubscription';
import { TAB_BAR_COVER, TabBar } from '@/navigation/TabBar';

export function TabsLayout() {
  const newEntry = useNewEntry();
  useSubscriptionRefresh();
  useTemplateOnDrafts();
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
