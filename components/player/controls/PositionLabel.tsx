import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { useStores } from '@/contexts/StoresContext';
import { formatTime } from '@/utils/format';

export function PositionLabel(): ReactNode {
  const { positionMs$ } = useStores().playback;
  const text = useSelector(() => formatTime(positionMs$.get()));
  return (
    <Text variant="label" isTabular>
      {text}
    </Text>
  );
}
