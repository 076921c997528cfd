import type { Landmark, Side, Triple } from '../motion';

/**
 * A place: world coordinates, a landmark, or a point `share` (default half) of the way from one landmark `towards`
 * another, moved by `offset` in world axes, with any of its coordinates then fixed by `x`, `y` or `z`.
 */
export type Spot =
  | Triple
  | Landmark
  | { at: Landmark; towards?: Landmark; share?: number; offset?: Triple; x?: number; y?: number; z?: number };
export type Sides = Side | 'LR';
/** A world direction, or one that moves with the body: along the fingers, down the spine, or out of the chest. */
export type Heading = Triple | 'knuckles' | 'spine' | 'chest';
/** Where furniture stands on the floor, how far it is turned to the left, and how high it is raised. */
export type Placement = { at?: [x: number, z: number]; turn?: number; lift?: number };

/** Where a swung kettlebell comes to rest on the forearm. */
export type Catch = 'shoulder' | 'overhead';

/** Held weights are placed from the hands, so they cannot leave them. `on` rests one on the body instead. */
export type Weight =
  /** Plates have a radius of 19 unless told; full-size ones, which put the bar at deadlift height, 22.5. */
  | { kind: 'barbell' | 'ezBar' | 'trapBar'; plateRadius?: number; on?: Spot }
  | { kind: 'smith'; z: number; on?: Spot }
  /** Held by the end of its sleeve, or with `plateBeyond` by the shaft just short of the plate. */
  | { kind: 'landmine'; pivot: Triple; sides?: Sides; plateBeyond?: boolean }
  /** One in each named hand; both by default. */
  | { kind: 'dumbbell'; sides?: Sides }
  /** 'cupped' hangs from its top end along `heading` (down), 'ends' spans the hands, 'handle' is centred on them. */
  | { kind: 'oneDumbbell'; grip?: 'cupped' | 'ends' | 'handle'; heading?: Heading; on?: Spot }
  /**
   * One in each named hand. It follows the fingers, and rolls onto the back of a raised forearm, unless given a heading.
   * One that is swung trails the hand until just before it is `caught`.
   */
  | { kind: 'kettlebell'; sides?: Sides; heading?: Heading; caught?: Catch }
  /** By the top of the handle or by its horns. The bell lies along `heading`: the fingers, or down for the horns. */
  | { kind: 'oneKettlebell'; grip?: 'handle' | 'horns'; heading?: Heading }
  /** By its rim in both hands, its face towards `heading` (the chest's way); pressed between the palms; or pinched at the sides. */
  | {
      kind: 'plate';
      grip?: 'rim' | 'palms' | 'pinch';
      sides?: Sides;
      heading?: Heading;
      on?: Spot;
      radius?: number;
    }
  | { kind: 'medicineBall'; on?: Spot };

export type Furniture =
  /** The top is 44 high. The seat runs from the origin 32 forward, the back 92 back, raised by `angle` (below 0: decline). */
  | ({ kind: 'bench'; angle?: number } & Placement)
  /** The seat is 45 high and 42 square about the origin; the backrest's face is 21 behind it, up to 88. */
  | ({ kind: 'chair' } & Placement)
  /** A step, a box or a counter, centred on the origin. */
  | ({ kind: 'box'; size: Triple } & Placement)
  /** Give the coordinate of its face: `z` for a wall in front or behind, `x` for one at the side. */
  | { kind: 'wall'; x?: number; z?: number; centre?: number; width?: number; height?: number }
  /** Posts 10 square and 205 high, whose inner faces are `width` (84) apart. */
  | ({ kind: 'doorFrame'; width?: number } & Placement)
  | { kind: 'pullUpBar'; y?: number; z?: number; neutralGripsAt?: number }
  | { kind: 'lowBar'; y: number; z: number }
  | { kind: 'dipBars'; x?: number; y?: number }
  | { kind: 'stabilityBall'; at: Spot; radius?: number }
  /** Its radius is 7.5. It lies along X unless given an axis. */
  | { kind: 'roller'; at: Spot; axis?: Triple };

export type Line =
  /** From an anchor on a post, or from under the feet, to the hands (`sides`) or to other spots (`to`). */
  | { kind: 'band'; anchor: Triple | 'feet'; sides?: Sides; to?: Spot[] }
  | { kind: 'band' | 'strap' | 'towel'; through: Spot[] }
  | { kind: 'loopBand'; around: 'thighs' | 'ankles' }
  /** It passes under the feet `turns` times a loop, first at phase `underAt`. */
  | { kind: 'jumpRope'; turns?: number; underAt?: number };

export type Machine = { kind: 'abWheel' | 'bike' | 'rower' | 'treadmill' };

export type Colour = 'iron' | 'steel' | 'frame' | 'pad' | 'wood' | 'wall' | 'band' | 'cloth';
/** For whatever else a demo needs. With `bearsWeight`, the body may rest on it or hang from it. */
export type Shape = { colour?: Colour; bearsWeight?: boolean } & (
  | { kind: 'rod'; from: Spot; to: Spot; radius?: number }
  | { kind: 'block'; at: Spot; size: Triple; pitch?: number; turn?: number }
);

export type Prop = Weight | Furniture | Line | Machine | Shape;
