import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useStores } from '@/contexts/StoresContext';

export function RescanButton(): ReactNode {
  const { library } = useStores();
  const isScanning = useSelector(() => library.scanState$.get() === 'scanning');
  return (
    <Button
      label={isScanning ? 'Scanning…' : 'Rescan'}
      icon="refresh"
      isDisabled={isScanning}
      onPress={library.refresh}
    />
  );
}
