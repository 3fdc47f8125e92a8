import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, type ColorName, radii } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { mapTimeToX, type Viewport } from '@/lib/editor/viewport';
import type { TimeRange } from '@/lib/media/types';
import { clamp } from '@/utils/math';

import { HANDLE_WIDTH } from './metrics';

interface RangeFrameProps {
  range: TimeRange;
  viewport: Viewport;
  color: ColorName;
  hasHandles: boolean;
}

export function RangeFrame({ range, viewport, color, hasHandles }: RangeFrameProps): ReactNode {
  const colors = useColors();
  const startX = mapTimeToX(viewport, range.startMs);
  const endX = mapTimeToX(viewport, range.endMs);
  const left = clamp(startX, 0, viewport.width);
  const right = clamp(endX, 0, viewport.width);
  const handles = [
    {
      edge: 'start',
      isVisible: Math.abs(startX - left) < 1,
      style: [styles.startHandle, { left: left - HANDLE_WIDTH }],
    },
    { edge: 'end', isVisible: Math.abs(endX - right) < 1, style: [styles.endHandle, { left: right }] },
  ].filter(({ isVisible }) => hasHandles && isVisible);

  return (
    <>
      <View style={[styles.frame, { left, width: right - left, borderColor: colors[color] }]} />
      {handles.map(({ edge, style }) => (
        <View key={edge} style={[styles.handle, style, { backgroundColor: colors[color] }]}>
          <View style={[styles.grip, { backgroundColor: colors.onAccent }]} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderTopWidth: borderWidths.card,
    borderBottomWidth: borderWidths.card,
  },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  startHandle: { borderTopLeftRadius: radii.control, borderBottomLeftRadius: radii.control },
  endHandle: { borderTopRightRadius: radii.control, borderBottomRightRadius: radii.control },
  grip: { width: 3, height: 20, borderRadius: radii.tag },
});
