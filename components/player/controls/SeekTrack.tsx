import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAdjustableProps } from '@/components/ui/adjustableProps';
import { borderWidths, radii, TOUCH_TARGET } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { useColors } from '@/hooks/useColors';
import { SKIP_MS } from '@/lib/player/gestures';
import { formatTime } from '@/utils/format';

const TRACK_HEIGHT = 8;
const THUMB_SIZE = { width: 14, height: 26 };
const MIN_LOOP_WIDTH = 2;

interface SeekTrackProps {
  width: number;
  /** Shown in place of the playback position during a drag. */
  dragPositionMs: number | null;
}

/** The part of the seek bar that follows the position. */
export function SeekTrack({ width, dragPositionMs }: SeekTrackProps): ReactNode {
  const colors = useColors();
  const { abRepeat, loader, transport } = useStores().playback;
  const durationMs = useSelector(loader.durationMs$);
  const range = useSelector(abRepeat.getRange);
  const getX = (timeMs: number): number => Math.round(Math.min(timeMs / Math.max(durationMs, 1), 1) * width);
  const thumbX = useSelector(() => getX(dragPositionMs ?? transport.positionMs$.get()));
  const valueText = useSelector(
    () => `${formatTime(transport.positionMs$.get())} of ${formatTime(durationMs)}`,
  );

  return (
    <View
      style={styles.container}
      {...getAdjustableProps('Seek bar', valueText, (direction) => transport.seekBy(direction * SKIP_MS))}
    >
      <View style={[styles.bar, styles.track, { backgroundColor: colors.text }]} />
      <View style={[styles.bar, { width: thumbX, backgroundColor: colors.primary }]} />
      {range && (
        <View
          style={[
            styles.bar,
            {
              left: getX(range.startMs),
              width: Math.max(getX(range.endMs) - getX(range.startMs), MIN_LOOP_WIDTH),
              backgroundColor: colors.accent,
            },
          ]}
        />
      )}
      <View
        style={[
          styles.thumb,
          { backgroundColor: colors.onPrimary, borderColor: colors.onAccent },
          { transform: [{ translateX: thumbX - THUMB_SIZE.width / 2 }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: TOUCH_TARGET, justifyContent: 'center' },
  bar: { position: 'absolute', left: 0, height: TRACK_HEIGHT, borderRadius: radii.tag },
  track: { right: 0, opacity: 0.36 },
  thumb: { ...THUMB_SIZE, borderWidth: borderWidths.control, borderRadius: 4 },
});
