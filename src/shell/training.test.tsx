import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { changeDraft, getDraft } from '@/state/draft';
import { trainingLog } from '@/state/history';
import { getPlans } from '@/state/plans';
import { draftOf } from '@/training/draft';
import { daysAgo, examplePlan, exampleSession, lift } from '@/training/testing/examples';
import { renderApp } from './testing/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

jest.useFakeTimers({ advanceTimers: true });

const PLAN = examplePlan('Home', [
  ['push_up', { restSec: 90 }],
  ['plank', { targetSeconds: 45 }],
]);

async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  // Start and the dialogs act a moment after the press.
  await act(async () => fireEvent.press(control));
}

async function openPlans() {
  await renderApp({ plans: [PLAN] });
  await press('Plans', 'tab');
}

it('logs a set by its spoken labels, and files the workout', async () => {
  await openPlans();
  await press('Start Home');
  fireEvent.changeText(await screen.findByLabelText('Weight in kg, set 1, Push-Up'), '7,5');
  await press('Done, set 1, Push-Up', 'checkbox');
  expect(screen.getByRole('timer', { name: /^Rest, \d+ s left/ })).toBeOnTheScreen();
  await press('Finish');
  expect(await screen.findByText('7.5 kg × 10')).toBeOnTheScreen();
  expect(trainingLog.exerciseIds()).toEqual(['push_up']);
});

it.each([
  ['signals the end of a rest', 0, 1],
  ['gives no late signal for a rest that ended while the phone slept', 60_000, 0],
])('%s', async (name, sleptMs, signals) => {
  await openPlans();
  await press('Start Home');
  await press('Done, set 1, Push-Up', 'checkbox');
  notificationAsync.mockClear();

  act(() => jest.advanceTimersByTime(80_000));
  expect(notificationAsync).not.toHaveBeenCalled();
  jest.setSystemTime(Date.now() + sleptMs);
  act(() => jest.advanceTimersByTime(11_000));
  expect(notificationAsync).toHaveBeenCalledTimes(signals);
  expect(screen.getByText('Rest is over')).toBeOnTheScreen();
});

it('reorders a row without a gesture', async () => {
  await openPlans();
  act(() => void changeDraft(() => ({ ...draftOf(PLAN), name: 'Changed' })));
  await press('Continue your draft');
  await press('Move Plank up');
  expect(getDraft().rows.map(row => row.exerciseId)).toEqual(['plank', 'push_up']);
});

it('deletes a plan through its screen-reader action', async () => {
  await openPlans();
  const row = await screen.findByRole('button', { name: 'Home, preview' });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await press('Delete');
  await screen.findByText('No saved plans yet');
  expect(getPlans()).toEqual([]);
});

it('draws both charts, each with its summary', async () => {
  const sessions = [100, 105].map((kg, day) =>
    exampleSession(daysAgo(3 - day), [['barbell_back_squat', [lift(kg, 5)]]]),
  );
  await renderApp({ sessions });
  await press('History', 'tab');
  await press('Progress');
  const hidden = { includeHiddenElements: true };
  for (const chart of await screen.findAllByTestId('chart', hidden)) {
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  }
  expect(screen.getAllByTestId('chart-point', hidden)).toHaveLength(2);
  expect(screen.getByText(/^2 workouts: from 100 kg on .* to 105 kg/)).toBeOnTheScreen();
  expect(screen.getByText(/1,025 kg in all/)).toBeOnTheScreen();
});
