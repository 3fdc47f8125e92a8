import { getOutputGeometry } from '@/lib/editor/geometry';
import type { Rotation, Size } from '@/lib/media/types';

import type { ProcessingCase } from './processingCase';

const ROTATIONS: Rotation[] = [0, 90, 180, 270];
const SOURCE_SIZE: Size = { width: 1920, height: 1080 };
const CROP = { x: 100, y: 60, w: 1200, h: 900 };
const COLOR_MATRIX = [1, 2, 3, 0.1, 4, 5, 6, 0.2, 7, 8, 9, 0.4];
const DROPPED = -1;
const TOLERANCE = 1e-5;

/** The expected matrix is built from where the plan's transform sends the origin and the two unit vectors. */
function createGeometryCase(rotation: Rotation, flipH: boolean): ProcessingCase {
  const recipe = { crop: CROP, rotation, flipH, flipV: false, resolution: '480p' } as const;
  const { transform, width, height } = getOutputGeometry(recipe, SOURCE_SIZE);
  const { a, b, c, d, tx, ty } = transform;

  function mapDevicePoint(deviceX: number, deviceY: number): number[] {
    const x = ((deviceX + 1) / 2) * SOURCE_SIZE.width;
    const y = ((1 - deviceY) / 2) * SOURCE_SIZE.height;
    return [(2 * (a * x + c * y + tx)) / width - 1, 1 - (2 * (b * x + d * y + ty)) / height];
  }
  const origin = mapDevicePoint(0, 0);
  const getColumn = (point: number[]): number[] => [point[0] - origin[0], point[1] - origin[1], 0, 0];

  return {
    title: `the GL matrix matches rotation=${rotation} flipH=${flipH}`,
    operation: 'glMatrix',
    inputs: [
      [a, b, c, d],
      [tx, ty],
      [SOURCE_SIZE.width, SOURCE_SIZE.height, width, height],
    ],
    expected: [
      getColumn(mapDevicePoint(1, 0)),
      getColumn(mapDevicePoint(0, 1)),
      [0, 0, 1, 0],
      [...origin, 0, 1],
    ].flat(),
    tolerance: TOLERANCE,
  };
}

/** The segment is from 100 ms to 200 ms of the source, starts at 1 s in the output, and is limited to 60 fps. */
function createRetimingCase(
  title: string,
  speed: number,
  timesMs: number[],
  expectedMs: number[],
  frameStartMs = 100,
): ProcessingCase {
  return {
    title,
    operation: 'retime',
    inputs: [
      [frameStartMs * 1_000, 100_000, 200_000, 1_000_000],
      [speed, 60],
      timesMs.map((timeMs) => timeMs * 1_000),
    ],
    expected: expectedMs.map((timeMs) => (timeMs === DROPPED ? DROPPED : timeMs * 1_000)),
    tolerance: 1,
  };
}

export function createVideoCases(): ProcessingCase[] {
  return [
    ...ROTATIONS.flatMap((rotation) => [
      createGeometryCase(rotation, false),
      createGeometryCase(rotation, true),
    ]),
    createRetimingCase(
      'a segment is half-open',
      1,
      [99, 100, 150, 199, 200],
      [DROPPED, 1000, 1050, 1099, DROPPED],
    ),
    createRetimingCase('the first frame moves to the start', 1, [120, 160], [1000, 1060]),
    createRetimingCase('a still frame opens the segment', 1, [10, 20, 160], [DROPPED, 1000, 1060], 20),
    createRetimingCase('speed scales from the start of the segment', 0.25, [110, 150], [1000, 1200]),
    createRetimingCase(
      '60 fps with rounded times loses no frame',
      1,
      [100, 117, 133, 150, 167, 183],
      [1000, 1017, 1033, 1050, 1067, 1083],
    ),
    createRetimingCase(
      '120 fps loses every second frame',
      2,
      [100, 117, 133, 150, 167, 183],
      [1000, DROPPED, 1016.5, DROPPED, 1033.5, DROPPED],
    ),
    {
      title: 'times round to the nearest tick of 90 kHz, also after two hours',
      operation: 'mp4Tick',
      inputs: [[0, 41_708, 83_416, 125_125, 7_200_041_708]],
      expected: [0, 41_711, 83_411, 125_122, 7_200_041_711],
      tolerance: 0,
    },
    {
      title: 'the GL colour matrix is column-major',
      operation: 'glColorMatrix',
      inputs: [COLOR_MATRIX],
      expected: [1, 4, 7, 0, 2, 5, 8, 0, 3, 6, 9, 0, 0.1, 0.2, 0.4, 1],
      tolerance: TOLERANCE,
    },
    {
      title: 'the canvas colour matrix has offsets up to 255',
      operation: 'canvasColorMatrix',
      inputs: [COLOR_MATRIX],
      expected: [1, 2, 3, 0, 25.5, 4, 5, 6, 0, 51, 7, 8, 9, 0, 102, 0, 0, 0, 1, 0],
      tolerance: TOLERANCE,
    },
  ];
}
