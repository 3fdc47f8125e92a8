import {
  drawCircle,
  drawGradient,
  drawLine,
  drawPath,
  placeShape,
  scatterShapes,
} from '@/constants/sceneShapes';

import { type Scene, scrollLeft, scrollUp, swayLayer } from '../animation';

const SCHOOL_POSITIONS = [
  [30, 84],
  [64, 64],
  [70, 102],
  [102, 82],
  [112, 50],
  [118, 116],
  [148, 92],
];

function drawFish(x: number, y: number, scale: number, color: string, stripeColor: string): string {
  const markup =
    drawPath('M-30 0q10-20 34-17q16 3 24 13l16-11q-5 15 0 30l-16-11q-8 10-24 13q-24 3-34-17z', color) +
    drawLine('M-11-13q5 13 0 26M9-13q5 13 0 26', stripeColor, 5) +
    drawCircle(-20, -3, 2.4, '#0B1233');
  return placeShape(markup, x, y, scale);
}

function drawCoral(x: number, y: number, scale: number, color: string): string {
  const branches =
    'M0 0v-70M0-16q-26-4-26-40M0-28q22-2 24-34M-22-34q-18-2-20-16M18-38q20 0 22-12M0-48q-12-6-12-24';
  return placeShape(drawLine(branches, color, 9), x, y, scale);
}

export const reefScene: Scene = [
  {
    markup:
      drawGradient('water', 'M0 0H640V360H0z', ['#4BE3E0', '#0C9BD9', '#0B4AA8']) +
      drawPath('M120 0h60L90 300H0zM260 0h34L250 300h-70zM400 0h70l20 300H370z', '#FFFFFF', 0.1) +
      drawPath('M0 250q50-60 110-14q50-10 80 40l230 10q30-80 100-60q60-60 120-10V360H0z', '#0B55AD') +
      drawPath('M0 322q160-30 320-6t320-8V360H0z', '#F7D794') +
      drawCoral(84, 330, 1.5, '#FF5D8F') +
      drawCoral(176, 336, 0.8, '#FFB020') +
      drawCoral(548, 332, 1.3, '#B36BFF') +
      drawCoral(462, 338, 0.7, '#FF7A59') +
      drawPath('M0 360v-26q40-20 70 6q40-10 56 20zM520 360q20-34 60-20q30-24 60-8v28z', '#25307A') +
      drawPath('M330 326l4 9l10 1l-8 6l3 10l-9-6l-9 5l3-9l-7-7l10-1z', '#F0523E'),
  },
  swayLayer(
    drawLine('M236 370q-16-40 0-66t-4-56M254 370q14-30 0-50t6-40M410 370q-16-36 0-60t-2-50', '#1FCB8B', 8),
    6,
    0,
    2,
  ),
  scrollLeft(SCHOOL_POSITIONS.map(([x, y]) => drawFish(x, y, 0.36, '#FFE066', '#FFC233')).join(''), 2, 320),
  scrollLeft(
    drawFish(420, 176, 1.5, '#FF7A1F', '#FFFFFF') +
      drawFish(540, 216, 0.9, '#FF7A1F', '#FFFFFF') +
      drawFish(130, 190, 0.9, '#2B3FD6', '#FFE066'),
    1,
  ),
  scrollUp(
    scatterShapes(12, { x: 570, y: 0, width: 44, height: 360 }, (x, y, variation) =>
      drawCircle(x, y, 2 + variation * 5, '#FFFFFF', 0.4),
    ),
    1,
  ),
];
