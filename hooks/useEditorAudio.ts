import { useEffect } from 'react';

import { useStores } from '@/contexts/StoresContext';
import type { PreviewingEditor } from '@/stores/audio/previewPlayer';

/** Makes the recipe's audio edits audible for as long as the calling component is mounted. */
export function useEditorAudio(editor: PreviewingEditor): void {
  const { audio } = useStores();
  useEffect(() => audio.attachEditor(editor), [audio, editor]);
}
