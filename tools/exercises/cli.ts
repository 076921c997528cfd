import { join } from 'node:path';
import { CATEGORIES } from '@/training/categories';
import { buildCatalog, generatedFiles } from './build';
import { ASSETS_FOLDER, writeAtomically } from './paths';
import { loadSources } from './sources';

if (process.argv.length > 2) {
  console.log(
    'Usage: npm run catalog\nBuilds exercises.json, families.json and demos.ts in assets/ from tools/exercises/families.',
  );
  process.exit(process.argv.includes('--help') ? 0 : 2);
}

const catalog = buildCatalog(loadSources());
for (const [name, content] of Object.entries(generatedFiles(catalog)))
  writeAtomically(join(ASSETS_FOLDER, name), content);

const { exercises, families, problems } = catalog;
for (const line of problems.map(({ file, message }) => `${file}: ${message}`).sort()) console.error(line);
const counts = CATEGORIES.map(
  category => `${category} ${exercises.filter(exercise => exercise.category === category).length}`,
);
console.log(
  `${exercises.length} exercises in ${families.length} families (${counts.join(', ')}); ${problems.length} problems`,
);
process.exitCode = problems.length ? 1 : 0;
