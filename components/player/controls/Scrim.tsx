import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';

const FADE_HEIGHT = 40;

/** Darkens the picture behind the bar of controls that it is in, so that white text stays readable. */
export function Scrim({ edge }: { edge: 'top' | 'bottom' }): ReactNode {
  const { videoBackground } = useColors();
  const gradientId = useId();
  const isTop = edge === 'top';
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim, styles[edge]]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={isTop ? 0 : 1} y2={isTop ? 1 : 0}>
            <Stop offset={0} stopColor={videoBackground} stopOpacity={0.85} />
            <Stop offset={0.6} stopColor={videoBackground} stopOpacity={0.58} />
            <Stop offset={1} stopColor={videoBackground} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { pointerEvents: 'none' },
  top: { bottom: -FADE_HEIGHT },
  bottom: { top: -FADE_HEIGHT },
});
