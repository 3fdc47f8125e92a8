import type { ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { type ColorName, typography } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

const MAX_FONT_SCALE = 1.6;

export interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: keyof typeof typography;
  color?: ColorName;
  /** Gives every digit the same width, for times and sizes. */
  isTabular?: boolean;
}

export function Text({ variant = 'body', color = 'text', isTabular, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, isTabular && styles.tabular, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
