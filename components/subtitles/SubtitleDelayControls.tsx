import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Stepper } from '@/components/ui/Stepper';
import { useStores } from '@/contexts/StoresContext';
import { DELAY_STEP_MS, MAX_DELAY_MS } from '@/lib/subtitles/display';
import { formatSigned } from '@/utils/format';

/** Holding the stepper would take most of a minute to reach the limit. */
const COARSE_STEP_SECONDS = 5;

export function SubtitleDelayControls(): ReactNode {
  const { subtitles } = useStores();
  const delayMs = useSelector(subtitles.delayMs$);
  const renderCoarseStep = (seconds: number): ReactNode => (
    <Button
      label={`${formatSigned(seconds)} sec`}
      variant="link"
      isDisabled={delayMs === Math.sign(seconds) * MAX_DELAY_MS}
      onPress={() => subtitles.setDelayMs(delayMs + seconds * 1000)}
    />
  );

  return (
    <View>
      <Field label="Delay" isInline>
        <Stepper
          label="subtitle delay"
          value={delayMs}
          min={-MAX_DELAY_MS}
          max={MAX_DELAY_MS}
          step={DELAY_STEP_MS}
          formatValue={(valueMs) => `${formatSigned(valueMs / 1000, 1)} s`}
          onChange={subtitles.setDelayMs}
        />
      </Field>
      <View style={styles.shortcuts}>
        {renderCoarseStep(-COARSE_STEP_SECONDS)}
        <Button
          label="Reset"
          variant="link"
          isDisabled={delayMs === 0}
          onPress={() => subtitles.setDelayMs(0)}
        />
        {renderCoarseStep(COARSE_STEP_SECONDS)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
