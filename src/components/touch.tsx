import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

import { onSpaceBar } from './assistive';
import { Eased } from './motion';
import { MOTION_MS } from './theme/shape';

export type TouchProps = Omit<PressableProps, 'children' | 'onPress'> & {
  onPress: () => void;
  children?: ReactNode;
  /** Takes an equal share of its row. */
  grow?: boolean;
};

/** Everything that can be tapped: at least 44 points each way, and it gives under the finger. */
export function Touch({ grow, role = 'button', className, onPress, ...pressable }: TouchProps) {
  const [isPressed, setPressed] = useState(false);
  return (
    <Eased
      property="transform"
      ms={MOTION_MS.press}
      style={{
        flex: grow ? 1 : undefined,
        opacity: isPressed ? 0.8 : 1,
        transform: [{ scale: isPressed ? 0.98 : 1 }],
      }}
    >
      <Pressable
        // VoiceOver has no word for a tab.
        role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
        className={clsx('min-h-11 min-w-11', grow && 'grow', className)}
        onPress={() => onPress()}
        onPressIn={() => setPressed(true)}
        onPressOut={() => setPressed(false)}
        {...onSpaceBar(onPress)}
        {...pressable}
      />
    </Eased>
  );
}
