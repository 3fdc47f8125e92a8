/** The parts of expo-file-system and react-native-fs that the app calls, on a temporary directory. */
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const disk = {
  rootDirectory: fs.mkdtempSync(path.join(tmpdir(), 'offcut-device-')),
  containerName: 'container',
  freeBytes: 0,
};

export const getContainerPath = (relativePath: string) =>
  path.join(disk.rootDirectory, disk.containerName, relativePath);

export function writeContainerFile(relativePath: string, content = 'content') {
  const filePath = getContainerPath(relativePath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
  return filePath;
}

function requireFreeSpace() {
  if (disk.freeBytes === 0) throw new Error('Kein Speicherplatz');
}

class File {
  readonly path: string;

  constructor(readonly uri: string) {
    this.path = fileURLToPath(uri);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  text = () => fs.promises.readFile(this.path, 'utf8');
  create = () => fs.writeFileSync(this.path, '');
  delete = () => fs.rmSync(this.path);

  write(text: string) {
    requireFreeSpace();
    fs.writeFileSync(this.path, text);
  }

  async move(destination: File, options?: { overwrite: boolean }) {
    if (destination.exists && !options?.overwrite) throw new Error('Destination already exists');
    fs.renameSync(this.path, destination.path);
  }

  open() {
    const descriptor = fs.openSync(this.path, 'r+');
    return {
      offset: 0,
      writeBytes(bytes: Uint8Array) {
        requireFreeSpace();
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

class Directory {
  constructor(readonly uri: string) {}

  create = () => fs.mkdirSync(fileURLToPath(this.uri), { recursive: true });
}

export const expoFileSystem = {
  File,
  Directory,
  FileMode: { WriteOnly: 'w' },
  Paths: {
    get cache() {
      return new Directory(`file://${getContainerPath('Caches/')}`);
    },
    get document() {
      return new Directory(`file://${getContainerPath('Documents/')}`);
    },
  },
};

/** These take plain paths. Like the library's, they do not decode percent escapes. */
export const reactNativeFs = {
  exists: async (filePath: string) => fs.existsSync(filePath),
  unlink: (filePath: string) => fs.promises.unlink(filePath),
  getFSInfo: async () => ({ freeSpace: disk.freeBytes }),
  readDir: async (directoryPath: string) =>
    fs.readdirSync(directoryPath).map((name) => {
      const stats = fs.statSync(path.join(directoryPath, name));
      const { size, mtime } = stats;
      return { name, size, mtime, isFile: () => stats.isFile(), isDirectory: () => stats.isDirectory() };
    }),
};
