import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useEditorLayout } from '@/hooks/useEditorLayout';
import { useRecipe } from '@/hooks/useRecipe';
import { getAdjacentBoundaryMs } from '@/lib/editor/frames';
import { getOutputDurationMs, mapSourceToOutputMs } from '@/lib/editor/timeMapping';
import type { EditorStore } from '@/stores/editor/editor';
import { formatPreciseTime, formatTime } from '@/utils/format';

const MAX_FONT_SCALE = 1.2;

/** The playhead's time in the exported video, and that video's length. */
export function OutputTime({ editor }: { editor: EditorStore }): ReactNode {
  const { isNarrow } = useEditorLayout();
  const recipe = useRecipe(editor);
  const positionMs = useSelector(editor.preview.positionMs$);
  // Played backwards, a frame is shown from its end.
  const shownFromMs = recipe.reverse
    ? getAdjacentBoundaryMs(positionMs, 1, editor.mediaInfo.frameRate)
    : positionMs;
  const durationMs = getOutputDurationMs(recipe);

  return (
    <View accessible style={!isNarrow && styles.row}>
      <Text variant="label" isTabular numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatPreciseTime(mapSourceToOutputMs(recipe, shownFromMs))}
      </Text>
      <Text variant="detail" color="textMuted" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
        / {durationMs < 1000 ? formatPreciseTime(durationMs) : formatTime(durationMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
