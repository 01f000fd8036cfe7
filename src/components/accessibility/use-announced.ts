import { useEffect } from 'react';
import type { TextProps } from 'react-native';

import { announce } from './assistive';

/** Props for the text that shows `message`, such that a screen reader says it when it appears. */
export function useAnnounced(message: string | undefined): TextProps {
  // On a phone the role alone announces nothing.
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
  return message ? { role: 'alert' } : {};
}
