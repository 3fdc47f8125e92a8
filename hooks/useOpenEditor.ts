import { useNavigation } from '@react-navigation/native';

import { useStores } from '@/contexts/StoresContext';
import type { TimeRange } from '@/lib/media/types';

/** Returns a function that closes the player and edits its video, trimmed to `range` if one is given. */
export function useOpenEditor(): (range?: TimeRange) => void {
  const { playback } = useStores();
  const navigation = useNavigation();
  return (range) => {
    const video = playback.loader.video$.peek();
    if (!video) return;
    playback.close();
    const initialRecipe = range && { trimStartMs: range.startMs, trimEndMs: range.endMs };
    navigation.navigate('Editor', { video, initialRecipe });
  };
}
