import { FileError } from '@/lib/errors';
import { createStores, startStores } from '@/stores';
import { createVideo } from '@/test/fakes/data';
import { createFakeServices } from '@/test/fakes/services';
import { flushPromises } from '@/test/support/stores';

import { createPlayback, FIRST_VIDEO, QUEUE, SECOND_VIDEO, startPlayback, THIRD_VIDEO } from './support';

describe('queue', () => {
  test.each([
    [1, 'Third'],
    [-1, 'First'],
  ] as const)('moves by offset=%d to %s', async (offset, title) => {
    const { playback, player } = await createPlayback();
    await playback.open(SECOND_VIDEO, QUEUE);

    await playback.openAdjacent(offset);

    expect(player.state).toMatchObject({ isPlaying: true, source: { title } });
  });

  test('stays on the last video', async () => {
    const { playback, player } = await createPlayback();
    await playback.open(THIRD_VIDEO, QUEUE);

    await playback.openAdjacent(1);

    expect(player.load).toHaveBeenCalledTimes(1);
  });

  test('forgets the list when a video opens without one', async () => {
    const { playback } = await startPlayback();

    await playback.open(SECOND_VIDEO);

    expect(playback.queue.getAdjacentVideo(1)).toBeUndefined();
  });
});

describe('end of a video', () => {
  async function playToEnd(preferences?: Parameters<typeof startPlayback>[0]) {
    const context = await startPlayback(preferences);
    context.stores.watchHistory.savePosition(SECOND_VIDEO.id, 60_000, 600_000);
    context.player.seekTo(599_000);
    context.player.advance(1_000);
    await flushPromises();
    return context;
  }

  test('stays on the ended video with autoplay off', async () => {
    const { playback } = await playToEnd();

    expect([playback.transport.isEnded$.get(), playback.loader.video$.get()?.title]).toEqual([true, 'First']);
  });

  test('plays again from 0', async () => {
    const { playback, player } = await playToEnd();

    playback.transport.play();

    expect(player.state).toMatchObject({ positionMs: 0, isPlaying: true });
  });

  test('autoplays the next video from its saved position without asking', async () => {
    const { player } = await playToEnd({ autoplayNext: true, resumeMode: 'ask' });

    expect(player.state).toMatchObject({ positionMs: 60_000, isPlaying: true, source: { title: 'Second' } });
  });

  test('minimizes to the mini player', async () => {
    const { playback } = await playToEnd();

    playback.minimize();

    expect(playback.presentation$.get()).toBe('mini');
  });
});

describe('presentation', () => {
  test('expands the video in the mini player without loading it again', async () => {
    const { playback, player } = await startPlayback();
    playback.minimize();

    await playback.open({ ...FIRST_VIDEO });

    expect([playback.presentation$.get(), player.load.mock.calls.length]).toEqual(['full', 1]);
  });

  test('closes an open panel when playback fails', async () => {
    const { playback, player } = await startPlayback();
    playback.controls.openPanel('equalizer');

    player.emit('error', { error: new FileError('file_not_found', 'The file was deleted') });

    expect(playback.controls.panel$.get().isOpen).toBe(false);
  });

  test('unloads the source on close', async () => {
    const { playback, player } = await startPlayback();

    playback.close();

    expect(player.state).toMatchObject({ source: null, isPlaying: false });
  });
});

describe('background', () => {
  test.each([true, false])('with backgroundAudio=%s leaves isPlaying the same', async (backgroundAudio) => {
    const { player, services } = await startPlayback({ backgroundAudio });

    services.lifecycle.setForeground(false);

    expect(player.state).toMatchObject({
      isPlaying: backgroundAudio,
      isBackgroundPlaybackEnabled: backgroundAudio,
    });
  });

  test('gives the lock screen a title and artwork', async () => {
    const { player } = await startPlayback({ backgroundAudio: true });

    expect(player.state.source).toMatchObject({
      title: 'First',
      artworkUri: expect.stringMatching(/\.jpg$/),
    });
  });

  test('does not start a video that finishes loading after the user left', async () => {
    const { playback, player, services } = await createPlayback();

    const opening = playback.open(FIRST_VIDEO);
    services.lifecycle.setForeground(false);
    await opening;

    expect(player.state.isPlaying).toBe(false);
  });
});

describe('picture-in-picture with background audio off', () => {
  async function startPictureInPicture() {
    const context = await startPlayback();
    await context.playback.startPictureInPicture();
    context.services.lifecycle.setForeground(false);
    return context;
  }

  test('keeps playing', async () => {
    const { player } = await startPictureInPicture();

    expect(player.state.isPlaying).toBe(true);
  });

  test('stays paused after the window is dismissed', async () => {
    const { player, services } = await startPictureInPicture();

    player.emit('pictureInPictureChange', { isActive: false });
    player.advance(10_000);
    services.lifecycle.setForeground(true);

    expect(player.state).toMatchObject({ isPlaying: false, positionMs: 0 });
  });

  test('plays on after the window is expanded', async () => {
    const { player, services } = await startPictureInPicture();

    player.emit('pictureInPictureChange', { isActive: false });
    services.lifecycle.setForeground(true);

    expect(player.state.isPlaying).toBe(true);
  });

  test('reports a refusal by the system', async () => {
    const { playback, player, stores } = await startPlayback();
    jest.spyOn(player, 'startPictureInPicture').mockRejectedValue(new Error('Not allowed'));

    await playback.startPictureInPicture();

    expect(stores.notifications.current$.get()?.text).toMatch(/^Picture-in-picture couldn't start/);
  });
});

describe('open with Offcut', () => {
  test('plays a file from outside the library', async () => {
    const { playback, player, services } = await createPlayback();
    services.mediaStore.state.externalVideos = [
      createVideo({ title: 'Attachment', uri: 'content://mail/1' }),
    ];

    services.lifecycle.openFile('content://mail/1');
    await flushPromises();

    expect(player.state).toMatchObject({ isPlaying: true, source: { uri: 'content://mail/1' } });
    expect(playback.presentation$.get()).toBe('full');
  });

  test('unlocks the controls of the video that it replaces', async () => {
    const { playback, services } = await startPlayback();
    playback.controls.setLocked(true);

    services.lifecycle.openFile(SECOND_VIDEO.uri);
    await flushPromises();

    expect(playback.controls.isLocked$.get()).toBe(false);
  });

  test('plays the file that launched the app once stored data has loaded', async () => {
    const services = createFakeServices({ videos: [FIRST_VIDEO] });
    services.lifecycle.addOpenFileListener = (listener) => {
      listener(FIRST_VIDEO.uri);
      return () => {};
    };
    const stores = createStores(services);
    await flushPromises();

    await startStores(stores);
    await flushPromises();

    expect([...stores.watchHistory.entries$.get().keys()]).toEqual(['id:First']);
  });

  test('says so when the file cannot be read', async () => {
    const { services, stores } = await createPlayback();

    services.lifecycle.openFile('content://mail/2');
    await flushPromises();

    expect(stores.notifications.current$.get()?.text).toMatch(/^This file is gone/);
  });
});

describe('brightness', () => {
  async function dimScreen() {
    const context = await startPlayback();
    await context.playback.gestures.startLevelDrag('brightness');
    context.playback.gestures.updateLevelDrag(-0.3);
    context.playback.gestures.endGesture();
    return context;
  }

  test.each(['minimize', 'close'] as const)('is restored on %s', async (action) => {
    const { playback, services } = await dimScreen();

    playback[action]();

    expect(services.brightness.state.level).toBe(0.5);
  });

  test('is restored while the app is in the background only', async () => {
    const { services } = await dimScreen();

    const levels = [false, true].map((isForeground) => {
      services.lifecycle.setForeground(isForeground);
      return services.brightness.state.level;
    });

    expect(levels).toEqual([0.5, 0.2]);
  });
});
