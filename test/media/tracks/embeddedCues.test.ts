import { ALL_TIME } from '@/lib/subtitles/cues';
import { openEmbeddedCues } from '@/lib/subtitles/readCues';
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
