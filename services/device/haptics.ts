import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticEffect, Haptics } from '@/services/system';

import { ignoreFailure } from './errors';

/** Unlike the vibrator, these obey the system's touch feedback setting and need no permission. */
const ANDROID_EFFECTS: Record<HapticEffect, AndroidHaptics> = {
  selection: AndroidHaptics.Clock_Tick,
  impact: AndroidHaptics.Virtual_Key,
  success: AndroidHaptics.Confirm,
  warning: AndroidHaptics.Reject,
};

const IOS_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: selectionAsync,
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptics: Haptics = {
  trigger: (effect) =>
    ignoreFailure(
      Platform.OS === 'android' ? performAndroidHapticsAsync(ANDROID_EFFECTS[effect]) : IOS_EFFECTS[effect](),
    ),
};
