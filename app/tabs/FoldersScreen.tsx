import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ContinueWatching } from '@/components/library/ContinueWatching';
import { FolderListItem } from '@/components/library/FolderListItem';
import { ImportButton } from '@/components/library/ImportButton';
import { LibraryList } from '@/components/library/LibraryList';
import { ListHeading } from '@/components/library/ListHeading';
import { NoVideosState } from '@/components/library/NoVideosState';
import { TabScreen } from '@/components/library/TabScreen';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { formatCount } from '@/utils/format';

export function FoldersScreen(): ReactNode {
  const { libraryViews } = useStores();
  const rows = useSelector(() => libraryViews.getSortedFolders());
  return (
    <TabScreen title="Folders">
      <LibraryList
        data={rows}
        keyExtractor={(row) => row.folder.id}
        renderItem={({ item }) => <FolderListItem row={item} />}
        header={
          <>
            <ContinueWatching />
            <ListHeading text={formatCount(rows.length, 'folder')} isSortable />
          </>
        }
        ListFooterComponent={<ImportButton style={styles.importButton} />}
        emptyState={<NoVideosState />}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  importButton: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
