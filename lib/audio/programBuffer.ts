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
}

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
  let targetEndFrame = 0;

  function replaceRange(nextRange: DecodedRange | null): void {
    if (range !== decodingRange) range?.stream.close();
    range = nextRange;
  }

  async function decodeChunk(targetRange: DecodedRange): Promise<void> {
    decodingRange = targetRange;
    try {
      targetRange.chunks.push(await targetRange.stream.read(CHUNK_FRAMES));
      if (targetRange === range) listeners.onChunk();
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
      if (!isReachable) {
        const startFrame = playheadFrame - PREROLL_FRAMES;
        replaceRange({
          source,
          startFrame,
          chunks: [],
          stream: createProgramStream(decoder, source, startFrame),
        });
      }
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
