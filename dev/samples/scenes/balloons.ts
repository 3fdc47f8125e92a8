import {
  drawBird,
  drawCloud,
  drawGlow,
  drawGradient,
  drawLine,
  drawPath,
  drawPine,
  placeShape,
} from '@/constants/sceneShapes';

import { type Scene, scrollLeft, swayLayer } from '../animation';

function drawBalloon(x: number, y: number, scale: number, colors: string[]): string {
  const stripes = [50, 34, 13].map((width, index) =>
    drawPath(
      `M0-56C${width * 0.6}-56 ${width}-34 ${width}-8C${width} 20 ${width * 0.4} 40 ${width * 0.24} 56H${-width * 0.24}C${-width * 0.4} 40 ${-width} 20 ${-width}-8C${-width}-34 ${-width * 0.6}-56 0-56z`,
      colors[index % colors.length],
    ),
  );
  const basket =
    drawLine('M-11 56l4 14M11 56l-4 14', '#4A2C3A', 1.2) + drawPath('M-9 69h18l-2 13h-14z', '#7A4630');
  return placeShape(basket + stripes.join(''), x, y, scale);
}

/** A portrait scene, 360 wide and 640 high. */
export const balloonScene: Scene = [
  {
    markup:
      drawGradient('sky', 'M0 0H360V560H0z', ['#1B8FE8', '#7FD4F5', '#FFE2B8', '#FFB48A']) +
      drawGlow(96, 478, 30, '#FFF8DC') +
      drawBird(60, 150, 1, '#17508F') +
      drawBird(84, 132, 0.7, '#17508F') +
      drawBalloon(160, 452, 0.22, ['#F77F9B', '#FFF6E5']) +
      drawPath('M0 520l60-30l60 24l90-56l70 44l80-24V640H0z', '#B77BB5') +
      drawPath('M0 550q90-40 190-6t170-14V640H0z', '#5D8F8A') +
      drawPath('M0 590q130-36 360 6V640H0z', '#23695F') +
      [26, 56, 88, 290, 326].map((x, index) => drawPine(x, 606, 0.8 + (index % 2) * 0.3, '#124A4A')).join(''),
  },
  scrollLeft(drawCloud(10, 270, 1.1, '#FFFFFF', 0.9) + drawCloud(220, 90, 0.9, '#FFFFFF', 0.85), 1, 360),
  swayLayer(drawBalloon(286, 170, 0.62, ['#5856D6', '#FFF6E5']), 8, 18, 1),
  swayLayer(drawBalloon(62, 362, 0.6, ['#12B886', '#FFE066']), -6, -20, 1),
  swayLayer(drawBalloon(196, 306, 1.45, ['#F03E3E', '#FFC233', '#FFF6E5']), 10, 22, 1),
];
