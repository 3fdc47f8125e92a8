import { getOutputGeometry } from '@/lib/editor/geometry';
import { mapRectToOriented, mapRectToSource, rotatePicture } from '@/lib/editor/orientation';
import { getPictureLayout } from '@/lib/editor/pictureLayout';
import { createDefaultRecipe, type Recipe } from '@/lib/editor/recipe';
import { createMediaInfo } from '@/test/fakes/data';

const SOURCE = createMediaInfo();
const CROP = { x: 100, y: 200, w: 800, h: 400 };
const ORIENTATIONS = ([0, 90, 180, 270] as const).flatMap((rotation) =>
  [false, true].flatMap((flipH) => [false, true].map((flipV) => ({ rotation, flipH, flipV }))),
);
const createRecipe = (changes: Partial<Recipe>) => ({ ...createDefaultRecipe(SOURCE), ...changes });

/** Where the export puts a source pixel. */
function mapPoint(recipe: Recipe, x: number, y: number) {
  const { a, b, c, d, tx, ty } = getOutputGeometry(recipe, SOURCE).transform;
  return { x: a * x + c * y + tx, y: b * x + d * y + ty };
}

describe.each(ORIENTATIONS)('at rotation=$rotation, flipH=$flipH, flipV=$flipV', (orientation) => {
  const recipe = createRecipe({ ...orientation, crop: CROP });

  test('rotating right turns the shown picture clockwise', () => {
    const { x, y } = mapPoint(recipe, 150, 230);
    const { height } = getOutputGeometry(recipe, SOURCE);

    expect(mapPoint({ ...recipe, ...rotatePicture(recipe, 1) }, 150, 230)).toEqual({ x: height - y, y: x });
  });

  test('rotating left reverts rotating right', () => {
    const rotated = { ...recipe, ...rotatePicture(recipe, 1) };

    expect({ ...rotated, ...rotatePicture(rotated, -1) }).toEqual(recipe);
  });

  test('the crop frame surrounds the pixels that the export keeps', () => {
    const frame = mapRectToOriented(CROP, SOURCE, orientation);
    const { x, y } = mapPoint(recipe, 150, 230);

    expect(mapPoint(createRecipe(orientation), 150, 230)).toEqual({ x: frame.x + x, y: frame.y + y });
  });

  test('mapRectToSource reverts mapRectToOriented', () => {
    expect(mapRectToSource(mapRectToOriented(CROP, SOURCE, orientation), SOURCE, orientation)).toEqual(CROP);
  });

  test('the preview puts a source pixel where the export does', () => {
    const output = getOutputGeometry(recipe, SOURCE);
    const { videoBounds, rotationDegrees, scaleY } = getPictureLayout(recipe, SOURCE, output);
    const offsetX = (150 / SOURCE.width - 0.5) * videoBounds.width;
    const offsetY = (230 / SOURCE.height - 0.5) * videoBounds.height * scaleY;
    const angle = (rotationDegrees * Math.PI) / 180;
    const { x, y } = mapPoint(recipe, 150, 230);

    expect({
      x: videoBounds.left + videoBounds.width / 2 + offsetX * Math.cos(angle) - offsetY * Math.sin(angle),
      y: videoBounds.top + videoBounds.height / 2 + offsetX * Math.sin(angle) + offsetY * Math.cos(angle),
    }).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
  });
});

test.each([
  ['16:9', '9:16'],
  ['1:1', '1:1'],
  ['4:5', undefined],
] as const)('a quarter turn makes aspect=%s into %s', (aspect, expectedAspect) => {
  expect(rotatePicture(createRecipe({ aspect }), 1).aspect).toBe(expectedAspect);
});
