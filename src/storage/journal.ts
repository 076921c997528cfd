import { z } from 'zod';
import type { Steps } from '@/training/steps';
import type { Disk } from './diskType';
import { parseJson } from './parseJson';

export const UNDO_KEY = 'undo';

/** Keys with their text, or null where they hold none. */
const textsSchema = z.array(z.tuple([z.string(), z.string().nullable()]));
type Texts = ReadonlyMap<string, string | null>;

/** Removals go first, to make room on a nearly full disk. */
function* put(disk: Disk, texts: Texts): Steps {
  for (const [key, text] of texts) if (text === null) yield void disk.remove(key);
  for (const [key, text] of texts) if (text !== null) yield disk.set(key, text);
}

/** Writes all of `after` or none of it. Until the last is written, `before` is kept on the disk. */
export function* writeAll(disk: Disk, before: Texts, after: Texts): Steps {
  if (after.size === 1) return yield* put(disk, after);
  disk.set(UNDO_KEY, JSON.stringify([...before]));
  try {
    yield* put(disk, after);
    disk.remove(UNDO_KEY);
  } catch (error) {
    yield* restore(disk, before);
    throw error;
  }
}

/** It can itself be cut short and run again. */
function* restore(disk: Disk, before: Texts): Steps {
  for (const key of before.keys()) yield void disk.remove(key);
  yield* put(disk, before);
  disk.remove(UNDO_KEY);
}

/** Undoes a change that was cut short, if there was one. Returns the record of it if that is too damaged to use. */
export function* rollBack(disk: Disk): Steps<string | undefined> {
  const text = disk.getString(UNDO_KEY);
  if (text === undefined) return undefined;
  const before = textsSchema.safeParse(parseJson(text)).data;
  if (!before) return text;
  yield* restore(disk, new Map(before));
  return undefined;
}
