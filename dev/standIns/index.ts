import { CAPABILITIES_BY_PLATFORM } from '@/dev/capabilities';
import type { Services } from '@/services';
import { createExporter } from '@/services/createExporter';
import { createPlayableSources } from '@/services/createPlayableSources';

import { createWebAudioOutput } from './audioOutput';
import { createAudioDecoder, createThumbnailService, createTranscoder } from './codecs';
import { createFileSystem } from './fileSystem';
import { createMediaStore } from './mediaStore';
import type { Scenario } from './scenario';
import { createBrightness, createLifecycle, createStorage, display, sharing } from './system';
import { createSystemVolume, createVolumeNode } from './systemVolume';
import { createBrowserPlayer } from './videoPlayer';
import { VideoView } from './VideoView';

export function createPreviewServices(scenario: Scenario): Services {
  const capabilities = CAPABILITIES_BY_PLATFORM[scenario.os];
  const fileSystem = createFileSystem(scenario);
  const audioDecoder = createAudioDecoder(scenario, capabilities);
  const playableSources = createPlayableSources({ fileSystem, capabilities });
  const transcoder = createTranscoder(scenario, capabilities);
  const systemVolume = createSystemVolume();

  return {
    audioDecoder,
    audioOutput: createWebAudioOutput((context) => createVolumeNode(context, systemVolume)),
    // A page keeps running in the background, and has no vibration motor.
    backgroundTask: { update() {}, stop() {} },
    haptics: { trigger() {} },
    brightness: createBrightness(),
    clock: { getTimeMs: Date.now },
    display,
    exporter: createExporter({ fileSystem, transcoder, audioDecoder, playableSources }),
    fileSystem,
    lifecycle: createLifecycle(scenario),
    mediaStore: createMediaStore(scenario, fileSystem),
    playableSources,
    sharing,
    storage: createStorage(scenario),
    systemVolume,
    thumbnails: createThumbnailService(capabilities),
    videoPlayer: {
      capabilities,
      supportsPictureInPicture: document.pictureInPictureEnabled === true,
      createPlayer: () => createBrowserPlayer(capabilities, systemVolume),
      VideoView,
    },
  };
}
