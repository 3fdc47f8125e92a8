import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { type ColorName, durationsMs, radii, SHADOW_OFFSET } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import type { TouchableProps } from './Touchable';

interface RaisedTouchableProps extends TouchableProps {
  children: ReactNode;
  /** Must set an opaque background. */
  faceStyle: StyleProp<ViewStyle>;
  shadowColor?: ColorName;
  borderRadius?: number;
}

/** A button with a hard shadow, into which it moves while pressed. */
export function RaisedTouchable({
  children,
  faceStyle,
  shadowColor = 'buttonShadow',
  borderRadius = radii.control,
  ...props
}: RaisedTouchableProps): ReactNode {
  const colors = useColors();
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { translateY: offset.get() }],
  }));
  const moveFace = (target: number): void => offset.set(withTiming(target, { duration: durationsMs.press }));

  return (
    <Pressable
      role="button"
      onPressIn={() => moveFace(SHADOW_OFFSET)}
      onPressOut={() => moveFace(0)}
      {...props}
    >
      <View style={[styles.shadow, { borderRadius, backgroundColor: colors[shadowColor] }]} />
      <Animated.View style={[{ borderRadius }, faceStyle, offsetStyle]}>{children}</Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  shadow: {
    position: 'absolute',
    top: SHADOW_OFFSET,
    left: SHADOW_OFFSET,
    right: -SHADOW_OFFSET,
    bottom: -SHADOW_OFFSET,
  },
});
