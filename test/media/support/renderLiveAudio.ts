import { when } from '@legendapp/state';
import { OfflineAudioContext } from 'node-web-audio-api';

import { startBufferSources } from '@/dev/standIns/audioOutput';
import { createAudioGraph } from '@/lib/audio/graph';
import { sliceChunk } from '@/lib/audio/pcm';
import { computeLevels } from '@/lib/audio/reference';
import { type AudioDecoder, SAMPLE_RATE_HZ } from '@/lib/audio/types';
import { convertMsToFrames, FRAMES_PER_MS } from '@/lib/audio/units';
import type { Recipe } from '@/lib/editor/recipe';
import { getOutputDurationMs, mapOutputToSourceMs } from '@/lib/editor/timeMapping';
import type { AudioOutput } from '@/services/audioOutput';
import { createEditorAudio } from '@/stores/audio/editorAudio';
import { createNotificationsStore } from '@/stores/notifications';
import { createMediaInfo } from '@/test/fakes/data';
import { createEditorCore } from '@/test/support/audio/editorCore';
import { flushPromises } from '@/test/support/stores';

const STEP_MS = 32;

function createMemoryDecoder(samples: Float32Array): AudioDecoder {
  const track = { left: samples, right: samples };
  return {
    measureLevels: async (request) =>
      computeLevels(
        sliceChunk(track, convertMsToFrames(request.startMs), convertMsToFrames(request.endMs)),
        request,
      ),
    async openStream({ startMs }) {
      let nextFrame = convertMsToFrames(startMs);
      return {
        async read(frameCount) {
          nextFrame += frameCount;
          return sliceChunk(track, nextFrame - frameCount, nextFrame);
        },
        close() {},
      };
    },
  };
}

/** The graph schedules everything at absolute times, so a whole playback can be scheduled before it is rendered. */
function createOfflineOutput(context: OfflineAudioContext, getTimeMs: () => number): AudioOutput {
  const ignoreStateChange = async () => {};
  return {
    openGraph: (onError) =>
      createAudioGraph(
        {
          context: {
            get currentTime() {
              return getTimeMs() / 1000;
            },
            createGain: () => context.createGain(),
            createBiquadFilter: () => context.createBiquadFilter(),
            createWaveShaper: () => context.createWaveShaper(),
            resume: ignoreStateChange,
            suspend: ignoreStateChange,
            close: ignoreStateChange,
          },
          destination: context.destination,
          getOutputLatencyMs: () => 0,
          getSourceLatencyMs: () => 0,
          startSource: (options) => startBufferSources(context, options),
        },
        onError,
      ),
  };
}

/**
 * Plays an edit through the editor's store, the sync controller and the graph, on an offline Web Audio context.
 * Returns the left channel in output time. `laterChange` is applied during playback.
 */
export async function renderLiveAudio(
  samples: Float32Array,
  changes: Partial<Recipe>,
  laterChange?: { timeMs: number; changes: Partial<Recipe> },
) {
  const editor = await createEditorCore(
    createMediaInfo({ durationMs: samples.length / FRAMES_PER_MS }),
    changes,
  );
  const { player, preview } = editor;
  const recipe = editor.recipe$.peek();
  const durationMs = getOutputDurationMs(recipe);
  const context = new OfflineAudioContext(2, convertMsToFrames(durationMs), SAMPLE_RATE_HZ);
  let timeMs = 0;
  const services = {
    clock: { getTimeMs: () => timeMs },
    audioDecoder: createMemoryDecoder(samples),
    audioOutput: createOfflineOutput(context, () => timeMs),
  };
  const editorAudio = createEditorAudio(services, createNotificationsStore(), editor);
  await when(() => editorAudio.normalization.status$.get() !== 'measuring');

  // As in the editor, a reversed preview moves its position while the player stays paused.
  function updatePosition() {
    player.state.positionMs = mapOutputToSourceMs(recipe, timeMs);
    preview.positionMs$.set(player.state.positionMs);
    player.emit('timeUpdate', { positionMs: player.state.positionMs });
  }

  player.setSpeed(recipe.speed);
  updatePosition();
  preview.isPlaying$.set(true);
  if (!recipe.reverse) player.play();
  await flushPromises();

  while (timeMs + STEP_MS < durationMs) {
    timeMs += STEP_MS;
    if (laterChange && timeMs >= laterChange.timeMs) editor.applyChange(laterChange.changes);
    updatePosition();
    await flushPromises();
  }
  const renderedBuffer = await context.startRendering();
  return new Float32Array(renderedBuffer.getChannelData(0));
}
