import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile, TextFile } from './userFileTypes';

let sharedUrl: string | undefined;

export function clearSharedFiles(): void {
  if (sharedUrl) URL.revokeObjectURL(sharedUrl);
}

/** A browser has no share sheet to rely on, so the file is downloaded. */
export async function shareFile({ name, text, mimeType }: TextFile): Promise<void> {
  clearSharedFiles();
  sharedUrl = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: sharedUrl, download: name }).click();
}

export async function pickFile(maxBytes: number): Promise<PickedFile> {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  const file = assets?.at(0)?.file;
  if (!file) return { kind: 'none' };
  return file.size > maxBytes ? { kind: 'tooLarge' } : { kind: 'text', text: await file.text() };
}
