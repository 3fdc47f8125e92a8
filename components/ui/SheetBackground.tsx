import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, radii } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

/** Replaces the library's background, which screen readers announce as a slider that does nothing. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[style, styles.background, { backgroundColor: colors.surface, borderColor: colors.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopWidth: borderWidths.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
});
