import { NavigationBar } from 'expo-navigation-bar';
import { lockAsync, OrientationLock as NativeLock } from 'expo-screen-orientation';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Dimensions, Platform } from 'react-native';

import type { Display, OrientationLock } from '@/services/system';

import { ignoreFailure } from './errors';

const MIN_TABLET_SIDE_DP = 600;

function isTablet(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= MIN_TABLET_SIDE_DP;
}

/** `DEFAULT` follows the device. `ALL` would ignore Android's rotation lock, and most iPhones reject it. */
function toNativeLock(lock: OrientationLock): NativeLock {
  switch (lock) {
    case 'default':
      return isTablet() ? NativeLock.DEFAULT : NativeLock.PORTRAIT_UP;
    case 'sensor':
      return NativeLock.DEFAULT;
    case 'portrait':
      return NativeLock.PORTRAIT_UP;
    case 'landscape':
      return NativeLock.LANDSCAPE;
  }
}

/** The splash screen stays from this call until `hideSplashScreen`. */
export function createDisplay(): Display {
  ignoreFailure(preventAutoHideAsync());
  return {
    setOrientationLock: (lock) => ignoreFailure(lockAsync(toNativeLock(lock))),
    setImmersive(isImmersive) {
      if (Platform.OS === 'android') NavigationBar.setHidden(isImmersive);
    },
    setBackgroundColor: (color) => ignoreFailure(setBackgroundColorAsync(color)),
    hideSplashScreen: hide,
  };
}
