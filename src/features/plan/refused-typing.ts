import { useEffect } from 'react';

const refusals = new Set<() => void>();

/** Registers a time field for as long as it holds text that the plan has not taken. */
export function useRefusedTyping(isRefused: boolean, show: () => void): void {
  useEffect(() => {
    if (!isRefused) return undefined;
    refusals.add(show);
    return () => void refusals.delete(show);
  }, [isRefused, show]);
}

/**
 * Whether a time field holds text that the plan has not taken. That field then shows why, and comes into view.
 * Any button that leaves the plan asks first, since on a phone its tap does not blur the field.
 */
export function hasRefusedTyping(): boolean {
  refusals.forEach((show) => show());
  return refusals.size > 0;
}
