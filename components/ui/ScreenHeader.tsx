import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  /** Follows the title, or replaces it. */
  children?: ReactNode;
}

/** The header of a screen that Back leaves. */
export function ScreenHeader({ title, children }: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
      {title !== undefined && (
        <Text variant="sheetTitle" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
  },
  title: { flex: 1 },
});
