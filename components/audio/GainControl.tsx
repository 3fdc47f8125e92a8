import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { getAdjustableProps } from '@/components/ui/adjustableProps';
import { useServices } from '@/contexts/ServicesContext';
import { MAX_GAIN_DB } from '@/lib/audio/equalizerSettings';
import { formatGain } from '@/lib/audio/labels';
import { clamp, roundToStep } from '@/utils/math';

/** Twice as wide as any other step, so that 0 dB is easy to land on. */
const DETENT_RADIUS_DB = 1;
const DRAG_THRESHOLD = 3;

export interface GainProps {
  label: string;
  gainDb: number;
  onChange: (gainDb: number) => void;
  /** Called when a drag, a reset or a screen-reader step ends. */
  onCommit?: () => void;
}

interface GainControlProps extends GainProps {
  pixelsPerDb: number;
  /** Also lets a drag to the right raise the gain. */
  isHorizontalDragEnabled?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The behaviour of the band sliders and the knobs: drag in whole decibels, or double tap to reset. */
export function GainControl(props: GainControlProps): ReactNode {
  const { label, gainDb, pixelsPerDb, isHorizontalDragEnabled, onChange, onCommit, style, children } = props;
  const { haptics } = useServices();
  const dragStartDb = useSharedValue(0);

  function changeGain(targetDb: number): void {
    const nextDb = clamp(roundToStep(targetDb, 1), -MAX_GAIN_DB, MAX_GAIN_DB);
    if (nextDb === gainDb) return;
    const hasMetDetent = nextDb === 0 || nextDb * gainDb < 0;
    if (hasMetDetent) haptics.trigger('selection');
    onChange(nextDb);
  }

  function commitGain(targetDb: number): void {
    changeGain(targetDb);
    onCommit?.();
  }

  const pan = Gesture.Pan()
    .withTestId(`${label} drag`)
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD)
    .onStart(() => dragStartDb.set(gainDb))
    .onUpdate(({ translationX, translationY }) => {
      const distance = (isHorizontalDragEnabled ? translationX : 0) - translationY;
      const targetDb = dragStartDb.get() + distance / pixelsPerDb;
      changeGain(Math.abs(targetDb) < DETENT_RADIUS_DB ? 0 : targetDb);
    })
    .onEnd(() => onCommit?.());
  const doubleTap = Gesture.Tap()
    .withTestId(`${label} reset`)
    .runOnJS(true)
    .numberOfTaps(2)
    .onEnd(() => commitGain(0));

  return (
    <GestureDetector gesture={Gesture.Race(pan, doubleTap)}>
      <View
        collapsable={false}
        style={style}
        {...getAdjustableProps(label, formatGain(gainDb), (direction) => commitGain(gainDb + direction))}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
