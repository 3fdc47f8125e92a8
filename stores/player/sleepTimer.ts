import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { getFadeGain, SLEEP_EXTENSION_MINUTES, type SleepChoice } from '@/lib/player/sleepTimer';
import type { Clock } from '@/services/system';
import { createState, type ReadonlyState } from '@/stores/state';

export interface SleepTimerStore {
  choice$: ReadonlyState<SleepChoice | null>;
  /** In wall-clock time, as of the most recent `update`. */
  remainingMs$: ReadonlyState<number>;
  fadeGain$: ReadonlyState<number>;
  start(choice: SleepChoice): void;
  extend(): void;
  cancel(): void;
  /** In Unix milliseconds. Infinite unless a number of minutes was chosen. */
  getDeadlineMs(): number;
  /** Past the deadline, clears the timer, and stops playback unless it was paused anyway. */
  update(): void;
  /** For the start of playback: a deadline that passed during the pause must not stop it. */
  cancelIfExpired(): void;
  /** For the end of the video. Returns true, and clears the timer, when nothing more may play. */
  expireAtVideoEnd(): boolean;
}

interface SleepTimerOptions {
  clock: Clock;
  isPlaying(): boolean;
  getVideoRemainingMs(): number;
  stopPlayback(): void;
}

export function createSleepTimerStore(options: SleepTimerOptions): SleepTimerStore {
  const { clock, isPlaying, getVideoRemainingMs, stopPlayback } = options;
  const choice$ = createState<SleepChoice | null>(null);
  const remainingMs$ = createState(0);
  const fadeGain$ = createState(1);
  let deadlineMs = Infinity;

  const isExpired = (): boolean => clock.getTimeMs() >= deadlineMs;

  function cancel(): void {
    deadlineMs = Infinity;
    choice$.set(null);
    remainingMs$.set(0);
    fadeGain$.set(1);
  }

  function update(): void {
    const choice = choice$.peek();
    if (choice === null) return;
    if (isExpired()) {
      if (isPlaying()) stopPlayback();
      cancel();
      return;
    }
    const remainingMs = choice === 'endOfVideo' ? getVideoRemainingMs() : deadlineMs - clock.getTimeMs();
    remainingMs$.set(remainingMs);
    fadeGain$.set(getFadeGain(remainingMs));
  }

  return {
    choice$,
    remainingMs$,
    fadeGain$,
    cancel,
    update,
    getDeadlineMs: () => deadlineMs,

    start(choice) {
      deadlineMs = choice === 'endOfVideo' ? Infinity : clock.getTimeMs() + minutesToMilliseconds(choice);
      choice$.set(choice);
      update();
    },

    extend() {
      deadlineMs += minutesToMilliseconds(SLEEP_EXTENSION_MINUTES);
      update();
    },

    cancelIfExpired() {
      if (isExpired()) cancel();
    },

    expireAtVideoEnd() {
      const isDue = choice$.peek() === 'endOfVideo' || isExpired();
      if (isDue) cancel();
      return isDue;
    },
  };
}
