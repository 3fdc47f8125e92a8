import type { VideoPlayer } from '@/services/videoPlayer';

import type { AbRepeatStore } from './abRepeat';
import type { ControlsStore } from './controls';
import type { LoaderStore } from './loader';
import type { ResumeStore } from './resume';
import type { SleepTimerStore } from './sleepTimer';
import type { TransportStore } from './transport';

/** Subtitles and the audio synchronization need at least this rate. */
const TIME_UPDATE_INTERVAL_MS = 100;
/** Leaves time for the event and the seek to cross threads within an overshoot of 100 ms past B. */
const LOOP_TIME_UPDATE_INTERVAL_MS = 40;

interface PlayerEventStores {
  abRepeat: AbRepeatStore;
  controls: ControlsStore;
  loader: LoaderStore;
  resume: ResumeStore;
  sleepTimer: SleepTimerStore;
  transport: TransportStore;
}

/**
 * Runs everything that depends on time from the player's events, because Android stops JavaScript timers on a
 * locked phone. `autoplayNext` returns false when no video follows.
 */
export function subscribeToPlayer(
  player: VideoPlayer,
  { abRepeat, controls, loader, resume, sleepTimer, transport }: PlayerEventStores,
  autoplayNext: () => boolean,
): void {
  function handleProgress(): void {
    if (!loader.loadedVideo$.peek() || !transport.isPlaying$.peek()) return;
    transport.syncPosition();
    sleepTimer.update();
    // A loop would keep the video from ever reaching the end that the timer waits for.
    if (sleepTimer.choice$.peek() !== 'endOfVideo') abRepeat.enforceLoop();
    resume.savePositionIfDue();
  }

  player.addListener('timeUpdate', handleProgress);

  player.addListener('playingChange', ({ isPlaying }) => {
    if (isPlaying) {
      sleepTimer.cancelIfExpired();
      handleProgress();
    } else {
      transport.syncPosition();
      resume.savePosition();
    }
  });

  player.addListener('ended', () => {
    if (!loader.loadedVideo$.peek()) return;
    const isSleepDue = sleepTimer.expireAtVideoEnd();
    if (!isSleepDue && abRepeat.restartLoop()) return;
    transport.markEnded();
    resume.savePosition();
    if (isSleepDue || !autoplayNext()) controls.show();
  });

  abRepeat.markers$.onChange(
    () =>
      player.setTimeUpdateIntervalMs(
        abRepeat.getRange() ? LOOP_TIME_UPDATE_INTERVAL_MS : TIME_UPDATE_INTERVAL_MS,
      ),
    { initial: true },
  );
}
