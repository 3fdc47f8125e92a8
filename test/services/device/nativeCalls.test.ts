import { createDetails, createNativeError, nativeModule, reactNative, setPlatform } from './support/phone';

import { audioDecoder } from '@/services/device/audioDecoder';
import { createBackgroundTask } from '@/services/device/backgroundTask';
import { toVideoItem } from '@/services/device/library/videoItem';
import { sharing } from '@/services/device/sharing';
import { transcoder } from '@/services/device/transcoder';
import type { TranscodeRequest } from '@/services/exporter';

import { getContainerPath } from './support/fileLibraries';

const PCM_REQUEST = { uri: 'ph://1', track: { index: 0, trackId: 2 }, startMs: 0, downmixMatrices: [] };
const TRANSCODE_REQUEST = { sourceUri: 'ph://1', outputUri: 'file:///a.mp4' } as TranscodeRequest;

test('a PCM stream splits planar bytes into two channels', async () => {
  nativeModule.readPcmStream.mockResolvedValue(new Uint8Array(Float32Array.of(0.5, 1, -0.5, -1).buffer));

  const chunk = await (await audioDecoder.openStream(PCM_REQUEST)).read(2);

  expect(chunk).toEqual({ left: Float32Array.of(0.5, 1), right: Float32Array.of(-0.5, -1) });
});

test('a PCM stream returns null after the end of the track', async () => {
  nativeModule.readPcmStream.mockResolvedValue(new Uint8Array());

  expect(await (await audioDecoder.openStream(PCM_REQUEST)).read(2)).toBeNull();
});

test('an interrupted PCM stream is reopened after the frames that were read', async () => {
  nativeModule.readPcmStream
    .mockResolvedValueOnce(new Uint8Array(4800 * 8))
    .mockRejectedValueOnce(createNativeError('export_interrupted'))
    .mockResolvedValueOnce(new Uint8Array(8));
  const stream = await audioDecoder.openStream({ ...PCM_REQUEST, startMs: 1000 });

  await stream.read(4800);
  await stream.read(1);

  expect(nativeModule.openPcmStream.mock.calls).toMatchObject([[{ startMs: 1000 }], [{ startMs: 1100 }]]);
});

test('a PCM stream that is interrupted again fails with audio_decode_failure', async () => {
  nativeModule.readPcmStream.mockRejectedValue(createNativeError('export_interrupted'));
  const stream = await audioDecoder.openStream(PCM_REQUEST);

  await expect(stream.read(1)).rejects.toMatchObject({ code: 'audio_decode_failure' });
});

test('an uncoded decoder failure becomes audio_decode_failure', async () => {
  nativeModule.openPcmStream.mockRejectedValue(new Error('codec died'));

  await expect(audioDecoder.openStream(PCM_REQUEST)).rejects.toMatchObject({ code: 'audio_decode_failure' });
});

test('transcode reports progress until it settles', async () => {
  const onProgress = jest.fn();

  const transcoding = transcoder.transcode(TRANSCODE_REQUEST, onProgress);
  nativeModule.emitter.emit('onTranscodeProgress', { progress: 0.5 });
  await transcoding;
  nativeModule.emitter.emit('onTranscodeProgress', { progress: 0.1 });

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('transcode keeps the native error code', async () => {
  nativeModule.transcode.mockRejectedValue(createNativeError('export_interrupted'));

  await expect(transcoder.transcode(TRANSCODE_REQUEST, jest.fn())).rejects.toMatchObject({
    code: 'export_interrupted',
  });
});

test('an imported video is shared by its current file URI', async () => {
  await sharing.shareVideo(toVideoItem(createDetails({ uri: 'documents:///a.mp4' })));

  expect(nativeModule.shareFile.mock.calls).toEqual([
    [`file://${getContainerPath('Documents/a.mp4')}`, 'video/mp4'],
  ]);
});

test.each([
  ['android', 33, 1],
  ['android', 32, 0],
  ['ios', 33, 0],
] as const)(
  'on %s at apiLevel %d, two updates ask for notifications %d times',
  (os, apiLevel, expectedCount) => {
    setPlatform(os, apiLevel);
    const task = createBackgroundTask();

    task.update({ title: 'Film', progress: 0 });
    task.update({ title: 'Film', progress: 0.5 });

    expect(reactNative.PermissionsAndroid.request).toHaveBeenCalledTimes(expectedCount);
  },
);
