import { UNEDITED_TIMING } from '@/lib/audio/program';
import { expectWithin } from '@/test/support/audio/signals';
import { createSyncSimulation, PLAIN_PROGRAM, simulateTwoHours } from '@/test/support/audio/syncSimulation';

const SYNC_BUDGET_MS = 45;

// The timers stand still, as on a locked Android phone, unless a test advances them.
beforeAll(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));
afterEach(() => jest.clearAllTimers());

async function startPlayback(program = PLAIN_PROGRAM, startMs = 60_000) {
  const simulation = createSyncSimulation(program);
  simulation.state.latencyMs = 200;
  simulation.seekTo(startMs);
  simulation.play();
  await simulation.advance(1_000);
  return simulation;
}

function expectSynchronized(errorMs: number | null, expectedMs = 0) {
  expectWithin(errorMs ?? NaN, expectedMs, SYNC_BUDGET_MS);
}

describe('over two hours with 300 ppm of drift, 200 ms of latency, decoder stalls and frozen timers', () => {
  let result: Awaited<ReturnType<typeof simulateTwoHours>>;
  beforeAll(async () => {
    result = await simulateTwoHours(300);
  });

  test('the sound stays within 45 ms of the picture', () => {
    expect(result.maxErrorMs).toBeLessThan(45);
  });

  test('the sound is interrupted only by decoder stalls', () => {
    expect(result.silentMs).toBe(0);
  });

  test('no more than 3.6 s is ever decoded ahead', () => {
    expect(result.maxDecodedAheadMs).toBeLessThanOrEqual(3_600);
  });
});

test('stops polling the position once the sound has started', async () => {
  await startPlayback();

  expect(jest.getTimerCount()).toBe(0);
});

test('follows an audio clock that runs slow', async () => {
  const { state, advance, getErrorMs } = await startPlayback();
  state.driftPpm = -2_000;

  await advance(120_000);

  expectSynchronized(getErrorMs());
});

test('jitter in the position causes no correction', async () => {
  const { state, advance } = await startPlayback();
  state.positionJitterMs = 15;

  await advance(60_000);

  expect(state.queueCount).toBe(1);
});

test.each([0.25, 0.5, 1.25, 2, 4])('follows a change of speed to %d× with no gap', async (speed) => {
  const { setSpeed, advance, getErrorMs } = await startPlayback();

  setSpeed(speed);

  for (let stepIndex = 0; stepIndex < 50; stepIndex += 1) {
    await advance(100);
    expectSynchronized(getErrorMs());
  }
});

test.each([5_000, 61_500, 3_600_000])('follows a seek to %d ms', async (positionMs) => {
  const { seekTo, advance, getErrorMs } = await startPlayback();

  seekTo(positionMs);
  await advance(300);

  expectSynchronized(getErrorMs());
});

test('starts the sound before the first time event when timers run', async () => {
  const { state, seekTo, play, advance } = createSyncSimulation();
  seekTo(60_000);
  await advance(100);
  play();
  await new Promise(process.nextTick);

  state.positionMs += 16;
  jest.advanceTimersByTime(16);

  expect(state.queueCount).toBe(1);
});

test('stays silent while the player buffers after a seek', async () => {
  const { seekTo, advance, getRenderedMs } = await startPlayback();

  seekTo(500_000, 2_000);
  await advance(1_500);

  expect(getRenderedMs()).toBeNull();
});

describe('a second jump to the same position, as in an A-B loop', () => {
  async function repeatLoop(decoderStallMs: number) {
    const simulation = await startPlayback();
    await simulation.advance(10_000);
    simulation.state.decoderStallEndMs = simulation.state.wallTimeMs + decoderStallMs;
    simulation.seekTo(60_000);
    return simulation;
  }

  test('has sound before the decoder has opened', async () => {
    const { advance, getErrorMs } = await repeatLoop(1_000);

    await advance(300);

    expectSynchronized(getErrorMs());
  });

  test('continues past the reused audio without a correction', async () => {
    const { state, advance, getErrorMs } = await repeatLoop(1_000);

    await advance(5_000);

    expectSynchronized(getErrorMs());
    expect(state.queueCount).toBe(2);
  });
});

test('follows a jump that has no seek event, as from the lock screen', async () => {
  const { state, advance, getErrorMs } = await startPlayback();

  state.positionMs += 600_000;
  await advance(300);

  expectSynchronized(getErrorMs());
});

test('stops when the picture stalls and its time updates stop', async () => {
  const { state, advance, getRenderedMs } = await startPlayback();

  state.playerStallEndMs = Infinity;
  await advance(1_000, { hasTimeUpdates: false });

  expect(getRenderedMs()).toBeNull();
});

test('keeps playing on audio events alone', async () => {
  const { advance, getErrorMs } = await startPlayback();

  await advance(20_000, { hasTimeUpdates: false });

  expectSynchronized(getErrorMs());
});

test.each([20, 120, 350])('follows a change of output latency from 200 ms to %d ms', async (latencyMs) => {
  const { state, advance, getErrorMs } = await startPlayback();

  state.latencyMs = latencyMs;
  await advance(500);

  expectSynchronized(getErrorMs());
});

test('a decoder stall shorter than the lookahead is inaudible', async () => {
  const { state, advance } = await startPlayback();

  state.decoderStallEndMs = state.wallTimeMs + 2_000;
  await advance(5_000);

  expect(state.queueCount).toBe(1);
});

test('pausing suspends the graph', async () => {
  const { state, pause } = await startPlayback();

  pause();

  expect(state.graphState).toBe('suspended');
});

test('decodes ahead while paused, with the graph suspended', async () => {
  const { state, seekTo, advance } = createSyncSimulation();

  seekTo(60_000);
  await advance(100);

  expect(state).toMatchObject({ decodedEndMs: 63_400, graphState: 'suspended', queueCount: 0 });
});

test('resuming reuses the decoded audio', async () => {
  const { state, pause, play, advance, getErrorMs } = await startPlayback();
  pause();
  await advance(5_000);

  play();
  await advance(300);

  expectSynchronized(getErrorMs());
  expect(state.streamTrackIndices).toEqual([0]);
});

test.each([-5_000, -50, 50, 5_000])('a delay of %d ms moves the sound by as much', async (delayMs) => {
  const { controller, advance, getErrorMs } = await startPlayback();

  controller.setProgram({ ...PLAIN_PROGRAM, delayMs });
  await advance(500);

  expectWithin(getErrorMs() ?? NaN, -delayMs, 10);
});

test('a positive delay starts with silence', async () => {
  const { getRenderedMs } = await startPlayback({ ...PLAIN_PROGRAM, delayMs: 3_000 }, 0);

  expect(getRenderedMs()).toBeNull();
});

test('a track switch replaces the decoder', async () => {
  const { state, controller, advance, getErrorMs } = await startPlayback();

  controller.setProgram({
    ...PLAIN_PROGRAM,
    source: { ...PLAIN_PROGRAM.source, track: { index: 1, trackId: 3 } },
  });
  await advance(300);

  expectSynchronized(getErrorMs());
  expect(state).toMatchObject({ streamTrackIndices: [0, 1], openStreamCount: 1 });
});

test('delayed sound comes from before a cut, not from inside it', async () => {
  const timing = { ...UNEDITED_TIMING, cutRanges: [{ startMs: 10_000, endMs: 20_000 }] };
  const program = { ...PLAIN_PROGRAM, source: { ...PLAIN_PROGRAM.source, timing }, delayMs: 3_000 };

  const { getRenderedMs } = await startPlayback(program, 20_000);

  expectSynchronized(getRenderedMs(), 8_200);
});

test('rapid seeks open one decoder at a time', async () => {
  const { state, seekTo, advance } = await startPlayback();

  for (let seekIndex = 1; seekIndex <= 50; seekIndex += 1) seekTo(seekIndex * 100_000);
  await advance(300);

  expect(state).toMatchObject({ streamTrackIndices: [0, 0, 0], openStreamCount: 1 });
});

test('closing releases the decoder and the graph', async () => {
  const { state, controller } = await startPlayback();

  controller.close();

  expect(state).toMatchObject({ openStreamCount: 0, graphState: 'closed' });
});

test('a decoder error closes the controller and is reported once', async () => {
  const { state, onError, advance } = await startPlayback();

  state.decoderError = new Error('Corrupt packet');
  await advance(2_000);

  expect(onError.mock.calls).toEqual([[state.decoderError]]);
  expect(state).toMatchObject({ openStreamCount: 0, graphState: 'closed' });
});
