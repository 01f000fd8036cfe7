import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const EXPORT_FOLDER = 'exports';
// Where Android's picker leaves its copy of a chosen file.
const PICKER_FOLDER = 'DocumentPicker';

/** Hands a JSON file to the share sheet. The copy stays until the next sweep, as the receiver may still be reading. */
export async function shareJson(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, EXPORT_FOLDER, name);
  file.create({ intermediates: true, overwrite: true });
  await file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json', dialogTitle: name });
}

type PickedFile = { file: Pick<Blob, 'size' | 'arrayBuffer'>; removeCopy: () => void };

/** Any type can be picked: mail apps and older Androids label JSON as something else. */
export async function pickFile(): Promise<PickedFile | undefined> {
  // iOS makes a copy by itself, and gives its address only if no second one is asked for. Android would give the original's.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: Platform.OS !== 'ios' });
  const file = assets?.[0] && new File(assets[0].uri);
  return file && { file, removeCopy: () => file.delete() };
}

function removeFolder(name: string) {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

export const removePickedCopies = (): void => removeFolder(PICKER_FOLDER);
export const removeExportedCopies = (): void => removeFolder(EXPORT_FOLDER);
