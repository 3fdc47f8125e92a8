import {
  drawCircle,
  drawGlow,
  drawGradient,
  drawLine,
  drawPath,
  drawPine,
  drawStars,
  placeShape,
  scatterShapes,
} from '@/constants/sceneShapes';

import { type Scene, swayLayer } from '../animation';

const FLAME = 'M0 0c-26 0-30-26-16-44q2 10 8 12c-4-20 2-34 14-46c0 22 20 30 20 54c0 14-10 24-26 24z';

export const campfireScene: Scene = [
  {
    markup:
      drawGradient('sky', 'M0 0H640V280H0z', ['#0A1140', '#24308C', '#7A4FB5']) +
      drawStars(110, 200) +
      drawGlow(516, 70, 20, '#F4F1FF') +
      drawPath('M0 230l96-92l60 52l84-100l110 116l60-50l90 66l70-44l70 40V290H0z', '#27276E') +
      drawPath('M240 90l-30 36l18-6l12 16l10-18l22 6zM96 138l-20 19l16-3l8 8l12-7z', '#A9A8F0') +
      [20, 58, 96, 470, 508, 552, 596, 630]
        .map((x, index) => drawPine(x, 276, 1.2 + (index % 3) * 0.4, '#10133F'))
        .join('') +
      drawGradient('ground', 'M0 270q320-26 640 0V360H0z', ['#2B1C55', '#120F33']) +
      [190, 130, 76]
        .map(
          (radius) =>
            `<ellipse cx="400" cy="314" rx="${radius}" ry="${radius / 4.4}" fill="#FF7A33" opacity="0.2"/>`,
        )
        .join('') +
      drawPath('M92 300l62-104l74-6l-50 118z', '#D9532F') +
      drawPath('M170 308l58-118l66 112z', '#FF9F43') +
      drawPath('M206 306l22-84l26 82z', '#FFE9A8') +
      [84, 60, 40].map((radius) => drawCircle(400, 280, radius, '#FF9F43', 0.13)).join('') +
      drawLine('M368 320l64-14M370 306l62 15', '#5A2B27', 10),
  },
  swayLayer(placeShape(drawPath(FLAME, '#FF5A2B'), 398, 310, 1.1), 2, 2, 3),
  swayLayer(placeShape(drawPath(FLAME, '#FFA62B'), 399, 310, 0.8), -2.5, 2, 4),
  swayLayer(placeShape(drawPath(FLAME, '#FFF0A8'), 400, 310, 0.45), 2, 1.5, 5),
  swayLayer(
    scatterShapes(9, { x: 372, y: 150, width: 60, height: 76 }, (x, y, variation) =>
      drawCircle(x, y, 0.8 + variation, '#FFC861'),
    ),
    6,
    10,
    1,
  ),
];
