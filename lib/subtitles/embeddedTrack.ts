import { SubtitleError } from '@/lib/errors';

/** A longer sample is cut off. Only vector drawings, which are not shown, come near it. */
export const MAX_SAMPLE_BYTES = 32_768;

export function getRequiredTrack<Track>(tracks: readonly Track[], trackIndex: number): Track {
  const track = tracks[trackIndex];
  if (track === undefined) {
    throw new SubtitleError(
      'subtitle_without_cues',
      `No subtitle track at trackIndex=${trackIndex}: the file has subtitleTrackCount=${tracks.length}`,
    );
  }
  return track;
}
