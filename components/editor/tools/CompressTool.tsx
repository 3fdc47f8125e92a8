import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OutputPresets } from '@/components/export/OutputPresets';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useRecipe } from '@/hooks/useRecipe';
import { estimateOutput } from '@/lib/export/estimate';
import type { EditorStore } from '@/stores/editor/editor';
import { formatSize } from '@/utils/format';

export function CompressTool({ editor }: { editor: EditorStore }): ReactNode {
  const { mediaInfo } = editor;
  const recipe = useRecipe(editor);
  const { estimatedBytes, width, height } = estimateOutput(recipe, mediaInfo);
  const sourceText = formatSize(mediaInfo.sizeBytes);
  const estimateText = formatSize(estimatedBytes);

  return (
    <View style={styles.tool}>
      <View
        accessible
        aria-label={`From ${sourceText} to about ${estimateText}, as an MP4 of ${width} by ${height}`}
        aria-live="polite"
        style={styles.summary}
      >
        <Text variant="title" isTabular>
          {sourceText}
        </Text>
        <Icon name="arrow-right" size={16} color="textMuted" />
        <Text variant="title" color="accent" isTabular>
          {estimateText}
        </Text>
        <Text variant="detail" color="textMuted" isTabular style={styles.format}>
          MP4 · {width} × {height}
        </Text>
      </View>
      <OutputPresets recipe={recipe} mediaInfo={mediaInfo} onChange={editor.applyChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  tool: { gap: spacing.sm },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  format: { flexGrow: 1, textAlign: 'right' },
});
