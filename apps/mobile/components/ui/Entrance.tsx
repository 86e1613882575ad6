import type { PropsWithChildren, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const keyframes = {
  fade: { from: { opacity: 0 } },
  rise: { from: { opacity: 0, transform: [{ translateY: 18 }] } },
  grow: { from: { opacity: 0, transform: [{ scale: 0.92 }] } },
};

interface Props extends PropsWithChildren {
  effect?: keyof typeof keyframes;
  style?: ViewStyle;
}

/** Plays once, when its content first appears, and never holds up a tap. */
export function Entrance({ effect = 'rise', style, children }: Props): ReactNode {
  const motion = !useReducedMotion() && {
    animationName: keyframes[effect],
    animationDuration: 220,
    animationTimingFunction: 'ease-out' as const,
  };
  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}
