import { kettlebellSnatch } from '../../exercises/motions/cardio/bellLifts';
import { range } from '../math';
import { animate } from '../pose/animation';
import type { Weight } from './prop';
import { weightParts } from './weights';

test('a snatched kettlebell stays beyond the fist until the hand is above the head', () => {
  const { frameAt } = animate(kettlebellSnatch);
  const bell = kettlebellSnatch.props![0] as Extract<Weight, { kind: 'kettlebell' }>;
  const pulling = range(40)
    .map(step => frameAt(step / 80).skeleton)
    .filter(({ points }) => points.gripL.y > points.shoulderL.y && points.gripL.y < points.crown.y);

  expect(pulling.length).toBeGreaterThan(2);
  for (const skeleton of pulling) {
    const [ball] = weightParts(bell, skeleton);
    expect(ball.at.z).toBeGreaterThan(skeleton.points.gripL.z + 10);
  }
});
