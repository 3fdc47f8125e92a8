import { getKeptDurationMs, getKeptSegments } from '@/lib/editor/timeMapping';

import { DOWNMIX_MATRICES } from './downmix';
import { copyChunk, createSilence, sliceChunk } from './pcm';
import type { ProgramSource } from './program';
import type { AudioDecoder, PcmChunk, PcmStream } from './types';
import { convertMsToFrames, FRAMES_PER_MS } from './units';

/** Each block of a reversed stream opens a decoder, so one block serves several reads. */
const READS_PER_REVERSED_BLOCK = 10;

export interface ProgramStream {
  /** One call at a time, each with the same `frameCount`. Always returns `frameCount` frames, which are silent outside the program. */
  read(frameCount: number): Promise<PcmChunk>;
  close(): void;
}

interface ProgramSegment {
  sourceStartMs: number;
  startFrame: number;
  endFrame: number;
}

function getProgramSegments({ timing }: ProgramSource): ProgramSegment[] {
  let endFrame = 0;
  return getKeptSegments(timing).map(({ startMs, endMs }) => {
    const startFrame = endFrame;
    endFrame += convertMsToFrames(endMs - startMs);
    return { sourceStartMs: startMs, startFrame, endFrame };
  });
}

function createForwardStream(
  decoder: AudioDecoder,
  source: ProgramSource,
  startFrame: number,
): ProgramStream {
  const segments = getProgramSegments(source);
  let nextFrame = startFrame;
  let current: { segment: ProgramSegment; stream: PcmStream } | null = null;

  function close(): void {
    current?.stream.close();
    current = null;
  }

  async function getStream(segment: ProgramSegment, frame: number): Promise<PcmStream> {
    if (current?.segment === segment) return current.stream;
    close();
    const stream = await decoder.openStream({
      uri: source.uri,
      track: source.track,
      startMs: segment.sourceStartMs + (frame - segment.startFrame) / FRAMES_PER_MS,
      downmixMatrices: DOWNMIX_MATRICES,
    });
    current = { segment, stream };
    return stream;
  }

  return {
    close,
    async read(frameCount) {
      const chunk = createSilence(frameCount);
      for (const segment of segments) {
        const firstFrame = Math.max(segment.startFrame, nextFrame);
        const overlapFrames = Math.min(segment.endFrame, nextFrame + frameCount) - firstFrame;
        if (overlapFrames <= 0) continue;
        const stream = await getStream(segment, firstFrame);
        const decodedChunk = await stream.read(overlapFrames);
        if (decodedChunk) copyChunk(decodedChunk, chunk, firstFrame - nextFrame);
      }
      nextFrame += frameCount;
      return chunk;
    },
  };
}

/** Decoders run forwards only, so blocks are read from the end of the kept ranges and each is reversed. */
function createReversedStream(
  decoder: AudioDecoder,
  source: ProgramSource,
  startFrame: number,
): ProgramStream {
  let forwardFrame = convertMsToFrames(getKeptDurationMs(source.timing)) - startFrame;
  let block = createSilence(0);

  async function readBlock(frameCount: number): Promise<PcmChunk> {
    forwardFrame -= frameCount;
    const stream = createForwardStream(decoder, source, forwardFrame);
    try {
      const { left, right } = await stream.read(frameCount);
      return { left: left.reverse(), right: right.reverse() };
    } finally {
      stream.close();
    }
  }

  return {
    // No decoder is open between reads.
    close() {},
    async read(frameCount) {
      if (block.left.length === 0) block = await readBlock(frameCount * READS_PER_REVERSED_BLOCK);
      const chunk = sliceChunk(block, 0, frameCount);
      block = sliceChunk(block, frameCount);
      return chunk;
    },
  };
}

/** Reads the kept ranges as one stream from program frame `startFrame`, which may be negative. */
export function createProgramStream(
  decoder: AudioDecoder,
  source: ProgramSource,
  startFrame: number,
): ProgramStream {
  return (source.timing.reverse ? createReversedStream : createForwardStream)(decoder, source, startFrame);
}
