import { emitNativeEvent, emitSourceLoad, expoVideo, loadSource, SOURCE } from './support/expoVideo';

import type { VideoView } from 'expo-video';

import { getDecoderCapabilities } from '@/services/device/player/capabilities';
import { createPlayer } from '@/services/device/player/createPlayer';
import { getViewBinding } from '@/services/device/player/viewBinding';
import type { VideoPlayer, VideoPlayerEvents } from '@/services/videoPlayer';

import { createNativeError, flushPromises, nativeModule, reactNative, setPlatform } from './support/phone';

async function createLoadedPlayer() {
  const player = createPlayer('main');
  await loadSource(player);
  return player;
}

function recordEvents<Name extends keyof VideoPlayerEvents>(player: VideoPlayer, name: Name) {
  const payloads: VideoPlayerEvents[Name][] = [];
  player.addListener(name, (payload) => payloads.push(payload));
  return payloads;
}

function mountView(player: VideoPlayer, startPictureInPicture = jest.fn()) {
  getViewBinding(player).setView({ startPictureInPicture } as unknown as VideoView);
}

describe.each(['android', 'ios'] as const)('on %s', (os) => {
  beforeEach(() => setPlatform(os));

  test('overrides the defaults for pitch and audio mixing', () => {
    createPlayer('main');

    expect(expoVideo.player).toMatchObject({ preservesPitch: true, audioMixingMode: 'doNotMix' });
  });

  test('load resolves with the duration and the frame size', async () => {
    expect(await loadSource(createPlayer('main'))).toEqual({
      durationMs: 60_000,
      width: 1920,
      height: 1080,
      isVideoSupported: true,
    });
  });

  test('setSpeed does not start a paused player', async () => {
    (await createLoadedPlayer()).setSpeed(2);

    expect(expoVideo.player.playWhenReady).toBe(false);
  });

  test('a speed set while paused applies when the lock screen resumes', async () => {
    (await createLoadedPlayer()).setSpeed(2);

    expoVideo.player.play();
    await emitNativeEvent('playingChange', { isPlaying: true });

    expect(expoVideo.player.playbackRate).toBe(2);
  });

  test('buffering is not reported as a pause', async () => {
    const player = await createLoadedPlayer();
    const changes = recordEvents(player, 'playingChange');

    player.play();
    await emitNativeEvent('playingChange', { isPlaying: false });

    expect(changes).toEqual([{ isPlaying: true }]);
  });

  test('a pause from the lock screen is reported', async () => {
    const player = await createLoadedPlayer();
    player.play();
    const changes = recordEvents(player, 'playingChange');

    expoVideo.player.pause();
    await emitNativeEvent('playingChange', { isPlaying: false });

    expect(changes).toEqual([{ isPlaying: false }]);
  });

  test('the time update interval is in wall-clock time', async () => {
    const player = await createLoadedPlayer();

    player.setTimeUpdateIntervalMs(100);
    player.play();
    player.setSpeed(4);

    expect(expoVideo.player.timeUpdateEventInterval).toBe(os === 'ios' ? 0.4 : 0.1);
  });
});

describe('load', () => {
  test('plays the offline URI and not the Photos one', async () => {
    nativeModule.resolveOfflineUri.mockResolvedValue(SOURCE.uri);

    void createPlayer('main').load({ uri: 'ph://1', title: 'Film', artworkUri: 'file:///a.jpg' });
    await emitSourceLoad();

    expect(expoVideo.player.replaceAsync).toHaveBeenCalledWith({
      uri: 'file:///film.mp4',
      metadata: { title: 'Film', artwork: 'file:///a.jpg' },
    });
  });

  test('rejects with cloud_only for a video in iCloud', async () => {
    nativeModule.resolveOfflineUri.mockRejectedValue(createNativeError('cloud_only'));

    await expect(createPlayer('main').load(SOURCE)).rejects.toMatchObject({ code: 'cloud_only' });
  });

  test('rejects with playback_failure for a readable file that the player refuses', async () => {
    const failure = createPlayer('main')
      .load(SOURCE)
      .catch((error) => error);

    await emitNativeEvent('statusChange', { status: 'error', error: { message: 'Source error' } });

    expect((await failure).code).toBe('playback_failure');
  });

  test('reports a video track that the decoder rejects', async () => {
    const availableVideoTracks = [{ size: { width: 8, height: 8 }, isSupported: false }];

    expect((await loadSource(createPlayer('main'), { availableVideoTracks })).isVideoSupported).toBe(false);
  });

  test("gives 0 for Media3's unset duration", async () => {
    expect((await loadSource(createPlayer('main'), { duration: -9.2e15 })).durationMs).toBe(0);
  });

  test("settles when superseded, and the later load ignores the earlier source's event", async () => {
    const player = createPlayer('main');
    const firstLoad = player.load({ uri: 'file:///first.mp4', title: 'First' });
    await flushPromises();

    const secondLoad = player.load(SOURCE);
    await emitSourceLoad({ videoSource: { uri: 'file:///first.mp4' }, duration: 5 });
    await emitSourceLoad();

    expect([(await firstLoad).durationMs, (await secondLoad).durationMs]).toEqual([0, 60_000]);
  });
});

describe('position', () => {
  test('is the target until the native seek completes', async () => {
    const player = await createLoadedPlayer();
    expoVideo.player.reportedSeconds = 20;

    player.seekTo(10_000);

    expect(player.getPositionMs()).toBe(10_000);
  });

  test('follows the native clock after the seek completes', async () => {
    const player = await createLoadedPlayer();
    player.play();
    player.seekTo(10_000);

    jest.spyOn(Date, 'now').mockReturnValueOnce(Date.now() + 500);
    expoVideo.player.reportedSeconds = 10.4;

    expect(player.getPositionMs()).toBe(10_400);
    jest.mocked(Date.now).mockRestore();
  });

  test('a time update queued before a seek carries the target', async () => {
    const player = await createLoadedPlayer();
    const updates = recordEvents(player, 'timeUpdate');

    player.seekTo(10_000);
    await emitNativeEvent('timeUpdate', { currentTime: 20 });

    expect(updates).toEqual([{ positionMs: 10_000 }]);
  });

  test('a seek is clamped to the duration', async () => {
    const player = await createLoadedPlayer();
    const seeks = recordEvents(player, 'seek');

    player.seekTo(70_000);

    expect(seeks).toEqual([{ positionMs: 60_000 }]);
  });

  test('the seek after a drag is exact again', async () => {
    const player = await createLoadedPlayer();

    player.seekTo(1000, { isScrubbing: true });
    player.seekTo(1000);

    expect(expoVideo.player.seekTolerance).toEqual({ toleranceBefore: 0, toleranceAfter: 0 });
  });
});

describe('end and failure', () => {
  test('the player is paused at the end and lets the screen sleep', async () => {
    (await createLoadedPlayer()).play();

    await emitNativeEvent('playToEnd');

    expect(expoVideo.player).toMatchObject({ playWhenReady: false, keepScreenOnWhilePlaying: false });
  });

  test("Android's end event for an unloaded player is ignored", async () => {
    const player = await createLoadedPlayer();
    const ends = recordEvents(player, 'ended');

    await player.unload();
    await emitNativeEvent('playToEnd');

    expect(ends).toEqual([]);
  });

  test('a file deleted during playback gives file_not_found', async () => {
    const errors = recordEvents(await createLoadedPlayer(), 'error');
    nativeModule.getSizeBytes.mockRejectedValue(createNativeError('file_not_found'));

    await emitNativeEvent('statusChange', { status: 'error', error: { message: 'Source error' } });

    expect(errors.map(({ error }) => error.code)).toEqual(['file_not_found']);
  });
});

describe('view', () => {
  test('the native player is released only after its view unmounts', async () => {
    const player = await createLoadedPlayer();
    mountView(player);

    player.release();
    expect(expoVideo.player.release).toHaveBeenCalledTimes(0);

    getViewBinding(player).setView(null);
    expect(expoVideo.player.release).toHaveBeenCalledTimes(1);
  });

  test('on iOS, the colour matrix applies again to a new source', async () => {
    setPlatform('ios');
    const player = createPlayer('editor');
    getViewBinding(player).setColorMatrix([1, 2]);
    nativeModule.setPlayerColorMatrix.mockClear();

    await loadSource(player);

    expect(nativeModule.setPlayerColorMatrix.mock.calls).toEqual([[expoVideo.player, [1, 2]]]);
  });

  test('on Android, picture-in-picture is reported at once and withdrawn when it is refused', async () => {
    const player = await createLoadedPlayer();
    const changes = recordEvents(player, 'pictureInPictureChange');
    mountView(player, jest.fn().mockRejectedValue(new Error('unsupported')));

    await expect(player.startPictureInPicture()).rejects.toMatchObject({ code: 'playback_failure' });

    expect(changes).toEqual([{ isActive: true }, { isActive: false }]);
  });
});

describe('picture-in-picture on Android', () => {
  async function requestPictureInPicture() {
    const player = await createLoadedPlayer();
    const changes = recordEvents(player, 'pictureInPictureChange');
    mountView(player, jest.fn().mockResolvedValue(undefined));
    jest.useFakeTimers();
    return { changes, request: player.startPictureInPicture() };
  }

  afterEach(() => jest.useRealTimers());

  test('stays active once the app has moved to the background', async () => {
    const { changes, request } = await requestPictureInPicture();

    reactNative.AppState.emitter.emit('change', 'background');
    jest.advanceTimersByTime(2000);
    await request;

    expect(changes).toEqual([{ isActive: true }]);
  });

  test('is withdrawn when the system ignores the request', async () => {
    const { changes, request } = await requestPictureInPicture();

    jest.advanceTimersByTime(2000);

    await expect(request).rejects.toMatchObject({ code: 'playback_failure' });
    expect(changes).toEqual([{ isActive: true }, { isActive: false }]);
  });
});

describe('lock-screen controls', () => {
  async function createBackgroundPlayer() {
    const player = createPlayer('main');
    player.setBackgroundPlayback(true);
    await loadSource(player);
    return player;
  }

  test('are not shown before a video has loaded', () => {
    createPlayer('main').setBackgroundPlayback(true);

    expect(expoVideo.player).toMatchObject({
      staysActiveInBackground: true,
      showNowPlayingNotification: false,
    });
  });

  test('stay while the next video loads', async () => {
    void (await createBackgroundPlayer()).load(SOURCE);
    await flushPromises();

    expect(expoVideo.player.showNowPlayingNotification).toBe(true);
  });

  test('are removed when the video is unloaded', async () => {
    await (await createBackgroundPlayer()).unload();

    expect(expoVideo.player.showNowPlayingNotification).toBe(false);
  });

  test('are removed when background playback is turned off', async () => {
    (await createBackgroundPlayer()).setBackgroundPlayback(false);

    expect(expoVideo.player.showNowPlayingNotification).toBe(false);
  });
});

test('capabilities come from the platform and its decoders', () => {
  setPlatform('ios');
  nativeModule.getDecodableMimeTypes.mockReturnValue(['video/avc', 'audio/mpeg-L2', 'audio/gsm']);

  expect(getDecoderCapabilities()).toEqual({
    containers: ['mp4', 'mov', '3gp'],
    videoCodecs: ['h264'],
    audioCodecs: ['mp2'],
  });
});
