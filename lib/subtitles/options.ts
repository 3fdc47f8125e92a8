import { formatSubtitleDetail, formatSubtitleTrack, joinLabels } from '@/lib/media/labels';
import { getLanguageName } from '@/lib/media/language';
import type { SubtitleTrackInfo } from '@/lib/media/types';

import {
  getFileLanguage,
  type SubtitleChoice,
  type SubtitleFile,
  SUBTITLES_OFF,
  toFileChoice,
} from './choice';

export interface SubtitleOption {
  choice: SubtitleChoice;
  label: string;
  detail?: string;
}

function createFileOption(file: SubtitleFile): SubtitleOption {
  const language = getFileLanguage(file.name);
  return {
    choice: toFileChoice(file),
    label: file.name,
    detail: joinLabels(
      language && getLanguageName(language),
      file.kind === 'picked' ? 'Opened by you' : 'Beside the video',
    ),
  };
}

/** The rows of the subtitle panel: Off, the embedded tracks, then the files. */
export function listSubtitleOptions(
  tracks: readonly SubtitleTrackInfo[],
  files: readonly SubtitleFile[],
): SubtitleOption[] {
  const trackOptions = tracks.map((track): SubtitleOption => ({
    choice: { kind: 'embedded', index: track.index },
    label: formatSubtitleTrack(track, tracks),
    detail: formatSubtitleDetail(track),
  }));
  return [{ choice: SUBTITLES_OFF, label: 'Off' }, ...trackOptions, ...files.map(createFileOption)];
}
