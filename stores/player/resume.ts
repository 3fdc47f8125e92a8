import { getResumePositionMs } from '@/lib/player/resume';
import type { Clock } from '@/services/system';
import type { CoreStores } from '@/stores/coreStores';
import { createState, type ReadonlyState } from '@/stores/state';

import type { LoaderStore } from './loader';
import type { TransportStore } from './transport';

const SAVE_INTERVAL_MS = 5_000;

export interface ResumeOffer {
  positionMs: number;
  /** True while playback waits for an answer. False when it has resumed, and offers to start over. */
  isBlocking: boolean;
}

export interface ResumeStore {
  offer$: ReadonlyState<ResumeOffer | null>;
  getStartPositionMs(videoId: string): number;
  /** Offers a choice if the loaded video starts at a saved position. Returns true when playback must wait. */
  showOffer(): boolean;
  acceptOffer(): void;
  startOver(): void;
  dismissOffer(): void;
  savePosition(): void;
  savePositionIfDue(): void;
}

export function createResumeStore(
  clock: Clock,
  { preferences, watchHistory }: Pick<CoreStores, 'preferences' | 'watchHistory'>,
  loader: LoaderStore,
  transport: TransportStore,
): ResumeStore {
  const offer$ = createState<ResumeOffer | null>(null);
  const dismissOffer = (): void => void offer$.set(null);
  let savedAtMs = 0;

  /** `loadedVideo$` is null during a change of video, so a position never goes to the wrong one. */
  function savePosition(): void {
    const video = loader.loadedVideo$.peek()?.video;
    if (!video) return;
    savedAtMs = clock.getTimeMs();
    watchHistory.savePosition(video.id, transport.positionMs$.peek(), loader.durationMs$.peek());
  }

  loader.loadedVideo$.onChange(() => {
    savedAtMs = clock.getTimeMs();
    dismissOffer();
  });
  // Play from the mini player or the lock screen also answers the question.
  transport.isPlaying$.onChange(({ value: isPlaying }) => {
    if (isPlaying && offer$.peek()?.isBlocking) dismissOffer();
  });

  return {
    offer$,
    dismissOffer,
    savePosition,
    acceptOffer: transport.play,

    getStartPositionMs: (videoId) =>
      preferences.values$.peek().resumeMode === 'never'
        ? 0
        : getResumePositionMs(watchHistory.getPlaybackState(videoId)),

    showOffer() {
      const positionMs = transport.positionMs$.peek();
      if (positionMs === 0) return false;
      const isBlocking = preferences.values$.peek().resumeMode === 'ask';
      offer$.set({ positionMs, isBlocking });
      return isBlocking;
    },

    startOver() {
      dismissOffer();
      transport.seekTo(0);
      transport.play();
    },

    savePositionIfDue() {
      // The absolute value keeps saves going after the system clock is set back.
      if (Math.abs(clock.getTimeMs() - savedAtMs) >= SAVE_INTERVAL_MS) savePosition();
    },
  };
}
