import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { radii } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { Timeline } from '@/stores/editor/timeline';

const ZOOM_FACTOR = 3;
const ICON_SIZE = 20;

export function ZoomButtons({ timeline }: { timeline: Timeline }): ReactNode {
  const colors = useColors();
  const canZoomIn = useSelector(timeline.canZoomIn);
  const canZoomOut = useSelector(timeline.canZoomOut);

  return (
    <View style={styles.buttons}>
      <View style={[styles.face, { backgroundColor: colors.surfaceVariant }]} />
      <IconButton
        icon="magnify-minus-outline"
        iconSize={ICON_SIZE}
        label="Zoom the timeline out"
        disabled={!canZoomOut}
        onPress={() => timeline.zoomBy(1 / ZOOM_FACTOR)}
      />
      <IconButton
        icon="magnify-plus-outline"
        iconSize={ICON_SIZE}
        label="Zoom the timeline in"
        disabled={!canZoomIn}
        onPress={() => timeline.zoomBy(ZOOM_FACTOR)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
  face: { position: 'absolute', top: 6, bottom: 6, left: 0, right: 0, borderRadius: radii.control },
});
