import type { ReactNode } from 'react';

import { DarkTheme } from '@/components/ui/DarkTheme';
import { Sheet } from '@/components/ui/Sheet';
import type { VideoItem } from '@/lib/library/types';

import { ConvertContent } from './ConvertContent';

interface ConvertSheetProps {
  video: VideoItem;
  isOpen: boolean;
  onClose: () => void;
}

export function ConvertSheet({ video, isOpen, onClose }: ConvertSheetProps): ReactNode {
  return (
    <DarkTheme>
      <Sheet title="Convert to MP4" isOpen={isOpen} onClose={onClose}>
        <ConvertContent key={video.id} video={video} onClose={onClose} />
      </Sheet>
    </DarkTheme>
  );
}
