// The pose language. Centimetres and degrees; +Y is up, the figure faces +Z, and +X is its left.
// Inside an Arm or a Leg, x is always OUTWARD, so one description serves both sides.
import type { Muscle } from '@/catalog/tags';
import type { Prop } from './props/prop';

export type Triple = [x: number, y: number, z: number];
export type Side = 'L' | 'R';

/** Points on the skin of the trunk and head. An offset from one of them turns with that part of the body. */
export type TrunkLandmark =
  | 'lap'
  | 'sacrum'
  | 'belly'
  | 'lowBack'
  | 'midBack'
  | 'sternum'
  | 'collar'
  | 'upperBack'
  | 'traps'
  | 'skull'
  | 'crown'
  | 'forehead'
  | 'chin'
  | 'nape';
export type LegLandmark = 'hip' | 'thigh' | 'knee' | 'shin' | 'ankle' | 'heel' | 'arch' | 'ball' | 'toe';
export type ArmLandmark = 'shoulder' | 'elbow' | 'wrist' | 'grip';
/** `hips` lies between the hip joints, `hands` between the grips, and `com` is the centre of mass. */
export type Landmark = TrunkLandmark | 'hips' | 'hands' | 'com' | `${LegLandmark | ArmLandmark}${Side}`;

/** 'cupped' wraps something too thick for a fist: a limb, or the other hand. */
export type HandShape = 'relaxed' | 'open' | 'cupped' | 'fist' | 'flat';

/** Posed by angles, or by a target once `to` is given. A later key that gives `raise` goes back to angles. */
export type Arm = {
  /** Lift from hanging, in a plane that is 0 forward and 90 sideways. */
  raise: number;
  plane: number;
  elbow: number;
  /** Outward rotation of the upper arm. */
  roll: number;
  /** 'world' measures those angles from gravity, whatever the trunk does. */
  axes: 'chest' | 'world';
  /** Where the grip, or a flat palm, goes. */
  to?: Triple;
  /** What `to` is measured from. Limb landmarks are on this arm's side unless they say `other`. */
  from: 'world' | 'shoulder' | TrunkLandmark | LegLandmark | `other${Capitalize<LegLandmark | ArmLandmark>}`;
  /** Which way the elbow points, in chest axes. */
  pole: Triple;
  hand: HandShape;
  /** Forearm turn: 0 neutral, 90 pronated, -90 supinated. Giving it drops an earlier `thumb` or `palm`. */
  turn: number;
  /** Wrist extension, and its tilt towards the thumb. */
  wrist: number;
  wristSide: number;
  /** Direction of the thumb side. It fixes a handle's axis, and overrides `turn`. */
  thumb?: Triple;
  /** The way the palm faces. With `fingers` it fixes the whole hand. A flat hand faces down unless told. */
  palm?: Triple;
  fingers: Triple;
  /** The axes of `thumb`, `palm` and `fingers`. */
  handAxes: 'world' | 'chest';
};

/** Posed in one of three ways, by whichever of `at`, `ankle` and `hip` was given last. */
export type Leg = {
  /** Planted: the spot under mid-foot, whose y is the height of the surface. Equal in two keys, it stays pinned. */
  at: Triple;
  /** Toe-out, and how much further out the knee points. */
  out: number;
  kneeOut: number;
  /** Heel lift about the ball of the foot. Below zero, the toes lift about the heel. */
  heel: number;
  /** 1 keeps the toes flat on the floor as the heel lifts, 0 points them. */
  toes: number;
  /** By target: where the ankle joint goes, measured from `from` in world axes. */
  ankle?: Triple;
  from: 'world' | 'hip' | 'otherKnee' | 'otherThigh' | 'otherShin' | 'otherAnkle';
  /** World direction of the knee, for `at` and `ankle`. */
  pole?: Triple;
  /** By angles: hip flexion, then abduction, then outward rotation of the thigh, then knee bend. */
  hip?: number;
  hipOut: number;
  roll: number;
  knee: number;
  axes: 'pelvis' | 'world';
  /** For `ankle` and `hip`: how far the foot points, or else the world direction that its sole faces. */
  point: number;
  sole?: Triple;
};

export type Trunk = {
  /** The midpoint of the hip joints. */
  x: number;
  y: number;
  z: number;
  /** The pelvis, in this order: turn to the left, tip forward (90 is face down), lean left, spin left about the spine. */
  yaw: number;
  pitch: number;
  roll: number;
  spin: number;
  /** The spine: rounding, rounding of the upper back alone, bending left, twisting left. */
  bend: number;
  curl: number;
  side: number;
  twist: number;
  /** The head: chin down, turn left, ear to the left shoulder, and gliding straight back. */
  neck: number;
  neckTurn: number;
  neckSide: number;
  chinTuck: number;
  /** The shoulder girdle: up, and forward. */
  shrug: number;
  protract: number;
  /** Centimetres that the belly and ribs swell. */
  breath: number;
};

/**
 * Facts that the solver makes true: a reading ('kneeL', 'sag'), a coordinate ('gripL.z'), a gap ('kneeL-ankleL.z') or a
 * distance ('gripL~gripR', 'gripL~0,3,190'). One holds at its key, and all the way to the next if that has it too.
 */
export type Holds = Record<string, number | undefined>;

export type Key = Partial<Trunk> & {
  arms?: Partial<Arm>;
  armL?: Partial<Arm>;
  armR?: Partial<Arm>;
  legs?: Partial<Leg>;
  legL?: Partial<Leg>;
  legR?: Partial<Leg>;
  hold?: Holds;
  /** Numbers that the solver may change, such as 'y', 'arms.raise' or 'armL.to.0'. Written values are first guesses. */
  free?: string[];
  /** The top of a jump. The body flies on a parabola from the key before to the key after. */
  air?: boolean;
};

export type Motion = {
  base?: Key;
  /** Two keys go there and back. More form a cycle, unless `thereAndBack` is set. */
  keys: Key[];
  /** When each key is reached, from 0 to under 1 (to exactly 1 for there and back). Evenly spaced by default. */
  times?: number[];
  thereAndBack?: boolean;
  /** Plays the keys again with left and right swapped. */
  alternate?: boolean;
  /** As in a key, for every key. */
  free?: string[];
  /** The whole loop, both sides included. */
  seconds: number;
  /**
   * There and back, the lowering takes twice as long as the lifting; which is which is worked out unless given.
   * 'hold' eases through the keys, stays in the last one and breathes.
   */
  tempo?: 'lowerFirst' | 'liftFirst' | 'even' | 'hold';
  /** Ground covered in one loop. Keys are written on the ground, and the camera follows. */
  travel?: [x: number, z: number];
  props?: Prop[];
  /** Azimuth 0 is from the front, 90 from the figure's left. */
  view: [azimuth: number, elevation: number];
  /** Fills the picture with the body above the waist, arms included, with the body below it, or with the hips, trunk and head. */
  closeUp?: 'upper' | 'lower' | 'trunk';
  /** Tints one side only: of every muscle, or of those named. */
  tint?: Side | Partial<Record<Muscle, Side>>;
  /** The key shown in the thumbnail. By default, the one furthest from the first. */
  peak?: number;
  /** Overrides the mat that floor moves get. */
  mat?: boolean;
  /** Momentum carries the body, so it need not be in balance on every frame. */
  dynamic?: boolean;
  /** Feet, knees or hands are meant to slide or pivot on the floor. */
  slides?: boolean;
};
