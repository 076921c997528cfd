// Two-armed motions, done with one arm.
import { HANDS_ON_HIPS, type Key, merge, mirror, type Motion, type Prop } from '../poses';

const LEFT_ARM_MUSCLES: Motion['tint'] = Object.fromEntries(
  [
    'chest',
    'frontDelts',
    'sideDelts',
    'rearDelts',
    'rotatorCuff',
    'triceps',
    'forearms',
    'traps',
    'upperBack',
  ].map(muscle => [muscle, 'L']),
);

const freeOnLeft = (free?: string[]) => free?.map(path => path.replace('arms.', 'armL.'));

function onLeftArm(key: Key): Key {
  const { armL, free, ...rest } = merge(key);
  return { ...rest, armL, armR: {}, free: freeOnLeft(free) };
}

/** The same motion with the left arm alone. */
export function oneArm(motion: Motion, freeArm = HANDS_ON_HIPS.arms): Motion {
  const isPerHand = (prop: Prop) =>
    prop.kind === 'dumbbell' || prop.kind === 'kettlebell' || 'anchor' in prop;
  return {
    ...motion,
    base: merge(onLeftArm(motion.base ?? {}), { armR: freeArm }),
    keys: motion.keys.map(onLeftArm),
    free: freeOnLeft(motion.free),
    props: motion.props?.map(prop => (isPerHand(prop) ? ({ ...prop, sides: 'L' } as Prop) : prop)),
    tint: LEFT_ARM_MUSCLES,
  };
}

/** As `oneArm`, for moves in which the trunk too works on one side only. */
export const leftArmOnly = (motion: Motion, freeArm: Key['arms']): Motion => ({
  ...oneArm(motion, freeArm),
  tint: 'L',
});

/** The same motion with one arm at a time, while the other waits where it began. */
export function alternating(motion: Motion): Motion {
  const [start, ...rest] = motion.keys;
  const { armR, hold, free } = mirror(onLeftArm(start));
  const waiting = { armR, hold, free };
  return {
    ...motion,
    keys: [start, ...rest].map(key => merge(onLeftArm(key), waiting)),
    alternate: true,
    seconds: 5,
  };
}
