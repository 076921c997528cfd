import { createHash } from 'node:crypto';
import { mkdirSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { parseArgs } from 'node:util';
import { DEMOS_FOLDER } from '../exercises/paths';
import { loadMatching, loadSources } from '../exercises/sources';
import { loadBody } from './body/mesh';
import { findDuplicates, type Trace, traceOf } from './checks/duplicates';
import { checkEquipment } from './checks/equipment';
import { Findings } from './checks/findings';
import { checkSkeleton } from './checks/skeleton';
import { checkSkin } from './checks/skin';
import { type Demo, isFresh } from './demo';
import { describeKeys } from './output/describe';
import { SHEET_MODES, type SheetOptions, writeSheets } from './output/sheet';
import { writeVideo } from './output/video';
import { animate } from './pose/animation';

const HELP = `Usage: npm run demos -- COMMAND [FILTER...] [options]

A filter is a category folder, a family, a family file's path, or an exercise's name or id. With none, all are taken.
Every command but "pose" needs BODY_DATA, the folder of MakeHuman's mesh (see docs/exercises.md).

  check    Runs the geometric checks.
  pose     Prints each key as it was solved: landmarks and joint angles.
             --key N         only this key
  sheet    Draws contact sheets, and prints their paths.
             --mode base     start, middle, peak and true side view (default)
                    compact  start and peak of many exercises
                    strip    6 or 12 moments in a row
                    blind    numbered rows of a random sample, with the names in a .key.txt file
             --out FILE.png  --size PIXELS  --view=AZIMUTH,ELEVATION
             --sample N      how many for blind (60), and --seed TEXT to choose them
  render   Writes the video and thumbnail of each changed demo that passes the checks to assets/demos.
             --force         also the unchanged ones
             --out FOLDER    somewhere else`;

const text = { type: 'string' } as const;
const flag = { type: 'boolean' } as const;
const OPTIONS = {
  mode: text,
  out: text,
  size: text,
  view: text,
  key: text,
  sample: text,
  seed: text,
  force: flag,
  help: flag,
};
type Options = ReturnType<typeof parseArgs<{ options: typeof OPTIONS }>>['values'];

function fail(message: string): void {
  console.log(message);
  process.exitCode = 1;
}

function loadDemos(filters: string[]): Demo[] {
  const loaded = filters.length ? filters.map(loadMatching) : [loadSources()];
  for (const { file, message } of loaded.flatMap(sources => sources.problems)) fail(`${file} ${message}`);
  // Filters may overlap.
  const entries = [
    ...new Map(loaded.flatMap(sources => sources.entries).map(entry => [entry.exercise.id, entry])).values(),
  ];
  const missing = entries.filter(({ variant }) => !variant.motion).map(({ exercise }) => exercise.id);
  if (missing.length)
    fail(
      `${missing.length} without a motion: ${missing.slice(0, 8).join(', ')}${missing.length > 8 ? ', ...' : ''}`,
    );
  return entries.flatMap(({ exercise, variant: { motion } }) => {
    if (!motion) return [];
    try {
      animate(motion).frameAt(0);
      return [{ ...exercise, motion }];
    } catch (error) {
      fail(`${exercise.id}: ${String(error)}`);
      return [];
    }
  });
}

/** Prints a demo's faults. Returns its animation when it has none. */
function passing(demo: Demo, traces: Trace[] = []) {
  const findings = new Findings();
  const animation = animate(demo.motion);
  try {
    checkEquipment(demo, findings);
    checkSkeleton(demo, animation, findings);
    checkSkin(demo, animation, findings);
    traces.push(traceOf(demo, animation));
  } catch (error) {
    return fail(`${demo.id}: ${String(error)}`);
  }
  const faults = findings.list();
  return faults.length ? fail([demo.id, ...faults].join('\n  ')) : animation;
}

function check(demos: Demo[]): void {
  const traces: Trace[] = [];
  const passed = demos.filter(demo => passing(demo, traces)).length;
  findDuplicates(traces).forEach(fail);
  console.log(`${passed} of ${demos.length} passed`);
}

async function sheet(
  demos: Demo[],
  { mode = 'base', out = join(tmpdir(), 'demos.png'), size, view, sample = '60', seed = '1' }: Options,
) {
  if (!(mode in SHEET_MODES)) throw new Error(`--mode is one of ${Object.keys(SHEET_MODES).join(', ')}`);
  mkdirSync(dirname(out), { recursive: true });
  let chosen = demos;
  if (mode === 'blind') {
    const lot = (demo: Demo) => createHash('sha256').update(`${seed} ${demo.id}`).digest('hex');
    chosen = [...demos]
      .sort((first, second) => lot(first).localeCompare(lot(second)))
      .slice(0, Number(sample));
    writeFileSync(
      out.replace(/\.\w+$/, '.key.txt'),
      chosen.map((demo, index) => `${index + 1} ${demo.name} (${demo.id})\n`).join(''),
    );
  }
  const options = {
    mode,
    out,
    size: size ? Number(size) : undefined,
    view: view?.split(',').map(Number),
  } as SheetOptions;
  console.log((await writeSheets(chosen, options)).join('\n'));
}

async function render(demos: Demo[], { out = DEMOS_FOLDER, force }: Options) {
  mkdirSync(out, { recursive: true });
  const stale = demos.filter(demo => force || !isFresh(demo, join(out, demo.videoFile)));
  for (const demo of stale) {
    const animation = passing(demo);
    if (!animation) continue;
    await writeVideo(demo, animation, out);
    console.log(`${demo.videoFile} ${Math.round(statSync(join(out, demo.videoFile)).size / 1024)} KB`);
  }
  console.log(`${demos.length - stale.length} of ${demos.length} were up to date`);
}

function pose(demos: Demo[], { key }: Options): void {
  for (const demo of demos)
    console.log(`${demo.name}\n${describeKeys(animate(demo.motion), key ? Number(key) : undefined)}`);
}

async function main() {
  const {
    values,
    positionals: [name, ...filters],
  } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const command = new Map(Object.entries({ check, sheet, render, pose })).get(name);
  if (values.help) return console.log(HELP);
  if (!command) return fail(HELP);
  if (command !== pose) loadBody();
  await command(loadDemos(filters), values);
}

main().catch(error => fail(String(error)));
