import { useDeferredValue, type ReactNode } from 'react';

/** How many of a screen's tall cards or rows lie above the fold. */
export const CARDS_IN_VIEW = 2;

type Props = { children: ReactNode; placeholder?: ReactNode; when?: boolean };

/** For what is below the fold or slow to draw: it follows the rest of a new screen by a frame. */
export const AfterPaint = ({ children, placeholder, when = true }: Props) =>
  useDeferredValue(true, !when) ? children : placeholder;
