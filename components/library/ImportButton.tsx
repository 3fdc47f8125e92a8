import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useStores } from '@/contexts/StoresContext';

export function ImportButton(): ReactNode {
  const { mediaStore } = useServices();
  const { access } = useStores();
  if (!mediaStore.supportsImport) return null;
  return (
    <Button
      label="Import from Files"
      icon="tray-arrow-down"
      variant="secondary"
      onPress={access.importVideos}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
