import { Platform } from 'react-native';

import type { AudioCodec, Container, DecoderCapabilities, VideoCodec } from '@/lib/media/types';
import { OffcutMedia } from '@/modules/offcut-media';

const IOS_CONTAINERS: Container[] = ['mp4', 'mov', '3gp'];
const ANDROID_CONTAINERS: Container[] = [...IOS_CONTAINERS, 'mkv', 'webm', 'ts', 'ps', 'avi', 'flv'];

const VIDEO_CODECS_BY_MIME_TYPE: Record<string, VideoCodec> = {
  'video/avc': 'h264',
  'video/hevc': 'hevc',
  'video/av01': 'av1',
  'video/x-vnd.on2.vp8': 'vp8',
  'video/x-vnd.on2.vp9': 'vp9',
  'video/mp4v-es': 'mpeg4',
  'video/mpeg2': 'mpeg2',
  'video/3gpp': 'h263',
  'video/prores': 'prores',
  'video/mjpeg': 'mjpeg',
};

const AUDIO_CODECS_BY_MIME_TYPE: Record<string, AudioCodec> = {
  'audio/mp4a-latm': 'aac',
  'audio/mpeg': 'mp3',
  'audio/mpeg-l2': 'mp2',
  'audio/opus': 'opus',
  'audio/vorbis': 'vorbis',
  'audio/flac': 'flac',
  'audio/alac': 'alac',
  'audio/ac3': 'ac3',
  'audio/eac3': 'eac3',
  'audio/vnd.dts': 'dts',
  'audio/true-hd': 'truehd',
  'audio/3gpp': 'amr',
  'audio/raw': 'pcm',
};

export function getDecoderCapabilities(): DecoderCapabilities {
  const mimeTypes = new Set(OffcutMedia.getDecodableMimeTypes().map((mimeType) => mimeType.toLowerCase()));
  const selectCodecs = <Codec>(codecsByMimeType: Record<string, Codec>): Codec[] =>
    Object.entries(codecsByMimeType).flatMap(([mimeType, codec]) => (mimeTypes.has(mimeType) ? [codec] : []));
  return {
    containers: Platform.OS === 'ios' ? IOS_CONTAINERS : ANDROID_CONTAINERS,
    videoCodecs: selectCodecs(VIDEO_CODECS_BY_MIME_TYPE),
    audioCodecs: selectCodecs(AUDIO_CODECS_BY_MIME_TYPE),
  };
}
