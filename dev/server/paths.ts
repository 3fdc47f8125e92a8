import { existsSync, realpathSync } from 'node:fs';
import path from 'node:path';

import { FileError } from '@/lib/errors';

export interface ServerDirectories {
  /** Read-only, under `/media`. */
  mediaDirectory: string;
  /** Writable, under `/cache`. */
  cacheDirectory: string;
}

/** Maps the URIs that the browser uses to files. Only a URI's path counts, so `file:` and `http:` both work. */
export interface PathResolver {
  /** Throws `permission_denied` for a URI outside both directories. */
  getReadablePath(uri: string): string;
  /** Throws `permission_denied` for a URI outside `cacheDirectory`. */
  getWritablePath(uri: string): string;
  getUri(filePath: string): string;
}

function isInside(directory: string, filePath: string): boolean {
  const relativePath = path.relative(directory, filePath);
  return relativePath.split(path.sep)[0] !== '..' && !path.isAbsolute(relativePath);
}

/** Follows symbolic links in the part of `filePath` that exists. */
function resolveLinks(filePath: string): string {
  if (existsSync(filePath)) return realpathSync(filePath);
  return path.join(resolveLinks(path.dirname(filePath)), path.basename(filePath));
}

export function createPathResolver(directories: ServerDirectories): PathResolver {
  const mediaDirectory = resolveLinks(directories.mediaDirectory);
  const cacheDirectory = resolveLinks(directories.cacheDirectory);

  function resolveUri(uri: string, directoriesByRoot: Map<string, string>): string {
    const [, root, ...segments] = decodeURIComponent(new URL(uri, 'file:///').pathname).split('/');
    const directory = directoriesByRoot.get(root);
    if (directory) {
      const filePath = resolveLinks(path.join(directory, ...segments));
      if (isInside(directory, filePath)) return filePath;
    }
    const roots = [...directoriesByRoot.keys()].join(', ');
    throw new FileError('permission_denied', `uri=${uri} is outside the allowed roots: ${roots}`);
  }

  const writableRoots = new Map([['cache', cacheDirectory]]);
  const readableRoots = new Map([...writableRoots, ['media', mediaDirectory]]);

  return {
    getReadablePath: (uri) => resolveUri(uri, readableRoots),
    getWritablePath: (uri) => resolveUri(uri, writableRoots),
    getUri(filePath) {
      const [root, directory] = isInside(cacheDirectory, filePath)
        ? ['cache', cacheDirectory]
        : ['media', mediaDirectory];
      const segments = path.relative(directory, filePath).split(path.sep);
      return `file:///${root}/${segments.map(encodeURIComponent).join('/')}`;
    },
  };
}
