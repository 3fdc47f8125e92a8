import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { LibraryList } from '@/components/library/LibraryList';
import { ListHeading } from '@/components/library/ListHeading';
import { TabScreen } from '@/components/library/TabScreen';
import { VideoListItem } from '@/components/library/VideoListItem';
import { EmptyState } from '@/components/ui/EmptyState';
import { useStores } from '@/contexts/StoresContext';
import { useNowMs } from '@/hooks/useNowMs';
import { createHistoryRows } from '@/lib/library/history';

export function HistoryScreen(): ReactNode {
  const { library, watchHistory } = useStores();
  const { videosById } = useSelector(library.snapshot$);
  const entries = useSelector(watchHistory.entries$);
  const rows = createHistoryRows(entries.values(), videosById, useNowMs());
  const queue = { name: 'History', videos: rows.flatMap((row) => (row.kind === 'video' ? row.video : [])) };

  return (
    <TabScreen title="History">
      <LibraryList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item }) =>
          item.kind === 'day' ? (
            <ListHeading text={item.label} />
          ) : (
            <VideoListItem video={item.video} queue={queue} />
          )
        }
        emptyState={
          <EmptyState
            icon="history"
            title="Nothing watched yet"
            message="Videos that you play will show up here, grouped by day."
          />
        }
      />
    </TabScreen>
  );
}
