import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { findExercise } from '@/catalog/catalog';
import { backupOf } from '@/storage/testing/disks';
import { EQUIPMENT } from '@/training/equipment';
import { button, openApp, openTab, storedData } from './app';

export const SQUAT = 'barbell_back_squat';
export const GYM = { equipment: [...EQUIPMENT] };

export const nameOf = exerciseId => findExercise(exerciseId).name;
const setName = (exerciseId, number) => `set ${number}, ${nameOf(exerciseId)}`;

/** `measure` is how the field's label starts: "Weight in kg", "Reps", "Seconds", "Distance in metres". */
export const cell = (page, measure, exerciseId, number) =>
  page.getByRole('textbox', { name: `${measure}, ${setName(exerciseId, number)}`, exact: true });

export const tick = (page, exerciseId, number) =>
  page.getByRole('checkbox', { name: `Done, ${setName(exerciseId, number)}`, exact: true });

export const setButton = (page, action, exerciseId, number) =>
  button(page, `${action} ${setName(exerciseId, number)}`);

export const dialog = page => page.getByRole('alertdialog');
export const sheet = page => page.getByRole('dialog');

/** Tabs that are not in front stay in the page. */
export const shownText = (page, text) =>
  page
    .getByText(text, { exact: typeof text === 'string' })
    .and(page.locator(':not([aria-hidden=true] *)'))
    .filter({ visible: true });

export async function startPlan(page, name) {
  await openTab(page, 'Plans');
  await button(page, `Start ${name}`).click();
}

/** Opens the app with the plan saved, and starts it. */
export async function openWorkout(page, plan, data = {}) {
  await openApp(page, { ...data, settings: { ...GYM, ...data.settings }, plans: [plan] });
  await startPlan(page, plan.name);
  await expect(page.getByRole('heading', { name: plan.name })).toBeVisible();
}

export async function logLift(page, exerciseId, number, weight, reps, unit = 'kg') {
  await cell(page, `Weight in ${unit}`, exerciseId, number).fill(weight);
  await cell(page, 'Reps', exerciseId, number).fill(reps);
  await tick(page, exerciseId, number).click();
}

/** Finishes the workout and leaves its summary for History. */
export async function finish(page) {
  await button(page, 'Finish').click();
  await button(page, 'Done').click();
}

export async function addExercises(page, exerciseIds) {
  await button(page, 'Add exercise').click();
  for (const name of exerciseIds.map(nameOf)) {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('checkbox', { name: new RegExp(`^${name},`) }).click();
  }
  await page.getByRole('button', { name: /^Add \d exercise/ }).click();
}

export const allData = async page => backupOf(await storedData(page));

export async function downloadFrom(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

/** `file` is the contents, or `{ path }`. */
export async function importFile(page, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Import backup').click(),
  ]);
  await chooser.setFiles(
    file.path ?? { name: 'backup.json', mimeType: 'application/octet-stream', buffer: Buffer.from(file) },
  );
}

export async function deleteAllData(page) {
  await button(page, 'Delete all data').click();
  await button(dialog(page), 'Delete everything').click();
  await button(page, 'Continue').click();
}

export async function replaceWith(page, text) {
  await openTab(page, 'Settings');
  await importFile(page, text);
  await button(sheet(page), 'Replace').click();
  await button(dialog(page), 'Replace').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
}
