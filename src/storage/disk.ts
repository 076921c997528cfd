import { createMMKV } from 'react-native-mmkv';
import type { Disk } from './diskType';

export function openDisk(): Disk {
  // By default MMKV discards its whole file when a checksum fails.
  return createMMKV({ id: 'chalkline', recoveryStrategy: 'recover-on-error' });
}
