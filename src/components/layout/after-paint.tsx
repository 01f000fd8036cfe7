import { useDeferredValue, type ReactNode } from 'react';

/** For what is below the fold or slow to draw: it follows the rest of a new screen by a frame. */
export const AfterPaint = ({ children, placeholder }: { children: ReactNode; placeholder?: ReactNode }) =>
  useDeferredValue(true, false) ? children : placeholder;

const CARDS_IN_VIEW = 2;

/** Tall cards, of which those past the fold follow by a frame. */
export const TallCards = ({ children }: { children: ReactNode[] }) => (
  <>
    {children.slice(0, CARDS_IN_VIEW)}
    <AfterPaint>{children.slice(CARDS_IN_VIEW)}</AfterPaint>
  </>
);
