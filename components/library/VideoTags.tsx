import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { useStores } from '@/contexts/StoresContext';
import type { VideoItem } from '@/lib/library/types';
import { getExtension } from '@/utils/fileName';
import { formatResolution } from '@/utils/format';

import { rowStyles } from './rowLayout';

const MAX_NEW_AGE_MS = 2 * 24 * 60 * 60 * 1000;

export function VideoTags({ video, nowMs }: { video: VideoItem; nowMs: number }): ReactNode {
  const { favorites, watchHistory } = useStores();
  const isFavorite = useSelector(() => favorites.isFavorite(video.id));
  const wasPlayed = useSelector(() => watchHistory.entries$.get().has(video.id));
  const isNew = !wasPlayed && nowMs - Date.parse(video.dateModified) < MAX_NEW_AGE_MS;
  const extension = getExtension(video.fileName);

  return (
    <View style={rowStyles.tags}>
      {video.height > 0 && <Tag label={formatResolution(video)} />}
      {extension !== '' && <Tag label={extension} />}
      {video.isCloudOnly ? (
        <Tag label="In iCloud" tone="warning" />
      ) : (
        isNew && <Tag label="New" tone="accent" />
      )}
      {isFavorite && <Icon name="heart" size={16} color="primaryText" />}
    </View>
  );
}
