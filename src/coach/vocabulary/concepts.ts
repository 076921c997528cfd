import type { Extra, Joint } from '@/catalog/tags';
import type { Brief, Condition, Focus, Gear, Goal, Level } from '../brief';

export type Split = 'pushPullLegs' | 'upperLower' | 'bodyPart' | 'fiveByFive' | 'week';

/** What a phrase can mean. Its role in the sentence (wanted, refused, hurting) is read afterwards. */
export type Concept =
  | { kind: 'body'; focus?: Focus; joint?: Joint }
  /** A complaint that names its own joint: sciatica, tennis elbow. */
  | { kind: 'complaint'; joint: Joint }
  | { kind: 'gear'; gear: Gear[] }
  /** "Equipment", "weights": refusing it leaves the body alone. */
  | { kind: 'anyGear' }
  /** A place that suggests the body alone, unless some gear is named too. */
  | { kind: 'bare' }
  /** A gym, or a machine that the library has no moves for. `nearest` names the move that is most like it. */
  | { kind: 'gym'; machine?: boolean; nearest?: string }
  | { kind: 'extra'; extra: Extra }
  | { kind: 'goal'; goal: Goal }
  | { kind: 'level'; level: Level }
  | { kind: 'effort'; effort: NonNullable<Brief['effort']> }
  /** A limit when refused or painful: jumping, kneeling. */
  | { kind: 'activity'; condition: Condition }
  /** A limit whenever it is said: pregnant, quiet. */
  | { kind: 'condition'; condition: Condition }
  | { kind: 'section'; section: 'warmUp' | 'coolDown' }
  | { kind: 'format'; format: NonNullable<Brief['format']> }
  | { kind: 'split'; split: Split; approximate?: boolean }
  /** A sport or situation that suggests areas, and perhaps moves, when none is named. */
  | { kind: 'purpose'; focus: Focus[]; stretch?: boolean; moves?: string[] }
  /** An idiom that only looks like one of the above: "back at it", "walk me through". */
  | { kind: 'idiom' };

/** Comma-separated phrases, singular or plural, and what they mean. */
export type Entry = readonly [phrases: string, concept: Concept];
