import { loadMatching } from '../../exercises/sources';
import { surfaceOf } from '../body/skin';
import { fingerprintOf } from '../demo';
import { animate } from '../pose/animation';
import { merge } from '../pose/pose';
import { drapedPartsOf } from '../props/drape';
import { partsOf } from '../props/parts';
import { checkThinRod } from './contact';
import { findDuplicates, traceOf } from './duplicates';
import { checkEquipment } from './equipment';
import { Findings } from './findings';
import { checkSkeleton } from './skeleton';
import { checkSkin } from './skin';

const [{ exercise }] = loadMatching('barbell_back_squat').entries;
const SQUAT = {
  base: {
    protract: -8,
    arms: {
      hand: 'fist',
      from: 'traps',
      to: [37, 0.5, -1],
      pole: [1, -1, -0.45],
      thumb: [-1, 0, 0],
      wrist: 20,
    },
    legs: { at: [22, 0, 0], out: 18 },
    hold: { 'gripL.z': 0 },
  },
  free: ['y', 'z'],
  keys: [
    { pitch: 5, hold: { kneeL: 6 } },
    { y: 50, z: -25, pitch: 38, hold: { kneeL: 118 } },
  ],
  seconds: 3,
  props: [{ kind: 'barbell' }],
  view: [38, 8],
};
// The hands are together, so the rope swings through the trunk.
const HANDS_TOGETHER = { base: merge(SQUAT.base, { arms: { from: 'belly', to: [4, 0, 12] } }) };
const squat = (changes = {}, tags = {}) => ({ ...exercise, ...tags, motion: { ...SQUAT, ...changes } });
const atBottom = key => squat({ keys: [SQUAT.keys[0], merge(SQUAT.keys[1], key)] });

function rulesBrokenBy(demo, ...checks) {
  const findings = new Findings();
  checkEquipment(demo, findings);
  for (const check of checks) check(demo, animate(demo.motion), findings);
  return findings.list().map(fault => fault.split(':')[0]);
}

describe('checks of the skeleton', () => {
  test('pass a sound squat', () => {
    expect(rulesBrokenBy(squat(), checkSkeleton)).toEqual([]);
  });

  test.each([
    ['slide', atBottom({ legs: { at: [55, 0, 0] } })],
    ['joint-limit', atBottom({ neck: 80 })],
    ['unreachable', atBottom({ arms: { to: [110, 0, -1] } })],
    ['grip-changes', atBottom({ arms: { to: [50, 0.5, -1] } })],
    ['hand-across-bar', atBottom({ arms: { thumb: [0, 0, -1] } })],
    ['hold-unmet', atBottom({ hold: { 'skull.x': 20 } })],
    ['self-collision', atBottom({ arms: { to: [2, -20, 9] } })],
    ['jerk', squat({ times: [0, 0.04] })],
    ['bar-off-rails', squat({ props: [{ kind: 'smith', z: 8 }] })],
    ['equipment', squat({ props: [{ kind: 'barbell' }, { kind: 'bench' }] })],
    ['equipment', squat({ props: [] })],
    ['muscle-idle', squat({}, { primaryMuscles: ['neck'] })],
  ])('find %s', (rule, demo) => {
    expect(rulesBrokenBy(demo, checkSkeleton)).toContain(rule);
  });

  test('find two demos of one motion, but not of a different stance', () => {
    const twinsOf = other =>
      findDuplicates([squat(), other].map(demo => traceOf(demo, animate(demo.motion))));
    expect(twinsOf(squat({ view: [90, 8] }))).toHaveLength(1);
    expect(twinsOf(squat({ base: merge(SQUAT.base, { legs: { at: [36, 0, 0] } }) }))).toEqual([]);
  });
});

// The mesh is not part of the repository.
(process.env.BODY_DATA ? describe : describe.skip)('checks of the skin', () => {
  test('pass a sound squat', () => {
    expect(rulesBrokenBy(squat(), checkSkin)).toEqual([]);
  });

  test.each([
    ['through-floor', atBottom({ legs: { at: [22, -5, 0] } })],
    ['floating', atBottom({ legs: { at: [22, 6, 0] } })],
    ['off-balance', atBottom({ hold: { 'gripL.z': -30 } })],
    ['inside-prop', atBottom({ arms: { to: [37, -8, 6] } })],
    ['line-through-body', squat({ props: [{ kind: 'band', through: ['gripL', 'hips'] }] })],
    ['line-through-body', squat({ ...HANDS_TOGETHER, props: [{ kind: 'jumpRope', underAt: 0 }] })],
    ['prop-untouched', squat({ props: [{ kind: 'barbell' }, { kind: 'chair', at: [0, -120] }] })],
    ['muscle-hidden', squat({ view: [180, 0] }, { primaryMuscles: ['abs'] })],
  ])('find %s', (rule, demo) => {
    expect(rulesBrokenBy(demo, checkSkin)).toContain(rule);
  });

  test('pass a band that would cross the body, because it is drawn round it', () => {
    const band = {
      kind: 'band',
      through: [
        [12, 70, -90],
        [12, 70, 90],
      ],
    };
    const demo = squat({ props: [{ kind: 'barbell' }, band] });
    const animation = animate(demo.motion);
    const frame = animation.frameAt(0);
    const faultsOf = parts => {
      const findings = new Findings();
      for (const part of parts) checkThinRod(part, band, surfaceOf(frame), '', findings);
      return findings.list();
    };
    expect(faultsOf(partsOf(band, frame))).toEqual([expect.stringContaining('line-through-body')]);
    expect(faultsOf(drapedPartsOf(animation)(band, frame))).toEqual([]);
  });
});

test('a fingerprint follows the motion and the tint, but not the words', () => {
  const original = fingerprintOf(squat());
  expect(fingerprintOf(squat({}, { instructions: 'Other words.' }))).toBe(original);
  expect(fingerprintOf(atBottom({ pitch: 39 }))).not.toBe(original);
  expect(fingerprintOf(squat({}, { primaryMuscles: ['calves'] }))).not.toBe(original);
});

test('a misspelt field is refused', () => {
  expect(() => animate(atBottom({ arms: { elbows: 90 } }).motion)).toThrow('no field "elbows"');
});
