import { useSelector } from '@legendapp/state/react';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConvertSheet } from '@/components/export/ConvertSheet';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/contexts/ServicesContext';
import { useStores } from '@/contexts/StoresContext';
import { VideoActionsContext } from '@/contexts/VideoActionsContext';
import type { VideoItem } from '@/lib/library/types';

import { VideoActions } from './VideoActions';
import { VideoInfo } from './VideoInfo';

type SheetName = 'actions' | 'info' | 'convert';

/** Owns the sheets that a long press on any video leads to. */
export function VideoActionsProvider({ children }: { children: ReactNode }): ReactNode {
  const { haptics } = useServices();
  const { library } = useStores();
  const [video, setVideo] = useState<VideoItem | null>(null);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  // Rows are also absent while a partial selection is checked again, so only a finished scan counts.
  const isVideoGone = useSelector(
    () => video !== null && library.hasScanned$.get() && library.getVideo(video.id) === undefined,
  );
  // A conversion reports a missing source itself, and its result stays usable without the source.
  if (isVideoGone && (openSheet === 'actions' || openSheet === 'info')) closeSheet();

  function openActions(selectedVideo: VideoItem): void {
    Keyboard.dismiss();
    haptics.trigger('impact');
    setVideo(selectedVideo);
    setOpenSheet('actions');
  }

  return (
    <VideoActionsContext value={openActions}>
      {children}
      {video && (
        <>
          <Sheet isOpen={openSheet === 'actions'} onClose={closeSheet}>
            <VideoActions
              video={video}
              onShowInfo={() => setOpenSheet('info')}
              onConvert={() => setOpenSheet('convert')}
              onClose={closeSheet}
            />
          </Sheet>
          <Sheet title="Video info" isOpen={openSheet === 'info'} onClose={closeSheet}>
            <VideoInfo video={video} />
          </Sheet>
          <ConvertSheet video={video} isOpen={openSheet === 'convert'} onClose={closeSheet} />
        </>
      )}
    </VideoActionsContext>
  );
}
