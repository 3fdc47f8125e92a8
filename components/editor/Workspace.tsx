import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEditorAudio } from '@/hooks/useEditorAudio';
import { useEditorLayout } from '@/hooks/useEditorLayout';
import type { EditorStore } from '@/stores/editor/editor';

import { EditorExportSheet } from './EditorExportSheet';
import { EditorHeader } from './EditorHeader';
import { Stage } from './Stage';
import { Timeline } from './timeline/Timeline';
import { ToolBar } from './ToolBar';
import { ToolPanel } from './ToolPanel';
import { Transport } from './Transport';

/** The editor once its video has loaded. */
export function Workspace({ editor }: { editor: EditorStore }): ReactNode {
  const { hasSidePanel } = useEditorLayout();
  const [isExportOpen, setIsExportOpen] = useState(false);
  useEditorAudio(editor);

  function openExport(): void {
    editor.preview.pause();
    setIsExportOpen(true);
  }

  return (
    <>
      <EditorHeader editor={editor} onExport={openExport} />
      <View style={[styles.fill, hasSidePanel && styles.row]}>
        <View style={styles.fill}>
          <Stage editor={editor} />
          <Transport editor={editor} />
          <Timeline editor={editor} />
        </View>
        <ToolPanel editor={editor} />
      </View>
      <ToolBar editor={editor} />
      <EditorExportSheet editor={editor} isOpen={isExportOpen} onClose={() => setIsExportOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
});
