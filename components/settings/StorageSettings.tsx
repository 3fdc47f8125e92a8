import { type ReactNode, useEffect, useState } from 'react';

import { ActionRow } from '@/components/ui/ActionRow';
import { Dialog } from '@/components/ui/Dialog';
import { useStores } from '@/contexts/StoresContext';
import { formatSize } from '@/utils/format';

import { SettingsSection } from './SettingsSection';

export function StorageSettings(): ReactNode {
  const { cache, notifications, watchHistory } = useStores();
  const [isConfirming, setIsConfirming] = useState(false);
  const [cacheSizeBytes, setCacheSizeBytes] = useState<number | null>(null);

  useEffect(() => {
    void cache.getSizeBytes().then(setCacheSizeBytes);
  }, [cache]);

  function clearHistory(): void {
    setIsConfirming(false);
    watchHistory.clear();
    notifications.show('History cleared');
  }

  async function clearCache(): Promise<void> {
    await cache.clear();
    setCacheSizeBytes(await cache.getSizeBytes());
  }

  return (
    <SettingsSection title="Storage">
      <ActionRow
        icon="delete-clock-outline"
        label="Clear history"
        detail="Also empties Continue watching"
        onPress={() => setIsConfirming(true)}
      />
      <ActionRow
        icon="broom"
        label="Clear cache"
        detail={`Thumbnails and temporary copies${cacheSizeBytes ? ` · ${formatSize(cacheSizeBytes)}` : ''}`}
        onPress={clearCache}
      />
      <Dialog
        isOpen={isConfirming}
        title="Clear history?"
        message="Offcut forgets what you watched and where you left off. Your videos, favorites and projects stay."
        confirmLabel="Clear"
        isDestructive
        onConfirm={clearHistory}
        onCancel={() => setIsConfirming(false)}
      />
    </SettingsSection>
  );
}
