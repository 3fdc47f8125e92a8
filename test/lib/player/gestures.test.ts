import { classifyDrag, getScrubOffsetMs } from '@/lib/player/gestures';
import { DEFAULT_PREFERENCES } from '@/lib/settings/preferences';

function classify([x, y]: readonly number[], [deltaX, deltaY]: readonly number[], isPannable = false) {
  return classifyDrag({
    origin: { x, y },
    position: { x: x + deltaX, y: y + deltaY },
    windowSize: { width: 400, height: 800 },
    isPannable,
    enabledGestures: DEFAULT_PREFERENCES.gestures,
  });
}

test.each([
  [[60, 400], [3, -12], 'brightness'],
  [[340, 400], [3, 12], 'volume'],
  [[60, 400], [12, 3], 'scrub'],
  [[200, 400], [0, 12], 'minimize'],
  [[200, 400], [0, -12], null],
])('a drag from %j by %j controls %s', (origin, delta, expectedKind) => {
  expect(classify(origin, delta)).toBe(expectedKind);
});

test.each([
  [
    [10, 400],
    [12, 0],
  ],
  [
    [390, 400],
    [-12, 0],
  ],
  [
    [200, 20],
    [0, 12],
  ],
  [
    [60, 780],
    [0, -12],
  ],
])('leaves a drag from %j by %j to the system', (origin, delta) => {
  expect(classify(origin, delta)).toBeNull();
});

test.each([
  [[200, 400], [12, 0], 'pan'],
  [[200, 400], [0, 12], 'pan'],
  [[340, 400], [0, 12], 'volume'],
])('on a pannable picture, a drag from %j by %j controls %s', (origin, delta, expectedKind) => {
  expect(classify(origin, delta, true)).toBe(expectedKind);
});

test.each([
  [7_200_000, 60_000],
  [10_000, 5_000],
])('half a window of scrubbing in durationMs=%d moves %d ms', (durationMs, expectedMs) => {
  expect(getScrubOffsetMs(0.5, durationMs)).toBe(expectedMs);
});
