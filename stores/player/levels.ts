import type { LevelKind } from '@/lib/player/gestures';
import type { Services } from '@/services';
import type { NotificationsStore } from '@/stores/notifications';

/** The window's brightness and the system volume, from 0 to 1. A failure shows as a notification. */
export interface LevelsStore {
  /** Resolves with null when the level cannot be read. */
  getLevel(kind: LevelKind): Promise<number | null>;
  setLevel(kind: LevelKind, level: number): void;
  restoreBrightness(): void;
}

export function createLevelsStore(
  { brightness, lifecycle, systemVolume }: Pick<Services, 'brightness' | 'lifecycle' | 'systemVolume'>,
  notifications: NotificationsStore,
): LevelsStore {
  const servicesByKind = { brightness, volume: systemVolume };
  let chosenBrightness: number | null = null;

  function showFailure(kind: LevelKind): null {
    notifications.show(`The ${kind} couldn't be changed.`);
    return null;
  }

  function setLevel(kind: LevelKind, level: number): void {
    if (kind === 'brightness') chosenBrightness = level;
    servicesByKind[kind].setLevel(level).catch(() => showFailure(kind));
  }

  function applySystemBrightness(): void {
    if (chosenBrightness !== null) brightness.restoreLevel().catch(() => showFailure('brightness'));
  }

  // On iOS the brightness is global, and would otherwise follow the user into other apps.
  lifecycle.addForegroundListener((isForeground) => {
    if (!isForeground) applySystemBrightness();
    else if (chosenBrightness !== null) setLevel('brightness', chosenBrightness);
  });

  return {
    setLevel,
    getLevel: (kind) => servicesByKind[kind].getLevel().catch(() => showFailure(kind)),
    restoreBrightness() {
      applySystemBrightness();
      chosenBrightness = null;
    },
  };
}
