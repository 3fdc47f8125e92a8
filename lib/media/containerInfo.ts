import { getLanguageVariant, normalizeLanguage } from './language';
import type {
  AudioTrackInfo,
  Container,
  HdrFormat,
  MediaInfo,
  Rotation,
  SubtitleTrackInfo,
  TrackInfo,
  VideoCodec,
} from './types';

/** What a codec's own headers say about the picture. */
export interface PictureFormat {
  width: number;
  height: number;
  /** Width ÷ height of one pixel. */
  pixelAspect?: number;
  /** The code point of ITU-T H.273. */
  transferCharacteristics?: number;
  frameRate?: number;
}

export interface VideoDescription extends PictureFormat {
  codec: VideoCodec;
  rotation?: Rotation;
  isDolbyVision?: boolean;
}

/** A track as its container stores it: without an index, and with the language code as written. */
export type TrackDescription<Track extends TrackInfo> = Omit<Track, 'index' | 'isDefault' | 'isForced'> &
  Partial<Pick<Track, 'isDefault' | 'isForced'>>;

export type AudioDescription = TrackDescription<AudioTrackInfo>;
export type SubtitleDescription = TrackDescription<SubtitleTrackInfo>;
export type AudioFormat = Pick<AudioTrackInfo, 'codec' | 'channels' | 'sampleRateHz'>;

/** The result of one container's reader. */
export interface ContainerInfo {
  container: Container;
  durationMs: number;
  videoEndMs?: number;
  hasTimestampOffset?: boolean;
  captureTimeMs?: number;
  video?: VideoDescription;
  audioTracks: AudioDescription[];
  subtitleTracks: SubtitleDescription[];
}

const HDR_FORMATS_BY_TRANSFER: Partial<Record<number, HdrFormat>> = { 16: 'hdr10', 18: 'hlg' };
const MAX_PIXEL_ASPECT = 8;
const MAX_CAPTURE_TIME_MS = Date.UTC(2200, 0);

export function toRotation(clockwiseDegrees: number): Rotation {
  const rotations: Rotation[] = [0, 90, 180, 270];
  return rotations[Math.round(clockwiseDegrees / 90) & 3];
}

function toFinite(value = 0): number {
  return Number.isFinite(value) && value > 0 ? value : 0;
}

function getDisplayedSize(video: VideoDescription): { width: number; height: number } {
  const { pixelAspect = 1, rotation = 0 } = video;
  const isPlausible = pixelAspect >= 1 / MAX_PIXEL_ASPECT && pixelAspect <= MAX_PIXEL_ASPECT;
  const width = Math.round(toFinite(video.width) * (isPlausible ? pixelAspect : 1));
  const height = Math.round(toFinite(video.height));
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

function getHdrFormat({ isDolbyVision, transferCharacteristics = 0 }: VideoDescription): HdrFormat | null {
  return isDolbyVision ? 'dolbyVision' : (HDR_FORMATS_BY_TRANSFER[transferCharacteristics] ?? null);
}

function createTrackInfo(track: TrackDescription<TrackInfo>, index: number): TrackInfo {
  const language = normalizeLanguage(track.language);
  const name = track.name?.replace(/\s+/g, ' ').trim() || getLanguageVariant(track.language);
  return {
    index,
    trackId: track.trackId,
    ...(language && { language }),
    ...(name && { name }),
    isDefault: track.isDefault ?? false,
    isForced: track.isForced ?? false,
  };
}

export function createMediaInfo(info: ContainerInfo, sizeBytes: number): MediaInfo {
  const { video, videoEndMs, hasTimestampOffset, captureTimeMs = 0 } = info;
  const durationMs = Math.round(toFinite(info.durationMs));
  return {
    container: info.container,
    sizeBytes,
    durationMs,
    ...(videoEndMs !== undefined && { videoEndMs: Math.round(toFinite(videoEndMs)) }),
    ...(hasTimestampOffset && { hasTimestampOffset }),
    bitrateBps: durationMs > 0 ? Math.round((sizeBytes * 8000) / durationMs) : 0,
    videoCodec: video?.codec ?? null,
    ...(video ? getDisplayedSize(video) : { width: 0, height: 0 }),
    rotation: video?.rotation ?? 0,
    frameRate: toFinite(video?.frameRate),
    hdrFormat: video ? getHdrFormat(video) : null,
    captureTimeMs:
      captureTimeMs > 0 && captureTimeMs < MAX_CAPTURE_TIME_MS ? Math.round(captureTimeMs) : null,
    audioTracks: info.audioTracks.map((track, index) => ({
      ...createTrackInfo(track, index),
      codec: track.codec,
      channels: track.channels,
      sampleRateHz: Math.round(toFinite(track.sampleRateHz)),
    })),
    subtitleTracks: info.subtitleTracks.map((track, index) => ({
      ...createTrackInfo(track, index),
      format: track.format,
    })),
  };
}
