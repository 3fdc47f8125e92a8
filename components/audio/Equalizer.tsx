import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { BAND_FREQUENCIES_HZ } from '@/lib/audio/equalizerDesign';
import {
  applyGains,
  applyPreset,
  type EqualizerGains,
  type EqualizerPreset,
  type EqualizerSettings,
  equalizerSettingsSchema,
  PRESET_LABELS,
} from '@/lib/audio/equalizerSettings';
import { clamp } from '@/utils/math';

import { BAND_LABEL_HEIGHT, BandSlider } from './BandSlider';
import { Knob } from './Knob';
import { ResponseCurve } from './ResponseCurve';

const PRESET_SEGMENTS = equalizerSettingsSchema.entries.preset.options.map((preset) => ({
  value: preset,
  label: PRESET_LABELS[preset],
}));

/** The sliders take every vertical drag, so the whole equalizer has to fit a short window without scrolling. */
const TRACK_HEIGHT = { min: 96, max: 168, windowRatio: 0.2 };
const KNOB_SIZE = { regular: 60, compact: 40 };
const REGULAR_WINDOW = { width: 360, height: 600 };

interface EqualizerProps {
  settings: EqualizerSettings;
  customGains: EqualizerGains;
  onChange: (settings: EqualizerSettings) => void;
  /** Called when a gesture or a choice ends. */
  onCommit?: () => void;
}

/** Presets, ten bands over their response curve, bass and treble. Using any of them turns the equalizer on. */
export function Equalizer({ settings, customGains, onChange, onCommit }: EqualizerProps): ReactNode {
  const windowSize = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const trackHeight = clamp(
    Math.round(windowSize.height * TRACK_HEIGHT.windowRatio),
    TRACK_HEIGHT.min,
    TRACK_HEIGHT.max,
  );
  const isCompact = windowSize.width < REGULAR_WINDOW.width || windowSize.height < REGULAR_WINDOW.height;
  const knobSize = isCompact ? KNOB_SIZE.compact : KNOB_SIZE.regular;
  const sharedProps = { isActive: settings.enabled, onCommit };
  const changeGains = (changes: Partial<EqualizerGains>): void => onChange(applyGains(settings, changes));

  function selectPreset(preset: EqualizerPreset): void {
    onChange(applyPreset(preset, customGains));
    onCommit?.();
  }

  function changeBand(bandIndex: number, gainDb: number): void {
    changeGains({
      bandsDb: settings.bandsDb.map((bandDb, index) => (index === bandIndex ? gainDb : bandDb)),
    });
  }

  return (
    <View style={{ gap: isCompact ? spacing.sm : spacing.lg }}>
      <SegmentedControl
        label="Preset"
        segments={PRESET_SEGMENTS}
        value={settings.preset}
        onChange={selectPreset}
      />
      <View style={styles.bands} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View style={styles.curve}>
          <ResponseCurve gains={settings} width={width} height={trackHeight} isActive={settings.enabled} />
        </View>
        {BAND_FREQUENCIES_HZ.map((frequencyHz, index) => (
          <BandSlider
            key={frequencyHz}
            frequencyHz={frequencyHz}
            gainDb={settings.bandsDb[index]}
            trackHeight={trackHeight}
            onChange={(gainDb) => changeBand(index, gainDb)}
            {...sharedProps}
          />
        ))}
      </View>
      <View style={styles.knobs}>
        <Knob
          label="Bass"
          gainDb={settings.bassDb}
          size={knobSize}
          onChange={(bassDb) => changeGains({ bassDb })}
          {...sharedProps}
        />
        <Knob
          label="Treble"
          gainDb={settings.trebleDb}
          size={knobSize}
          onChange={(trebleDb) => changeGains({ trebleDb })}
          {...sharedProps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bands: { flexDirection: 'row' },
  curve: { position: 'absolute', top: BAND_LABEL_HEIGHT, pointerEvents: 'none' },
  knobs: { flexDirection: 'row', gap: spacing.md },
});
