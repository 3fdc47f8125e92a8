import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { NavigationItem } from '@/components/ui/NavigationItem';
import { borderWidths, MAX_CONTENT_WIDTH, TAB_BAR_HEIGHT } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

const TABS = {
  Folders: { label: 'Folders', icon: 'folder' },
  AllVideos: { label: 'All videos', icon: 'play-box-multiple' },
  Favorites: { label: 'Favorites', icon: 'heart' },
  History: { label: 'History', icon: 'history' },
} satisfies Record<string, { label: string; icon: IconName }>;

export type TabName = keyof typeof TABS;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();

  function selectTab({ key, name }: { key: string; name: string }): void {
    // The selected tab's list scrolls to its top on this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      style={[
        styles.bar,
        {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.outline,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <NavigationItem
            key={route.key}
            {...TABS[route.name as TabName]}
            isSelected={state.index === index}
            onPress={() => selectTab(route)}
            style={styles.tab}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: borderWidths.card },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: { flex: 1 },
});
