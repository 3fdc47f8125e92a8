import { spacing } from '@/constants/theme';

export const HANDLE_WIDTH = 14;
/** Keeps a handle at either end of the track inside the gutter, clear of the system's edge swipe. */
export const TRACK_INSET = spacing.lg + HANDLE_WIDTH;
export const RULER_HEIGHT = 24;
export const STRIP_HEIGHT = 56;
export const COMPACT_STRIP_HEIGHT = 44;
