import { drawCircle, drawGradient, drawLine, drawPath, drawStars, placeShape } from '@/constants/sceneShapes';

import { type Scene, scrollUp, swayLayer } from '../animation';

const ROCKET =
  drawPath('M-20 20l-22 34v16l24-14zM20 20l22 34v16l-24-14z', '#E5383B') +
  drawPath('M0-96c30 30 30 100 18 154h-36c-12-54-12-124 18-154z', '#FFF9EE') +
  drawPath('M0-96c30 30 30 100 18 154h-12c10-54 12-120-6-154z', '#CFD8F5') +
  drawPath('M0-96q14 14 19 36h-38q5-22 19-36zM-14 58h28l3 9h-34z', '#E5383B') +
  drawCircle(0, -26, 13, '#142046') +
  drawCircle(0, -26, 9, '#00C7FF');

export const rocketScene: Scene = [
  {
    markup:
      drawGradient('sky', 'M0 0H640V360H0z', ['#090B2E', '#1A2A8F', '#0A64FF']) +
      drawCircle(110, 96, 34, '#FFB25E') +
      drawLine('M76 90q-44 22-12 26q50-2 92-36q10-12-16-6', '#FFE9C7', 4) +
      drawCircle(548, 66, 15, '#DDE3FF') +
      [560, 546].map((radius) => drawCircle(320, 820, radius, '#7FE7FF', 0.22)).join('') +
      drawCircle(320, 820, 534, '#27B4F5') +
      drawPath(
        'M96 346q50-34 120-40q30 12-6 26q40 6 20 28H90zM400 304q90 6 160 46l-90 10q-10-24-50-24q-40-14-20-32z',
        '#3DD68C',
      ),
  },
  scrollUp(drawStars(70, 360), -1),
  swayLayer(
    placeShape(
      drawPath('M-16 64q-12 50 16 120q28-70 16-120z', '#FF7A33') +
        drawPath('M-9 64q-6 32 9 76q15-44 9-76z', '#FFF0A8') +
        ROCKET,
      330,
      136,
    ),
    10,
    12,
    2,
  ),
];
