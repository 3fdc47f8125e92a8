import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { TabBar, type TabName } from '@/components/library/TabBar';

import { AllVideosScreen } from './AllVideosScreen';
import { FavoritesScreen } from './FavoritesScreen';
import { FoldersScreen } from './FoldersScreen';
import { HistoryScreen } from './HistoryScreen';

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Folders" component={FoldersScreen} />
      <Tab.Screen name="AllVideos" component={AllVideosScreen} />
      <Tab.Screen name="Favorites" component={FavoritesScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
    </Tab.Navigator>
  );
}
