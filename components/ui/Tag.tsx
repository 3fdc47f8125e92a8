import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radii } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Text } from './Text';

const TONES = {
  neutral: { fill: 'surfaceVariant', text: 'text' },
  primary: { fill: 'primary', text: 'onPrimary' },
  accent: { fill: 'accent', text: 'onAccent' },
  success: { fill: 'success', text: 'onAccent' },
  warning: { fill: 'warning', text: 'onAccent' },
  error: { fill: 'error', text: 'onPrimary' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

export type TagTone = keyof typeof TONES;

export function Tag({ label, tone = 'neutral' }: { label: string; tone?: TagTone }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.tag, { backgroundColor: colors[TONES[tone].fill] }]}>
      <Text variant="tag" color={TONES[tone].text} numberOfLines={1} isTabular>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 6, paddingVertical: 1, borderRadius: radii.tag },
});
