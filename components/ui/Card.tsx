import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { borderWidths, createShadow, radii } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface CardProps extends ViewProps {
  /** Adds the thick border and the shadow, for the one card on a screen that matters most. */
  isRaised?: boolean;
}

export function Card({ isRaised, style, ...props }: CardProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.outline },
        isRaised && [styles.raised, createShadow(colors.primary)],
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: borderWidths.control, borderRadius: radii.card },
  raised: { borderWidth: borderWidths.card },
});
