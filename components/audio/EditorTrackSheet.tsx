import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { formatAudioTrack } from '@/lib/media/labels';
import type { EditorCore } from '@/stores/editor/types';

interface EditorTrackSheetProps {
  editor: EditorCore;
  isOpen: boolean;
  onClose: () => void;
}

export function EditorTrackSheet({ editor, isOpen, onClose }: EditorTrackSheetProps): ReactNode {
  const selectedIndex = useSelector(() => editor.recipe$.get().audioTrackIndex);
  const { audioTracks } = editor.mediaInfo;

  function selectTrack(audioTrackIndex: number): void {
    editor.applyChange({ audioTrackIndex });
    onClose();
  }

  return (
    <Sheet title="Audio track" isOpen={isOpen} onClose={onClose}>
      <View role="radiogroup" aria-label="Audio track">
        {audioTracks.map((track) => {
          const isDecodable = Boolean(editor.source.audioTracks[track.index]);
          return (
            <OptionRow
              key={track.index}
              label={formatAudioTrack(track, audioTracks)}
              detail={isDecodable ? undefined : "This phone can't play this track"}
              isSelected={track.index === selectedIndex}
              isDisabled={!isDecodable}
              onPress={() => selectTrack(track.index)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
