import { canRedoSetup, firstRecords } from '@/domain/goal/setup';
import type { SetupInput } from '@/domain/input/forms';

import { commit } from './saving';
import { refreshClock, useApp } from './store';

/** Keeps the setup form's answers, or with null forgets them. It never replaces real records. */
export function setSetup(input: SetupInput | null): void {
  const { records } = useApp.getState();
  if (canRedoSetup(records)) commit({ records: input && firstRecords(input, records, refreshClock()) });
}
