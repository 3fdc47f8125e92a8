import { measureNormalizeGain } from '@/lib/audio/normalize';
import type { Recipe } from '@/lib/editor/recipe';
import { ExportError, getErrorCode, type ErrorCode } from '@/lib/errors';
import { throwIfCancelled } from '@/lib/export/cancellation';
import { createCopyPlan, createExportPlan, createTranscodePlan } from '@/lib/export/createExportPlan';
import { getRetryBitrateBps } from '@/lib/export/encoding';
import { snapToKeyframes } from '@/lib/export/lossless';
import { includeStillFrames } from '@/lib/export/stillFrames';
import { getRequiredBytes } from '@/lib/export/storage';
import type { ExportPlan, TranscodePlan } from '@/lib/export/types';
import { verifyOutput } from '@/lib/export/verification';
import type { FrameSpan } from '@/lib/media/remux/frameTimes';
import type { ByteSource, MediaInfo, PlayableSource, TrackReference } from '@/lib/media/types';

import type { AudioDecoder } from './audioDecoder';
import type { ExportResult, Transcoder } from './exporter';
import { openByteSource, type FileSystemService } from './fileSystem';
import type { PlayableSources } from './playableSources';
import { createProgressStages, type ProgressListener } from './progressStages';
import { remuxFile } from './remuxFile';

/** Each stage's share of the progress that remains when it starts. */
const PREPARE_SHARE = 0.15;
const NORMALIZE_SHARE = 0.1;
const WRITE_SHARE = 0.98;
const MAX_FIT_ATTEMPT_COUNT = 4;
/** What the remuxer reports for a track that it cannot read. */
const UNREADABLE_TRACK_CODES: ErrorCode[] = [
  'no_video_track',
  'unsupported_video_codec',
  'unsupported_audio_codec',
];

export interface ExportDependencies {
  fileSystem: FileSystemService;
  transcoder: Transcoder;
  audioDecoder: AudioDecoder;
  playableSources: PlayableSources;
}

export interface ExportJob {
  recipe: Recipe;
  mediaInfo: MediaInfo;
  sourceUri: string;
  outputUri: string;
  signal: AbortSignal;
  onProgress: ProgressListener;
}

/** Writes and verifies the file at `job.outputUri`. The caller deletes it after a rejection. */
export async function runExportJob(dependencies: ExportDependencies, job: ExportJob): Promise<ExportResult> {
  const { fileSystem } = dependencies;
  const initialPlan = createExportPlan(job.recipe, job.mediaInfo);
  const source = await openByteSource(fileSystem, job.sourceUri);
  const { plan, writtenFrameSpan } =
    initialPlan.exportMode === 'copy'
      ? await copySource(fileSystem, job, source).catch(throwCopyError)
      : { plan: await transcodeSource(dependencies, job, source, initialPlan) };

  const output = await openByteSource(fileSystem, job.outputUri);
  await verifyOutput({ output, plan, source, sourceInfo: job.mediaInfo, writtenFrameSpan });
  return { uri: job.outputUri, sizeBytes: output.sizeBytes, plan };
}

async function copySource(
  fileSystem: FileSystemService,
  job: ExportJob,
  source: ByteSource,
): Promise<{ plan: ExportPlan; writtenFrameSpan: FrameSpan }> {
  const { recipe, mediaInfo, signal } = job;
  const range = await snapToKeyframes(source, { startMs: recipe.trimStartMs, endMs: recipe.trimEndMs });
  const plan = createCopyPlan({ ...recipe, trimStartMs: range.startMs, trimEndMs: range.endMs }, mediaInfo);
  await checkStorage(fileSystem, plan);
  const writtenFrameSpan = await remuxFile(fileSystem, source, job.outputUri, {
    mediaInfo,
    range,
    audioTrackIndices: plan.audioTrack ? [plan.audioTrack.index] : [],
    isFragmented: false,
    signal,
    onProgress: createProgressStages(job.onProgress).addStage(WRITE_SHARE),
  });
  return { plan, writtenFrameSpan };
}

async function transcodeSource(
  dependencies: ExportDependencies,
  job: ExportJob,
  source: ByteSource,
  initialPlan: TranscodePlan,
): Promise<ExportPlan> {
  const { fileSystem, transcoder, audioDecoder, playableSources } = dependencies;
  const { recipe, mediaInfo, outputUri, signal } = job;
  const stages = createProgressStages(job.onProgress);
  // A transcoder selects frames by their timestamps, so it would drop the end of this source, or all of it.
  if (mediaInfo.hasTimestampOffset) {
    throw new ExportError(
      'timestamp_offset',
      "The fragmented MP4's timestamps do not start at 0, so it needs isLossless=true",
    );
  }

  await checkStorage(fileSystem, initialPlan);
  const playable = await playableSources.prepare(job.sourceUri, mediaInfo, {
    signal,
    onProgress: stages.addStage(PREPARE_SHARE),
  });
  // A prepared copy takes space of its own.
  if (playable.uri !== job.sourceUri) await checkStorage(fileSystem, initialPlan);

  const track = initialPlan.audio && getDecodableTrack(playable, initialPlan.audio.track, mediaInfo);
  const normalizeGain =
    track && recipe.normalize
      ? await measureNormalizeGain((request) => audioDecoder.measureLevels(request), {
          uri: playable.uri,
          track,
          recipe,
          signal,
          onProgress: stages.addStage(NORMALIZE_SHARE),
        }).catch(throwExportAudioError)
      : 1;

  let plan = createTranscodePlan(recipe, mediaInfo, normalizeGain);
  plan = {
    ...plan,
    segments: await includeStillFrames(source, mediaInfo, plan.segments),
    audio: plan.audio && track && { ...plan.audio, track },
  };
  const maxSizeBytes = recipe.targetSizeBytes ?? Infinity;
  for (let attemptCount = 1; ; attemptCount += 1) {
    throwIfCancelled(signal);
    await transcoder
      .transcode({ sourceUri: playable.uri, outputUri, plan }, stages.addStage(WRITE_SHARE))
      .catch(throwExportAudioError);
    const sizeBytes = await fileSystem.getSizeBytes(outputUri);
    if (sizeBytes <= maxSizeBytes) return plan;
    if (attemptCount === MAX_FIT_ATTEMPT_COUNT) {
      throw new ExportError(
        'target_size_too_small',
        `sizeBytes=${sizeBytes} exceeds targetSizeBytes=${maxSizeBytes}`,
      );
    }
    await fileSystem.deleteFile(outputUri);
    plan = { ...plan, videoBitrateBps: getRetryBitrateBps(plan, sizeBytes, maxSizeBytes) };
  }
}

async function checkStorage(fileSystem: FileSystemService, plan: ExportPlan): Promise<void> {
  const freeBytes = await fileSystem.getFreeBytes();
  const requiredBytes = getRequiredBytes(plan);
  if (freeBytes < requiredBytes) {
    throw new ExportError(
      'insufficient_storage',
      `freeBytes=${freeBytes} is below requiredBytes=${requiredBytes}`,
    );
  }
}

/** Transcoders write silence for a track that they cannot decode, so it is refused beforehand. */
function getDecodableTrack(
  playable: PlayableSource,
  { index }: TrackReference,
  mediaInfo: MediaInfo,
): TrackReference {
  const track = playable.audioTracks[index];
  if (track) return track;
  const { codec } = mediaInfo.audioTracks[index];
  throw new ExportError(
    'unsupported_audio_codec',
    `No decoder for codec=${codec} of audioTrackIndex=${index}`,
  );
}

/** The probe has found H.264 and AAC, so the cause is their storage, such as zlib compression or a private stream. */
function throwCopyError(error: Error): never {
  if (!UNREADABLE_TRACK_CODES.includes(getErrorCode(error, 'io_failure'))) throw error;
  const message = `The remuxer cannot read a track of the source, so it needs isLossless=false: ${error.message}`;
  throw new ExportError('source_not_copyable', message, { cause: error });
}

/** The decoder's own code is worded for playback, which continues after it. */
function throwExportAudioError(error: Error): never {
  if (getErrorCode(error, 'encoder_failure') !== 'audio_decode_failure') throw error;
  throw new ExportError('unsupported_audio_codec', error.message, { cause: error });
}
