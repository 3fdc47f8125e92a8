import { useEffect, useEffectEvent, useState } from 'react';
import type { PressableProps } from 'react-native';

const HOLD_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 80;

type PressHandlers = Pick<PressableProps, 'onPress' | 'onLongPress' | 'onPressOut' | 'delayLongPress'>;

/** Calls `onStep` once for a tap and repeatedly for a hold, then `onRelease` once for either. */
export function useRepeatingPress(
  isEnabled: boolean,
  onStep: () => void,
  onRelease?: () => void,
): PressHandlers {
  const [isHeld, setIsHeld] = useState(false);
  const handleStep = useEffectEvent(onStep);
  const handleRelease = useEffectEvent(() => onRelease?.());

  // A control that becomes disabled during a hold receives no `onPressOut`.
  if (isHeld && !isEnabled) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return;
    const interval = setInterval(() => handleStep(), REPEAT_INTERVAL_MS);
    return () => {
      clearInterval(interval);
      handleRelease();
    };
  }, [isHeld]);

  return {
    delayLongPress: HOLD_DELAY_MS,
    onPress() {
      onStep();
      onRelease?.();
    },
    onLongPress: () => setIsHeld(true),
    onPressOut: () => setIsHeld(false),
  };
}
