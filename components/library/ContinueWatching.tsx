import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { selectContinueWatching } from '@/lib/player/resume';

import { ContinueWatchingCard } from './ContinueWatchingCard';
import { ListHeading } from './ListHeading';

export function ContinueWatching(): ReactNode {
  const { library, watchHistory } = useStores();
  const { videosById } = useSelector(library.snapshot$);
  const playbackStates = useSelector(watchHistory.playbackStates$);
  const states = selectContinueWatching(playbackStates.values(), (videoId) => videosById.has(videoId));
  if (states.length === 0) return null;

  return (
    <>
      <ListHeading text="Continue watching" />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
        {states.map(({ videoId, positionMs, durationMs }) => {
          const video = videosById.get(videoId);
          return (
            video && (
              <ContinueWatchingCard key={videoId} video={video} remainingMs={durationMs - positionMs} />
            )
          );
        })}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
