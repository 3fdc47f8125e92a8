import * as v from 'valibot';

import type { WaveformTiles } from '@/lib/audio/waveform';
import type { FileSystemService } from '@/services/fileSystem';

/** With at most 300 bytes a tile, the directory stays below 9 MB. */
const MAX_FILE_COUNT = 60;
const MAX_TILES_PER_FILE = 500;

const tilesSchema = v.record(v.string(), v.array(v.number()));

/** A missing or damaged file is an empty cache. */
export async function readCachedTiles(
  fileSystem: FileSystemService,
  fileName: string,
): Promise<WaveformTiles> {
  try {
    return v.parse(
      tilesSchema,
      JSON.parse(await fileSystem.readText(fileSystem.getFileUri('waveforms', fileName))),
    );
  } catch {
    return {};
  }
}

/** Drops the oldest tiles above the limit. */
export function addTile(tiles: WaveformTiles, key: string, levels: number[]): WaveformTiles {
  return Object.fromEntries([...Object.entries(tiles), [key, levels]].slice(-MAX_TILES_PER_FILE));
}

export async function writeCachedTiles(
  fileSystem: FileSystemService,
  fileName: string,
  tiles: WaveformTiles,
): Promise<void> {
  try {
    await fileSystem.writeText(fileSystem.getFileUri('waveforms', fileName), JSON.stringify(tiles));
    const otherFiles = (await fileSystem.listFiles('waveforms')).filter(({ name }) => name !== fileName);
    otherFiles.sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);
    for (const { uri } of otherFiles.slice(MAX_FILE_COUNT - 1)) await fileSystem.deleteFile(uri);
  } catch {
    // The waveform is on screen already. Without the file it is only measured again next time.
  }
}
