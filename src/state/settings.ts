import { EQUIPMENT, type Equipment } from '@/training/equipment';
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

/** False, with no change, for the last kind that is on. */
export function toggleEquipment(kind: Equipment): boolean {
  const owned = getSettings().equipment;
  const equipment = EQUIPMENT.filter(each => owned.includes(each) !== (each === kind));
  return equipment.length > 0 && updateSettings({ equipment });
}
