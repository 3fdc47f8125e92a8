import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { useServices } from '@/contexts/ServicesContext';
import { useStores } from '@/contexts/StoresContext';
import type { ErrorCode } from '@/lib/errors';
import { formatErrorText, getErrorText } from '@/lib/errorText';

/** The failures that lie with access to the file. Every other one lies with its content. */
const ACCESS_FAILURE_ICONS: Partial<Record<ErrorCode, IconName>> = {
  file_not_found: 'file-remove-outline',
  permission_denied: 'lock-outline',
  cloud_only: 'cloud-outline',
  insufficient_storage: 'harddisk',
  io_failure: 'file-alert-outline',
};

interface PlaybackFailureProps {
  errorCode: ErrorCode;
  isCompact: boolean;
}

export function PlaybackFailure({ errorCode, isCompact }: PlaybackFailureProps): ReactNode {
  const { mediaStore } = useServices();
  const { notifications, playback } = useStores();
  const hasNext = useSelector(() => playback.queue.getAdjacentVideo(1) !== undefined);
  const { title, detail } = getErrorText(errorCode);
  const accessIcon = ACCESS_FAILURE_ICONS[errorCode];
  const isFileGone = errorCode === 'file_not_found';

  function openSettings(): void {
    mediaStore.openSystemSettings().catch(() => notifications.show("System settings couldn't be opened."));
  }

  return (
    <EmptyState
      icon={accessIcon ?? 'movie-off-outline'}
      title={accessIcon ? title : "This file can't be played"}
      message={accessIcon ? detail : formatErrorText(errorCode)}
      isCompact={isCompact}
    >
      {!accessIcon && (
        <Button label="Info" icon="information-outline" onPress={() => playback.controls.openPanel('info')} />
      )}
      {accessIcon && !isFileGone && <Button label="Try again" onPress={() => void playback.retry()} />}
      {errorCode === 'permission_denied' ? (
        <Button label="Open settings" variant="secondary" onPress={openSettings} />
      ) : (
        <Button
          label={hasNext ? 'Play next' : 'Close'}
          variant={isFileGone ? 'primary' : 'secondary'}
          onPress={hasNext ? () => void playback.openAdjacent(1) : playback.close}
        />
      )}
    </EmptyState>
  );
}
