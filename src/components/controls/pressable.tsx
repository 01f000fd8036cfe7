import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { onSpaceBar } from '../accessibility/assistive';
import { useGuardedPress } from './double-tap';
import { PressFeedback, type PressFeedbackProps } from './press-feedback';

export type PressableProps = Omit<PressFeedbackProps, 'children' | 'onPress'> & {
  onPress: () => void;
  children?: ReactNode;
};

/** Everything that can be tapped: at least 44 points each way, and deaf to the stray half of a double tap. */
export const Pressable = ({ role = 'button', className, onPress, ...surface }: PressableProps) => (
  <PressFeedback
    // VoiceOver has no word for a tab.
    role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
    className={clsx('min-h-11 min-w-11', className)}
    {...useGuardedPress(onPress, surface['aria-label'])}
    {...onSpaceBar(onPress)}
    {...surface}
  />
);
