import {
  drawCircle,
  drawCloud,
  drawGlow,
  drawGradient,
  drawLine,
  drawPath,
  placeShape,
} from '@/constants/sceneShapes';

import { type Scene, scrollLeft } from '../animation';

const ROW_COLORS = ['#F03E5E', '#FFD23F', '#FF8FC0', '#8E5BE8', '#FF7A33'];
const ROW_COUNT = 15;

function drawWindmill(x: number, y: number, scale: number): string {
  const sail =
    drawPath('M2-16h15v-62H2z', '#FFF9EE') + drawLine('M0 0v-80M0-32h16M0-47h16M0-62h16', '#4A2C3A', 2);
  const sails = [30, 120, 210, 300].map((angle) => `<g transform="rotate(${angle})">${sail}</g>`);
  const markup =
    drawPath('M-30 0l13-86h34L30 0z', '#7A3B46') +
    drawPath('M-20-84q20-34 40 0zM-7 0v-16q7-10 14 0V0z', '#33203F') +
    placeShape(sails.join('') + drawCircle(0, 0, 5, '#33203F'), 0, -88);
  return placeShape(markup, x, y, scale);
}

function drawRow(index: number): string {
  const offset = index - ROW_COUNT / 2;
  const path = `M${320 + offset * 44} 236h36L${320 + offset * 150 + 122} 360h-122z`;
  return drawPath(path, ROW_COLORS[index % ROW_COLORS.length]);
}

export const tulipScene: Scene = [
  {
    markup:
      drawGradient('sky', 'M0 0H640V360H0z', ['#3AA0F5', '#BDEBFF', '#FFF3D6', '#FFF3D6']) +
      drawGlow(110, 80, 24, '#FFFBE0'),
  },
  scrollLeft(drawCloud(20, 190, 0.6, '#FFFFFF') + drawCloud(190, 160, 0.5, '#FFFFFF'), 1, 320),
  scrollLeft(drawCloud(220, 96, 1.3, '#FFFFFF') + drawCloud(520, 60, 0.9, '#FFFFFF'), 1),
  {
    markup:
      [40, 62, 88, 250, 274, 580, 606]
        .map((x, index) => drawCircle(x, 226, 13 + (index % 3) * 4, '#2B9464'))
        .join('') +
      drawPath('M0 230H640V360H0z', '#1F8A4C') +
      Array.from({ length: ROW_COUNT }, (_, index) => drawRow(index)).join('') +
      drawWindmill(170, 232, 0.45) +
      drawWindmill(440, 236, 1.15),
  },
];
