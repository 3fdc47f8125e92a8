import { sliceChunk } from './pcm';
import type { ProgramSource } from './program';
import { createProgramStream, type ProgramStream } from './programStream';
import type { AudioDecoder, PcmChunk } from './types';
import { convertMsToFrames } from './units';

const CHUNK_FRAMES = convertMsToFrames(500);
/** Kept behind the playhead, so that a small step back needs no new decoder. */
const RETAINED_FRAMES = convertMsToFrames(1_000);
/** Decoded before a seek's target, to absorb jitter in the player's position. */
const PREROLL_FRAMES = convertMsToFrames(100);
/** A gap of up to this many lookaheads is decoded through. Reopening would never catch up with a slow decoder. */
const MAX_GAP_LOOKAHEAD_COUNT = 2;
/** Covers the time that a decoder takes to open, at the highest speed. */
const OPENING_CHUNK_COUNT = 4;

/** A sliding window of decoded audio around the playhead. Frames count in program time. */
export interface ProgramBuffer {
  /** Moves the window and decodes in the background. Another `source` object discards what was decoded. */
  fill(source: ProgramSource, playheadFrame: number, lookaheadFrames: number): void;
  /** Everything decoded from `frame` on. Empty when `frame` is outside the window. */
  getChunks(frame: number): PcmChunk[];
  close(): void;
}

interface DecodedRange {
  source: ProgramSource;
  stream: ProgramStream;
  startFrame: number;
  chunks: PcmChunk[];
  /** The stream's next chunks that were taken from the `Opening`, and are therefore dropped. */
  duplicateCount: number;
}

/** The first chunks after the latest jump. An A-B loop jumps there again, and need not wait for the decoder. */
type Opening = Pick<DecodedRange, 'source' | 'startFrame' | 'chunks'>;

function getEndFrame({ startFrame, chunks }: DecodedRange): number {
  return startFrame + chunks.length * CHUNK_FRAMES;
}

export function createProgramBuffer(
  decoder: AudioDecoder,
  listeners: { onChunk: () => void; onError: (error: unknown) => void },
): ProgramBuffer {
  let range: DecodedRange | null = null;
  /** The range with a read in flight. There is at most one, so rapid seeks open one decoder at a time. */
  let decodingRange: DecodedRange | null = null;
  let opening: Opening | null = null;
  let targetEndFrame = 0;

  function replaceRange(nextRange: DecodedRange | null): void {
    if (range !== decodingRange) range?.stream.close();
    range = nextRange;
  }

  /** The stream always starts at the opening, so that its samples join the reused ones exactly. */
  function openRange(source: ProgramSource, playheadFrame: number): DecodedRange {
    const offsetFrames = playheadFrame - (opening?.startFrame ?? Infinity);
    if (opening?.source !== source || offsetFrames < 0 || offsetFrames >= CHUNK_FRAMES) {
      opening = { source, startFrame: playheadFrame - PREROLL_FRAMES, chunks: [] };
    }
    const { startFrame, chunks } = opening;
    const stream = createProgramStream(decoder, source, startFrame);
    return { source, stream, startFrame, chunks: [...chunks], duplicateCount: chunks.length };
  }

  function addChunk(targetRange: DecodedRange, chunk: PcmChunk): void {
    if (targetRange.duplicateCount > 0) {
      targetRange.duplicateCount -= 1;
      return;
    }
    if (opening && opening.chunks.length < OPENING_CHUNK_COUNT) opening.chunks.push(chunk);
    targetRange.chunks.push(chunk);
    listeners.onChunk();
  }

  async function decodeChunk(targetRange: DecodedRange): Promise<void> {
    decodingRange = targetRange;
    try {
      const chunk = await targetRange.stream.read(CHUNK_FRAMES);
      if (targetRange === range) addChunk(targetRange, chunk);
    } catch (error) {
      if (targetRange === range) {
        range = null;
        listeners.onError(error);
      }
    }
    decodingRange = null;
    if (targetRange !== range) targetRange.stream.close();
    decodeNextChunk();
  }

  function decodeNextChunk(): void {
    if (range && !decodingRange && getEndFrame(range) < targetEndFrame) void decodeChunk(range);
  }

  return {
    fill(source, playheadFrame, lookaheadFrames) {
      const isReachable =
        range?.source === source &&
        playheadFrame >= range.startFrame &&
        playheadFrame <= getEndFrame(range) + lookaheadFrames * MAX_GAP_LOOKAHEAD_COUNT;
      if (!isReachable) replaceRange(openRange(source, playheadFrame));
      while (range?.chunks.length && range.startFrame + CHUNK_FRAMES < playheadFrame - RETAINED_FRAMES) {
        range.chunks.shift();
        range.startFrame += CHUNK_FRAMES;
      }
      targetEndFrame = playheadFrame + lookaheadFrames;
      decodeNextChunk();
    },

    getChunks(frame) {
      if (!range || frame < range.startFrame || frame >= getEndFrame(range)) return [];
      const offsetFrames = frame - range.startFrame;
      const [firstChunk, ...laterChunks] = range.chunks.slice(Math.floor(offsetFrames / CHUNK_FRAMES));
      return [sliceChunk(firstChunk, offsetFrames % CHUNK_FRAMES), ...laterChunks];
    },

    close: () => replaceRange(null),
  };
}
