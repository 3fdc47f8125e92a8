import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { VideoList } from '@/components/library/VideoList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { fonts, spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { getFolderIds } from '@/lib/library/folders';

import type { ScreenProps } from './routes';

export function FolderScreen({ route, navigation }: ScreenProps<'Folder'>): ReactNode {
  const { folderId } = route.params;
  const { library, libraryViews } = useStores();
  const folder = useSelector(() => library.snapshot$.get().foldersById.get(folderId));
  const allVideos = useSelector(() => libraryViews.getSortedVideos());
  const name = folder?.name ?? 'Folder';

  return (
    <Screen>
      <ScreenHeader>
        <View style={styles.titles}>
          <Text variant="title" role="heading" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {folder !== undefined && folder.path !== '' && (
            <Text variant="detail" color="textMuted" numberOfLines={1} ellipsizeMode="head">
              {folder.path}
            </Text>
          )}
        </View>
      </ScreenHeader>
      <VideoList
        name={name}
        videos={allVideos.filter((video) => getFolderIds(video).includes(folderId))}
        emptyState={
          <EmptyState
            icon="folder-open-outline"
            title="This folder is empty"
            message="Its videos were moved or deleted."
          >
            <Button label="Back to folders" onPress={() => navigation.goBack()} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, paddingRight: spacing.sm },
  name: { fontFamily: fonts.black, fontSize: 20, lineHeight: 26 },
});
