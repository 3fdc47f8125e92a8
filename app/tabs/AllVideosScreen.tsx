import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { ContinueWatching } from '@/components/library/ContinueWatching';
import { NoVideosState } from '@/components/library/NoVideosState';
import { TabScreen } from '@/components/library/TabScreen';
import { VideoList } from '@/components/library/VideoList';
import { useStores } from '@/contexts/StoresContext';

export function AllVideosScreen(): ReactNode {
  const { libraryViews } = useStores();
  const videos = useSelector(() => libraryViews.getSortedVideos());
  return (
    <TabScreen title="All videos">
      <VideoList
        name="All videos"
        videos={videos}
        header={<ContinueWatching />}
        emptyState={<NoVideosState />}
      />
    </TabScreen>
  );
}
