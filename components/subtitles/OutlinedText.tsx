import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';

import { darkColors, fonts } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { layOutSpans } from '@/lib/subtitles/display';
import type { CueSpan } from '@/lib/subtitles/types';

const LINE_HEIGHT_RATIO = 1.3;
const OUTLINE_RATIO = 0.06;
/** React Native has one text shadow and no stroke, so black copies shifted in these directions are the outline. */
const OUTLINE_DIRECTIONS = [
  [-1, -1],
  [1, -1],
  [-1, 1],
  [1, 1],
];

function getFontFamily({ isBold, isItalic }: CueSpan): string {
  if (isBold) return isItalic ? fonts.blackItalic : fonts.black;
  return isItalic ? fonts.boldItalic : fonts.bold;
}

/** Subtitle text in the preferred size and colour, readable on any picture. */
export function OutlinedText({ spans: cueSpans }: { spans: readonly CueSpan[] }): ReactNode {
  const { subtitleSize, subtitleColor } = useSelector(useStores().preferences.values$);
  const { spans, direction } = layOutSpans(cueSpans);
  const outlineWidth = subtitleSize * OUTLINE_RATIO;
  const textStyle: TextStyle = {
    fontSize: subtitleSize,
    lineHeight: Math.round(subtitleSize * LINE_HEIGHT_RATIO),
    writingDirection: direction,
  };
  const content = spans.map((span, index) => (
    <Text key={index} style={{ fontFamily: getFontFamily(span) }}>
      {span.text}
    </Text>
  ));

  return (
    <View style={styles.container}>
      {OUTLINE_DIRECTIONS.map(([x, y], index) => (
        <Text
          key={index}
          aria-hidden
          allowFontScaling={false}
          style={[
            styles.text,
            styles.outline,
            textStyle,
            { transform: [{ translateX: x * outlineWidth }, { translateY: y * outlineWidth }] },
          ]}
        >
          {content}
        </Text>
      ))}
      <Text
        testID="subtitle-text"
        allowFontScaling={false}
        style={[styles.text, textStyle, { color: subtitleColor }]}
      >
        {content}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
  text: { fontFamily: fonts.bold, textAlign: 'center' },
  outline: { position: 'absolute', top: 0, left: 0, right: 0, color: darkColors.videoBackground },
});
