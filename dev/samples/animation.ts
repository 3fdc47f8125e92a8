import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type BBox, Resvg } from '@resvg/resvg-js';

import { type Area, placeShape, SCENE_HEIGHT, SCENE_WIDTH } from '@/constants/sceneShapes';
import type { Size } from '@/lib/media/types';
import { clamp } from '@/utils/math';

/** Distances are in canvas units. Counts are per loop and whole, so that the loop has no visible joint. */
export interface Layer {
  markup: string;
  /** Repeats the layer every `period` units, and moves it left or up by `count` periods. */
  scroll?: { axis: 'x' | 'y'; period: number; count: number };
  /** Moves the layer around an ellipse with these radii. */
  sway?: { x: number; y: number; count: number };
}

/** From back to front. The first layer is still and opaque. */
export type Scene = Layer[];

export interface LoopFormat extends Size {
  frameRate: number;
  durationS: number;
}

const RESVG_OPTIONS = { font: { loadSystemFonts: false } };

export function scrollLeft(markup: string, count: number, period = SCENE_WIDTH): Layer {
  return { markup, scroll: { axis: 'x', period, count } };
}

export function scrollUp(markup: string, count: number, period = SCENE_HEIGHT): Layer {
  return { markup, scroll: { axis: 'y', period, count } };
}

export function swayLayer(markup: string, x: number, y: number, count: number): Layer {
  return { markup, sway: { x, y, count } };
}

function repeatMarkup({ markup, scroll }: Layer): string {
  if (!scroll) return markup;
  const { axis, period } = scroll;
  const offsets = Array.from(
    { length: Math.ceil(SCENE_WIDTH / period) + 3 },
    (_, index) => (index - 1) * period,
  );
  return offsets
    .map((offset) => placeShape(markup, axis === 'x' ? offset : 0, axis === 'y' ? offset : 0))
    .join('');
}

function createSvg(markup: string, { x, y, width, height }: Area, scale: number): string {
  const size = `width="${width}" height="${height}" viewBox="${x} ${y} ${width} ${height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${placeShape(markup, 0, 0, scale)}</svg>`;
}

/** The pixels of a layer that ever come into view. Blending only those makes ffmpeg several times faster. */
function getVisibleArea(layer: Layer, frame: Size, scale: number): Area {
  const svg = createSvg(repeatMarkup(layer), { x: 0, y: 0, ...frame }, scale);
  const bounds = new Resvg(svg, RESVG_OPTIONS).getBBox() as BBox;

  function getSpan(axis: 'x' | 'y', dimension: keyof Size): [number, number] {
    const margin = Math.abs(layer.sway?.[axis] ?? 0) * scale;
    const period = layer.scroll?.axis === axis ? layer.scroll.period * scale : 0;
    const limit = frame[dimension] + margin + period;
    const start = 2 * Math.floor(clamp(bounds[axis], -margin, limit) / 2);
    const end = 2 * Math.ceil(clamp(bounds[axis] + bounds[dimension], -margin, limit) / 2);
    return [start, end - start];
  }

  const [x, width] = getSpan('x', 'width');
  const [y, height] = getSpan('y', 'height');
  return { x, y, width, height };
}

/** An ffmpeg expression of the time `t`. */
function createPosition(
  layer: Layer,
  axis: 'x' | 'y',
  originPx: number,
  scale: number,
  durationS: number,
): string {
  const { scroll, sway } = layer;
  if (scroll?.axis === axis)
    return `${originPx}-${scroll.period * scale}*mod(t*${scroll.count}/${durationS},1)`;
  if (!sway) return String(originPx);
  return `${originPx}+${sway[axis] * scale}*${axis === 'x' ? 'sin' : 'cos'}(2*PI*t*${sway.count}/${durationS})`;
}

/** Writes each layer as a PNG file, and resolves with the ffmpeg arguments that animate them as `[video]`. */
export async function renderScene(scene: Scene, format: LoopFormat, directory: string): Promise<string[]> {
  const { width, height, frameRate, durationS } = format;
  const scale = Math.max(width, height) / SCENE_WIDTH;
  const inputs: string[] = [];
  const filters: string[] = [];

  for (const [index, layer] of scene.entries()) {
    const area =
      index === 0 ? { x: 0, y: 0, width, height } : getVisibleArea(layer, { width, height }, scale);
    const imagePath = path.join(directory, `layer${index}.png`);
    const svg = createSvg(repeatMarkup(layer), area, scale);
    await writeFile(imagePath, new Resvg(svg, RESVG_OPTIONS).render().asPng());
    inputs.push('-framerate', String(frameRate), '-i', imagePath);

    const source = `[${index}]scale=out_color_matrix=bt709`;
    const output = index === scene.length - 1 ? '[video]' : `[stack${index}]`;
    if (index === 0) {
      filters.push(
        `${source},format=yuv420p,loop=${frameRate * durationS - 1}:1,setpts=N/${frameRate}/TB${output}`,
      );
    } else {
      const [x, y] = (['x', 'y'] as const).map((axis) =>
        createPosition(layer, axis, area[axis], scale, durationS),
      );
      filters.push(`${source},format=yuva420p[layer${index}]`);
      filters.push(`[stack${index - 1}][layer${index}]overlay='${x}':'${y}'${output}`);
    }
  }
  return [...inputs, '-filter_complex', filters.join(';')];
}
