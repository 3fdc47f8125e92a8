import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Slider } from '@/components/ui/Slider';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { borderWidths, spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { useColors } from '@/hooks/useColors';
import { formatDelay, formatPercent } from '@/lib/audio/labels';
import { PLAYER_DELAY_STEP_MS, VOLUME_STEP } from '@/lib/audio/playerAudioSettings';
import { MAX_AUDIO_DELAY_MS, MAX_VOLUME } from '@/lib/editor/recipe';

import { EffectsNotice } from './EffectsNotice';

function describeDelay(delayMs: number): string {
  if (delayMs === 0) return 'For this video';
  return delayMs > 0 ? 'Sound is later' : 'Sound is earlier';
}

/** Audio delay and volume boost. Without a track it shows nothing, since the track list above says why. */
export function PlayerAudioControls(): ReactNode {
  const colors = useColors();
  const { audio } = useStores();
  const { boost } = useSelector(audio.settings$);
  const delayMs = useSelector(() => audio.getDelayMs());
  const status = useSelector(() => audio.getEffectsStatus());

  if (status === 'noTrack') return null;
  return (
    <View style={[styles.controls, { borderColor: colors.divider }]}>
      <EffectsNotice />
      <View style={styles.delayRow}>
        <View style={styles.delayLabels}>
          <Text variant="label">Delay</Text>
          <Text variant="detail" color="textMuted">
            {describeDelay(delayMs)}
          </Text>
        </View>
        {delayMs !== 0 && (
          <IconButton icon="restore" label="Reset audio delay" onPress={() => audio.setDelayMs(0)} />
        )}
        <Stepper
          label="audio delay"
          value={delayMs}
          min={-MAX_AUDIO_DELAY_MS}
          max={MAX_AUDIO_DELAY_MS}
          step={PLAYER_DELAY_STEP_MS}
          formatValue={formatDelay}
          onChange={audio.setDelayMs}
        />
      </View>
      <Slider
        label="Boost"
        value={boost}
        min={1}
        max={MAX_VOLUME}
        step={VOLUME_STEP}
        detent={1}
        formatValue={formatPercent}
        onChange={audio.setBoost}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingTop: spacing.md, borderTopWidth: borderWidths.control },
  delayRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  delayLabels: { flex: 1 },
});
