import {
  getEnclosingTiles,
  getRulerTicks,
  getVisibleTiles,
  scrollViewport,
  zoomViewport,
} from '@/lib/editor/viewport';

const FILM_MS = 7_200_000;
const WHOLE_FILM = { startMs: 0, endMs: FILM_MS, width: 330 };
const ONE_SECOND = { startMs: 3_600_000, endMs: 3_601_000, width: 330 };

test('keeps the anchor in position while zooming', () => {
  expect(zoomViewport(WHOLE_FILM, 4, 1_800_000, FILM_MS)).toEqual({
    startMs: 1_350_000,
    endMs: 3_150_000,
    width: 330,
  });
});

test('zooms in no further than one second', () => {
  expect(zoomViewport(WHOLE_FILM, 1e9, 0, FILM_MS).endMs).toBe(1_000);
});

test('zooms out no further than the whole video', () => {
  expect(zoomViewport(ONE_SECOND, 1e-9, 3_600_000, FILM_MS)).toEqual(WHOLE_FILM);
});

test('scrolls no further than the end', () => {
  expect(scrollViewport(ONE_SECOND, FILM_MS, FILM_MS)).toEqual({
    startMs: 7_199_000,
    endMs: FILM_MS,
    width: 330,
  });
});

test.each([
  ['the whole of a two-hour film', WHOLE_FILM, 8],
  ['one second of it', ONE_SECOND, 10],
])('needs one screen of tiles for %s', (_, viewport, expectedCount) => {
  expect(getVisibleTiles(viewport, FILM_MS)).toHaveLength(expectedCount);
});

test('reuses the frames of the wider view after zooming in', () => {
  const tiles = getVisibleTiles({ ...WHOLE_FILM, endMs: FILM_MS / 2 }, FILM_MS);

  expect(tiles.slice(0, 3).map(({ startMs }) => startMs)).toEqual([0, 450_000, 900_000]);
});

test('lists the tiles that contain a tile, up to the whole video', () => {
  expect(getEnclosingTiles({ startMs: 5_000, endMs: 6_000 }, 8_000)).toEqual([
    { startMs: 4_000, endMs: 6_000 },
    { startMs: 4_000, endMs: 8_000 },
    { startMs: 0, endMs: 8_000 },
  ]);
});

test('labels a two-hour film every 30 minutes', () => {
  expect(getRulerTicks(WHOLE_FILM).timesMs).toEqual([0, 1_800_000, 3_600_000, 5_400_000, 7_200_000]);
});

test('labels one second every 250 ms', () => {
  expect(getRulerTicks(ONE_SECOND).intervalMs).toBe(250);
});

test('leaves more room for labels with hours and fractions on a narrow track', () => {
  expect(getRulerTicks({ ...ONE_SECOND, width: 260 }).intervalMs).toBe(500);
});
