import { clsx } from 'clsx';
import { useState } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { Eased } from '../display/motion';
import { MOTION_MS } from '../theme/shape';

export type PressSurfaceProps = PressableProps & {
  /** Takes an equal share of its row. */
  grow?: boolean;
};

/** Gives under the finger. */
export function PressSurface({ grow, className, ...pressable }: PressSurfaceProps) {
  const [isPressed, setPressed] = useState(false);
  return (
    <Eased
      property="transform"
      ms={MOTION_MS.press}
      style={{
        flex: grow ? 1 : undefined,
        maxWidth: '100%',
        opacity: isPressed ? 0.8 : 1,
        transform: [{ scale: isPressed ? 0.98 : 1 }],
      }}
    >
      <Pressable
        className={clsx(grow && 'grow', className)}
        onPressIn={() => setPressed(true)}
        onPressOut={() => setPressed(false)}
        {...pressable}
      />
    </Eased>
  );
}
