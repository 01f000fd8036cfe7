import type { ReactNode } from 'react';

// In a browser a sideways swipe belongs to the history, so rows rely on their buttons.

export const SwipeRow = ({ children }: { children: ReactNode }) => children;
export const SwipeRoot = SwipeRow;
