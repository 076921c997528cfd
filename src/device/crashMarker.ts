import { File, Paths } from 'expo-file-system';

export type CrashMarker = { isSet(): boolean; set(): void; clear(): void };

/** A file that exists while the model loads. Found at a later launch, it means that the load killed the app. */
export function openCrashMarker(): CrashMarker {
  const file = new File(Paths.document, 'model-loading');
  return {
    isSet: () => file.exists,
    set: () => file.create({ overwrite: true }),
    clear() {
      if (file.exists) file.delete();
    },
  };
}
