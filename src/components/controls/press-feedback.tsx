import { clsx } from 'clsx';
import { useState } from 'react';
import { Pressable as NativePressable, type PressableProps as NativePressableProps } from 'react-native';

import { Transition } from '../display/motion';
import { MOTION_MS } from '../theme/shape';

export type PressFeedbackProps = NativePressableProps & {
  /** Takes an equal share of its row. */
  grow?: boolean;
};

/** Shrinks and dims while it is pressed. */
export function PressFeedback({ grow, className, ...pressable }: PressFeedbackProps) {
  const [isPressed, setPressed] = useState(false);
  return (
    <Transition
      property="transform"
      ms={MOTION_MS.press}
      style={{
        flex: grow ? 1 : undefined,
        maxWidth: '100%',
        opacity: isPressed ? 0.8 : 1,
        transform: [{ scale: isPressed ? 0.98 : 1 }],
      }}
    >
      <NativePressable
        className={clsx(grow && 'grow', className)}
        onPressIn={() => setPressed(true)}
        onPressOut={() => setPressed(false)}
        {...pressable}
      />
    </Transition>
  );
}
