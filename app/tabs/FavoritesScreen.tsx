import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { TabScreen } from '@/components/library/TabScreen';
import { VideoList } from '@/components/library/VideoList';
import { EmptyState } from '@/components/ui/EmptyState';
import { useStores } from '@/contexts/StoresContext';

export function FavoritesScreen(): ReactNode {
  const { favorites, libraryViews } = useStores();
  const allVideos = useSelector(() => libraryViews.getSortedVideos());
  const favoritesById = useSelector(favorites.favorites$);
  return (
    <TabScreen title="Favorites">
      <VideoList
        name="Favorites"
        videos={allVideos.filter((video) => favoritesById.has(video.id))}
        emptyState={
          <EmptyState
            icon="heart-outline"
            title="No favorites yet"
            message="Touch and hold a video, then choose Favorite to keep it here."
          />
        }
      />
    </TabScreen>
  );
}
