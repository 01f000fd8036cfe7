import { useDeferredValue, type ReactNode } from 'react';

/** For what is below the fold or slow to draw: it follows the rest of a new screen by a frame. */
export const AfterPaint = ({ children, placeholder }: { children: ReactNode; placeholder?: ReactNode }) =>
  useDeferredValue(true, false) ? children : placeholder;
