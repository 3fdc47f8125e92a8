import { isPictureInPictureSupported } from 'expo-video';

import type { VideoPlayerService } from '@/services/videoPlayer';

import { getDecoderCapabilities } from './capabilities';
import { createPlayer } from './createPlayer';
import { DeviceVideoView } from './DeviceVideoView';

export const videoPlayerService: VideoPlayerService = {
  capabilities: getDecoderCapabilities(),
  /** A getter, because Android answers through the activity, which may not exist yet at import time. */
  get supportsPictureInPicture() {
    return isPictureInPictureSupported();
  },
  createPlayer,
  VideoView: DeviceVideoView,
};
