import type { Joint } from '@/catalog/tags';
import type { Focus } from '../brief';
import type { Entry } from './concepts';

const area = (focus: Focus, phrases: string, joint?: Joint): Entry => [
  phrases,
  { kind: 'body', focus, joint },
];
const joint = (name: Joint, phrases: string): Entry => [phrases, { kind: 'body', joint: name }];
const complaint = (name: Joint, phrases: string): Entry => [phrases, { kind: 'complaint', joint: name }];
const purpose = (focus: Focus[], phrases: string, stretch?: boolean): Entry => [
  phrases,
  { kind: 'purpose', focus, stretch },
];

const sport = (focus: Focus[], moves: string, phrases: string): Entry => [
  phrases,
  { kind: 'purpose', focus, moves: moves.split(', ') },
];

export const BODY_WORDS: readonly Entry[] = [
  area(
    'fullBody',
    'full body, fullbody, whole body, total body, entire body, all over, all round, all around, all rounder, head to toe, top to bottom, top to toe, every muscle, all muscles, all muscle groups, all major muscles, all the major muscles, bit of everything, hit everything, hits everything, work everything, works everything, train everything, fb, compound, big lifts',
  ),
  area(
    'upperBody',
    'upper body, upperbody, up top, above the waist, above the belt, north of the belt, north of the waist, upper, upper half, top half, waist up, torso, beach muscles, mirror muscles, glamour muscles',
  ),
  area('push', 'push, pushing, push muscles, pressing muscles'),
  area('pull', 'pull, pulling'),
  area('chest', 'chest, pec, pectoral, pecks, moobs, man boobs, lower chest, inner chest, chesticles'),
  area('upperChest', 'upper chest, upper pec'),
  area('back', 'back, back muscles', 'lowBack'),
  area('lats', 'lat, lats, latissimus, wings, v taper, back width, wider back, wide back'),
  area(
    'upperBack',
    'upper back, mid back, middle back, rhomboid, thoracic, thoracic spine, t spine, shoulder blade, scapula, back thickness',
  ),
  area('traps', 'trap, trapezius, yoke'),
  area(
    'lowerBack',
    'lower back, low back, lowerback, lumbar, spine, erector, spinal erector, lumbar spine',
    'lowBack',
  ),
  area('shoulders', 'shoulder, delt, deltoid, front delt, boulder, boulder shoulder', 'shoulder'),
  area('sideDelts', 'side delt, lateral delt, medial delt, middle delt, wider shoulder, broader shoulder'),
  area('rearDelts', 'rear delt, rear shoulder, posterior delt, rear deltoid'),
  area(
    'rotatorCuff',
    'rotator cuff, rotator, cuff, shoulder health, shoulder prehab, shoulder stability',
    'shoulder',
  ),
  area(
    'arms',
    'arm, gun, gun show, pipes, pythons, upper arm, sleeves, sleeve busters, cannons, noodle arms',
  ),
  area('biceps', 'bicep, bis, bi, bies, front of my arms'),
  area(
    'triceps',
    'tricep, tris, tri, bingo wings, bat wings, back of my arms, back of the arms, backs of my arms, back of arms, arm flab, underarm',
  ),
  area('forearms', 'forearm, grip strength, grip work, grip training, grip workout, stronger grip'),
  area(
    'legs',
    'leg, legday, lower body, lowerbody, lower half, bottom half, below the waist, below the belt, south of the belt, south of the waist, waist down, thigh, wheels, pins, stems, lower day, lower session, lower workout',
  ),
  area(
    'glutes',
    'glute, gluteus, butt, bum, booty, buttocks, ass, arse, peach, backside, buns, derriere, tush, rear end, cake, cheeks, my bottom',
  ),
  area('quads', 'quad, quadricep, front of my thighs, front of the thighs, front of my legs'),
  area(
    'hamstrings',
    'hamstring, hammies, hammy, hams, back of my legs, back of the legs, backs of my legs, back of my thighs, back of the thighs, back of legs',
  ),
  area('calves', 'calf, calfs, lower leg, soleus'),
  area('innerThighs', 'inner thigh, adductor, groin, inside of my thighs'),
  area(
    'outerHips',
    'outer thigh, outer hip, abductor, side glute, glute med, glute medius, saddlebags, it band, itb',
  ),
  area('hips', 'hip, hip flexor, psoas, pelvis, hip opener', 'hip'),
  area('posteriorChain', 'posterior chain, back side of my body'),
  area(
    'core',
    'core, abs, abdominal, abdomen, stomach, tummy, belly, midsection, mid section, midriff, 6 pack, sixpack, trunk, gut, washboard, waist, waistline',
  ),
  area('obliques', 'oblique, love handles, side abs, muffin top'),
  area('lowerAbs', 'lower abs, lower belly, lower stomach, lower tummy'),
  area('neck', 'neck, cervical', 'neck'),
  area(
    'posture',
    'posture, hunch, hunched, hunching, hunchback, slouch, slouching, slump, slumping, rounded shoulders, tech neck, text neck, nerd neck, stand taller, stand up straighter, sit straighter',
  ),
  area('balance', 'balance, fall prevention, steadier, steadiness, stability work'),
  area(
    'power',
    'plyo, plyometric, explosive, explosiveness, explosive power, jump higher, vertical jump, jump training, athleticism, athletic, agility',
  ),
  area(
    'cardio',
    'cardio, cardiovascular, aerobic, heart rate, heart pumping, heart going, heart racing, blood pumping, blood flowing, sweat, sweaty, sweating, stamina, out of breath',
  ),
  area('steadyCardio', 'steady state, steady cardio, liss, zone 2'),
  area(
    'mobility',
    'mobility, stretch, stretching, stretchy, flexibility, flexible, yoga, loosen, loosen up, loosening, limber, limber up, unwind, wind down, winding down, relax, relaxing, relaxation, range of motion, mobilize, mobilise, touch my toes, open up, open my, opening my, opening up, unstick, de stiffen, active recovery, recovery day, recovery session, recovery workout, recovery routine, recovery flow, flow, destress, de stress, calm down, calming, bendy, restorative',
  ),

  joint('knee', 'knee, kneecap, knee cap, patella'),
  joint('wrist', 'wrist, hand pain'),
  joint('elbow', 'elbow'),
  joint(
    'ankle',
    'ankle, achilles, foot pain, heel pain, sore feet, sore foot, bad foot, bad feet, foot hurts, feet hurt, hurt my foot',
  ),
  complaint(
    'knee',
    'acl, mcl, meniscus, runners knee, jumpers knee, patellar tendonitis, patellar tendinitis, patellofemoral, knee replacement, chondromalacia',
  ),
  complaint(
    'lowBack',
    'sciatica, sciatic, lumbago, slipped disc, herniated disc, bulging disc, disc bulge, disc herniation, disc, disk, si joint, backache, stenosis, spinal loading, axial loading',
  ),
  complaint('shoulder', 'impingement, frozen shoulder, ac joint, labrum'),
  complaint(
    'wrist',
    'carpal tunnel, weight on my hands, weight on the hands, weight through my hands, pressure on my hands',
  ),
  complaint('elbow', 'tennis elbow, golfers elbow, epicondylitis'),
  complaint('ankle', 'plantar fasciitis, shin splints'),
  complaint('neck', 'whiplash, crick'),

  purpose(
    ['legs', 'core'],
    'runner, marathon, half marathon, 5 k, 10 k, hiking, hike, hiker, ski, skiing, snowboarding, cyclist, soccer, football, rugby, hockey, skating, stairs',
  ),
  purpose(['hamstrings', 'hips', 'innerThighs'], 'the splits', true),
  sport(['cardio'], 'step touch, step jack, march in place', 'zumba, dance workout, aerobics'),
  purpose(['power', 'legs'], 'basketball, volleyball, dunk, sprinter, sprinting'),
  sport(
    ['core', 'legs'],
    'woodchop, lateral lunge, pallof press, external rotation',
    'golf, golfer, tennis, padel, pickleball, baseball, cricket, badminton',
  ),
  purpose(
    ['pull', 'core'],
    'climbing, climber, bouldering, swimming, swimmer, swim, surfing, kayaking, paddling',
  ),
  purpose(['cardio', 'core', 'shoulders'], 'mma, martial arts, bjj'),
  sport(['cardio'], 'shadow boxing, hook punch, uppercut', 'boxer, boxing'),
  sport(['cardio'], 'shadow boxing, front kick, hook punch, side kick', 'kickboxing, muay thai'),
  purpose(
    ['hips', 'upperBack', 'neck', 'chest'],
    'desk, sitting all day, sat all day, sit all day, long drive, long flight, driving all day, office chair, computer all day, laptop all day',
    true,
  ),
  purpose(
    ['fullBody'],
    'before bed, bedtime, before sleep, help me sleep, fall asleep, rest day, off day',
    true,
  ),
];
