import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing, TOUCH_TARGET } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';

export const HEADER_HEIGHT = TOUCH_TARGET + 2 * spacing.md;

interface PlayerHeaderProps {
  isLandscape: boolean;
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

export function PlayerHeader({ isLandscape, children }: PlayerHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { library, playback } = useStores();
  const video = useSelector(playback.loader.video$);
  const detail = useSelector(() => {
    const position = playback.queue.position$.get();
    if (position) return `${position.name} · ${position.index + 1} of ${position.videos.length}`;
    return video ? library.getFolderName(video.folderId) : undefined;
  });
  const gutter = isLandscape ? spacing.lg : spacing.sm;

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View
        style={[
          styles.row,
          isLandscape && styles.spacedRow,
          { marginLeft: insets.left + gutter, marginRight: insets.right + gutter },
        ]}
      >
        <IconButton
          icon="chevron-down"
          label="Minimize player"
          variant={isLandscape ? 'overlay' : 'plain'}
          onPress={playback.minimize}
        />
        <View style={styles.titles}>
          <Text variant="title" role="heading" numberOfLines={1}>
            {video?.title}
          </Text>
          {detail !== undefined && (
            <Text variant="detail" numberOfLines={1}>
              {detail}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { pointerEvents: 'box-none' },
  row: { minHeight: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  spacedRow: { gap: spacing.sm },
  titles: { flex: 1, paddingHorizontal: spacing.xs, pointerEvents: 'none' },
});
