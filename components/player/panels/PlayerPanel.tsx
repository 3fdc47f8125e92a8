import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AudioTrackList } from '@/components/audio/AudioTrackList';
import { PlayerAudioControls } from '@/components/audio/PlayerAudioControls';
import { PlayerEqualizer } from '@/components/audio/PlayerEqualizer';
import { PlayerEqualizerSwitch } from '@/components/audio/PlayerEqualizerSwitch';
import { VideoInfo } from '@/components/library/VideoInfo';
import { SubtitlePanel } from '@/components/subtitles/SubtitlePanel';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import type { PlayerLayout } from '@/hooks/usePlayerLayout';
import type { PanelName } from '@/stores/player/controls';

import { AbRepeatPanel } from './AbRepeatPanel';
import { PlaybackMenu } from './PlaybackMenu';
import { SidePanel } from './SidePanel';
import { SleepTimerPanel } from './SleepTimerPanel';

/** Leaves room above the sheet for a 16:9 picture on the smallest phones. */
const MAX_SHEET_HEIGHT_RATIO = 0.67;

const TITLES: Record<PanelName, string> = {
  menu: 'Playback',
  subtitles: 'Subtitles',
  audio: 'Audio',
  abRepeat: 'A-B repeat',
  sleepTimer: 'Sleep timer',
  equalizer: 'Equalizer',
  info: 'Info',
};

/** The playback menu and its pages: a sheet in portrait and a side panel in landscape. */
export function PlayerPanel({ layout }: { layout: PlayerLayout }): ReactNode {
  const { controls, loader } = useStores().playback;
  const { name, isOpen, isOpenedFromMenu } = useSelector(controls.panel$);
  const video = useSelector(loader.video$);
  // A sheet's content renders in a portal, outside the navigation context.
  const openEditor = useOpenEditor();
  const openMenu = (): void => controls.openPanel('menu');

  useBackHandler(isOpen && isOpenedFromMenu, openMenu);

  const pages: Record<PanelName, ReactNode> = {
    menu: <PlaybackMenu />,
    subtitles: <SubtitlePanel />,
    audio: (
      <>
        <AudioTrackList />
        <PlayerAudioControls />
      </>
    ),
    abRepeat: <AbRepeatPanel onEdit={openEditor} />,
    sleepTimer: <SleepTimerPanel />,
    equalizer: <PlayerEqualizer />,
    info: video && <VideoInfo video={video} />,
  };
  const containerProps = {
    isOpen,
    onClose: controls.closePanel,
    title: TITLES[name],
    headerStart: isOpenedFromMenu && (
      <IconButton icon="arrow-left" label="Back to menu" onPress={openMenu} style={styles.back} />
    ),
    headerEnd: name === 'equalizer' && <PlayerEqualizerSwitch />,
  };

  return layout.isLandscape ? (
    <SidePanel {...containerProps} layout={layout}>
      {pages[name]}
    </SidePanel>
  ) : (
    <Sheet
      {...containerProps}
      isDimmed={false}
      hasVerticalGestures={name === 'equalizer'}
      maxHeight={layout.windowSize.height * MAX_SHEET_HEIGHT_RATIO}
      animatedTop={layout.sheetTop}
    >
      {pages[name]}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  back: { marginLeft: -spacing.md },
});
