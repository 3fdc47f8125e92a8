import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import type { EditorStore } from '@/stores/editor/editor';

import { EditorTitle } from './EditorTitle';

export function EditorHeader({ editor, onExport }: { editor: EditorStore; onExport: () => void }): ReactNode {
  const { persistence } = useStores();
  const canUndo = useSelector(editor.canUndo$);
  const canRedo = useSelector(editor.canRedo$);
  const canExport = useSelector(() => editor.getProblemText() === null);
  const hasProject = useSelector(() => editor.projectId$.get() !== null);
  const hasSaveFailed = useSelector(persistence.hasSaveFailed$) && hasProject;
  const saveStatus = hasSaveFailed ? 'Not saved' : 'Saved';

  return (
    <ScreenHeader>
      <EditorTitle
        title={editor.video.title}
        status={hasProject ? saveStatus : 'No edits'}
        isError={hasSaveFailed}
      />
      <View style={styles.history}>
        <IconButton icon="undo" label="Undo" disabled={!canUndo} onPress={editor.undo} />
        <IconButton icon="redo" label="Redo" disabled={!canRedo} onPress={editor.redo} />
      </View>
      <Button
        label="Export"
        isCompact
        isDisabled={!canExport}
        onPress={onExport}
        style={styles.exportButton}
      />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  history: { flexDirection: 'row' },
  exportButton: { marginRight: spacing.md },
});
