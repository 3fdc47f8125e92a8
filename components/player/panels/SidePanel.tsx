import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { borderWidths, spacing } from '@/constants/theme';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useColors } from '@/hooks/useColors';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import type { PlayerLayout } from '@/hooks/usePlayerLayout';

interface SidePanelProps {
  layout: PlayerLayout;
  isOpen: boolean;
  onClose: () => void;
  title: string;
  headerStart?: ReactNode;
  headerEnd?: ReactNode;
  children: ReactNode;
}

/** The landscape counterpart of `Sheet`. */
export function SidePanel({
  layout,
  isOpen,
  onClose,
  title,
  headerStart,
  headerEnd,
  children,
}: SidePanelProps): ReactNode {
  const { sidePanelWidth: width, panelProgress } = layout;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isOnScreen = useIsOnScreen(isOpen, panelProgress);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - panelProgress.get()) * width }],
  }));

  useBackHandler(isOpen, onClose);

  if (!isOnScreen) return null;
  return (
    <>
      {isOpen && (
        <Pressable accessible={false} aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
      )}
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          { width, paddingTop: insets.top, paddingRight: insets.right },
          { backgroundColor: colors.surface, borderColor: colors.primary },
          slideStyle,
        ]}
      >
        <View style={styles.header}>
          {headerStart}
          <Text variant="sheetTitle" role="heading" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {headerEnd}
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView
          key={title}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', top: 0, right: 0, bottom: 0, borderLeftWidth: borderWidths.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
