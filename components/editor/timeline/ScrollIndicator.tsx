import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { getSpanMs, type Viewport } from '@/lib/editor/viewport';

const MIN_THUMB_WIDTH = 16;

/** Shows which part of the video a zoomed timeline is on. */
export function ScrollIndicator({
  viewport,
  durationMs,
}: {
  viewport: Viewport;
  durationMs: number;
}): ReactNode {
  const colors = useColors();
  const hiddenMs = durationMs - getSpanMs(viewport);
  if (hiddenMs < 1) return null;
  const width = Math.max((getSpanMs(viewport) / durationMs) * viewport.width, MIN_THUMB_WIDTH);
  const left = (viewport.startMs / hiddenMs) * (viewport.width - width);

  return (
    <View style={[styles.track, { backgroundColor: colors.divider }]}>
      <View style={[styles.thumb, { left, width, backgroundColor: colors.textMuted }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', left: 0, right: 0, bottom: -spacing.sm, borderRadius: radii.tag },
  thumb: { height: 3, borderRadius: radii.tag },
});
