import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radii } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

/** A block in the shape of content that is loading. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const colors = useColors();
  return <View style={[{ backgroundColor: colors.surfaceVariant, borderRadius: radii.control }, style]} />;
}
