import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppLifecycle, Brightness, Display, KeyValueStorage, Sharing } from '@/services/system';
import { createEmitter } from '@/utils/emitter';

import type { Scenario } from './scenario';
import { callServer, getHttpUrl, getMediaUri } from './serverClient';

const SYSTEM_BRIGHTNESS = 0.7;
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

const foregroundEmitter = createEmitter<{ change: boolean }>();
document.addEventListener('visibilitychange', () => foregroundEmitter.emit('change', !document.hidden));

export function addForegroundListener(listener: (isForeground: boolean) => void): () => void {
  return foregroundEmitter.addListener('change', listener);
}

/** Puts the app in the background while another app, such as the system's settings, is shown. */
export async function leaveApp(showOtherApp: () => Promise<void>): Promise<void> {
  foregroundEmitter.emit('change', false);
  await showOtherApp();
  foregroundEmitter.emit('change', true);
}

export function createLifecycle({ openWith }: Scenario): AppLifecycle {
  return {
    addForegroundListener,
    addOpenFileListener(listener) {
      if (!openWith) return () => {};
      const timer = setTimeout(() => listener(getMediaUri(openWith)));
      return () => clearTimeout(timer);
    },
  };
}

export function createStorage({ storage }: Scenario): KeyValueStorage {
  const reject = (): Promise<never> => Promise.reject(new Error(`The scenario has storage=${storage}`));
  if (storage === 'failing') return { ...AsyncStorage, multiSet: reject, multiRemove: reject };
  if (storage === 'unreadable') return { ...AsyncStorage, getAllKeys: reject, multiGet: reject };
  return AsyncStorage;
}

/** A CSS filter on the page stands in for the backlight. */
export function createBrightness(): Brightness {
  let currentLevel = SYSTEM_BRIGHTNESS;

  async function setLevel(level: number): Promise<void> {
    currentLevel = level;
    const factor = 1 + level - SYSTEM_BRIGHTNESS;
    document.documentElement.style.filter = level === SYSTEM_BRIGHTNESS ? '' : `brightness(${factor})`;
  }

  return { getLevel: async () => currentLevel, setLevel, restoreLevel: () => setLevel(SYSTEM_BRIGHTNESS) };
}

/** A page cannot rotate its window or hide system bars, so those requests show as attributes of `<html>`. */
export const display: Display = {
  setOrientationLock: (lock) => document.documentElement.setAttribute('data-orientation-lock', lock),
  setImmersive: (isImmersive) => document.documentElement.toggleAttribute('data-immersive', isImmersive),
  setBackgroundColor: (color) => document.body.style.setProperty('background-color', color),
  hideSplashScreen: () => document.documentElement.toggleAttribute('data-ready', true),
};

/** Sharing downloads the file. */
export const sharing: Sharing = {
  async shareVideo({ uri, fileName }) {
    // Rejects with `FileError` when the file is gone.
    await callServer('getSizeBytes', uri);
    const href = URL.createObjectURL(await (await fetch(getHttpUrl(uri))).blob());
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
  },
};
