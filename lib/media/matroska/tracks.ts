import { parseOptional } from '../byteReader';
import { findByTag, parseBitmapInfo, parseWaveFormat, type TagTable } from '../codecs/codecTags';
import { parseDecoderConfig } from '../codecs/pictureFormat';
import {
  type AudioDescription,
  type SubtitleDescription,
  toRotation,
  type TrackDescription,
  type VideoDescription,
} from '../containerInfo';
import type { AudioCodec, Rotation, SubtitleFormat, TrackInfo, VideoCodec } from '../types';
import type { MasterElement } from './ebml';
import { ID } from './elementIds';

const VIDEO_CODEC_IDS: TagTable<VideoCodec> = [
  [/^V_MPEG4\/ISO\/AVC/, 'h264'],
  [/^V_MPEGH\/ISO\/HEVC/, 'hevc'],
  [/^V_AV1/, 'av1'],
  [/^V_VP8/, 'vp8'],
  [/^V_VP9/, 'vp9'],
  [/^V_MPEG4/, 'mpeg4'],
  [/^V_MPEG[12]/, 'mpeg2'],
  [/^V_PRORES/, 'prores'],
  [/^V_MJPEG/, 'mjpeg'],
];

const AUDIO_CODEC_IDS: TagTable<AudioCodec> = [
  [/^A_AAC/, 'aac'],
  [/^A_MPEG\/L3/, 'mp3'],
  [/^A_MPEG\/L[12]/, 'mp2'],
  [/^A_OPUS/, 'opus'],
  [/^A_VORBIS/, 'vorbis'],
  [/^A_FLAC/, 'flac'],
  [/^A_ALAC/, 'alac'],
  [/^A_AC3/, 'ac3'],
  [/^A_EAC3/, 'eac3'],
  [/^A_DTS/, 'dts'],
  [/^A_(TRUEHD|MLP)/, 'truehd'],
  [/^A_PCM/, 'pcm'],
];

const SUBTITLE_CODEC_IDS: TagTable<SubtitleFormat> = [
  [/^S_TEXT\/(UTF8|ASCII)/, 'srt'],
  [/^S_(TEXT\/)?(ASS|SSA)/, 'ass'],
  [/^(S_TEXT\/|D_)WEBVTT/, 'webvtt'],
  [/^S_HDMV\/PGS/, 'pgs'],
  [/^S_VOBSUB/, 'vobsub'],
  [/^S_DVBSUB/, 'dvb'],
];

/** `dvcC` and `dvvC`. */
const DOLBY_VISION_ADDITION_TYPES = [0x64766343, 0x64767643];
const DEFAULT_SAMPLE_RATE_HZ = 8000;

export function getCodecId(track: MasterElement): string {
  return track.getText(ID.CodecID) ?? '';
}

export function getTrackNumber(track: MasterElement): number {
  return track.getUint(ID.TrackNumber) ?? 0;
}

function describeTrack(track: MasterElement): TrackDescription<TrackInfo> {
  return {
    trackId: getTrackNumber(track),
    // English and the default flag are the values that Matroska defines for absent elements.
    language: track.getText(ID.LanguageBCP47) ?? track.getText(ID.Language) ?? 'eng',
    name: track.getText(ID.Name),
    isDefault: track.getUint(ID.FlagDefault) !== 0,
    isForced: track.getUint(ID.FlagForced) === 1,
  };
}

/** Parses the Windows structure that a track in compatibility mode (`V_MS/…`, `A_MS/…`) has as private data. */
function parseWindowsFormat<Format>(
  track: MasterElement,
  parse: (bytes: Uint8Array) => Format,
): Format | undefined {
  const privateData = track.getBytes(ID.CodecPrivate);
  return privateData && /^._MS\//.test(getCodecId(track))
    ? parseOptional(() => parse(privateData))
    : undefined;
}

function getRotation(track: MasterElement): Rotation {
  const rollDegrees = track.getMaster(ID.Video).getMaster(ID.Projection).getFloat(ID.ProjectionPoseRoll);
  // HTC phones put the rotation in the track's name, and Android's player applies it.
  const namedDegrees = /^htc_video_rotA-(\d{3})$/.exec(track.getText(ID.Name) ?? '')?.[1] ?? 0;
  return toRotation(rollDegrees ? -rollDegrees : Number(namedDegrees));
}

export function describeVideoTrack(track: MasterElement): VideoDescription {
  const video = track.getMaster(ID.Video);
  const codec =
    parseWindowsFormat(track, parseBitmapInfo)?.codec ?? findByTag(VIDEO_CODEC_IDS, getCodecId(track));
  const picture = parseDecoderConfig(codec, track.getBytes(ID.CodecPrivate));
  const width = video.getUint(ID.PixelWidth) ?? 0;
  const height = video.getUint(ID.PixelHeight) ?? 0;
  const displayWidth = video.getUint(ID.DisplayWidth);
  const displayHeight = video.getUint(ID.DisplayHeight) ?? height;
  return {
    codec,
    width,
    height,
    pixelAspect: displayWidth ? (displayWidth * height) / (displayHeight * width) : picture?.pixelAspect,
    rotation: getRotation(track),
    transferCharacteristics:
      video.getMaster(ID.Colour).getUint(ID.TransferCharacteristics) ?? picture?.transferCharacteristics,
    isDolbyVision: track
      .listMasters(ID.BlockAdditionMapping)
      .some((mapping) => DOLBY_VISION_ADDITION_TYPES.includes(mapping.getUint(ID.BlockAddIDType) ?? 0)),
  };
}

export function describeAudioTrack(track: MasterElement): AudioDescription {
  const audio = track.getMaster(ID.Audio);
  return {
    ...describeTrack(track),
    codec: parseWindowsFormat(track, parseWaveFormat)?.codec ?? findByTag(AUDIO_CODEC_IDS, getCodecId(track)),
    channels: audio.getUint(ID.Channels) ?? 1,
    sampleRateHz:
      audio.getFloat(ID.OutputSamplingFrequency) ??
      audio.getFloat(ID.SamplingFrequency) ??
      DEFAULT_SAMPLE_RATE_HZ,
  };
}

export function describeSubtitleTrack(track: MasterElement): SubtitleDescription {
  return { ...describeTrack(track), format: findByTag(SUBTITLE_CODEC_IDS, getCodecId(track)) };
}
