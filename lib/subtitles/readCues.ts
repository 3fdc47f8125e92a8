import { SubtitleError } from '@/lib/errors';
import { createBufferedSource } from '@/lib/media/byteSource';
import { detectContainerFamily } from '@/lib/media/signature';
import type { ByteSource, TimeRange } from '@/lib/media/types';

import { ALL_TIME, getCueText } from './cues';
import { getRequiredTrack } from './embeddedTrack';
import { openMatroskaCues } from './matroskaCues';
import { openMp4Cues } from './mp4Cues';
import { parseSubtitleFile, readSubtitleBytes } from './subtitleFile';
import type { CueReader } from './types';

/** Subtitle blocks lie far apart, so a larger buffer would only read the video between them. */
const BUFFER_BYTES = 2048;

/** Rejects with `subtitle_unsupported_format` for a track that only the player can draw. */
export async function openEmbeddedCues(source: ByteSource, trackIndex: number): Promise<CueReader> {
  const bufferedSource = createBufferedSource(source, BUFFER_BYTES);
  const family = await detectContainerFamily(bufferedSource);
  if (family === 'matroska') return openMatroskaCues(bufferedSource, trackIndex);
  if (family === 'mp4') return openMp4Cues(bufferedSource, trackIndex);
  throw new SubtitleError('subtitle_unsupported_format', `containerFamily=${family} holds no text subtitles`);
}

/** Every cue of a subtitle file, or of a video's embedded track, as plain text. */
export async function readSubtitleCues(
  source: ByteSource,
  trackIndex = 0,
): Promise<(TimeRange & { text: string })[]> {
  const isVideo = (await detectContainerFamily(source)) !== undefined;
  const reader = isVideo
    ? await openEmbeddedCues(source, trackIndex)
    : getRequiredTrack([await parseSubtitleFile(await readSubtitleBytes(source))], trackIndex).reader;
  const cues = await reader.readCues(ALL_TIME);
  return cues.map((cue) => ({ startMs: cue.startMs, endMs: cue.endMs, text: getCueText(cue) }));
}
