/** Random access to a file. `readRange` returns fewer than `lengthBytes` only at the end of the file. */
export interface ByteSource {
  sizeBytes: number;
  readRange(offsetBytes: number, lengthBytes: number): Promise<Uint8Array>;
}

export type Container = 'mp4' | 'mov' | '3gp' | 'mkv' | 'webm' | 'ts' | 'ps' | 'avi' | 'flv' | 'wmv';

export type VideoCodec =
  | 'h264'
  | 'hevc'
  | 'av1'
  | 'vp8'
  | 'vp9'
  | 'mpeg4'
  | 'mpeg2'
  | 'h263'
  | 'prores'
  | 'mjpeg'
  | 'wmv'
  | 'sorenson'
  | 'vp6'
  | 'unknown';

export type AudioCodec =
  | 'aac'
  | 'mp3'
  | 'mp2'
  | 'opus'
  | 'vorbis'
  | 'flac'
  | 'alac'
  | 'ac3'
  | 'eac3'
  | 'dts'
  | 'truehd'
  | 'amr'
  | 'pcm'
  | 'wma'
  | 'unknown';

export type SubtitleFormat = 'srt' | 'ass' | 'webvtt' | 'tx3g' | 'pgs' | 'vobsub' | 'dvb' | 'unknown';

export type HdrFormat = 'hdr10' | 'hlg' | 'dolbyVision';

export type Rotation = 0 | 90 | 180 | 270;

/** Identifies a track to a decoder: by `trackId` where the decoder reports identifiers, otherwise by `index`. */
export interface TrackReference {
  /** Zero-based index among the tracks of the same kind. */
  index: number;
  /** The MP4 track ID, Matroska track number, TS packet identifier or stream number. */
  trackId: number;
}

export interface TrackInfo extends TrackReference {
  /** ISO 639-1 code where one exists, otherwise the container's code. Absent for untagged tracks. */
  language?: string;
  /** For an unnamed track, the script or region of its language tag. */
  name?: string;
  isDefault: boolean;
  isForced: boolean;
}

export interface AudioTrackInfo extends TrackInfo {
  codec: AudioCodec;
  channels: number;
  sampleRateHz: number;
}

export interface SubtitleTrackInfo extends TrackInfo {
  format: SubtitleFormat;
}

export interface MediaInfo {
  container: Container;
  sizeBytes: number;
  durationMs: number;
  /** Where the picture ends, which the sound can outlast. Only FLV and MPEG streams have it. */
  videoEndMs?: number;
  /** Set for a fragmented MP4 whose timestamps start far from 0. `durationMs` counts from its first sample. */
  hasTimestampOffset?: boolean;
  bitrateBps: number;
  /** Null for a file with no video track, whose `width`, `height` and `frameRate` are 0. */
  videoCodec: VideoCodec | null;
  /** Displayed size, with the rotation and the pixel aspect ratio applied. */
  width: number;
  height: number;
  /** Clockwise rotation stored in the container. */
  rotation: Rotation;
  frameRate: number;
  hdrFormat: HdrFormat | null;
  /** Capture date in Unix milliseconds. */
  captureTimeMs: number | null;
  audioTracks: AudioTrackInfo[];
  subtitleTracks: SubtitleTrackInfo[];
}

/** Half-open interval: `startMs` is included and `endMs` is not. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface Size {
  width: number;
  height: number;
}

/** What the phone's player and decoders accept. */
export interface DecoderCapabilities {
  containers: readonly Container[];
  videoCodecs: readonly VideoCodec[];
  audioCodecs: readonly AudioCodec[];
}

/** A file that the phone's decoders can open: the original, or a cached MP4 copy of it. */
export interface PlayableSource {
  uri: string;
  /** For each audio track of the original, the matching track at `uri`, or null if the phone cannot decode it. */
  audioTracks: (TrackReference | null)[];
}
