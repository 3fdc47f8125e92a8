import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { useStores } from '@/contexts/StoresContext';
import type { VideoItem } from '@/lib/library/types';

import { ExportFlow } from './ExportFlow';
import type { ExportDraftProps } from './types';

interface ExportSheetProps extends ExportDraftProps {
  isOpen: boolean;
  onClose: () => void;
}

/** The editor's export sheet. Playing the result leaves the editor, so that only one player holds a decoder. */
export function ExportSheet({ isOpen, onClose, ...draftProps }: ExportSheetProps): ReactNode {
  const navigation = useNavigation();
  const { playback } = useStores();

  function playOutput(video: VideoItem): void {
    onClose();
    navigation.goBack();
    void playback.open(video);
  }

  return (
    <Sheet title="Export" isOpen={isOpen} onClose={onClose}>
      <ExportFlow {...draftProps} onPlay={playOutput} onClose={onClose} />
    </Sheet>
  );
}
