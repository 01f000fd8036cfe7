import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const EXPORT_FOLDER = 'exports';
// Where the picker leaves its copy of a chosen file.
const PICKER_FOLDER = 'DocumentPicker';

/** Hands a JSON file to the share sheet. The copy stays until the next sweep, as the receiver may still be reading. */
export async function shareJson(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, EXPORT_FOLDER, name);
  file.create({ intermediates: true, overwrite: true });
  await file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json', dialogTitle: name });
}

export const openPicked = (asset: DocumentPickerAsset): Pick<Blob, 'size' | 'arrayBuffer'> | undefined =>
  new File(asset.uri);

function removeFolder(name: string) {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

export const removePickedCopies = (): void => removeFolder(PICKER_FOLDER);
export const removeExportedCopies = (): void => removeFolder(EXPORT_FOLDER);
