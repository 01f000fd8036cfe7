import { useNavigation } from 'expo-router';
import { useState, useSyncExternalStore } from 'react';

import type { Records } from '@/domain/model/records';
import { useApp } from '@/state/store';

type Navigation = { isFocused(): boolean; addListener(event: 'focus', listener: () => void): () => void };

function focusedRecordsSource(navigation: Navigation) {
  let shown = useApp.getState().records;
  return {
    subscribe(onChange: () => void) {
      const stops = [useApp.subscribe(onChange), navigation.addListener('focus', onChange)];
      return () => stops.forEach((stop) => stop());
    },
    read() {
      if (navigation.isFocused()) shown = useApp.getState().records ?? shown;
      if (!shown) throw new Error('This screen needs a goal.');
      return shown;
    },
  };
}

/**
 * Part of the records, for a screen that the router opens only once they exist. It redraws when that part changes,
 * and not at all behind another screen. `select` must give the same value for the same records.
 */
export function useFromRecords<Part>(select: (records: Records) => Part): Part {
  const navigation = useNavigation();
  const [source] = useState(() => focusedRecordsSource(navigation));
  return useSyncExternalStore(source.subscribe, () => select(source.read()));
}

export const useRecords = (): Records => useFromRecords((records) => records);
