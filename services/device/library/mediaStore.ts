import { addListener, type EventSubscription } from 'expo-media-library';
import { Linking, Platform } from 'react-native';

import { summarizeFolders } from '@/lib/library/folders';
import type { FolderLocation, PermissionStatus, VideoItem } from '@/lib/library/types';
import { probeMedia } from '@/lib/media/probe';
import type { MediaInfo } from '@/lib/media/types';
import { OffcutMedia } from '@/modules/offcut-media';
import type { VideoDetails } from '@/modules/offcut-media/types';
import { openByteSource } from '@/services/fileSystem';
import type { MediaStore } from '@/services/mediaStore';
import { createEmitter } from '@/utils/emitter';

import { callNative } from '../errors';
import { fileSystem } from '../fileSystem';
import { isAndroidApiAtLeast } from '../platform';
import { isDocumentUri, toStableUri } from '../uris';
import { saveToAlbum } from './album';
import { createDocuments } from './documents';
import { changeSelection, getReadStatus, requestReadAccess } from './permissions';
import { createPhotoSizes } from './photoSizes';
import { getFolders, isPhotosUri, toVideoItem } from './videoItem';

const PAGE_SIZE = 1_000;
const PARTIAL_ACCESS_API_LEVEL = 34;

async function probeFile(uri: string): Promise<MediaInfo> {
  return probeMedia(await openByteSource(fileSystem, uri));
}

async function queryAllVideos(): Promise<VideoDetails[]> {
  // Keyed by URI, because an insertion during the scan repeats a row on the next page.
  const videosByUri = new Map<string, VideoDetails>();
  for (let offset = 0; ; offset += PAGE_SIZE) {
    const page = await callNative('io_failure', () => OffcutMedia.queryVideos(offset, PAGE_SIZE));
    for (const details of page) videosByUri.set(details.uri, details);
    if (page.length < PAGE_SIZE) return [...videosByUri.values()];
  }
}

export function createMediaStore(): MediaStore {
  const isIos = Platform.OS === 'ios';
  const documents = createDocuments(probeFile);
  const emitter = createEmitter<{ change: undefined }>();
  const emitChange = (): void => emitter.emit('change', undefined);
  const photoSizes = createPhotoSizes(emitChange);
  let librarySubscription: EventSubscription | null = null;
  let scannedVideos: VideoItem[] = [];
  let scannedFolders: FolderLocation[] = [];

  /** Observing Photos before the user has answered would show the system dialog ahead of our explanation. */
  function observeIfPermitted(status: PermissionStatus): PermissionStatus {
    if (status === 'granted' || status === 'partial') librarySubscription ??= addListener(emitChange);
    return status;
  }

  async function listVideos(): Promise<VideoItem[]> {
    const rows = (await Promise.all([queryAllVideos(), isIos ? documents.listVideos() : []])).flat();
    scannedFolders = [...new Map(rows.flatMap(getFolders).map((folder) => [folder.id, folder])).values()];
    const videos = rows.map(toVideoItem);
    scannedVideos = isIos ? await photoSizes.applySizes(videos) : videos;
    return scannedVideos;
  }

  async function getInfo(videoId: string): Promise<MediaInfo & { videoId: string }> {
    const photosVideo = isPhotosUri(videoId) && scannedVideos.find(({ id }) => id === videoId);
    if (photosVideo) void photoSizes.refreshSize(photosVideo);
    return { ...(await probeFile(videoId)), videoId };
  }

  async function getVideo(uri: string): Promise<VideoItem> {
    const stableUri = toStableUri(uri);
    if (isDocumentUri(stableUri)) return toVideoItem(await documents.getVideo(stableUri));

    const details = await OffcutMedia.getVideoDetails(uri);
    const video = toVideoItem(details);
    if (isPhotosUri(uri)) return photoSizes.refreshSize(video);
    if (details.folders.length > 0 || video.sizeBytes === 0) return video;
    // A file manager hands over a URI of its own, which says nothing of the file's row in the library.
    const matches = scannedVideos.filter(
      ({ fileName, sizeBytes }) => fileName === video.fileName && sizeBytes === video.sizeBytes,
    );
    return matches.length === 1 ? matches[0] : video;
  }

  return {
    supportsPartialAccess: isIos || isAndroidApiAtLeast(PARTIAL_ACCESS_API_LEVEL),
    supportsImport: isIos,

    getPermissionStatus: () => getReadStatus().then(observeIfPermitted),
    requestPermission: () => requestReadAccess().then(observeIfPermitted),
    changeSelection,
    openSystemSettings: () => Linking.openSettings(),

    listVideos,
    listFolders: async () => summarizeFolders(scannedFolders, scannedVideos),
    getInfo,
    getVideo: (uri) => callNative('io_failure', () => getVideo(uri)),
    async saveToAlbum(uri) {
      const savedVideo = await saveToAlbum(uri);
      emitChange();
      return savedVideo;
    },
    importVideos: () => documents.importVideos().finally(emitChange),
    addChangeListener: (listener) => emitter.addListener('change', listener),
  };
}
