import { getDocumentAsync } from 'expo-document-picker';

let downloadUrls: string[] = [];

export async function shareJson(name: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  downloadUrls.push(href);
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

export async function pickFile() {
  const file = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0]?.file;
  return file && { file, removeCopy: removePickedCopies };
}

// A browser reads the chosen file where it is.
export const removePickedCopies = (): void => undefined;

export function removeExportedCopies(): void {
  downloadUrls.forEach((url) => URL.revokeObjectURL(url));
  downloadUrls = [];
}
