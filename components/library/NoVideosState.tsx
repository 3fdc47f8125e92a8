import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useServices } from '@/contexts/ServicesContext';
import { useStores } from '@/contexts/StoresContext';
import { hasAccess } from '@/stores/library/access';

export function NoVideosState(): ReactNode {
  const { mediaStore } = useServices();
  const { access, library } = useStores();
  const status = useSelector(library.permissionStatus$);
  const importButton = mediaStore.supportsImport && (
    <Button
      label="Import from Files"
      icon="tray-arrow-down"
      variant="secondary"
      onPress={access.importVideos}
    />
  );

  if (!hasAccess(status)) {
    const canRequest = status === 'undetermined';
    return (
      <EmptyState
        icon="folder-lock-outline"
        title="No access to videos"
        message="Allow Offcut to see your videos. They never leave your phone."
      >
        {canRequest && <Button label="Allow access" onPress={access.requestAccess} />}
        <Button
          label="Open settings"
          icon="cog-outline"
          variant={canRequest ? 'secondary' : 'primary'}
          onPress={access.openSystemSettings}
        />
        {importButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="movie-open-outline"
      title="No videos found"
      message={
        status === 'partial'
          ? 'Use Manage selection to choose the videos that Offcut can see.'
          : 'Videos that you record or download will show up here.'
      }
    >
      <Button label="Rescan" icon="refresh" onPress={library.refresh} />
      {importButton}
    </EmptyState>
  );
}
