import { drawGradient, drawLine, drawPath, drawPine, drawStars, placeShape } from '@/constants/sceneShapes';

import { type Scene, scrollLeft, swayLayer } from '../animation';

function drawCarriage(x: number): string {
  const windows = [8, 28, 48, 68].map((left) => `M${left}-28h14v12h-14z`).join('');
  const markup =
    drawPath('M0-4v-26q0-7 7-7h76q7 0 7 7v26z', '#E5383B') +
    drawPath(windows, '#FFE9A8') +
    drawLine('M1-10h88', '#FFF6E5', 2) +
    drawLine('M12-2h14M64-2h14M90-7h5', '#0B1233', 5);
  return placeShape(markup, x, 262);
}

const VIADUCT_ARCH = 'M-1 262H81V360H70V312a30 30 0 0 0-60 0V360H-1z';

export const trainScene: Scene = [
  {
    markup:
      drawGradient('sky', 'M0 0H640V360H0z', ['#071038', '#0C4670', '#1FA59A', '#1FA59A']) +
      drawStars(80, 180) +
      drawGradient('aurora', 'M0 40q110-60 250 0t390-50V96q-220 100-380 34T0 128z', [
        '#5CFFC000',
        '#5CFFC022',
        '#5CFFC0BB',
      ]) +
      drawGradient('veil', 'M120 0H640V30q-150 70-290 30T120 0z', ['#B36BFF00', '#B36BFF88']) +
      drawPath('M0 230l84-84l56 46l96-84l88 92l70-50l66 44l80-70l100 96V360H0z', '#16407A') +
      drawPath(
        'M236 108l-44 39l24-5l12 18l14-22l30 8zM540 124l-34 30l22-5l10 14l10-17l22 7zM84 146l-26 26l20-5l8 9l20-10z',
        '#DDF6FF',
      ),
  },
  scrollLeft(
    drawPath('M0 326q80-20 160-4t160 4V360H0z', '#7FB6E3') +
      [24, 60, 96, 190, 230, 280]
        .map((x, index) => drawPine(x, 330, 0.5 + (index % 3) * 0.1, '#0D2C5E'))
        .join(''),
    1,
    320,
  ),
  scrollLeft(drawPath(VIADUCT_ARCH, '#0B1233') + drawPath('M-1 262H81v4H-1z', '#DDF6FF'), 10, 80),
  swayLayer(
    [70, 165, 260].map(drawCarriage).join('') +
      drawPath('M456 246l230-36v60z', '#FFF3C4', 0.4) +
      drawPath('M355 258v-26q0-7 7-7h62q26 4 36 33z', '#E5383B') +
      drawPath('M364 234h14v12h-14zM412 232h16q10 4 15 14h-31z', '#FFE9A8') +
      drawLine('M367 260h16M426 260h16', '#0B1233', 5),
    40,
    0,
    1,
  ),
];
