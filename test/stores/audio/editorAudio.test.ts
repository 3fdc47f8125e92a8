import type { Recipe } from '@/lib/editor/recipe';
import { createEditorAudio } from '@/stores/audio/editorAudio';
import { createNotificationsStore } from '@/stores/notifications';
import { createAudioTrack, createMediaInfo } from '@/test/fakes/data';
import { createFakeServices } from '@/test/fakes/services';
import { createEditorCore } from '@/test/support/audio/editorCore';
import { createEqualizer } from '@/test/support/audio/signals';

const MEDIA_INFO = createMediaInfo({
  durationMs: 30_000,
  audioTracks: [createAudioTrack(), createAudioTrack({ index: 1 })],
});

async function openEditor(changes: Partial<Recipe> = {}) {
  const services = createFakeServices();
  const editor = await createEditorCore(MEDIA_INFO, changes);
  const editorAudio = createEditorAudio(services, createNotificationsStore(), editor);
  return { ...editor, ...editorAudio, decoder: services.audioDecoder, graphs: services.audioOutput.graphs };
}

const waitForMeasurement = () => jest.advanceTimersByTimeAsync(400);

beforeEach(() => jest.useFakeTimers());

test.each([0, 0.4, 1])('volume %d alone is the volume of the player, with no graph', async (volume) => {
  const { player, graphs } = await openEditor({ volume });

  expect([player.state.volume, graphs.length]).toEqual([volume, 0]);
});

test.each<Partial<Recipe>>([
  { volume: 1.05 },
  { fadeInMs: 100 },
  { fadeOutMs: 100 },
  { audioDelayMs: -10 },
  { normalize: true },
  { reverse: true },
  { eq: createEqualizer({}) },
])('%j uses processed output', async (changes) => {
  const { player, graphs } = await openEditor(changes);

  expect([player.state.volume, graphs.length]).toEqual([0, 1]);
});

test('the player follows the audio track of the recipe', async () => {
  const { player, applyChange } = await openEditor();

  applyChange({ audioTrackIndex: 1 });

  expect(player.state.audioTrack).toEqual({ index: 1, trackId: 3 });
});

test('a track that cannot be decoded is silent', async () => {
  const { player } = await openEditor({ audioTrackIndex: 5 });

  expect(player.state.volume).toBe(0);
});

test('closing closes the graph and cancels a pending measurement', async () => {
  const { close, graphs, decoder } = await openEditor({ normalize: true });

  close();
  await waitForMeasurement();

  expect([graphs[0].state, decoder.levelRequests.length]).toEqual(['closed', 0]);
});

describe('normalize', () => {
  test('applies the measured gain to the graph', async () => {
    const { graphs } = await openEditor({ normalize: true });

    await waitForMeasurement();

    expect(graphs[0].parameters?.gain).toBeCloseTo(0.686, 3);
  });

  test('measures once for a drag of the trim', async () => {
    const { applyChange, decoder } = await openEditor({ normalize: true });

    for (let trimStartMs = 100; trimStartMs <= 2_000; trimStartMs += 100) applyChange({ trimStartMs });
    await waitForMeasurement();

    expect(decoder.levelRequests).toMatchObject([{ startMs: 2_000 }]);
  });

  test('does not measure again for a volume change or an undone change', async () => {
    const { applyChange, decoder } = await openEditor({ normalize: true });
    await waitForMeasurement();

    applyChange({ volume: 0.5 });
    applyChange({ trimStartMs: 500 });
    applyChange({ trimStartMs: 0 });
    await waitForMeasurement();

    expect(decoder.levelRequests).toHaveLength(1);
  });

  test('reports a failed measurement and leaves the level alone', async () => {
    const { decoder, normalization } = await openEditor({ normalize: true });
    decoder.error = new Error('Corrupt packet');

    await waitForMeasurement();

    expect([normalization.status$.get(), normalization.gain$.get()]).toEqual(['failed', 1]);
  });
});
