import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runProgram } from '@/dev/node/runProgram';

export const FRAME_RATE = 25;

const DURATION_S = 30;
const VIDEO_INPUT = `-f lavfi -i testsrc2=size=320x180:rate=${FRAME_RATE}:duration=${DURATION_S}`;
const ENCODING = `-c:v libx264 -preset ultrafast -g ${FRAME_RATE} -c:a aac -b:a 48k`;

function createToneInput(frequencyHz: number) {
  return `-f lavfi -i sine=frequency=${frequencyHz}:sample_rate=48000:duration=${DURATION_S}`;
}

/** Writes Clip.mp4, and Film.mkv with English audio at 440 Hz, Spanish audio at 880 Hz and French subtitles. */
export async function createFixtures(mediaDirectory: string) {
  const subtitlePath = path.join(path.dirname(mediaDirectory), 'french.srt');
  await mkdir(mediaDirectory);
  await writeFile(subtitlePath, '1\n00:00:00,000 --> 00:00:30,000\nBonjour à tous\n');

  const clipOptions = `${VIDEO_INPUT} ${createToneInput(440)} ${ENCODING}`;
  const filmInputs = `${VIDEO_INPUT} ${createToneInput(440)} ${createToneInput(880)}`;
  const filmOptions = `-map 0 -map 1 -map 2 -map 3 ${ENCODING} -c:s srt -default_mode infer_no_subs`;
  const languages = '-metadata:s:1 language=eng -metadata:s:2 language=spa -metadata:s:3 language=fre';
  await runProgram('ffmpeg', [...clipOptions.split(' '), path.join(mediaDirectory, 'Clip.mp4')]);
  await runProgram('ffmpeg', [
    ...filmInputs.split(' '),
    ...['-i', subtitlePath],
    ...`${filmOptions} ${languages}`.split(' '),
    path.join(mediaDirectory, 'Film.mkv'),
  ]);
}
