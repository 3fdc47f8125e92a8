import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import type { ErrorCode } from '@/lib/errors';
import { getErrorText } from '@/lib/errorText';
import { isRetryable } from '@/lib/projects/recovery';
import type { SessionState } from '@/stores/editor/session';

const ERROR_ICONS: Partial<Record<ErrorCode, IconName>> = {
  file_not_found: 'file-question-outline',
  no_video_track: 'video-off-outline',
  cloud_only: 'cloud-outline',
  permission_denied: 'lock-outline',
};

interface SessionStatusProps {
  state: Extract<SessionState, { status: 'preparing' | 'failed' }>;
  onRetry: () => void;
  onLeave: () => void;
}

/** What the editor shows while it prepares its video, or when it cannot open it. */
export function SessionStatus({ state, onRetry, onLeave }: SessionStatusProps): ReactNode {
  if (state.status === 'preparing') {
    const percentText = `${Math.round(state.progress * 100)}%`;
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="movie-cog-outline"
          title="Getting it ready"
          message="This format needs a working copy before it can be edited. The original stays as it is."
        >
          <View style={styles.actions}>
            <View
              accessible
              role="progressbar"
              aria-label="Preparing"
              aria-valuetext={percentText}
              style={styles.progress}
            >
              <ProgressBar progress={state.progress} style={styles.progressBar} />
              <Text variant="label" isTabular style={styles.percent}>
                {percentText}
              </Text>
            </View>
            <Button label="Cancel" variant="secondary" onPress={onLeave} />
          </View>
        </EmptyState>
      </ScrollView>
    );
  }

  const { title, detail } = getErrorText(state.errorCode);
  const canRetry = isRetryable(state.errorCode);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState icon={ERROR_ICONS[state.errorCode] ?? 'movie-off-outline'} title={title} message={detail}>
        {canRetry && <Button label="Try again" onPress={onRetry} />}
        <Button label="Go back" variant={canRetry ? 'secondary' : 'primary'} onPress={onLeave} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  actions: { width: 260, gap: spacing.xl },
  progress: { flexDirection: 'row', alignItems: 'center' },
  progressBar: { flex: 1, height: 8, borderRadius: radii.tag },
  percent: { minWidth: 48, textAlign: 'right' },
});
