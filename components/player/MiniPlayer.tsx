import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MINI_PLAYER_HEIGHT, spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { useColors } from '@/hooks/useColors';
import { usePlayButton } from '@/hooks/usePlayButton';
import { MINI_PROGRESS_HEIGHT, type PlayerLayout } from '@/hooks/usePlayerLayout';

import { MiniPlayerProgress } from './MiniPlayerProgress';
import { MiniPlayerStatus } from './MiniPlayerStatus';

/** The docked bar. `VideoSurface` draws the live picture over the space at its start. */
export function MiniPlayer({ layout }: { layout: PlayerLayout }): ReactNode {
  const { miniBarRect, miniFrameRect, expansion } = layout;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { playback } = useStores();
  const title = useSelector(() => playback.loader.video$.get()?.title);
  const isLoaded = useSelector(() => playback.loadedVideo$.get() !== null);
  const playButton = usePlayButton();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(expansion.get(), [0, 0.2], [1, 0], 'clamp'),
  }));

  return (
    <Animated.View style={[styles.bar, miniBarRect, { backgroundColor: colors.background }, fadeStyle]}>
      <MiniPlayerProgress />
      <View style={[styles.row, { paddingRight: insets.right + spacing.xs }]}>
        <Touchable
          aria-label={`Expand player: ${title}`}
          onPress={playback.expand}
          style={[styles.summary, { paddingLeft: miniFrameRect.left + miniFrameRect.width + spacing.md }]}
        >
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
          <MiniPlayerStatus />
        </Touchable>
        {isLoaded && <IconButton {...playButton} iconSize={28} />}
        <IconButton icon="close" label="Close player" onPress={playback.close} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute' },
  row: {
    height: MINI_PLAYER_HEIGHT - MINI_PROGRESS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  summary: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
