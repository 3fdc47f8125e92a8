import { open, writeFile, type FileHandle } from 'node:fs/promises';
import path from 'node:path';

import { getFadeGain } from '@/lib/audio/parameters';
import { applyCurve, createBiquadCascade } from '@/lib/audio/reference';
import { SAMPLE_RATE_HZ, type PcmChunk } from '@/lib/audio/types';
import { FRAMES_PER_MS, convertMsToFrames } from '@/lib/audio/units';
import { throwIfCancelled } from '@/lib/export/cancellation';
import type { AudioPlan, TranscodePlan } from '@/lib/export/types';
import { clamp } from '@/utils/math';

import { createFfmpegAudioDecoder } from '../ffmpegAudioDecoder';
import { runFfmpeg, type Workspace } from './runFfmpeg';
import type { SourceFile } from './sourceFile';

const CHANNEL_COUNT = 2;
const FRAME_BYTES = CHANNEL_COUNT * Float32Array.BYTES_PER_ELEMENT;
const BLOCK_FRAME_COUNT = SAMPLE_RATE_HZ;
const PCM_FORMAT_ARGS = ['-f', 'f32le', '-ar', `${SAMPLE_RATE_HZ}`, '-ch_layout', 'stereo'];
/** One `atempo` filter refuses a lower tempo, and skips samples at a higher one. */
const MIN_TEMPO = 0.5;
const MAX_TEMPO = 2;
/** `atempo` outputs early: by a constant, and when it slows down, by the stretch of half its window. */
const TEMPO_LEAD_MS = 8;
const TEMPO_HALF_WINDOW_MS = 21;

type AudioJob = TranscodePlan & { audio: AudioPlan };

/**
 * Renders the plan's sound to a PCM file, a block at a time, and returns ffmpeg's arguments for reading it.
 * The downmix comes first here, which gives the same result because it is linear and has no memory.
 */
export async function renderAudio(
  plan: AudioJob,
  source: SourceFile,
  workspace: Workspace,
): Promise<string[]> {
  const keptPath = path.join(workspace.directory, 'kept.pcm');
  const stretchedPath = plan.speed === 1 ? keptPath : path.join(workspace.directory, 'stretched.pcm');
  const processedPath = path.join(workspace.directory, 'processed.pcm');

  await writeFile(keptPath, decodeSegments(plan, source, workspace.signal));
  if (plan.speed !== 1) {
    const filters = createTempoFilters(plan.speed).join(',');
    await runFfmpeg(
      [...PCM_FORMAT_ARGS, '-i', keptPath, '-af', filters, ...PCM_FORMAT_ARGS, stretchedPath],
      workspace,
    );
  }

  const stretchedFile = await open(stretchedPath);
  try {
    await writeFile(processedPath, processBlocks(plan, stretchedFile, workspace.signal));
  } finally {
    await stretchedFile.close();
  }
  return [...PCM_FORMAT_ARGS, '-i', processedPath];
}

function createTempoFilters(speed: number): string[] {
  const firstTempo = clamp(speed, MIN_TEMPO, MAX_TEMPO);
  const tempos = firstTempo === speed ? [speed] : [firstTempo, speed / firstTempo];
  const leadMs = TEMPO_LEAD_MS + TEMPO_HALF_WINDOW_MS * Math.max(1 / speed - 1, 0);
  // The padding pushes the last samples out of the filters. The surplus is never read.
  return ['apad=pad_dur=1', ...tempos.map((tempo) => `atempo=${tempo}`), `adelay=${leadMs}:all=1`];
}

/** Each segment has exactly its own length, with silence where the track has no samples. */
async function* decodeSegments(
  plan: AudioJob,
  source: SourceFile,
  signal: AbortSignal,
): AsyncGenerator<Buffer> {
  const { track, downmixMatrices } = plan.audio;
  const decoder = createFfmpegAudioDecoder();
  for (const { startMs, endMs } of plan.segments) {
    const stream = await decoder.openStream({
      uri: source.uri,
      track,
      startMs,
      downmixMatrices,
    });
    try {
      for (
        let remainingCount = convertMsToFrames(endMs - startMs);
        remainingCount > 0;
        remainingCount -= BLOCK_FRAME_COUNT
      ) {
        throwIfCancelled(signal);
        const frameCount = Math.min(remainingCount, BLOCK_FRAME_COUNT);
        yield interleaveChannels(await stream.read(frameCount), frameCount);
      }
    } finally {
      stream.close();
    }
  }
}

function interleaveChannels(chunk: PcmChunk | null, frameCount: number): Buffer {
  const samples = new Float32Array(frameCount * CHANNEL_COUNT);
  chunk?.left.forEach((sample, index) => {
    samples[index * CHANNEL_COUNT] = sample;
    samples[index * CHANNEL_COUNT + 1] = chunk.right[index];
  });
  return Buffer.from(samples.buffer);
}

async function* processBlocks(
  plan: AudioJob,
  input: FileHandle,
  signal: AbortSignal,
): AsyncGenerator<Buffer> {
  const { audio, reverse, outputDurationMs } = plan;
  const totalCount = convertMsToFrames(outputDurationMs);
  const delayCount = convertMsToFrames(audio.delayMs);
  const filters = Array.from({ length: CHANNEL_COUNT }, () => createBiquadCascade(audio.biquads));

  for (let startIndex = 0; startIndex < totalCount; startIndex += BLOCK_FRAME_COUNT) {
    throwIfCancelled(signal);
    const frameCount = Math.min(totalCount - startIndex, BLOCK_FRAME_COUNT);
    const delayedIndex = startIndex - delayCount;
    const inputIndex = reverse ? totalCount - delayedIndex - frameCount : delayedIndex;
    const inputSamples = await readFrames(input, inputIndex, frameCount, totalCount);

    const samples = new Float32Array(inputSamples.length);
    for (let frame = 0; frame < frameCount; frame += 1) {
      const inputFrame = reverse ? frameCount - 1 - frame : frame;
      const gain = audio.gain * getFadeGain(audio, outputDurationMs, (startIndex + frame) / FRAMES_PER_MS);
      for (let channel = 0; channel < CHANNEL_COUNT; channel += 1) {
        const filteredSample = filters[channel](inputSamples[inputFrame * CHANNEL_COUNT + channel]);
        samples[frame * CHANNEL_COUNT + channel] = applyCurve(audio.softClipCurve, filteredSample * gain);
      }
    }
    yield Buffer.from(samples.buffer);
  }
}

/** Frames before 0 and from `totalCount` on are silent. */
async function readFrames(
  file: FileHandle,
  startIndex: number,
  frameCount: number,
  totalCount: number,
): Promise<Float32Array> {
  const samples = new Float32Array(frameCount * CHANNEL_COUNT);
  const firstIndex = Math.max(startIndex, 0);
  const readCount = Math.min(startIndex + frameCount, totalCount) - firstIndex;
  if (readCount > 0) {
    const offsetBytes = (firstIndex - startIndex) * FRAME_BYTES;
    await file.read(
      Buffer.from(samples.buffer),
      offsetBytes,
      readCount * FRAME_BYTES,
      firstIndex * FRAME_BYTES,
    );
  }
  return samples;
}
