// One step with the left foot down, written on the ground; the other step is its mirror.
import { TREADMILL_DECK } from '../../../demos/props/machines';
import { type Key, merge, type Motion, type Triple } from '../../poses';
import { pumping } from './footwork';

const TREADMILL: Partial<Motion> = { props: [{ kind: 'treadmill' }], view: [108, 10] };

function looseSwing(swing: number): Key {
  const arm = (raise: number) => ({ plane: raise > 0 ? 18 : -24, raise, elbow: 22 + raise / 2, roll: 22 });
  return { armL: arm(-swing), armR: arm(swing), twist: swing / 5, neckTurn: -swing / 5 };
}

function walk(step: number, seconds: number, arms: (share: number) => Key, floor = 0): Motion {
  const foot = (y: number, share: number): Triple => [9, floor + y, share * step];
  return {
    base: { pitch: 3, y: floor + 94, free: ['y'], legs: { out: 3 }, legL: { at: foot(0, 0.56) } },
    keys: [
      merge(arms(1), {
        z: 0,
        hold: { kneeL: 14 },
        legL: { heel: -16 },
        legR: { at: foot(0, -0.44), heel: 24 },
      }),
      merge(arms(0.7), { z: 0.22 * step, hold: { kneeL: 22 }, legR: { at: foot(0, -0.44), heel: 54 } }),
      merge(arms(-0.25), { z: 0.6 * step, hold: { kneeL: 14 }, legR: { at: foot(5, 0.5), heel: 14 } }),
    ],
    times: [0, 0.22, 0.6],
    alternate: true,
    travel: [0, 2 * step],
    dynamic: true,
    peak: 0,
    seconds,
    view: [68, 10],
  };
}

export const walking = walk(62, 1.25, share => looseSwing(22 * share));
export const powerWalking = walk(68, 1, share => pumping(42 * share));
export const treadmillWalking: Motion = {
  ...walk(62, 1.25, share => looseSwing(22 * share), TREADMILL_DECK),
  ...TREADMILL,
};

/** `drive` runs from 0 for an easy run to 1 for a sprint. */
function run(drive: number, floor = 0): Motion {
  const flight = 45 + 30 * drive;
  const step = 60 + flight;
  const foot = (y: number, z: number): Triple => [9, floor + y, z];
  const arms = (share: number) => pumping((38 + 16 * drive) * share);
  return {
    base: {
      pitch: 8 + 9 * drive,
      neck: -6 - 6 * drive,
      legs: { out: 2, toes: 0.3 },
      legL: { at: foot(0, 17) },
    },
    keys: [
      merge(arms(0.7), {
        y: floor + 94,
        z: 0,
        legL: { heel: 4 + 10 * drive, toes: 1 },
        legR: { at: foot(22 + 12 * drive, -62 + 10 * drive), heel: 88 + 16 * drive },
      }),
      merge(arms(-0.1), {
        y: floor + 90,
        z: 24,
        legL: { heel: 5 + 6 * drive, toes: 1 },
        legR: { at: foot(28 + 14 * drive, -12 + 14 * drive), heel: 92 },
      }),
      merge(arms(-1), {
        y: floor + 93,
        z: 60,
        legL: { heel: 50, toes: 1 },
        legR: { at: foot(12 + 22 * drive, 70 + 14 * drive), heel: 42 - 10 * drive },
      }),
      merge(arms(-0.95), {
        air: true,
        y: floor + 98,
        z: 60 + flight / 2,
        legL: { at: foot(12 + 8 * drive, flight / 2 - 2), heel: 80 + 10 * drive },
        legR: { at: foot(9 + 12 * drive, 92 + flight / 2), heel: 6 },
      }),
    ],
    times: [0, 24 / step, 60 / step, (60 + flight / 2) / step],
    alternate: true,
    travel: [0, 2 * step],
    dynamic: true,
    peak: 2,
    seconds: 0.92,
    view: [72, 8],
  };
}

export const running = run(0);
export const sprint = run(1);
export const treadmillRunning: Motion = { ...run(0, TREADMILL_DECK), ...TREADMILL };
