import { act, render } from '@testing-library/react-native';
import { replaceAllData } from '@/state/allData';
import { DEFAULT_SETTINGS } from '@/training/records';
import { App } from '../App';

/** Mounts the whole app past first launch, on the given `{ settings, plans, sessions, chat }`. */
export async function renderApp({ settings = {}, ...records } = {}) {
  const backup = {
    plans: [],
    sessions: [],
    chat: [],
    ...records,
    settings: { ...DEFAULT_SETTINGS, onboarded: true, ...settings },
  };
  expect(await replaceAllData(backup)).toBe(true);
  render(<App />);
  // The engine's load settles outside any event.
  await act(() => new Promise(resolve => setTimeout(resolve)));
}
