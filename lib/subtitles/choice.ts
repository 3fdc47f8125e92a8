import * as v from 'valibot';

import { findLanguage } from '@/lib/media/language';
import type { SubtitleTrackInfo } from '@/lib/media/types';
import { getExtension, removeExtension } from '@/utils/fileName';

const SUBTITLE_EXTENSIONS = ['srt', 'vtt', 'ass', 'ssa'];

export const subtitleChoiceSchema = v.variant('kind', [
  v.object({ kind: v.literal('off') }),
  v.object({ kind: v.literal('embedded'), index: v.pipe(v.number(), v.integer(), v.minValue(0)) }),
  v.object({ kind: v.picklist(['sibling', 'picked']), name: v.string() }),
]);

export type SubtitleChoice = v.InferOutput<typeof subtitleChoiceSchema>;

export const SUBTITLES_OFF: SubtitleChoice = { kind: 'off' };

export interface SubtitleFile {
  /** A `sibling` lies beside the video. A `picked` file is the app's copy of one that the user opened. */
  kind: 'sibling' | 'picked';
  name: string;
  uri: string;
}

/** A string that is the same for equal choices. */
export function getChoiceKey(choice: SubtitleChoice): string {
  if (choice.kind === 'off') return choice.kind;
  return `${choice.kind}:${choice.kind === 'embedded' ? choice.index : choice.name}`;
}

export function toFileChoice({ kind, name }: SubtitleFile): SubtitleChoice {
  return { kind, name };
}

/** True for `Film.srt` and `Film.en.forced.srt` beside `Film.mkv`, but not for `Film 2.srt` or `Film.2.srt`. */
export function isSiblingSubtitle(fileName: string, videoFileName: string): boolean {
  const normalize = (name: string): string => removeExtension(name).normalize().toLowerCase();
  const title = normalize(videoFileName);
  const baseName = normalize(fileName);
  const hasTitle = baseName.startsWith(title) && /^($|[._-][a-z]| [([-])/.test(baseName.slice(title.length));
  return hasTitle && SUBTITLE_EXTENSIONS.includes(getExtension(fileName));
}

/** The language in a name such as `Film.de.srt`, `Film_ger.sdh.srt` or `Film (German).srt`. */
export function getFileLanguage(fileName: string): string | undefined {
  const baseName = removeExtension(fileName).replace(/\.(forced|sdh|cc|default)$/i, '');
  const tag = /(?:[._([]|- ?)([a-z]{2,12})(?:-[a-z]{2,4})?[)\]]?$/i.exec(baseName)?.[1];
  const code = tag && findLanguage(tag)?.code;
  // Many three-letter words are also the code of a rare language.
  return code?.length === 2 ? code : undefined;
}

export interface InitialChoiceContext {
  tracks: readonly SubtitleTrackInfo[];
  files: readonly SubtitleFile[];
  /** The language last chosen in any video, `off` if that choice was Off, or null before the first choice. */
  lastLanguage: string | null;
  audioLanguage?: string;
}

/** The subtitles for a video that has no remembered choice. */
export function chooseInitialSubtitles(context: InitialChoiceContext): SubtitleChoice {
  const { tracks, files, lastLanguage, audioLanguage } = context;
  const findTrack = (isMatch: (track: SubtitleTrackInfo) => boolean): SubtitleChoice | undefined => {
    const matches = tracks.filter(isMatch);
    const track = matches.find(({ isDefault }) => isDefault) ?? matches.at(0);
    return track && { kind: 'embedded', index: track.index };
  };
  const findFile = (language?: string): SubtitleChoice | undefined =>
    files
      .filter((file) => getFileLanguage(file.name) === language)
      .map(toFileChoice)
      .at(0);

  // Forced subtitles translate only the foreign lines of the audio track in their own language.
  const forcedChoice = findTrack(
    ({ isForced, language }) => isForced && (!language || !audioLanguage || language === audioLanguage),
  );
  if (lastLanguage === 'off') return forcedChoice ?? SUBTITLES_OFF;

  const languageChoice = lastLanguage
    ? (findTrack(({ language, isForced }) => language === lastLanguage && !isForced) ??
      findFile(lastLanguage) ??
      findTrack(({ language }) => language === lastLanguage))
    : undefined;
  return (
    languageChoice ?? findTrack(({ isDefault }) => isDefault) ?? forcedChoice ?? findFile() ?? SUBTITLES_OFF
  );
}
