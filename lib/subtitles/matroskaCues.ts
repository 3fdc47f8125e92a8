import { SubtitleError } from '@/lib/errors';
import { decodeUtf8, parseOptional } from '@/lib/media/byteReader';
import { readPrefix } from '@/lib/media/byteSource';
import { createBlockLocator } from '@/lib/media/matroska/blockLocator';
import { type Block, parseBlockHeader } from '@/lib/media/matroska/clusters';
import { createDecompressor } from '@/lib/media/matroska/contentEncoding';
import { MasterElement } from '@/lib/media/matroska/ebml';
import { ID } from '@/lib/media/matroska/elementIds';
import { listTracks, readSegment } from '@/lib/media/matroska/segment';
import { describeSubtitleTrack, getCodecId, getTrackNumber } from '@/lib/media/matroska/tracks';
import type { ByteSource } from '@/lib/media/types';

import { parseAss, parseAssBlock } from './ass';
import { createCue, selectCues } from './cues';
import { getRequiredTrack, MAX_SAMPLE_BYTES } from './embeddedTrack';
import { parseMarkup } from './markup';
import type { Cue, CueContent, CueReader } from './types';

/** For a block without a duration, which the format forbids but some muxers write. */
const FALLBACK_DURATION_MS = 3000;

type TextParser = (text: string, addition: string) => CueContent;

/** WebM puts the cue's identifier and settings on two lines before the text. */
function parseWebmCue(text: string): CueContent {
  const [, settings, ...lines] = text.split(/\r?\n/);
  return parseMarkup(lines.join('\n'), settings);
}

async function createTextParser(track: MasterElement): Promise<TextParser | undefined> {
  switch (describeSubtitleTrack(track).format) {
    case 'srt':
      return (text) => parseMarkup(text);
    case 'webvtt':
      return getCodecId(track).startsWith('D_')
        ? parseWebmCue
        : (text, addition) => parseMarkup(text, addition.split('\n')[0]);
    case 'ass': {
      const privateData = track.getBytes(ID.CodecPrivate);
      const header =
        privateData && parseOptional(() => createDecompressor(track, 'privateData')?.(privateData));
      const { script } = await parseAss(header ? decodeUtf8(header) : '');
      return (text) => parseAssBlock(text, script);
    }
    default:
      return undefined;
  }
}

export async function openMatroskaCues(source: ByteSource, trackIndex: number): Promise<CueReader> {
  const segment = await readSegment(source);
  const track = getRequiredTrack(listTracks(segment, 'subtitle'), trackIndex);
  const parseText = await createTextParser(track);
  const decompress = createDecompressor(track, 'frames');
  if (!parseText || !decompress) {
    throw new SubtitleError(
      'subtitle_unsupported_format',
      `trackIndex=${trackIndex} with codecId=${getCodecId(track)} holds bitmaps or unsupported encoding, not text`,
    );
  }
  const defaultDurationMs = (track.getUint(ID.DefaultDuration) ?? 0) / 1e6 || FALLBACK_DURATION_MS;
  const locateBlocks = await createBlockLocator({ source, segment, trackNumber: getTrackNumber(track) });

  const parseCue = (block: Block, payload: Uint8Array): Cue | undefined => {
    const group = block.element.id === ID.BlockGroup ? new MasterElement(payload) : undefined;
    const data = group?.getBytes(ID.Block) ?? payload;
    const text = decodeUtf8(decompress(data.subarray(parseBlockHeader(data).lengthBytes)));
    const addition = group?.getMaster(ID.BlockAdditions).getMaster(ID.BlockMore).getText(ID.BlockAdditional);
    const durationTicks = group?.getUint(ID.BlockDuration);
    const startMs = block.timeTicks * segment.tickMs;
    const endMs =
      startMs + (durationTicks === undefined ? defaultDurationMs : durationTicks * segment.tickMs);
    return createCue(
      { startMs: Math.round(startMs), endMs: Math.round(endMs) },
      parseText(text, addition ?? ''),
    );
  };

  return {
    async readCues(range) {
      const cues: (Cue | undefined)[] = [];
      for (const block of await locateBlocks(range)) {
        const payload = await readPrefix(source, block.element, MAX_SAMPLE_BYTES);
        cues.push(parseOptional(() => parseCue(block, payload)));
      }
      return selectCues(cues, range);
    },
  };
}
