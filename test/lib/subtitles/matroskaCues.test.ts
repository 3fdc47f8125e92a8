import { probeMedia } from '@/lib/media/probe';
import type { ByteSource } from '@/lib/media/types';
import { getCueText } from '@/lib/subtitles/cues';
import { openEmbeddedCues, readSubtitleCues } from '@/lib/subtitles/readCues';
import { createCountingSource, createMemorySource } from '@/test/support/byteSources';
import { createMatroskaBytes, createMatroskaSource } from '@/test/support/matroska';

function createCues(length: number) {
  return Array.from({ length }, (_, index) => ({
    startMs: index * 10_000,
    endMs: index * 10_000 + 4000,
    text: `Line ${index}`,
  }));
}

async function readTexts(source: ByteSource, startMs: number, endMs: number) {
  const reader = await openEmbeddedCues(source, 0);
  return (await reader.readCues({ startMs, endMs })).map(getCueText);
}

test.each([
  ['an index of blocks', {}],
  ['an index of clusters', { index: 'clustersOnly' }],
  ['no index', { index: 'none' }],
  ['clusters of unknown size', { index: 'none', isLive: true }],
  ['zlib compression', { isCompressed: true }],
] as const)('reads the cues that overlap a range from a file with %s', async (_, options) => {
  const source = createMatroskaSource({ cues: createCues(100), frameBytes: 100_000, ...options });

  expect(await readTexts(source, 502_000, 520_000)).toEqual(['Line 50', 'Line 51']);
});

test('reads cues whose offset is past 4 GB in under 50 KB', async () => {
  const source = createCountingSource(
    createMatroskaSource({ cues: createCues(100), frameBytes: 60_000_000 }),
  );

  expect(await readTexts(source, 990_000, 991_000)).toEqual(['Line 99']);
  expect(source.totals.requestedBytes).toBeLessThan(50_000);
});

test('reads under 60 KB of an index of 200 KB', async () => {
  const source = createCountingSource(createMemorySource(createMatroskaBytes({ cues: createCues(2000) })));

  expect(await readTexts(source, 12_002_000, 12_020_000)).toEqual(['Line 1200', 'Line 1201']);
  expect(source.totals.requestedBytes).toBeLessThan(60_000);
});

test('reads less than a tenth of a file without an index to reach its middle', async () => {
  const cues = createCues(200);
  const source = createCountingSource(createMatroskaSource({ cues, frameBytes: 500_000, index: 'none' }));

  await readTexts(source, 1_000_000, 1_020_000);

  expect(source.totals.requestedBytes).toBeLessThan(10_000_000);
});

test('finds an indexed cue that started minutes before the range', async () => {
  const source = createMatroskaSource({ cues: [{ startMs: 0, endMs: 240_000, text: 'Sign' }] });

  expect(await readTexts(source, 200_000, 220_000)).toEqual(['Sign']);
});

test('applies the styles of the ASS header to a block', async () => {
  const source = createMatroskaSource({
    codecId: 'S_TEXT/ASS',
    codecPrivate: '[V4+ Styles]\nFormat: Name, Italic, Alignment\nStyle: Song,-1,8',
    cues: [{ startMs: 0, endMs: 1000, text: '0,0,Song,,0,0,0,,La, la' }],
  });

  const [cue] = await (await openEmbeddedCues(source, 0)).readCues({ startMs: 0, endMs: 1000 });

  expect(cue).toMatchObject({ isTopAligned: true, spans: [{ text: 'La, la', isItalic: true }] });
});

test('loses only the cue whose compressed block is damaged', async () => {
  const bytes = Buffer.from(createMatroskaBytes({ cues: createCues(3), isCompressed: true }));
  bytes[bytes.indexOf(Buffer.of(0x78, 0x9c))] = 0;

  expect(await readTexts(createMemorySource(bytes), 0, 30_000)).toEqual(['Line 1', 'Line 2']);
});

test('reads the remaining cues of a truncated download', async () => {
  const bytes = Buffer.from(createMatroskaBytes({ cues: createCues(3) }));
  const source = createMemorySource(bytes.subarray(0, bytes.indexOf('Line 2')));

  expect(await readTexts(source, 0, 30_000)).toEqual(['Line 0', 'Line 1']);
});

test('cuts off a compressed block that expands beyond the limit', async () => {
  const cues = [{ startMs: 0, endMs: 1000, text: 'a'.repeat(2_000_000) }];

  const [cue] = await readSubtitleCues(createMatroskaSource({ cues, isCompressed: true }));

  expect(cue.text).toHaveLength(131_072);
});

test('rejects a bitmap track as unsupported', async () => {
  const source = createMatroskaSource({ cues: createCues(1), codecId: 'S_HDMV/PGS' });

  await expect(readSubtitleCues(source)).rejects.toMatchObject({ code: 'subtitle_unsupported_format' });
});

test('names the track count when trackIndex is out of range', async () => {
  await expect(readSubtitleCues(createMatroskaSource({ cues: createCues(1) }), 1)).rejects.toThrow(
    'No subtitle track at trackIndex=1: the file has subtitleTrackCount=1',
  );
});

test('measures the duration of a live recording from its last frame', async () => {
  const source = createMatroskaSource({ cues: createCues(100), frameBytes: 100_000, isLive: true });

  expect((await probeMedia(source)).durationMs).toBe(1_000_000);
});
