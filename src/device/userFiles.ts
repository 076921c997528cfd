import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickedFile, TextFile } from './userFileTypes';

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

/** The last shared file stays in the cache, since the receiving app may read it after the sheet has closed. */
export function clearSharedFiles(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

export async function shareFile({ name, text, mimeType }: TextFile): Promise<void> {
  clearSharedFiles();
  const folder = sharedFolder();
  folder.create();
  const file = new File(folder, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export async function pickFile(maxBytes: number): Promise<PickedFile> {
  // Any type: file managers often label JSON as application/octet-stream.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (!assets) return { kind: 'none' };
  const copy = new File(assets[0].uri);
  try {
    return copy.size > maxBytes ? { kind: 'tooLarge' } : { kind: 'text', text: await copy.text() };
  } finally {
    if (copy.exists) copy.delete();
  }
}
