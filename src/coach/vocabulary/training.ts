import type { Condition, Goal } from '../brief';
import type { Entry } from './concepts';

const goal = (name: Goal, phrases: string): Entry => [phrases, { kind: 'goal', goal: name }];
const activity = (condition: Condition, phrases: string): Entry => [phrases, { kind: 'activity', condition }];
const situation = (condition: Condition, phrases: string): Entry => [
  phrases,
  { kind: 'condition', condition },
];

export const TRAINING_WORDS: readonly Entry[] = [
  goal(
    'strength',
    'strength, stronger, get strong, heavy, go heavy, lift heavy, powerlifting, powerlifter, max strength, low rep, low volume',
  ),
  goal(
    'size',
    'size, hypertrophy, mass, bulk, bulking, bulk up, swole, jacked, huge, bigger, grow, growth, gains, gainz, build muscle, building muscle, muscle building, gain muscle, muscle gain, gain weight, add muscle, put on muscle, want muscle, bodybuilding, bodybuilder, pump, buff, thicker, beef up, get big',
  ),
  goal(
    'endurance',
    'endurance, muscular endurance, high rep, higher rep, lots of reps, light weight, lightweight, burnout, burn out',
  ),
  goal(
    'fatLoss',
    'fat loss, lose fat, burn fat, fat burn, fat burning, fat burner, weight loss, lose weight, losing weight, lose some weight, drop weight, slim, slim down, lean out, get lean, shred, shredded, ripped, burn calories, calorie burn, calorie burner, torch calories, burn some calories, belly fat, shed fat, shed weight',
  ),
  goal(
    'conditioning',
    'hiit, interval, interval training, high intensity, conditioning, metcon, metabolic, crossfit, wod, bootcamp, boot camp',
  ),
  goal(
    'general',
    'tone, tone up, toning, toned, get fit, get fitter, general fitness, stay fit, keep fit, get in shape, into shape, in shape, stay active, get moving, sculpt, firm up, strengthen, strengthening',
  ),

  [
    'beginner, novice, never touched a weight, never set foot, no experience, no idea what im doing, clueless, total noob, first day, first week, not fit, not very fit, newbie, noob, newb, rookie, im new, new to, brand new, never worked out, never lifted, never trained, never exercised, never been to a gym, never done this, first time, first workout, first ever, just starting, starting out, just started lifting, just started training, just started working out, just started out, getting started, out of shape, unfit, sedentary, couch potato, deconditioned, years off, months off, year off, after a long break, from a long break, after a break, long layoff, back at it, back into it, getting back into, get back into, easing back, ease back, returning to, in ages, in years, in months, in forever, in a long time, havent worked out, havent exercised, havent lifted, not worked out, not exercised, from scratch, from zero, entry level, rusty',
    { kind: 'level', level: 1 },
  ],
  ['intermediate, some experience, fairly fit, pretty fit', { kind: 'level', level: 2 }],
  [
    'advanced, experienced, expert, elite, seasoned, very fit, lifting for years, training for years',
    { kind: 'level', level: 3 },
  ],
  [
    'gentle, gently, shattered, zonked, worn out, running on fumes, easy, light, mild, easygoing, low intensity, low key, chill, mellow, tired, exhausted, knackered, wiped, drained, hungover, low energy, no energy, lazy, sluggish, slow',
    { kind: 'effort', effort: 'gentle' },
  ],
  [
    'hard, tough, intense, brutal, killer, challenging, hardcore, savage, nasty, grueling, gruelling, destroy, murder, obliterate, torch, wreck, annihilate, crush, strenuous, punishing, push me, kick my butt, kick my ass, vigorous',
    { kind: 'effort', effort: 'hard' },
  ],

  activity(
    'noJumping',
    'jump, jumping, jumpy, impact, high impact, hopping, hop, bouncing, bouncy, leaping, pounding, jarring',
  ),
  activity(
    'noFloor',
    'floor, floorwork, floor work, ground, groundwork, mat work, get down, getting down, get up, getting up, get up again, get back up, getting back up, getting up and down, up and down',
  ),
  activity('noKneeling', 'kneel, kneeling, all fours, hands and knees'),
  activity(
    'noOverhead',
    'overhead, over head, over my head, above my head, above the head, above shoulder height, raise my arms, lift my arms, raising my arms, lifting my arms, overhead pressing, overhead work',
  ),
  activity(
    'noLying',
    'lying, lie, lay, laying, lying down, lie down, lay down, laying down, lie flat, lying flat, lie on my back, lying on my back, flat on my back, lying on my stomach, lie on my stomach, face down',
  ),
  activity('noTwisting', 'twisting, rotating'),
  activity(
    'noBending',
    'bend over, bending over, bending forward, bend forward, bend down, bending down, spinal flexion',
  ),
  activity('seatedOnly', 'stand for long, stand long, stand up, standing up for long'),
  situation(
    'noJumping',
    'low impact, lowimpact, floorboards, thud, thudding, thump, stomp, banging, baby is down, baby went down, baby just went down, toddler, nap time, naptime, landlord, third floor, second floor, top floor, noise, noisy, loud, stomping, thumping, flat below, people below, quiet, quietly, silent, silently, neighbor, neighbour, downstairs, thin floor, thin wall, creaky floor, asleep, sleeping, napping, apartment, upstairs flat, joint friendly, easy on the joints, easy on my joints, easy on joints, gentle on the joints, gentle on my joints, bad joints, achy joints, arthritis, overweight, obese, pelvic floor, wake the baby, wake anyone, feet on the ground, feet on the floor, feet stay on the ground, feet stay on the floor, leave the ground, leaving the ground, leave the floor',
  ),
  situation('standingOnly', 'standing'),
  situation(
    'noFloor',
    'on my feet, stay upright, upright only, off the floor, off the ground, dirty floor, floor is dirty, floor is gross, floor is wet',
  ),
  situation(
    'seatedOnly',
    'seated, sitting down, leaving my chair, leaving the chair, leaving my seat, without getting up, without standing, in my seat, sat down, chair workout, chair exercise, chair based, chair only, chair routine, chair yoga, chair session, from a chair, from my chair, in a chair, in my chair, wheelchair, while sitting, cant stand up',
  ),
  situation(
    'smallSpace',
    'small space, tiny room, small room, tiny space, little space, limited space, no space, no room, not much space, not much room, cramped, tiny apartment, tiny flat, small apartment',
  ),
  situation(
    'pregnancy',
    'pregnant, pregnancy, prenatal, antenatal, trimester, im expecting, preggo, baby bump, my bump, bumps getting, weeks gone, months gone, im due, baby is due, babys due, due date, weeks along, months along, baby on the way, mom to be, mum to be',
  ),
  situation(
    'postnatal',
    'postpartum, post partum, postnatal, post natal, had a baby, had my baby, after having a baby, after having my baby, gave birth, giving birth, diastasis, diastasis recti',
  ),
  situation('osteoporosis', 'osteoporosis, osteopenia, brittle bones, low bone density, thin bones'),
  situation(
    'older',
    'senior, elderly, older adult, pensioner, retiree, retired, grandma, grandpa, grandmother, grandfather, granny',
  ),
  situation(
    'unsteady',
    'unsteady, use a walker, use a cane, walking stick, walking frame, zimmer frame, wobbly, bad balance, poor balance, balance is bad, balance is poor, balance isnt great, balance issues, balance problems, fall risk, afraid of falling, worried about falling, vertigo',
  ),
  situation('hipReplacement', 'hip replacement, hip replaced, new hip, artificial hip, replaced hip'),

  [
    'warm up, warmup, warming up, warm me up, wake me up, wake up routine, morning routine, activation, primer, prime',
    { kind: 'section', section: 'warmUp' },
  ],
  [
    'cool down, cooldown, cooling down, cool off, warm down, cool me down',
    { kind: 'section', section: 'coolDown' },
  ],
  ['circuit', { kind: 'format', format: 'circuit' }],
  ['superset, super set', { kind: 'format', format: 'superset' }],
  ['pilates', { kind: 'format', format: 'pilates' }],
  [
    'couch to 5 k, train for a 5 k, training for a 5 k, first 5 k, c 25 k, run walk, walk run, running plan, running program, start running',
    { kind: 'format', format: 'runWalk' },
  ],
  ['tabata', { kind: 'format', format: 'tabata' }],
  ['emom, every minute on the minute', { kind: 'format', format: 'emom' }],
  ['amrap, as many rounds as possible', { kind: 'format', format: 'amrap' }],
  ['ppl, push pull leg, push pull and leg', { kind: 'split', split: 'pushPullLegs' }],
  ['upper lower, upper and lower split, upper and lower days', { kind: 'split', split: 'upperLower' }],
  ['phul, phat', { kind: 'split', split: 'upperLower', approximate: true }],
  ['bro split, body part split, bodypart split', { kind: 'split', split: 'bodyPart' }],
  [
    'stronglifts, starting strength, 531, 5 3 1, wendler, madcow, texas method, gzclp',
    { kind: 'split', split: 'fiveByFive', approximate: true },
  ],
  [
    'weekly plan, weekly workout, weekly training, schedule for the week, workout schedule, training schedule, weekly routine, weekly program, weekly programme, weekly split, weekly schedule, week plan, week of workouts, week of training, plan my week, plan for the week, workouts for the week, whole week, a split, training split, workout split',
    { kind: 'split', split: 'week' },
  ],

  [
    'put it back, put that back, put them back, go back, going back, come back, came back, coming back, bring back, bring it back, change it back, switch back, swap it back, cut back, cut it back, dial back, dial it back, scale back, scale it back, pull back, back off, back to, back in, back home, back from, get back, got back, im back, ill be back, as a plank, like a plank, a while back, years back, months back, weeks back, back then, hold back, push through, push it, push myself, push on, pull off, pull it off, walk me through, run me through, run through, run out, long run, short on, go easy, take it easy on, tired of, hard time, hard to, easy to, work out, heads up, i cool down, what the heck, kind of, sort of, the ground up, at the top, at the bottom, step by step, each leg, per leg, each arm, per arm, in a row, a kick, row of, standing around, stand around, standing about, hook me up, out of my chest, off my chest, back to back, stretch it out, back with those, sign me up, too short, sleeping funny, sleeping wrong, sleeping badly, sleeping awkwardly, suicide grip, suicide sprints',
    { kind: 'idiom' },
  ],
];
