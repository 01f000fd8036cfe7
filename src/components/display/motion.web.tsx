import { View, type ViewStyle } from 'react-native';
import { Circle } from 'react-native-svg';

import { MOTION_MS } from '../theme/shape';
import type { ArcProps, MotionProps, TransitionProps } from './motion';

// The browser's own transitions, with the rules in public/index.html, keep Reanimated out of the web build.

export function Transition({ property, ms = MOTION_MS.value, style, children }: TransitionProps) {
  return <View style={[style, { transition: `${property} ${ms}ms ease-out` } as ViewStyle]}>{children}</View>;
}

export const FadeIn = (props: MotionProps) => <View className="fade-in" {...props} />;

export const AnimatedArc = ({ start, length, circumference, ...circle }: ArcProps) => (
  <Circle {...circle} strokeDasharray={[length, circumference]} strokeDashoffset={-start} />
);
