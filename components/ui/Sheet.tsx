import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  borderWidths,
  durationsMs,
  MAX_CONTENT_WIDTH,
  radii,
  spacing,
  TOUCH_TARGET,
} from '@/constants/theme';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useColors } from '@/hooks/useColors';

import { Text } from './Text';

const ANIMATION_CONFIG = { duration: durationsMs.transition };

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Without a title, the content provides its own header. */
  title?: string;
  headerStart?: ReactNode;
  headerEnd?: ReactNode;
  children: ReactNode;
  /** False leaves what is behind the sheet undimmed. A tap there still closes the sheet. */
  isDimmed?: boolean;
  /** For content with vertical drags of its own: only the handle then moves the sheet. */
  hasVerticalGestures?: boolean;
  maxHeight?: number;
  /** Receives the distance from the top of the window to the sheet's top edge. */
  animatedTop?: SharedValue<number>;
}

/** A modal bottom sheet that is as tall as its content, and scrolls when that is taller than the window. */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen, onClose, title, headerStart, headerEnd, children, isDimmed = true } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useBackHandler(isOpen, onClose);
  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.expand();
      return;
    }
    sheetRef.current?.close();
    const timeout = setTimeout(() => setIsMounted(false), durationsMs.transition);
    return () => clearTimeout(timeout);
  }, [isOpen]);

  if (!isMounted) return null;

  const renderBackdrop = (backdropProps: BottomSheetBackdropProps): ReactNode => (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Close"
      accessibilityHint=""
      onPress={onClose}
      style={[backdropProps.style, { backgroundColor: isDimmed ? colors.backdrop : 'transparent' }]}
    />
  );

  return (
    <Portal>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        animationConfigs={ANIMATION_CONFIG}
        animatedPosition={props.animatedTop}
        enablePanDownToClose
        enableContentPanningGesture={!props.hasVerticalGestures}
        activeOffsetY={[-8, 8]}
        keyboardBlurBehavior="restore"
        maxDynamicContentSize={props.maxHeight ?? windowSize.height - insets.top - spacing.xl}
        onClose={onClose}
        backdropComponent={renderBackdrop}
        style={{ marginHorizontal: Math.max((windowSize.width - MAX_CONTENT_WIDTH) / 2, 0) }}
        backgroundStyle={[
          styles.background,
          { backgroundColor: colors.surface, borderColor: colors.primary },
        ]}
        handleStyle={styles.handle}
        handleIndicatorStyle={[styles.handleIndicator, { backgroundColor: colors.outline }]}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            onAccessibilityEscape={onClose}
            style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {title !== undefined && (
              <View style={styles.header}>
                {headerStart}
                <Text variant="sheetTitle" role="heading" style={styles.title}>
                  {title}
                </Text>
                {headerEnd}
              </View>
            )}
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopWidth: borderWidths.sheet,
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: { paddingTop: 14, paddingBottom: spacing.xs },
  handleIndicator: { width: 40, height: 4 },
  content: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  header: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
});
