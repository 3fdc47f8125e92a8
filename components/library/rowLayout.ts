import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '@/constants/theme';
import type { Size } from '@/lib/media/types';

const NARROW_WINDOW_WIDTH = 360;

export function useRowThumbnailSize(): Size {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH
    ? { width: 104, height: 62 }
    : { width: 128, height: 72 };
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
