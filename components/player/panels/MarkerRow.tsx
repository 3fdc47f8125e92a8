import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useStores } from '@/contexts/StoresContext';
import { useRepeatingPress } from '@/hooks/useRepeatingPress';
import { getMarkerPositionMs, type MarkerName } from '@/lib/player/abRepeat';
import { formatPreciseTime } from '@/utils/format';

const NUDGE_MS = 100;

export function MarkerRow({ name }: { name: MarkerName }): ReactNode {
  const { haptics } = useServices();
  const { abRepeat } = useStores().playback;
  const markers = useSelector(abRepeat.markers$);
  const positionMs = getMarkerPositionMs(markers, name);
  const isSet = positionMs !== null;
  const isNextStep = !isSet && (name === 'A' || markers.startMs !== null);
  const earlierHandlers = useRepeatingPress(isSet, () => abRepeat.nudgeMarker(name, -NUDGE_MS));
  const laterHandlers = useRepeatingPress(isSet, () => abRepeat.nudgeMarker(name, NUDGE_MS));

  function setMarker(): void {
    abRepeat.setMarkerAtPlayhead(name);
    haptics.trigger(abRepeat.problem$.peek() ? 'warning' : 'selection');
  }

  return (
    <View style={styles.row}>
      <Button
        label={`Set ${name}`}
        variant={isNextStep ? 'primary' : 'secondary'}
        isCompact
        onPress={setMarker}
        style={styles.button}
      />
      <IconButton
        icon="minus"
        label={`Move ${name} earlier`}
        variant="outlined"
        disabled={!isSet}
        {...earlierHandlers}
      />
      <Text
        variant={isSet ? 'title' : 'detail'}
        color={isSet ? 'text' : 'textMuted'}
        isTabular
        style={styles.time}
      >
        {isSet ? formatPreciseTime(positionMs) : 'Not set'}
      </Text>
      <IconButton
        icon="plus"
        label={`Move ${name} later`}
        variant="outlined"
        disabled={!isSet}
        {...laterHandlers}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  button: { flex: 1, marginRight: spacing.md },
  time: { minWidth: 84, textAlign: 'center' },
});
