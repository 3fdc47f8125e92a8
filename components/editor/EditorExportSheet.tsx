import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { ExportFlow } from '@/components/export/ExportFlow';
import { Sheet } from '@/components/ui/Sheet';
import { useRecipe } from '@/hooks/useRecipe';
import type { EditorStore } from '@/stores/editor/editor';

interface EditorExportSheetProps {
  editor: EditorStore;
  isOpen: boolean;
  onClose: () => void;
}

/** Subscribes to the recipe here, so that a change does not render the whole workspace. */
export function EditorExportSheet({ editor, isOpen, onClose }: EditorExportSheetProps): ReactNode {
  const recipe = useRecipe(editor);
  const projectId = useSelector(editor.projectId$);
  return (
    <Sheet title="Export" isOpen={isOpen} onClose={onClose}>
      <ExportFlow
        video={editor.video}
        mediaInfo={editor.mediaInfo}
        recipe={recipe}
        onRecipeChange={editor.applyChange}
        projectId={projectId}
        saveProject={editor.saveProject}
        onEdit={onClose}
        onClose={onClose}
      />
    </Sheet>
  );
}
