import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { clamp } from '@/utils/math';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Sets the track's height and colour. */
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ progress, style }: ProgressBarProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.divider }, style]}>
      <View
        style={[styles.fill, { width: `${clamp(progress, 0, 1) * 100}%`, backgroundColor: colors.accent }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, overflow: 'hidden' },
  fill: { height: '100%' },
});
