import type { VideoItem } from '@/lib/library/types';
import { formatSize, formatTime } from '@/utils/format';

import {
  AUDIO_CODEC_NAMES,
  CONTAINER_NAMES,
  formatAudioTrack,
  formatBitrate,
  formatFrameRate,
  formatSampleRate,
  formatSubtitleDetail,
  formatSubtitleTrack,
  formatTrackFlags,
  HDR_FORMAT_NAMES,
  joinLabels,
  VIDEO_CODEC_NAMES,
} from './labels';
import type { MediaInfo } from './types';

export interface InfoRow {
  label: string;
  value: string;
}

function formatAudioCodecs({ audioTracks }: MediaInfo): string {
  return [...new Set(audioTracks.map(({ codec }) => AUDIO_CODEC_NAMES[codec]))].join(', ') || 'None';
}

/** Without `mediaInfo`, the facts that the system's library knows. A fact that is unknown has no row. */
export function listInfoFacts(video: VideoItem, mediaInfo?: MediaInfo): InfoRow[] {
  const { width, height } = mediaInfo ?? video;
  const durationMs = mediaInfo?.durationMs || video.durationMs;
  const rows: [label: string, value: string | number | null | undefined][] = [
    ['Container', mediaInfo && CONTAINER_NAMES[mediaInfo.container]],
    ['Duration', durationMs && formatTime(durationMs)],
    ['Video codec', mediaInfo && (mediaInfo.videoCodec ? VIDEO_CODEC_NAMES[mediaInfo.videoCodec] : 'None')],
    ['Audio codec', mediaInfo && formatAudioCodecs(mediaInfo)],
    ['Resolution', width && `${width} × ${height}`],
    ['Frame rate', mediaInfo?.frameRate && formatFrameRate(mediaInfo.frameRate)],
    ['Bitrate', mediaInfo?.bitrateBps && formatBitrate(mediaInfo.bitrateBps)],
    ['Size', formatSize((mediaInfo ?? video).sizeBytes)],
    ['HDR', mediaInfo?.hdrFormat && HDR_FORMAT_NAMES[mediaInfo.hdrFormat]],
    ['Rotation', mediaInfo?.rotation && `${mediaInfo.rotation}°`],
  ];
  return rows.flatMap(([label, value]) => (typeof value === 'string' ? { label, value } : []));
}

export function listAudioRows({ audioTracks }: MediaInfo): InfoRow[] {
  return audioTracks.map((track) => ({
    label: formatAudioTrack(track, audioTracks),
    value: joinLabels(
      track.sampleRateHz > 0 && formatSampleRate(track.sampleRateHz),
      formatTrackFlags(track),
    ),
  }));
}

export function listSubtitleRows({ subtitleTracks }: MediaInfo): InfoRow[] {
  return subtitleTracks.map((track) => ({
    label: formatSubtitleTrack(track, subtitleTracks),
    value: formatSubtitleDetail(track),
  }));
}
