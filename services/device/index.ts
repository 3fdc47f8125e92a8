import AsyncStorage from '@react-native-async-storage/async-storage';

import { OffcutMedia } from '@/modules/offcut-media';
import type { Services } from '@/services';
import { createExporter } from '@/services/createExporter';
import { createPlayableSources } from '@/services/createPlayableSources';

import { audioDecoder } from './audioDecoder';
import { createDeviceAudioOutput } from './audioOutput';
import { createBackgroundTask } from './backgroundTask';
import { createBrightness } from './brightness';
import { createDisplay } from './display';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { createMediaStore } from './library/mediaStore';
import { createLifecycle } from './lifecycle';
import { videoPlayerService } from './player/videoPlayerService';
import { sharing } from './sharing';
import { thumbnails } from './thumbnails';
import { transcoder } from './transcoder';

const playableSources = createPlayableSources({ fileSystem, capabilities: videoPlayerService.capabilities });

export const deviceServices: Services = {
  audioDecoder,
  audioOutput: createDeviceAudioOutput(),
  backgroundTask: createBackgroundTask(),
  brightness: createBrightness(),
  clock: { getTimeMs: () => Date.now() },
  display: createDisplay(),
  exporter: createExporter({ fileSystem, transcoder, audioDecoder, playableSources }),
  fileSystem,
  haptics,
  lifecycle: createLifecycle(),
  mediaStore: createMediaStore(),
  playableSources,
  sharing,
  storage: AsyncStorage,
  systemVolume: {
    getLevel: () => OffcutMedia.getSystemVolume(),
    setLevel: (level) => OffcutMedia.setSystemVolume(level),
  },
  thumbnails,
  videoPlayer: videoPlayerService,
};
