import { getLanguageName } from './language';
import type {
  AudioCodec,
  AudioTrackInfo,
  Container,
  HdrFormat,
  SubtitleFormat,
  SubtitleTrackInfo,
  TrackInfo,
  VideoCodec,
} from './types';

export const CONTAINER_NAMES: Record<Container, string> = {
  mp4: 'MP4',
  mov: 'MOV',
  '3gp': '3GP',
  mkv: 'MKV',
  webm: 'WebM',
  ts: 'MPEG-TS',
  ps: 'MPEG-PS',
  avi: 'AVI',
  flv: 'FLV',
  wmv: 'WMV',
};

export const VIDEO_CODEC_NAMES: Record<VideoCodec, string> = {
  h264: 'H.264',
  hevc: 'HEVC',
  av1: 'AV1',
  vp8: 'VP8',
  vp9: 'VP9',
  mpeg4: 'MPEG-4',
  mpeg2: 'MPEG-2',
  h263: 'H.263',
  prores: 'ProRes',
  mjpeg: 'Motion JPEG',
  wmv: 'Windows Media Video',
  sorenson: 'Sorenson',
  vp6: 'VP6',
  unknown: 'Unknown',
};

export const AUDIO_CODEC_NAMES: Record<AudioCodec, string> = {
  aac: 'AAC',
  mp3: 'MP3',
  mp2: 'MP2',
  opus: 'Opus',
  vorbis: 'Vorbis',
  flac: 'FLAC',
  alac: 'ALAC',
  ac3: 'AC-3',
  eac3: 'E-AC-3',
  dts: 'DTS',
  truehd: 'TrueHD',
  amr: 'AMR',
  pcm: 'PCM',
  wma: 'WMA',
  unknown: 'Unknown',
};

const SUBTITLE_FORMAT_NAMES: Record<SubtitleFormat, string> = {
  srt: 'SRT',
  ass: 'ASS',
  webvtt: 'WebVTT',
  tx3g: 'MP4 text',
  pgs: 'PGS',
  vobsub: 'VobSub',
  dvb: 'DVB',
  unknown: 'Unknown format',
};

export const HDR_FORMAT_NAMES: Record<HdrFormat, string> = {
  hdr10: 'HDR10',
  hlg: 'HLG',
  dolbyVision: 'Dolby Vision',
};

const CHANNEL_LAYOUT_NAMES: Partial<Record<number, string>> = {
  0: '',
  1: 'Mono',
  2: 'Stereo',
  6: '5.1',
  7: '6.1',
  8: '7.1',
};

/** Joins the parts that are present with middle dots. */
export function joinLabels(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function formatTrackNumber(track: TrackInfo): string {
  return `Track ${track.index + 1}`;
}

/** `Japanese`, or for an untagged track its name or `Track 2`. */
export function formatTrackTitle(track: TrackInfo): string {
  return track.language ? getLanguageName(track.language) : (track.name ?? formatTrackNumber(track));
}

function getDistinctName(track: TrackInfo): string | undefined {
  return track.name?.toLowerCase() === formatTrackTitle(track).toLowerCase() ? undefined : track.name;
}

/** Adds the track's number where another track would have the same label. */
function formatUniqueLabel<Track extends TrackInfo>(
  track: Track,
  allTracks: readonly Track[],
  formatLabel: (track: Track) => string,
): string {
  const label = formatLabel(track);
  const isAmbiguous = allTracks.some((other) => other.index !== track.index && formatLabel(other) === label);
  return joinLabels(label, isAmbiguous && formatTrackNumber(track));
}

/** `AAC 5.1`. */
function formatAudioFormat({ codec, channels }: AudioTrackInfo): string {
  return `${AUDIO_CODEC_NAMES[codec]} ${CHANNEL_LAYOUT_NAMES[channels] ?? `${channels} channels`}`.trim();
}

/** `Japanese · AAC 5.1 · Commentary`. No two of `allTracks` get the same label. */
export function formatAudioTrack(track: AudioTrackInfo, allTracks: readonly AudioTrackInfo[]): string {
  return formatUniqueLabel(track, allTracks, (entry) =>
    joinLabels(formatTrackTitle(entry), formatAudioFormat(entry), getDistinctName(entry)),
  );
}

/** `This phone can't play DTS or TrueHD sound.` */
export function formatUndecodableAudio(tracks: readonly AudioTrackInfo[]): string {
  const codecs = new Set(tracks.map((track) => track.codec).filter((codec) => codec !== 'unknown'));
  const names = [...codecs].map((codec) => AUDIO_CODEC_NAMES[codec]).join(' or ');
  return `This phone can't play ${names || 'this kind of'} sound.`;
}

/** `English · SDH`. No two of `allTracks` get the same label. */
export function formatSubtitleTrack(
  track: SubtitleTrackInfo,
  allTracks: readonly SubtitleTrackInfo[],
): string {
  return formatUniqueLabel(track, allTracks, (entry) =>
    joinLabels(formatTrackTitle(entry), getDistinctName(entry)),
  );
}

/** `Default · Forced`, or an empty string. */
export function formatTrackFlags({ isDefault, isForced }: TrackInfo): string {
  return joinLabels(isDefault && 'Default', isForced && 'Forced');
}

/** `SRT · Default`. */
export function formatSubtitleDetail(track: SubtitleTrackInfo): string {
  return joinLabels(SUBTITLE_FORMAT_NAMES[track.format], formatTrackFlags(track));
}

/** `29.97 fps`. */
export function formatFrameRate(frameRate: number): string {
  return `${Number(frameRate.toFixed(3))} fps`;
}

/** `640 kbps` or `8.2 Mbps`. */
export function formatBitrate(bitrateBps: number): string {
  const kilobits = Math.round(bitrateBps / 1000);
  return kilobits < 1000 ? `${kilobits} kbps` : `${Number((kilobits / 1000).toFixed(1))} Mbps`;
}

/** `44.1 kHz`. */
export function formatSampleRate(sampleRateHz: number): string {
  return `${sampleRateHz / 1000} kHz`;
}
