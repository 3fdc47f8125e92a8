import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { borderWidths, radii } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { MAX_GAIN_DB } from '@/lib/audio/equalizerSettings';
import { formatBandFrequency, formatFrequency } from '@/lib/audio/labels';
import { formatSigned } from '@/utils/format';

import { GainControl, type GainProps } from './GainControl';

/** The space above and below the track, which holds the value and the frequency. */
export const BAND_LABEL_HEIGHT = 26;

const THUMB_HEIGHT = 16;
const MAX_LABEL_FONT_SCALE = 1.3;

interface BandSliderProps extends Omit<GainProps, 'label'> {
  frequencyHz: number;
  trackHeight: number;
  isActive: boolean;
}

export function BandSlider({ frequencyHz, trackHeight, isActive, ...gainProps }: BandSliderProps): ReactNode {
  const colors = useColors();
  const pixelsPerDb = trackHeight / (2 * MAX_GAIN_DB);
  const thumbTop = (MAX_GAIN_DB - gainProps.gainDb) * pixelsPerDb - THUMB_HEIGHT / 2;

  return (
    <GainControl
      {...gainProps}
      label={formatFrequency(frequencyHz)}
      pixelsPerDb={pixelsPerDb}
      style={[styles.column, { height: trackHeight + 2 * BAND_LABEL_HEIGHT }]}
    >
      <Text
        variant="caption"
        color={isActive ? 'text' : 'textMuted'}
        isTabular
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {formatSigned(gainProps.gainDb)}
      </Text>
      <View style={[styles.trackArea, { height: trackHeight }]}>
        <View style={[styles.track, { backgroundColor: colors.outline }]} />
        <View
          style={[
            styles.thumb,
            {
              top: thumbTop,
              borderColor: colors.onAccent,
              backgroundColor: isActive ? colors.onPrimary : colors.textMuted,
            },
          ]}
        />
      </View>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {formatBandFrequency(frequencyHz)}
      </Text>
    </GainControl>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', justifyContent: 'space-between' },
  trackArea: { position: 'absolute', top: BAND_LABEL_HEIGHT, width: 24, alignItems: 'center' },
  track: { flex: 1, width: 4, borderRadius: radii.tag },
  thumb: {
    position: 'absolute',
    width: '100%',
    height: THUMB_HEIGHT,
    borderWidth: borderWidths.control,
    borderRadius: 4,
  },
});
