/** Replaces expo-video with a player that has the behaviour read in its source. */
import { createEventTarget, flushPromises, nativeModule, reactNative } from './phone';

import type { VideoPlayer } from '@/services/videoPlayer';

export const SOURCE = { uri: 'file:///film.mp4', title: 'Film' };

function createExpoPlayer() {
  let playbackRate = 1;
  const player = {
    ...createEventTarget(),
    playWhenReady: false,
    /** A seek takes effect only when a test copies `seekSeconds` here. */
    reportedSeconds: 0,
    seekSeconds: 0,
    seekTolerance: {},
    timeUpdateEventInterval: 0,
    keepScreenOnWhilePlaying: true,
    showNowPlayingNotification: false,
    get currentTime() {
      return player.reportedSeconds;
    },
    set currentTime(seconds: number) {
      player.seekSeconds = seconds;
    },
    get playbackRate() {
      return playbackRate;
    },
    set playbackRate(rate: number) {
      playbackRate = rate;
      if (reactNative.Platform.OS === 'ios') player.playWhenReady = true;
    },
    play() {
      player.playWhenReady = true;
    },
    pause() {
      player.playWhenReady = false;
    },
    replaceAsync: jest.fn(async () => undefined),
    release: jest.fn(),
  };
  return player;
}

/** The most recently created native player. */
export const expoVideo = { player: createExpoPlayer() };

jest.doMock('expo-video', () => ({
  VideoView: 'VideoView',
  createVideoPlayer: () => (expoVideo.player = createExpoPlayer()),
}));

beforeEach(() => {
  nativeModule.getPlayWhenReady.mockImplementation(async (player) => player.playWhenReady);
  nativeModule.getSizeBytes.mockResolvedValue(1000);
});

export async function emitNativeEvent(name: string, payload?: object) {
  await flushPromises();
  expoVideo.player.emitter.emit(name, payload);
  await flushPromises();
}

export function emitSourceLoad(overrides: object = {}) {
  return emitNativeEvent('sourceLoad', {
    videoSource: { uri: SOURCE.uri },
    duration: 60,
    availableVideoTracks: [{ size: { width: 1920, height: 1080 }, isSupported: true }],
    ...overrides,
  });
}

export async function loadSource(player: VideoPlayer, overrides: object = {}) {
  const result = player.load(SOURCE);
  await emitSourceLoad(overrides);
  return result;
}
