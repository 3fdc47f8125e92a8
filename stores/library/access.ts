import * as v from 'valibot';

import type { PermissionStatus } from '@/lib/library/types';
import type { MediaStore } from '@/services/mediaStore';
import type { NotificationsStore } from '@/stores/notifications';
import type { Persistence } from '@/stores/persistence/persistence';
import { formatCount } from '@/utils/format';

import type { LibraryStore } from './library';

const accessSchema = v.object({ isGateDismissed: v.boolean() });

/** The permission gate and the actions that change which videos the app can read. No action rejects. */
export interface AccessStore {
  /** Tracked inside `useSelector`. True on first launch and after access is revoked. */
  isGateVisible(): boolean;
  dismissGate(): void;
  requestAccess(): Promise<void>;
  changeSelection(): Promise<void>;
  openSystemSettings(): Promise<void>;
  importVideos(): Promise<void>;
}

export function hasAccess(status: PermissionStatus | null): boolean {
  return status === 'granted' || status === 'partial';
}

export function createAccessStore(
  mediaStore: MediaStore,
  {
    library,
    notifications,
    persistence,
  }: { library: LibraryStore; notifications: NotificationsStore; persistence: Persistence },
): AccessStore {
  const settings = persistence.createSettings('access', accessSchema, { isGateDismissed: false });
  const dismissGate = (): void => settings.update({ isGateDismissed: true });

  library.permissionStatus$.onChange(({ value: status }) => {
    if (hasAccess(status) && settings.values$.peek().isGateDismissed)
      settings.update({ isGateDismissed: false });
  });

  async function runAndRefresh(action: () => Promise<void>): Promise<void> {
    await action().catch((error: unknown) => notifications.showError(error, 'io_failure'));
    await library.refresh();
  }

  return {
    dismissGate,
    isGateVisible: () =>
      !hasAccess(library.permissionStatus$.get()) && !settings.values$.get().isGateDismissed,
    changeSelection: () => runAndRefresh(() => mediaStore.changeSelection()),
    openSystemSettings: () => runAndRefresh(() => mediaStore.openSystemSettings()),
    requestAccess: () =>
      runAndRefresh(async () => {
        if (!hasAccess(await mediaStore.requestPermission())) dismissGate();
      }),
    importVideos: () =>
      runAndRefresh(async () => {
        const importedCount = await mediaStore.importVideos();
        if (importedCount > 0) notifications.show(`Imported ${formatCount(importedCount, 'video')}`);
      }),
  };
}
