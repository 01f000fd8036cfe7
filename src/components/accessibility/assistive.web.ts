import { useIsFocused } from 'expo-router';
import { useDeferredValue, type KeyboardEvent } from 'react';

const liveRegion = Object.assign(document.createElement('div'), { className: 'sr-only', ariaLive: 'polite' });
document.body.append(liveRegion);

// A new node each time, so that the same words are announced again.
export const announce = (message: string): void => liveRegion.replaceChildren(message);

export function moveFocusTo(title: HTMLElement): void {
  title.tabIndex = -1;
  title.focus({ preventScroll: true });
}

// Becoming inert restyles the whole view, so it waits a frame.
export function useInertWhenCovered() {
  const isCovered = !useIsFocused();
  return { inert: useDeferredValue(isCovered) && isCovered };
}

export const onSpaceBar = (press: () => void) => ({
  onKeyDown(event: KeyboardEvent) {
    // A real button does this by itself.
    if (event.key !== ' ' || event.target instanceof HTMLButtonElement) return;
    event.preventDefault();
    press();
  },
});
