// Which phase each picture of a video shows. The way back reuses the pictures of the way there, which halves the drawing.
import { range } from '../math';

export const FRAMES_PER_SECOND = 24;
export type Beat = { phase: number; breath: number };

const BREATH_CENTIMETRES = 1.2;
const BREATH_LEVELS = 10;

export function cycleBeats(seconds: number): Beat[] {
  const count = 2 * Math.round((seconds * FRAMES_PER_SECOND) / 2);
  return range(count).map(index => ({ phase: index / count, breath: 0 }));
}

/** `steps` count from 0 at the first key to `last` at the last key. */
function onEachSide(sides: number, last: number, steps: { step: number; breath?: number }[]): Beat[] {
  return range(sides).flatMap(side =>
    steps.map(({ step, breath = 0 }) => ({ phase: (side + step / last / 2) / sides, breath })),
  );
}

export function repBeats(seconds: number, sides: number, tempo: 'lowerFirst' | 'liftFirst' | 'even'): Beat[] {
  const count = (seconds * FRAMES_PER_SECOND) / sides;
  const pause = tempo === 'even' ? 0 : Math.round(count * 0.06);
  const last = tempo === 'even' ? Math.round(count / 2) : 2 * Math.round((count - 2 * pause) / 3);
  const there = range(last).filter(step => tempo !== 'liftFirst' || step % 2 === 0);
  const back = range(last)
    .filter(step => tempo !== 'lowerFirst' || step % 2 === 0)
    .map(step => last - step);
  const steps = [...there, ...range(pause).map(() => last), ...back, ...range(pause).map(() => 0)];
  return onEachSide(
    sides,
    last,
    steps.map(step => ({ step })),
  );
}

export function holdBeats(seconds: number, sides: number, easesIn: boolean): Beat[] {
  const count = Math.round((seconds * FRAMES_PER_SECOND) / sides);
  const last = easesIn ? Math.round(count * 0.24) : 0;
  const stay = count - 2 * last;
  const breathing = range(stay).map(index => {
    const level = Math.round(BREATH_LEVELS * Math.sin((Math.PI * index) / stay) ** 2);
    return { step: last, breath: (level / BREATH_LEVELS) * BREATH_CENTIMETRES };
  });
  return onEachSide(sides, last || 1, [
    ...range(last).map(step => ({ step })),
    ...breathing,
    ...range(last).map(step => ({ step: last - step })),
  ]);
}
