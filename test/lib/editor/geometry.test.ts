import { getEditedSize, getOutputGeometry } from '@/lib/editor/geometry';

const FULL_HD = { width: 1920, height: 1080 };
const UNEDITED = { rotation: 0, flipH: false, flipV: false, resolution: 'original' } as const;

test('an unedited picture has the identity transform', () => {
  expect(getOutputGeometry(UNEDITED, FULL_HD)).toEqual({
    ...FULL_HD,
    transform: { a: 1, b: 0, c: 0, d: 1, tx: 0, ty: 0 },
  });
});

test('a rotation by 90° moves the top left corner to the top right', () => {
  expect(getOutputGeometry({ ...UNEDITED, rotation: 90 }, FULL_HD).transform).toEqual({
    a: 0,
    b: 1,
    c: -1,
    d: 0,
    tx: 1080,
    ty: 0,
  });
});

test('a flip applies after the crop and the rotation', () => {
  const recipe = { ...UNEDITED, crop: { x: 100, y: 40, w: 600, h: 400 }, rotation: 90, flipH: true } as const;

  expect(getOutputGeometry(recipe, FULL_HD).transform).toEqual({ a: 0, b: 1, c: 1, d: 0, tx: -40, ty: -100 });
});

test("the edited size swaps the crop's sides at 270°", () => {
  expect(getEditedSize({ crop: { x: 0, y: 0, w: 601, h: 400 }, rotation: 270 }, FULL_HD)).toEqual({
    width: 400,
    height: 601,
  });
});

test.each([
  ['names the short side', '720p', [1080, 1920], [720, 1280]],
  ['rounds the long side to an even number', '480p', [1920, 1080], [854, 480]],
  ['never upscales', '1080p', [1280, 720], [1280, 720]],
  ['rounds odd sides down', 'original', [641, 361], [640, 360]],
] as const)('a resolution preset %s', (_, resolution, [width, height], expectedSides) => {
  const output = getOutputGeometry({ ...UNEDITED, resolution }, { width, height });

  expect([output.width, output.height]).toEqual(expectedSides);
});
