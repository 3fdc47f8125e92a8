import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';

import { runProgram } from '@/dev/node/runProgram';
import type { AudioCodec, VideoCodec } from '@/lib/media/types';
import type { ThumbnailRequest } from '@/services/thumbnails';
import { hashText } from '@/utils/hash';

import { getFileVersion, type Inspection, inspectFile } from './inspect';

export interface TrackSelection {
  hasVideo: boolean;
  audioIndex: number | null;
}

export type FrameOptions = Omit<ThumbnailRequest, 'sourceUri' | 'outputUri'>;

/** Each method resolves with the path of a cached file that ffmpeg derives from `sourcePath`. */
export interface Conversions {
  /** A file that Chromium decodes, with only the selected tracks. It is the source itself where possible. */
  getBrowserVideo(sourcePath: string, selection: TrackSelection): Promise<string>;
  getWebVtt(sourcePath: string, subtitleIndex: number): Promise<string>;
  getFrame(sourcePath: string, options: FrameOptions): Promise<string>;
}

const BROWSER_VIDEO_CODECS: VideoCodec[] = ['h264', 'vp8', 'vp9', 'av1'];
const BROWSER_AUDIO_CODECS: AudioCodec[] = ['aac', 'mp3', 'opus', 'vorbis', 'flac'];
const BROWSER_PIXEL_FORMATS = ['yuv420p', 'yuvj420p'];
const MAX_CONVERTED_SIZE_PX = 1280;
/** A seek past the last frame's start yields no frame, and audio can outlast the video. */
const END_MARGIN_MS = 250;
/** A transport stream has no index, so a seek lands on the keyframe after its target. */
const TS_PREROLL_MS = 10_000;

function isBrowserVideo({ video }: Inspection): boolean {
  return (
    !video ||
    (BROWSER_VIDEO_CODECS.includes(video.codec) && BROWSER_PIXEL_FORMATS.includes(video.pixelFormat))
  );
}

function isPlayableAsIs(inspection: Inspection, { hasVideo, audioIndex }: TrackSelection): boolean {
  const { container, video, audioTracks } = inspection;
  return (
    (container === 'mp4' || container === 'mkv') &&
    hasVideo === (video !== null) &&
    isBrowserVideo(inspection) &&
    audioTracks.every(({ codec }, index) => index === audioIndex && BROWSER_AUDIO_CODECS.includes(codec))
  );
}

function createScaleFilter(maxSizePx: number): string {
  const factor = `min(1,${maxSizePx}/max(iw*sar,ih))`;
  return `scale='2*round(iw*sar*${factor}/2)':'2*round(ih*${factor}/2)',setsar=1`;
}

function getVideoArguments(inspection: Inspection): string[] {
  // MP4 cannot hold VP8.
  if (isBrowserVideo(inspection) && inspection.video?.codec !== 'vp8') return ['-c:v', 'copy'];
  const filter = `${createScaleFilter(MAX_CONVERTED_SIZE_PX)},format=yuv420p`;
  return ['-vf', filter, '-c:v', 'libx264', '-preset', 'ultrafast', '-crf', '20', '-g', '30'];
}

function createColorFilter(colorMatrix: number[]): string {
  const channels = ['r', 'g', 'b'].map((channel, row) => {
    const [red, green, blue, offset] = colorMatrix.slice(row * 4).map((value) => value.toFixed(6));
    return `${channel}='clip(${red}*r(X,Y)+${green}*g(X,Y)+${blue}*b(X,Y)+${offset}*255,0,255)'`;
  });
  return `format=gbrp,geq=${channels.join(':')}:interpolation=nearest`;
}

export function createConversions(outputDirectory: string): Conversions {
  const jobsByPath = new Map<string, Promise<void>>();

  async function writeOutput(args: string[], outputPath: string): Promise<void> {
    const partialPath = path.join(outputDirectory, `${process.pid}-${path.basename(outputPath)}`);
    await mkdir(outputDirectory, { recursive: true });
    await runProgram('ffmpeg', ['-y', ...args, partialPath]);
    await rename(partialPath, outputPath);
  }

  async function convert(sourcePath: string, args: string[], extension: string): Promise<string> {
    const key = hashText([await getFileVersion(sourcePath), ...args].join('|'));
    const outputPath = path.join(outputDirectory, `${key}.${extension}`);
    if (!existsSync(outputPath)) {
      const job = jobsByPath.get(outputPath) ?? writeOutput(args, outputPath);
      jobsByPath.set(outputPath, job);
      await job.finally(() => jobsByPath.delete(outputPath));
    }
    return outputPath;
  }

  return {
    async getBrowserVideo(sourcePath, selection) {
      const inspection = await inspectFile(sourcePath);
      if (isPlayableAsIs(inspection, selection)) return sourcePath;
      const { hasVideo, audioIndex } = selection;
      const args = ['-fflags', '+genpts', '-i', sourcePath];
      if (hasVideo) args.push('-map', '0:V:0', ...getVideoArguments(inspection));
      if (audioIndex !== null) {
        const isAac = inspection.audioTracks[audioIndex].codec === 'aac';
        args.push('-map', `0:a:${audioIndex}`, '-c:a', ...(isAac ? ['copy'] : ['aac', '-ac', '2']));
      }
      return convert(sourcePath, [...args, '-movflags', '+faststart'], 'mp4');
    },

    getWebVtt: (sourcePath, subtitleIndex) =>
      convert(sourcePath, ['-i', sourcePath, '-map', `0:s:${subtitleIndex}`], 'vtt'),

    async getFrame(sourcePath, { positionMs, maxSizePx, isExact, colorMatrix }) {
      const { durationMs, container } = await inspectFile(sourcePath);
      const seekMs = Math.max(0, Math.min(positionMs, durationMs - END_MARGIN_MS));
      const filters = [
        createScaleFilter(maxSizePx),
        ...(colorMatrix ? [createColorFilter(colorMatrix)] : []),
      ];
      const prerollMs = container === 'ts' ? Math.min(seekMs, TS_PREROLL_MS) : 0;
      const inputSeek = [...(isExact ? [] : ['-noaccurate_seek']), '-ss', `${seekMs - prerollMs}ms`];
      const input = [...inputSeek, '-i', sourcePath, ...(prerollMs > 0 ? ['-ss', `${prerollMs}ms`] : [])];
      const output = ['-map', '0:V:0', '-vf', filters.join(','), '-vsync', 'passthrough', '-frames:v', '1'];
      return convert(sourcePath, [...input, ...output, '-q:v', '3', '-update', '1'], 'jpg');
    },
  };
}
