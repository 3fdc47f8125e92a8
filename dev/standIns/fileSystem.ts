import type { AppDirectory, FileEntry, FileSystemService } from '@/services/fileSystem';

import { assertOnDevice } from './libraryScenario';
import type { Scenario } from './scenario';
import { callServer, DEVICE_URI, getHttpUrl } from './serverClient';

/** Shows the browser's file picker and uploads the picked files, which a page cannot reach by path. */
export async function pickFiles(options: { multiple: boolean }): Promise<FileEntry[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  return Promise.all(
    [...(input.files ?? [])].map(async (file) => {
      const uri = `${DEVICE_URI}/picked/${crypto.randomUUID()}/${encodeURIComponent(file.name)}`;
      await callServer('writeBytes', uri, new Uint8Array(await file.arrayBuffer()));
      return { uri, name: file.name, sizeBytes: file.size, modifiedAtMs: file.lastModified };
    }),
  );
}

/** An image element loads thumbnails, so their URIs are HTTP. Other URIs are stored, and must outlive the port. */
function getFileUri(directory: AppDirectory, fileName: string): string {
  const uri = `${DEVICE_URI}/${directory}/${encodeURIComponent(fileName)}`;
  return directory === 'thumbnails' ? getHttpUrl(uri) : uri;
}

export function createFileSystem(scenario: Scenario): FileSystemService {
  const { freeBytes, os } = scenario;
  return {
    async getSizeBytes(uri) {
      assertOnDevice(uri, scenario);
      return callServer('getSizeBytes', uri);
    },
    readRange: (uri, offsetBytes, lengthBytes) => callServer('readRange', uri, offsetBytes, lengthBytes),
    getFileUri,
    async listFiles(directory) {
      const entries = await callServer('listFiles', DEVICE_URI, directory);
      return entries.map((entry) => ({ ...entry, uri: getFileUri(directory, entry.name) }));
    },
    readText: (uri) => callServer('readText', uri),
    writeText: (uri, text) => callServer('writeBytes', uri, new TextEncoder().encode(text)),
    async createWriter(uri) {
      await callServer('writeBytes', uri, new Uint8Array());
      return {
        write: (bytes, offsetBytes) => callServer('writeRange', uri, offsetBytes, bytes),
        close: async () => {},
      };
    },
    moveFile: (sourceUri, destinationUri) => callServer('moveFile', sourceUri, destinationUri),
    deleteFile: (uri) => callServer('deleteFile', uri),
    getFreeBytes: async () => freeBytes ?? callServer('getFreeBytes'),
    pickFile: async () => (await pickFiles({ multiple: false })).at(0) ?? null,
    listSiblingFiles: async (videoUri) => (os === 'ios' ? [] : callServer('listSiblingFiles', videoUri)),
  };
}
