import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useStores } from '@/contexts/StoresContext';
import { getErrorText } from '@/lib/errorText';
import type { ErrorCode } from '@/lib/errors';

interface ExportFailureProps {
  errorCode: ErrorCode;
  onRetry: () => void;
  onBack: () => void;
}

export function ExportFailure({ errorCode, onRetry, onBack }: ExportFailureProps): ReactNode {
  const { access } = useStores();
  const { title, detail } = getErrorText(errorCode);
  const needsPermission = errorCode === 'album_refused' || errorCode === 'permission_denied';
  return (
    <EmptyState
      icon={errorCode === 'insufficient_storage' ? 'harddisk-remove' : 'movie-remove-outline'}
      title={title}
      message={detail}
      isCompact
    >
      {needsPermission ? (
        <Button label="Open settings" variant="secondary" onPress={access.openSystemSettings} />
      ) : (
        <Button label="Back" variant="secondary" onPress={onBack} />
      )}
      <Button label="Try again" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
