/** Replaces the phone's libraries. Import it before anything from services/device. */
import { EventEmitter } from 'node:events';
import { mkdirSync, rmSync } from 'node:fs';
import { open, stat } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import type { VideoDetails } from '@/modules/offcut-media/types';

import { disk, expoFileSystem, reactNativeFs } from './fileLibraries';

export function createEventTarget() {
  const emitter = new EventEmitter();
  const addListener = (name: string, listener: (payload: never) => void) => {
    emitter.on(name, listener as () => void);
    return { remove: () => emitter.off(name, listener as () => void) };
  };
  return { emitter, addListener, addEventListener: addListener };
}

export const createNativeError = (code: string) => Object.assign(new Error(`native ${code}`), { code });
export const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

const createMocks = <Name extends string>(...names: Name[]) =>
  Object.fromEntries(names.map((name) => [name, jest.fn()])) as Record<Name, jest.Mock>;

const nativeFunctions = createMocks(
  ...(['queryVideos', 'getVideoDetails', 'resolveOfflineUri', 'getSizeBytes', 'readRange'] as const),
  ...([
    'createThumbnail',
    'shareFile',
    'getDecodableMimeTypes',
    'configurePlayer',
    'getPlayWhenReady',
  ] as const),
  ...(['selectAudioTrack', 'selectSubtitleTrack', 'setPlayerColorMatrix', 'measureLevels'] as const),
  ...(['openPcmStream', 'readPcmStream', 'closePcmStream', 'transcode', 'cancelTranscode'] as const),
  ...(['updateBackgroundTask', 'stopBackgroundTask'] as const),
);
export const nativeModule = { ...nativeFunctions, ...createEventTarget() };

export const reactNative = {
  Platform: { OS: 'android', Version: 35 },
  AppState: { currentState: 'active', ...createEventTarget() },
  Linking: { getInitialURL: jest.fn(), ...createEventTarget() },
  View: 'View',
  StyleSheet: { create: (styles: object) => styles },
  Dimensions: { get: jest.fn() },
  PermissionsAndroid: { request: jest.fn(), PERMISSIONS: { POST_NOTIFICATIONS: 'POST_NOTIFICATIONS' } },
};

export const mediaLibrary = {
  ...createMocks('getPermissionsAsync', 'requestPermissionsAsync', 'presentPermissionsPicker', 'addListener'),
  Album: createMocks('get', 'create'),
  Asset: createMocks('create'),
};
export const documentPicker = createMocks('getDocumentAsync');

jest.doMock('expo', () => ({
  requireNativeModule: () => nativeModule,
  requireNativeView: () => 'ColorMatrixView',
}));
jest.doMock('react-native', () => reactNative);
jest.doMock('expo-media-library', () => mediaLibrary);
jest.doMock('expo-document-picker', () => documentPicker);
jest.doMock('expo-file-system', () => expoFileSystem);
jest.doMock('@dr.pogodin/react-native-fs', () => reactNativeFs);

export function setPlatform(os: 'android' | 'ios', apiLevel = 35) {
  Object.assign(reactNative.Platform, { OS: os, Version: apiLevel });
}

export function createDetails(overrides: Partial<VideoDetails> = {}): VideoDetails {
  return {
    uri: 'content://media/external/video/media/1',
    fileName: 'Beach.mp4',
    mimeType: 'video/mp4',
    sizeBytes: 1000,
    durationMs: 60_000,
    width: 1920,
    height: 1080,
    modifiedAtMs: 1_700_000_000_000,
    isCloudOnly: false,
    folders: [{ id: 'camera', name: 'Camera', path: 'DCIM/Camera' }],
    ...overrides,
  };
}

async function readRange(uri: string, offsetBytes: number, lengthBytes: number) {
  const handle = await open(fileURLToPath(uri));
  const { buffer, bytesRead } = await handle.read(new Uint8Array(lengthBytes), 0, lengthBytes, offsetBytes);
  await handle.close();
  return buffer.slice(0, bytesRead);
}

beforeEach(() => {
  jest.resetAllMocks();
  setPlatform('android');
  for (const target of [nativeModule, reactNative.AppState, reactNative.Linking]) {
    target.emitter.removeAllListeners();
  }
  for (const mock of Object.values(nativeFunctions)) mock.mockResolvedValue(undefined);
  nativeModule.queryVideos.mockResolvedValue([]);
  nativeModule.resolveOfflineUri.mockImplementation(async (uri) => uri);
  nativeModule.getSizeBytes.mockImplementation(async (uri) => (await stat(fileURLToPath(uri))).size);
  nativeModule.readRange.mockImplementation(readRange);

  disk.freeBytes = 10_000_000_000;
  disk.containerName = 'container';
  rmSync(disk.rootDirectory, { recursive: true });
  mkdirSync(fileURLToPath(expoFileSystem.Paths.document.uri), { recursive: true });
});

afterAll(() => rmSync(disk.rootDirectory, { recursive: true }));
