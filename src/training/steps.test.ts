import { inSlices, mapInSteps } from './steps';

afterEach(() => jest.useRealTimers());

it('lets timers run between slices of long work, and gives its result', async () => {
  jest.useFakeTimers({ doNotFake: ['setTimeout'] });
  const events = [];
  setTimeout(() => events.push('timer'));
  const doubled = await inSlices(
    mapInSteps([1, 2, 3], value => {
      jest.setSystemTime(Date.now() + 30);
      events.push(value);
      return value * 2;
    }),
  );
  expect({ doubled, events }).toEqual({ doubled: [2, 4, 6], events: [1, 2, 'timer', 3] });
});
