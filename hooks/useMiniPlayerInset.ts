import { useSelector } from '@legendapp/state/react';

import { MINI_PLAYER_HEIGHT } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';

/** The bottom padding that keeps a list's last row clear of the mini player. */
export function useMiniPlayerInset(): number {
  const { playback } = useStores();
  return useSelector(() => (playback.presentation$.get() === 'closed' ? 0 : MINI_PLAYER_HEIGHT));
}
