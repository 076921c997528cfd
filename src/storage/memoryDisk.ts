import type { Disk } from './diskType';

/** A disk for tools and tests, where MMKV cannot run. */
export function memoryDisk(texts = new Map<string, string>()): Disk {
  return {
    getString: key => texts.get(key),
    set: (key, text) => void texts.set(key, text),
    remove: key => texts.delete(key),
    getAllKeys: () => [...texts.keys()],
    clearAll: () => texts.clear(),
    trim: () => {},
  };
}
