import type { DecoderCapabilities } from '@/lib/media/types';
import type { Services } from '@/services';
import { createPlayableSources } from '@/services/createPlayableSources';
import type { ThumbnailRequest } from '@/services/thumbnails';

import { createFakeAudioDecoder, createFakeAudioOutput } from './audio';
import { createFakeExporter } from './exporter';
import { createFakeFileSystem } from './fileSystem';
import { createFakeMediaStore, type FakeMediaStoreOptions } from './mediaStore';
import { createFakeClock, createFakeLevel, createFakeLifecycle, createFakeStorage } from './system';
import { ANDROID_CAPABILITIES, createFakeVideoPlayerService } from './videoPlayer';

const THUMBNAIL_SIZE_BYTES = 12_000;

export interface FakeServicesOptions extends FakeMediaStoreOptions {
  capabilities?: DecoderCapabilities;
}

/** In-memory services. By default access is granted and the library holds `createVideo()`. */
export function createFakeServices(options: FakeServicesOptions = {}) {
  const { capabilities = ANDROID_CAPABILITIES } = options;
  const clock = createFakeClock();
  const fileSystem = createFakeFileSystem();
  const mediaStore = createFakeMediaStore(options, fileSystem);

  function describeSource(uri: string) {
    const { durationMs, width, height } = mediaStore.findVideo(uri);
    return { durationMs, width, height, isVideoSupported: true };
  }

  return {
    audioDecoder: createFakeAudioDecoder(),
    audioOutput: createFakeAudioOutput(),
    backgroundTask: { update: jest.fn(), stop: jest.fn() },
    brightness: createFakeLevel(0.5),
    clock,
    display: {
      setOrientationLock: jest.fn(),
      setImmersive: jest.fn(),
      setBackgroundColor: jest.fn(),
      hideSplashScreen: jest.fn(),
    },
    exporter: createFakeExporter(fileSystem),
    fileSystem,
    haptics: { trigger: jest.fn() },
    lifecycle: createFakeLifecycle(),
    mediaStore,
    playableSources: createPlayableSources({ fileSystem, capabilities }),
    sharing: { shareVideo: jest.fn(async () => {}) },
    storage: createFakeStorage(),
    systemVolume: createFakeLevel(0.5),
    thumbnails: {
      createThumbnail: jest.fn(async ({ outputUri }: ThumbnailRequest) =>
        fileSystem.setFile(outputUri, new Uint8Array(THUMBNAIL_SIZE_BYTES)),
      ),
    },
    videoPlayer: createFakeVideoPlayerService(clock, capabilities, describeSource),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
