import { fireEvent, screen } from '@testing-library/react-native';
import { EQUIPMENT } from '@/training/equipment';
import { renderApp } from './testing/renderApp';
import { cardMessage, coachMessage, samplePlan, sampleSession, userMessage } from './testing/samples';

const press = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name }))[0]);
const heading = name => screen.findByRole('heading', { name });
const layOutThread = () =>
  fireEvent(screen.getByTestId('thread'), 'layout', { nativeEvent: { layout: { height: 600 } } });

const renderFilled = chat =>
  renderApp({
    settings: { equipment: [...EQUIPMENT] },
    plans: [samplePlan()],
    sessions: [sampleSession()],
    chat,
  });

it('goes from Welcome to Coach', async () => {
  await renderApp({ settings: { onboarded: false } });
  expect(screen.getByRole('switch', { name: 'Bodyweight' })).toBeChecked();
  await press('Continue');
  expect(await heading('What are we training today?')).toBeOnTheScreen();
});

it('draws a stored card and starts a workout from it', async () => {
  await renderFilled([userMessage('ask', 'push day'), cardMessage('card', 'Push Day', { removed: 2 })]);
  layOutThread();
  expect(await screen.findByText('2 items removed')).toBeOnTheScreen();
  await press('Start Push Day');
  expect(await screen.findByRole('button', { name: 'Add set, Push-Up' })).toBeOnTheScreen();
});

it('plays a reply’s demo muted, in a loop, and without stopping music', async () => {
  await renderFilled([
    userMessage('ask', 'push-up form'),
    coachMessage('answer', 'Brace.', { exerciseIds: ['push_up'] }),
  ]);
  layOutThread();
  await screen.findByRole('button', { name: 'Pause demo of Push-Up' });
  const { player } = screen.UNSAFE_getByType('VideoView').props;
  expect(player).toMatchObject({ muted: true, loop: true, audioMixingMode: 'mixWithOthers' });
  expect(player.play).toHaveBeenCalled();
});

it('draws Library and Exercise Detail', async () => {
  await renderFilled([]);
  await press('Library', 'tab');
  fireEvent.changeText(await screen.findByLabelText('Search exercises'), 'bench');
  await press(/^Barbell Bench Press,/);
  expect(await heading('Common faults')).toBeOnTheScreen();
  expect(screen.getByText('80 kg × 5')).toBeOnTheScreen();
});

it('opens one page for a double tap on an exercise', async () => {
  await renderFilled([]);
  await press('Library', 'tab');
  const [tile] = await screen.findAllByTestId('exercise-tile');
  fireEvent.press(tile);
  fireEvent.press(tile);
  await press('Back');
  expect(screen.queryByRole('heading', { name: 'Common faults', includeHiddenElements: true })).toBeNull();
});

it('draws Plans, the Builder and its picker', async () => {
  await renderFilled([]);
  await press('Plans', 'tab');
  expect(await screen.findByText('Push A')).toBeOnTheScreen();
  await press('New plan');
  await press('Add exercise');
  fireEvent.changeText(await screen.findByLabelText('Search exercises'), 'plank');
  await press(/^Plank,/, 'checkbox');
  await press('Add 1 exercise');
  expect(await screen.findByLabelText('Seconds, Plank')).toBeOnTheScreen();
});

it('draws History, Session Detail, Progress and its picker', async () => {
  await renderFilled([]);
  await press('History', 'tab');
  await press(/Monday Push/);
  expect(await screen.findByRole('button', { name: 'Delete workout' })).toBeOnTheScreen();
  await press('Back');
  await press('Progress');
  await press(/Choose another/);
  await press(/^Barbell Bench Press,/);
  expect(await heading('Best set per workout')).toBeOnTheScreen();
});

it('draws Settings', async () => {
  await renderFilled([]);
  await press('Settings', 'tab');
  expect(await screen.findByRole('button', { name: 'Export backup' })).toBeOnTheScreen();
});
