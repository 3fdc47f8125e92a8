import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { getErrorText } from '@/lib/errorText';
import type { ErrorCode } from '@/lib/errors';
import { getRecoveryAction, isRetryable } from '@/lib/projects/recovery';

const ERROR_ICONS: Partial<Record<ErrorCode, IconName>> = {
  album_refused: 'lock-outline',
  cloud_only: 'cloud-outline',
  file_not_found: 'file-question-outline',
  insufficient_storage: 'harddisk-remove',
  permission_denied: 'lock-outline',
  unsupported_audio_codec: 'volume-off',
};

interface ExportFailureProps {
  errorCode: ErrorCode;
  onRetry: () => void;
  /** Returns to the options. */
  onBack: () => void;
  onEdit: () => void;
  onClose: () => void;
}

export function ExportFailure({
  errorCode,
  onRetry,
  onBack,
  onEdit,
  onClose,
}: ExportFailureProps): ReactNode {
  const { access } = useStores();
  const { title, detail } = getErrorText(errorCode);
  const canRetry = isRetryable(errorCode);
  const buttonProps = {
    retry: { label: 'Back', onPress: onBack },
    grantPermission: { label: 'Open settings', onPress: access.openSystemSettings },
    changeOutput: { label: 'Change size', onPress: onBack },
    changeLossless: { label: 'Change options', onPress: onBack },
    edit: { label: 'Change the edit', onPress: onEdit },
    none: { label: 'Close', onPress: onClose },
  }[getRecoveryAction(errorCode)];

  return (
    <>
      <EmptyState
        icon={ERROR_ICONS[errorCode] ?? 'movie-remove-outline'}
        title={title}
        message={detail}
        isCompact
      />
      <View style={styles.actions}>
        <Button {...buttonProps} variant={canRetry ? 'secondary' : 'primary'} style={styles.action} />
        {canRetry && <Button label="Try again" onPress={onRetry} style={styles.action} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1 },
});
