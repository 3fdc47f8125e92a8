import type { ReactNode } from 'react';
import Svg, { Line, Path } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';
import { getResponseCurveDb } from '@/lib/audio/equalizerDesign';
import { type EqualizerGains, MAX_GAIN_DB } from '@/lib/audio/equalizerSettings';
import { clamp } from '@/utils/math';

const STROKE_WIDTH = 3;

interface ResponseCurveProps {
  gains: EqualizerGains;
  width: number;
  height: number;
  isActive: boolean;
}

/** The combined response of the bands, bass and treble, on the axes of the sliders. */
export function ResponseCurve({ gains, width, height, isActive }: ResponseCurveProps): ReactNode {
  const colors = useColors();
  const centerY = height / 2;
  const responsesDb = getResponseCurveDb(gains);
  const points = responsesDb.map((responseDb, index) => {
    const x = (index / (responsesDb.length - 1)) * width;
    const y = clamp(centerY * (1 - responseDb / MAX_GAIN_DB), STROKE_WIDTH / 2, height - STROKE_WIDTH / 2);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  const curvePath = `M${points.join('L')}`;

  return (
    <Svg width={width} height={height} aria-hidden>
      <Path
        d={`${curvePath}V${centerY}H0Z`}
        fill={isActive ? colors.primary : colors.outline}
        fillOpacity={0.3}
      />
      <Line
        x1={0}
        x2={width}
        y1={centerY}
        y2={centerY}
        stroke={colors.outline}
        strokeWidth={2}
        strokeDasharray="4 4"
      />
      <Path
        d={curvePath}
        fill="none"
        stroke={isActive ? colors.accent : colors.outline}
        strokeWidth={STROKE_WIDTH}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
