import type { Settings } from '@/training/records';
import { commit, database, useStored } from './database';

export function getSettings(): Settings {
  return database.settings();
}

export function useSettings(): Settings {
  return useStored(getSettings);
}

export function updateSettings(change: Partial<Settings>): boolean {
  return commit(() => database.saveSettings({ ...getSettings(), ...change }));
}
