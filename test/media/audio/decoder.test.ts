import path from 'node:path';

import { createFfmpegAudioDecoder } from '@/dev/node/ffmpegAudioDecoder';
import { runProgram } from '@/dev/node/runProgram';
import { DOWNMIX_MATRICES } from '@/lib/audio/downmix';
import { decodeChannel, TINY_VIDEO_INPUT_ARGS } from '@/test/media/support/audioFixtures';
import { exportFile, testDirectory, toUri } from '@/test/media/support/exportFile';
import { expectWithin, findRangeAboveMs, measureAmplitude, sliceMs } from '@/test/support/audio/signals';

async function createClip(
  fileName: string,
  audioSource: string,
  durationSeconds: number,
  audioCodec = 'aac',
) {
  const filePath = path.join(testDirectory, fileName);
  await runProgram('ffmpeg', [
    ...[...TINY_VIDEO_INPUT_ARGS, '-f', 'lavfi', '-i', audioSource, '-t', `${durationSeconds}`],
    ...['-c:v', 'libx264', '-preset', 'ultrafast', '-g', '5', '-c:a', audioCodec, filePath],
  ]);
  return filePath;
}

function openStream(filePath: string, startMs: number, trackIndex = 0) {
  const track = { index: trackIndex, trackId: trackIndex + 2 };
  return createFfmpegAudioDecoder().openStream({
    uri: toUri(filePath),
    track,
    startMs,
    downmixMatrices: DOWNMIX_MATRICES,
  });
}

describe('a stream', () => {
  let filePath: string;
  beforeAll(async () => {
    filePath = await createClip('burst.mp4', "aevalsrc='gte(t,2)*0.5*sin(2*PI*1000*t)':s=44100", 3);
  });

  test.each([
    [0, 2_000],
    [1_234, 766],
  ])('from %d ms has a 44.1 kHz burst at 2000 ms after %d ms', async (startMs, expectedMs) => {
    const stream = await openStream(filePath, startMs);

    const chunk = await stream.read(120_000);
    stream.close();

    expectWithin(findRangeAboveMs(chunk!.left, 0.25).startMs, expectedMs, 2);
  });

  test('from past the end of the track is empty', async () => {
    const stream = await openStream(filePath, 10_000);

    expect(await stream.read(1_000)).toBeNull();
  });

  test('of a missing track rejects with audio_decode_failure', async () => {
    await expect(openStream(filePath, 0, 3)).rejects.toMatchObject({ code: 'audio_decode_failure' });
  });
});

describe('the export', () => {
  const DIALOGUE = '0.5*sin(2*PI*1000*t)';
  const FRONT_LEFT = '0.5*sin(2*PI*400*t)';

  async function exportChannels(filePath: string) {
    const { outputPath } = await exportFile(filePath);
    const channels = await Promise.all([0, 1].map((channelIndex) => decodeChannel(outputPath, channelIndex)));
    return channels.map((samples) => sliceMs(samples, 200, 600));
  }

  test('puts mono on both channels at its own level', async () => {
    const channels = await exportChannels(
      await createClip('mono.mkv', `aevalsrc='${DIALOGUE}':s=48000`, 1, 'flac'),
    );

    for (const samples of channels) expectWithin(measureAmplitude(samples, 1_000), 0.5, 0.01);
  });

  test.each([
    ['5.1', '0|0|0', 0.2],
    ['7.1', '0|0|0|0|0', 0.167],
  ])(
    'centres the dialogue of %s and keeps the sides apart',
    async (layout, otherChannels, expectedAmplitude) => {
      const audioSource = `aevalsrc='${FRONT_LEFT}|0|${DIALOGUE}|${otherChannels}':c=${layout}:s=48000`;

      const [left, right] = await exportChannels(await createClip(`${layout}.mkv`, audioSource, 1, 'flac'));

      expectWithin(measureAmplitude(left, 1_000), expectedAmplitude, 0.01);
      expectWithin(measureAmplitude(right, 1_000), expectedAmplitude, 0.01);
      expectWithin(measureAmplitude(left, 400), expectedAmplitude, 0.01);
      expectWithin(measureAmplitude(right, 400), 0, 0.01);
    },
  );
});
