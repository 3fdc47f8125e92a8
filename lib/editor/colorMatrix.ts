import type { ColorMatrix } from '@/lib/export/types';

import type { Filter, Recipe } from './recipe';

export type ColorSettings = Pick<Recipe, 'filter' | 'brightness' | 'contrast' | 'saturation'>;

type Rgb = readonly [red: number, green: number, blue: number];

export const IDENTITY_COLOR_MATRIX: ColorMatrix = [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0];

const BT709_LUMA_WEIGHTS: Rgb = [0.2126, 0.7152, 0.0722];
/** A red lens filter, as in black-and-white photography: darker skies and lighter skin. */
const RED_FILTER_LUMA_WEIGHTS: Rgb = [0.5, 0.45, 0.05];
const MAX_BRIGHTNESS_OFFSET = 0.3;
const MAX_CONTRAST_FACTOR = 2;
const CHANNEL_INDICES = [0, 1, 2];
const COLUMN_COUNT = 4;

/** Each filter's steps, in the order of application. */
const FILTER_STEPS: Record<Filter, ColorMatrix[]> = {
  vivid: [createSaturationMatrix(1.4), createContrastMatrix(1.1)],
  golden: [createSaturationMatrix(1.1), createLevelsMatrix([0.03, 0.01, -0.02], [1.1, 1.01, 0.82])],
  arctic: [createSaturationMatrix(0.82), createLevelsMatrix([-0.02, 0.01, 0.06], [0.93, 1.03, 1.1])],
  cinema: [createSaturationMatrix(0.85), createLevelsMatrix([-0.13, -0.01, 0.06], [1.1, 1.02, 0.94])],
  fade: [createSaturationMatrix(0.72), createLevelsMatrix([0.14, 0.13, 0.14], [0.97, 0.96, 0.92])],
  rose: [createSaturationMatrix(0.9), createLevelsMatrix([0.09, 0.02, 0.08], [1.06, 0.93, 0.97])],
  sepia: [createSaturationMatrix(0), createLevelsMatrix([0.1, 0.04, -0.02], [1.08, 0.98, 0.82])],
  mono: [createSaturationMatrix(0)],
  noir: [
    createSaturationMatrix(0, RED_FILTER_LUMA_WEIGHTS),
    createContrastMatrix(1.4),
    createBrightnessMatrix(-0.02),
  ],
};

/** The filter applies first, so that the adjustments act on what the user sees. */
export function getColorMatrix({ filter, brightness, contrast, saturation }: ColorSettings): ColorMatrix {
  return [
    ...(filter ? FILTER_STEPS[filter] : []),
    createSaturationMatrix(1 + saturation),
    createContrastMatrix(MAX_CONTRAST_FACTOR ** contrast),
    createBrightnessMatrix(brightness * MAX_BRIGHTNESS_OFFSET),
  ].reduce(concatenateMatrices, IDENTITY_COLOR_MATRIX);
}

export function isIdentityColorMatrix(matrix: ColorMatrix): boolean {
  return matrix.every((value, index) => value === IDENTITY_COLOR_MATRIX[index]);
}

function createSaturationMatrix(factor: number, lumaWeights: Rgb = BT709_LUMA_WEIGHTS): ColorMatrix {
  return CHANNEL_INDICES.flatMap((row) => [
    ...lumaWeights.map((weight, column) => weight * (1 - factor) + (row === column ? factor : 0)),
    0,
  ]);
}

/** Maps black to `blackPoint` and white to `whitePoint`, which tints shadows and highlights separately. */
function createLevelsMatrix(blackPoint: Rgb, whitePoint: Rgb): ColorMatrix {
  return CHANNEL_INDICES.flatMap((row) => [
    ...CHANNEL_INDICES.map((column) => (row === column ? whitePoint[row] - blackPoint[row] : 0)),
    blackPoint[row],
  ]);
}

function createContrastMatrix(factor: number): ColorMatrix {
  const black = (1 - factor) / 2;
  const white = (1 + factor) / 2;
  return createLevelsMatrix([black, black, black], [white, white, white]);
}

function createBrightnessMatrix(offset: number): ColorMatrix {
  return createLevelsMatrix([offset, offset, offset], [1 + offset, 1 + offset, 1 + offset]);
}

function concatenateMatrices(first: ColorMatrix, second: ColorMatrix): ColorMatrix {
  return second.map((value, index) => {
    const column = index % COLUMN_COUNT;
    const rowStart = index - column;
    const offset = column === COLUMN_COUNT - 1 ? value : 0;
    return CHANNEL_INDICES.reduce(
      (sum, channel) => sum + second[rowStart + channel] * first[channel * COLUMN_COUNT + column],
      offset,
    );
  });
}
