import { useSelector } from '@legendapp/state/react';
import { type ReactNode, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { spacing, TOUCH_TARGET } from '@/constants/theme';
import type { TimeRange } from '@/lib/media/types';
import type { EditorStore } from '@/stores/editor/editor';
import { formatTime } from '@/utils/format';

import { CutChip } from './CutChip';

const CHARACTER_WIDTH = 7.5;
const CHIP_GAP = spacing.sm;

export function CutList({ editor }: { editor: EditorStore }): ReactNode {
  const { ranges, preview, mediaInfo } = editor;
  const listRef = useRef<FlatList<TimeRange>>(null);
  const cutRanges = useSelector(() => editor.recipe$.get().cutRanges);
  const selectedId = useSelector(ranges.getSelectedId);
  // Every chip is as wide as the longest times need, so that the list can scroll to a chip it has not rendered.
  const characterCount = 2 * formatTime(mediaInfo.durationMs).length + 1;
  const chipWidth = characterCount * CHARACTER_WIDTH + TOUCH_TARGET + spacing.lg;
  const stride = chipWidth + CHIP_GAP;

  useEffect(() => {
    if (selectedId !== 'trim') listRef.current?.scrollToOffset({ offset: selectedId * stride });
  }, [selectedId, stride]);

  function toggleCut(cutIndex: number): void {
    if (cutIndex === selectedId) return ranges.selectRange('trim');
    ranges.selectRange(cutIndex);
    preview.showFrame(cutRanges[cutIndex].startMs);
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={cutRanges}
      extraData={selectedId}
      initialNumToRender={4}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      getItemLayout={(_, index) => ({ index, length: stride, offset: index * stride })}
      renderItem={({ item, index }) => (
        <CutChip
          range={item}
          width={chipWidth}
          isSelected={index === selectedId}
          onPress={() => toggleCut(index)}
          onRemove={() => ranges.removeCut(index)}
        />
      )}
      style={styles.list}
      contentContainerStyle={styles.chips}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  chips: { gap: CHIP_GAP },
});
