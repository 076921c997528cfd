import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, join, resolve } from 'node:path';
import type { Exercise, Family } from '@/catalog/exercise';
import type { FamilySource, Variant } from './family';
import { FAMILIES_FOLDER } from './paths';
import { toId, toRecord } from './record';

export type Problem = { file: string; message: string };
export type Entry = { file: string; exercise: Exercise; variant: Variant };
export type Sources = { families: { file: string; family: Family }[]; entries: Entry[]; problems: Problem[] };

const load = createRequire(__filename);

/** Paths such as `legs/squat.ts`. */
function familyFiles(): string[] {
  return readdirSync(FAMILIES_FOLDER, { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith('.ts'))
    .sort();
}

/** A file that throws is reported and left out, so that it never holds up the others. */
export function loadSources(files = familyFiles()): Sources {
  const sources: Sources = { families: [], entries: [], problems: [] };
  for (const file of files) {
    try {
      const source: FamilySource = load(resolve(FAMILIES_FOLDER, file)).family;
      const { tags, variants, ...words } = source;
      const id = basename(file, '.ts');
      sources.entries.push(
        ...variants.map(variant => ({ file, variant, exercise: toRecord(id, source, variant) })),
      );
      sources.families.push({ file, family: { id, ...words } });
    } catch (error) {
      sources.problems.push({ file, message: `does not load: ${String(error)}` });
    }
  }
  return sources;
}

/** Loads only what a filter names: a file, a category folder, else a family, else an exercise by name or id. */
export function loadMatching(filter: string): Sources {
  if (filter.endsWith('.ts')) return loadSources([resolve(filter)]);
  const wanted = toId(filter);
  const files = familyFiles();
  for (const nameOf of [dirname, (file: string) => basename(file, '.ts')]) {
    const named = files.filter(file => nameOf(file) === filter);
    if (named.length) return loadSources(named);
  }
  const mentioning = files.filter(file =>
    toId(readFileSync(join(FAMILIES_FOLDER, file), 'utf8')).includes(wanted),
  );
  for (const candidates of [mentioning, files]) {
    const entries = loadSources(candidates).entries.filter(({ exercise }) => exercise.id === wanted);
    if (entries.length) return { families: [], entries, problems: [] };
  }
  const message = 'is no category folder, family or exercise (or its file does not load)';
  return { families: [], entries: [], problems: [{ file: filter, message }] };
}
