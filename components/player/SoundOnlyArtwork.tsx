import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';

const BAR_HEIGHTS = [6, 12, 20, 14, 30, 42, 26, 36, 52, 40, 22, 32, 46, 28, 16, 24, 12, 6];
const BAR_WIDTH = 5;
const BAR_PITCH = 7.5;
const SHADOW_OFFSET = 1.25;
const SIZE = { width: 160, height: 90 };
const FIRST_BAR_X = (SIZE.width - (BAR_HEIGHTS.length - 1) * BAR_PITCH - BAR_WIDTH) / 2;

/** Takes the place of the picture for a file that has only sound. */
export function SoundOnlyArtwork(): ReactNode {
  const colors = useColors();
  const renderBars = (fill: string, offset: number): ReactNode =>
    BAR_HEIGHTS.map((height, index) => (
      <Rect
        key={index}
        x={FIRST_BAR_X + index * BAR_PITCH + offset}
        y={(SIZE.height - height) / 2 + offset}
        width={BAR_WIDTH}
        height={height}
        rx={1}
        fill={fill}
      />
    ));

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}>
      {renderBars(colors.primaryContainer, SHADOW_OFFSET)}
      {renderBars(colors.secondary, 0)}
    </Svg>
  );
}
