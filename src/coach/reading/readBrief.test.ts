import { NO_LIMITS } from '../brief';
import { parseSentence } from '../language/sentence';
import { readBrief } from './readBrief';
import { readLimits } from './readLimits';

function read(text) {
  const sentence = parseSentence(text);
  return readBrief(sentence, readLimits(sentence, NO_LIMITS, 'workout'));
}

it.each([
  ['half an hour', 30],
  ['an hour and a half', 90],
  ['45ish', 45],
  ['20-30 mins', 30],
  ['1h15', 75],
  ['1,5 hours', 90],
  ['twenty five minutes', 25],
  ['quick one', 15],
  ['20 minutes of legs and 10 minutes of abs', 30],
  ['45 min legs with a 5 min warm-up', 45],
  ['\ufeff30-MINUTE\r\nLEGS', 30],
  ['900 minutes', 180],
  ['30 day challenge', undefined],
  ['legs with 2 min rest', undefined],
  ['ran 40 min earlier, upper body', undefined],
  ['20 weeks pregnant', undefined],
  ['58f, new, bands', undefined],
])('reads the time in %j', (text, minutes) => expect(read(text).minutes).toBe(minutes));

it.each([
  ['bis and tris', { focus: ['biceps', 'triceps'] }],
  ['chset and sholders', { focus: ['chest', 'shoulders'] }],
  ['workout before lunch', { focus: [], wanted: [] }],
  ['anything but legs', { focus: [], skipped: ['legs'] }],
  ["full body, don't skip legs", { focus: ['fullBody'], skipped: [] }],
  ['I trained chest yesterday so back and core', { focus: ['back', 'core'], skipped: ['chest'] }],
  ['shoulder day', { focus: ['shoulders'], limits: { joints: [] } }],
  ['bad shoulder, chest and back', { focus: ['chest', 'back'], limits: { joints: ['shoulder'] } }],
  ['stretches for my stiff shoulder', { focus: ['shoulders'], style: 'stretch' }],
  ['back at it after a year', { focus: [], limits: { joints: [], level: 1 } }],
  ['my knees are made of glass, legs', { focus: ['legs'], limits: { joints: ['knee'] } }],
  ['no squats, lunges or burpees', { limits: { avoided: ['squat', 'lunge', 'burpee'] } }],
  ['no squats, legs please', { focus: ['legs'], limits: { avoided: ['squat'] } }],
  ["I don't mind jumping", { limits: { conditions: [] } }],
  ["baby's asleep", { limits: { conditions: ['noJumping'] } }],
  ['chest, no bench', { limits: { missingGear: ['bench'], avoided: [] } }],
  ['chest, no benching', { limits: { missingGear: [], avoided: ['bench press'] } }],
  ['I only have dumbbells', { limits: { onlyGear: ['dumbbell'] } }],
  ['5x5 squat, bench and row', { scheme: { sets: 5, reps: 5 } }],
  [
    'squats 5x5 and rows 3x10',
    { wanted: [{ scheme: { sets: 5, reps: 5 } }, { scheme: { sets: 3, reps: 10 } }] },
  ],
  ['warm up before a run', { style: 'warmUp' }],
  ['30 minute run', { wanted: [{ name: 'running' }] }],
])('reads %j', (text, brief) => expect(read(text)).toMatchObject(brief));
