import { mkdir, readFile, stat, truncate, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runProgram } from '@/dev/node/runProgram';
import { SAMPLE_RATE_HZ } from '@/lib/audio/types';

import { renderScene } from './animation';
import type { Sample } from './catalog';
import { synthesizeTune } from './music';
import { formatSrt } from './subtitles';

const HOUR_MS = 3_600_000;
const KEYFRAME_INTERVAL_S = 2;
const AAC = { audioOptions: '-c:a aac -aac_coder fast -b:a 128k', audioExtension: 'aac' };

/** No encoding has B-frames, so a loop can be repeated and cut at any frame without re-encoding. */
const ENCODINGS = {
  h264: { ...AAC, videoOptions: '-c:v libx264 -preset superfast -crf 19 -bf 0', videoExtension: 'mp4' },
  hevc: {
    ...AAC,
    videoOptions: '-c:v libx265 -preset ultrafast -crf 20 -tag:v hvc1 -x265-params bframes=0:log-level=error',
    videoExtension: 'mp4',
  },
  xvid: {
    videoOptions: '-c:v mpeg4 -q:v 2 -tag:v XVID',
    videoExtension: 'avi',
    audioOptions: '-c:a libmp3lame -b:a 128k',
    audioExtension: 'mp3',
  },
  wmv: {
    videoOptions: '-c:v wmv2 -q:v 3',
    videoExtension: 'wmv',
    audioOptions: '-c:a wmav2 -b:a 128k',
    audioExtension: 'wma',
  },
};

/** An input of the final file, and the metadata of its stream. */
interface Track {
  inputArguments: string[];
  tags: Record<string, string | undefined>;
}

async function encodeVideoLoop({ scene, loop, encoding }: Sample, workDirectory: string): Promise<Track> {
  const { videoOptions, videoExtension } = ENCODINGS[encoding];
  const loopPath = path.join(workDirectory, `video.${videoExtension}`);
  const colorOptions = '-colorspace bt709 -color_primaries bt709 -color_trc bt709';
  const options = `${videoOptions} ${colorOptions} -r ${loop.frameRate} -g ${loop.frameRate * KEYFRAME_INTERVAL_S}`;
  const sceneArguments = await renderScene(scene, loop, workDirectory);
  await runProgram('ffmpeg', [...sceneArguments, '-map', '[video]', ...options.split(' '), loopPath]);
  return { inputArguments: ['-stream_loop', '-1', '-i', loopPath], tags: {} };
}

async function repeatFile(filePath: string, count: number): Promise<void> {
  await writeFile(filePath, Array(count).fill(await readFile(filePath)));
}

async function encodeAudio(sample: Sample, index: number, workDirectory: string): Promise<Track> {
  const { audioOptions, audioExtension } = ENCODINGS[sample.encoding];
  const { language, title, ...tune } = sample.audioTracks[index];
  const pcmPath = path.join(workDirectory, `audio${index}.pcm`);
  const audioPath = path.join(workDirectory, `audio${index}.${audioExtension}`);
  const phrase = synthesizeTune(tune);
  const repeatCount = Math.ceil((sample.durationS * SAMPLE_RATE_HZ * 2) / phrase.length);
  // ADTS frames concatenate, so long files cost one phrase. -stream_loop would overlap their timestamps.
  const isConcatenable = audioExtension === 'aac';

  await writeFile(pcmPath, phrase);
  if (!isConcatenable) await repeatFile(pcmPath, repeatCount);
  const pcmOptions = `-f f32le -ar ${SAMPLE_RATE_HZ} -ac 2`;
  await runProgram('ffmpeg', [
    ...pcmOptions.split(' '),
    '-i',
    pcmPath,
    ...audioOptions.split(' '),
    audioPath,
  ]);
  if (isConcatenable) await repeatFile(audioPath, repeatCount);
  return { inputArguments: ['-i', audioPath], tags: { language, title } };
}

async function createTracks(sample: Sample, workDirectory: string): Promise<Track[]> {
  const tracks = [await encodeVideoLoop(sample, workDirectory)];
  for (const index of sample.audioTracks.keys()) tracks.push(await encodeAudio(sample, index, workDirectory));
  for (const subtitles of sample.subtitleTracks ?? []) {
    const srtPath = path.join(workDirectory, `${subtitles.language}.srt`);
    await writeFile(srtPath, formatSrt(subtitles, sample.durationS));
    tracks.push({ inputArguments: ['-i', srtPath], tags: { language: subtitles.language } });
  }
  return tracks;
}

function getStreamArguments({ tags }: Track, index: number): string[] {
  const metadata = Object.entries(tags).flatMap(([name, value]) =>
    value ? [`-metadata:s:${index}`, `${name}=${value}`] : [],
  );
  return ['-map', String(index), ...metadata];
}

export async function encodeSample(
  sample: Sample,
  outputDirectory: string,
  workDirectory: string,
): Promise<void> {
  const { relativePath, durationS, sidecarSubtitles } = sample;
  const outputPath = path.join(outputDirectory, relativePath);
  const { dir, name } = path.parse(outputPath);
  const date = new Date(Date.now() - sample.ageHours * HOUR_MS);
  await mkdir(dir, { recursive: true });
  await mkdir(workDirectory, { recursive: true });

  const tracks = await createTracks(sample, workDirectory);
  await runProgram('ffmpeg', [
    ...tracks.flatMap((track) => track.inputArguments),
    ...tracks.flatMap(getStreamArguments),
    ...`-c copy -t ${durationS} -metadata creation_time=${date.toISOString()}`.split(' '),
    outputPath,
  ]);
  if (sample.isTruncated) await truncate(outputPath, Math.floor((await stat(outputPath)).size / 2));
  await utimes(outputPath, date, date);
  if (sidecarSubtitles) {
    const sidecarPath = path.join(dir, `${name}.${sidecarSubtitles.language}.srt`);
    await writeFile(sidecarPath, formatSrt(sidecarSubtitles, durationS));
  }
}
