import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useEditorLayout } from '@/hooks/useEditorLayout';
import { isCropTool } from '@/lib/editor/tools';
import { estimateOutput } from '@/lib/export/estimate';
import type { EditorStore } from '@/stores/editor/editor';
import { formatSize } from '@/utils/format';

import { OutputTime } from './OutputTime';
import { ResetButton } from './ResetButton';

export function Transport({ editor }: { editor: EditorStore }): ReactNode {
  const { preview, recipe$, mediaInfo } = editor;
  const { isNarrow } = useEditorLayout();
  const isPlaying = useSelector(preview.isPlaying$);
  const sizeText = useSelector(() => formatSize(estimateOutput(recipe$.get(), mediaInfo).estimatedBytes));
  // On the picture, Reset would cover the crop frame's handles.
  const showsReset = useSelector(
    () => isCropTool(editor.tool$.get()) && editor.hasToolChanges(editor.tool$.get()),
  );

  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <OutputTime editor={editor} />
      </View>
      <IconButton icon="skip-previous" label="Go to start" onPress={() => preview.skipTo('start')} />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        variant="outlined"
        onPress={preview.togglePlayback}
      />
      <IconButton icon="skip-next" label="Go to end" onPress={() => preview.skipTo('end')} />
      <View style={[styles.side, styles.end]}>
        {showsReset ? (
          <ResetButton editor={editor} />
        ) : (
          <Text variant="detail" color="textMuted" isTabular maxFontSizeMultiplier={1.2} style={styles.size}>
            {`About${isNarrow ? '\n' : ' '}${sizeText}`}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  side: { flex: 1 },
  end: { alignItems: 'flex-end' },
  size: { textAlign: 'right' },
});
