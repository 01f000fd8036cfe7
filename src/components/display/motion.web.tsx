import { View, type ViewStyle } from 'react-native';
import { Circle } from 'react-native-svg';

import type { ArcProps, EasedProps, MovingProps } from './motion';
import { MOTION_MS } from '../theme/shape';

// The browser's own transitions, with the rules in public/index.html, keep Reanimated out of the web build.

export function Eased({ property, ms = MOTION_MS.value, style, children }: EasedProps) {
  return <View style={[style, { transition: `${property} ${ms}ms ease-out` } as ViewStyle]}>{children}</View>;
}

export const Appear = (props: MovingProps) => <View className="appear" {...props} />;

export const EasedArc = ({ start, length, circumference, ...circle }: ArcProps) => (
  <Circle {...circle} strokeDasharray={[length, circumference]} strokeDashoffset={-start} />
);
