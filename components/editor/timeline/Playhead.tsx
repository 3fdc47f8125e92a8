import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAdjustableProps } from '@/components/ui/adjustableProps';
import { radii } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { getSpanMs, mapTimeToX, type Viewport } from '@/lib/editor/viewport';
import type { Preview } from '@/stores/editor/preview';
import { formatPreciseTime } from '@/utils/format';

import { RULER_HEIGHT } from './metrics';

const LINE_WIDTH = 5;
const SCREEN_READER_STEP_COUNT = 20;

/** Covers the track, which makes the whole track a slider for a screen reader. */
export function Playhead({ preview, viewport }: { preview: Preview; viewport: Viewport }): ReactNode {
  const colors = useColors();
  const positionMs = useSelector(preview.positionMs$);
  const x = mapTimeToX(viewport, positionMs);
  const stepMs = getSpanMs(viewport) / SCREEN_READER_STEP_COUNT;

  return (
    <View
      style={StyleSheet.absoluteFill}
      {...getAdjustableProps('Playhead', formatPreciseTime(positionMs), (direction) =>
        preview.showFrame(positionMs + direction * stepMs),
      )}
    >
      {x > -1 && x < viewport.width + 1 && (
        <View
          style={[
            styles.line,
            {
              backgroundColor: colors.onPrimary,
              borderColor: colors.backdrop,
              transform: [{ translateX: x }],
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: RULER_HEIGHT - 6,
    bottom: -2,
    left: -LINE_WIDTH / 2,
    width: LINE_WIDTH,
    borderWidth: 0.5,
    borderRadius: radii.tag,
    pointerEvents: 'none',
  },
});
