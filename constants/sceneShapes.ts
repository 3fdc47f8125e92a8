/** SVG markup for the illustrations, which are drawn on a 640 × 360 canvas. */
export const SCENE_WIDTH = 640;
export const SCENE_HEIGHT = 360;

export interface Area {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function placeShape(markup: string, x: number, y: number, scale = 1): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${markup}</g>`;
}

export function drawPath(path: string, fill: string, opacity = 1): string {
  return `<path d="${path}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawLine(path: string, stroke: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" opacity="${opacity}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string, opacity = 1): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;
}

/** Fills `path` with evenly spaced `colors` from top to bottom. `id` is unique among all scenes. */
export function drawGradient(id: string, path: string, colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<defs><linearGradient id="${id}" x1="0" y1="0" x2="0" y2="1">${stops.join('')}</linearGradient></defs>${drawPath(path, `url(#${id})`)}`;
}

/** A disc inside three fainter rings. */
export function drawGlow(x: number, y: number, radius: number, color: string): string {
  const rings = [2.9, 2.1, 1.45].map((factor) => drawCircle(x, y, radius * factor, color, 0.12));
  return rings.join('') + drawCircle(x, y, radius, color);
}

export function drawCloud(x: number, y: number, scale: number, color: string, opacity = 1): string {
  const path = 'M0 0a11 11 0 0 1 4-21a17 17 0 0 1 26-11a23 23 0 0 1 43 3a15 15 0 0 1 19 10a10 10 0 0 1 2 19z';
  return placeShape(drawPath(path, color, opacity), x, y, scale);
}

export function drawPine(x: number, y: number, scale: number, color: string): string {
  return placeShape(
    drawPath('M0-60l11 21h-5l11 18h-6l11 17h-19v8h-6v-8h-19l11-17h-6l11-18h-5z', color),
    x,
    y,
    scale,
  );
}

export function drawBird(x: number, y: number, scale: number, color: string): string {
  return placeShape(drawLine('M-9-3q5-4 9 3q4-7 9-3', color, 1.8), x, y, scale);
}

/** Spreads shapes over `area` on a low-discrepancy sequence. `variation` is from 0 to 1. */
export function scatterShapes(
  count: number,
  area: Area,
  drawShape: (x: number, y: number, variation: number) => string,
): string {
  const getFraction = (index: number, step: number): number =>
    ((index + count) ** 2 * 0.013 + index * step) % 1;
  return Array.from({ length: count }, (_, index) =>
    drawShape(
      Math.round(area.x + getFraction(index, 0.7549) * area.width),
      Math.round(area.y + ((index + 0.5) / count) * area.height),
      Number(getFraction(index, 0.5698).toFixed(2)),
    ),
  ).join('');
}

export function drawStars(count: number, height: number, width = SCENE_WIDTH): string {
  return scatterShapes(count, { x: 0, y: 0, width, height }, (x, y, variation) =>
    drawCircle(x, y, 0.5 + variation, '#FFFFFF', 0.35 + variation * 0.6),
  );
}
