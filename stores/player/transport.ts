import type { VideoPlayer } from '@/services/videoPlayer';
import { createState, type ReadonlyState } from '@/stores/state';
import { clamp } from '@/utils/math';

import type { LoaderStore } from './loader';

/** A seek to the very end makes even a paused player report `ended`, which would start the next video. */
const END_MARGIN_MS = 50;

export interface TransportStore {
  positionMs$: ReadonlyState<number>;
  isPlaying$: ReadonlyState<boolean>;
  isEnded$: ReadonlyState<boolean>;
  /** Restarts a video that has ended. */
  play(): void;
  pause(): void;
  togglePlaying(): void;
  seekTo(positionMs: number, options?: { isScrubbing: boolean }): void;
  seekBy(offsetMs: number): void;
  /** Reads the player's clock. A time event's own position can predate a seek or a change of video. */
  syncPosition(): void;
  markEnded(): void;
}

export function createTransportStore(player: VideoPlayer, loader: LoaderStore): TransportStore {
  const positionMs$ = createState(0);
  const isPlaying$ = createState(false);
  const isEnded$ = createState(false);
  const isLoaded = (): boolean => loader.loadedVideo$.peek() !== null;

  function seekTo(positionMs: number, options?: { isScrubbing: boolean }): void {
    if (!isLoaded()) return;
    const maxPositionMs = Math.max(loader.durationMs$.peek() - END_MARGIN_MS, 0);
    player.seekTo(Math.round(clamp(positionMs, 0, maxPositionMs)), options);
  }

  function play(): void {
    if (!isLoaded()) return;
    if (isEnded$.peek()) seekTo(0);
    player.play();
  }

  player.addListener('seek', ({ positionMs }) => {
    positionMs$.set(positionMs);
    isEnded$.set(false);
  });
  player.addListener('playingChange', ({ isPlaying }) => {
    isPlaying$.set(isPlaying);
    if (isPlaying) isEnded$.set(false);
  });
  loader.loadedVideo$.onChange(({ value: loadedVideo }) => {
    if (loadedVideo) return;
    positionMs$.set(0);
    isEnded$.set(false);
  });

  return {
    positionMs$,
    isPlaying$,
    isEnded$,
    play,
    seekTo,
    pause: () => player.pause(),
    togglePlaying: () => (isPlaying$.peek() ? player.pause() : play()),
    seekBy: (offsetMs) => seekTo(player.getPositionMs() + offsetMs),
    syncPosition() {
      if (isLoaded()) positionMs$.set(player.getPositionMs());
    },
    markEnded() {
      positionMs$.set(loader.durationMs$.peek());
      isEnded$.set(true);
    },
  };
}
