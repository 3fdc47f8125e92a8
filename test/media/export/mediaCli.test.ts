import { spawnSync } from 'node:child_process';
import { existsSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { testDirectory } from '../support/exportFile';
import { getFileChecksum, inspectFile, listIntegers, readFrameIndices } from '../support/measureVideo';
import { createIndexedVideo } from '../support/videoFixtures';

const sourcePath = createIndexedVideo('source.mp4');

/** Runs the CLI as `npm run media` does when it is called in the test directory. */
function runCli(...args: string[]) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/mediaCli.ts', ...args], {
    cwd: path.join(__dirname, '../../..'),
    env: { ...process.env, INIT_CWD: testDirectory },
    encoding: 'utf8',
  });
}

function runExport(recipe: object, outputFileName: string) {
  writeFileSync(path.join(testDirectory, 'recipe.json'), JSON.stringify(recipe));
  return runCli('export', 'source.mp4', 'recipe.json', outputFileName);
}

test('probe prints the media info', () => {
  expect(JSON.parse(runCli('probe', 'source.mp4').stdout)).toMatchObject({
    durationMs: 4_000,
    width: 160,
    height: 96,
  });
});

test('extract-subtitles prints the cues', () => {
  writeFileSync(path.join(testDirectory, 'cues.srt'), '1\n00:00:01,000 --> 00:00:02,500\nHello\n');

  expect(JSON.parse(runCli('extract-subtitles', 'cues.srt').stdout)).toEqual([
    { startMs: 1_000, endMs: 2_500, text: 'Hello' },
  ]);
});

test('export merges a partial recipe over the default', () => {
  const { stdout } = runExport({ trimStartMs: 3_000, quality: 'low' }, 'trimmed.mp4');

  expect(JSON.parse(stdout)).toEqual({ exportMode: 'transcode', estimatedBytes: 95_625 });
  expect(readFrameIndices(path.join(testDirectory, 'trimmed.mp4'))).toEqual(listIntegers(75, 99));
});

test('export crops to an aspect preset that has no crop', () => {
  runExport({ aspect: '1:1', trimEndMs: 500 }, 'square.mp4');

  expect(inspectFile(path.join(testDirectory, 'square.mp4')).streams).toMatchObject([
    { width: 96, height: 96 },
  ]);
});

test('export never overwrites its input, even through a link', () => {
  const sourceChecksum = getFileChecksum(sourcePath);
  symlinkSync(sourcePath, path.join(testDirectory, 'link.mp4'));

  expect(runExport({}, 'link.mp4')).toMatchObject({
    status: 1,
    stderr: 'OUTPUT_FILE=link.mp4 already exists\n',
  });
  expect(getFileChecksum(sourcePath)).toBe(sourceChecksum);
});

test('export names a misspelt recipe field and writes nothing', () => {
  expect(runExport({ trimStart: 3_000 }, 'invalid.mp4')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('"trimStart"'),
  });
  expect(existsSync(path.join(testDirectory, 'invalid.mp4'))).toBe(false);
});

test('export names a recipe file that is not JSON', () => {
  writeFileSync(path.join(testDirectory, 'truncated.json'), '{"trimStartMs":');

  expect(runCli('export', 'source.mp4', 'truncated.json', 'invalid.mp4')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(
      /^invalid_recipe: RECIPE_FILE=truncated.json is not a recipe:\n.*Invalid JSON/,
    ),
  });
});

test('export names a missing output directory', () => {
  expect(runExport({}, 'missing/output.mp4')).toMatchObject({
    status: 1,
    stderr: 'The directory of OUTPUT_FILE=missing/output.mp4 does not exist\n',
  });
});
