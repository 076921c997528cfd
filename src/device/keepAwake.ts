import { useKeepAwake } from 'expo-keep-awake';

/** A locked phone cannot signal the end of a rest, so the screen stays on while the caller is mounted. */
export function useScreenAwake(): void {
  // A browser may refuse the lock, and then there is none to give back.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
