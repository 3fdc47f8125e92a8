import { DEFAULT_PREFERENCES, type Preferences, preferencesSchema } from '@/lib/settings/preferences';
import type { Services } from '@/services';

import { type AccessStore, createAccessStore } from './library/access';
import { createFavoritesStore, type FavoritesStore } from './library/favorites';
import { createLibraryStore, type LibraryStore } from './library/library';
import { createLibraryViews, type LibraryViews } from './library/libraryViews';
import { createMediaInfosStore, type MediaInfosStore } from './library/mediaInfos';
import { createThumbnailsStore, type ThumbnailsStore } from './library/thumbnails';
import { createWatchHistoryStore, type WatchHistoryStore } from './library/watchHistory';
import { createNotificationsStore, type NotificationsStore } from './notifications';
import { createPersistence, type Persistence, type Settings } from './persistence/persistence';
import { createProjectsStore, type ProjectsStore } from './projects/projects';

/** The stores that hold data. The playback, track, audio and export stores build on them. */
export interface CoreStores {
  access: AccessStore;
  favorites: FavoritesStore;
  library: LibraryStore;
  libraryViews: LibraryViews;
  mediaInfos: MediaInfosStore;
  notifications: NotificationsStore;
  persistence: Persistence;
  preferences: Settings<Preferences>;
  projects: ProjectsStore;
  thumbnails: ThumbnailsStore;
  watchHistory: WatchHistoryStore;
}

export function createCoreStores(services: Services): CoreStores {
  const persistence = createPersistence(services.storage);
  const preferences = persistence.createSettings('preferences', preferencesSchema, DEFAULT_PREFERENCES);
  const notifications = createNotificationsStore();
  const userDataStores = {
    favorites: createFavoritesStore(persistence, services.clock),
    persistence,
    projects: createProjectsStore(persistence, services.clock),
    watchHistory: createWatchHistoryStore(persistence, services.clock),
  };
  const library = createLibraryStore(services, userDataStores);

  function reportFailedSave(): void {
    if (!persistence.hasSaveFailed$.peek()) return;
    notifications.show("Your changes couldn't be saved. Free up some space.", {
      label: 'Retry',
      onPress: () => void persistence.flush().then(reportFailedSave),
    });
  }

  persistence.hasSaveFailed$.onChange(reportFailedSave);
  // The user may have freed space while away, and the system may end the process once the app is left.
  services.lifecycle.addForegroundListener(() => void persistence.flush());

  return {
    ...userDataStores,
    access: createAccessStore(services.mediaStore, { library, notifications, persistence }),
    library,
    libraryViews: createLibraryViews(library, preferences),
    mediaInfos: createMediaInfosStore(services.mediaStore),
    notifications,
    preferences,
    thumbnails: createThumbnailsStore(services),
  };
}
