import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { borderWidths, durationsMs, radii, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useStores } from '@/contexts/StoresContext';
import { useColors } from '@/hooks/useColors';

export const UNLOCK_AREA_HEIGHT = 84;
const HOLD_DURATION_MS = 700;
/** The fill measures the hold, so it runs with reduced motion too. */
const HOLD_TIMING = { duration: HOLD_DURATION_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** Needs a hold, so that a stray tap never unlocks the controls. */
export function UnlockButton(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { haptics } = useServices();
  const { controls } = useStores().playback;
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  function startHold(): void {
    controls.show();
    progress.set(withTiming(1, HOLD_TIMING));
  }

  function unlockControls(): void {
    haptics.trigger('success');
    controls.setLocked(false);
  }

  return (
    <Pressable
      role="button"
      aria-label="Hold to unlock"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={unlockControls}
      onAccessibilityTap={unlockControls}
      delayLongPress={HOLD_DURATION_MS}
      onPressIn={startHold}
      onPressOut={() => progress.set(withTiming(0, { duration: durationsMs.press }))}
      onLongPress={unlockControls}
      style={[
        styles.button,
        {
          bottom: insets.bottom + spacing.xl,
          backgroundColor: colors.background,
          borderColor: colors.accent,
        },
      ]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors.primary }, fillStyle]} />
      <View style={styles.content}>
        <Icon name="lock" size={20} />
        <Text variant="button">Hold to unlock</Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: borderWidths.control,
    borderRadius: radii.control,
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  content: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
});
