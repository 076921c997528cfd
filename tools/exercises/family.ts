import type { Exercise, Family } from '@/catalog/exercise';
import type { Motion } from '../demos/motion';

/** Tags that a family sets for all of its variants, and that a variant may override. */
type RequiredTags = Pick<Exercise, 'category' | 'pattern' | 'primaryMuscles' | 'position' | 'loads'>;
type OptionalTags = Partial<
  Pick<
    Exercise,
    | 'secondaryMuscles'
    | 'implement'
    | 'alsoNeeds'
    | 'level'
    | 'staple'
    | 'isTimed'
    | 'isOneSided'
    | 'impact'
    | 'traits'
    | 'note'
  >
> & {
  /** Needs a weight bench. A chair or a step is not one. */
  needsBench?: boolean;
};

export type Variant = Partial<RequiredTags> &
  OptionalTags & {
    name: string;
    /** Made from the name. Write it only to keep the old id when an exercise is renamed. */
    id?: string;
    aliases?: string[];
    steps: string[];
    /** Exercise names, best first. Left out, they are worked out from family, pattern, level and staple. */
    easier?: string[];
    harder?: string[];
    substitutes?: string[];
    motion: Motion;
  };

/**
 * What a file under families/ exports as `family`; its id is the file's name. The plain version comes first.
 * Defaults: no implement, level 1, staple 2, counted, two-sided, no impact, and the first cue as the note.
 * Equipment, `isBodyweight` and `isCardio` follow from the tags.
 */
export type FamilySource = Omit<Family, 'id'> & {
  tags: RequiredTags & OptionalTags;
  variants: Variant[];
};
