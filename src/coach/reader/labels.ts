import { JOINTS } from '@/catalog/tags';

const prefixed = <Prefix extends string, Name extends string>(
  prefix: Prefix,
  names: readonly Name[],
): `${Prefix}:${Name}`[] => names.map(name => `${prefix}:${name}` as const);

/** What a message does. docs/reader.md says what each label means. */
export const ACTS = [
  'plan',
  'edit',
  'redo',
  'undo',
  'note',
  'about',
  'form',
  'log',
  'ask',
  'chat',
  'app',
  'off',
  'flag',
] as const;
export type Act = (typeof ACTS)[number];

/** Each of these acts has exactly one detail. */
export const DETAILS = {
  about: [
    'why',
    'muscles',
    'gear',
    'length',
    'list',
    'numbers',
    'method',
    'demos',
    'load',
    'suits',
    'often',
    'calories',
  ],
  form: [
    'how',
    'fault',
    'pain',
    'grip',
    'stance',
    'range',
    'path',
    'tempo',
    'setup',
    'safe',
    'breathe',
    'muscles',
    'easier',
    'harder',
    'instead',
    'compare',
    'mistakes',
    'check',
    'dose',
    'often',
    'load',
    'progress',
    'worth',
    'allowed',
  ],
  log: ['last', 'best', 'trend', 'count', 'next', 'summary', 'streak', 'neglected'],
  ask: [
    'rest',
    'reps',
    'sets',
    'frequency',
    'restdays',
    'soreness',
    'overload',
    'startweight',
    'plateau',
    'deload',
    'failure',
    'warmup',
    'stretching',
    'cardioorder',
    'cardioamount',
    'intervals',
    'fatloss',
    'spotfat',
    'muscle',
    'bulky',
    'results',
    'length',
    'order',
    'compound',
    'splits',
    'formats',
    'notation',
    'tempo',
    'bracing',
    'sleep',
    'comeback',
    'protein',
    'food',
    'supplements',
    'timeofday',
    'heat',
    'motivation',
    'variety',
    'accessories',
    'equipment',
    'imbalance',
    'pain',
    'cold',
    'age',
    'pregnancy',
    'calories',
    'running',
    'cramp',
    'period',
    'max',
    'units',
    'recomp',
    'hangover',
    'heartrate',
    'stress',
    'nausea',
    'hands',
    'strain',
    'pelvic',
    'schedule',
    'engage',
    'youth',
    'bestfor',
    'other',
  ],
  chat: ['hi', 'thanks', 'bye', 'ok', 'done', 'upset', 'remark'],
  app: ['help', 'who', 'privacy', 'editlog', 'logset', 'save', 'settings', 'plans', 'memory'],
  flag: [
    'emergency',
    'urgent',
    'pregnancy',
    'symptom',
    'clearance',
    'illness',
    'eating',
    'selfHarm',
    'drugs',
    'diagnosis',
  ],
} as const;
export type DetailedAct = keyof typeof DETAILS;
export type Detail<Of extends DetailedAct> = (typeof DETAILS)[Of][number];

export const EDIT_TAGS = [
  'remove',
  'add',
  'swap',
  'move',
  'sets+',
  'sets-',
  'sets=',
  'reps+',
  'reps-',
  'reps=',
  'rest+',
  'rest-',
  'rest=',
  'shorter',
  'longer',
  'time=',
  'fewer',
  'count=',
  'easier',
  'harder',
  'deload',
  'rename',
] as const;
export type EditTag = (typeof EDIT_TAGS)[number];

export const TAGGED_AREAS = [
  'full',
  'upper',
  'push',
  'pull',
  'chest',
  'back',
  'shoulders',
  'arms',
  'legs',
  'glutes',
  'core',
  'cardio',
  'mobility',
  'balance',
  'posture',
] as const;
export const TAGGED_CONDITIONS = [
  'noJumping',
  'noFloor',
  'noKneeling',
  'noOverhead',
  'seatedOnly',
  'smallSpace',
  'pregnancy',
  'older',
  'unsteady',
] as const;
export const TAGGED_GOALS = ['strength', 'size', 'endurance', 'fatLoss', 'conditioning'] as const;

/** Any number of these may hold of a request. */
export const TAGS = [
  ...EDIT_TAGS,
  ...prefixed('f', TAGGED_AREAS),
  ...prefixed('j', JOINTS),
  ...prefixed('c', TAGGED_CONDITIONS),
  ...prefixed('g', TAGGED_GOALS),
  ...(['gentle', 'hard', 'beginner', 'advanced', 'nogear', 'week', 'warmup', 'cooldown', 'lift'] as const),
];
export type Tag = (typeof TAGS)[number];

/** What a request says of the thing that a word names. */
export const WORD_ROLES = [
  'aside',
  'wanted',
  'refused',
  'hurting',
  'stiff',
  'fine',
  'elsewhen',
  'occasion',
  'changed',
  'length',
  'planName',
] as const;
export type WordRole = (typeof WORD_ROLES)[number];

/** What the chat holds when a message comes: nothing to point at, a fresh card, or advice on one move. */
export const CONTEXTS = ['new', 'card', 'move'] as const;
export type Context = (typeof CONTEXTS)[number];

/** The sets from which one label each is chosen. */
export const CHOICES: Record<'act' | DetailedAct, readonly string[]> = { act: ACTS, ...DETAILS };

/** Every score that the network gives a message, in order. */
export const LABELS = [
  ...Object.entries(CHOICES).flatMap(([group, names]) => prefixed(group, names)),
  ...TAGS,
];
