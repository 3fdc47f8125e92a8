import { Album, Asset } from 'expo-media-library';
import { Platform } from 'react-native';

import { ExportError } from '@/lib/errors';
import { OffcutMedia } from '@/modules/offcut-media';
import { ALBUM_NAME, type SavedVideo } from '@/services/mediaStore';

import { callNative } from '../errors';
import { isDiskFull } from '../fileSystem';
import { isAndroidApiAtLeast } from '../platform';
import { getReadStatus, requestReadAccess, requestWriteAccess } from './permissions';
import { toVideoItem } from './videoItem';

/** From Android 11, an app adds its own files to the media store with no permission. */
const SCOPED_STORAGE_API_LEVEL = 30;

interface SavedAsset {
  uri: string;
  isInAlbum: boolean;
}

async function requireWriteAccess(): Promise<void> {
  if (!(await requestWriteAccess())) throw new Error('The permission to add videos was refused');
}

const getRowId = (contentUri: string): number => Number(contentUri.slice(contentUri.lastIndexOf('/') + 1));

/**
 * `Album.create` copies into Pictures/Offcut whether or not it exists, and numbers a name that is taken.
 * `Album.get` could return any directory of that name, such as one in Download, which refuses videos.
 */
async function saveOnAndroid(fileUri: string): Promise<SavedAsset> {
  if (!isAndroidApiAtLeast(SCOPED_STORAGE_API_LEVEL)) await requireWriteAccess();
  const album = await Album.create(ALBUM_NAME, [fileUri]);
  const uris = (await album.getAssets()).map((asset) => asset.id);
  const newestUri = uris.reduce((first, second) => (getRowId(second) > getRowId(first) ? second : first));
  return { uri: newestUri, isInAlbum: true };
}

async function saveOnIos(fileUri: string): Promise<SavedAsset> {
  let status = await getReadStatus();
  if (status === 'undetermined') status = await requestReadAccess();
  if (status === 'denied') await requireWriteAccess();
  if (status !== 'granted') return { uri: (await Asset.create(fileUri)).id, isInAlbum: false };

  const album = (await Album.get(ALBUM_NAME)) ?? (await Album.create(ALBUM_NAME, []));
  return { uri: (await Asset.create(fileUri, album)).id, isInAlbum: true };
}

export async function saveToAlbum(fileUri: string): Promise<SavedVideo> {
  const fileDetails = await callNative('io_failure', () => OffcutMedia.getVideoDetails(fileUri));
  const save = Platform.OS === 'ios' ? saveOnIos : saveOnAndroid;
  const { uri, isInAlbum } = await save(fileUri).catch(async (cause: unknown) => {
    const code = (await isDiskFull(fileDetails.sizeBytes)) ? 'insufficient_storage' : 'album_refused';
    throw new ExportError(code, `Saving uri=${fileUri} failed: ${String(cause)}`, { cause });
  });
  // With add-only access the video is saved but cannot be read back.
  const details = await OffcutMedia.getVideoDetails(uri).catch(() => ({ ...fileDetails, uri, folders: [] }));
  return { video: toVideoItem({ ...details, sizeBytes: fileDetails.sizeBytes }), isInAlbum };
}
