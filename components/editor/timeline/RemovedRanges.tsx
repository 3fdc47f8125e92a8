import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';
import { useRecipe } from '@/hooks/useRecipe';
import { mapTimeToX, type Viewport } from '@/lib/editor/viewport';
import type { TimeRange } from '@/lib/media/types';
import type { EditorCore } from '@/stores/editor/types';
import { clamp } from '@/utils/math';

const HATCH_SIZE = 12;
const HATCH_PATH = 'M-3 3L3 -3M0 12L12 0M9 15L15 9';
const HATCH_WIDTH = 3;
const MIN_RANGE_WIDTH = 1;

/** One path for all ranges, because a film can have hundreds of cuts. */
function getRangesPath(ranges: TimeRange[], viewport: Viewport, height: number): string {
  const getX = (timeMs: number): number => clamp(mapTimeToX(viewport, timeMs), 0, viewport.width);
  return ranges
    .filter(({ startMs, endMs }) => endMs > viewport.startMs && startMs < viewport.endMs)
    .map(({ startMs, endMs }) => {
      const left = getX(startMs);
      return `M${left} 0H${Math.max(getX(endMs), left + MIN_RANGE_WIDTH)}V${height}H${left}z`;
    })
    .join('');
}

interface RemovedRangesProps {
  editor: EditorCore;
  viewport: Viewport;
  height: number;
}

/** Dims what the trim removes and hatches the cuts. */
export function RemovedRanges({ editor, viewport, height }: RemovedRangesProps): ReactNode {
  const colors = useColors();
  const { trimStartMs, trimEndMs, cutRanges } = useRecipe(editor);
  const trimmedRanges = [
    { startMs: 0, endMs: trimStartMs },
    { startMs: trimEndMs, endMs: Math.round(editor.mediaInfo.durationMs) },
  ].filter(({ startMs, endMs }) => endMs > startMs);
  const cutsPath = getRangesPath(cutRanges, viewport, height);

  return (
    <Svg width={viewport.width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id="cutHatch" width={HATCH_SIZE} height={HATCH_SIZE} patternUnits="userSpaceOnUse">
          <Path d={HATCH_PATH} stroke={colors.error} strokeWidth={HATCH_WIDTH} />
        </Pattern>
      </Defs>
      <Path d={cutsPath} fill={colors.overlay} />
      <Path d={cutsPath} fill="url(#cutHatch)" />
      <Path d={getRangesPath(trimmedRanges, viewport, height)} fill={colors.overlay} />
    </Svg>
  );
}
