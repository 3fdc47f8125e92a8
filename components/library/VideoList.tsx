import type { ReactNode } from 'react';

import type { VideoItem } from '@/lib/library/types';
import { formatCount } from '@/utils/format';

import { LibraryList } from './LibraryList';
import { ListHeading } from './ListHeading';
import { VideoListItem } from './VideoListItem';

interface VideoListProps {
  /** Shown in the player as the name of the queue. */
  name: string;
  videos: VideoItem[];
  /** Marks a list of search results, and is highlighted in them. */
  query?: string;
  header?: ReactNode;
  emptyState: ReactNode;
}

export function VideoList({ name, videos, query, header, emptyState }: VideoListProps): ReactNode {
  const queue = { name, videos };
  return (
    <LibraryList
      scrollResetKey={query}
      data={videos}
      keyExtractor={(video) => video.id}
      renderItem={({ item }) => <VideoListItem video={item} queue={queue} query={query} />}
      header={
        <>
          {header}
          <ListHeading text={formatCount(videos.length, 'video')} isSortable />
        </>
      }
      emptyState={emptyState}
      isEmptyStateAtTop={query !== undefined}
    />
  );
}
