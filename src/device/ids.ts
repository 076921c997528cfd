import { randomUUID } from 'expo-crypto';
import type { Stamp } from '@/training/records';

export function newId(): string {
  return randomUUID();
}

export function newStamp(): Stamp {
  return { id: newId(), at: new Date().toISOString() };
}
