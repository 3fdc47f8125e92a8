import {
  drawCloud,
  drawGlow,
  drawGradient,
  drawLine,
  drawPath,
  drawStars,
  placeShape,
} from '@/constants/sceneShapes';

import { type Scene, scrollLeft, swayLayer } from '../animation';

function drawWave(y: number, color: string, crestColor: string): string {
  const crest = `M-1 ${y}q40 0 62-16q10-6 20-2q-8 14 80 18`;
  return drawPath(`${crest}V360H-1z`, color) + drawLine(crest, crestColor, 2.2);
}

export const lighthouseScene: Scene = [
  {
    markup:
      drawGradient('sky', 'M0 0H640V270H0z', ['#10265E', '#2769B0', '#8FE0DA']) +
      drawStars(40, 120) +
      drawCloud(60, 200, 1.3, '#C9F3F0', 0.55) +
      drawCloud(520, 170, 1, '#C9F3F0', 0.45) +
      drawPath('M430 84L0 20V150z', '#FFF3B0', 0.3) +
      drawPath('M430 84L0 56V114zM430 84l210-30v60z', '#FFF3B0', 0.35) +
      drawPath('M0 256H640V360H0z', '#1D78B8') +
      drawPath('M412 102h36l12 132h-60z', '#FFF9EE') +
      drawPath('M409.6 128h40.8l2.4 26h-45.6zM405 180h50l2.4 26h-54.8zM411 72l19-18l19 18z', '#E5383B') +
      drawGlow(430, 84, 12, '#FFF3B0') +
      drawLine('M407 100h46M416 98V72M444 98V72M430 162v8', '#142046', 4) +
      drawPath('M456 234v-28h52v28z', '#FFF9EE') +
      drawPath('M454 208l8-18h42l10 18z', '#E5383B') +
      drawPath('M468 214h9v9h-9zM488 214h9v9h-9z', '#FFB020') +
      drawPath('M300 310l34-44l32-8l20-28h140l26 22l44 10l44 30v68H300z', '#142046') +
      drawPath('M386 230h50l-26 26l-32 10l-22 30l10-38z', '#2B3F7A'),
  },
  swayLayer(
    placeShape(
      drawPath('M-38-10h80l-14 20h-58z', '#E5383B') +
        drawPath('M-20-10v-20h28l6 20z', '#FFF9EE') +
        drawPath('M-13-25h16v8h-16z', '#FFB020') +
        drawLine('M22-10v-36', '#142046', 2.5),
      150,
      280,
    ),
    24,
    5,
    2,
  ),
  scrollLeft(drawWave(298, '#1663A8', '#A5ECF2'), 2, 160),
  scrollLeft(placeShape(drawWave(334, '#0E3F85', '#E4FBFF'), 70, 0), 4, 160),
];
