import { useSelector } from '@legendapp/state/react';

import { useStores } from '@/contexts/StoresContext';
import { formatTrackTitle } from '@/lib/media/labels';

/** `Japanese`, `Track 2` or `No sound`. */
export function useAudioTrackSummary(): string {
  const { audioTracks, playback } = useStores();
  const tracks = useSelector(playback.loadedVideo$)?.mediaInfo?.audioTracks;
  const selectedIndex = useSelector(audioTracks.selectedIndex$);
  if (!tracks) return 'Default';
  const track = tracks.find(({ index }) => index === selectedIndex);
  return track ? formatTrackTitle(track) : 'No sound';
}
