import { mkdirSync } from 'node:fs';
import { open, readdir, readFile, rename, rm, stat, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { FileError, type FileErrorCode } from '@/lib/errors';
import type { AppDirectory, FileEntry, FileSystemService } from '@/services/fileSystem';

const ERROR_CODES_BY_ERRNO: Record<string, FileErrorCode> = {
  ENOENT: 'file_not_found',
  EACCES: 'permission_denied',
  ENOSPC: 'insufficient_storage',
};

function throwFileError(error: NodeJS.ErrnoException): never {
  throw new FileError(ERROR_CODES_BY_ERRNO[error.code ?? ''] ?? 'io_failure', error.message, {
    cause: error,
  });
}

async function listDirectory(directoryPath: string): Promise<FileEntry[]> {
  const entries = await readdir(directoryPath, { withFileTypes: true });
  const fileNames = entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
  return Promise.all(
    fileNames.map(async (name) => {
      const filePath = path.join(directoryPath, name);
      const { size, mtimeMs } = await stat(filePath);
      return { uri: pathToFileURL(filePath).href, name, sizeBytes: size, modifiedAtMs: mtimeMs };
    }),
  );
}

async function readRange(uri: string, offsetBytes: number, lengthBytes: number): Promise<Uint8Array> {
  const handle = await open(fileURLToPath(uri), 'r');
  try {
    const bytes = new Uint8Array(lengthBytes);
    const { bytesRead } = await handle.read(bytes, 0, lengthBytes, offsetBytes);
    return bytes.subarray(0, bytesRead);
  } finally {
    await handle.close();
  }
}

/** `FileSystemService` on `file://` URIs, with the app directories below `rootDirectory`. It has no picker. */
export function createNodeFileSystem(rootDirectory: string): FileSystemService {
  function createDirectory(directory: AppDirectory): string {
    const directoryPath = path.join(rootDirectory, directory);
    mkdirSync(directoryPath, { recursive: true });
    return directoryPath;
  }

  return {
    getSizeBytes: (uri) => stat(fileURLToPath(uri)).then(({ size }) => size, throwFileError),
    readRange: (uri, offsetBytes, lengthBytes) =>
      readRange(uri, offsetBytes, lengthBytes).catch(throwFileError),
    getFileUri: (directory, fileName) => pathToFileURL(path.join(createDirectory(directory), fileName)).href,
    listFiles: (directory) => listDirectory(createDirectory(directory)).catch(throwFileError),
    readText: (uri) => readFile(fileURLToPath(uri), 'utf8').catch(throwFileError),
    writeText: (uri, text) => writeFile(fileURLToPath(uri), text).catch(throwFileError),
    async createWriter(uri) {
      const handle = await open(fileURLToPath(uri), 'w').catch(throwFileError);
      return {
        async write(bytes, offsetBytes) {
          await handle.write(bytes, 0, bytes.length, offsetBytes).catch(throwFileError);
        },
        close: () => handle.close(),
      };
    },
    moveFile: (sourceUri, destinationUri) =>
      rename(fileURLToPath(sourceUri), fileURLToPath(destinationUri)).catch(throwFileError),
    deleteFile: (uri) => rm(fileURLToPath(uri), { force: true }).catch(throwFileError),
    getFreeBytes: () =>
      statfs(createDirectory('exports')).then(({ bavail, bsize }) => bavail * bsize, throwFileError),
    pickFile: async () => null,
    listSiblingFiles: (videoUri) =>
      listDirectory(path.dirname(fileURLToPath(videoUri))).catch(throwFileError),
  };
}
