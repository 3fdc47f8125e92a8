import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { useEditorLayout } from '@/hooks/useEditorLayout';
import { getSpanMs, HOUR_MS } from '@/lib/editor/viewport';
import type { EditorStore } from '@/stores/editor/editor';

import { CutList } from './CutList';
import { EdgeField } from './EdgeField';

/** A new cut is this share of the visible timeline, so that both handles can be grabbed at any zoom. */
const NEW_CUT_RATIO = 0.12;

export function TrimTool({ editor }: { editor: EditorStore }): ReactNode {
  const { notifications } = useStores();
  const { isNarrow } = useEditorLayout();
  const cutCount = useSelector(() => editor.recipe$.get().cutRanges.length);
  const hasWideChips = editor.mediaInfo.durationMs >= HOUR_MS;
  const hasRoomForLabel = cutCount <= (isNarrow || hasWideChips ? 0 : 1);

  function addCut(): void {
    const isAdded = editor.ranges.addCut(getSpanMs(editor.timeline.viewport$.peek()) * NEW_CUT_RATIO);
    if (!isAdded) notifications.show('Nothing is left to cut here. Move the playhead to a longer part.');
  }

  return (
    <View style={styles.tool}>
      <View style={styles.row}>
        <EdgeField editor={editor} edge="startMs" />
        <EdgeField editor={editor} edge="endMs" />
      </View>
      <View style={styles.row}>
        <Button
          label={hasRoomForLabel ? 'Cut out a part' : 'Cut'}
          icon="content-cut"
          variant="secondary"
          isCompact
          onPress={addCut}
          style={styles.cutButton}
        />
        {cutCount > 0 && <CutList editor={editor} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tool: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  cutButton: { flexGrow: 1 },
});
