import { useEffect } from 'react';

import { useStores } from '@/contexts/StoresContext';
import type { EditorCore } from '@/stores/editor/types';

/** Makes the recipe's audio edits audible for as long as the calling component is mounted. */
export function useEditorAudio(editor: EditorCore): void {
  const { audio } = useStores();
  useEffect(() => audio.attachEditor(editor), [audio, editor]);
}
