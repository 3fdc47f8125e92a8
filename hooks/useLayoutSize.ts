import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/lib/media/types';

/** The size of the view that is given the returned `onLayout` handler. It is 0 × 0 before the first layout. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return [size, ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })];
}
