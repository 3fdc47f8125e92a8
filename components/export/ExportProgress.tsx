import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgressBase } from 'react-native-circular-progress-indicator';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { durationsMs, spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { useColors } from '@/hooks/useColors';
import { useNowMs } from '@/hooks/useNowMs';
import { describeTimeLeft } from '@/lib/export/sheetText';
import type { ExportJob } from '@/stores/export/exports';

import { OutdatedNotice } from './OutdatedNotice';

const RING_RADIUS = 76;
const RING_WIDTH = 14;
const CLOCK_INTERVAL_MS = 1_000;

function describeStatus({ state, isSaving, progress, startedAt }: ExportJob, nowMs: number): string {
  if (state === 'queued') return 'Waiting for another export to finish';
  return isSaving ? 'Saving to your album' : describeTimeLeft(progress, nowMs - Date.parse(startedAt));
}

export function ExportProgress({ job, onClose }: { job: ExportJob; onClose: () => void }): ReactNode {
  const colors = useColors();
  const { exports } = useStores();
  const nowMs = useNowMs(CLOCK_INTERVAL_MS);
  const percent = Math.floor(job.progress * 100);

  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label="Export progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.ring}
      >
        <CircularProgressBase
          value={percent}
          radius={RING_RADIUS}
          duration={durationsMs.transition}
          strokeLinecap="butt"
          activeStrokeColor={colors.accent}
          activeStrokeWidth={RING_WIDTH}
          inActiveStrokeColor={colors.outline}
          inActiveStrokeWidth={RING_WIDTH}
        />
        <Text variant="screenTitle" isTabular maxFontSizeMultiplier={1.2} style={styles.percent}>
          {percent}%
        </Text>
      </View>
      <Text variant="title" isTabular style={styles.centered}>
        {describeStatus(job, nowMs)}
      </Text>
      <Text variant="detail" color="textMuted" style={styles.centered}>
        You can close this and follow the export in Projects.
      </Text>
      <OutdatedNotice projectId={job.projectId} />
      <View style={styles.actions}>
        <Button
          label="Cancel"
          variant="secondary"
          isDisabled={job.isSaving}
          onPress={() => exports.cancel(job.projectId)}
          style={styles.action}
        />
        <Button label="Hide" variant="secondary" onPress={onClose} style={styles.action} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', marginVertical: spacing.md },
  percent: { position: 'absolute' },
  centered: { textAlign: 'center' },
  actions: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.md },
  action: { flex: 1 },
});
