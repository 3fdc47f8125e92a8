import fc from 'fast-check';

import { CodedError } from '@/lib/errors';
import { probeMedia } from '@/lib/media/probe';
import type { ByteSource } from '@/lib/media/types';
import { readSubtitleCues } from '@/lib/subtitles/readCues';
import { createCountingSource, createMemorySource } from '@/test/support/byteSources';
import { createMatroskaBytes } from '@/test/support/matroska';

import { AUDIO_INPUT, generateFile, H264, SUBTITLE_INPUT } from './fixtures';

const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 250 };
const MAX_READ_COUNT = 2000;
const MAX_REQUESTED_BYTES = 4_000_000;
/** A flat picture keeps the files small, so that most damage falls on their structure. */
const INPUTS = `-f lavfi -i color=size=64x64:duration=1 ${AUDIO_INPUT}`;

const damageArbitrary = fc.record({
  keptRatio: fc.oneof(
    fc.constant(1),
    fc.nat(1000).map((value) => value / 1000),
  ),
  patches: fc.array(
    fc.record({
      // Headers lie at the start of a file and indices at its end.
      offset: fc.noBias(fc.oneof(fc.integer({ min: -3000, max: 1500 }), fc.nat(100_000))),
      bytes: fc.oneof(
        fc.uint8Array({ minLength: 1, maxLength: 4 }),
        fc.constantFrom(new Uint8Array(4), new Uint8Array(4).fill(0xff), new Uint8Array(8).fill(0x7f)),
      ),
    }),
    { maxLength: 12 },
  ),
});

type Damage = typeof damageArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function applyDamage(original: Uint8Array, { keptRatio, patches }: Damage) {
  const bytes = Uint8Array.from(original);
  for (const patch of patches) {
    const offset = ((patch.offset % bytes.length) + bytes.length) % bytes.length;
    bytes.set(patch.bytes.subarray(0, bytes.length - offset), offset);
  }
  return bytes.subarray(0, Math.round(bytes.length * keptRatio));
}

/** Resolves with the parser's result, or with undefined when it rejects with a coded error. */
async function parseWithinBounds<Result>(bytes: Uint8Array, parse: (source: ByteSource) => Promise<Result>) {
  const source = createCountingSource(createMemorySource(bytes));
  const result = await parse(source).catch((error: unknown) => {
    if (!(error instanceof CodedError)) throw error;
    return undefined;
  });
  expect(source.totals.readCount).toBeLessThan(MAX_READ_COUNT);
  expect(source.totals.requestedBytes).toBeLessThan(MAX_REQUESTED_BYTES);
  return result;
}

function assertBoundedParsing(original: Uint8Array) {
  const property = fc.asyncProperty(damageArbitrary, async (damage) => {
    const bytes = applyDamage(original, damage);
    const info = await parseWithinBounds(bytes, probeMedia);
    const cues = (await parseWithinBounds(bytes, readSubtitleCues)) ?? [];
    const numbers = [
      ...(info ? [info.durationMs, info.bitrateBps, info.width, info.height, info.frameRate] : []),
      ...(info?.audioTracks ?? []).flatMap((track) => [track.channels, track.sampleRateHz]),
      ...cues.flatMap((cue) => [cue.startMs, cue.endMs]),
    ];
    expect(numbers.filter((value) => !Number.isFinite(value) || value < 0)).toEqual([]);
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

test.each([
  ['a.mp4', `${SUBTITLE_INPUT} ${H264} -c:a aac -c:s mov_text`],
  ['a.mp4', `${H264} -c:a ac3 -b:a 32k -movflags frag_keyframe+delay_moov -g 5`],
  ['a.mov', '-c:v libx265 -preset ultrafast -x265-params log-level=none -c:a aac'],
  ['a.mkv', `${SUBTITLE_INPUT} ${H264} -c:a aac -c:s ass`],
  ['a.ts', `${H264} -c:a aac`],
  ['a.vob', '-c:v mpeg2video -c:a ac3 -b:a 32k'],
  ['a.avi', '-c:v mpeg4 -c:a mp3'],
  ['a.flv', `${H264} -c:a aac`],
  ['a.wmv', '-c:v wmv2 -c:a wmav2'],
])('damage to %s (%s) gives finite values or a coded error, in bounded reads', (fileName, options) =>
  assertBoundedParsing(generateFile(fileName, INPUTS, options)),
);

test('damage to a live MKV with compressed subtitles gives finite values or a coded error, in bounded reads', () => {
  const cues = [0, 1000, 2000].map((startMs) => ({
    startMs,
    endMs: startMs + 500,
    text: 'Text '.repeat(20),
  }));

  return assertBoundedParsing(createMatroskaBytes({ cues, isCompressed: true, isLive: true, index: 'none' }));
});
