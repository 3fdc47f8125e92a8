import {
  drawGlow,
  drawGradient,
  drawLine,
  drawPath,
  drawStars,
  placeShape,
  scatterShapes,
} from '@/constants/sceneShapes';

import { type Scene, scrollLeft } from '../animation';

function drawTower(x: number, width: number, height: number, color: string): string {
  const columnCount = Math.floor((width - 6) / 10);
  const windows = Array.from({ length: columnCount * Math.floor((height - 14) / 14) }, (_, index) => {
    const isLit = (index * index + x) % 7 < 4;
    const left = x + 6 + (index % columnCount) * 10;
    return isLit ? `M${left} ${290 - height + Math.floor(index / columnCount) * 14}h5v7h-5z` : '';
  });
  return drawPath(`M${x} 280v${-height}h${width}v${height}z`, color) + drawPath(windows.join(''), '#FFD56B');
}

const TOWER_HEIGHTS = [96, 150, 74, 186, 118, 84, 140, 206, 104, 160, 80];

export const cityScene: Scene = [
  {
    markup:
      drawGradient('sky', 'M0 0H640V280H0z', ['#1B0F4E', '#7B2CBF', '#FF5D8F']) +
      drawStars(40, 110) +
      drawGlow(318, 96, 40, '#FFE3F1') +
      drawPath(
        TOWER_HEIGHTS.map((height, index) => `M${index * 60 - 24} 280v${height / 2 - 190}h48V280z`).join(''),
        '#6A24A6',
      ) +
      drawLine('M436 76V40M202 96V68', '#1A0F45', 3) +
      TOWER_HEIGHTS.map((height, index) =>
        drawTower(index * 58 + 4, 52, height, index % 2 ? '#1A0F45' : '#2B1667'),
      ).join('') +
      drawGradient('river', 'M0 280H640V360H0z', ['#5B1F9E', '#120A38']) +
      drawLine('M0 281H640', '#00C7FF', 3),
  },
  scrollLeft(
    scatterShapes(36, { x: 0, y: 288, width: 300, height: 68 }, (x, y, variation) =>
      drawLine(`M${x} ${y}h${10 + variation * 20}`, variation < 0.5 ? '#FFD56B' : '#FF7DB0', 2, 0.7),
    ),
    -1,
    320,
  ),
  scrollLeft(
    placeShape(
      drawPath('M-70-12H66L56 8H-54z', '#FFF6E5') +
        drawPath('M-46-12l8-18h86v18zM6-30l3-14h14v14z', '#00A6E0') +
        drawLine('M-30-20h72', '#FFE9A8', 6),
      330,
      326,
    ),
    1,
  ),
];
