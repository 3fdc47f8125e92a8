import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PositionLabel } from '@/components/player/controls/PositionLabel';
import { SeekBar } from '@/components/player/controls/SeekBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { usePlayButton } from '@/hooks/usePlayButton';
import type { TimeRange } from '@/lib/media/types';
import { getLoopRange, type MarkerProblem, type Markers } from '@/lib/player/abRepeat';
import { formatPreciseTime } from '@/utils/format';

import { MarkerRow } from './MarkerRow';

const PROBLEM_TEXTS: Record<MarkerProblem, string> = {
  start_missing: 'Set A first, where the repeat starts.',
  start_near_video_end: 'A must be at least 1 second before the end.',
  start_too_late: 'A must be at least 1 second before B.',
  end_too_early: 'B must be at least 1 second after A.',
};

function getHint({ startMs, endMs }: Markers, isSuspended: boolean): string {
  if (startMs === null) return 'Go to where the repeat starts, then set A.';
  if (endMs === null) return 'Now go to where it ends, then set B.';
  if (isSuspended) return 'On hold: the sleep timer waits for the end of the video.';
  return `Repeating ${formatPreciseTime(endMs - startMs)}. Drag a marker to move it.`;
}

export function AbRepeatPanel({ onEdit }: { onEdit: (range: TimeRange) => void }): ReactNode {
  const { abRepeat, sleepTimer } = useStores().playback;
  const markers = useSelector(abRepeat.markers$);
  const problem = useSelector(abRepeat.problem$);
  const isSuspended = useSelector(() => sleepTimer.choice$.get() === 'endOfVideo');
  const playButton = usePlayButton();
  const range = getLoopRange(markers);

  return (
    <View style={styles.panel}>
      <View style={styles.message}>
        {problem ? (
          <Notice tone="error" text={PROBLEM_TEXTS[problem]} />
        ) : (
          <Text variant="detail" color="textMuted" isTabular>
            {getHint(markers, isSuspended)}
          </Text>
        )}
      </View>
      <View style={styles.timeline}>
        <IconButton {...playButton} variant="outlined" />
        <SeekBar hasPreview={false} style={styles.grow} />
        <PositionLabel />
      </View>
      <MarkerRow name="A" />
      <MarkerRow name="B" />
      <View style={styles.actions}>
        <Button
          label="Clear"
          variant="secondary"
          isCompact
          isDisabled={markers.startMs === null}
          onPress={abRepeat.clear}
        />
        <Button
          label="Edit this part"
          icon="content-cut"
          variant={range ? 'primary' : 'secondary'}
          isCompact
          isDisabled={!range}
          onPress={() => range && onEdit(range)}
          style={styles.grow}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  message: { minHeight: 38 },
  timeline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  actions: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.xs },
  grow: { flex: 1 },
});
