import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';

const FADE_HEIGHT = 56;

interface ScrimProps {
  edge: 'top' | 'bottom';
  /** The height of the controls at that edge. The scrim fades out beyond it. */
  height: number;
}

/** Darkens the picture behind a bar of controls, so that white text stays readable. */
export function Scrim({ edge, height }: ScrimProps): ReactNode {
  const { videoBackground } = useColors();
  const gradientId = useId();
  const isTop = edge === 'top';
  return (
    <View style={[styles.scrim, { [edge]: 0, height: height + FADE_HEIGHT }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={isTop ? 0 : 1} y2={isTop ? 1 : 0}>
            <Stop offset={0} stopColor={videoBackground} stopOpacity={0.8} />
            <Stop offset={0.55} stopColor={videoBackground} stopOpacity={0.58} />
            <Stop offset={0.85} stopColor={videoBackground} stopOpacity={0.14} />
            <Stop offset={1} stopColor={videoBackground} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
