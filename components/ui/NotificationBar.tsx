import { useSelector } from '@legendapp/state/react';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import { darkTheme } from '@/constants/paperTheme';
import {
  borderWidths,
  darkColors,
  MAX_CONTENT_WIDTH,
  radii,
  TOUCH_TARGET,
  typography,
} from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';

import { Text } from './Text';

const DURATION_MS = 6_000;

/** `bottomOffset` is the height of the bars above the bottom inset. */
export function NotificationBar({ bottomOffset }: { bottomOffset: number }): ReactNode {
  const { notifications } = useStores();
  const notification = useSelector(notifications.current$);

  // The snackbar's live region exists only on Android.
  useEffect(() => {
    if (notification && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(notification.text);
  }, [notification]);

  if (!notification) return null;

  const { id, text, action } = notification;
  // A new portal is mounted last, so the snackbar lies above any open sheet.
  return (
    <Portal key={id} theme={darkTheme}>
      <Snackbar
        visible
        duration={DURATION_MS}
        onDismiss={notifications.dismiss}
        action={
          action && {
            ...action,
            textColor: darkColors.accent,
            labelStyle: typography.button,
            contentStyle: styles.action,
          }
        }
        wrapperStyle={[styles.wrapper, { bottom: bottomOffset }]}
        style={styles.snackbar}
      >
        <Text variant="label">{text}</Text>
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  snackbar: {
    backgroundColor: darkColors.surface,
    borderWidth: borderWidths.control,
    borderColor: darkColors.accent,
    borderRadius: radii.control,
  },
  action: { minHeight: TOUCH_TARGET },
});
