import type { ComponentPropsWithRef, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

function Layer({ style, ...props }: ComponentPropsWithRef<typeof View>): ReactNode {
  return <View style={[styles.layer, style]} {...props} />;
}

/** An animatable view that fills its parent and lets touches pass between its children. */
export const AnimatedLayer = Animated.createAnimatedComponent(Layer);

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
