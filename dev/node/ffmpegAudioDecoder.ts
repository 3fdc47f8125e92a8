import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { computeLevels, downmixToStereo } from '@/lib/audio/reference';
import { type PcmChunk, SAMPLE_RATE_HZ } from '@/lib/audio/types';
import { convertMsToFrames } from '@/lib/audio/units';
import { PlaybackError } from '@/lib/errors';
import type { AudioDecoder, PcmRequest, PcmStream } from '@/services/audioDecoder';

const INPUT_OPTIONS = ['-v', 'error', '-protocol_whitelist', 'file'];
/** Decoding starts this much earlier, because the first packet after a seek decodes incompletely. */
const PREROLL_MS = 200;

function createDecodeError({ uri, track }: PcmRequest, reason: string): PlaybackError {
  return new PlaybackError(
    'audio_decode_failure',
    `Cannot decode track.index=${track.index} of uri=${uri}: ${reason}`,
  );
}

async function probeChannelCount(request: PcmRequest): Promise<number> {
  const { stdout } = await promisify(execFile)('ffprobe', [
    ...INPUT_OPTIONS,
    ...['-select_streams', `a:${request.track.index}`, '-show_entries', 'stream=channels', '-of', 'json'],
    ...['-i', `file:${fileURLToPath(request.uri)}`],
  ]).catch((error: Error) => Promise.reject(createDecodeError(request, error.message)));
  const channelCount: number = JSON.parse(stdout).streams[0]?.channels ?? 0;
  if (!request.downmixMatrices[channelCount - 1]) {
    throw createDecodeError(request, `channelCount=${channelCount} has no downmix matrix`);
  }
  return channelCount;
}

async function openStream(request: PcmRequest): Promise<PcmStream> {
  const channelCount = await probeChannelCount(request);
  const seekMs = Math.max(request.startMs - PREROLL_MS, 0);
  const filters = [
    `aresample=${SAMPLE_RATE_HZ}:async=1:min_hard_comp=0.02:first_pts=0`,
    `atrim=start_sample=${convertMsToFrames(request.startMs - seekMs)}`,
  ];
  const ffmpeg = spawn('ffmpeg', [
    ...['-nostdin', ...INPUT_OPTIONS, ...(seekMs > 0 ? ['-ss', `${seekMs / 1000}`] : [])],
    ...['-i', `file:${fileURLToPath(request.uri)}`, '-map', `0:a:${request.track.index}`],
    ...['-af', filters.join(','), '-f', 'f32le', 'pipe:1'],
  ]);
  let errorOutput = '';
  ffmpeg.stderr.on('data', (text: Buffer) => (errorOutput = text.toString()));
  const exitCode = once(ffmpeg, 'close').then(
    ([code]) => code,
    () => -1,
  );
  const outputBlocks: AsyncIterator<Buffer> = ffmpeg.stdout[Symbol.asyncIterator]();
  let remainder: Buffer = Buffer.alloc(0);

  async function readBytes(lengthBytes: number): Promise<Uint8Array<ArrayBuffer>> {
    const blocks = [remainder];
    for (let totalBytes = remainder.length; totalBytes < lengthBytes;) {
      const block = await outputBlocks
        .next()
        .catch((error: Error) => Promise.reject(createDecodeError(request, error.message)));
      if (block.done) {
        if ((await exitCode) !== 0) throw createDecodeError(request, errorOutput);
        break;
      }
      blocks.push(block.value);
      totalBytes += block.value.length;
    }
    const bytes = Buffer.concat(blocks);
    remainder = bytes.subarray(lengthBytes);
    return new Uint8Array(bytes.subarray(0, lengthBytes));
  }

  return {
    async read(frameCount) {
      const { buffer } = await readBytes(frameCount * channelCount * Float32Array.BYTES_PER_ELEMENT);
      if (buffer.byteLength === 0) return null;
      return downmixToStereo(new Float32Array(buffer), channelCount, request.downmixMatrices);
    },
    close() {
      ffmpeg.kill('SIGKILL');
      ffmpeg.stdout.destroy();
    },
  };
}

/** `AudioDecoder` on `file://` URIs. ffmpeg decodes and resamples; the reference code does the rest. */
export function createFfmpegAudioDecoder(): AudioDecoder {
  return {
    openStream,
    async measureLevels(request) {
      const stream = await openStream(request);
      try {
        const emptyChunk: PcmChunk = { left: new Float32Array(), right: new Float32Array() };
        const chunk = await stream.read(convertMsToFrames(request.endMs - request.startMs));
        return computeLevels(chunk ?? emptyChunk, request);
      } finally {
        stream.close();
      }
    },
  };
}
