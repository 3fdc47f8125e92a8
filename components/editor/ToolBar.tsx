import { useSelector } from '@legendapp/state/react';
import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { borderWidths, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { TOOLS } from '@/lib/editor/tools';
import type { EditorStore } from '@/stores/editor/editor';

import { ToolBarItem } from './ToolBarItem';

const MIN_ITEM_WIDTH = 68;

/** When the tools overflow, the last visible one is cut in half to show that the bar scrolls. */
function getItemWidth(barWidth: number): number {
  const fittingCount = barWidth / MIN_ITEM_WIDTH;
  return fittingCount >= TOOLS.length
    ? MIN_ITEM_WIDTH + spacing.xs
    : barWidth / (Math.floor(fittingCount - 0.5) + 0.5);
}

export function ToolBar({ editor }: { editor: EditorStore }): ReactNode {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const selectedTool = useSelector(editor.tool$);
  const itemWidth = getItemWidth(width);
  const scrollX = Math.max((TOOLS.indexOf(selectedTool) + 0.5) * itemWidth - width / 2, 0);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollX });
  }, [scrollX]);

  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.outline, paddingBottom: bottom },
      ]}
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.items}
      >
        {TOOLS.map((tool) => (
          <ToolBarItem
            key={tool}
            editor={editor}
            tool={tool}
            width={itemWidth}
            isSelected={tool === selectedTool}
            onPress={() => editor.selectTool(tool)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: borderWidths.card },
  items: { flexGrow: 1, justifyContent: 'center', paddingRight: spacing.sm },
});
