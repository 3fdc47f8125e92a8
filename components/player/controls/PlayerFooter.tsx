import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, spacing } from '@/constants/theme';

import { DurationButton } from './DurationButton';
import { ModeChips } from './ModeChips';
import { PositionLabel } from './PositionLabel';
import { SeekBar } from './SeekBar';
import { ToolRow } from './ToolRow';
import { TransportButtons } from './TransportButtons';

interface PlayerFooterProps {
  isLandscape: boolean;
  isCompact: boolean;
  onRotate: () => void;
  onHeightChange: (height: number) => void;
}

export function PlayerFooter({
  isLandscape,
  isCompact,
  onRotate,
  onHeightChange,
}: PlayerFooterProps): ReactNode {
  const insets = useSafeAreaInsets();
  const margins = { marginLeft: insets.left, marginRight: insets.right, marginBottom: insets.bottom };

  return (
    <View style={styles.footer} onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}>
      {isLandscape ? (
        <View style={[styles.content, margins]}>
          <View style={styles.timeRow}>
            <PositionLabel />
            <SeekBar style={styles.inlineSeekBar} />
            <DurationButton />
          </View>
          <ToolRow isLandscape onRotate={onRotate} />
        </View>
      ) : (
        <View style={[styles.content, styles.portrait, !isCompact && styles.spacious, margins]}>
          <View style={styles.fullWidthRow}>
            <ModeChips isLandscape={false} />
          </View>
          <View style={styles.seekArea}>
            <SeekBar />
            <View style={[styles.timeRow, styles.timesBelow]}>
              <PositionLabel />
              <DurationButton />
            </View>
          </View>
          <TransportButtons isOnPicture={false} isCompact={isCompact} />
          <ToolRow isLandscape={false} onRotate={onRotate} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { pointerEvents: 'box-none' },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, pointerEvents: 'box-none' },
  portrait: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
  spacious: { gap: spacing.lg, paddingBottom: spacing.lg },
  fullWidthRow: { marginHorizontal: -spacing.lg },
  seekArea: { marginTop: spacing.sm, paddingHorizontal: spacing.xs, pointerEvents: 'box-none' },
  timeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  timesBelow: { marginTop: -spacing.md, marginBottom: -spacing.sm },
  inlineSeekBar: { flex: 1, marginLeft: spacing.lg, marginRight: spacing.sm },
});
