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
  const [videoId, setVideoId] = useState('');
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const video = useSelector(() => library.getVideo(videoId));

  function openActions({ id }: VideoItem): void {
    Keyboard.dismiss();
    haptics.trigger('impact');
    setVideoId(id);
    setOpenSheet('actions');
  }

  const getSheetProps = (name: SheetName): { isOpen: boolean; onClose: () => void } => ({
    isOpen: openSheet === name,
    onClose: () => setOpenSheet((current) => (current === name ? null : current)),
  });

  return (
    <VideoActionsContext value={openActions}>
      {children}
      {video && (
        <>
          <Sheet {...getSheetProps('actions')}>
            <VideoActions
              video={video}
              onShowInfo={() => setOpenSheet('info')}
              onConvert={() => setOpenSheet('convert')}
              onClose={() => setOpenSheet(null)}
            />
          </Sheet>
          <Sheet title="Video info" {...getSheetProps('info')}>
            <VideoInfo video={video} />
          </Sheet>
          <ConvertSheet video={video} {...getSheetProps('convert')} />
        </>
      )}
    </VideoActionsContext>
  );
}
