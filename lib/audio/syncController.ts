import type { EventSource } from '@/utils/emitter';

import { createClockEstimator } from './clockEstimator';
import type { AudioOutput, PcmQueue } from './graphTypes';
import type { AudioParameters } from './parameters';
import { type AudioProgram, getFadeEnvelope, getProgramTimeMs } from './program';
import { createProgramBuffer } from './programBuffer';
import type { AudioDecoder, PcmChunk } from './types';
import { convertMsToFrames, FRAMES_PER_MS } from './units';

/** In wall-clock time, as the other durations here are. */
const LOOKAHEAD_MS = 3_000;
const MIN_START_BUFFER_MS = 200;
/** Leaves half of the 45 ms budget for the jitter of both clocks. */
const MAX_DRIFT_MS = 22;
const POLL_INTERVAL_MS = 16;
const MAX_POLL_COUNT = 30;

export interface SyncedPlayerEvents {
  timeUpdate: unknown;
  playingChange: unknown;
  seek: unknown;
  speedChange: unknown;
  ended: unknown;
}

export interface SyncedPlayer extends EventSource<SyncedPlayerEvents> {
  isPlaying(): boolean;
  getPositionMs(): number;
  getSpeed(): number;
}

export interface SyncControllerOptions {
  player: SyncedPlayer;
  decoder: AudioDecoder;
  output: AudioOutput;
  program: AudioProgram;
  /** Called whenever sound has been scheduled. */
  onStart: () => void;
  /** The controller has closed itself by then. */
  onError: (error: unknown) => void;
}

export interface SyncController {
  /** Takes effect with the next event, so a drag restarts the sound no more often than events arrive. */
  setProgram(program: AudioProgram): void;
  setParameters(parameters: AudioParameters, outputGain: number): void;
  close(): void;
}

/** One uninterrupted run of sound. It renders program time `t` at graph time `originMs + t / speed`. */
interface Playout {
  queue: PcmQueue;
  program: AudioProgram;
  originMs: number;
  speed: number;
  endFrame: number;
}

function isDeepEqual(first: object, second: object): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function countFrames(chunks: PcmChunk[]): number {
  return chunks.reduce((frameCount, chunk) => frameCount + chunk.left.length, 0);
}

/**
 * Keeps processed output on the player's clock. Every correction is the same operation: a crossfade to a new queue
 * that starts at the right frame. Player, decoder and audio events suffice to drive it, because Android stops
 * timers on a locked phone.
 */
export function createSyncController(options: SyncControllerOptions): SyncController {
  const { player, decoder, output, onStart, onError } = options;
  const graph = output.openGraph(handleError);
  const buffer = createProgramBuffer(decoder, { onChunk: synchronize, onError: handleError });
  const clock = createClockEstimator();
  let program = options.program;
  let playout: Playout | null = null;
  let state: 'paused' | 'resuming' | 'playing' | 'closed' = 'paused';
  let resumeCount = 0;
  let pollTimeout: ReturnType<typeof setTimeout> | undefined;

  function stopPlayout(timeMs = graph.getTimeMs() + graph.getLeadTimeMs(1)): void {
    playout?.queue.stop(timeMs);
    playout = null;
  }

  function restartPlayout(originMs: number, speed: number): void {
    const scheduleTimeMs = graph.getTimeMs();
    const startFrame = convertMsToFrames((scheduleTimeMs + graph.getLeadTimeMs(speed) - originMs) * speed);
    // The remaining chunks follow with the next event, so that copying them does not delay the start.
    const chunks = buffer.getChunks(startFrame).slice(0, Math.ceil(speed) + 1);
    if (countFrames(chunks) < convertMsToFrames(MIN_START_BUFFER_MS * speed)) return stopPlayout();

    const startMs = startFrame / FRAMES_PER_MS;
    const startTimeMs = originMs + startMs / speed;
    const envelope = getFadeEnvelope(program, startMs + program.delayMs).map(({ timeMs, gain }) => ({
      timeMs: originMs + (timeMs - program.delayMs) / speed,
      gain,
    }));
    const queue = graph.startQueue({ startTimeMs, speed, chunks, envelope, onChunkEnded: synchronize });
    stopPlayout(startTimeMs);
    // A queue that missed its start time plays late, which the next event then corrects as drift.
    const latenessMs = Math.max(graph.getTimeMs() - scheduleTimeMs - graph.getLeadTimeMs(1), 0);
    playout = {
      queue,
      program,
      speed,
      originMs: originMs + latenessMs,
      endFrame: startFrame + countFrames(chunks),
    };
    onStart();
  }

  function canContinue(current: Playout, originMs: number, speed: number): boolean {
    const endTimeMs = current.originMs + current.endFrame / FRAMES_PER_MS / current.speed;
    return (
      current.program === program &&
      current.speed === speed &&
      Math.abs(current.originMs - originMs) <= MAX_DRIFT_MS &&
      endTimeMs > graph.getTimeMs() + graph.getLeadTimeMs(speed)
    );
  }

  function followPlayer(): void {
    const speed = player.getSpeed();
    const programTimeMs = getProgramTimeMs(program, player.getPositionMs());
    const reading = { programTimeMs, speed, graphTimeMs: graph.getTimeMs(), latencyMs: graph.getLatencyMs() };
    // Also while paused, so that playback starts without waiting for the decoder.
    buffer.fill(
      program.source,
      convertMsToFrames(programTimeMs - program.delayMs),
      convertMsToFrames(LOOKAHEAD_MS * speed),
    );
    if (state !== 'playing') return;

    const pictureOriginMs = clock.update(reading);
    if (pictureOriginMs === null) return stopPlayout();
    clearTimeout(pollTimeout);
    const originMs = pictureOriginMs + program.delayMs / speed;
    if (!playout || !canContinue(playout, originMs, speed)) return restartPlayout(originMs, speed);

    const chunks = buffer.getChunks(playout.endFrame);
    for (const chunk of chunks) playout.queue.enqueue(chunk);
    playout.endFrame += countFrames(chunks);
  }

  function synchronize(): void {
    try {
      if (state !== 'closed') followPlayer();
    } catch (error) {
      handleError(error);
    }
  }

  /** Notices the picture's first move sooner than the next time event would, so that less sound is skipped. */
  function pollPosition(remainingCount: number): void {
    clearTimeout(pollTimeout);
    if (state === 'paused' || state === 'closed' || remainingCount === 0) return;
    pollTimeout = setTimeout(() => {
      pollPosition(remainingCount - 1);
      synchronize();
    }, POLL_INTERVAL_MS);
  }

  /** A player reports a seek's target while it is still buffering, so sound waits for the position to move. */
  function waitForProgress(): void {
    stopPlayout();
    clock.reset(getProgramTimeMs(program, player.getPositionMs()));
    pollPosition(MAX_POLL_COUNT);
    synchronize();
  }

  async function resume(): Promise<void> {
    if (state !== 'paused') return;
    state = 'resuming';
    resumeCount += 1;
    const resumeIndex = resumeCount;
    waitForProgress();
    await graph.resume();
    if (state !== 'resuming' || resumeIndex !== resumeCount) return;
    state = 'playing';
    synchronize();
  }

  function pause(): void {
    if (state === 'paused') return;
    state = 'paused';
    stopPlayout();
    graph.suspend();
  }

  /** An earlier listener may already have reversed the event, as a loop does that restarts at the end. */
  function followPlayState(): void {
    if (player.isPlaying()) void resume();
    else pause();
  }

  function close(): void {
    if (state === 'closed') return;
    state = 'closed';
    clearTimeout(pollTimeout);
    for (const unsubscribe of subscriptions) unsubscribe();
    stopPlayout();
    buffer.close();
    graph.close();
  }

  function handleError(error: unknown): void {
    if (state === 'closed') return;
    close();
    onError(error);
  }

  const subscriptions = [
    player.addListener('timeUpdate', synchronize),
    player.addListener('speedChange', synchronize),
    player.addListener('seek', waitForProgress),
    player.addListener('ended', followPlayState),
    player.addListener('playingChange', followPlayState),
  ];
  // Deferred, so that no callback runs before the caller holds the controller.
  void Promise.resolve().then(() => (player.isPlaying() ? resume() : synchronize()));

  return {
    close,
    setParameters: graph.setParameters,
    setProgram(nextProgram) {
      if (isDeepEqual(nextProgram, program)) return;
      const isSameSource = isDeepEqual(nextProgram.source, program.source);
      program = isSameSource ? { ...nextProgram, source: program.source } : nextProgram;
      if (!isSameSource) waitForProgress();
      else if (state === 'paused') synchronize();
    },
  };
}
