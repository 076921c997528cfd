import { initLlama } from 'llama.rn';
import { AppState } from 'react-native';
import { openEngine } from './open';
import { fakeContext } from './testing/fakePhone';

const mockListeners = new Set();

jest.mock('react-native', () => ({
  Platform: { OS: 'android' },
  AppState: {
    currentState: 'active',
    addEventListener(_type, listener) {
      mockListeners.add(listener);
      return { remove: () => mockListeners.delete(listener) };
    },
  },
}));
jest.mock('expo-device', () => ({ totalMemory: 6e9 }));
jest.mock('llama.rn', () => ({ installJsi: async () => {}, initLlama: jest.fn() }));
jest.mock('@/device/modelFile', () => jest.requireActual('./testing/fakePhone').fakePhone());
jest.mock('@/device/crashMarker', () => ({
  openCrashMarker: () => jest.requireActual('./testing/fakePhone').fakePhone().crashMarker,
}));

async function moveTo(state) {
  AppState.currentState = state;
  [...mockListeners].forEach(listener => listener(state));
  await new Promise(setImmediate);
}

it('frees the model in the background, and keeps it freed while a screen asks for it', async () => {
  const release = jest.fn(async () => {});
  initLlama.mockImplementation(async () => ({ ...fakeContext(() => 'Hi'), release }));
  const engine = openEngine();
  await engine.isAvailable();
  // As the Coach screen does.
  engine.subscribe(() => void engine.isAvailable());

  await moveTo('inactive');
  expect(release).not.toHaveBeenCalled();

  await moveTo('background');
  expect(release).toHaveBeenCalledTimes(1);
  expect(initLlama).toHaveBeenCalledTimes(1);

  await moveTo('active');
  expect(initLlama).toHaveBeenCalledTimes(2);
  expect(engine.getStatus()).toEqual({ phase: 'ready' });
});
