import { getBucketMs, listBuckets } from '@/lib/audio/waveform';
import { getSourceEnvelope, getSourcePoints } from '@/lib/audio/waveformEnvelope';
import { createDefaultRecipe } from '@/lib/editor/recipe';
import { createWaveformStore } from '@/stores/audio/waveform';
import { createMediaInfo } from '@/test/fakes/data';
import { createFakeServices } from '@/test/fakes/services';

const CLIP_RANGE = { startMs: 0, endMs: 60_000 };
const CACHE_URI = 'file:///app/waveforms/clip-0.json';

function createStore(services = createFakeServices(), durationMs = 60_000, cacheKey = 'clip') {
  const source = { cacheKey, uri: 'file:///clip.mp4', track: { index: 0, trackId: 2 }, durationMs };
  return {
    ...createWaveformStore(services, source),
    services,
    requests: services.audioDecoder.levelRequests,
  };
}

test('levels appear a tile at a time, from the start', async () => {
  const { tiles$, requestRange } = createStore();
  const measuredCounts: number[] = [];
  tiles$.onChange(({ value }) => {
    measuredCounts.push(listBuckets(value, CLIP_RANGE, 640).filter(({ level }) => level !== null).length);
  });

  await requestRange(CLIP_RANGE, 640);

  expect(measuredCounts.filter(Boolean)).toEqual([32, 64, 94]);
});

test('the whole of a two-hour film is drawn from 113 s of its sound', async () => {
  const { requestRange, requests } = createStore(createFakeServices(), 7_200_000);
  const range = { startMs: 0, endMs: 7_200_000 };

  await requestRange(range, getBucketMs(range, 110));

  expect(requests.reduce((totalMs, { startMs, endMs }) => totalMs + endMs - startMs, 0)).toBe(112_640);
});

test('a newer request replaces the one before it', async () => {
  const { requestRange, requests } = createStore();

  void requestRange(CLIP_RANGE, 640);
  await requestRange({ startMs: 32_000, endMs: 32_300 }, 10);

  expect(requests).toMatchObject([{ startMs: 32_000, endMs: 32_320 }]);
});

test('coarser levels stand in until a zoomed range has loaded', async () => {
  const { tiles$, requestRange } = createStore();
  await requestRange(CLIP_RANGE, 640);

  expect(listBuckets(tiles$.get(), { startMs: 0, endMs: 160 }, 160)).toEqual([
    { startMs: 0, endMs: 160, level: 0.18 },
  ]);
});

test('a second visit decodes nothing', async () => {
  const firstVisit = createStore();
  await firstVisit.requestRange(CLIP_RANGE, 640);
  firstVisit.requests.length = 0;

  await createStore(firstVisit.services).requestRange(CLIP_RANGE, 640);

  expect(firstVisit.requests).toEqual([]);
});

test.each(['{"640:0":', '{"640:0":["loud"]}'])(
  'the damaged cache file %s is measured again',
  async (text) => {
    const { services, requestRange, requests } = createStore();
    services.fileSystem.setFile(CACHE_URI, text);

    await requestRange(CLIP_RANGE, 640);

    expect(requests).toHaveLength(3);
  },
);

test('the cache keeps the 60 newest files', async () => {
  const services = createFakeServices();

  for (let index = 0; index < 62; index += 1)
    await createStore(services, 1_000, `${index}`).requestRange(CLIP_RANGE, 640);

  const names = (await services.fileSystem.listFiles('waveforms')).map(({ name }) => name);
  expect([names.length, names[0]]).toEqual([60, '2-0.json']);
});

test('a failed measurement is not cached', async () => {
  const { services, requestRange } = createStore();
  services.audioDecoder.error = new Error('Corrupt packet');

  await requestRange(CLIP_RANGE, 640);

  expect(services.fileSystem.files.has(CACHE_URI)).toBe(false);
});

describe('the fade envelope', () => {
  const recipe = { ...createDefaultRecipe(createMediaInfo({ durationMs: 20_000 })), fadeInMs: 2_000 };

  test('is level across a cut and stretched by the speed', () => {
    expect(getSourceEnvelope({ ...recipe, speed: 2, cutRanges: [{ startMs: 1_000, endMs: 5_000 }] })).toEqual(
      [
        { timeMs: 0, gain: 0 },
        { timeMs: 1_000, gain: 0.25 },
        { timeMs: 5_000, gain: 0.25 },
        { timeMs: 8_000, gain: 1 },
        { timeMs: 20_000, gain: 1 },
      ],
    );
  });

  test('marks the times outside the trim and inside a cut as removed', () => {
    const edit = { trimStartMs: 1_000, trimEndMs: 15_000, cutRanges: [{ startMs: 4_000, endMs: 6_000 }] };

    const points = getSourcePoints({ ...recipe, ...edit }, [500, 2_000, 5_000, 6_000, 15_000]);

    expect(points.map(({ isKept }) => isKept)).toEqual([false, true, false, true, false]);
  });

  test('fades in from the end of the source when it is reversed', () => {
    expect(getSourceEnvelope({ ...recipe, reverse: true })).toEqual([
      { timeMs: 0, gain: 1 },
      { timeMs: 18_000, gain: 1 },
      { timeMs: 20_000, gain: 0 },
    ]);
  });
});
