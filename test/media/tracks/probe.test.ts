import { probeMedia } from '@/lib/media/probe';
import { createMemorySource } from '@/test/support/byteSources';

import { AUDIO_INPUT, generateFile, H264, SUBTITLE_INPUT, VIDEO_INPUT } from './fixtures';

const HEVC = '-c:v libx265 -preset ultrafast -x265-params log-level=none';

function probeGenerated(fileName: string, ...argumentGroups: string[]) {
  return probeMedia(createMemorySource(generateFile(fileName, ...argumentGroups)));
}

test.each([
  ['a.mp4', `${H264} -c:a aac -ac 6`, 'mp4', 'h264', 'aac', 6],
  ['a.mp4', `${HEVC} -c:a eac3 -ac 6`, 'mp4', 'hevc', 'eac3', 6],
  ['a.mp4', `${H264} -c:a mp3`, 'mp4', 'h264', 'mp3', 1],
  ['a.mp4', `${H264} -c:a aac -movflags frag_keyframe+empty_moov -g 5`, 'mp4', 'h264', 'aac', 1],
  ['a.mp4', `${H264} -c:a aac -movflags frag_keyframe+skip_trailer -g 5`, 'mp4', 'h264', 'aac', 1],
  ['a.mov', '-c:v prores -c:a pcm_s24le -ac 2', 'mov', 'prores', 'pcm', 2],
  ['a.mov', `${H264} -c:a aac -ch_layout 6.1`, 'mov', 'h264', 'aac', 7],
  ['a.3gp', '-c:v h263 -c:a aac', '3gp', 'h263', 'aac', 1],
  ['a.mkv', `${HEVC} -c:a flac -ac 2`, 'mkv', 'hevc', 'flac', 2],
  ['a.webm', '-c:v libvpx -deadline realtime -c:a libopus -live 1', 'webm', 'vp8', 'opus', 1],
  ['a.ts', `${H264} -c:a ac3 -ac 6`, 'ts', 'h264', 'ac3', 6],
  ['a.ts', `${HEVC} -c:a aac -ac 2 -mpegts_flags latm`, 'ts', 'hevc', 'aac', 2],
  ['a.m2ts', '-c:v mpeg2video -c:a eac3 -ac 2', 'ts', 'mpeg2', 'eac3', 2],
  ['a.m2ts', `${H264} -c:a aac -pes_payload_size 0`, 'ts', 'h264', 'aac', 1],
  ['a.vob', '-c:v mpeg2video -c:a ac3 -ac 2', 'ps', 'mpeg2', 'ac3', 2],
  ['a.mpg', '-c:v mpeg1video -c:a mp2', 'ps', 'mpeg2', 'mp2', 1],
  ['a.avi', '-c:v mpeg4 -c:a mp3 -ac 2', 'avi', 'mpeg4', 'mp3', 2],
  ['a.flv', `${H264} -c:a aac -ac 2`, 'flv', 'h264', 'aac', 2],
  ['a.flv', '-c:v flv -c:a mp3 -flvflags no_duration_filesize', 'flv', 'sorenson', 'mp3', 1],
  ['a.wmv', '-c:v wmv2 -c:a wmav2 -ac 2', 'wmv', 'wmv', 'wma', 2],
])('describes %s encoded with %s', async (fileName, options, container, videoCodec, codec, channels) => {
  const info = await probeGenerated(fileName, VIDEO_INPUT, AUDIO_INPUT, options);

  expect(info).toMatchObject({
    container,
    videoCodec,
    width: 176,
    height: 144,
    frameRate: 25,
    hdrFormat: null,
  });
  expect(info.audioTracks).toMatchObject([{ codec, channels, sampleRateHz: 48_000 }]);
  expect(Math.abs(info.durationMs - 1000)).toBeLessThan(150);
});

test.each([
  ['a.mp4', H264],
  ['a.mkv', H264],
  ['a.ts', HEVC],
  ['a.avi', '-c:v mpeg4'],
  ['a.wmv', '-c:v wmv2'],
])('applies the pixel aspect ratio of %s to the width', async (fileName, codecOptions) => {
  const info = await probeGenerated(fileName, VIDEO_INPUT, codecOptions, '-vf setsar=2');

  expect(info).toMatchObject({ width: 352, height: 144 });
});

test('swaps width and height for a rotation of 90 degrees', async () => {
  const bytes = generateFile('a.mp4', VIDEO_INPUT, H264);
  const matrixOffset = bytes.indexOf('tkhd') + 44;
  [0, 0x10000, 0, -0x10000, 0].forEach((value, index) => bytes.writeInt32BE(value, matrixOffset + index * 4));

  expect(await probeMedia(createMemorySource(bytes))).toMatchObject({
    width: 144,
    height: 176,
    rotation: 90,
  });
});

test.each([
  ['a.mp4', 'smpte2084', 'hdr10'],
  ['a.mkv', 'arib-std-b67', 'hlg'],
  ['a.ts', 'smpte2084', 'hdr10'],
])('reads the HDR format of %s with the transfer %s', async (fileName, transfer, hdrFormat) => {
  const colorOptions = `-color_primaries bt2020 -colorspace bt2020nc -color_trc ${transfer}`;

  expect((await probeGenerated(fileName, VIDEO_INPUT, HEVC, colorOptions)).hdrFormat).toBe(hdrFormat);
});

test.each(['a.mp4', 'a.mkv', 'a.ts', 'a.flv'])(
  'reads the frame rate 30000/1001 from %s',
  async (fileName) => {
    const info = await probeGenerated(fileName, VIDEO_INPUT, H264, '-vf fps=30000/1001');

    expect(info.frameRate).toBe(30_000 / 1001);
  },
);

test.each([
  ['a.mkv', 'srt', 'srt'],
  ['a.mp4', 'mov_text', 'tx3g'],
])('lists the languages and flags of the tracks of %s', async (fileName, subtitleCodec, format) => {
  const info = await probeGenerated(
    fileName,
    VIDEO_INPUT,
    AUDIO_INPUT,
    SUBTITLE_INPUT,
    `-map 0 -map 1 -map 1 -map 2 ${H264} -c:a aac -c:s ${subtitleCodec}`,
    '-metadata:s:a:0 language=ger -disposition:a:0 0 -disposition:a:1 default',
    '-metadata:s:a:1 language=jpn -metadata:s:a:1 title=Commentary',
    '-metadata:s:s:0 language=rus -disposition:s:0 forced',
  );

  expect(info.audioTracks).toMatchObject([
    { index: 0, trackId: 2, language: 'de', isDefault: false },
    { index: 1, trackId: 3, language: 'ja', name: 'Commentary', isDefault: true },
  ]);
  expect(info.subtitleTracks).toMatchObject([
    { index: 0, trackId: 4, language: 'ru', format, isForced: true },
  ]);
});

test.each(['a.mp4', 'a.mkv'])('reads the capture date of %s', async (fileName) => {
  const info = await probeGenerated(
    fileName,
    VIDEO_INPUT,
    H264,
    '-metadata creation_time=2024-05-06T07:08:09Z',
  );

  expect(info.captureTimeMs).toBe(Date.parse('2024-05-06T07:08:09Z'));
});

test('measures a transport stream whose 33-bit clock wraps', async () => {
  const info = await probeGenerated('a.ts', VIDEO_INPUT, H264, '-output_ts_offset 95441.8');

  expect(info.durationMs).toBe(1000);
});

test('counts the duration of a Matroska file from 0 when it declares only the span of its blocks', async () => {
  const bytes = generateFile('a.mkv', VIDEO_INPUT, H264, '-output_ts_offset 10');
  bytes.writeDoubleBE(1000, bytes.indexOf(Buffer.of(0x44, 0x89, 0x88)) + 3);

  expect((await probeMedia(createMemorySource(bytes))).durationMs).toBe(11_000);
});

test('reports no duration for an AVI file whose header has a placeholder length', async () => {
  expect((await probeGenerated('a.avi', VIDEO_INPUT, '-c:v mpeg4 -seekable 0')).durationMs).toBe(0);
});

test.each(['a.flv', 'a.ts'])('finds where the picture of %s ends before its sound', async (fileName) => {
  const { videoEndMs = 0 } = await probeGenerated(
    fileName,
    VIDEO_INPUT,
    AUDIO_INPUT,
    H264,
    '-c:a aac -vf trim=end=0.4',
  );

  expect(Math.abs(videoEndMs - 400)).toBeLessThan(100);
});

test('reports an MP4 that ends before its moov box as corrupt', async () => {
  const truncatedBytes = generateFile('a.mp4', VIDEO_INPUT, H264).subarray(0, 5000);

  await expect(probeMedia(createMemorySource(truncatedBytes))).rejects.toMatchObject({
    code: 'corrupt_container',
  });
});
