import { Directory, File, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { MODEL_FILE, MODEL_RECORD_FILE, type ModelLocation, type ModelRecord } from './modelRecord';

/** Left free after the copy, so that the log can still be written. */
const SPARE_BYTES = 100e6;
const PROGRESS_INTERVAL_MS = 250;
/** The hash check takes the rest of the progress bar. */
const COPY_SHARE = 0.9;

function bundled(name: string): File {
  // On Android `Paths.bundle` is "asset://", which has no path to join a name to.
  return Platform.OS === 'android' ? new File(`asset:///${name}`) : new File(Paths.bundle, name);
}

export async function readModelRecord(): Promise<ModelRecord | undefined> {
  const record = bundled(MODEL_RECORD_FILE);
  return record.exists && bundled(MODEL_FILE).exists ? record.json() : undefined;
}

async function copyChecked(record: ModelRecord, part: File, onProgress: (progress: number) => void) {
  onProgress(0);
  const timer = setInterval(() => onProgress((COPY_SHARE * part.size) / record.bytes), PROGRESS_INTERVAL_MS);
  await bundled(MODEL_FILE)
    .copy(part)
    .finally(() => clearInterval(timer));
  // `File.md5` would hold the JavaScript thread for seconds.
  const info = await getInfoAsync(part.uri, { md5: true });
  return info.exists && info.size === record.bytes && info.md5 === record.md5;
}

/** llama.rn cannot read an Android asset, so the first launch makes a copy. */
async function copyOnce(record: ModelRecord, onProgress: (progress: number) => void): Promise<ModelLocation> {
  const folder = new Directory(Paths.document, 'model');
  // Named by its hash, so that an update with another model is copied afresh.
  const copy = new File(folder, `${record.md5}.gguf`);
  const location = { path: copy.uri, isBundleResource: false };
  if (copy.exists && copy.size === record.bytes) return location;

  if (folder.exists) folder.delete();
  if (Paths.availableDiskSpace < record.bytes + SPARE_BYTES) return { problem: 'storage' };
  const part = new File(folder, 'copy.part');
  let problem: 'corrupt' | 'storage' = 'corrupt';
  try {
    folder.create();
    if (await copyChecked(record, part, onProgress)) {
      // `move` is one atomic rename; `rename` copies on Android 7.
      await part.move(copy);
      onProgress(1);
      return location;
    }
  } catch {
    problem = 'storage';
  }
  if (folder.exists) folder.delete();
  return { problem };
}

/** Gives a path that llama.rn can load. `onProgress` is called only if a copy has to be made. */
export async function locateModel(
  record: ModelRecord,
  onProgress: (progress: number) => void,
): Promise<ModelLocation> {
  if (bundled(MODEL_FILE).size !== record.bytes) return { problem: 'corrupt' };
  return Platform.OS === 'android'
    ? copyOnce(record, onProgress)
    : { path: MODEL_FILE, isBundleResource: true };
}
