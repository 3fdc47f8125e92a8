import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Gives a haptic tick on press, for a control that changes a selection. */
  hasHaptics?: boolean;
}

/** A button that dims while it is pressed or disabled. */
export function Touchable({ style, disabled, hasHaptics, onPress, ...props }: TouchableProps): ReactNode {
  const { haptics } = useServices();

  function handlePress(event: GestureResponderEvent): void {
    if (hasHaptics) haptics.trigger('selection');
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
