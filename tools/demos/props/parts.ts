import { about, compose, UP, vector, X_AXIS } from '../math';
import type { Frame } from '../pose/animation';
import { furnitureParts } from './furniture';
import { lineParts } from './lines';
import { machineParts } from './machines';
import { box, locate, type Part, rod } from './part';
import type { Prop } from './prop';
import { barParts, weightParts } from './weights';

export function partsOf(prop: Prop, frame: Frame): Part[] {
  const { skeleton } = frame;
  switch (prop.kind) {
    case 'barbell':
    case 'ezBar':
    case 'trapBar':
    case 'smith':
    case 'landmine':
      return barParts(prop, skeleton);
    case 'dumbbell':
    case 'oneDumbbell':
    case 'kettlebell':
    case 'oneKettlebell':
    case 'plate':
    case 'medicineBall':
      return weightParts(prop, skeleton);
    case 'bench':
    case 'chair':
    case 'box':
    case 'wall':
    case 'doorFrame':
    case 'pullUpBar':
    case 'lowBar':
    case 'dipBars':
    case 'stabilityBall':
    case 'roller':
      return furnitureParts(prop, skeleton);
    case 'band':
    case 'strap':
    case 'towel':
    case 'loopBand':
    case 'jumpRope':
      return lineParts(prop, frame);
    case 'abWheel':
    case 'bike':
    case 'rower':
    case 'treadmill':
      return machineParts(prop, skeleton);
    case 'rod':
      return [
        rod(
          locate(prop.from, skeleton),
          locate(prop.to, skeleton),
          prop.radius ?? 1.6,
          prop.colour ?? 'steel',
          prop.bearsWeight ? 'fixedHandle' : 'soft',
        ),
      ];
    case 'block': {
      const rotation = compose(about(UP, prop.turn ?? 0), about(X_AXIS, prop.pitch ?? 0));
      return [
        box(
          vector(...prop.size),
          locate(prop.at, skeleton),
          prop.colour ?? 'pad',
          prop.bearsWeight ? 'support' : 'soft',
          rotation,
        ),
      ];
    }
    default:
      throw new Error(`there is no prop ${JSON.stringify(prop satisfies never)}`);
  }
}
