import { useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';

import { colors, durationsMs } from '../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;

interface ScalePressableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  /** The background colour while pressed; the only feedback when motion is reduced. */
  pressedColor?: string;
}

export function ScalePressable({
  style,
  pressedColor = colors.border,
  ...pressableProps
}: ScalePressableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const scale = isPressed && !isMotionReduced ? PRESSED_SCALE : 1;
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(scale, { duration: durationsMs.press }) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && { backgroundColor: pressedColor }, scaleStyle]}
      {...pressableProps}
    />
  );
}
