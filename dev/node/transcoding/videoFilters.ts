import { isIdentityColorMatrix } from '@/lib/editor/colorMatrix';
import type { ColorMatrix, TranscodePlan } from '@/lib/export/types';

import type { SourceFile } from './sourceFile';

export const LOOKUP_TABLE_FILE_NAME = 'color.cube';
export const TIMESCALE_HZ = 90_000;

/** Keeps a frame exactly on a segment boundary from falling on the wrong side by floating-point error. */
const BOUNDARY_EPSILON_SECONDS = 1e-7;
/** Containers round timestamps, so frames at exactly `frameRate` can be this much closer together. */
const TIMESTAMP_JITTER_SECONDS = 0.0015;
const ACCURATE_SCALING = 'flags=bicubic+accurate_rnd+full_chroma_int';
/** 203 cd/m² is the reference white of BT.2408. The Möbius curve leaves the mid-tones below it unchanged. */
const TONE_MAPPING_FILTERS = [
  // Some files tag only the transfer, and zscale fails without the rest.
  'setparams=colorspace=bt2020nc:color_primaries=bt2020',
  'zscale=transfer=linear:npl=203',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=mobius:desat=0',
  'zscale=transfer=bt709:matrix=bt709:range=limited',
  'format=yuv444p',
];

/** Everything but the reversal. The input must keep its container timestamps (`-copyts`). */
export function createVideoFilters(plan: TranscodePlan, source: SourceFile): string[] {
  return [
    ...createTimingFilters(plan, source),
    ...Array<string>(source.extraRotation / 90).fill('transpose=clock'),
    ...createGeometryFilters(plan),
    ...createColorFilters(plan, source),
  ];
}

/** An untagged source stays untagged and unconverted, so that players guess the same matrix for both. */
export function getColorTagArgs(plan: TranscodePlan, source: SourceFile): string[] {
  if (!isBt709Output(plan, source)) return [];
  return ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709', '-color_range', 'tv'];
}

/** Interpolating between the unclamped corners of the RGB cube reproduces an affine map exactly. */
export function createLookupTable(matrix: ColorMatrix): string {
  const corners = Array.from({ length: 8 }, (_, index) => [index & 1, (index >> 1) & 1, index >> 2, 1]);
  const lines = corners.map((corner) =>
    [0, 4, 8]
      .map((rowStart) => corner.reduce((sum, value, column) => sum + value * matrix[rowStart + column], 0))
      .map((value) => value.toFixed(6))
      .join(' '),
  );
  return ['LUT_3D_SIZE 2', ...lines, ''].join('\n');
}

function isBt709Output({ isHdr }: TranscodePlan, { colorSpace }: SourceFile): boolean {
  return isHdr || colorSpace !== undefined;
}

function createTimingFilters({ segments, speed, frameRate }: TranscodePlan, source: SourceFile): string[] {
  const toTimestamp = (positionMs: number): number =>
    source.originSeconds + positionMs / 1000 - BOUNDARY_EPSILON_SECONDS;
  const ranges = segments.map(({ frameStartMs, startMs, endMs }) => ({
    frameStart: toTimestamp(frameStartMs),
    start: toTimestamp(startMs),
    end: toTimestamp(endMs),
  }));
  const isKept = formatSum(ranges.map(({ frameStart, end }) => `gte(t,${frameStart})*lt(t,${end})`));
  const isDue = `not(lt(t-prev_selected_t,${speed * (1 / frameRate - TIMESTAMP_JITTER_SECONDS)}))`;
  const keptSeconds = formatSum(ranges.map(({ start, end }) => `clip(T-(${start}),0,${end - start})`));
  return [
    // Ends the decoding. The margin leaves the exact boundary to `select`.
    `trim=end=${(ranges[ranges.length - 1].end + 1).toFixed(6)}`,
    `select='(${isKept})*${isDue}'`,
    `settb=1/${TIMESCALE_HZ}`,
    `setpts='if(N,round((${keptSeconds})/${speed}/TB),0)'`,
  ];
}

/** A balanced tree, because ffmpeg limits an expression's depth and parses `a+b+c` as a chain. */
function formatSum(terms: string[]): string {
  if (terms.length === 1) return terms[0];
  const middleIndex = terms.length >> 1;
  return `(${formatSum(terms.slice(0, middleIndex))})+(${formatSum(terms.slice(middleIndex))})`;
}

/** Plans hold only right angles, so the transform splits into a crop, a transposition, flips and a scale. */
function createGeometryFilters(plan: TranscodePlan): string[] {
  const { a, b, c, d, tx, ty } = plan.transform;
  const { outputWidth, outputHeight } = plan;
  const isTransposed = a === 0;
  const [left, width] = isTransposed ? invertAxis(b, ty, outputHeight) : invertAxis(a, tx, outputWidth);
  const [top, height] = isTransposed ? invertAxis(c, tx, outputWidth) : invertAxis(d, ty, outputHeight);
  return [
    `scale=${plan.sourceWidth}:${plan.sourceHeight}`,
    `crop=${width}:${height}:${left}:${top}:exact=1`,
    ...(isTransposed ? ['transpose=cclock_flip'] : []),
    ...(a + c < 0 ? ['hflip'] : []),
    ...(b + d < 0 ? ['vflip'] : []),
    `scale=${outputWidth}:${outputHeight}`,
    'setsar=1',
  ];
}

/** The source interval that `output = factor · source + offset` maps onto 0 to `outputLength`. */
function invertAxis(factor: number, offset: number, outputLength: number): [start: number, length: number] {
  const start = Math.min(-offset / factor, (outputLength - offset) / factor);
  return [Math.round(start), Math.round(outputLength / Math.abs(factor))];
}

function createColorFilters(plan: TranscodePlan, source: SourceFile): string[] {
  const outputMatrix = isBt709Output(plan, source) ? 'bt709' : 'bt601';
  const matrixFilters = [`scale=${ACCURATE_SCALING}`, 'format=gbrp', `lut3d=${LOOKUP_TABLE_FILE_NAME}`];
  return [
    ...(plan.isHdr ? TONE_MAPPING_FILTERS : []),
    ...(isIdentityColorMatrix(plan.colorMatrix) ? [] : matrixFilters),
    `scale=out_color_matrix=${outputMatrix}:out_range=limited:${ACCURATE_SCALING}`,
    'format=yuv420p',
  ];
}
