import type { AudioTrackInfo } from './types';

const SECONDARY_TRACK_NAME = /comment|descri/i;

/** Orders tracks from the best first choice to the worst: remembered, in the last language, default, first. */
export function orderAudioTracks(
  tracks: readonly AudioTrackInfo[],
  { rememberedIndex, lastLanguage }: { rememberedIndex?: number; lastLanguage: string | null },
): AudioTrackInfo[] {
  const criteria: ((track: AudioTrackInfo) => boolean)[] = [
    (track) => track.index === rememberedIndex,
    // Choosing English once is no request for the English commentary of a French film.
    (track) => track.language === lastLanguage && !SECONDARY_TRACK_NAME.test(track.name ?? ''),
    (track) => track.isDefault,
  ];
  const getScore = (track: AudioTrackInfo): number =>
    criteria.reduce((score, isMet) => score * 2 + Number(isMet(track)), 0);
  return [...tracks].sort((first, second) => getScore(second) - getScore(first));
}
