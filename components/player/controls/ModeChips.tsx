import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { useAudioSummary } from '@/hooks/useAudioSummary';
import { useAbRepeatSummary, useSleepTimerSummary } from '@/hooks/usePlaybackSummary';
import { MIN_ZOOM } from '@/lib/player/gestures';
import { SCALE_MODE_LABELS } from '@/lib/player/scaleModes';
import { formatSpeed } from '@/utils/format';

import { Chip } from './Chip';

/** A chip for each mode that is on. Landscape has room to show speed and scaling while they are off too. */
export function ModeChips({ isLandscape }: { isLandscape: boolean }): ReactNode {
  const { playback, preferences } = useStores();
  const { openPanel } = playback.controls;
  const speed = useSelector(playback.speed.value$);
  const zoom = useSelector(playback.gestures.zoom$);
  const scaleMode = useSelector(() => preferences.values$.get().scaleMode);
  const abRepeat = useAbRepeatSummary();
  const sleepTimer = useSleepTimerSummary();
  const { equalizer, boost, delay } = useAudioSummary();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[styles.row, !isLandscape && styles.centered]}
    >
      {(isLandscape || speed !== 1) && (
        <Chip
          icon="speedometer"
          name="Speed"
          text={formatSpeed(speed)}
          isActive={speed !== 1}
          onPress={() => openPanel('menu')}
        />
      )}
      {(isLandscape || scaleMode !== 'fit') && (
        <Chip
          icon="fit-to-screen-outline"
          name="Scaling"
          text={SCALE_MODE_LABELS[scaleMode]}
          isActive={scaleMode !== 'fit'}
          onPress={() => openPanel('menu')}
        />
      )}
      {zoom > MIN_ZOOM && (
        <Chip
          icon="magnify-minus-outline"
          name="Zoom"
          text={`${zoom.toFixed(1)}× · Reset`}
          onPress={playback.gestures.resetZoom}
        />
      )}
      {abRepeat && (
        <Chip icon="repeat" name="A-B repeat" text={abRepeat} onPress={() => openPanel('abRepeat')} />
      )}
      {sleepTimer && (
        <Chip icon="sleep" name="Sleep timer" text={sleepTimer} onPress={() => openPanel('sleepTimer')} />
      )}
      {equalizer && (
        <Chip icon="tune-vertical" name="Equalizer" text={equalizer} onPress={() => openPanel('equalizer')} />
      )}
      {boost && (
        <Chip icon="volume-plus" name="Volume boost" text={boost} onPress={() => openPanel('audio')} />
      )}
      {delay && (
        <Chip icon="timer-music-outline" name="Audio delay" text={delay} onPress={() => openPanel('audio')} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  centered: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
