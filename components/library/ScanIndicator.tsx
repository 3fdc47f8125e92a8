import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useStores } from '@/contexts/StoresContext';
import { useColors } from '@/hooks/useColors';

export function ScanIndicator(): ReactNode {
  const colors = useColors();
  const { library } = useStores();
  const isScanning = useSelector(() => library.scanState$.get() === 'scanning');
  return (
    isScanning && (
      <ActivityIndicator accessible aria-label="Checking for new videos" color={colors.primaryText} />
    )
  );
}
