import { appendFileSync, statSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { createTestExporter, exportFile } from '../support/exportFile';
import { FAST_H264_ARGS, createFixture, getToneInputArgs } from '../support/videoFixtures';

/** Noise, which uses every bit that the encoder is given. */
const sourcePath = createFixture('noise.mp4', [
  ...['-f', 'lavfi', '-i', 'testsrc2=320x180:r=15,noise=alls=30:allf=t', ...getToneInputArgs(440)],
  ...['-t', '4', ...FAST_H264_ARGS, '-crf', '18'],
]);

test.each([120_000, 500_000])(
  'lands between 70%% and 100%% of targetSizeBytes=%d',
  async (targetSizeBytes) => {
    const { outputPath } = await exportFile(sourcePath, { targetSizeBytes });

    expect(statSync(outputPath).size).toBeLessThanOrEqual(targetSizeBytes);
    expect(statSync(outputPath).size).toBeGreaterThan(targetSizeBytes * 0.7);
  },
);

test('encodes again when the encoder overshoots its bitrate', async () => {
  const { exportFile } = createTestExporter(({ transcoder }) => ({
    transcoder: {
      ...transcoder,
      transcode: ({ plan, ...request }, onProgress) =>
        transcoder.transcode(
          { ...request, plan: { ...plan, videoBitrateBps: plan.videoBitrateBps * 2 } },
          onProgress,
        ),
    },
  }));
  const { outputPath } = await exportFile(sourcePath, { targetSizeBytes: 300_000 });

  expect(statSync(outputPath).size).toBeLessThanOrEqual(300_000);
});

test('fails and leaves nothing when no attempt fits', async () => {
  const transcode = jest.fn(async ({ outputUri }) =>
    appendFileSync(fileURLToPath(outputUri), Buffer.alloc(300_001)),
  );
  const { exportFile, listFiles } = createTestExporter(() => ({
    transcoder: { transcode, cancel: () => {} },
  }));

  await expect(exportFile(sourcePath, { targetSizeBytes: 300_000 })).rejects.toMatchObject({
    code: 'target_size_too_small',
  });
  expect(transcode).toHaveBeenCalledTimes(4);
  expect(listFiles()).toEqual([]);
});
