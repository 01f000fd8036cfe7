import AsyncStorage from '@react-native-async-storage/async-storage';

import { withTimeout } from './disk';

// Outside the document's keys, so it is in no backup and no raw export.
const KEY = 'weekvane-setup-draft';

export async function readSetupDraft(): Promise<unknown> {
  const text = await withTimeout(AsyncStorage.getItem(KEY));
  return text === null ? undefined : JSON.parse(text);
}

export const writeSetupDraft = (draft: unknown): Promise<void> =>
  withTimeout(
    draft === undefined ? AsyncStorage.removeItem(KEY) : AsyncStorage.setItem(KEY, JSON.stringify(draft)),
  );
