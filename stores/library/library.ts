import { batch, opaqueObject } from '@legendapp/state';

import { applyScan, createSnapshot, type LibrarySnapshot } from '@/lib/library/snapshot';
import type { PermissionStatus, VideoItem } from '@/lib/library/types';
import type { Services } from '@/services';
import { createState, type ReadonlyState } from '@/stores/state';

import { createLibraryCache } from './libraryCache';
import { createVideoTracker, type UserDataStores } from './videoTracker';

export type ScanState = 'idle' | 'scanning' | 'failed';

export interface LibraryStore {
  /** Null until the first check has answered. */
  permissionStatus$: ReadonlyState<PermissionStatus | null>;
  scanState$: ReadonlyState<ScanState>;
  /** True once a scan has finished since launch or since the permission changed. */
  hasScanned$: ReadonlyState<boolean>;
  snapshot$: ReadonlyState<LibrarySnapshot>;
  /** Tracked inside `useSelector` and `observe`. Undefined for a video that is deleted or not readable. */
  getVideo(videoId: string): VideoItem | undefined;
  getFolderName(folderId: string): string | undefined;
  /** Runs the first scan, and rescans after each change of the media store and each return to the app. */
  start(): Promise<void>;
  /** Checks the permission and rescans. Never rejects. */
  refresh(): Promise<void>;
}

const EMPTY_SNAPSHOT: LibrarySnapshot = opaqueObject(createSnapshot([], []));

export function createLibraryStore(services: Services, userDataStores: UserDataStores): LibraryStore {
  const { mediaStore, lifecycle } = services;
  const cache = createLibraryCache(services.fileSystem);
  const tracker = createVideoTracker(userDataStores, services.clock);
  const permissionStatus$ = createState<PermissionStatus | null>(null);
  const scanState$ = createState<ScanState>('idle');
  const hasScanned$ = createState(false);
  const snapshot$ = createState(EMPTY_SNAPSHOT);
  let lastScan = Promise.resolve();
  let isScanQueued = false;

  function clearRows(): void {
    snapshot$.set(EMPTY_SNAPSHOT);
    hasScanned$.set(false);
  }

  async function checkPermission(): Promise<PermissionStatus> {
    const status = await mediaStore.getPermissionStatus();
    if (status === permissionStatus$.peek()) return status;
    batch(() => {
      clearRows();
      permissionStatus$.set(status);
    });
    const cachedSnapshot = status === 'granted' ? await cache.read() : null;
    if (cachedSnapshot) snapshot$.set(opaqueObject(cachedSnapshot));
    return status;
  }

  async function scanVideos(): Promise<void> {
    const hasFullAccess = (await checkPermission()) === 'granted';
    const videos = await mediaStore.listVideos();
    const folders = await mediaStore.listFolders();
    const previous = snapshot$.peek();
    const current = applyScan(previous, videos, folders);
    batch(() => {
      snapshot$.set(opaqueObject(current));
      hasScanned$.set(true);
      if (hasFullAccess) tracker.reconcile(previous, current);
      tracker.trackVideos(current);
    });
    if (hasFullAccess && current !== previous) await cache.write(current);
  }

  async function runQueuedScan(): Promise<void> {
    isScanQueued = false;
    scanState$.set('scanning');
    try {
      await scanVideos();
      scanState$.set('idle');
    } catch {
      scanState$.set('failed');
      if (permissionStatus$.peek() === null) permissionStatus$.set('undetermined');
    }
  }

  /** Requests that arrive during a scan share one further scan. */
  function refresh(): Promise<void> {
    if (!isScanQueued) lastScan = lastScan.then(runQueuedScan);
    isScanQueued = true;
    return lastScan;
  }

  function handleForegroundChange(isForeground: boolean): void {
    if (!isForeground) return;
    // A selection can shrink in system settings while the status stays `partial`.
    if (permissionStatus$.peek() === 'partial') batch(clearRows);
    void refresh();
  }

  return {
    permissionStatus$,
    scanState$,
    hasScanned$,
    snapshot$,
    refresh,
    getVideo: (videoId) => snapshot$.get().videosById.get(videoId),
    getFolderName: (folderId) => snapshot$.get().foldersById.get(folderId)?.name,
    start() {
      const { favorites, projects, watchHistory } = userDataStores;
      const trackVideos = (): void => tracker.trackVideos(snapshot$.peek());
      favorites.favorites$.onChange(trackVideos);
      projects.projects$.onChange(trackVideos);
      watchHistory.entries$.onChange(trackVideos);
      mediaStore.addChangeListener(() => void refresh());
      lifecycle.addForegroundListener(handleForegroundChange);
      return refresh();
    },
  };
}
