import type { VideoItem } from '@/lib/library/types';
import type { AudioTrackInfo, MediaInfo, SubtitleTrackInfo } from '@/lib/media/types';

/** The fake clock's start: noon on 15 March 2027, local time. */
export const START_TIME_MS = new Date(2027, 2, 15, 12).getTime();

/** A 10-minute 1080p MP4 in Camera, whose identifier and URI derive from its title. */
export function createVideo(overrides: Partial<VideoItem> = {}): VideoItem {
  const title = overrides.title ?? 'Canyon road';
  return {
    id: `id:${title}`,
    uri: `file:///videos/${title}.mp4`,
    title,
    fileName: `${title}.mp4`,
    folderId: 'Camera',
    sizeBytes: 900_000_000,
    durationMs: 600_000,
    width: 1920,
    height: 1080,
    dateModified: '2027-01-04T12:00:00.000Z',
    mimeType: 'video/mp4',
    isCloudOnly: false,
    ...overrides,
  };
}

export function createAudioTrack(overrides: Partial<AudioTrackInfo> = {}): AudioTrackInfo {
  const index = overrides.index ?? 0;
  return {
    index,
    trackId: index + 2,
    codec: 'aac',
    channels: 2,
    sampleRateHz: 48_000,
    isDefault: false,
    isForced: false,
    ...overrides,
  };
}

export function createSubtitleTrack(overrides: Partial<SubtitleTrackInfo> = {}): SubtitleTrackInfo {
  const index = overrides.index ?? 0;
  return { index, trackId: index + 10, format: 'srt', isDefault: false, isForced: false, ...overrides };
}

/** H.264 at 30 fps with one stereo AAC track. The defaults match `createVideo`. */
export function createMediaInfo(overrides: Partial<MediaInfo> = {}): MediaInfo {
  const { sizeBytes = 900_000_000, durationMs = 600_000 } = overrides;
  return {
    container: 'mp4',
    sizeBytes,
    durationMs,
    bitrateBps: Math.round((sizeBytes * 8_000) / Math.max(durationMs, 1)),
    videoCodec: 'h264',
    width: 1920,
    height: 1080,
    rotation: 0,
    frameRate: 30,
    hdrFormat: null,
    captureTimeMs: null,
    audioTracks: [createAudioTrack()],
    subtitleTracks: [],
    ...overrides,
  };
}
