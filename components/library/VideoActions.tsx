import { useSelector } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionRow } from '@/components/ui/ActionRow';
import { useStores } from '@/contexts/StoresContext';
import { useShareVideo } from '@/hooks/useShareVideo';
import type { VideoItem } from '@/lib/library/types';
import { joinLabels } from '@/lib/media/labels';
import { getExtension } from '@/utils/fileName';
import { formatSize, formatTime } from '@/utils/format';

import { SheetVideoHeader } from './SheetVideoHeader';

interface VideoActionsProps {
  video: VideoItem;
  onShowInfo: () => void;
  onConvert: () => void;
  onClose: () => void;
}

export function VideoActions({ video, onShowInfo, onConvert, onClose }: VideoActionsProps): ReactNode {
  const navigation = useNavigation();
  const { favorites, library, notifications, watchHistory } = useStores();
  const shareVideo = useShareVideo();
  const isFavorite = useSelector(() => favorites.isFavorite(video.id));
  const isInHistory = useSelector(
    () => watchHistory.entries$.get().has(video.id) || watchHistory.getPlaybackState(video.id) !== undefined,
  );
  const detail = joinLabels(
    library.getFolderName(video.folderId),
    video.durationMs > 0 && formatTime(video.durationMs),
    video.sizeBytes > 0 && formatSize(video.sizeBytes),
  );

  function toggleFavorite(): void {
    onClose();
    favorites.setFavorite(video.id, !isFavorite);
    if (isFavorite)
      notifications.show('Removed from favorites', {
        label: 'Undo',
        onPress: () => favorites.setFavorite(video.id, true),
      });
  }

  function removeFromHistory(): void {
    onClose();
    const restoreVideo = watchHistory.removeVideo(video.id);
    notifications.show('Removed from history', { label: 'Undo', onPress: restoreVideo });
  }

  function openEditor(): void {
    onClose();
    navigation.navigate('Editor', { video });
  }

  function openShareSheet(): void {
    onClose();
    shareVideo(video);
  }

  return (
    <>
      <SheetVideoHeader video={video} title={video.title} detail={detail} />
      <View>
        <ActionRow
          icon={isFavorite ? 'heart-off-outline' : 'heart-outline'}
          label={isFavorite ? 'Remove from favorites' : 'Favorite'}
          onPress={toggleFavorite}
        />
        <ActionRow icon="information-outline" label="Info" onPress={onShowInfo} />
        <ActionRow icon="content-cut" label="Edit" onPress={openEditor} />
        {getExtension(video.fileName) !== 'mp4' && (
          <ActionRow icon="swap-horizontal" label="Convert to MP4" onPress={onConvert} />
        )}
        <ActionRow icon="share-variant-outline" label="Share" onPress={openShareSheet} />
        {isInHistory && (
          <ActionRow icon="playlist-remove" label="Remove from history" onPress={removeFromHistory} />
        )}
      </View>
    </>
  );
}
