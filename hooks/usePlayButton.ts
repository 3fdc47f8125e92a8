import { useSelector } from '@legendapp/state/react';

import { useStores } from '@/contexts/StoresContext';

interface PlayButton {
  icon: 'play' | 'pause' | 'replay';
  label: string;
  onPress: () => void;
}

export function usePlayButton(): PlayButton {
  const { isPlaying$, isEnded$, togglePlaying: onPress } = useStores().playback.transport;
  const isPlaying = useSelector(isPlaying$);
  const isEnded = useSelector(isEnded$);
  if (isPlaying) return { icon: 'pause', label: 'Pause', onPress };
  return isEnded ? { icon: 'replay', label: 'Replay', onPress } : { icon: 'play', label: 'Play', onPress };
}
