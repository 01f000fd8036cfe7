import type { DocumentPickerAsset } from 'expo-document-picker';

let downloadUrls: string[] = [];

export async function shareJson(name: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  downloadUrls.push(href);
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

export const openPicked = (asset: DocumentPickerAsset) => asset.file;

// A browser reads the chosen file where it is.
export const removePickedCopies = (): void => undefined;

export function removeExportedCopies(): void {
  downloadUrls.forEach((url) => URL.revokeObjectURL(url));
  downloadUrls = [];
}
