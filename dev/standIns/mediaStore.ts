import type { LibraryEntry } from '@/dev/server/library';
import { ExportError, FileError } from '@/lib/errors';
import { summarizeFolders } from '@/lib/library/folders';
import type { VideoItem } from '@/lib/library/types';
import { probeMedia } from '@/lib/media/probe';
import { type FileSystemService, openByteSource } from '@/services/fileSystem';
import { ALBUM_NAME, type MediaStore } from '@/services/mediaStore';
import { createEmitter } from '@/utils/emitter';

import { delay } from './delay';
import { pickFiles } from './fileSystem';
import { applyScenario, assertOnDevice } from './libraryScenario';
import { createPermissions } from './permissions';
import type { Scenario } from './scenario';
import { callServer, DEVICE_URI, getMediaUri, MEDIA_URI } from './serverClient';
import { leaveApp } from './system';

const SLOW_SCAN_MS = 8_000;
/** Holds the videos that the app owns, which it reads without permission. */
const OWNED_URI = `${DEVICE_URI}/videos`;

export function createMediaStore(scenario: Scenario, fileSystem: FileSystemService): MediaStore {
  const emitter = createEmitter<{ change: undefined }>();
  const permissions = createPermissions(scenario, async () => getVideos(await listSharedEntries()));
  let entries: LibraryEntry[] = [];
  let readableVideos: VideoItem[] = [];

  function getVideos(libraryEntries: LibraryEntry[]): VideoItem[] {
    return libraryEntries.map(({ video }) => video);
  }

  async function listSharedEntries(): Promise<LibraryEntry[]> {
    return applyScenario(await callServer('listVideos', MEDIA_URI), scenario);
  }

  return {
    supportsPartialAccess: true,
    supportsImport: scenario.os === 'ios',

    getPermissionStatus: async () => permissions.getStatus(),
    async requestPermission() {
      // The system asks only until it has an answer.
      if (permissions.getStatus() === 'undetermined') {
        await permissions.showPermissionDialog('Allow Offcut to access videos on this device?');
      }
      return permissions.getStatus();
    },
    changeSelection: permissions.showSelectionDialog,
    async openSystemSettings() {
      void leaveApp(() => permissions.showPermissionDialog('Settings: video access for Offcut'));
    },

    async listVideos() {
      if (scenario.scan === 'slow') await delay(SLOW_SCAN_MS);
      if (scenario.scan === 'failing') throw new FileError('io_failure', 'The scenario has scan=failing');
      const [shared, owned] = await Promise.all([listSharedEntries(), callServer('listVideos', OWNED_URI)]);
      entries = [...shared, ...owned];
      readableVideos = [...permissions.filterReadable(getVideos(shared)), ...getVideos(owned)];
      return readableVideos;
    },
    async listFolders() {
      const foldersById = new Map(entries.map(({ folder }) => [folder.id, folder]));
      return summarizeFolders(foldersById.values(), readableVideos);
    },
    // A video's identifier is its URI.
    getInfo: async (videoId) => ({
      ...(await probeMedia(await openByteSource(fileSystem, videoId))),
      videoId,
    }),
    async getVideo(uri) {
      const listedVideo = readableVideos.find((video) => video.uri === uri);
      if (listedVideo) return listedVideo;
      // Another app grants access to the file that it hands over.
      const isHandedOver = scenario.openWith !== undefined && uri === getMediaUri(scenario.openWith);
      if (!isHandedOver && entries.some(({ video }) => video.uri === uri)) {
        throw new FileError('permission_denied', `uri=${uri} is outside the selected videos`);
      }
      assertOnDevice(uri, scenario);
      return (await callServer('getVideo', uri)).video;
    },

    async saveToAlbum(uri) {
      if (scenario.album === 'refused')
        throw new ExportError('album_refused', 'The scenario has album=refused');
      const isInAlbum = scenario.os !== 'ios' || permissions.getStatus() === 'granted';
      const { video } = await callServer(
        'copyVideo',
        uri,
        `${OWNED_URI}/${isInAlbum ? ALBUM_NAME : 'Recents'}`,
      );
      emitter.emit('change', undefined);
      return { video, isInAlbum };
    },
    async importVideos() {
      const files = await pickFiles({ multiple: true });
      for (const { uri } of files) {
        await callServer('copyVideo', uri, `${OWNED_URI}/Imported`);
        await fileSystem.deleteFile(uri);
      }
      return files.length;
    },
    addChangeListener: (listener) => emitter.addListener('change', listener),
  };
}
