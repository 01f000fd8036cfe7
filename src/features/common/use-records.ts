import { useNavigation } from 'expo-router';
import { useState, useSyncExternalStore } from 'react';

import type { Records } from '@/domain/records';
import { useApp } from '@/state/store';

type Navigation = { isFocused(): boolean; addListener(event: 'focus', listener: () => void): () => void };

function whileInFront(navigation: Navigation) {
  let shown = useApp.getState().records;
  return {
    subscribe(onChange: () => void) {
      const stops = [useApp.subscribe(onChange), navigation.addListener('focus', onChange)];
      return () => stops.forEach((stop) => stop());
    },
    read() {
      if (navigation.isFocused()) shown = useApp.getState().records ?? shown;
      return shown;
    },
  };
}

/** The records, for a screen that the router only opens once they exist. Behind another screen it does not redraw. */
export function useRecords(): Records {
  const navigation = useNavigation();
  const [source] = useState(() => whileInFront(navigation));
  const records = useSyncExternalStore(source.subscribe, source.read);
  if (!records) throw new Error('This screen needs a goal.');
  return records;
}
