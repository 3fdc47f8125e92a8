import { FileError } from '@/lib/errors';
import type { FileEntry, FileSystemService } from '@/services/fileSystem';

export function createFakeFileSystem() {
  const files = new Map<string, Uint8Array>();
  const state = { freeBytes: 64_000_000_000, pickedUri: null as string | null };

  function getBytes(uri: string) {
    const bytes = files.get(uri);
    if (!bytes) throw new FileError('file_not_found', `uri=${uri} does not exist`);
    return bytes;
  }

  function setFile(uri: string, content: string | Uint8Array) {
    files.set(uri, typeof content === 'string' ? new Uint8Array(Buffer.from(content)) : content);
  }

  const getDirectoryUri = (uri: string) => uri.slice(0, uri.lastIndexOf('/') + 1);
  const getEntry = (uri: string): FileEntry => ({
    uri,
    name: uri.slice(getDirectoryUri(uri).length),
    sizeBytes: getBytes(uri).length,
    modifiedAtMs: [...files.keys()].indexOf(uri),
  });
  const listDirectory = (directoryUri: string) =>
    [...files.keys()].filter((uri) => getDirectoryUri(uri) === directoryUri).map(getEntry);

  const service: FileSystemService = {
    getSizeBytes: async (uri) => getBytes(uri).length,
    readRange: async (uri, offsetBytes, lengthBytes) =>
      getBytes(uri).slice(offsetBytes, offsetBytes + lengthBytes),
    getFileUri: (directory, fileName) => `file:///app/${directory}/${fileName}`,
    listFiles: async (directory) => listDirectory(`file:///app/${directory}/`),
    readText: async (uri) => Buffer.from(getBytes(uri)).toString(),
    writeText: async (uri, text) => setFile(uri, text),
    async createWriter(uri) {
      setFile(uri, '');
      return {
        async write(bytes, offsetBytes) {
          const content = new Uint8Array(Math.max(getBytes(uri).length, offsetBytes + bytes.length));
          content.set(getBytes(uri));
          content.set(bytes, offsetBytes);
          setFile(uri, content);
        },
        close: async () => {},
      };
    },
    async moveFile(sourceUri, destinationUri) {
      setFile(destinationUri, getBytes(sourceUri));
      files.delete(sourceUri);
    },
    deleteFile: async (uri) => void files.delete(uri),
    getFreeBytes: async () => state.freeBytes,
    pickFile: async () => (state.pickedUri ? getEntry(state.pickedUri) : null),
    listSiblingFiles: async (videoUri) => listDirectory(getDirectoryUri(videoUri)),
  };
  return { ...service, files, state, setFile };
}

export type FakeFileSystem = ReturnType<typeof createFakeFileSystem>;
