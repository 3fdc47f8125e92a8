import type { DecoderCapabilities } from '@/lib/media/types';

/** What typical phones decode. The stand-ins refuse the rest, although ffmpeg could read it. */
export const CAPABILITIES_BY_PLATFORM: Record<'android' | 'ios', DecoderCapabilities> = {
  android: {
    containers: ['mp4', 'mov', '3gp', 'mkv', 'webm', 'ts', 'ps', 'avi', 'flv'],
    videoCodecs: ['h264', 'hevc', 'av1', 'vp8', 'vp9', 'mpeg4', 'mpeg2', 'h263'],
    audioCodecs: ['aac', 'mp3', 'mp2', 'opus', 'vorbis', 'flac', 'ac3', 'eac3', 'amr', 'pcm'],
  },
  ios: {
    containers: ['mp4', 'mov', '3gp'],
    videoCodecs: ['h264', 'hevc', 'mpeg4', 'h263', 'prores', 'mjpeg'],
    audioCodecs: ['aac', 'mp3', 'opus', 'flac', 'alac', 'ac3', 'eac3', 'pcm'],
  },
};
