import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs, MAX_CONTENT_WIDTH, spacing, TOUCH_TARGET } from '@/constants/theme';

import { SheetBackdrop } from './SheetBackdrop';
import { SheetBackground } from './SheetBackground';
import { SheetHandle } from './SheetHandle';
import { Text } from './Text';

const ANIMATION_CONFIG = { duration: durationsMs.transition };
const DRAG_THRESHOLDS: [number, number] = [-8, 8];

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet, and never because `isOpen` became false. */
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

/** One presentation of a `Sheet`: it slides in when it mounts and out when `isOpen` becomes false. */
export function SheetPanel(props: SheetProps & { onDraggedOut: () => void }): ReactNode {
  const { isOpen, onClose, title, headerStart, headerEnd, children, isDimmed = true } = props;
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const sheetIndex = useSharedValue(-1);
  const sheetRef = useRef<BottomSheet>(null);
  const isPresentedRef = useRef(isOpen);

  useEffect(() => {
    isPresentedRef.current = isOpen;
    if (!isOpen) sheetRef.current?.forceClose();
    return () => {
      isPresentedRef.current = false;
    };
  }, [isOpen]);

  /** The library reports the end of every closing animation, by which time the owner may have reopened the sheet. */
  function handleClosed(): void {
    if (isPresentedRef.current) props.onDraggedOut();
  }

  return (
    // While the sheet slides out, a second tap reaches neither its commands nor the screen behind it.
    <View collapsable={false} style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}>
      <SheetBackdrop sheetIndex={sheetIndex} isDimmed={isDimmed} onPress={onClose} />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        animationConfigs={ANIMATION_CONFIG}
        animatedIndex={sheetIndex}
        animatedPosition={props.animatedTop}
        enablePanDownToClose
        enableContentPanningGesture={!props.hasVerticalGestures}
        activeOffsetY={DRAG_THRESHOLDS}
        keyboardBlurBehavior="restore"
        topInset={insets.top}
        maxDynamicContentSize={props.maxHeight ?? windowSize.height - insets.top - spacing.xl}
        onClose={handleClosed}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        style={{ marginHorizontal: Math.max((windowSize.width - MAX_CONTENT_WIDTH) / 2, 0) }}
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
    </View>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'box-only' },
  content: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  header: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
});
