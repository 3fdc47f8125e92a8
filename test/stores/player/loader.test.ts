import { FileError, MediaError, PlaybackError } from '@/lib/errors';
import type { MediaInfo } from '@/lib/media/types';
import type { PrepareOptions } from '@/services/playableSources';
import { createAudioTrack } from '@/test/fakes/data';
import { flushPromises } from '@/test/support/stores';

import { createDeferred, createPlayback, FIRST_VIDEO, SECOND_VIDEO, startPlayback } from './support';

const LOAD_RESULT = { durationMs: 600_000, width: 640, height: 360, isVideoSupported: true };
const PLAYBACK_ERROR = new PlaybackError('playback_failure', 'Source error');
const createProbeOptions = (info: Partial<MediaInfo> | Error) => ({ mediaInfos: { [FIRST_VIDEO.id]: info } });

describe('opening', () => {
  test.each([
    ['unsupported_container', { container: 'wmv' }],
    ['unsupported_video_codec', { videoCodec: 'prores' }],
    ['no_playable_track', { videoCodec: null, audioTracks: [createAudioTrack({ codec: 'dts' })] }],
    ['empty_file', new MediaError('empty_file', 'sizeBytes=0')],
    ['cloud_only', new FileError('cloud_only', 'Not downloaded')],
    ['file_not_found', new FileError('file_not_found', 'Deleted')],
  ] satisfies [string, Partial<MediaInfo> | Error][])('fails with errorCode=%s', async (errorCode, info) => {
    const { playback, player } = await startPlayback({}, createProbeOptions(info));

    expect(playback.loader.state$.get()).toEqual({ status: 'failed', errorCode });
    expect(player.state).toMatchObject({ isPlaying: false, source: null });
  });

  test('fails when the decoder rejects the video track', async () => {
    const { playback, player } = await createPlayback();
    player.load.mockResolvedValueOnce({ ...LOAD_RESULT, isVideoSupported: false });

    await playback.open(FIRST_VIDEO);

    expect(playback.loader.state$.get()).toEqual({ status: 'failed', errorCode: 'unsupported_video_codec' });
  });

  test('plays a video that was downloaded since the library flagged it as only in iCloud', async () => {
    const { playback, player } = await createPlayback();

    await playback.open({ ...FIRST_VIDEO, isCloudOnly: true });

    expect(player.state.isPlaying).toBe(true);
  });

  test('plays a file that only the probe rejects', async () => {
    const { playback, player } = await startPlayback(
      {},
      createProbeOptions(new MediaError('unknown_container', '')),
    );

    expect([player.state.isPlaying, playback.loadedVideo$.get()?.mediaInfo]).toEqual([true, null]);
  });

  test("reports the probe's cause when the player rejects the file too", async () => {
    const { playback, player } = await createPlayback(
      {},
      createProbeOptions(new MediaError('corrupt_container', '')),
    );
    player.load.mockRejectedValueOnce(PLAYBACK_ERROR);

    await playback.open(FIRST_VIDEO);

    expect(playback.loader.state$.get()).toEqual({ status: 'failed', errorCode: 'corrupt_container' });
  });

  test('keeps an unplayable file out of the history', async () => {
    const { stores } = await startPlayback({}, createProbeOptions({ container: 'wmv' }));

    expect(stores.watchHistory.entries$.get().size).toBe(0);
  });

  test("sizes a rotated or anamorphic picture by the probe's displayed size, not the decoder's", async () => {
    const { playback, player } = await createPlayback({}, createProbeOptions({ width: 360, height: 1280 }));
    player.load.mockResolvedValueOnce(LOAD_RESULT);

    await playback.open(FIRST_VIDEO);

    expect(playback.loader.videoSize$.get()).toEqual({ width: 360, height: 1280 });
  });

  test('ignores the failure of a superseded load', async () => {
    const { playback, player } = await createPlayback();
    const gate = createDeferred();
    player.load.mockReturnValueOnce(gate.promise.then(() => Promise.reject(PLAYBACK_ERROR)));
    void playback.open(FIRST_VIDEO);
    await flushPromises();

    await playback.open(SECOND_VIDEO);
    gate.resolve();
    await flushPromises();

    expect(player.state).toMatchObject({ isPlaying: true, source: { title: 'Second' } });
  });
});

describe('preparing a copy', () => {
  async function startPreparing() {
    const context = await createPlayback();
    const copy = createDeferred();
    const prepare = jest.spyOn(context.services.playableSources, 'prepare');
    prepare.mockReturnValue(copy.promise.then(() => ({ uri: FIRST_VIDEO.uri, audioTracks: [] })));
    void context.playback.open(FIRST_VIDEO);
    await flushPromises();
    return { ...context, copy, options: prepare.mock.calls[0][2] as Required<PrepareOptions> };
  }

  test('reports progress', async () => {
    const { playback, options } = await startPreparing();

    options.onProgress(0.4);

    expect(playback.loader.state$.get()).toEqual({ status: 'preparing', progress: 0.4 });
  });

  test('aborts on close and never loads the copy', async () => {
    const { playback, player, options, copy } = await startPreparing();

    playback.close();
    copy.resolve();
    await flushPromises();

    expect([options.signal.aborted, player.load.mock.calls.length]).toEqual([true, 0]);
  });
});

describe('during playback', () => {
  test.each(['file_not_found', 'permission_denied'] as const)(
    'names %s as the cause of a player error',
    async (errorCode) => {
      const { playback, player, services } = await startPlayback();
      jest.spyOn(services.fileSystem, 'getSizeBytes').mockRejectedValue(new FileError(errorCode, ''));

      player.emit('error', { error: PLAYBACK_ERROR });
      await flushPromises();

      expect(playback.loader.state$.get()).toEqual({ status: 'failed', errorCode });
    },
  );

  test('blames the content when the file is still readable', async () => {
    const { playback, player, services } = await startPlayback();
    services.fileSystem.setFile(FIRST_VIDEO.uri, 'video');

    player.emit('error', { error: PLAYBACK_ERROR });
    await flushPromises();

    expect(playback.loader.state$.get()).toEqual({ status: 'failed', errorCode: 'playback_failure' });
  });

  test('stops when a rescan finds the file deleted', async () => {
    const { playback, services, stores } = await startPlayback();
    await stores.library.refresh();

    services.mediaStore.state.videos = [SECOND_VIDEO];
    await stores.library.refresh();
    await flushPromises();

    expect(playback.loader.state$.get()).toEqual({ status: 'failed', errorCode: 'file_not_found' });
  });

  test('retries from the saved position', async () => {
    const { playback, player } = await startPlayback();
    player.advance(20_000);
    player.emit('error', { error: new FileError('permission_denied', '') });

    await playback.retry();

    expect(player.state).toMatchObject({ isPlaying: true, positionMs: 20_000 });
  });
});
