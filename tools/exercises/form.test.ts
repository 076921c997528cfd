// Points of form that a possible pose can still get wrong.
import { framesOf } from '../demos/checks/skeleton';
import { between, cross, direction, minus, UP } from '../demos/math';
import { animate } from '../demos/pose/animation';
import { SIDES } from '../demos/pose/pose';
import { loadSources } from './sources';

const demos = loadSources().entries.map(({ exercise, variant }) => ({ ...exercise, motion: variant.motion }));
const standing = demos.filter(demo => demo.position === 'standing');
const worstOf = (motion, measure) => Math.max(...framesOf(animate(motion)).flatMap(measure));

/** Centimetres that a knee lies inside the line from hip to ankle, seen along its own foot. */
function kneeCave({ points }, side) {
  const [hip, knee, ankle, heel, toe] = ['hip', 'knee', 'ankle', 'heel', 'toe'].map(
    name => points[name + side],
  );
  const leftward = cross(UP, direction(heel, toe)).normalize();
  return minus(knee, between(hip, ankle)).dot(leftward) * (side === 'L' ? -1 : 1);
}

test.each(
  standing.filter(demo => demo.traits.includes('twistsSpine') || /punch|boxing|uppercut/.test(demo.id)),
)('$id keeps each standing knee in line with its foot', ({ motion }) => {
  // Planted feet only, and not one that stands on end, as at the back of a lunge.
  const caves = ({ pose, skeleton }) =>
    SIDES.filter(side => skeleton.readings[`sole${side}`] < 1 && pose[`leg${side}`].heel < 45).map(side =>
      kneeCave(skeleton, side),
    );
  expect(worstOf(motion, caves)).toBeLessThan(4);
});

test.each(demos.filter(demo => demo.pattern === 'legCurl' && demo.position === 'supine'))(
  '$id keeps the hips up on the line from shoulders to knees',
  ({ motion }) => {
    expect(worstOf(motion, frame => Math.abs(frame.skeleton.readings.kneeSag))).toBeLessThan(3);
  },
);

test.each(
  standing.filter(
    demo => demo.motion.props?.some(prop => prop.kind === 'smith') && !/bodyweight|push_up/.test(demo.id),
  ),
)('$id starts with the hips no further forward than the feet', ({ motion }) => {
  const { hips, archL } = animate(motion).frameAt(0).skeleton.points;
  expect(hips.z - archL.z).toBeLessThan(1);
});
