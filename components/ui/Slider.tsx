import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { borderWidths, DISABLED_OPACITY, radii, spacing, TOUCH_TARGET } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useColors } from '@/hooks/useColors';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { clamp, roundToStep } from '@/utils/math';

import { getAdjustableProps } from './adjustableProps';
import { Text } from './Text';

const THUMB_WIDTH = 16;
const DETENT_RADIUS = 5;
const SCREEN_READER_STEP_COUNT = 20;

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** Where the fill starts. Defaults to `min`. */
  origin?: number;
  /** A value that the thumb snaps to, with a haptic tick. */
  detent?: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
  /** Called when a drag or a tap ends. */
  onCommit?: () => void;
  isDisabled?: boolean;
}

/** A row with a label, a horizontal track and the value. */
export function Slider(props: SliderProps): ReactNode {
  const {
    label,
    value,
    min,
    max,
    step,
    origin = min,
    detent,
    formatValue,
    onChange,
    onCommit,
    isDisabled = false,
  } = props;
  const colors = useColors();
  const { haptics } = useServices();
  const [{ width: trackWidth }, handleTrackLayout] = useLayoutSize();
  const getRatio = (target: number): number => (max > min ? clamp((target - min) / (max - min), 0, 1) : 0);
  const toPercentDimension = (ratio: number): DimensionValue => `${ratio * 100}%`;

  function changeValue(target: number): void {
    const nextValue = clamp(roundToStep(target, step), min, max);
    if (nextValue === value) return;
    if (nextValue === detent) haptics.trigger('selection');
    onChange(nextValue);
  }

  function moveThumb({ x }: { x: number }): void {
    const trackX = x - THUMB_WIDTH / 2;
    const isAtDetent =
      detent !== undefined && Math.abs(trackX - getRatio(detent) * trackWidth) <= DETENT_RADIUS;
    changeValue(isAtDetent ? detent : min + (trackX / Math.max(trackWidth, 1)) * (max - min));
  }

  function adjustValue(direction: number): void {
    if (isDisabled) return;
    changeValue(value + direction * Math.max(step, (max - min) / SCREEN_READER_STEP_COUNT));
    onCommit?.();
  }

  const pan = Gesture.Pan()
    .withTestId(`${label} slider`)
    .enabled(!isDisabled)
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onUpdate(moveThumb)
    .onEnd(() => onCommit?.());
  const tap = Gesture.Tap()
    .enabled(!isDisabled)
    .runOnJS(true)
    .onEnd((event) => {
      moveThumb(event);
      onCommit?.();
    });

  return (
    <View style={[styles.row, isDisabled && styles.disabled]}>
      <Text variant="label" style={styles.label} aria-hidden>
        {label}
      </Text>
      <GestureDetector gesture={Gesture.Race(pan, tap)}>
        <View
          style={styles.touchArea}
          aria-disabled={isDisabled}
          {...getAdjustableProps(label, formatValue(value), adjustValue)}
        >
          <View style={[styles.track, { backgroundColor: colors.outline }]} onLayout={handleTrackLayout}>
            <View
              style={[
                styles.fill,
                {
                  backgroundColor: colors.primary,
                  left: toPercentDimension(Math.min(getRatio(origin), getRatio(value))),
                  width: toPercentDimension(Math.abs(getRatio(value) - getRatio(origin))),
                },
              ]}
            />
            <View
              style={[
                styles.thumb,
                {
                  left: toPercentDimension(getRatio(value)),
                  backgroundColor: colors.onPrimary,
                  borderColor: colors.onAccent,
                },
              ]}
            />
          </View>
        </View>
      </GestureDetector>
      <Text variant="label" isTabular style={styles.value} aria-hidden>
        {formatValue(value)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  disabled: { opacity: DISABLED_OPACITY },
  label: { minWidth: 76 },
  value: { minWidth: 66, textAlign: 'right' },
  touchArea: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: THUMB_WIDTH / 2 },
  track: { height: 6, borderRadius: radii.tag, pointerEvents: 'none' },
  fill: { position: 'absolute', height: 6, borderRadius: radii.tag },
  thumb: {
    position: 'absolute',
    top: -9,
    width: THUMB_WIDTH,
    height: 24,
    marginLeft: -THUMB_WIDTH / 2,
    borderWidth: borderWidths.control,
    borderRadius: 4,
  },
});
