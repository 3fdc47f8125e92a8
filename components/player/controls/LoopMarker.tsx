import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import Svg, { Polygon } from 'react-native-svg';

import { getAdjustableProps } from '@/components/ui/adjustableProps';
import { Text } from '@/components/ui/Text';
import { TOUCH_TARGET } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { useColors } from '@/hooks/useColors';
import type { MarkerName } from '@/lib/player/abRepeat';
import { formatTime } from '@/utils/format';

const FLAG_WIDTH = 20;
const FLAG_HEIGHT = 26;
const FLAG_POINTS = { A: '0,0 20,0 20,26 13,18 0,18', B: '0,0 20,0 20,18 7,18 0,26' };
const SCREEN_READER_STEP_MS = 1_000;
/** Keeps the touch target above the seek bar's track. */
const BOTTOM_OFFSET = TOUCH_TARGET / 2 + 5;

interface LoopMarkerProps {
  name: MarkerName;
  positionMs: number;
  durationMs: number;
  trackWidth: number;
  /** Receives the marker's position during a drag, and null after it. */
  onDrag: (positionMs: number | null) => void;
}

/** A's flag points left and B's points right, so they never overlap however short the loop is. */
export function LoopMarker({ name, positionMs, durationMs, trackWidth, onDrag }: LoopMarkerProps): ReactNode {
  const colors = useColors();
  const { abRepeat } = useStores().playback;
  const dragStartMs = useSharedValue(0);
  const isStart = name === 'A';

  const drag = Gesture.Pan()
    .withTestId(`marker ${name}`)
    .runOnJS(true)
    .activeOffsetX([-2, 2])
    .onStart(() => dragStartMs.set(positionMs))
    .onUpdate(({ translationX }) =>
      onDrag(abRepeat.dragMarker(name, dragStartMs.get() + (translationX / trackWidth) * durationMs)),
    )
    .onEnd(() => onDrag(null));

  return (
    <GestureDetector gesture={drag}>
      <View
        style={[
          styles.target,
          isStart && styles.startTarget,
          { left: (positionMs / durationMs) * trackWidth - (isStart ? TOUCH_TARGET : 0) },
        ]}
        {...getAdjustableProps(`Marker ${name}`, formatTime(positionMs), (direction) =>
          abRepeat.nudgeMarker(name, direction * SCREEN_READER_STEP_MS),
        )}
      >
        <View style={styles.flag}>
          <Svg width={FLAG_WIDTH} height={FLAG_HEIGHT} style={StyleSheet.absoluteFill}>
            <Polygon points={FLAG_POINTS[name]} fill={colors.accent} />
          </Svg>
          <Text variant="section" color="onAccent" allowFontScaling={false} style={styles.letter}>
            {name}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    bottom: BOTTOM_OFFSET,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    justifyContent: 'flex-end',
  },
  startTarget: { alignItems: 'flex-end' },
  flag: { width: FLAG_WIDTH, height: FLAG_HEIGHT, pointerEvents: 'none' },
  letter: { marginTop: 1, letterSpacing: 0, textAlign: 'center' },
});
