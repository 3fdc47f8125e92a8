import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useColors } from '@/hooks/useColors';
import { clamp } from '@/utils/math';

interface SheetBackdropProps {
  /** From -1 when the sheet is closed to 0 when it is open. */
  sheetIndex: SharedValue<number>;
  isDimmed: boolean;
  onPress: () => void;
}

/** A `Pressable`, because a screen reader cannot activate the tap gesture of the library's backdrop. */
export function SheetBackdrop({ sheetIndex, isDimmed, onPress }: SheetBackdropProps): ReactNode {
  const colors = useColors();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: clamp(sheetIndex.get() + 1, 0, 1) }));
  return (
    <Pressable role="button" aria-label="Close" onPress={onPress} style={StyleSheet.absoluteFill}>
      {isDimmed && (
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, opacityStyle]}
        />
      )}
    </Pressable>
  );
}
