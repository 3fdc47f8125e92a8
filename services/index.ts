import type { AudioDecoder } from './audioDecoder';
import type { AudioOutput } from './audioOutput';
import type { BackgroundTask, Exporter } from './exporter';
import type { FileSystemService } from './fileSystem';
import type { MediaStore } from './mediaStore';
import type { PlayableSources } from './playableSources';
import type {
  AppLifecycle,
  Brightness,
  Clock,
  Display,
  Haptics,
  KeyValueStorage,
  Sharing,
  SystemVolume,
} from './system';
import type { ThumbnailService } from './thumbnails';
import type { VideoPlayerService } from './videoPlayer';

/** Every device capability that the app uses. An entry point hands one implementation to `App`. */
export interface Services {
  audioDecoder: AudioDecoder;
  audioOutput: AudioOutput;
  backgroundTask: BackgroundTask;
  brightness: Brightness;
  clock: Clock;
  display: Display;
  exporter: Exporter;
  fileSystem: FileSystemService;
  haptics: Haptics;
  lifecycle: AppLifecycle;
  mediaStore: MediaStore;
  playableSources: PlayableSources;
  sharing: Sharing;
  storage: KeyValueStorage;
  systemVolume: SystemVolume;
  thumbnails: ThumbnailService;
  videoPlayer: VideoPlayerService;
}
