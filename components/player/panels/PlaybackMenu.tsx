import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { useAudioSummary } from '@/hooks/useAudioSummary';
import { useAudioTrackSummary } from '@/hooks/useAudioTrackSummary';
import { useAbRepeatSummary, useInfoSummary, useSleepTimerSummary } from '@/hooks/usePlaybackSummary';
import { useSubtitleSummary } from '@/hooks/useSubtitleSummary';
import { SCALE_MODE_LABELS, SCALE_MODES } from '@/lib/player/scaleModes';
import { MAX_SPEED, MIN_SPEED, SPEED_STEP } from '@/lib/player/speed';
import { formatSpeed } from '@/utils/format';

import { MenuTile } from './MenuTile';

const SPEED_SEGMENTS = [0.5, 1, 1.25, 1.5, 2].map((value) => ({ value, label: formatSpeed(value) }));
const SCALE_SEGMENTS = SCALE_MODES.map((value) => ({ value, label: SCALE_MODE_LABELS[value] }));

export function PlaybackMenu(): ReactNode {
  const { playback, preferences } = useStores();
  const speed = useSelector(playback.speed.value$);
  const scaleMode = useSelector(() => preferences.values$.get().scaleMode);
  const subtitles = useSubtitleSummary();
  const audioTrack = useAudioTrackSummary();
  const abRepeat = useAbRepeatSummary();
  const sleepTimer = useSleepTimerSummary(' left');
  const info = useInfoSummary();
  const { equalizer, boost, delay } = useAudioSummary();

  return (
    <View style={styles.menu}>
      <View style={styles.speed}>
        <Field label="Speed" isInline>
          <Stepper
            label="speed"
            value={speed}
            min={MIN_SPEED}
            max={MAX_SPEED}
            step={SPEED_STEP}
            formatValue={formatSpeed}
            onChange={playback.speed.setValue}
          />
        </Field>
        <SegmentedControl
          label="Speed presets"
          segments={SPEED_SEGMENTS}
          value={speed}
          onChange={playback.speed.setValue}
        />
      </View>
      <Field label="Scaling">
        <SegmentedControl
          label="Scaling"
          segments={SCALE_SEGMENTS}
          value={scaleMode}
          onChange={(value) => preferences.update({ scaleMode: value })}
        />
      </Field>
      <View style={styles.tiles}>
        <MenuTile panel="subtitles" icon="subtitles-outline" label="Subtitles" value={subtitles} />
        <MenuTile
          panel="audio"
          icon="music-note"
          label="Audio"
          value={audioTrack}
          isActive={!!(boost ?? delay)}
        />
        <MenuTile
          panel="abRepeat"
          icon="repeat"
          label="A-B repeat"
          value={abRepeat ?? 'Off'}
          isActive={!!abRepeat}
        />
        <MenuTile
          panel="sleepTimer"
          icon="sleep"
          label="Sleep timer"
          value={sleepTimer ?? 'Off'}
          isActive={!!sleepTimer}
        />
        <MenuTile
          panel="equalizer"
          icon="tune-vertical"
          label="Equalizer"
          value={equalizer ?? 'Off'}
          isActive={!!equalizer}
        />
        <MenuTile panel="info" icon="information-outline" label="Info" value={info} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { gap: spacing.md },
  speed: { gap: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
