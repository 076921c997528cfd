import type { Extra } from '@/catalog/tags';
import type { Gear } from '../brief';
import type { Entry } from './concepts';

const gear = (kinds: Gear[], phrases: string): Entry => [phrases, { kind: 'gear', gear: kinds }];
const extra = (name: Extra, phrases: string): Entry => [phrases, { kind: 'extra', extra: name }];

const machine = (nearest: string, phrases: string): Entry => [
  phrases,
  { kind: 'gym', machine: true, nearest },
];

export const GEAR_WORDS: readonly Entry[] = [
  gear(['dumbbell'], 'dumbbell, hand weights, handweights, adjustables'),
  gear(['barbell'], 'barbell, olympic bar, rack, squat rack, power rack, barbell and plates, bar and plates'),
  gear(['kettlebell'], 'kettlebell, bell'),
  gear(['plate'], 'weight plate'),
  gear(['dumbbell', 'barbell', 'kettlebell', 'plate'], 'free weights, freeweights'),
  gear(['smith'], 'smith, smith machine'),
  gear(
    ['band'],
    'band, elastic, elastic band, theraband, mini band, miniband, loop band, booty band, exercise band, tubing, resistance tube',
  ),
  gear(['roller'], 'roller, foam roller, foam roll, foam rolling'),
  gear(['strap'], 'yoga strap, stretch strap'),
  gear(['bench'], 'weight bench, flat bench available, adjustable bench, workout bench'),
  gear(
    [],
    'bodyweight, calisthenics, callisthenics, my own bodyweight, own weight, just my body, only my body, nothing but my body, mat, yoga mat, unweighted, empty handed, got nothing, have nothing, with nothing, nothing at all, just me, just the floor, only the floor, floor space, not a single weight, nothing with me, nothing to lift, nothing to train with, nothing at home',
  ),
  [
    'equipment, gear, kit, weights, equip, apparatus, props, tools, gym equipment, gym stuff',
    { kind: 'anyGear' },
  ],
  [
    'hotel, hotel room, motel, airbnb, dorm, dorm room, park, outdoor, outdoors, beach, campsite, camping, office, at my desk, prison, on the road, traveling, travelling, on holiday, on vacation',
    { kind: 'bare' },
  ],
  ['gym, full gym, commercial gym, hotel gym, gym access, fitness center, fitness centre', { kind: 'gym' }],
  ['machine, cable, cable machine, trx', { kind: 'gym', machine: true }],
  machine('Goblet Squat', 'leg press, leg press machine, pendulum squat, belt squat'),
  machine(
    'Dumbbell Chest Fly',
    'pec deck, pec dec, pec deck machine, cable crossover, cable cross over, butterfly machine',
  ),
  machine('Dumbbell Reverse Fly', 'reverse pec deck, rear delt machine'),
  machine(
    'Band Lateral Walk',
    'abductor machine, hip abductor machine, hip abduction machine, outer thigh machine',
  ),
  machine(
    'Standing Hip Adduction',
    'adductor machine, hip adductor machine, hip adduction machine, inner thigh machine',
  ),
  machine('Sliding Leg Curl', 'ghd, glute ham raise'),
  machine('March in Place', 'elliptical, elliptical machine, cross trainer'),
  machine('Step-Up', 'stairmaster, stair master, stair machine, stair climber, stepper'),

  extra('pullUpBar', 'pull up bar, chin up bar, chin bar, doorway bar, door bar, bar to hang from'),
  extra('dipBars', 'dip bar, dip station, parallel bars'),
  extra('lowBar', 'low bar to row, waist high bar'),
  extra('jumpRope', 'skipping rope, a jump rope, my jump rope, a rope, my rope, speed rope'),
  extra('bike', 'bike, bicycle, exercise bike, stationary bike, spin bike, peloton'),
  extra('rower', 'rower, rowing machine, erg'),
  extra('treadmill', 'treadmill'),
  extra('ezBar', 'ez bar, curl bar, ez curl bar'),
  extra('trapBar', 'trap bar, hex bar'),
  extra('landmine', 'landmine'),
  extra('abWheel', 'ab wheel, ab roller'),
  extra('stabilityBall', 'stability ball, swiss ball, exercise ball, yoga ball, gym ball'),
  extra('medicineBall', 'medicine ball, med ball, slam ball'),
  extra('plyoBox', 'plyo box, jump box'),
];
