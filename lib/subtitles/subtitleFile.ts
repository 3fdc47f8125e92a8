import { SubtitleError } from '@/lib/errors';
import type { ByteSource } from '@/lib/media/types';

import { isAssText, parseAss } from './ass';
import { createCue, isOverlapping, selectCues } from './cues';
import { decodeLongText, detectEncoding, type Encoding } from './encodings';
import { parseTimedText } from './timedText';
import type { CueReader, UnparsedCue } from './types';

const MAX_SUBTITLE_FILE_BYTES = 20_000_000;
/** Null padding, terminal colour codes and DOS end-of-file marks, which a font would draw as boxes. */
const CONTROL_CODES = /\x1b\[[\d;]{0,16}m|[\0-\x08\x0e-\x1f]/g;

export interface ParsedSubtitleFile {
  reader: CueReader;
  /** `chosen` is the user's override. */
  encodings: { detected: Encoding; chosen?: Encoding };
}

export async function readSubtitleBytes(source: ByteSource): Promise<Uint8Array> {
  if (source.sizeBytes > MAX_SUBTITLE_FILE_BYTES) {
    throw new SubtitleError(
      'subtitle_too_large',
      `Subtitle file of sizeBytes=${source.sizeBytes} exceeds the 20 MB limit`,
    );
  }
  return source.sizeBytes > 0 ? source.readRange(0, source.sizeBytes) : new Uint8Array(0);
}

function createCueReader(cues: UnparsedCue[]): CueReader {
  return {
    async readCues(range) {
      const overlappingCues = cues.filter((cue) => isOverlapping(cue, range));
      return selectCues(
        overlappingCues.map((cue) => createCue(cue, cue.parseContent())),
        range,
      );
    },
  };
}

/** Parses SRT, WebVTT, ASS or SSA, chosen by the content and not by the file's extension. */
export async function parseSubtitleFile(bytes: Uint8Array, chosen?: Encoding): Promise<ParsedSubtitleFile> {
  const detected = await detectEncoding(bytes);
  const encoding = chosen ?? detected;
  const text = (await decodeLongText(bytes, encoding)).replace(CONTROL_CODES, '');
  const cues = isAssText(text) ? (await parseAss(text)).cues : await parseTimedText(text);
  if (!cues.some((cue) => createCue(cue, cue.parseContent()))) {
    throw new SubtitleError(
      'subtitle_without_cues',
      `File of sizeBytes=${bytes.length} has no SRT, WebVTT or ASS cues in encoding=${encoding}`,
    );
  }
  return { reader: createCueReader(cues), encodings: { detected, chosen } };
}
