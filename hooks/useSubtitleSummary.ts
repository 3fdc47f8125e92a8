import { useSelector } from '@legendapp/state/react';

import { useStores } from '@/contexts/StoresContext';
import { formatTrackTitle } from '@/lib/media/labels';
import { getLanguageName } from '@/lib/media/language';

/** `Off`, `English`, `Track 2` or `File`. */
export function useSubtitleSummary(): string {
  const { choice, language, track } = useSelector(useStores().subtitles.active$);
  if (choice.kind === 'off') return 'Off';
  if (track) return formatTrackTitle(track);
  return language ? getLanguageName(language) : 'File';
}
