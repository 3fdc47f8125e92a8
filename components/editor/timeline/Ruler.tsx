import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useColors';
import { getRulerTicks, mapTimeToX, type Viewport } from '@/lib/editor/viewport';
import { formatPreciseTime, formatTime } from '@/utils/format';

import { RULER_HEIGHT } from './metrics';

const LABEL_WIDTH = 72;

export function Ruler({ viewport }: { viewport: Viewport }): ReactNode {
  const colors = useColors();
  const { timesMs, intervalMs } = getRulerTicks(viewport);
  const formatTick = intervalMs < 1000 ? formatPreciseTime : formatTime;

  return (
    <View style={styles.ruler}>
      {timesMs.map((timeMs) => (
        <View key={timeMs} style={[styles.tick, { left: mapTimeToX(viewport, timeMs) - LABEL_WIDTH / 2 }]}>
          <Text variant="caption" color="textMuted" isTabular maxFontSizeMultiplier={1}>
            {formatTick(timeMs)}
          </Text>
          <View style={[styles.mark, { backgroundColor: colors.outline }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { height: RULER_HEIGHT },
  tick: { position: 'absolute', bottom: 1, width: LABEL_WIDTH, alignItems: 'center' },
  mark: { width: 2, height: 4 },
});
