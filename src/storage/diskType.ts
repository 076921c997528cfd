/** The part of MMKV that the store uses. */
export type Disk = {
  getString(key: string): string | undefined;
  set(key: string, text: string): void;
  remove(key: string): unknown;
  getAllKeys(): string[];
  clearAll(): void;
  trim(): void;
};
