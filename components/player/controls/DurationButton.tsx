import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, TOUCH_TARGET } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { getRemainingMs } from '@/lib/player/speed';
import { formatTime } from '@/utils/format';

/** Switches between the duration and the time left at the current speed. */
export function DurationButton(): ReactNode {
  const { controls, loader, positionMs$, speed } = useStores().playback;
  const isRemaining = useSelector(controls.isRemainingTimeShown$);
  const time = useSelector(() => {
    const durationMs = loader.durationMs$.get();
    return formatTime(
      isRemaining ? getRemainingMs(positionMs$.get(), durationMs, speed.value$.get()) : durationMs,
    );
  });
  return (
    <Touchable
      aria-label={`${isRemaining ? 'Time left' : 'Duration'}: ${time}`}
      accessibilityHint={isRemaining ? 'Shows the duration' : 'Shows the time left'}
      onPress={controls.toggleRemainingTime}
      style={styles.button}
    >
      <Text variant="label" isTabular>
        {isRemaining ? `−${time}` : time}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
