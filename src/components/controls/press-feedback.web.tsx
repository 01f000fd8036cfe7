import { clsx } from 'clsx';
import { Pressable as NativePressable } from 'react-native';

import type { PressFeedbackProps } from './press-feedback';

// The browser tracks the press itself, with the rule in public/index.html, so nothing is redrawn for it.
export const PressFeedback = ({ grow, className, ...pressable }: PressFeedbackProps) => (
  <NativePressable className={clsx('pressable max-w-full', grow && 'flex-1', className)} {...pressable} />
);
