import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useEditorLayout } from '@/hooks/useEditorLayout';
import { useRecipe } from '@/hooks/useRecipe';
import { getOutputDurationMs, mapSourceToOutputMs } from '@/lib/editor/timeMapping';
import type { EditorStore } from '@/stores/editor/editor';
import { formatPreciseTime, formatTime } from '@/utils/format';

const MAX_FONT_SCALE = 1.2;

/** The playhead's time in the exported video, and that video's length. */
export function OutputTime({ editor }: { editor: EditorStore }): ReactNode {
  const { isNarrow } = useEditorLayout();
  const recipe = useRecipe(editor);
  const positionMs = useSelector(editor.preview.positionMs$);

  return (
    <View accessible style={!isNarrow && styles.row}>
      <Text variant="label" isTabular numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatPreciseTime(mapSourceToOutputMs(recipe, positionMs))}
      </Text>
      <Text variant="detail" color="textMuted" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
        / {formatTime(getOutputDurationMs(recipe))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
