import { useEffect } from 'react';

import { announce } from './assistive';

/** Has a screen reader say `message` when it appears, and gives the role for the text that shows it. */
export function useAnnounced(message: string | undefined): 'alert' | undefined {
  // On a phone the role alone announces nothing.
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
  return message ? 'alert' : undefined;
}
