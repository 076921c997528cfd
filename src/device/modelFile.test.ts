import { Platform } from 'react-native';
import { locateModel, readModelRecord } from './modelFile';

const mockDisk = { files: new Map(), freeBytes: 0, copy: async content => content };

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-file-system/legacy', () => ({
  async getInfoAsync(uri) {
    const content = mockDisk.files.get(uri);
    return { exists: true, size: content.length, md5: `md5-of-${content}` };
  },
}));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map(part => part.uri ?? part).join('/');
    }
    paths = () => [...mockDisk.files.keys()].filter(path => path.startsWith(this.uri));
    get exists() {
      return this.paths().length > 0;
    }
    get size() {
      return mockDisk.files.get(this.uri)?.length ?? null;
    }
    create() {}
    delete = () => this.paths().forEach(path => mockDisk.files.delete(path));
    json = () => JSON.parse(mockDisk.files.get(this.uri));
    copy = target =>
      mockDisk.copy(mockDisk.files.get(this.uri)).then(content => mockDisk.files.set(target.uri, content));
    move(target) {
      mockDisk.files.set(target.uri, mockDisk.files.get(this.uri));
      this.delete();
    }
  }
  const Paths = {
    bundle: 'bundle',
    document: 'documents',
    get availableDiskSpace() {
      return mockDisk.freeBytes;
    },
  };
  return { File: Entry, Directory: Entry, Paths };
});

const RECORD = { name: 'Test model', bytes: 7, md5: 'md5-of-weights' };
const COPY = 'documents/model/md5-of-weights.gguf';

const stored = () => [...mockDisk.files.keys()].filter(path => path.startsWith('documents'));

function install(platform, folder) {
  Platform.OS = platform;
  mockDisk.freeBytes = 1e9;
  mockDisk.copy = jest.fn(async content => content);
  mockDisk.files = new Map([
    [`${folder}/coach-model.gguf`, 'weights'],
    [`${folder}/coach-model.json`, JSON.stringify(RECORD)],
  ]);
}

describe('on Android', () => {
  beforeEach(() => install('android', 'asset://'));

  it('finds no model in a build whose file was removed', async () => {
    expect(await readModelRecord()).toEqual(RECORD);
    mockDisk.files.delete('asset:///coach-model.gguf');
    expect(await readModelRecord()).toBeUndefined();
  });

  it('copies the model at the first launch only, with progress', async () => {
    mockDisk.copy.mockImplementation(async content => {
      mockDisk.files.set('documents/model/copy.part', 'wei');
      await new Promise(resolve => setTimeout(resolve, 300));
      return content;
    });
    const onProgress = jest.fn();
    expect(await locateModel(RECORD, onProgress)).toEqual({ path: COPY, isBundleResource: false });
    expect(await locateModel(RECORD, onProgress)).toEqual({ path: COPY, isBundleResource: false });
    expect([...new Set(onProgress.mock.calls.flat())]).toEqual([0, (0.9 * 3) / 7, 1]);
    expect(mockDisk.copy).toHaveBeenCalledTimes(1);
  });

  it("clears an interrupted copy and an earlier version's model", async () => {
    mockDisk.files.set('documents/model/copy.part', 'wei').set('documents/model/older.gguf', 'older');
    await locateModel(RECORD, () => {});
    expect(stored()).toEqual([COPY]);
  });

  it.each([
    ['the phone is full', 'storage', () => (mockDisk.freeBytes = 50e6)],
    ['the write fails', 'storage', () => mockDisk.copy.mockRejectedValue(new Error('ENOSPC'))],
    [
      'the copy has the right size and wrong bytes',
      'corrupt',
      () => mockDisk.copy.mockResolvedValue('weightz'),
    ],
  ])('keeps nothing when %s', async (_case, problem, arrange) => {
    arrange();
    expect(await locateModel(RECORD, () => {})).toEqual({ problem });
    expect(stored()).toEqual([]);
  });
});

it('loads straight from the bundle on iOS, if the size is right', async () => {
  install('ios', 'bundle');
  expect(await locateModel(RECORD, () => {})).toEqual({ path: 'coach-model.gguf', isBundleResource: true });
  expect(await locateModel({ ...RECORD, bytes: 8 }, () => {})).toEqual({ problem: 'corrupt' });
});
