import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createShadow, radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { FolderRow } from '@/lib/library/folderRows';
import { formatCount, formatSize } from '@/utils/format';

import { rowStyles } from './rowLayout';
import { VideoThumbnail } from './VideoThumbnail';

export function FolderListItem({
  row: { folder, newestVideo, isNameShared },
}: {
  row: FolderRow;
}): ReactNode {
  const colors = useColors();
  const navigation = useNavigation();
  const summary =
    formatCount(folder.videoCount, 'video') +
    (folder.totalBytes > 0 ? ` · ${formatSize(folder.totalBytes)}` : '');

  return (
    <Touchable
      onPress={() => navigation.navigate('Folder', { folderId: folder.id })}
      style={[rowStyles.row, styles.row]}
    >
      <View style={[styles.cover, createShadow(colors.secondary)]}>
        <VideoThumbnail video={newestVideo} style={styles.thumbnail} />
      </View>
      <View style={rowStyles.labels}>
        <Text variant="title" numberOfLines={2}>
          {folder.name}
        </Text>
        <Text variant="detail" color="textMuted" isTabular>
          {summary}
        </Text>
        {isNameShared && (
          <Text variant="detail" color="textMuted" numberOfLines={1} ellipsizeMode="head">
            {folder.path}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.lg, paddingRight: spacing.lg, paddingVertical: 11 },
  cover: { borderRadius: radii.control },
  thumbnail: { width: 88, height: 58 },
});
