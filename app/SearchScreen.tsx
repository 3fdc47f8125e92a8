import { useSelector } from '@legendapp/state/react';
import { type ReactNode, useState } from 'react';

import { SearchField } from '@/components/library/SearchField';
import { VideoList } from '@/components/library/VideoList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useStores } from '@/contexts/StoresContext';

export function SearchScreen(): ReactNode {
  const { libraryViews } = useStores();
  const searchVideos = useSelector(() => libraryViews.getSearch());
  const [query, setQuery] = useState('');

  return (
    <Screen>
      <ScreenHeader>
        <SearchField onSearch={setQuery} />
      </ScreenHeader>
      <VideoList
        name="Search"
        query={query}
        videos={searchVideos(query)}
        emptyState={
          query === '' ? (
            <EmptyState
              icon="magnify"
              title="Search your videos"
              message="Type part of a title or a folder name."
              isCompact
            />
          ) : (
            <EmptyState
              icon="magnify-close"
              title="No matches"
              message="Check the spelling, or try fewer words."
              isCompact
            />
          )
        }
      />
    </Screen>
  );
}
