import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useStores } from '@/contexts/StoresContext';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { useSubtitleSummary } from '@/hooks/useSubtitleSummary';

export function HeaderActions({ isLandscape }: { isLandscape: boolean }): ReactNode {
  const { openPanel } = useStores().playback.controls;
  const openEditor = useOpenEditor();
  const hasSubtitles = useSubtitleSummary() !== 'Off';
  const variant = isLandscape ? 'overlay' : 'plain';
  return (
    <>
      <IconButton
        icon={hasSubtitles ? 'subtitles' : 'subtitles-outline'}
        label="Subtitles"
        color={hasSubtitles ? 'accent' : 'text'}
        variant={variant}
        onPress={() => openPanel('subtitles')}
      />
      <IconButton icon="music-note" label="Audio" variant={variant} onPress={() => openPanel('audio')} />
      {isLandscape && (
        <IconButton icon="content-cut" label="Edit video" variant={variant} onPress={() => openEditor()} />
      )}
      <IconButton
        icon="dots-vertical"
        label="Playback menu"
        variant={variant}
        onPress={() => openPanel('menu')}
      />
    </>
  );
}
