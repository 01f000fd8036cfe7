import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { Damage } from '@/domain/backup/damage';
import { dayOf, type Day } from '@/domain/model/calendar';
import { freshSettings, type Now, type StoredDocument } from '@/domain/model/records';

export type AppState = StoredDocument & {
  /** Until this is `ready`, `records` being null says nothing about what is stored. */
  load: { status: 'loading' | 'ready' } | { status: 'unreadable'; reason: string };
  /** What the launch found wrong with storage, until the user has accepted it. */
  damage?: Damage;
  /** Another browser tab has saved since this one loaded. */
  isOutdated?: boolean;
  /** True from a change until a write that holds it has succeeded. */
  hasUnsaved: boolean;
  /** Setup's half-typed form, as it was stored. Setup checks its shape. */
  setupDraft?: unknown;
  /** Why the latest changes are on screen but not yet on the phone. */
  saveFailure?: string;
  today: Day;
  instant: string;
};

export function readClock(): Now {
  const date = new Date();
  return { today: dayOf(date), instant: date.toISOString(), newId: randomUUID };
}

export const emptyDocument = (): StoredDocument => ({ records: null, settings: freshSettings(randomUUID()) });

export const useApp = create<AppState>(() => {
  const { today, instant } = readClock();
  return {
    ...emptyDocument(),
    load: { status: 'loading' },

    hasUnsaved: false,
    today,
    instant,
  };
});

export const useToday = (): Day => useApp((state) => state.today);

/** Reads the clock afresh, for the screens too. */
export function refreshClock(): Now {
  const now = readClock();
  useApp.setState({ today: now.today, instant: now.instant });
  return now;
}

/** Shows a document that is just as it is stored. */
export const showStored = (document: StoredDocument, damage?: Damage): void =>
  useApp.setState({
    ...document,
    load: { status: 'ready' },
    damage,
    isOutdated: false,
    hasUnsaved: false,
    saveFailure: undefined,
  });
