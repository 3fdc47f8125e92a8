import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { useStores } from '@/contexts/StoresContext';
import { getErrorText } from '@/lib/errorText';
import { formatTime } from '@/utils/format';

export function MiniPlayerStatus(): ReactNode {
  const { loader, transport } = useStores().playback;
  const text = useSelector(() => {
    const state = loader.state$.get();
    if (state.status === 'failed') return getErrorText(state.errorCode).title;
    if (state.status === 'preparing') return `Preparing · ${Math.round(state.progress * 100)}%`;
    if (state.status !== 'ready') return 'Opening…';
    if (transport.isEnded$.get()) return 'Finished';
    return `${formatTime(transport.positionMs$.get())} / ${formatTime(loader.durationMs$.get())}`;
  });
  return (
    <Text variant="detail" color="textMuted" numberOfLines={1} isTabular>
      {text}
    </Text>
  );
}
