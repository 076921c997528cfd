import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { EXERCISES, FAMILIES } from '@/catalog/catalog';
import { CATEGORIES } from '@/training/categories';
import { passesEquipment } from '@/training/equipment';
import { checkEquipment } from '../demos/checks/equipment';
import { Findings } from '../demos/checks/findings';
import { isFresh } from '../demos/demo';
import { buildCatalog, generatedFiles } from './build';
import { LINK_KINDS } from './links';
import { ASSETS_FOLDER, DEMOS_FOLDER } from './paths';
import { toId } from './record';
import { exerciseSchema, familySchema, schemaProblems } from './schema';
import { loadSources } from './sources';

const sources = loadSources();
const catalog = buildCatalog(sources);
const demos = sources.entries.map(({ exercise, variant }) => ({ ...exercise, motion: variant.motion }));
const files = readdirSync(DEMOS_FOLDER).filter(file => !file.startsWith('.'));

const count = test => EXERCISES.filter(test).length;
const idsWhere = test => EXERCISES.filter(test).map(exercise => exercise.id);
const repeats = values => values.filter((value, index) => values.indexOf(value) !== index);

describe('the records', () => {
  test('are what `npm run catalog` makes of the sources, with no problem reported', () => {
    expect(catalog.problems).toEqual([]);
    const stale = Object.entries(generatedFiles(catalog)).filter(
      ([name, text]) => readFileSync(join(ASSETS_FOLDER, name), 'utf8').replaceAll('\r\n', '\n') !== text,
    );
    expect(stale.map(([name]) => name)).toEqual([]);
  });

  test('fit their schemas', () => {
    expect(EXERCISES.flatMap(exercise => schemaProblems(exerciseSchema, exercise))).toEqual([]);
    expect(FAMILIES.flatMap(family => schemaProblems(familySchema, family))).toEqual([]);
  });

  test('offer enough for every kind of equipment', () => {
    expect(EXERCISES.length).toBeGreaterThanOrEqual(720);
    expect(count(exercise => passesEquipment(exercise, ['bodyweight']))).toBeGreaterThanOrEqual(220);
    expect(count(exercise => exercise.equipment.includes('resistanceBands'))).toBeGreaterThanOrEqual(80);
    expect(count(exercise => exercise.equipment.includes('smithMachine'))).toBeGreaterThanOrEqual(30);
  });

  test.each(CATEGORIES)('offer real choice in %s, also with no equipment', category => {
    expect(count(exercise => exercise.category === category)).toBeGreaterThanOrEqual(50);
    expect(count(exercise => exercise.category === category && exercise.isBodyweight)).toBeGreaterThanOrEqual(
      8,
    );
  });

  test('repeat no id, name or alias', () => {
    expect(repeats(EXERCISES.map(exercise => exercise.id))).toEqual([]);
    expect(repeats(EXERCISES.flatMap(({ name, aliases }) => [name, ...aliases].map(toId)))).toEqual([]);
  });

  test('link only to other exercises and families that exist', () => {
    const ids = new Set(EXERCISES.map(exercise => exercise.id));
    expect(
      idsWhere(exercise =>
        LINK_KINDS.some(kind => exercise[kind].some(id => !ids.has(id) || id === exercise.id)),
      ),
    ).toEqual([]);
    expect(idsWhere(exercise => !FAMILIES.some(family => family.id === exercise.familyId))).toEqual([]);
  });

  test('count as bodyweight only what needs no hardware', () => {
    const needsHardware = ({ implement, alsoNeeds, equipment }) =>
      implement !== 'none' ||
      alsoNeeds.length > 0 ||
      equipment.some(kind => !['bodyweight', 'mat', 'mobility'].includes(kind));
    expect(idsWhere(exercise => exercise.isBodyweight === needsHardware(exercise))).toEqual([]);
  });

  test('are tagged with the implement that their name gives', () => {
    const words = {
      dumbbell: /Dumbbell/,
      barbell: /Barbell/,
      kettlebell: /Kettlebell/,
      smith: /Smith/,
      band: /(?<!IT )\bBand\b/,
    };
    expect(
      idsWhere(({ name, implement }) =>
        Object.entries(words).some(([tag, word]) => word.test(name) && implement !== tag),
      ),
    ).toEqual([]);
  });
});

describe('the demos', () => {
  test('are all there, with no file left over', () => {
    const wanted = EXERCISES.flatMap(({ videoFile, thumbFile }) => [videoFile, thumbFile]);
    expect(wanted.filter(file => !files.includes(file))).toEqual([]);
    expect(files.filter(file => !wanted.includes(file))).toEqual([]);
  });

  test('were rendered from the present motions', () => {
    expect(
      demos
        .filter(demo => !demo.motion || !isFresh(demo, join(DEMOS_FOLDER, demo.videoFile)))
        .map(demo => demo.id),
    ).toEqual([]);
  });

  test('all differ', () => {
    const owners = new Map();
    const twins = files
      .filter(file => file.endsWith('.mp4'))
      .flatMap(file => {
        const bytes = readFileSync(join(DEMOS_FOLDER, file));
        // Only the pictures are compared, not the header that holds the fingerprint.
        const hash = createHash('sha256')
          .update(bytes.subarray(bytes.indexOf('mdat')))
          .digest('hex');
        const twin = owners.get(hash);
        owners.set(hash, file);
        return twin ? [`${twin} = ${file}`] : [];
      });
    expect(twins).toEqual([]);
  });

  test('show the equipment that their tags list, and no other', () => {
    const faults = demos
      .filter(demo => demo.motion)
      .flatMap(demo => {
        const findings = new Findings();
        checkEquipment(demo, findings);
        return findings.list().map(fault => `${demo.id} ${fault}`);
      });
    expect(faults).toEqual([]);
  });

  test('keep their names as Android resources, which drop other characters and the extension', () => {
    expect(files.filter(file => !/^[a-z0-9_]+\.(mp4|webp)$/.test(file))).toEqual([]);
  });

  test('fit in 60 MB', () => {
    expect(files.reduce((sum, file) => sum + statSync(join(DEMOS_FOLDER, file)).size, 0)).toBeLessThanOrEqual(
      60e6,
    );
  });
});
