import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Exercise, Family } from '@/catalog/exercise';
import { LINK_KINDS, suggestLinks } from './links';
import { DEMOS_FOLDER } from './paths';
import { toId } from './record';
import { exerciseSchema, familySchema, schemaProblems } from './schema';
import type { Entry, Problem, Sources } from './sources';

export type Catalog = { exercises: Exercise[]; families: Family[]; problems: Problem[] };
type Report = (file: string, message: string) => void;

/** Names claim their words before aliases do. A repeated name drops its exercise, a repeated alias only itself. */
function withUniqueWords(entries: Entry[], report: Report): Entry[] {
  const owners = new Map<string, Entry>();
  const claim = (entry: Entry, word: string, what: string) => {
    const owner = owners.get(toId(word));
    if (owner)
      report(
        entry.file,
        `${entry.exercise.name}: ${what} "${word}" is taken by ${owner.exercise.name} (${owner.file})`,
      );
    else owners.set(toId(word), entry);
    return !owner;
  };
  return entries
    .filter(entry => {
      const { id, name } = entry.exercise;
      return claim(entry, name, 'name') && (id === toId(name) || claim(entry, id, 'id'));
    })
    .map(entry => {
      const aliases = entry.exercise.aliases.filter(alias => claim(entry, alias, 'alias'));
      return { ...entry, exercise: { ...entry.exercise, aliases } };
    });
}

function withLinks(entries: Entry[], report: Report): Exercise[] {
  const exercises = entries.map(entry => entry.exercise);
  const idsByName = new Map(exercises.map(({ name, id }) => [name, id]));
  return entries.map(({ file, exercise, variant }) => {
    const linked = { ...exercise };
    for (const kind of LINK_KINDS) {
      const written = variant[kind]?.flatMap(name => {
        const id = idsByName.get(name);
        if (id && id !== exercise.id) return [id];
        report(file, `${exercise.name}: ${kind} names "${name}", which is no other exercise`);
        return [];
      });
      linked[kind] = written ?? suggestLinks(kind, exercise, exercises);
    }
    return linked;
  });
}

/** Reports every problem, and still returns all that loaded. */
export function buildCatalog(sources: Sources): Catalog {
  const problems = [...sources.problems];
  const report: Report = (file, message) => problems.push({ file, message });
  const familyFiles = new Map<string, string>();
  for (const { file, family } of sources.families) {
    if (familyFiles.has(family.id)) report(file, `has the same file name as ${familyFiles.get(family.id)}`);
    familyFiles.set(family.id, file);
    for (const message of schemaProblems(familySchema, family)) report(file, message);
  }
  for (const { file, exercise } of sources.entries) {
    for (const message of schemaProblems(exerciseSchema, exercise))
      report(file, `${exercise.name}: ${message}`);
  }
  const exercises = withLinks(withUniqueWords(sources.entries, report), report);
  return { exercises, families: sources.families.map(({ family }) => family), problems };
}

const oneRecordALine = (records: object[]) =>
  `[\n${records.map(record => JSON.stringify(record)).join(',\n')}\n]\n`;

function demoModule(exercises: Exercise[]): string {
  const lines = exercises
    .filter(({ videoFile, thumbFile }) =>
      [videoFile, thumbFile].every(file => existsSync(join(DEMOS_FOLDER, file))),
    )
    .map(
      ({ id, videoFile, thumbFile }) =>
        `  '${id}': { video: require('./demos/${videoFile}'), thumb: require('./demos/${thumbFile}') },`,
    );
  return [
    '// Written by `npm run catalog`. The bundler ships only files that are required by a literal path.',
    '/* eslint-disable @typescript-eslint/no-require-imports */',
    'export const DEMO_FILES: Record<string, { video: number; thumb: number }> = {',
    ...lines,
    '};\n',
  ].join('\n');
}

/** The text of each generated file under assets/. */
export function generatedFiles({ exercises, families }: Catalog): Record<string, string> {
  return {
    'exercises.json': oneRecordALine(exercises),
    'families.json': oneRecordALine(families),
    'demos.ts': demoModule(exercises),
  };
}
