import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { useStores } from '@/contexts/StoresContext';
import { DEFAULT_EQUALIZER, FLAT_GAINS } from '@/lib/audio/equalizerSettings';
import type { EditorCore } from '@/stores/editor/types';

import { Equalizer } from './Equalizer';
import { EqualizerSwitch } from './EqualizerSwitch';

interface EditorEqualizerSheetProps {
  editor: EditorCore;
  isOpen: boolean;
  onClose: () => void;
}

export function EditorEqualizerSheet({ editor, isOpen, onClose }: EditorEqualizerSheetProps): ReactNode {
  const { audio } = useStores();
  const settings = useSelector(() => editor.recipe$.get().eq ?? DEFAULT_EQUALIZER);
  const customGains = useSelector(() => audio.editorAudio$.get()?.customGains$.get() ?? FLAT_GAINS);

  return (
    <Sheet
      title="Equalizer"
      isOpen={isOpen}
      onClose={onClose}
      isDimmed={false}
      hasVerticalGestures
      headerEnd={<EqualizerSwitch settings={settings} onChange={(eq) => editor.applyChange({ eq })} />}
    >
      <Equalizer
        settings={settings}
        customGains={customGains}
        onChange={(eq) => editor.previewChange({ eq })}
        onCommit={editor.commitChange}
      />
    </Sheet>
  );
}
