import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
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
  // No copy: Android would make it on the main thread, before a huge file could be refused.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  if (!assets) return { kind: 'none' };
  const file = new File(assets[0].uri);
  try {
    return (assets[0].size ?? file.size) > maxBytes
      ? { kind: 'tooLarge' }
      : { kind: 'text', text: await file.text() };
  } finally {
    // iOS hands over a copy of its own, which holds the chat. On Android this is the trainee's file itself.
    if (Platform.OS === 'ios' && file.exists) file.delete();
  }
}
