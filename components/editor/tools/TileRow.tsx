import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useEditorLayout } from '@/hooks/useEditorLayout';

export const TILE_WIDTH = 72;
const TILE_GAP = spacing.sm;

interface TileRowProps {
  label: string;
  /** This tile is scrolled into view when the row appears. */
  selectedIndex: number;
  children: ReactNode;
}

/** A choice of tiles that scrolls from screen edge to screen edge, or wraps in the side panel. */
export function TileRow({ label, selectedIndex, children }: TileRowProps): ReactNode {
  const { hasSidePanel } = useEditorLayout();
  const scrollRef = useRef<ScrollView>(null);

  function revealSelection(): void {
    if (hasSidePanel) return;
    scrollRef.current?.scrollTo({
      x: Math.max(selectedIndex - 2, 0) * (TILE_WIDTH + TILE_GAP),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal={!hasSidePanel}
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={revealSelection}
      style={styles.row}
      contentContainerStyle={[styles.tiles, hasSidePanel && styles.wrapped]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.lg },
  tiles: { flexGrow: 1, justifyContent: 'center', gap: TILE_GAP, paddingHorizontal: spacing.lg },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
});
