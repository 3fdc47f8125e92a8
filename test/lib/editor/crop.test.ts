import {
  createCrop,
  type CropFrame,
  dragCropHandle,
  findCropHandle,
  getCropFrame,
  selectAspect,
  setCropLength,
} from '@/lib/editor/crop';
import { createDefaultRecipe, type Recipe } from '@/lib/editor/recipe';
import { createMediaInfo } from '@/test/fakes/data';

const SOURCE = createMediaInfo();
const RECT = { x: 400, y: 200, w: 600, h: 600 };
const FREE_FRAME: CropFrame = { rect: RECT, bounds: SOURCE, ratio: null };
const SQUARE_FRAME: CropFrame = { ...FREE_FRAME, ratio: 1 };
const createRecipe = (changes: Partial<Recipe> = {}) => ({ ...createDefaultRecipe(SOURCE), ...changes });

describe('dragCropHandle', () => {
  test('keeps the opposite corner in position', () => {
    expect(dragCropHandle(FREE_FRAME, { sideX: -1, sideY: -1 }, 100, -50)).toEqual({
      x: 500,
      y: 150,
      w: 500,
      h: 650,
    });
  });

  test('changes one dimension with an edge handle', () => {
    expect(dragCropHandle(FREE_FRAME, { sideX: 1, sideY: 0 }, 100, 300)).toEqual({ ...RECT, w: 700 });
  });

  test('stops at 64 px a side', () => {
    expect(dragCropHandle(FREE_FRAME, { sideX: 1, sideY: 1 }, -5000, -5000)).toEqual({
      ...RECT,
      w: 64,
      h: 64,
    });
  });

  test('stops at the edge of the picture', () => {
    expect(dragCropHandle(FREE_FRAME, { sideX: -1, sideY: 1 }, -5000, 5000)).toEqual({
      x: 0,
      y: 200,
      w: 1000,
      h: 880,
    });
  });

  test('moves the frame without resizing it at the edge of the picture', () => {
    expect(dragCropHandle(FREE_FRAME, { sideX: 0, sideY: 0 }, 5000, -20)).toEqual({
      ...RECT,
      x: 1320,
      y: 180,
    });
  });

  test('keeps the ratio when a corner reaches the edge of the picture', () => {
    expect(dragCropHandle(SQUARE_FRAME, { sideX: 1, sideY: 1 }, 5000, 0)).toEqual({
      ...RECT,
      w: 880,
      h: 880,
    });
  });

  test('keeps the ratio about the centre line with an edge handle', () => {
    expect(dragCropHandle(SQUARE_FRAME, { sideX: 0, sideY: 1 }, 0, -200)).toEqual({
      x: 500,
      y: 200,
      w: 400,
      h: 400,
    });
  });

  test('stops the shorter side of a 16:9 frame at 64 px', () => {
    const frame = { ...FREE_FRAME, ratio: 16 / 9 };

    expect(dragCropHandle(frame, { sideX: 1, sideY: 1 }, -5000, -5000)).toMatchObject({ w: 114, h: 64 });
  });
});

test('setCropLength resizes about the centre', () => {
  expect(setCropLength(FREE_FRAME, 'height', 200)).toEqual({ ...RECT, y: 400, h: 200 });
});

test('createCrop gives no crop for the whole picture', () => {
  expect(
    createCrop({ x: 0, y: 0, w: 1080, h: 1920 }, createRecipe({ rotation: 90 }), SOURCE),
  ).toBeUndefined();
});

describe('selectAspect', () => {
  test.each([
    ['1:1', { x: 420, y: 0, w: 1080, h: 1080 }],
    ['4:5', { x: 528, y: 0, w: 864, h: 1080 }],
    ['9:16', { x: 656, y: 0, w: 608, h: 1080 }],
    ['4:3', { x: 240, y: 0, w: 1440, h: 1080 }],
    ['16:9', undefined],
    ['original', undefined],
  ] as const)('takes the largest centred %s frame', (aspect, expectedCrop) => {
    expect(selectAspect(createRecipe(), aspect, SOURCE)).toEqual({ aspect, crop: expectedCrop });
  });

  test('applies the ratio to the rotated picture', () => {
    const recipe = createRecipe({ rotation: 90 });

    const { rect } = getCropFrame({ ...recipe, ...selectAspect(recipe, '16:9', SOURCE) }, SOURCE);

    expect(rect).toEqual({ x: 0, y: 656, w: 1080, h: 608 });
  });

  test('keeps the area and the centre of a smaller crop', () => {
    expect(selectAspect(createRecipe({ crop: RECT }), '16:9', SOURCE).crop).toEqual({
      x: 300,
      y: 275,
      w: 800,
      h: 450,
    });
  });

  test('keeps the crop when the shape becomes free', () => {
    expect(selectAspect(createRecipe({ crop: RECT, aspect: '1:1' }), 'free', SOURCE)).toStrictEqual({
      aspect: undefined,
    });
  });
});

describe('findCropHandle', () => {
  test.each([
    ['a corner', 390, 810, { sideX: -1, sideY: 1 }],
    ['an edge', 1010, 500, { sideX: 1, sideY: 0 }],
    ['the inside', 700, 500, { sideX: 0, sideY: 0 }],
    ['nothing outside the reach', 370, 500, null],
  ])('finds %s', (_, x, y, expectedHandle) => {
    expect(findCropHandle(RECT, x, y, 22)).toEqual(expectedHandle);
  });

  test('finds the inside of a frame that is smaller than the reach', () => {
    expect(findCropHandle({ x: 0, y: 0, w: 18, h: 18 }, 9, 9, 22)).toEqual({ sideX: 0, sideY: 0 });
  });
});
