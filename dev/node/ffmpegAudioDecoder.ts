import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { stat } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { createSilence } from '@/lib/audio/pcm';
import { computeLevels, downmixToStereo } from '@/lib/audio/reference';
import { SAMPLE_RATE_HZ } from '@/lib/audio/types';
import { convertMsToFrames } from '@/lib/audio/units';
import { PlaybackError } from '@/lib/errors';
import type { AudioDecoder, PcmRequest, PcmStream } from '@/services/audioDecoder';

import { runProgram } from './runProgram';
import { inspectSourceFile, type SourceFile } from './transcoding/sourceFile';

/** Decoding starts this much earlier, because the first packet after a seek decodes incompletely. */
const PREROLL_MS = 200;

interface TrackDetails {
  source: SourceFile;
  channelCount: number;
}

function createDecodeError({ uri, track }: PcmRequest, reason: string): PlaybackError {
  return new PlaybackError(
    'audio_decode_failure',
    `Cannot decode track.index=${track.index} of uri=${uri}: ${reason}`,
  );
}

async function probeChannelCount({ inputArgs }: SourceFile, trackIndex: number): Promise<number> {
  const streamArgs = ['-select_streams', `a:${trackIndex}`, '-show_entries', 'stream=channels'];
  const json = await runProgram('ffprobe', [...inputArgs, ...streamArgs, '-of', 'json']);
  return JSON.parse(json.toString()).streams[0]?.channels ?? 0;
}

function createDecodeArgs(source: SourceFile, { startMs, track }: PcmRequest): string[] {
  const prerollStartSeconds = source.originSeconds + (startMs - PREROLL_MS) / 1000;
  const seekSeconds = prerollStartSeconds - source.startSeconds;
  const filters = [
    `asetpts=PTS-(${prerollStartSeconds.toFixed(6)})/TB`,
    // Fills gaps, including one before the track's first packet, with silence.
    `aresample=${SAMPLE_RATE_HZ}:async=1:min_hard_comp=0.02:first_pts=0`,
    `atrim=start_sample=${convertMsToFrames(PREROLL_MS)}`,
  ];
  return [
    ...['-nostdin', '-v', 'error', '-copyts', ...(seekSeconds > 0 ? ['-ss', seekSeconds.toFixed(6)] : [])],
    ...[...source.inputArgs, '-map', `0:a:${track.index}`, '-af', filters.join(','), '-f', 'f32le', 'pipe:1'],
  ];
}

async function openStream(
  request: PcmRequest,
  inspectTrack: (request: PcmRequest) => Promise<TrackDetails>,
): Promise<PcmStream> {
  const throwDecodeError = (error: Error): never => {
    throw createDecodeError(request, error.message);
  };
  const { source, channelCount } = await inspectTrack(request).catch(throwDecodeError);
  if (!request.downmixMatrices[channelCount - 1]) {
    throw createDecodeError(request, `channelCount=${channelCount} has no downmix matrix`);
  }

  const ffmpeg = spawn('ffmpeg', createDecodeArgs(source, request));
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
      const block = await outputBlocks.next().catch(throwDecodeError);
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
  // A waveform opens one track dozens of times in a row, and probing takes longer than decoding.
  let lastTrack: { key: string; details: TrackDetails } | null = null;

  async function inspectTrack({ uri, track }: PcmRequest): Promise<TrackDetails> {
    const key = `${track.index}:${(await stat(fileURLToPath(uri))).mtimeMs}:${uri}`;
    if (lastTrack?.key === key) return lastTrack.details;
    const source = await inspectSourceFile(uri);
    const details = { source, channelCount: await probeChannelCount(source, track.index) };
    lastTrack = { key, details };
    return details;
  }

  return {
    openStream: (request) => openStream(request, inspectTrack),
    async measureLevels(request) {
      const stream = await openStream(request, inspectTrack);
      try {
        const chunk = await stream.read(convertMsToFrames(request.endMs - request.startMs));
        return computeLevels(chunk ?? createSilence(0), request);
      } finally {
        stream.close();
      }
    },
  };
}
