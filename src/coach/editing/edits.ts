import type { Focus, Gear, Goal, Scheme } from '../brief';
import type { Mention } from '../language/mentions';
import type { Section } from '../planning/sections';

/** Rows of the plan as it was shown, by position, and the words for them when none was found. */
export type Target = { rows: number[]; label: string; mention?: Mention };

/** What should come in: a named move, something for an area, a version for some gear, or simply something else. */
export type Wish = { mention?: Mention; focus?: Focus; gear?: Gear[]; way?: 'easier' | 'harder' };

export type Place =
  { at: 'start' | 'end' } | { at: 'row'; row: number } | { at: 'before' | 'after'; target: Target };

export type NumberField = 'sets' | 'reps' | 'seconds' | 'restSec';
/** `isStep` when the amount is the coach's own. */
export type NumberChange = {
  field: NumberField;
  how: 'to' | 'by' | 'times';
  value: number;
  isStep?: boolean;
};

export type Edit =
  | { kind: 'remove'; target: Target }
  | { kind: 'swap'; target: Target; wish: Wish; scheme: Scheme }
  | { kind: 'add'; wish: Wish; count: number; scheme: Scheme; place?: Place; minutes?: number }
  | { kind: 'move'; target: Target; place: Place }
  | { kind: 'exchange'; first: Target; second: Target }
  | { kind: 'reverse' }
  | { kind: 'numbers'; target?: Target; changes: NumberChange[]; eachSide: boolean }
  | { kind: 'time'; how: 'to' | 'by' | 'times'; value: number }
  | { kind: 'count'; how: 'to' | 'by'; value: number }
  | { kind: 'effort'; way: 'easier' | 'harder'; target?: Target }
  | { kind: 'deload' }
  | { kind: 'goal'; goal: Goal }
  | { kind: 'format'; format: 'circuit' | 'superset' }
  | { kind: 'section'; section: Section; minutes: number };
