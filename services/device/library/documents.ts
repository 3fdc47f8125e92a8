import { File } from 'expo-file-system';

import { FileError, MediaError } from '@/lib/errors';
import type { FolderLocation } from '@/lib/library/types';
import type { MediaInfo } from '@/lib/media/types';
import type { VideoDetails } from '@/modules/offcut-media/types';
import type { FileEntry } from '@/services/fileSystem';
import { getExtension, removeExtension } from '@/utils/fileName';

import { callNative } from '../errors';
import { pickFiles, readDirectory } from '../fileSystem';
import { DOCUMENTS_ROOT_URI, encodeFileName, toNativeUri } from '../uris';

const ROOT_FOLDER_NAME = 'Imported';
const ROOT_FOLDER_PATH = 'Files/Offcut';

const MIME_TYPES_BY_EXTENSION = new Map([
  ['3gp', 'video/3gpp'],
  ['avi', 'video/x-msvideo'],
  ['flv', 'video/x-flv'],
  ['m2ts', 'video/mp2t'],
  ['m4v', 'video/x-m4v'],
  ['mkv', 'video/x-matroska'],
  ['mov', 'video/quicktime'],
  ['mp4', 'video/mp4'],
  ['mpeg', 'video/mpeg'],
  ['mpg', 'video/mpeg'],
  ['mts', 'video/mp2t'],
  ['ts', 'video/mp2t'],
  ['webm', 'video/webm'],
  ['wmv', 'video/x-ms-wmv'],
]);

type Metadata = Pick<MediaInfo, 'durationMs' | 'width' | 'height'>;

/** The app's documents directory on iOS, which holds the videos that Photos cannot. */
export interface Documents {
  listVideos(): Promise<VideoDetails[]>;
  /** Gives the same details as `listVideos`. */
  getVideo(uri: string): Promise<VideoDetails>;
  importVideos(): Promise<number>;
}

const isVisible = ({ name }: FileEntry): boolean => !name.startsWith('.');
const isVideo = ({ name }: FileEntry): boolean => MIME_TYPES_BY_EXTENSION.has(getExtension(name));

async function listVideoFiles(directoryUri: string): Promise<FileEntry[]> {
  const { files, subdirectories } = await readDirectory(directoryUri);
  const nestedFiles = await Promise.all(
    subdirectories.filter(isVisible).map(({ uri }) => listVideoFiles(`${uri}/`)),
  );
  return [...files.filter(isVisible).filter(isVideo), ...nestedFiles.flat()];
}

function getFolder(fileUri: string): FolderLocation {
  const directoryNames = fileUri
    .slice(DOCUMENTS_ROOT_URI.length)
    .split('/')
    .slice(0, -1)
    .map(decodeURIComponent);
  return {
    id: fileUri.slice(0, fileUri.lastIndexOf('/') + 1),
    name: directoryNames.at(-1) ?? ROOT_FOLDER_NAME,
    path: [ROOT_FOLDER_PATH, ...directoryNames].join('/'),
  };
}

function findUnusedFile(fileName: string): File {
  const baseName = removeExtension(fileName);
  const suffix = fileName.slice(baseName.length);
  for (let copyNumber = 1; ; copyNumber += 1) {
    const name = copyNumber === 1 ? fileName : `${baseName} (${copyNumber})${suffix}`;
    const file = new File(toNativeUri(DOCUMENTS_ROOT_URI + encodeFileName(name)));
    if (!file.exists) return file;
  }
}

async function importVideos(): Promise<number> {
  const pickedFiles = await pickFiles({ multiple: true });
  // The picker hands over temporary copies, so moving or deleting them leaves the originals alone.
  for (const file of pickedFiles) {
    await callNative('io_failure', () =>
      isVideo(file) ? new File(file.uri).move(findUnusedFile(file.name)) : new File(file.uri).delete(),
    );
  }
  const videoCount = pickedFiles.filter(isVideo).length;
  if (pickedFiles.length > 0 && videoCount === 0) {
    throw new MediaError('unknown_container', `None of ${pickedFiles.length} picked files is a video`);
  }
  return videoCount;
}

export function createDocuments(probeFile: (uri: string) => Promise<MediaInfo>): Documents {
  const metadataByVersion = new Map<string, Metadata>();

  /** No system index covers these files. One that cannot be probed is still listed, with zeros. */
  async function getMetadata({ uri, sizeBytes, modifiedAtMs }: FileEntry): Promise<Metadata> {
    const version = `${uri}|${sizeBytes}|${modifiedAtMs}`;
    const { durationMs, width, height } =
      metadataByVersion.get(version) ??
      (await probeFile(uri).catch(() => ({ durationMs: 0, width: 0, height: 0 })));
    const metadata = { durationMs, width, height };
    metadataByVersion.set(version, metadata);
    return metadata;
  }

  async function describeVideo(file: FileEntry): Promise<VideoDetails> {
    return {
      ...(await getMetadata(file)),
      uri: file.uri,
      fileName: file.name,
      mimeType: MIME_TYPES_BY_EXTENSION.get(getExtension(file.name)) ?? '',
      sizeBytes: file.sizeBytes,
      modifiedAtMs: file.modifiedAtMs,
      isCloudOnly: false,
      folders: [getFolder(file.uri)],
    };
  }

  async function listVideos(): Promise<VideoDetails[]> {
    const videos: VideoDetails[] = [];
    // One probe at a time, because each may hold a container's whole index in memory.
    for (const file of await listVideoFiles(DOCUMENTS_ROOT_URI)) videos.push(await describeVideo(file));
    return videos;
  }

  async function getVideo(uri: string): Promise<VideoDetails> {
    const { files } = await readDirectory(getFolder(uri).id);
    // iOS may spell one name with composed or decomposed accents.
    const decodeUri = (fileUri: string): string => decodeURIComponent(fileUri).normalize();
    const file = files.find((entry) => decodeUri(entry.uri) === decodeUri(uri));
    if (!file) throw new FileError('file_not_found', `uri=${uri} does not exist`);
    return describeVideo(file);
  }

  return { listVideos, getVideo, importVideos };
}
