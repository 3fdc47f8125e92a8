import { getColorMatrix, isIdentityColorMatrix, type ColorSettings } from '@/lib/editor/colorMatrix';
import { FILTERS } from '@/lib/editor/recipe';

const NEUTRAL = { brightness: 0, contrast: 0, saturation: 0 };

function applySettings(changes: Partial<ColorSettings>, color: number[]) {
  const matrix = getColorMatrix({ ...NEUTRAL, ...changes });
  return [0, 4, 8].map((row) =>
    Math.round([...color, 255].reduce((sum, value, column) => sum + value * matrix[row + column], 0)),
  );
}

test('neutral settings give the identity', () => {
  expect(isIdentityColorMatrix(getColorMatrix(NEUTRAL))).toBe(true);
});

test('brightness adds the same offset to every channel', () => {
  expect(applySettings({ brightness: 0.5 }, [0, 100, 200])).toEqual([38, 138, 238]);
});

test('full contrast doubles the distance from mid-grey', () => {
  expect(applySettings({ contrast: 1 }, [97.5, 127.5, 157.5])).toEqual([68, 128, 188]);
});

test('the lowest saturation gives the BT.709 luma', () => {
  expect(applySettings({ saturation: -1 }, [255, 0, 0])).toEqual([54, 54, 54]);
});

test('adjustments apply after the filter', () => {
  expect(applySettings({ filter: 'sepia', saturation: -1 }, [0, 0, 0])).toEqual([12, 12, 12]);
});

test('the nine filters each give a different colour', () => {
  const colors = FILTERS.map((filter) => applySettings({ filter }, [200, 140, 110]).join());

  expect(new Set([...colors, '200,140,110']).size).toBe(10);
});
