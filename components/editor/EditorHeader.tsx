import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useStores } from '@/contexts/StoresContext';
import type { EditorStore } from '@/stores/editor/editor';
import { describeActiveJob } from '@/stores/export/exports';

import { EditorTitle } from './EditorTitle';
import { ExportButton } from './ExportButton';

export function EditorHeader({ editor, onExport }: { editor: EditorStore; onExport: () => void }): ReactNode {
  const { exports, persistence } = useStores();
  const canUndo = useSelector(editor.canUndo$);
  const canRedo = useSelector(editor.canRedo$);
  const projectId = useSelector(editor.projectId$);
  const jobText = useSelector(() =>
    projectId === null ? null : describeActiveJob(exports.getJob(projectId)),
  );
  const hasSaveFailed = useSelector(persistence.hasSaveFailed$) && projectId !== null;
  const saveStatus = projectId === null ? 'No edits' : 'Saved';

  return (
    <ScreenHeader>
      <EditorTitle
        title={editor.video.title}
        status={hasSaveFailed ? 'Not saved' : (jobText ?? saveStatus)}
        isError={hasSaveFailed}
      />
      <View style={styles.history}>
        <IconButton icon="undo" label="Undo" disabled={!canUndo} onPress={editor.undo} />
        <IconButton icon="redo" label="Redo" disabled={!canRedo} onPress={editor.redo} />
      </View>
      <ExportButton editor={editor} onPress={onExport} />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  history: { flexDirection: 'row' },
});
