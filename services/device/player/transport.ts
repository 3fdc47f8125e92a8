import type { VideoPlayer as ExpoPlayer } from 'expo-video';
import { Platform } from 'react-native';

import { OffcutMedia } from '@/modules/offcut-media';

import { ignoreFailure } from '../errors';

const DEFAULT_INTERVAL_MS = 250;

/** The play state and the speed. Buffering counts as playing, which expo-video's own `playing` does not. */
export interface Transport {
  play(): void;
  pause(): void;
  isPlaying(): boolean;
  getSpeed(): number;
  setSpeed(speed: number): void;
  setTimeUpdateIntervalMs(intervalMs: number): void;
  /** Adopts a change that came from outside: the lock screen, a call or unplugged headphones. */
  synchronize(): void;
}

export function createTransport(
  expoPlayer: ExpoPlayer,
  onPlayingChange: (isPlaying: boolean) => void,
): Transport {
  let isPlaying = false;
  let speed = 1;
  let intervalMs = DEFAULT_INTERVAL_MS;
  let commandCount = 0;

  /** Only while playing: on iOS, setting `playbackRate` starts a paused player. */
  function applyTiming(): void {
    if (!isPlaying) return;
    if (expoPlayer.playbackRate !== speed) expoPlayer.playbackRate = speed;
    // iOS counts the interval in media time.
    expoPlayer.timeUpdateEventInterval = (intervalMs / 1000) * (Platform.OS === 'ios' ? speed : 1);
  }

  function setPlaying(isNowPlaying: boolean): void {
    if (isNowPlaying === isPlaying) return;
    isPlaying = isNowPlaying;
    // Left on, these keep an idle Android player's screen awake and its events firing.
    expoPlayer.keepScreenOnWhilePlaying = isPlaying;
    if (!isPlaying) expoPlayer.timeUpdateEventInterval = 0;
    applyTiming();
    onPlayingChange(isPlaying);
  }

  function synchronize(): void {
    const queriedCommandCount = commandCount;
    ignoreFailure(
      OffcutMedia.getPlayWhenReady(expoPlayer).then((playWhenReady) => {
        if (commandCount === queriedCommandCount) setPlaying(playWhenReady);
      }),
    );
  }

  expoPlayer.keepScreenOnWhilePlaying = false;
  return {
    play() {
      commandCount += 1;
      expoPlayer.play();
      // A player at the end of its source ignores `play` and sends no event.
      synchronize();
      setPlaying(true);
    },
    pause() {
      commandCount += 1;
      expoPlayer.pause();
      setPlaying(false);
    },
    isPlaying: () => isPlaying,
    getSpeed: () => speed,
    setSpeed(newSpeed) {
      speed = newSpeed;
      applyTiming();
    },
    setTimeUpdateIntervalMs(newIntervalMs) {
      intervalMs = newIntervalMs;
      applyTiming();
    },
    synchronize,
  };
}
