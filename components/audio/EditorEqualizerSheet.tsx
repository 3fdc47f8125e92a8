import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useStores } from '@/contexts/StoresContext';
import { DEFAULT_EQUALIZER, FLAT_GAINS } from '@/lib/audio/equalizerSettings';
import type { EditorStore } from '@/stores/editor/editor';

import { Equalizer } from './Equalizer';
import { EqualizerSwitch } from './EqualizerSwitch';

interface EditorEqualizerSheetProps {
  editor: EditorStore;
  isOpen: boolean;
  onClose: () => void;
}

export function EditorEqualizerSheet({ editor, isOpen, onClose }: EditorEqualizerSheetProps): ReactNode {
  const { audio } = useStores();
  const settings = useSelector(() => editor.recipe$.get().eq ?? DEFAULT_EQUALIZER);
  const customGains = useSelector(() => audio.editorAudio$.get()?.customGains$.get() ?? FLAT_GAINS);
  const isPlaying = useSelector(editor.preview.isPlaying$);

  return (
    <Sheet
      title="Equalizer"
      isOpen={isOpen}
      onClose={onClose}
      isDimmed={false}
      hasVerticalGestures
      headerEnd={
        <>
          {/* The sheet covers the editor's own play button. */}
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? 'Pause preview' : 'Play preview'}
            onPress={editor.preview.togglePlayback}
          />
          <EqualizerSwitch settings={settings} onChange={(eq) => editor.applyChange({ eq })} />
        </>
      }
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
