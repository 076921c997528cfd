import { expect } from '@playwright/test';
import { button, storedData } from './app';

export const messageBox = page => page.getByRole('textbox', { name: 'Message the coach' });

export async function send(page, text) {
  await messageBox(page).fill(text);
  await button(page, 'Send').click();
}

const lastMessage = async page => (await storedData(page)).chat.messages().at(-1);

/** Waits for the reply to the last request, and returns it as stored. */
export async function reply(page, timeout = 15_000) {
  await expect.poll(async () => (await lastMessage(page)).role, { timeout }).toBe('coach');
  await expect(page.getByText('Generating…')).toHaveCount(0);
  return lastMessage(page);
}

export async function ask(page, text, timeout) {
  await send(page, text);
  return reply(page, timeout);
}

/** The latest request with its replies. The list reuses its rows, so their order in the page means nothing. */
export const latestTurn = page => page.getByTestId('latest-turn');

export const planJson = names => ({
  name: 'Test Day',
  estimatedMinutes: 99,
  items: names.map(exerciseName => ({ exerciseName, sets: 3, reps: 10, restSec: 60, note: '' })),
});
