import type { VideoItem } from '@/lib/library/types';
import type { Unsubscribe } from '@/utils/emitter';

/** The subset of AsyncStorage that persistence uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Clock {
  /** Unix milliseconds. */
  getTimeMs(): number;
}

/** The clock's time in ISO 8601, as stored records hold it. */
export function getTimestamp(clock: Clock): string {
  return new Date(clock.getTimeMs()).toISOString();
}

export interface AppLifecycle {
  /** `isForeground` is false only in the background, not under a system dialog. */
  addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Receives the URI of each file that another app opens with Offcut, including the one that launched it. */
  addOpenFileListener(listener: (uri: string) => void): Unsubscribe;
}

/** Levels are from 0 to 1. */
export interface Brightness {
  getLevel(): Promise<number>;
  /** Lasts until `restoreLevel`. */
  setLevel(level: number): Promise<void>;
  restoreLevel(): Promise<void>;
}

/** The system's media volume, from 0 to 1. */
export interface SystemVolume {
  getLevel(): Promise<number>;
  setLevel(level: number): Promise<void>;
}

/** `default` is portrait on a phone and free on a tablet. `sensor` follows the device. */
export type OrientationLock = 'default' | 'sensor' | 'portrait' | 'landscape';

export interface Display {
  setOrientationLock(lock: OrientationLock): void;
  /** Hides Android's navigation bar. */
  setImmersive(isImmersive: boolean): void;
  /** The colour behind the app, which shows during a rotation. */
  setBackgroundColor(color: string): void;
  hideSplashScreen(): void;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  trigger(effect: HapticEffect): void;
}

export interface Sharing {
  /** Shows the system share sheet. Rejects with `FileError`. */
  shareVideo(video: VideoItem): Promise<void>;
}
