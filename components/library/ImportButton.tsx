import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/contexts/ServicesContext';
import { useStores } from '@/contexts/StoresContext';

export function ImportButton({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { mediaStore } = useServices();
  const { access } = useStores();
  if (!mediaStore.supportsImport) return null;
  return (
    <Button
      label="Import from Files"
      icon="tray-arrow-down"
      variant="secondary"
      onPress={access.importVideos}
      style={style}
    />
  );
}
