import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createOutputFileName } from '@/lib/export/fileName';

import { createTestExporter, exportFile } from '../support/exportFile';
import { inspectFile, readFrameIndices } from '../support/measureVideo';
import { createFixture, createIndexedVideo } from '../support/videoFixtures';

const LOCATION = '+48.8577+002.2950/';

const sourcePath = createIndexedVideo('tagged.mov', {
  frameCount: 25,
  args: ['-metadata', 'creation_time=2024-05-06T07:08:09Z', '-metadata', `location=${LOCATION}`],
});

describe.each([false, true])('with isLossless=%s', (isLossless) => {
  let outputPath: string;
  beforeAll(async () => {
    ({ outputPath } = await exportFile(sourcePath, { isLossless }));
  });

  test('the capture date is kept', () => {
    expect(inspectFile(outputPath).format.tags.creation_time).toBe('2024-05-06T07:08:09.000000Z');
  });

  test('the location is dropped', () => {
    expect(inspectFile(sourcePath).format.tags.location).toBe(LOCATION);
    expect(inspectFile(outputPath).format.tags.location).toBeUndefined();
    expect(readFileSync(outputPath).includes(LOCATION)).toBe(false);
  });
});

test.each([
  ['a leading dash, quotes and emoji', `-i "it's" 🎬 100% #1 $(x);,[a]:b`],
  ['255 bytes', 'é'.repeat(125) + 'x'],
])('exports a file whose name has %s', async (_, title) => {
  const namedPath = createFixture(`${title}.mp4`, ['-i', sourcePath, '-c', 'copy']);
  const outputFileName = createOutputFileName(title);
  const { outputPath } = await createTestExporter().exportFile(namedPath, { reverse: true }, outputFileName);

  expect(path.basename(outputPath)).toBe(outputFileName);
  expect(readFrameIndices(outputPath)).toHaveLength(25);
});
