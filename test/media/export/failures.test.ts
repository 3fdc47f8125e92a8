import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import type { Recipe } from '@/lib/editor/recipe';
import { ExportError, FileError, PlaybackError } from '@/lib/errors';
import type { Transcoder } from '@/services/exporter';
import type { ExportDependencies } from '@/services/runExportJob';

import { createTestExporter, exportFile, testDirectory } from '../support/exportFile';
import { inspectFile, readFrameIndices } from '../support/measureVideo';
import { createFixture, createIndexedVideo, getToneInputArgs, runFfmpeg } from '../support/videoFixtures';

type Override = (services: ExportDependencies) => Partial<ExportDependencies>;

const sourcePath = createIndexedVideo('source.mp4', {
  inputArgs: getToneInputArgs(440),
  args: ['-movflags', 'faststart'],
});
const createCopy = (fileName: string, args: string[] = []) =>
  createFixture(fileName, ['-i', sourcePath, '-c', 'copy', ...args]);

/** Resolves with the error's code and the files that the export left behind. */
async function runFailingExport(filePath: string, changes: Partial<Recipe>, override?: Override) {
  const { exportFile, listFiles } = createTestExporter(override);
  const code = await exportFile(filePath, changes).then(
    () => 'none',
    (error) => error.code ?? error,
  );
  return { code, files: listFiles() };
}

const withTranscode =
  (transcode: Transcoder['transcode']): Override =>
  () => ({ transcoder: { transcode, cancel: () => {} } });

const withOutput = (bytes: Buffer) =>
  withTranscode(async ({ outputUri }) => writeFileSync(fileURLToPath(outputUri), bytes));

describe('storage', () => {
  const withFreeBytes =
    (freeBytes: number): Override =>
    ({ fileSystem }) => ({ fileSystem: { ...fileSystem, getFreeBytes: async () => freeBytes } });

  // 4 s at 480p Low is estimated at 447,780 bytes.
  test.each([
    [537_335, 'insufficient_storage'],
    [537_336, 'none'],
  ])('freeBytes=%d gives the error %s', async (freeBytes, expectedCode) => {
    const { code } = await runFailingExport(sourcePath, { quality: 'low' }, withFreeBytes(freeBytes));

    expect(code).toBe(expectedCode);
  });

  test("a reversal's temporary files count", async () => {
    const result = await runFailingExport(
      sourcePath,
      { quality: 'low', reverse: true },
      withFreeBytes(2_000_000),
    );

    expect(result).toEqual({ code: 'insufficient_storage', files: [] });
  });

  test('a disk that fills during a copy leaves nothing', async () => {
    const result = await runFailingExport(sourcePath, { isLossless: true }, ({ fileSystem }) => ({
      fileSystem: {
        ...fileSystem,
        createWriter: async (uri) => ({
          ...(await fileSystem.createWriter(uri)),
          write: () => Promise.reject(new FileError('insufficient_storage', 'ENOSPC')),
        }),
      },
    }));

    expect(result).toEqual({ code: 'insufficient_storage', files: [] });
  });
});

test.each(['insufficient_storage', 'encoder_failure'] as const)(
  'a transcoder that fails midway with %s leaves nothing',
  async (code) => {
    const override = withTranscode(async ({ outputUri }) => {
      writeFileSync(fileURLToPath(outputUri), 'partial');
      throw new ExportError(code, 'Injected failure');
    });

    expect(await runFailingExport(sourcePath, {}, override)).toEqual({ code, files: [] });
  },
);

test('a source deleted during the export is named as the cause', async () => {
  const deletedPath = createCopy('deleted.mp4');
  const result = await runFailingExport(deletedPath, {}, ({ transcoder }) => ({
    transcoder: {
      ...transcoder,
      transcode(request, onProgress) {
        rmSync(deletedPath);
        return transcoder.transcode(request, onProgress);
      },
    },
  }));

  expect(result).toEqual({ code: 'file_not_found', files: [] });
});

describe('undecodable tracks', () => {
  const dtsPath = createCopy('dts.mkv', ['-c:a', 'dca', '-strict', 'experimental']);

  test('an audio track with no decoder is refused', async () => {
    expect(await runFailingExport(dtsPath, {})).toEqual({ code: 'unsupported_audio_codec', files: [] });
  });

  test('muting exports the picture without that track', async () => {
    const { outputPath } = await exportFile(dtsPath, { volume: 0, normalize: true });

    expect(inspectFile(outputPath).streams.map((stream) => stream.codec_name)).toEqual(['h264']);
  });

  test('a decoder failure during normalization is an export error', async () => {
    const result = await runFailingExport(sourcePath, { normalize: true }, ({ audioDecoder }) => ({
      audioDecoder: {
        ...audioDecoder,
        measureLevels: () => Promise.reject(new PlaybackError('audio_decode_failure', 'Injected failure')),
      },
    }));

    expect(result).toEqual({ code: 'unsupported_audio_codec', files: [] });
  });

  test('a video track with no decoder is refused', async () => {
    const proresPath = createCopy('prores.mov', ['-c:v', 'prores', '-t', '1']);

    expect(await runFailingExport(proresPath, {})).toEqual({ code: 'unsupported_video_codec', files: [] });
  });
});

describe('a source that the remuxer cannot read', () => {
  test('AAC in a private stream of an M2TS is named as not copyable', async () => {
    expect(await runFailingExport(createCopy('private.m2ts'), { isLossless: true })).toEqual({
      code: 'source_not_copyable',
      files: [],
    });
  });

  test('zlib-compressed Matroska video is named as not copyable', async () => {
    // ContentEncodings > ContentEncoding > ContentCompression > ContentCompAlgo=0 replaces the track's Name.
    const zlibEncoding = Buffer.from('6d808a62408750348442548100', 'hex');
    const zlibPath = createCopy('zlib.mkv', ['-write_crc32', '0', '-metadata:s:v', 'title=ten__bytes']);
    const bytes = readFileSync(zlibPath);
    zlibEncoding.copy(bytes, bytes.indexOf('ten__bytes') - 3);
    writeFileSync(zlibPath, bytes);

    expect(await runFailingExport(zlibPath, { isLossless: true })).toEqual({
      code: 'source_not_copyable',
      files: [],
    });
  });
});

test('a piped AVI is refused for its unknown duration', async () => {
  const pipedPath = path.join(testDirectory, 'piped.avi');
  writeFileSync(pipedPath, runFfmpeg(['-i', sourcePath, '-t', '1', '-an', '-f', 'avi', 'pipe:1']));

  expect(await runFailingExport(pipedPath, {})).toEqual({ code: 'unknown_duration', files: [] });
});

describe('verification', () => {
  test.each([
    ['an unreadable output', () => Buffer.from('not a video')],
    ['an output with no sound', () => readFileSync(createCopy('silent.mp4', ['-an']))],
    ['a truncated output', () => readFileSync(createCopy('short.mp4', ['-t', '2']))],
    [
      'an output whose picture ends before its sound',
      () => readFileSync(createCopy('frozen.mp4', ['-c:v', 'libx264', '-vf', 'trim=end=2'])),
    ],
  ])('refuses %s', async (_, createOutput) => {
    expect(await runFailingExport(sourcePath, {}, withOutput(createOutput()))).toEqual({
      code: 'verification_failure',
      files: [],
    });
  });

  test('refuses an output that ignored the trim', async () => {
    const { code } = await runFailingExport(
      sourcePath,
      { trimEndMs: 2_000 },
      withOutput(readFileSync(sourcePath)),
    );

    expect(code).toBe('verification_failure');
  });

  test.each([
    ['mp4', {}],
    ['mp4', { isLossless: true }],
    ['mkv', { isLossless: true }],
    ['mkv', { reverse: true }],
  ])('refuses a half-downloaded %s with %j', async (extension, changes) => {
    const truncatedPath = createCopy(
      `truncated.${extension}`,
      extension === 'mp4' ? ['-movflags', 'faststart'] : [],
    );
    const bytes = readFileSync(truncatedPath);
    writeFileSync(truncatedPath, bytes.subarray(0, bytes.length / 2));

    expect(await runFailingExport(truncatedPath, changes)).toEqual({
      code: 'verification_failure',
      files: [],
    });
  });

  test.each([{}, { isLossless: true }])(
    'accepts a source whose sound outlasts its picture with %j',
    async (changes) => {
      const shortPicturePath = createCopy('shortPicture.mp4', ['-c:v', 'libx264', '-vf', 'trim=end=2']);
      const { outputPath } = await exportFile(shortPicturePath, changes);

      expect(readFrameIndices(outputPath)).toHaveLength(50);
    },
  );

  test('accepts a Matroska source whose subtitle outlasts its picture and sound', async () => {
    const subtitleArgs = ['-f', 'srt', '-i', 'pipe:0'];
    const longSubtitlePath = createFixture(
      'longSubtitle.mkv',
      ['-i', sourcePath, ...subtitleArgs, '-c', 'copy'],
      Buffer.from('1\n00:00:03,000 --> 00:00:09,000\nThe end\n'),
    );

    const { outputPath } = await exportFile(longSubtitlePath, { isLossless: true });

    expect(readFrameIndices(outputPath)).toHaveLength(100);
  });

  test('refuses to copy a download whose second half is still zero-filled', async () => {
    const zeroFilledPath = path.join(testDirectory, 'zeroFilled.mp4');
    const bytes = readFileSync(sourcePath);
    writeFileSync(zeroFilledPath, bytes.fill(0, bytes.length >> 1));

    expect(await runFailingExport(zeroFilledPath, { isLossless: true })).toEqual({
      code: 'corrupt_container',
      files: [],
    });
  });

  test('accepts the reversal of a source whose picture starts after its sound', async () => {
    const latePicturePath = createCopy('latePicture.mkv', [
      '-c:v',
      'libx264',
      '-vf',
      'trim=start=2',
      '-fps_mode',
      'passthrough',
    ]);
    const { outputPath } = await exportFile(latePicturePath, { reverse: true });

    expect(readFrameIndices(outputPath)).toHaveLength(50);
  });
});

describe('cancel', () => {
  test.each<[string, Partial<Recipe>]>([
    ['the normalization', { normalize: true }],
    ['the first pass of a reversal', { reverse: true }],
  ])('during %s leaves nothing', async (_, changes) => {
    const { exporter, exportFile, listFiles } = createTestExporter();
    exporter.addListener('progress', exporter.cancel);

    await expect(exportFile(sourcePath, { ...changes, trimStartMs: 1_000 })).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(listFiles()).toEqual([]);
  });

  test('during a copy leaves nothing', async () => {
    const { exporter, exportFile, listFiles } = createTestExporter(({ fileSystem }) => ({
      fileSystem: {
        ...fileSystem,
        createWriter: (uri) => fileSystem.createWriter(uri).finally(exporter.cancel),
      },
    }));

    await expect(exportFile(sourcePath, { isLossless: true })).rejects.toMatchObject({ code: 'cancelled' });
    expect(listFiles()).toEqual([]);
  });

  test('before the transcoder starts never starts it', async () => {
    const transcode = jest.fn();
    const { exporter, exportFile } = createTestExporter(({ fileSystem }) => ({
      transcoder: { transcode, cancel: () => {} },
      fileSystem: { ...fileSystem, getFreeBytes: () => fileSystem.getFreeBytes().finally(exporter.cancel) },
    }));

    await expect(exportFile(sourcePath)).rejects.toMatchObject({ code: 'cancelled' });
    expect(transcode).not.toHaveBeenCalled();
  });

  test('after the transcoder has finished deletes its output, and the next export works', async () => {
    const { exporter, exportFile, listFiles } = createTestExporter(({ transcoder }) => ({
      transcoder: {
        ...transcoder,
        transcode: (...args) => transcoder.transcode(...args).then(exporter.cancel),
      },
    }));

    await expect(exportFile(sourcePath)).rejects.toMatchObject({ code: 'cancelled' });
    expect(listFiles()).toEqual([]);
    await expect(exportFile(sourcePath, { isLossless: true })).resolves.toMatchObject({
      plan: { exportMode: 'copy' },
    });
  });
});

test('progress rises through every stage and ends at 1', async () => {
  const { exporter, exportFile } = createTestExporter();
  const values: number[] = [];
  exporter.addListener('progress', ({ progress }) => values.push(progress));
  await exportFile(sourcePath, { normalize: true, reverse: true });

  expect(values.length).toBeGreaterThan(3);
  expect(values).toEqual([...new Set(values)].sort((first, second) => first - second));
  expect(values.at(-1)).toBe(1);
});
