import type { Services } from '@/services';
import type { VideoPlayer } from '@/services/videoPlayer';
import type { CoreStores } from '@/stores/coreStores';
import { createState, type ReadonlyState } from '@/stores/state';

import type { ResumeStore } from './resume';
import type { TransportStore } from './transport';

/** Android ends picture-in-picture just before the app returns to the foreground from an expanded window. */
const EXPAND_TIMEOUT_MS = 1_500;

export interface BackgroundStore {
  isPictureInPicture$: ReadonlyState<boolean>;
  isPlaybackAllowed(): boolean;
  startPictureInPicture(): Promise<void>;
}

export function createBackgroundStore(
  player: VideoPlayer,
  { clock, lifecycle }: Pick<Services, 'clock' | 'lifecycle'>,
  stores: Pick<CoreStores, 'notifications' | 'preferences'> & {
    resume: ResumeStore;
    transport: TransportStore;
  },
): BackgroundStore {
  const { notifications, preferences, resume, transport } = stores;
  const isPictureInPicture$ = createState(false);
  let isForeground = true;
  let expandDeadlineMs = 0;

  function isPlaybackAllowed(): boolean {
    return isForeground || isPictureInPicture$.peek() || preferences.values$.peek().backgroundAudio;
  }

  let isBackgroundAudioEnabled: boolean | undefined;
  preferences.values$.onChange(
    ({ value: { backgroundAudio } }) => {
      if (backgroundAudio !== isBackgroundAudioEnabled) player.setBackgroundPlayback(backgroundAudio);
      isBackgroundAudioEnabled = backgroundAudio;
    },
    { initial: true },
  );

  lifecycle.addForegroundListener((nextIsForeground) => {
    isForeground = nextIsForeground;
    // The system may end the process at any time in the background.
    if (!isForeground) resume.savePosition();
    if (!isPlaybackAllowed()) transport.pause();
    else if (isForeground && clock.getTimeMs() < expandDeadlineMs) transport.play();
    expandDeadlineMs = 0;
  });

  player.addListener('pictureInPictureChange', ({ isActive }) => {
    isPictureInPicture$.set(isActive);
    if (isPlaybackAllowed() || !transport.isPlaying$.peek()) return;
    transport.pause();
    expandDeadlineMs = clock.getTimeMs() + EXPAND_TIMEOUT_MS;
  });

  return {
    isPictureInPicture$,
    isPlaybackAllowed,

    async startPictureInPicture() {
      try {
        await player.startPictureInPicture();
      } catch {
        notifications.show("Picture-in-picture couldn't start. Allow it for Offcut in system settings.");
      }
    },
  };
}
