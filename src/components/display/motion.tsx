import type { ViewProps } from 'react-native';
import Animated, {
  FadeInDown,
  useAnimatedProps,
  useDerivedValue,
  useReducedMotion,
  withTiming,
} from 'react-native-reanimated';
import { Circle, type CircleProps } from 'react-native-svg';

import { MOTION_MS } from '../theme/shape';

export type MotionProps = Pick<ViewProps, 'style' | 'children'>;
export type TransitionProps = MotionProps & { property: 'transform' | 'width'; ms?: number };
export type ArcProps = CircleProps & { start: number; length: number; circumference: number };

/** Eases to each new value of one style. It takes no class names: style a view inside it. */
export function Transition({ property, ms = MOTION_MS.value, style, children }: TransitionProps) {
  const transitionDuration = useReducedMotion() ? 0 : ms;
  return (
    <Animated.View
      style={[
        style,
        { transitionProperty: property, transitionDuration, transitionTimingFunction: 'ease-out' },
      ]}
    >
      {children}
    </Animated.View>
  );
}

const RISE = FadeInDown.duration(MOTION_MS.step);

export const FadeIn = (props: MotionProps) => <Animated.View entering={RISE} {...props} />;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function AnimatedArc({ start, length, circumference, ...circle }: ArcProps) {
  const timing = { duration: MOTION_MS.value };
  const shownStart = useDerivedValue(() => withTiming(start, timing));
  const shownLength = useDerivedValue(() => withTiming(length, timing));
  const dashes = useAnimatedProps(() => ({
    strokeDasharray: [shownLength.get(), circumference],
    strokeDashoffset: -shownStart.get(),
  }));
  return <AnimatedCircle {...circle} animatedProps={dashes} />;
}
