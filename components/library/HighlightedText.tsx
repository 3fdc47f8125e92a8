import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { splitMatches } from '@/lib/library/search';

/** Goes inside a `Text`, whose style it inherits. */
export function HighlightedText({ text, query }: { text: string; query?: string }): ReactNode {
  const colors = useColors();
  if (!query) return text;
  return splitMatches(text, query).map((part, index) => (
    <NativeText
      key={index}
      style={part.isMatch && { backgroundColor: colors.accent, color: colors.onAccent }}
    >
      {part.text}
    </NativeText>
  ));
}
