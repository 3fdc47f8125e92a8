import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { OptionRow } from '@/components/ui/OptionRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { useColors } from '@/hooks/useColors';
import { SLEEP_EXTENSION_MINUTES, SLEEP_MINUTE_CHOICES, type SleepChoice } from '@/lib/player/sleepTimer';

import { SleepCountdown } from './SleepCountdown';

const MINUTE_SEGMENTS = SLEEP_MINUTE_CHOICES.map((value) => ({ value, label: `${value} min` }));

export function SleepTimerPanel(): ReactNode {
  const colors = useColors();
  const { sleepTimer } = useStores().playback;
  const choice = useSelector(sleepTimer.choice$);

  return (
    <View style={styles.panel}>
      {choice === null ? (
        <Text variant="detail" color="textMuted">
          The sound fades out over the last 10 seconds, then playback pauses. It works with the phone locked.
        </Text>
      ) : (
        <SleepCountdown />
      )}
      <SegmentedControl<SleepChoice>
        label="Sleep timer"
        segments={MINUTE_SEGMENTS}
        value={choice}
        onChange={sleepTimer.start}
      />
      <View style={[styles.option, { backgroundColor: colors.surfaceVariant }]}>
        <OptionRow
          label="End of video"
          detail="Nothing repeats or plays next"
          isSelected={choice === 'endOfVideo'}
          onPress={() => sleepTimer.start('endOfVideo')}
        />
      </View>
      {choice !== null && (
        <View style={styles.actions}>
          <Button
            label="Turn off"
            variant="secondary"
            isCompact
            onPress={sleepTimer.cancel}
            style={styles.action}
          />
          {choice !== 'endOfVideo' && (
            <Button
              label={`Add ${SLEEP_EXTENSION_MINUTES} min`}
              isCompact
              onPress={sleepTimer.extend}
              style={styles.action}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  option: { borderRadius: radii.control },
  actions: { flexDirection: 'row', gap: spacing.md },
  action: { flexGrow: 1 },
});
