import { FileError } from '@/lib/errors';
import type { VideoItem } from '@/lib/library/types';
import { isSiblingSubtitle, type SubtitleFile } from '@/lib/subtitles/choice';
import { type ParsedSubtitleFile, parseSubtitleFile, readSubtitleBytes } from '@/lib/subtitles/subtitleFile';
import type { Services } from '@/services';
import { type FileEntry, openByteSource } from '@/services/fileSystem';
import { hashText } from '@/utils/hash';

import type { SubtitleMemory } from './subtitleMemory';

export interface SubtitleFiles {
  listFiles(video: VideoItem): Promise<SubtitleFile[]>;
  /** Keeps a copy as the video's picked file, in place of an earlier one. Rejects for a file without cues. */
  importFile(video: VideoItem, entry: FileEntry): Promise<ParsedSubtitleFile>;
}

export function createSubtitleFiles({ clock, fileSystem }: Services, memory: SubtitleMemory): SubtitleFiles {
  const getStoredUri = (storedName: string): string => fileSystem.getFileUri('subtitles', storedName);

  async function listSiblings(video: VideoItem): Promise<SubtitleFile[]> {
    const entries = await fileSystem.listSiblingFiles(video.uri).catch((error: unknown) => {
      // A directory that the system does not let the app read has no files to offer.
      if (error instanceof FileError) return [];
      throw error;
    });
    return entries
      .filter(({ name }) => isSiblingSubtitle(name, video.fileName))
      .sort((first, second) => first.name.localeCompare(second.name))
      .map(({ name, uri }) => ({ kind: 'sibling', name, uri }));
  }

  async function writeFile(uri: string, bytes: Uint8Array): Promise<void> {
    try {
      const writer = await fileSystem.createWriter(uri);
      await writer.write(bytes, 0).finally(() => writer.close());
    } catch (error) {
      await fileSystem.deleteFile(uri);
      throw error;
    }
  }

  return {
    async listFiles(video) {
      const siblings = await listSiblings(video);
      const { pickedFile } = memory.getRecord(video.id);
      if (!pickedFile) return siblings;
      return [
        ...siblings,
        { kind: 'picked', name: pickedFile.name, uri: getStoredUri(pickedFile.storedName) },
      ];
    },

    async importFile(video, { name, uri }) {
      const bytes = await readSubtitleBytes(await openByteSource(fileSystem, uri));
      // A file without cues throws here, before it can replace a good one.
      const parsedFile = await parseSubtitleFile(bytes);
      const previousName = memory.getRecord(video.id).pickedFile?.storedName;
      const storedName = `${hashText([video.id, previousName, clock.getTimeMs()].join())}.txt`;
      await writeFile(getStoredUri(storedName), bytes);
      memory.updateRecord(video.id, { pickedFile: { name, storedName } });
      if (previousName) await fileSystem.deleteFile(getStoredUri(previousName));
      return parsedFile;
    },
  };
}
