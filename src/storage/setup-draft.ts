import AsyncStorage from '@react-native-async-storage/async-storage';

// Outside the document's keys, so it is in no backup and no raw export.
const KEY = 'weekvane-setup-draft';

export async function readSetupDraft(): Promise<unknown> {
  const text = await AsyncStorage.getItem(KEY);
  return text === null ? undefined : JSON.parse(text);
}

export const writeSetupDraft = (draft: unknown): Promise<void> =>
  draft === undefined ? AsyncStorage.removeItem(KEY) : AsyncStorage.setItem(KEY, JSON.stringify(draft));
