import { FileError } from '@/lib/errors';
import { measureFrameRate } from '@/lib/media/frameRate';
import { probeMedia } from '@/lib/media/probe';
import { createMemorySource } from '@/test/support/byteSources';
import { createMatroskaBytes } from '@/test/support/matroska';

const createTimestamps = (length: number, frameRate: number) =>
  Array.from({ length }, (_, index) => Math.round((index * 1000) / frameRate));

test.each([
  ['', 'empty_file'],
  ['<html>404 Not Found</html>', 'unknown_container'],
  ['\0\0\0\x10ftypisom\0\0\0\0', 'corrupt_container'],
])('rejects the content %j with %s', async (content, code) => {
  await expect(probeMedia(createMemorySource(content))).rejects.toMatchObject({ code });
});

test('passes on the error of a failed read', async () => {
  const source = {
    sizeBytes: 100,
    readRange: () => Promise.reject(new FileError('permission_denied', 'uri=x')),
  };

  await expect(probeMedia(source)).rejects.toMatchObject({ code: 'permission_denied' });
});

test('refuses a header that declares more than 32 MB before reading it', async () => {
  const bytes = Buffer.from(createMatroskaBytes({ cues: [] }));
  const sizeOffset = bytes.indexOf(Buffer.from('1654ae6b', 'hex')) + 8;
  bytes.writeUint32BE(500_000_000, sizeOffset);

  await expect(probeMedia({ ...createMemorySource(bytes), sizeBytes: 1e9 })).rejects.toMatchObject({
    code: 'limit_exceeded',
  });
});

test('measures the frame rate from timestamps when the declared rate contradicts them', () => {
  expect(measureFrameRate(createTimestamps(96, 30_000 / 1001), 1000)).toBe(30_000 / 1001);
});

test('ignores the gaps that reordered frames leave at the end of an excerpt', () => {
  expect(measureFrameRate([...createTimestamps(20, 25), 920, 840])).toBe(25);
});

test('uses the declared frame rate for a single frame', () => {
  expect(measureFrameRate([0], 24)).toBe(24);
});
