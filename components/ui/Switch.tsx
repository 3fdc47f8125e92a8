import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { borderWidths, durationsMs, radii, spacing, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { RowLabels } from './RowLabels';
import { Touchable, type TouchableProps } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchProps extends Pick<TouchableProps, 'style'> {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** Shows only the track. `label` is still read by screen readers. */
  isLabelHidden?: boolean;
  isDisabled?: boolean;
}

/** A row whose whole width toggles the value. */
export function Switch({
  label,
  detail,
  value,
  onChange,
  isLabelHidden,
  isDisabled,
  style,
}: SwitchProps): ReactNode {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.press }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      disabled={isDisabled}
      hasHaptics
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      {!isLabelHidden && <RowLabels label={label} detail={detail} />}
      <View
        style={[
          styles.track,
          { borderColor: colors.outline, backgroundColor: value ? colors.primary : colors.surfaceVariant },
        ]}
      >
        <Animated.View
          style={[styles.thumb, { backgroundColor: value ? colors.onPrimary : colors.textMuted }, thumbStyle]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: {
    width: 50,
    height: 30,
    padding: 3,
    borderWidth: borderWidths.control,
    borderRadius: radii.control,
  },
  thumb: { width: 20, height: 20, borderRadius: 3 },
});
