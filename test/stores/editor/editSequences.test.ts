import fc from 'fast-check';
import * as v from 'valibot';

import { getCropFrame, selectAspect } from '@/lib/editor/crop';
import { rotatePicture } from '@/lib/editor/orientation';
import { ASPECTS, FILTERS, QUALITIES, type Recipe, recipeSchema, RESOLUTIONS } from '@/lib/editor/recipe';
import { TOOLS } from '@/lib/editor/tools';
import { findRecipeProblem } from '@/lib/editor/validation';
import { createExportPlan } from '@/lib/export/createExportPlan';
import type { EditorStore } from '@/stores/editor/editor';
import { createTestEditor } from '@/test/support/editor';

jest.useFakeTimers();

const PARAMETERS = { seed: 20_270_110, numRuns: 120 };
/** The limits that a user can reach. The controls prevent every other problem. */
const REACHABLE_PROBLEM_CODES = ['trim_too_short', 'cuts_too_long', 'reverse_too_long'];

const ratio = fc.double({ min: 0, max: 1, noNaN: true });
const direction = fc.constantFrom(1, -1);
const edge = fc.constantFrom('startMs', 'endMs');
const side = fc.constantFrom(-1, 0, 1);
const delta = fc.integer({ min: -3000, max: 3000 });
const adjustment = fc.integer({ min: -100, max: 100 }).map((percent) => percent / 100);

const mediaInfoArbitrary = fc.record({
  durationMs: fc.oneof(fc.integer({ min: 500, max: 5_000 }), fc.integer({ min: 5_000, max: 7_200_000 })),
  frameRate: fc.constantFrom(24_000 / 1001, 25, 29.83, 60, 0),
  width: fc.integer({ min: 176, max: 3840 }),
  height: fc.integer({ min: 176, max: 3840 }),
});

const changesArbitrary = fc.record(
  {
    flipH: fc.boolean(),
    flipV: fc.boolean(),
    filter: fc.constantFrom(undefined, ...FILTERS),
    brightness: adjustment,
    saturation: adjustment,
    speed: fc.integer({ min: 1, max: 16 }).map((stepCount) => stepCount / 4),
    reverse: fc.boolean(),
    fadeInMs: fc.integer({ min: 0, max: 10_000 }),
    resolution: fc.constantFrom(...RESOLUTIONS),
    quality: fc.constantFrom(...QUALITIES),
  },
  { requiredKeys: [] },
);

const editArbitrary = fc.oneof(
  fc.record({ kind: fc.constant('dragEdge'), edge, ratio }),
  fc.record({ kind: fc.constant('nudgeEdge'), edge, direction }),
  fc.record({ kind: fc.constant('addCut'), ratio, lengthRatio: ratio }),
  fc.record({ kind: fc.constant('tap'), ratio }),
  fc.record({ kind: fc.constant('removeCut'), cutIndex: fc.nat(2) }),
  fc.record({ kind: fc.constant('dragCrop'), sideX: side, sideY: side, deltaX: delta, deltaY: delta }),
  fc.record({ kind: fc.constant('aspect'), aspect: fc.constantFrom(...ASPECTS) }),
  fc.record({ kind: fc.constant('rotate'), direction }),
  fc.record({ kind: fc.constant('reset'), tool: fc.constantFrom(...TOOLS) }),
  fc.record({ kind: fc.constant('change'), changes: changesArbitrary }),
);
const editsArbitrary = fc.array(editArbitrary, { maxLength: 50, size: 'max' });

type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function performEdit(editor: EditorStore, edit: Edit) {
  const { mediaInfo, ranges } = editor;
  const recipe = editor.recipe$.peek();
  switch (edit.kind) {
    case 'dragEdge':
      return ranges.dragEdge(edit.edge, edit.ratio * mediaInfo.durationMs);
    case 'nudgeEdge':
      return ranges.nudgeEdge(edit.edge, edit.direction);
    case 'addCut':
      editor.preview.showFrame(edit.ratio * mediaInfo.durationMs);
      return ranges.addCut(edit.lengthRatio * mediaInfo.durationMs);
    case 'tap':
      return editor.timeline.tapAt(edit.ratio * editor.timeline.viewport$.peek().width, true);
    case 'removeCut':
      return ranges.removeCut(edit.cutIndex);
    case 'dragCrop':
      editor.crop.beginDrag(edit);
      return editor.crop.updateDrag(edit.deltaX, edit.deltaY);
    case 'aspect':
      return editor.applyChange(selectAspect(recipe, edit.aspect, mediaInfo));
    case 'rotate':
      return editor.applyChange(rotatePicture(recipe, edit.direction));
    case 'reset':
      return editor.resetTool(edit.tool);
    case 'change':
      return editor.applyChange(edit.changes);
  }
}

/** Passes the editor and each distinct recipe of a random sequence of edits, oldest first, to `check`. */
function assertForSequences(check: (editor: EditorStore, recipes: Recipe[]) => void) {
  const property = fc.asyncProperty(mediaInfoArbitrary, editsArbitrary, async (mediaInfo, edits) => {
    const { editor, getRecipe } = await createTestEditor({ mediaInfo });
    const recipes = [structuredClone(getRecipe())];
    const stopRecording = editor.recipe$.onChange(({ value }) => recipes.push(structuredClone(value)));
    for (const edit of edits) {
      performEdit(editor, edit);
      editor.commitChange();
    }
    stopRecording();
    check(editor, recipes);
    editor.dispose();
  });
  return fc.assert(property, PARAMETERS);
}

test('any sequence of edits gives a valid plan or a stated reason', () =>
  assertForSequences(({ mediaInfo }, recipes) => {
    for (const recipe of recipes) {
      const problem = findRecipeProblem(recipe, mediaInfo);
      if (problem) {
        expect(REACHABLE_PROBLEM_CODES).toContain(problem.code);
        continue;
      }
      const { outputWidth, outputHeight, outputDurationMs, estimatedBytes } = createExportPlan(
        recipe,
        mediaInfo,
      );
      expect([outputWidth % 2, outputHeight % 2]).toEqual([0, 0]);
      expect(Math.min(outputWidth, outputHeight, outputDurationMs, estimatedBytes)).toBeGreaterThan(0);
    }
  }));

test('any sequence of edits gives recipes that can be stored and loaded', () =>
  assertForSequences((_, recipes) => {
    expect(recipes.filter((recipe) => !v.is(recipeSchema, recipe))).toEqual([]);
  }));

test('the crop has the shape of its aspect preset after any sequence of edits', () =>
  assertForSequences(({ mediaInfo }, recipes) => {
    for (const recipe of recipes) {
      const { rect, ratio: presetRatio } = getCropFrame(recipe, mediaInfo);
      // Both sides are rounded to even numbers.
      if (presetRatio !== null)
        expect(Math.abs(rect.w - rect.h * presetRatio)).toBeLessThanOrEqual(1.01 * (1 + presetRatio));
    }
  }));

test('undo and redo restore every recipe exactly', () =>
  assertForSequences((editor, recipes) => {
    const restoredRecipes: Recipe[] = [];
    editor.recipe$.onChange(({ value }) => restoredRecipes.push(value));

    while (editor.canUndo$.peek()) editor.undo();
    while (editor.canRedo$.peek()) editor.redo();

    expect(restoredRecipes).toEqual([...recipes.slice(0, -1).reverse(), ...recipes.slice(1)]);
  }));
