import { createContext, use } from 'react';

import type { VideoItem } from '@/lib/library/types';

type OpenVideoActions = (video: VideoItem) => void;

export const VideoActionsContext = createContext<OpenVideoActions | null>(null);

export function useOpenVideoActions(): OpenVideoActions {
  const openVideoActions = use(VideoActionsContext);
  if (!openVideoActions) throw new Error('useOpenVideoActions was called outside a VideoActionsProvider');
  return openVideoActions;
}
