import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import type { PressSurfaceProps } from './press-feedback';

// The browser tracks the press itself, with the rule in public/index.html, so nothing is redrawn for it.
export const PressSurface = ({ grow, className, ...pressable }: PressSurfaceProps) => (
  <Pressable className={clsx('gives max-w-full', grow && 'flex-1', className)} {...pressable} />
);
