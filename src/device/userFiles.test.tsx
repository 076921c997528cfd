import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { clearSharedFiles, pickFile, shareFile } from './userFiles';

const mockFiles = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map(part => part.uri ?? part).join('/');
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    create = () => mockFiles.set(this.uri, '');
    write = text => mockFiles.set(this.uri, text);
    text = async () => mockFiles.get(this.uri);
    delete = () =>
      [...mockFiles.keys()].filter(uri => uri.startsWith(this.uri)).forEach(uri => mockFiles.delete(uri));
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});

beforeEach(() => mockFiles.clear());

it('shares a file from the cache, keeps only the latest, and can clear that too', async () => {
  for (const name of ['old.json', 'new.json'])
    await shareFile({ name, text: '{}', mimeType: 'application/json' });
  expect(shareAsync).toHaveBeenLastCalledWith(
    'cache/shared/new.json',
    expect.objectContaining({ mimeType: 'application/json' }),
  );
  expect([...mockFiles.keys()]).toEqual(['cache/shared', 'cache/shared/new.json']);
  clearSharedFiles();
  expect(mockFiles.size).toBe(0);
});

it.each([
  [2, { kind: 'text', text: '{}' }],
  [1, { kind: 'tooLarge' }],
])(
  'picks a file under a limit of %i bytes, and deletes only the copy that iOS makes',
  async (limit, picked) => {
    mockFiles.set('picked', '{}');
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'picked', size: 2 }] });
    expect(await pickFile(limit)).toEqual(picked);
    expect(mockFiles.has('picked')).toBe(Platform.OS === 'android');
  },
);
