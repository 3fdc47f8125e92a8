import { emitSourceLoad, expoVideo, SOURCE } from './support/expoVideo';

import { createDetails, mediaLibrary, nativeModule, reactNative, setPlatform } from './support/phone';

const mockCreateStorage = () => {
  const valuesByKey = new Map<string, string>();
  return {
    getAllKeys: async () => [...valuesByKey.keys()],
    multiGet: async (keys: string[]) => keys.map((key) => [key, valuesByKey.get(key) ?? null]),
    multiSet: async (entries: string[][]) => entries.forEach(([key, value]) => valuesByKey.set(key, value)),
    multiRemove: async (keys: string[]) => keys.forEach((key) => valuesByKey.delete(key)),
  };
};

jest.mock('@react-native-async-storage/async-storage', () => mockCreateStorage());
jest.mock('expo-brightness', () => ({}));
jest.mock('expo-haptics', () => ({ AndroidHaptics: {} }));
jest.mock('expo-navigation-bar', () => ({}));
jest.mock('expo-screen-orientation', () => ({}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: async () => true }));
jest.mock('expo-system-ui', () => ({}));
jest.mock('react-native-audio-api', () => ({ AudioManager: { disableSessionManagement: () => undefined } }));

// Mediabunny reports an error when it is evaluated twice, so every launch shares one copy.
const mediabunny = jest.requireActual('mediabunny');
jest.doMock('mediabunny', () => mediabunny);

/** Evaluates the modules again, because they read the platform and call native code at import time. */
async function launchApp() {
  jest.resetModules();
  const { deviceServices } = await import('@/services/device');
  const { createStores, startStores } = await import('@/stores');
  const stores = createStores(deviceServices);
  await startStores(stores);
  return { services: deviceServices, stores };
}

async function playFirstVideo() {
  const { stores } = await launchApp();
  const opening = stores.playback.open(stores.library.snapshot$.get().videos[0]);
  await emitSourceLoad();
  await opening;
  return stores;
}

describe.each([
  ['android', 'content://media/external/video/media/1'],
  ['ios', 'ph://1'],
] as const)('the stores on the device services of %s', (os, uri) => {
  beforeEach(() => {
    setPlatform(os);
    reactNative.Linking.getInitialURL.mockResolvedValue(null);
    mediaLibrary.getPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges: 'all' });
    nativeModule.getDecodableMimeTypes.mockReturnValue(['video/avc', 'audio/mp4a-latm']);
    nativeModule.queryVideos.mockResolvedValue([createDetails({ uri })]);
    nativeModule.resolveOfflineUri.mockResolvedValue(SOURCE.uri);
    // The probe rejects these bytes, which leaves the file to the player.
    nativeModule.readRange.mockImplementation(async (_uri, _offset, length) => new Uint8Array(length));
  });

  test("read the phone's decoders", async () => {
    expect((await launchApp()).services.videoPlayer.capabilities).toMatchObject({
      videoCodecs: ['h264'],
      audioCodecs: ['aac'],
    });
  });

  test('list the videos at launch', async () => {
    const { stores } = await launchApp();

    expect(stores.library.snapshot$.get().videos).toMatchObject([{ id: uri, sizeBytes: 1000 }]);
  });

  test('play a listed video', async () => {
    const { playback } = await playFirstVideo();

    expect([playback.loader.state$.get().status, expoVideo.player.playWhenReady]).toEqual(['ready', true]);
  });

  test('seek the native player', async () => {
    (await playFirstVideo()).playback.transport.seekTo(12_500);

    expect(expoVideo.player.seekSeconds).toBe(12.5);
  });

  test('release the source when the player closes', async () => {
    (await playFirstVideo()).playback.close();

    expect(expoVideo.player.replaceAsync).toHaveBeenLastCalledWith(null);
  });
});
