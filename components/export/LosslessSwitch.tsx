import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Recipe } from '@/lib/editor/recipe';
import { findLosslessBlocker, isLosslessExport, isLosslessSource } from '@/lib/export/lossless';
import type { TimeRange } from '@/lib/media/types';
import { formatPreciseTime } from '@/utils/format';

import type { RecipeControlProps } from './types';

/** Turning the switch on also resets the output settings, so that only an edit can block it. */
const LOSSLESS_OUTPUT: Partial<Recipe> = {
  isLossless: true,
  resolution: 'original',
  quality: 'high',
  targetSizeBytes: undefined,
};

export function LosslessSwitch({
  recipe,
  mediaInfo,
  onChange,
  keyframeRange,
}: RecipeControlProps & { keyframeRange: TimeRange | null }): ReactNode {
  if (!isLosslessSource(mediaInfo, recipe.audioTrackIndex)) return null;
  const blocker = findLosslessBlocker({ ...recipe, ...LOSSLESS_OUTPUT }, mediaInfo);
  return (
    <>
      <Switch
        label="Lossless"
        detail={blocker === null ? 'Copies the video as it is, in seconds' : undefined}
        value={isLosslessExport(recipe, mediaInfo)}
        isDisabled={blocker !== null}
        onChange={(isLossless) => onChange(isLossless ? LOSSLESS_OUTPUT : { isLossless })}
      />
      {/* Outside the switch, which is too dim to read while it is disabled. */}
      {blocker !== null && (
        <Text variant="detail" color="textMuted" style={styles.blocker}>
          {blocker}
        </Text>
      )}
      {keyframeRange && (
        <Text variant="detail" color="primaryText" isTabular>
          The trim snaps to keyframes: {formatPreciseTime(keyframeRange.startMs)} –{' '}
          {formatPreciseTime(keyframeRange.endMs)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  blocker: { marginTop: -spacing.sm },
});
