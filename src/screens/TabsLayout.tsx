import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/TabBar';
import { useSelectedCamera } from '@/hooks/use-selected-camera';

export const TabsLayout = () => {
  const camera = useSelectedCamera();
  if (!camera) return <Redirect href="/welcome" />;
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
};
