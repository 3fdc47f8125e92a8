import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { LibraryNotices } from './LibraryNotices';

export function TabScreen({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  return (
    <Screen>
      <View style={styles.header}>
        <Text
          variant="screenTitle"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={[styles.title, isNarrow && styles.narrowTitle]}
        >
          {title}
        </Text>
        <IconButton icon="magnify" label="Search" onPress={() => navigation.navigate('Search')} />
        <IconButton
          icon="movie-edit-outline"
          label="Projects"
          onPress={() => navigation.navigate('Projects')}
        />
        <IconButton icon="cog-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
      </View>
      <LibraryNotices />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: 6,
  },
  title: { flex: 1 },
  narrowTitle: { fontSize: 24 },
});
