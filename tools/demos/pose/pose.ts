import type { Arm, Key, Leg, Side, Trunk } from '../motion';

export const SIDES: Side[] = ['L', 'R'];
export const LIMBS = ['armL', 'armR', 'legL', 'legR'] as const;
export const otherSide = (side: Side): Side => (side === 'L' ? 'R' : 'L');

/** A key with nothing left out. */
export type Pose = Trunk & {
  armL: Arm;
  armR: Arm;
  legL: Leg;
  legR: Leg;
  hold: Record<string, number>;
  free: string[];
  air: boolean;
  /** Between keys: the next one, into which hand shapes and differently posed limbs are blended. */
  towards?: { pose: Pose; share: number };
};

const ARM: Arm = {
  raise: 9,
  plane: 80,
  elbow: 10,
  roll: 0,
  axes: 'chest',
  to: undefined,
  from: 'world',
  pole: [0.4, -0.5, -1],
  hand: 'relaxed',
  turn: 10,
  wrist: 0,
  wristSide: 0,
  thumb: undefined,
  palm: undefined,
  fingers: [0, 0, 1],
  handAxes: 'world',
};
const LEG: Leg = {
  at: [13, 0, 0],
  out: 4,
  kneeOut: 0,
  heel: 0,
  toes: 1,
  ankle: undefined,
  from: 'world',
  pole: undefined,
  hip: undefined,
  hipOut: 0,
  roll: 0,
  knee: 3,
  axes: 'pelvis',
  point: 10,
  sole: undefined,
};
export const STANDING_TRUNK: Trunk = {
  x: 0,
  y: 96.8,
  z: -4,
  yaw: 0,
  pitch: 0,
  roll: 0,
  spin: 0,
  bend: 0,
  curl: 0,
  side: 0,
  twist: 0,
  neck: 0,
  neckTurn: 0,
  neckSide: 0,
  chinTuck: 0,
  shrug: 0,
  protract: 0,
  breath: 0,
};
const STANDING: Pose = {
  ...STANDING_TRUNK,
  armL: ARM,
  armR: ARM,
  legL: LEG,
  legR: LEG,
  hold: {},
  free: [],
  air: false,
};

function overlayArm(under: Partial<Arm> = {}, over: Partial<Arm> = {}): Partial<Arm> {
  return {
    ...under,
    ...(over.raise !== undefined && { to: undefined }),
    ...(over.turn !== undefined && { thumb: undefined, palm: undefined }),
    ...(over.thumb && { palm: undefined }),
    ...over,
  };
}

function overlayLeg(under: Partial<Leg> = {}, over: Partial<Leg> = {}): Partial<Leg> {
  const choosesMode = over.at || over.ankle || over.hip !== undefined;
  return {
    ...under,
    ...(choosesMode && { ankle: undefined, hip: undefined }),
    ...(over.point !== undefined && { sole: undefined }),
    ...over,
  };
}

/** Lays partial keys over one another. Later ones win; holds and free numbers add up. */
export function merge(...keys: Key[]): Key {
  return keys.reduce<Key>(
    (under, { arms, legs, ...over }) => ({
      ...under,
      ...over,
      hold: { ...under.hold, ...over.hold },
      free: [...new Set([...(under.free ?? []), ...(over.free ?? [])])],
      armL: overlayArm(overlayArm(under.armL, arms), over.armL),
      armR: overlayArm(overlayArm(under.armR, arms), over.armR),
      legL: overlayLeg(overlayLeg(under.legL, legs), over.legL),
      legR: overlayLeg(overlayLeg(under.legR, legs), over.legR),
    }),
    {},
  );
}

/** Sources run without a type check, so a misspelt field would otherwise be silently ignored. */
function rejectUnknownFields(written: object, known: object, where: string): void {
  for (const [field, value] of Object.entries(written)) {
    if (!(field in known))
      throw new Error(`${where} has no field "${field}"; it has ${Object.keys(known).join(', ')}`);
    if (Number.isNaN(value)) throw new Error(`${where}.${field} is not a number`);
  }
}

export function toPose(...keys: Key[]): Pose {
  const pose = merge(STANDING, ...keys) as Pose;
  rejectUnknownFields(pose, STANDING, 'a key');
  for (const limb of LIMBS) rejectUnknownFields(pose[limb], STANDING[limb], limb);
  return {
    ...pose,
    hold: Object.fromEntries(Object.entries(pose.hold).filter(([, value]) => value !== undefined)),
  };
}

/** Numbers can be interpolated only between limbs of the same mode. */
export function modeOf(limb: Arm | Leg): string {
  if ('hand' in limb) {
    const grip = limb.palm || limb.hand === 'flat' ? 'palm' : limb.thumb ? 'thumb' : 'turn';
    return [limb.to ? `to ${limb.from}` : limb.axes, grip, limb.hand === 'flat', limb.handAxes].join();
  }
  const placement = limb.hip !== undefined ? limb.axes : limb.ankle ? `ankle ${limb.from}` : 'planted';
  return [placement, Boolean(limb.pole), Boolean(limb.sole)].join();
}
