import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

/** Replaces the library's handle, which screen readers announce as a slider that does nothing. */
export function SheetHandle(): ReactNode {
  const colors = useColors();
  return (
    <View collapsable={false} style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: colors.outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { alignItems: 'center', paddingTop: 14, paddingBottom: spacing.xs },
  indicator: { width: 40, height: 4, borderRadius: 2 },
});
