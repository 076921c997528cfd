import type { Category } from '@/training/categories';
import type { Equipment } from '@/training/equipment';
import type { Extra, Implement, Joint, Muscle, Pattern, Position, Trait } from './tags';

export type Exercise = {
  /** `[a-z0-9_]` only, and never changed: plans and history store it. */
  id: string;
  name: string;
  /** Other names for this very exercise. A bare word such as "bench" belongs to the plain version. */
  aliases: string[];
  category: Category;
  equipment: Equipment[];
  /** Needs no hardware at all, so it passes whenever Bodyweight is on. */
  isBodyweight: boolean;
  alsoNeeds: Extra[];
  implement: Implement;
  /** Relative to assets/demos. */
  videoFile: string;
  thumbFile: string;
  isCardio: boolean;
  /** Done for seconds instead of reps. True of all cardio. */
  isTimed: boolean;
  /** Done on one side and then the other, or alternating: reps and seconds are split between the sides. */
  isOneSided: boolean;
  /** Three to six steps, one a line. */
  instructions: string;
  /** The one cue that a plan card shows. */
  note: string;
  primaryMuscles: Muscle[];
  secondaryMuscles: Muscle[];
  familyId: string;
  pattern: Pattern;
  /** 1 suits a first workout, 2 needs some months of training, 3 is advanced. */
  level: 1 | 2 | 3;
  /** 3 is a trainer's first choice for its pattern and implement, 2 is common, 1 is given only when asked for. */
  staple: 1 | 2 | 3;
  position: Position;
  /** High when both feet leave the floor; low for brisk stepping. */
  impact: 'none' | 'low' | 'high';
  /** Joints that it loads enough for someone with trouble there to leave it out. */
  loads: Joint[];
  traits: Trait[];
  /** Ids, best first. */
  easier: string[];
  harder: string[];
  substitutes: string[];
};

export type Fault = {
  /** What the trainee would notice, in their words: "Knees cave in on the way up." */
  sign: string;
  fix: string;
  /** Other words that people use for it: "valgus", "buckle", "collapse inward". */
  words: string[];
  /** Set when the fault belongs to some variants only. */
  only?: Implement[];
};

/** The answer to a question that people ask about a movement. */
export type Tip = {
  topic: 'grip' | 'stance' | 'range' | 'path' | 'tempo' | 'setup' | 'safety';
  text: string;
  only?: Implement[];
};

/** What the variants of one movement share. Every sentence is true of all of them. */
export type Family = {
  id: string;
  /** The movement in a trainee's words, singular: "Romanian deadlift". */
  name: string;
  /** What it is and what sets it apart from its neighbours, in one or two sentences. */
  summary: string;
  /** Where it should be felt, and where not. */
  feel: string;
  cues: string[];
  breathing: string;
  faults: Fault[];
  tips: Tip[];
};
