import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { CodedError } from '@/lib/errors';
import type { TranscodePlan } from '@/lib/export/types';
import type { TranscodeRequest, Transcoder } from '@/services/exporter';
import { createProgressStages, type ProgressListener } from '@/services/progressStages';

import { renderAudio } from './transcoding/renderAudio';
import { reverseFrames } from './transcoding/reverseFrames';
import { runFfmpeg, toExportError, type Workspace } from './transcoding/runFfmpeg';
import { inspectSourceFile, type SourceFile } from './transcoding/sourceFile';
import {
  LOOKUP_TABLE_FILE_NAME,
  TIMESCALE_HZ,
  createLookupTable,
  createVideoFilters,
  getColorTagArgs,
} from './transcoding/videoFilters';

const FILTER_FILE_NAME = 'video.filters';
const PEAK_BITRATE_FACTOR = 1.25;
/** H.264's own limit. Above it, x264 discards the picture to meet a very low bitrate. */
const MAX_QUANTIZER = 51;
/** The share of the progress that the first pass of a reversal takes. */
const REVERSE_PASS_SHARE = 0.5;

interface VideoInput {
  inputArgs: string[];
  filterArgs: string[];
}

/** Stands in for Media3 and AVFoundation. It takes `file://` URIs. */
export function createFfmpegTranscoder(): Transcoder {
  let controller = new AbortController();
  return {
    async transcode(request, onProgress) {
      controller = new AbortController();
      const { signal } = controller;
      const directory = await mkdtemp(
        path.join(path.dirname(fileURLToPath(request.outputUri)), 'transcode-'),
      );
      try {
        await executePlan(request, { directory, signal }, onProgress);
      } catch (error) {
        throw error instanceof CodedError ? error : toExportError(error as Error);
      } finally {
        await rm(directory, { recursive: true, force: true });
      }
    },
    cancel: () => controller.abort(),
  };
}

async function executePlan(
  { sourceUri, outputUri, plan }: TranscodeRequest,
  workspace: Workspace,
  onProgress: ProgressListener,
): Promise<void> {
  const stages = createProgressStages(onProgress);
  const addStage = (share: number): ((timeMs: number) => void) => {
    const reportProgress = stages.addStage(share);
    return (timeMs) => reportProgress(timeMs / plan.outputDurationMs);
  };

  const source = await inspectSourceFile(sourceUri);
  const { audio, captureTimeMs, videoBitrateBps } = plan;
  const audioInputArgs = audio ? await renderAudio({ ...plan, audio }, source, workspace) : [];
  const forwardVideo = await createVideoInput(plan, source, workspace);
  const video = plan.reverse
    ? await reverseVideo(forwardVideo, plan, workspace, addStage(REVERSE_PASS_SHARE))
    : forwardVideo;

  const peakBitrateBps = Math.round(videoBitrateBps * PEAK_BITRATE_FACTOR);
  await runFfmpeg(
    [
      ...[...video.inputArgs, ...audioInputArgs, ...video.filterArgs, ...getEncoderArgs(plan)],
      ...['-preset', 'veryfast', '-qmax', `${MAX_QUANTIZER}`, '-b:v', `${videoBitrateBps}`],
      ...['-maxrate', `${peakBitrateBps}`, '-bufsize', `${peakBitrateBps}`],
      ...getColorTagArgs(plan, source),
      ...(audio ? ['-map', '1:a', '-c:a', 'aac', '-b:a', `${audio.bitrateBps}`] : []),
      ...['-map_metadata', '-1', '-map_chapters', '-1'],
      ...(captureTimeMs === null
        ? []
        : ['-metadata', `creation_time=${new Date(captureTimeMs).toISOString()}`]),
      ...['-movflags', '+faststart', '-f', 'mp4', `file:${fileURLToPath(outputUri)}`],
    ],
    workspace,
    addStage(1),
  );
}

async function createVideoInput(
  plan: TranscodePlan,
  source: SourceFile,
  { directory }: Workspace,
): Promise<VideoInput> {
  // A file, because the filters grow with the number of cuts and an argument's length is limited.
  await writeFile(path.join(directory, FILTER_FILE_NAME), createVideoFilters(plan, source).join(','));
  await writeFile(path.join(directory, LOOKUP_TABLE_FILE_NAME), createLookupTable(plan.colorMatrix));
  const seekSeconds = plan.segments[0].frameStartMs / 1000 - source.startSeconds;
  const seekArgs =
    source.isIndexed && seekSeconds > 0 ? ['-noaccurate_seek', '-ss', seekSeconds.toFixed(3)] : [];
  return {
    inputArgs: ['-copyts', '-reinit_filter', '0', ...seekArgs, ...source.inputArgs],
    filterArgs: ['-filter_script:v', FILTER_FILE_NAME],
  };
}

async function reverseVideo(
  { inputArgs, filterArgs }: VideoInput,
  plan: TranscodePlan,
  workspace: Workspace,
  onOutputTimeMs: (timeMs: number) => void,
): Promise<VideoInput> {
  const forwardPath = path.join(workspace.directory, 'forward.mp4');
  const reversedPath = path.join(workspace.directory, 'reversed.mp4');
  const keyframeArgs = ['-preset', 'ultrafast', '-g', '1', '-crf', '16'];
  await runFfmpeg(
    [...inputArgs, ...filterArgs, ...getEncoderArgs(plan), ...keyframeArgs, forwardPath],
    workspace,
    onOutputTimeMs,
  );
  // A short pass can end with no progress report from ffmpeg.
  onOutputTimeMs(plan.outputDurationMs);
  await reverseFrames(forwardPath, reversedPath, workspace.signal);
  await rm(forwardPath);
  return { inputArgs: ['-i', reversedPath], filterArgs: [] };
}

/** Keeps each frame's own timestamp, and makes the last frame end with the plan. That needs no B-frames. */
function getEncoderArgs({ outputDurationMs }: TranscodePlan): string[] {
  return [
    ...['-map', '0:V:0', '-c:v', 'libx264', '-bf', '0'],
    ...['-fps_mode', 'passthrough', '-enc_time_base:v', `1/${TIMESCALE_HZ}`],
    ...['-bsf:v', `setts=duration='max(${outputDurationMs / 1000}/TB-PTS\\,1)'`],
  ];
}
