import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { RaisedTouchable } from '@/components/ui/RaisedTouchable';
import { borderWidths, radii, spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { useColors } from '@/hooks/useColors';
import { usePlayButton } from '@/hooks/usePlayButton';
import { SKIP_MS } from '@/lib/player/gestures';

interface TransportButtonsProps {
  isOnPicture: boolean;
  isCompact: boolean;
}

export function TransportButtons({ isOnPicture, isCompact }: TransportButtonsProps): ReactNode {
  const colors = useColors();
  const { queue, transport, openAdjacent } = useStores().playback;
  const hasPrevious = useSelector(() => queue.getAdjacentVideo(-1) !== undefined);
  const hasNext = useSelector(() => queue.getAdjacentVideo(1) !== undefined);
  const playButton = usePlayButton();
  const playSize = isCompact ? 60 : 76;
  const queueVariant = isOnPicture ? 'overlay' : 'plain';
  const skipProps = {
    variant: isOnPicture ? 'overlay' : 'outlined',
    size: isCompact ? 48 : 56,
    iconSize: 30,
  } as const;

  return (
    <View style={[styles.row, isOnPicture ? styles.centered : styles.spread]}>
      <IconButton
        icon="skip-previous"
        label="Previous video"
        variant={queueVariant}
        disabled={!hasPrevious}
        onPress={() => void openAdjacent(-1)}
      />
      <IconButton
        icon="rewind-10"
        label="Back 10 seconds"
        onPress={() => transport.seekBy(-SKIP_MS)}
        {...skipProps}
      />
      <RaisedTouchable
        aria-label={playButton.label}
        onPress={playButton.onPress}
        borderRadius={radii.card}
        shadowColor={isOnPicture ? 'background' : 'buttonShadow'}
        faceStyle={[
          styles.play,
          { width: playSize, height: playSize, backgroundColor: colors.primary },
          { borderColor: isOnPicture ? colors.onPrimary : colors.primary },
        ]}
      >
        <Icon name={playButton.icon} size={playSize * 0.56} color="onPrimary" />
      </RaisedTouchable>
      <IconButton
        icon="fast-forward-10"
        label="Forward 10 seconds"
        onPress={() => transport.seekBy(SKIP_MS)}
        {...skipProps}
      />
      <IconButton
        icon="skip-next"
        label="Next video"
        variant={queueVariant}
        disabled={!hasNext}
        onPress={() => void openAdjacent(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  centered: { gap: spacing.xxl },
  spread: { justifyContent: 'space-between' },
  play: { alignItems: 'center', justifyContent: 'center', borderWidth: borderWidths.card },
});
