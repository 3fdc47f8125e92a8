import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { hasAccess } from '@/stores/library/access';

import { ImportButton } from './ImportButton';
import { RescanButton } from './RescanButton';

export function NoVideosState(): ReactNode {
  const { access, library } = useStores();
  const status = useSelector(library.permissionStatus$);

  if (!hasAccess(status)) {
    const canRequest = status === 'undetermined';
    return (
      <EmptyState
        icon="folder-lock-outline"
        title="No access to videos"
        message="Allow Offcut to see your videos. They never leave your phone."
      >
        <View style={styles.actions}>
          {canRequest && <Button label="Allow access" onPress={access.requestAccess} />}
          <Button
            label="Open settings"
            icon="cog-outline"
            variant={canRequest ? 'secondary' : 'primary'}
            onPress={access.openSystemSettings}
          />
          <ImportButton />
        </View>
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
      <View style={styles.actions}>
        <RescanButton />
        <ImportButton />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.lg },
});
