import { useSelector } from '@legendapp/state/react';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useStores } from '@/contexts/StoresContext';
import { useColors } from '@/hooks/useColors';
import { useListBottomPadding } from '@/hooks/useListBottomPadding';

import { SkeletonList } from './SkeletonList';

/** FlashList would otherwise follow a visible row to its new index when the order changes. */
const KEEP_SCROLL_OFFSET = { disabled: true };

interface LibraryListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'ListFooterComponent'
> {
  data: Item[];
  header?: ReactElement;
  emptyState: ReactNode;
  /** Keeps the empty state above the keyboard. */
  isEmptyStateAtTop?: boolean;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
}

/** A list of library rows, with pull to refresh and the loading, failed and empty states. */
export function LibraryList<Item>({
  header,
  emptyState,
  isEmptyStateAtTop,
  scrollResetKey,
  ...listProps
}: LibraryListProps<Item>): ReactNode {
  const colors = useColors();
  const { library } = useStores();
  const paddingBottom = useListBottomPadding();
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    if (scrollResetKey !== undefined) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);
  const [isPulled, setIsPulled] = useState(false);
  const libraryState = useSelector(() => {
    if (library.snapshot$.get().videos.length > 0) return 'ready';
    if (library.scanState$.get() === 'failed') return 'failed';
    return library.hasScanned$.get() ? 'ready' : 'loading';
  });

  async function handleRefresh(): Promise<void> {
    setIsPulled(true);
    await library.refresh();
    setIsPulled(false);
  }

  const scrollProps = {
    onScrollBeginDrag: Keyboard.dismiss,
    keyboardShouldPersistTaps: 'handled',
    refreshControl: (
      <RefreshControl
        refreshing={isPulled}
        onRefresh={handleRefresh}
        tintColor={colors.primaryText}
        colors={[colors.primaryText]}
        progressBackgroundColor={colors.surface}
      />
    ),
  } as const;

  if (libraryState === 'loading') return <SkeletonList />;
  if (listProps.data.length === 0) {
    return (
      <ScrollView
        {...scrollProps}
        contentContainerStyle={[
          isEmptyStateAtTop ? styles.topContent : styles.centeredContent,
          { paddingBottom },
        ]}
      >
        {libraryState === 'failed' ? (
          <EmptyState
            icon="alert-circle-outline"
            title="Couldn't load your videos"
            message="The phone's media library didn't answer."
          >
            <Button label="Retry" icon="refresh" onPress={library.refresh} />
          </EmptyState>
        ) : (
          emptyState
        )}
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      {...scrollProps}
      {...listProps}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  centeredContent: { flexGrow: 1 },
  topContent: { paddingTop: 48 },
});
