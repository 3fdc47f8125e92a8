import { useState } from 'react';
import { type DerivedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Stays true after `isShown` turns false, until the exit animation has brought `progress` back to 0. */
export function useIsOnScreen(isShown: boolean, progress: DerivedValue<number>): boolean {
  const [hasProgress, setHasProgress] = useState(false);
  useAnimatedReaction(
    () => progress.get() > 0,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setHasProgress, current);
    },
  );
  return isShown || hasProgress;
}
