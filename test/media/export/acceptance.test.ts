import { createDefaultRecipe } from '@/lib/editor/recipe';
import { estimateOutput } from '@/lib/export/estimate';
import { formatSize } from '@/utils/format';

import { createTestExporter, exportFile, probeFile } from '../support/exportFile';
import { getFileChecksum, inspectFile, listIntegers, readFrameIndices } from '../support/measureVideo';
import {
  FAST_H264_ARGS,
  createFixture,
  createIndexedVideo,
  getToneInputArgs,
} from '../support/videoFixtures';

const mkvPath = createIndexedVideo('source.mkv', { inputArgs: getToneInputArgs(440) });

test('check 10: a 60 s clip at 720p Medium is estimated at 20.1 MB', async () => {
  const mediaInfo = await probeFile(
    createFixture('minute.mp4', [
      ...[
        '-f',
        'lavfi',
        '-i',
        'color=size=1920x1080:rate=1/5',
        '-f',
        'lavfi',
        '-i',
        'anullsrc=r=8000:cl=mono',
      ],
      ...['-t', '60', ...FAST_H264_ARGS],
    ]),
  );
  const recipe = createDefaultRecipe(mediaInfo);
  const estimate = estimateOutput({ ...recipe, resolution: '720p', quality: 'medium' }, mediaInfo);

  expect(formatSize(estimate.estimatedBytes)).toBe('20.1 MB');
});

test.each([false, true])(
  'check 11: an MKV becomes a new MP4 and stays unchanged, with isLossless=%s',
  async (isLossless) => {
    const sourceChecksum = getFileChecksum(mkvPath);
    const { outputPath } = await exportFile(mkvPath, { isLossless });

    expect((await probeFile(outputPath)).container).toBe('mp4');
    expect(inspectFile(outputPath).streams.map((stream) => stream.codec_name)).toEqual(['h264', 'aac']);
    expect(readFrameIndices(outputPath)).toEqual(listIntegers(0, 99));
    expect(getFileChecksum(mkvPath)).toBe(sourceChecksum);
  },
);

test('check 12: cancelling a running export leaves no file', async () => {
  const { exporter, exportFile, listFiles } = createTestExporter();
  let filesWhileRunning: string[] = [];
  exporter.addListener('progress', () => {
    filesWhileRunning = listFiles();
    exporter.cancel();
  });

  await expect(exportFile(mkvPath)).rejects.toMatchObject({ code: 'cancelled' });
  expect(filesWhileRunning).toContain('exports/output.mp4');
  expect(listFiles()).toEqual([]);
});
