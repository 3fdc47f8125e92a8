import type { AudioOutput, PcmQueueOptions } from '@/lib/audio/graphTypes';
import { type AudioProgram, UNEDITED_TIMING } from '@/lib/audio/program';
import { createSyncController } from '@/lib/audio/syncController';
import type { AudioDecoder, PcmChunk } from '@/lib/audio/types';
import { FRAMES_PER_MS } from '@/lib/audio/units';
import type { VideoPlayerEvents } from '@/services/videoPlayer';
import { createEmitter } from '@/utils/emitter';

const STEP_MS = 100;
const LEAD_TIME_MS = 40;
/** The audio clock advances in callbacks of this length. */
const AUDIO_CALLBACK_MS = 10;

export const PLAIN_PROGRAM: AudioProgram = {
  source: { uri: 'file:///film.mkv', track: { index: 0, trackId: 2 }, timing: UNEDITED_TIMING },
  delayMs: 0,
  fadeInMs: 0,
  fadeOutMs: 0,
};

interface SimulatedQueue extends PcmQueueOptions {
  /** The frames of the chunks that have left `chunks`. */
  playedFrames: number;
  stopTimeMs: number;
}

/** Each millisecond of the left channel holds its source position, so what is heard is read from the samples. */
function createStampedChunk(startMs: number, frameCount: number): PcmChunk {
  const left = new Float32Array(frameCount);
  for (let frame = 0; frame < frameCount; frame += FRAMES_PER_MS)
    left[frame] = startMs + frame / FRAMES_PER_MS;
  return { left, right: left };
}

function readStampMs({ left }: PcmChunk, frame: number) {
  for (let offset = 0; offset < FRAMES_PER_MS; offset += 1) {
    const stampMs = left[frame - offset] || left[frame + offset];
    if (stampMs) return stampMs;
  }
  return null;
}

/** A player, a decoder and an audio device with separate clocks. No timer is involved. */
export function createSyncSimulation(program = PLAIN_PROGRAM) {
  const emitter = createEmitter<VideoPlayerEvents>();
  const state = {
    wallTimeMs: 0,
    graphTimeMs: 0,
    graphState: 'suspended',
    positionMs: 0,
    speed: 1,
    isPlaying: false,
    driftPpm: 0,
    latencyMs: 0,
    positionJitterMs: 0,
    playerStallEndMs: 0,
    decoderStallEndMs: 0,
    decoderError: null as Error | null,
    decodedEndMs: 0,
    openStreamCount: 0,
    streamTrackIndices: [] as number[],
    queueCount: 0,
  };
  let queues: SimulatedQueue[] = [];
  let pendingReads: (() => void)[] = [];
  let randomSeed = 1;

  function getNoise() {
    randomSeed = (randomSeed * 16_807) % 2_147_483_647;
    return randomSeed / 2 ** 30 - 1;
  }

  const isAdvancing = () => state.isPlaying && state.wallTimeMs >= state.playerStallEndMs;

  const decoder: AudioDecoder = {
    measureLevels: () => Promise.reject(new Error('The sync controller measures no levels')),
    async openStream({ startMs, track }) {
      let nextMs = startMs;
      state.openStreamCount += 1;
      state.streamTrackIndices.push(track.index);
      return {
        async read(frameCount) {
          if (state.wallTimeMs < state.decoderStallEndMs)
            await new Promise<void>((resolve) => pendingReads.push(resolve));
          if (state.decoderError) throw state.decoderError;
          const chunk = createStampedChunk(nextMs, frameCount);
          nextMs += frameCount / FRAMES_PER_MS;
          state.decodedEndMs = nextMs;
          return chunk;
        },
        close: () => void (state.openStreamCount -= 1),
      };
    },
  };

  const output: AudioOutput = {
    openGraph: () => ({
      getTimeMs: () => Math.floor(state.graphTimeMs / AUDIO_CALLBACK_MS) * AUDIO_CALLBACK_MS,
      getLatencyMs: () => state.latencyMs,
      getLeadTimeMs: () => LEAD_TIME_MS,
      setParameters() {},
      startQueue(options) {
        const queue = { ...options, chunks: [...options.chunks], playedFrames: 0, stopTimeMs: Infinity };
        queues.push(queue);
        state.queueCount += 1;
        return {
          enqueue: (chunk) => void queue.chunks.push(chunk),
          stop: (timeMs) => void (queue.stopTimeMs = timeMs),
        };
      },
      resume: async () => void (state.graphState = 'running'),
      suspend: () => void (state.graphState = 'suspended'),
      close: () => void (state.graphState = 'closed'),
    }),
  };

  const onError = jest.fn();
  const controller = createSyncController({
    player: {
      addListener: emitter.addListener,
      isPlaying: () => state.isPlaying,
      getSpeed: () => state.speed,
      getPositionMs: () =>
        state.positionMs + (isAdvancing() ? getNoise() * state.positionJitterMs * state.speed : 0),
    },
    decoder,
    output,
    program,
    onStart() {},
    onError,
  });

  const getRenderFrame = (queue: SimulatedQueue) =>
    Math.floor((state.graphTimeMs - queue.startTimeMs) * queue.speed * FRAMES_PER_MS) - queue.playedFrames;

  function renderQueues() {
    queues = queues.filter((queue) => state.graphTimeMs < queue.stopTimeMs);
    for (const queue of [...queues]) {
      while (queue.chunks.length > 0 && getRenderFrame(queue) >= queue.chunks[0].left.length) {
        queue.playedFrames += queue.chunks.shift()!.left.length;
        if (queue.stopTimeMs === Infinity) queue.onChunkEnded();
      }
    }
  }

  /** The source position of the frame that is being rendered, or null during silence. */
  function getRenderedMs() {
    const queue = queues.find(
      ({ startTimeMs, stopTimeMs }) => startTimeMs <= state.graphTimeMs && state.graphTimeMs < stopTimeMs,
    );
    if (!queue?.chunks[0] || state.graphState !== 'running') return null;
    return readStampMs(queue.chunks[0], getRenderFrame(queue));
  }

  /** How far the sound is ahead of the picture when it leaves the speaker, in wall-clock time. */
  function getErrorMs() {
    const renderedMs = getRenderedMs();
    return renderedMs === null ? null : (renderedMs - state.positionMs) / state.speed - state.latencyMs;
  }

  async function advance(durationMs: number, { hasTimeUpdates = true } = {}) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
      if (isAdvancing()) state.positionMs += STEP_MS * state.speed;
      state.wallTimeMs += STEP_MS;
      if (state.graphState === 'running') state.graphTimeMs += STEP_MS * (1 + state.driftPpm / 1e6);
      if (state.wallTimeMs >= state.decoderStallEndMs)
        pendingReads = pendingReads.filter((resolve) => resolve());
      renderQueues();
      if (state.isPlaying && hasTimeUpdates) emitter.emit('timeUpdate', { positionMs: state.positionMs });
      await new Promise(process.nextTick);
    }
  }

  function setIsPlaying(isPlaying: boolean) {
    state.isPlaying = isPlaying;
    emitter.emit('playingChange', { isPlaying });
  }

  return {
    state,
    controller,
    onError,
    advance,
    getErrorMs,
    getRenderedMs,
    play: () => setIsPlaying(true),
    pause: () => setIsPlaying(false),
    seekTo(positionMs: number, bufferingMs = 0) {
      Object.assign(state, { positionMs, playerStallEndMs: state.wallTimeMs + bufferingMs });
      emitter.emit('seek', { positionMs });
    },
    setSpeed(speed: number) {
      state.speed = speed;
      emitter.emit('speedChange', { speed });
    },
  };
}

export interface LongRunResult {
  maxErrorMs: number;
  /** Outside the decoder stalls and the half second after each. */
  silentMs: number;
  maxDecodedAheadMs: number;
  queueCount: number;
}

/** Two hours with 200 ms of latency, noisy clocks, and a decoder that stalls for 2 s or 5 s every five minutes. */
export async function simulateTwoHours(driftPpm: number): Promise<LongRunResult> {
  const { state, play, advance, getErrorMs } = createSyncSimulation();
  Object.assign(state, { driftPpm, latencyMs: 200, positionJitterMs: 8 });
  play();
  await advance(1_000);

  const result = { maxErrorMs: 0, silentMs: 0, maxDecodedAheadMs: 0 };
  while (state.wallTimeMs < 7_200_000) {
    if (state.wallTimeMs % 300_000 === 0) {
      state.decoderStallEndMs = state.wallTimeMs + (state.wallTimeMs % 600_000 === 0 ? 5_000 : 2_000);
    }
    await advance(STEP_MS);
    const errorMs = getErrorMs();
    if (errorMs !== null) result.maxErrorMs = Math.max(result.maxErrorMs, Math.abs(errorMs));
    else if (state.wallTimeMs > state.decoderStallEndMs + 500) result.silentMs += STEP_MS;
    result.maxDecodedAheadMs = Math.max(result.maxDecodedAheadMs, state.decodedEndMs - state.positionMs);
  }
  return { ...result, queueCount: state.queueCount };
}
