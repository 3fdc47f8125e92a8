import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { Size } from '@/lib/media/types';

export function useRowThumbnailSize(): Size {
  return useIsNarrowWindow() ? { width: 104, height: 62 } : { width: 128, height: 72 };
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: 9,
  },
  labels: { flex: 1, gap: 2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs, marginTop: 2 },
});
