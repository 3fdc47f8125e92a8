import type { ByteSource } from '@/lib/media/types';
import { ALL_TIME } from '@/lib/subtitles/cues';
import { openEmbeddedCues, readSubtitleCues } from '@/lib/subtitles/readCues';
import { createMemorySource } from '@/test/support/byteSources';

import { generateFile, H264, SUBTITLE_INPUT, VIDEO_INPUT } from './fixtures';

const PLAIN = { isItalic: false, isBold: false };

test.each([
  ['a.mkv', `${H264} -c:s srt`],
  ['a.mkv', `${H264} -c:s ass`],
  ['a.mkv', `${H264} -c:s srt -live 1`],
  ['a.webm', '-c:v libvpx -deadline realtime -c:s webvtt'],
  ['a.mp4', `${H264} -c:s mov_text`],
])('reads the times and styles of the cues in %s encoded with %s', async (fileName, options) => {
  const source = createMemorySource(generateFile(fileName, VIDEO_INPUT, SUBTITLE_INPUT, options));

  const cues = await (await openEmbeddedCues(source, 0)).readCues(ALL_TIME);

  expect(cues).toEqual([
    {
      startMs: 200,
      endMs: 500,
      isTopAligned: false,
      spans: [
        { ...PLAIN, text: 'Café ' },
        { ...PLAIN, text: 'au ', isItalic: true },
        { ...PLAIN, text: 'lait' },
      ],
    },
    {
      startMs: 600,
      endMs: 900,
      isTopAligned: false,
      spans: [
        { ...PLAIN, text: 'Two\n', isBold: true },
        { ...PLAIN, text: 'rows' },
      ],
    },
  ]);
});

/** Moves the samples of the last track and the `moov` box back by `gapBytes`, which take no memory. */
function createSparseMp4Source(bytes: Buffer, gapBytes: number): ByteSource {
  const tableOffset = bytes.lastIndexOf('stco') - 4;
  const entryCount = bytes.readUint32BE(tableOffset + 12);
  const entries = Buffer.alloc(entryCount * 8);
  for (let index = 0; index < entryCount; index += 1) {
    entries.writeBigUint64BE(BigInt(gapBytes + bytes.readUint32BE(tableOffset + 16 + index * 4)), index * 8);
  }
  for (const type of ['moov', 'trak', 'mdia', 'minf', 'stbl', 'stco']) {
    const sizeOffset = bytes.lastIndexOf(type) - 4;
    bytes.writeUint32BE(bytes.readUint32BE(sizeOffset) + entryCount * 4, sizeOffset);
  }
  bytes.write('co64', tableOffset + 4);
  const entriesOffset = tableOffset + 16;
  const tail = Buffer.concat([
    bytes.subarray(0, entriesOffset),
    entries,
    bytes.subarray(entriesOffset + entryCount * 4),
  ]);
  const gapHeader = Buffer.from('\0\0\0\x01free\0\0\0\0\0\0\0\0');
  gapHeader.writeBigUint64BE(BigInt(gapBytes), 8);

  return {
    sizeBytes: gapBytes + tail.length,
    async readRange(offsetBytes, lengthBytes) {
      if (offsetBytes >= gapBytes)
        return createMemorySource(tail).readRange(offsetBytes - gapBytes, lengthBytes);
      return new Uint8Array(Buffer.concat([gapHeader.subarray(offsetBytes)], lengthBytes));
    },
  };
}

test('reads the cues of an MP4 whose offsets are past 4 GB', async () => {
  const bytes = generateFile('a.mp4', VIDEO_INPUT, SUBTITLE_INPUT, H264, '-c:s mov_text');

  const cues = await readSubtitleCues(createSparseMp4Source(bytes, 5_000_000_000));

  expect(cues.map((cue) => cue.text)).toEqual(['Café au lait', 'Two\nrows']);
});
