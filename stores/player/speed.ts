import { BOOST_SPEED, MAX_SPEED, MIN_SPEED, SPEED_STEP } from '@/lib/player/speed';
import type { VideoPlayer } from '@/services/videoPlayer';
import { createState, type ReadonlyState } from '@/stores/state';
import { clamp, roundToStep } from '@/utils/math';

export interface SpeedStore {
  /** The chosen speed, which a boost overrides without changing it. */
  value$: ReadonlyState<number>;
  setValue(speed: number): void;
  setBoosted(isBoosted: boolean): void;
}

export function createSpeedStore(player: VideoPlayer): SpeedStore {
  const value$ = createState(1);
  return {
    value$,
    setValue(speed) {
      value$.set(clamp(roundToStep(speed, SPEED_STEP), MIN_SPEED, MAX_SPEED));
      player.setSpeed(value$.peek());
    },
    setBoosted: (isBoosted) => player.setSpeed(isBoosted ? BOOST_SPEED : value$.peek()),
  };
}
