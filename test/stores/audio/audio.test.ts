import { applyGains, applyPreset, DEFAULT_EQUALIZER, FLAT_GAINS } from '@/lib/audio/equalizerSettings';
import { createAudioTrack, createVideo } from '@/test/fakes/data';
import { createFakeServices, type FakeServices } from '@/test/fakes/services';
import { flushPromises, launchStores } from '@/test/support/stores';

const FILM = createVideo({ title: 'Film' });
const SILENT_CLIP = createVideo({ title: 'Silent clip' });
const VOICE = applyPreset('voice', FLAT_GAINS);

function createServices() {
  return createFakeServices({
    videos: [FILM, SILENT_CLIP],
    mediaInfos: {
      [FILM.id]: { audioTracks: [createAudioTrack(), createAudioTrack({ index: 1 })] },
      [SILENT_CLIP.id]: { audioTracks: [] },
    },
  });
}

async function playFilm(services: FakeServices = createServices()) {
  const { stores, player } = await launchStores(services);
  const { graphs } = services.audioOutput;

  async function advance(durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
      await flushPromises();
      for (const graph of graphs) graph.timeMs += 100;
      player.advance(100);
    }
    await flushPromises();
  }

  await stores.playback.open(FILM);
  await advance(100);
  return { ...stores, services, player, graphs, advance };
}

async function playProcessedFilm() {
  const context = await playFilm();
  context.audio.setEqualizer(VOICE);
  await context.advance(300);
  return context;
}

beforeEach(() => jest.useFakeTimers());

test('with everything off, no graph is opened and nothing is decoded', async () => {
  const { graphs, services, player } = await playFilm();

  expect(graphs).toEqual([]);
  expect(services.audioDecoder.streamRequests).toEqual([]);
  expect(player.state.volume).toBe(1);
});

test.each(['equalizer', 'boost', 'delay'] as const)(
  'the %s moves the sound to processed output',
  async (effect) => {
    const { audio, player, graphs, advance } = await playFilm();

    if (effect === 'equalizer') audio.setEqualizer(VOICE);
    if (effect === 'boost') audio.setBoost(1.5);
    if (effect === 'delay') audio.setDelayMs(50);
    await advance(300);

    expect(player.state.volume).toBe(0);
    expect(graphs).toMatchObject([{ state: 'running', queues: [{ stopTimeMs: null }] }]);
  },
);

test('the player stays audible until processed sound is scheduled', async () => {
  const { audio, player } = await playFilm();

  audio.setEqualizer(VOICE);

  expect(player.state.volume).toBe(1);
});

test('turning the last effect off closes the graph and the decoder', async () => {
  const { audio, player, graphs, services } = await playProcessedFilm();

  audio.setEqualizer({ ...VOICE, enabled: false });

  expect(player.state.volume).toBe(1);
  expect(graphs[0].state).toBe('closed');
  expect(services.audioDecoder.openStreamCount).toBe(0);
});

test('an equalizer change reaches the graph without restarting the sound', async () => {
  const { audio, graphs, advance } = await playProcessedFilm();

  audio.setEqualizer(applyGains(VOICE, { trebleDb: 5 }));
  await advance(300);

  expect(graphs[0].parameters?.filters.at(-1)).toMatchObject({ type: 'highshelf', gainDb: 5 });
  expect(graphs[0].queues).toHaveLength(1);
});

test('a pause by the system, as for a call or unplugged headphones, stops processed sound', async () => {
  const { player, graphs } = await playProcessedFilm();

  player.pause();

  expect(graphs).toMatchObject([{ state: 'suspended', queues: [{ stopTimeMs: expect.any(Number) }] }]);
});

test('a track switch decodes the new track', async () => {
  const { audioTracks, services, advance } = await playProcessedFilm();

  await audioTracks.selectTrack(createAudioTrack({ index: 1 }));
  await advance(300);

  expect(services.audioDecoder.streamRequests.map(({ track }) => track.index)).toEqual([0, 1]);
});

test('closing the player closes the graph', async () => {
  const { playback, graphs } = await playProcessedFilm();

  playback.close();

  expect(graphs[0].state).toBe('closed');
});

test('a video with no sound opens no graph', async () => {
  const { audio, playback, graphs, advance } = await playFilm();
  await playback.open(SILENT_CLIP);

  audio.setEqualizer(VOICE);
  await advance(300);

  expect(graphs).toEqual([]);
  expect(audio.getEffectsStatus()).toBe('noTrack');
});

describe('when decoding fails', () => {
  async function failDecoding() {
    const context = await playProcessedFilm();
    context.services.audioDecoder.error = new Error('Corrupt packet');
    await context.advance(1_000);
    return context;
  }

  test('playback returns to direct output and says so', async () => {
    const { player, notifications } = await failDecoding();

    expect(player.state).toMatchObject({ volume: 1, isPlaying: true });
    expect(notifications.current$.get()?.text).toMatch(/^Sound effects are off for this video/);
  });

  test('a later equalizer change does not try again', async () => {
    const { audio, graphs } = await failDecoding();

    audio.setEqualizer(applyGains(VOICE, { bassDb: 1 }));

    expect(graphs).toHaveLength(1);
  });

  test('a retry restores processed output', async () => {
    const { audio, services, advance } = await failDecoding();
    services.audioDecoder.error = null;

    audio.retryEffects();
    await advance(300);

    expect(audio.mode$.get()).toBe('processed');
  });
});

test('an output device that cannot be opened leaves direct output on', async () => {
  const { audio, services, player } = await playFilm();
  services.audioOutput.openGraph = () => {
    throw new Error('No output stream');
  };

  audio.setBoost(2);

  expect(player.state.volume).toBe(1);
  expect(audio.getEffectsStatus()).toBe('failed');
});

describe('after a relaunch', () => {
  test('the equalizer, its Custom preset and the boost are restored', async () => {
    const { audio, services } = await playFilm();
    audio.setEqualizer(applyGains(DEFAULT_EQUALIZER, { bassDb: 7 }));
    audio.setEqualizer(VOICE);
    audio.setBoost(1.5);
    await flushPromises();

    const { stores } = await launchStores(services);

    expect(stores.audio.settings$.get()).toEqual({
      equalizer: VOICE,
      customGains: { ...FLAT_GAINS, bassDb: 7 },
      boost: 1.5,
    });
  });

  test('a delay applies only to its own video', async () => {
    const firstLaunch = await playFilm();
    firstLaunch.audio.setDelayMs(-250);
    await flushPromises();

    const { audio, playback } = await playFilm(firstLaunch.services);
    const filmDelayMs = audio.getDelayMs();
    await playback.open(SILENT_CLIP);

    expect([filmDelayMs, audio.getDelayMs()]).toEqual([-250, 0]);
  });
});

describe('with the playback menu', () => {
  const getRunningQueues = ({ graphs }: Awaited<ReturnType<typeof playFilm>>) =>
    graphs
      .flatMap((graph) => (graph.state === 'running' ? graph.queues : []))
      .filter((queue) => queue.stopTimeMs === null);

  async function playProcessedLoop(startMs: number, endMs: number) {
    const context = await playProcessedFilm();
    const { abRepeat, transport } = context.playback;
    abRepeat.dragMarker('A', startMs);
    abRepeat.dragMarker('B', endMs);
    transport.seekTo(startMs);
    return context;
  }

  test('processed sound goes on after a loop whose B is the end of the video', async () => {
    const context = await playProcessedLoop(598_000, 600_000);

    await context.advance(3_000);

    expect(getRunningQueues(context)).toHaveLength(1);
  });

  test('a loop in the mini player follows a change of speed and of track', async () => {
    const context = await playProcessedLoop(10_000, 13_000);
    const { playback, audioTracks, services, advance } = context;
    playback.minimize();

    playback.speed.setValue(2);
    await audioTracks.selectTrack(createAudioTrack({ index: 1 }));
    await advance(2_000);

    expect(getRunningQueues(context)).toMatchObject([{ speed: 2 }]);
    expect(services.audioDecoder.streamRequests.at(-1)).toMatchObject({
      startMs: 9_900,
      track: { index: 1 },
    });
  });

  test('the sleep timer fades processed sound while the player stays muted', async () => {
    const { playback, player, graphs, advance } = await playProcessedFilm();
    playback.transport.seekTo(594_000);
    playback.sleepTimer.start('endOfVideo');

    await advance(1_000);

    expect([graphs[0].outputGain, player.state.volume]).toEqual([0.5, 0]);
  });
});
