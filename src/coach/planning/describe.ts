import type { Exercise } from '@/catalog/exercise';
import type { Joint } from '@/catalog/tags';
import type { Equipment } from '@/training/equipment';
import { estimateMinutes } from '@/training/estimate';
import type { Brief, Condition, Limits } from '../brief';
import { mentionOf } from '../language/mentions';
import { without } from '../lists';
import {
  capitalized,
  CONDITION_NAMES,
  EQUIPMENT_NAMES,
  EXTRA_NAMES,
  GEAR_NAMES,
  GOAL_NAMES,
  JOINT_NAMES,
  listed,
  paragraph,
} from '../words';
import { AREAS } from './areas';
import type { Dose } from './dose';
import type { Obstacle } from './eligibility';
import type { Granted } from './wanted';

const LEVEL_NAMES = { 1: 'Beginner', 2: 'Intermediate', 3: 'Advanced' } as const;
const SHORT_OF_LIMIT = 0.8;

export function doseOf({ sets, targetReps, targetSeconds }: Dose): string {
  if (targetSeconds === undefined) return `${sets} × ${targetReps}`;
  return targetSeconds >= 120 && targetSeconds % 60 === 0
    ? `${sets} × ${targetSeconds / 60} min`
    : `${sets} × ${targetSeconds} s`;
}

export function limitChips({
  joints,
  conditions,
  avoided,
  onlyGear,
  missingGear,
  extras,
  level,
  minutes,
}: Limits): string[] {
  const gear =
    onlyGear && without(onlyGear, onlyGear.length > 1 ? ['bench'] : []).map(kind => GEAR_NAMES[kind]);
  return [
    ...joints.map(joint => `Easy on ${JOINT_NAMES[joint]}`),
    ...conditions.map(condition => CONDITION_NAMES[condition]),
    ...(gear ? [gear.length > 0 ? `${capitalized(listed(gear))} only` : 'No equipment'] : []),
    ...missingGear.map(kind => `No ${GEAR_NAMES[kind]}`),
    ...extras.map(extra => `With ${EXTRA_NAMES[extra]}`),
    ...avoided.map(name => `No ${name}`),
    ...(level ? [LEVEL_NAMES[level]] : []),
    ...(minutes ? [`Usually ${minutes} min`] : []),
  ];
}

export function understoodChips(brief: Brief): string[] {
  const style = { training: '', stretch: 'Stretching', warmUp: 'Warm-up' }[brief.style];
  return [
    ...without(brief.focus, ['mobility']).map(focus => AREAS[focus].label),
    style,
    brief.minutes ? `${brief.minutes} min` : '',
    GOAL_NAMES[brief.goal],
    capitalized(brief.effort ?? ''),
    ...brief.skipped.map(focus => `No ${AREAS[focus].label.toLowerCase()}`),
    ...limitChips({ ...brief.limits, minutes: undefined }),
  ].filter(Boolean);
}

const titled = (text: string): string => text.replace(/\b[a-z]/g, letter => letter.toUpperCase());

const asAdjective = (areas: string): string =>
  areas.replace(/^(Leg|Shoulder|Arm|Glute|Quad|Hamstring|Hip|Lat|Trap|Delt|Forearm|Oblique|Thigh)s$/, '$1');

export function planName({ focus, style, goal, limits, effort }: Brief): string {
  const areas = without(focus, ['mobility']).map(area => titled(AREAS[area].label));
  const subject = areas.length > 3 ? 'Full Body' : areas.join(areas.length > 2 ? ', ' : ' & ');
  if (style !== 'training')
    return `${asAdjective(subject) || 'Full Body'} ${style === 'warmUp' ? 'Warm-Up' : 'Stretch'}`;
  const [joint] = limits.joints;
  const friendly =
    joint &&
    !subject.toLowerCase().includes(JOINT_NAMES[joint].replace('lower ', '')) &&
    `${titled(JOINT_NAMES[joint].replace(/^lower |s$/g, ''))}-Friendly`;
  const lead = friendly || (effort === 'gentle' ? 'Gentle' : limits.level === 1 ? 'Beginner' : '');
  const tail = {
    general: lead ? '' : 'Workout',
    strength: 'Strength',
    size: 'Builder',
    endurance: 'Endurance',
    fatLoss: focus.join() === 'steadyCardio' ? '' : 'Circuit',
    conditioning: 'Intervals',
  }[goal];
  return [lead, tail ? asAdjective(subject) : subject, tail].filter(Boolean).join(' ');
}

const SPARING: Record<Joint, string> = {
  knee: 'It leaves out deep knee bends, kneeling and impact to spare your knees.',
  lowBack: 'It leaves out heavy hinging and loaded bending to spare your lower back.',
  shoulder: 'It leaves out overhead and deep pressing to spare your shoulders.',
  wrist: 'Nothing in it puts weight on a bent-back wrist.',
  elbow: 'It leaves out hard gripping and heavy elbow work.',
  neck: 'It leaves out moves that load or pull on your neck.',
  hip: 'It leaves out deep hip bends and impact to spare your hips.',
  ankle: 'It leaves out impact and unsupported one-leg work to spare your ankles.',
};

const CAUTIONS: Partial<Record<Condition, string>> = {
  pregnancy:
    'For pregnancy it has no lying flat, impact or hard trunk work. Keep to a pace at which you can talk, and follow your midwife or doctor.',
  osteoporosis:
    'It leaves out forward bending, twisting and impact. Follow your clinician on how heavy to go.',
  hipReplacement: 'It keeps the hip above 90 degrees. Your surgeon’s own rules come first.',
  youth:
    'For someone under 16 it has no weights: those are best learned from a coach in person. Have an adult supervise, and put technique first.',
  postnatal:
    'After birth it has no sit-ups, front planks or impact. Ease off if your belly domes, or you leak or feel heaviness, and tell your doctor or a pelvic health physiotherapist.',
  offFeet: 'Nothing in it is done standing. See a doctor if you can’t put weight on that foot.',
  older: 'Keep a chair or counter within reach for balance.',
  unsteady: 'Keep a chair or counter within reach for balance.',
};

export function limitSentences({ joints, conditions }: Limits): string[] {
  const sparing = joints.map(joint => SPARING[joint]);
  return [
    ...sparing,
    ...(sparing.length > 0 ? ['Stop any move that hurts.'] : []),
    ...new Set(conditions.flatMap(condition => CAUTIONS[condition] ?? [])),
  ];
}

export function reasonAgainst(
  exercise: Exercise,
  obstacle: Obstacle,
  equipment: readonly Equipment[],
): string {
  switch (obstacle.kind) {
    case 'equipment':
      return `needs ${listed(without(exercise.equipment, equipment).map(kind => EQUIPMENT_NAMES[kind]))}, which is off in your equipment in Settings`;
    case 'joint':
      return `is hard on the ${JOINT_NAMES[obstacle.joint]}`;
    case 'condition':
      return `doesn’t fit “${CONDITION_NAMES[obstacle.condition]}”`;
    case 'extra':
      return `needs a ${listed(exercise.alsoNeeds.map(extra => EXTRA_NAMES[extra]))}`;
    case 'gear':
      return 'needs equipment that you said you don’t have';
    case 'avoided':
      return 'is one that you asked me to leave out';
  }
}

export function grantSentence(
  { asked, given, obstacle }: Granted,
  equipment: readonly Equipment[],
): string | undefined {
  if (!obstacle) return undefined;
  const outcome = given ? `I used ${given.name} instead` : 'I left it out';
  const lifting = obstacle.kind === 'joint' && !given ? ' Tell me when that is better.' : '';
  return `${asked.name} ${reasonAgainst(asked, obstacle, equipment)}, so ${outcome}.${lifting}`;
}

export function shortfallSentence(items: readonly Dose[], { minutes, count }: Brief): string | undefined {
  if (count !== undefined && items.length < count)
    return `I could fit only ${items.length} good exercises with your equipment, limits and time.`;
  if (minutes === undefined || estimateMinutes(items) >= SHORT_OF_LIMIT * minutes) return undefined;
  return `That is short of ${minutes} minutes, because more would only be padding. Ask me to add another area if you want to fill the time.`;
}

const FORMATS: Record<NonNullable<Brief['format']>, string> = {
  circuit: 'For a circuit, do one set of each move in turn, rest, and go round again.',
  superset: 'To superset it, pair each move with the next and rest only after both.',
  yoga: 'These are yoga poses and stretches to hold one by one, not a guided class.',
  pilates: 'These are mat moves in the spirit of Pilates, not a guided class.',
  runWalk:
    'Run easily for each set and walk for each rest. Do it 3 days a week, running a little longer and walking a little less each week: most people reach 5 km in 9 to 12 weeks.',
  tabata: 'Tabata timing is 20 seconds on and 10 off.',
  emom: 'The card holds sets and rests, so for an EMOM start each set on the minute and rest for what is left of it.',
  amrap:
    'The card holds sets and rests, so for an AMRAP go round the list at a steady pace until your time is up.',
};

export function formatSentence({ format }: Brief): string | undefined {
  return format && FORMATS[format];
}

/** How to start and how hard to go, where the rows themselves do not say. */
export function guidance(exercises: readonly Exercise[], hasWarmUp: boolean, brief: Brief): string {
  if (brief.style === 'warmUp')
    return paragraph(
      'Start small and let each move grow.',
      brief.wanted.some(({ name }) => !mentionOf(name)?.matches[0].isTimed) &&
        'Then do two or three lighter sets of the lift itself, building to your working weight.',
    );
  if (exercises.every(exercise => exercise.category === 'mobility'))
    return 'Ease into each one until you feel a mild pull, and keep breathing.';
  const lifts = exercises.filter(exercise => !exercise.isTimed && exercise.category !== 'mobility');
  const warmUp = hasWarmUp || brief.warmUp === 0 ? '' : 'Warm up with a few minutes of easy movement first. ';
  const ramp = lifts.some(exercise => exercise.implement === 'barbell')
    ? 'Work up to each barbell lift with two lighter sets. '
    : '';
  const effort =
    lifts.length > 0
      ? 'End each set with two or three reps to spare.'
      : brief.goal === 'conditioning'
        ? 'Go hard enough that you can say only a few words.'
        : 'Keep an effort that you can hold with good form.';
  return `${warmUp}${ramp}${effort}`;
}
