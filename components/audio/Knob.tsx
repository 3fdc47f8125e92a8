import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { borderWidths, radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { MAX_GAIN_DB } from '@/lib/audio/equalizerSettings';
import { formatGain } from '@/lib/audio/labels';

import { GainControl, type GainProps } from './GainControl';

const PIXELS_PER_DB = 7;
/** Clockwise from the top. */
const MAX_ANGLE_RAD = 0.75 * Math.PI;
const ARC_RADIUS = 27;

interface KnobProps extends GainProps {
  size: number;
  isActive: boolean;
}

function formatPoint(angleRad: number, radius: number): string {
  return `${(radius * Math.sin(angleRad)).toFixed(2)} ${(-radius * Math.cos(angleRad)).toFixed(2)}`;
}

/** An arc from the top of the dial. */
function createArcPath(angleRad: number): string {
  const sweepFlag = angleRad > 0 ? 1 : 0;
  return `M${formatPoint(0, ARC_RADIUS)}A${ARC_RADIUS} ${ARC_RADIUS} 0 0 ${sweepFlag} ${formatPoint(angleRad, ARC_RADIUS)}`;
}

export function Knob({ size, isActive, ...gainProps }: KnobProps): ReactNode {
  const colors = useColors();
  const angleRad = (gainProps.gainDb / MAX_GAIN_DB) * MAX_ANGLE_RAD;

  return (
    <GainControl
      {...gainProps}
      pixelsPerDb={PIXELS_PER_DB}
      isHorizontalDragEnabled
      style={[styles.card, { borderColor: colors.outline, backgroundColor: colors.surfaceVariant }]}
    >
      <Svg width={size} height={size} viewBox="-30 -31 60 60" aria-hidden>
        <Path
          d={createArcPath(-MAX_ANGLE_RAD) + createArcPath(MAX_ANGLE_RAD)}
          fill="none"
          stroke={colors.outline}
          strokeWidth={5}
        />
        <Path
          d={createArcPath(angleRad)}
          fill="none"
          stroke={isActive ? colors.accent : colors.textMuted}
          strokeWidth={5}
        />
        <Circle r={18} fill={isActive ? colors.text : colors.textMuted} />
        <Path
          d={`M${formatPoint(angleRad, 6)}L${formatPoint(angleRad, 15)}`}
          stroke={colors.onAccent}
          strokeWidth={4}
        />
      </Svg>
      <View style={styles.labels}>
        <Text variant="section" numberOfLines={1} adjustsFontSizeToFit>
          {gainProps.label}
        </Text>
        <Text
          variant="title"
          color={isActive ? 'text' : 'textMuted'}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatGain(gainProps.gainDb)}
        </Text>
      </View>
    </GainControl>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: borderWidths.control,
    borderRadius: radii.control,
  },
  labels: { flex: 1 },
});
