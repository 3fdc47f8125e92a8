import { getAdjacentBoundaryMs, getFrameSeekMs } from '@/lib/editor/frames';
import type { Recipe } from '@/lib/editor/recipe';
import {
  getKeptSegments,
  getOutputDurationMs,
  mapOutputToSourceMs,
  mapSourceToOutputMs,
} from '@/lib/editor/timeMapping';
import type { MediaInfo, Size } from '@/lib/media/types';
import type { Clock } from '@/services/system';
import type { VideoPlayer } from '@/services/videoPlayer';
import { createState, type ReadonlyState } from '@/stores/state';
import { clamp } from '@/utils/math';

const TIME_UPDATE_INTERVAL_MS = 33;
const MIN_REVERSE_STEP_MS = 125;
const MAX_REVERSE_STEP_MS = 400;
const REVERSE_PIXELS_PER_MS = 10_000;
const SCRUB_SETTLE_TIMEOUT_MS = 120;

/** Plays the recipe's timing on the source. Positions are in source time. */
export interface Preview {
  positionMs$: ReadonlyState<number>;
  isPlaying$: ReadonlyState<boolean>;
  togglePlayback(): void;
  pause(): void;
  /** Pauses and shows the frame at `positionMs`. */
  showFrame(positionMs: number): void;
  /** `showFrame` for a drag: a fast seek now, and an exact one when the drag rests. */
  scrubTo(positionMs: number): void;
  /** Moves to the first or the last frame of the output. */
  skipTo(boundary: 'start' | 'end'): void;
  dispose(): void;
}

/** A step is an exact seek, which decodes from the previous keyframe and shows nothing if the next one interrupts it. */
function getReverseStepMs({ width, height }: Size): number {
  return clamp((width * height) / REVERSE_PIXELS_PER_MS, MIN_REVERSE_STEP_MS, MAX_REVERSE_STEP_MS);
}

export function createPreview(
  player: VideoPlayer,
  recipe$: ReadonlyState<Recipe>,
  mediaInfo: MediaInfo,
  clock: Clock,
): Preview {
  const { durationMs, frameRate } = mediaInfo;
  const positionMs$ = createState(0);
  const isPlaying$ = createState(false);
  const getLastFrameMs = (endMs: number): number => Math.max(getAdjacentBoundaryMs(endMs, -1, frameRate), 0);
  let segments = getKeptSegments(recipe$.peek());
  let isReversed = recipe$.peek().reverse;
  let reverseInterval: ReturnType<typeof setInterval> | undefined;
  let settleTimeout: ReturnType<typeof setTimeout> | undefined;

  function seekTo(positionMs: number, isScrubbing = false): void {
    clearTimeout(settleTimeout);
    settleTimeout = undefined;
    const targetMs = clamp(positionMs, 0, getLastFrameMs(durationMs));
    positionMs$.set(targetMs);
    player.seekTo(getFrameSeekMs(targetMs), { isScrubbing });
  }

  function pause(): void {
    if (!isPlaying$.peek()) return;
    isPlaying$.set(false);
    clearInterval(reverseInterval);
    player.pause();
  }

  function showFrame(positionMs: number): void {
    pause();
    seekTo(positionMs);
  }

  function getBoundaryMs(boundary: 'start' | 'end'): number {
    if (segments.length === 0) return recipe$.peek().trimStartMs;
    const isEarliest = (boundary === 'start') !== isReversed;
    return isEarliest ? segments[0].startMs : getLastFrameMs(segments[segments.length - 1].endMs);
  }

  function skipTo(boundary: 'start' | 'end'): void {
    showFrame(getBoundaryMs(boundary));
  }

  /** A segment is left up to one update early, so that the removed frames after it are seldom shown. */
  function getLookaheadMs(): number {
    return TIME_UPDATE_INTERVAL_MS * player.getSpeed();
  }

  function followSegments(positionMs: number): void {
    const segment = segments.find(({ endMs }) => endMs > positionMs + getLookaheadMs());
    if (!segment) skipTo('end');
    // A decoder may report the frame before a seek target, which must not cause the same seek again.
    else if (positionMs < getLastFrameMs(segment.startMs)) seekTo(segment.startMs);
    else positionMs$.set(positionMs);
  }

  function playBackwards(): void {
    let previousTimeMs = clock.getTimeMs();
    reverseInterval = setInterval(() => {
      const recipe = recipe$.peek();
      const timeMs = clock.getTimeMs();
      const outputMs = mapSourceToOutputMs(recipe, positionMs$.peek()) + timeMs - previousTimeMs;
      previousTimeMs = timeMs;
      if (outputMs >= getOutputDurationMs(recipe)) skipTo('end');
      else seekTo(mapOutputToSourceMs(recipe, outputMs));
    }, getReverseStepMs(mediaInfo));
  }

  function play(): void {
    if (segments.length === 0) return;
    const remainingMs = (getBoundaryMs('end') - positionMs$.peek()) * (isReversed ? -1 : 1);
    if (remainingMs <= getLookaheadMs()) seekTo(getBoundaryMs('start'));
    else if (settleTimeout !== undefined) seekTo(positionMs$.peek());
    isPlaying$.set(true);
    if (isReversed) return playBackwards();
    followSegments(positionMs$.peek());
    if (isPlaying$.peek()) player.play();
  }

  function handleRecipeChange(recipe: Recipe): void {
    segments = getKeptSegments(recipe);
    if (recipe.speed !== player.getSpeed()) player.setSpeed(recipe.speed);
    if (recipe.reverse === isReversed) return;
    const wasPlaying = isPlaying$.peek();
    pause();
    isReversed = recipe.reverse;
    if (wasPlaying) play();
    else skipTo('start');
  }

  const isPlayingForwards = (): boolean => isPlaying$.peek() && !isReversed;
  const subscriptions = [
    recipe$.onChange(({ value }) => handleRecipeChange(value)),
    player.addListener('timeUpdate', ({ positionMs }) => {
      if (isPlayingForwards()) followSegments(positionMs);
    }),
    player.addListener('ended', () => {
      if (isReversed) return;
      pause();
      positionMs$.set(getLastFrameMs(durationMs));
    }),
    player.addListener('playingChange', () => {
      if (isPlayingForwards() && !player.isPlaying()) pause();
    }),
  ];

  player.setTimeUpdateIntervalMs(TIME_UPDATE_INTERVAL_MS);
  player.setSpeed(recipe$.peek().speed);
  skipTo('start');

  return {
    positionMs$,
    isPlaying$,
    pause,
    showFrame,
    skipTo,
    togglePlayback: () => (isPlaying$.peek() ? pause() : play()),

    scrubTo(positionMs) {
      pause();
      seekTo(positionMs, true);
      settleTimeout = setTimeout(() => seekTo(positionMs), SCRUB_SETTLE_TIMEOUT_MS);
    },

    dispose() {
      pause();
      clearTimeout(settleTimeout);
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
