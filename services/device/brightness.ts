import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { AppState, Platform } from 'react-native';

import type { Brightness } from '@/services/system';

import { ignoreFailure } from './errors';

/** iOS has one brightness for the whole system, so the user's level is saved and put back. */
function createIosBrightness(): Brightness {
  let overrideLevel: number | null = null;
  let systemLevel: Promise<number> | null = null;

  async function applyOverride(level: number): Promise<void> {
    systemLevel ??= getBrightnessAsync();
    await systemLevel;
    await setBrightnessAsync(level);
  }

  async function removeOverride(): Promise<void> {
    const savedLevel = systemLevel;
    systemLevel = null;
    if (savedLevel) await setBrightnessAsync(await savedLevel);
  }

  // An app in the background can no longer set the brightness, so it is restored at `inactive`.
  AppState.addEventListener('change', (state) => {
    if (overrideLevel === null) return;
    ignoreFailure(state === 'active' ? applyOverride(overrideLevel) : removeOverride());
  });

  return {
    getLevel: getBrightnessAsync,
    setLevel(level) {
      overrideLevel = level;
      return applyOverride(level);
    },
    restoreLevel() {
      overrideLevel = null;
      return removeOverride();
    },
  };
}

export function createBrightness(): Brightness {
  if (Platform.OS === 'ios') return createIosBrightness();
  return {
    getLevel: getBrightnessAsync,
    setLevel: setBrightnessAsync,
    restoreLevel: restoreSystemBrightnessAsync,
  };
}
