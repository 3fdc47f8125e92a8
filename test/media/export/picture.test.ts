import { readFileSync, writeFileSync } from 'node:fs';

import type { Recipe } from '@/lib/editor/recipe';
import type { TranscodePlan } from '@/lib/export/types';
import { clamp } from '@/utils/math';

import { exportFile } from '../support/exportFile';
import { getColorError, inspectFile, readFirstFrame } from '../support/measureVideo';
import { HEIGHT, WIDTH, createFixture, createStillVideo } from '../support/videoFixtures';

const CORNER_COLORS = { R: [200, 40, 40], G: [40, 180, 60], B: [50, 70, 210], Y: [220, 200, 150] };
const getQuadrantColor = (x: number, y: number) =>
  Object.values(CORNER_COLORS)[(x < WIDTH / 2 ? 0 : 1) + (y < HEIGHT / 2 ? 0 : 2)];

/** Red and green above blue and yellow. */
const quadrantsPath = createStillVideo('quadrants.mp4', getQuadrantColor);

type Frame = ReturnType<typeof readFirstFrame>;

async function exportFrame(sourcePath: string, changes: Partial<Recipe> = {}) {
  const { outputPath, plan } = await exportFile(sourcePath, { quality: 'medium', ...changes });
  return { ...readFirstFrame(outputPath), outputPath, plan: plan as TranscodePlan };
}

function getColorName(color: number[]) {
  return (
    Object.entries(CORNER_COLORS).find(([, expected]) => getColorError(color, expected) < 40)?.[0] ?? '?'
  );
}

/** Top left, top right, bottom left, bottom right. */
function getCornerColors({ width, height, getColor }: Frame) {
  return [getColor(4, 4), getColor(width - 5, 4), getColor(4, height - 5), getColor(width - 5, height - 5)];
}

const getCornerNames = (frame: Frame) => getCornerColors(frame).map(getColorName).join('');

function countRedPixels({ width, height, getColor }: Frame) {
  const colors = Array.from({ length: width * height }, (_, index) =>
    getColor(index % width, Math.floor(index / width)),
  );
  return colors.filter((color) => getColorName(color) === 'R').length;
}

describe.each([
  { name: 'the whole picture', crop: undefined, sides: [160, 96], redPixelCount: 80 * 48 },
  { name: 'a crop', crop: { x: 60, y: 32, w: 90, h: 64 }, sides: [90, 64], redPixelCount: 20 * 16 },
])('$name', ({ crop, sides, redPixelCount }) => {
  test.each([
    [0, false, false, 'RGBY'],
    [0, true, false, 'GRYB'],
    [0, false, true, 'BYRG'],
    [0, true, true, 'YBGR'],
    [90, false, false, 'BRYG'],
    [90, true, false, 'RBGY'],
    [90, false, true, 'YGBR'],
    [90, true, true, 'GYRB'],
    [180, false, false, 'YBGR'],
    [180, true, false, 'BYRG'],
    [180, false, true, 'GRYB'],
    [180, true, true, 'RGBY'],
    [270, false, false, 'GYRB'],
    [270, true, false, 'YGBR'],
    [270, false, true, 'RBGY'],
    [270, true, true, 'BRYG'],
  ] as const)(
    'with rotation=%d, flipH=%s and flipV=%s has the corners %s',
    async (rotation, flipH, flipV, corners) => {
      const frame = await exportFrame(quadrantsPath, { crop, rotation, flipH, flipV });

      expect(getCornerNames(frame)).toBe(corners);
      expect(rotation % 180 === 0 ? [frame.width, frame.height] : [frame.height, frame.width]).toEqual(sides);
      expect(countRedPixels(frame) / redPixelCount).toBeCloseTo(1, 0.6);
    },
  );
});

describe("the source's own geometry applies before the crop", () => {
  /** Overwrites the track's display matrix, which ffmpeg 5 cannot write with a mirror. */
  function createWithMatrix(fileName: string, [a, b, c, d]: number[]) {
    const filePath = createFixture(fileName, ['-i', quadrantsPath, '-c', 'copy']);
    const bytes = readFileSync(filePath);
    [a, b, 0, c, d].forEach((value, index) =>
      bytes.writeInt32BE(value * 65_536, bytes.indexOf('tkhd') + 44 + index * 4),
    );
    writeFileSync(filePath, bytes);
    return filePath;
  }

  test('for a rotated source', async () => {
    const frame = await exportFrame(createWithMatrix('rotated.mp4', [0, 1, -1, 0]), {
      crop: { x: 0, y: 0, w: 96, h: 64 },
      rotation: 90,
    });

    expect([frame.width, frame.height, getCornerNames(frame)]).toEqual([64, 96, 'BBRR']);
  });

  test('for a mirrored source', async () => {
    const frame = await exportFrame(createWithMatrix('mirrored.mp4', [-1, 0, 0, 1]), {
      crop: { x: 0, y: 0, w: 64, h: 96 },
    });

    expect(getCornerNames(frame)).toBe('GGYY');
  });

  test('for an anamorphic source', async () => {
    const sourcePath = createStillVideo('anamorphic.mp4', getQuadrantColor, ['-vf', 'setsar=2']);
    const frame = await exportFrame(sourcePath, { crop: { x: 20, y: 0, w: 130, h: 96 } });

    expect([frame.width, frame.height, getCornerNames(frame)]).toEqual([130, 96, 'RRBB']);
  });
});

test('keeps the picture when a tiny source limits the bitrate to a few kbps', async () => {
  const sourcePath = createFixture('black.mp4', [
    '-f',
    'lavfi',
    '-i',
    'color=black:1280x720:r=30:d=2',
    '-preset',
    'superfast',
  ]);
  const { getColor } = await exportFrame(sourcePath, { quality: 'high' });

  expect(getColorError(getColor(640, 700), [0, 0, 0])).toBeLessThanOrEqual(4);
});

test('an odd crop gives even dimensions', async () => {
  const { width, height } = await exportFrame(quadrantsPath, { crop: { x: 1, y: 3, w: 101, h: 67 } });

  expect([width, height]).toEqual([100, 66]);
});

describe('colours are within 4/255 of the matrix', () => {
  const bt709Args = ['-vf', 'scale=out_color_matrix=bt709', '-colorspace', 'bt709'];
  const sourcePaths = {
    untagged: quadrantsPath,
    'BT.709': createStillVideo('bt709.mp4', getQuadrantColor, bt709Args),
    'full-range BT.601': createStillVideo('full.mp4', getQuadrantColor, [
      '-pix_fmt',
      'yuvj420p',
      '-colorspace',
      'smpte170m',
    ]),
  };

  test.each<[keyof typeof sourcePaths, Partial<Recipe>]>([
    ['untagged', {}],
    ['untagged', { filter: 'sepia' }],
    ['BT.709', { filter: 'cinema', brightness: -0.4 }],
    ['BT.709', { filter: 'vivid', contrast: 1, saturation: 1 }],
    ['full-range BT.601', {}],
    ['full-range BT.601', { contrast: -0.5, reverse: true }],
  ])('for a %s source with %j', async (sourceName, changes) => {
    const frame = await exportFrame(sourcePaths[sourceName], changes);
    const { colorMatrix } = frame.plan;
    const expectedColors = getCornerColors(readFirstFrame(sourcePaths[sourceName])).map((color) =>
      [0, 4, 8].map((row) =>
        clamp(
          [...color, 255].reduce((sum, value, column) => sum + value * colorMatrix[row + column], 0),
          0,
          255,
        ),
      ),
    );

    expect(getColorError(getCornerColors(frame).flat(), expectedColors.flat())).toBeLessThanOrEqual(4);
  });
});

test.each(['smpte2084', 'arib-std-b67'])(
  'HDR with the %s transfer keeps its saturation in BT.709',
  async (transfer) => {
    const toHdr = `zscale=min=170m:tin=bt709:pin=bt709:t=${transfer}:p=bt2020:m=2020_ncl:npl=203,format=yuv420p10le`;
    const sourcePath = createFixture(`${transfer}.mp4`, [
      ...[
        '-i',
        quadrantsPath,
        '-vf',
        toHdr,
        '-c:v',
        'libx265',
        '-preset',
        'ultrafast',
        '-x265-params',
        'log-level=none',
      ],
      ...['-color_trc', transfer, '-color_primaries', 'bt2020', '-colorspace', 'bt2020nc'],
    ]);
    const frame = await exportFrame(sourcePath);

    expect(getCornerNames(readFirstFrame(sourcePath))).not.toBe('RGBY');
    expect(getCornerNames(frame)).toBe('RGBY');
    expect(inspectFile(frame.outputPath).streams[0].color_transfer).toBe('bt709');
  },
);
