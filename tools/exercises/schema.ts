import { z } from 'zod';
import type { Exercise, Family } from '@/catalog/exercise';
import {
  EXTRAS,
  FLOOR_POSITIONS,
  IMPLEMENTS,
  JOINTS,
  MUSCLES,
  PATTERNS,
  RAISED_POSITIONS,
  TRAITS,
} from '@/catalog/tags';
import { CATEGORIES } from '@/training/categories';
import { EQUIPMENT } from '@/training/equipment';

const id = z.string().regex(/^[a-z0-9]+(_[a-z0-9]+)*$/, 'use only a-z, 0-9 and single underscores');
const text = z.string().min(1);
const oneToThree = z.literal([1, 2, 3]);
const only = z.array(z.enum(IMPLEMENTS)).min(1).optional();

export const exerciseSchema: z.ZodType<Exercise> = z.strictObject({
  id,
  name: text.max(60).regex(/^[ -~]+$/, 'use ASCII only'),
  aliases: z.array(text.lowercase()),
  category: z.enum(CATEGORIES),
  equipment: z.array(z.enum(EQUIPMENT)).min(1),
  isBodyweight: z.boolean(),
  alsoNeeds: z.array(z.enum(EXTRAS)),
  implement: z.enum(IMPLEMENTS),
  videoFile: text,
  thumbFile: text,
  isCardio: z.boolean(),
  isTimed: z.boolean(),
  isOneSided: z.boolean(),
  instructions: z.string().regex(/^.+(\n.+){2,5}$/, 'write 3 to 6 steps'),
  note: text.max(70),
  primaryMuscles: z.array(z.enum(MUSCLES)).min(1).max(3),
  secondaryMuscles: z.array(z.enum(MUSCLES)),
  familyId: id,
  pattern: z.enum(PATTERNS),
  level: oneToThree,
  staple: oneToThree,
  position: z.enum([...RAISED_POSITIONS, ...FLOOR_POSITIONS]),
  impact: z.enum(['none', 'low', 'high']),
  loads: z.array(z.enum(JOINTS)),
  traits: z.array(z.enum(TRAITS)),
  easier: z.array(id),
  harder: z.array(id),
  substitutes: z.array(id),
});

export const familySchema: z.ZodType<Family> = z.strictObject({
  id,
  name: text,
  summary: text,
  feel: text,
  cues: z.array(text).min(3),
  breathing: text,
  faults: z.array(z.strictObject({ sign: text, fix: text, words: z.array(text), only })).min(3),
  tips: z.array(
    z.strictObject({
      topic: z.enum(['grip', 'stance', 'range', 'path', 'tempo', 'setup', 'safety']),
      text,
      only,
    }),
  ),
});

export function schemaProblems(schema: z.ZodType, record: unknown): string[] {
  return (
    schema.safeParse(record).error?.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`) ?? []
  );
}
