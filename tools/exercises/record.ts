import type { Exercise } from '@/catalog/exercise';
import { FLOOR_POSITIONS, type Implement } from '@/catalog/tags';
import type { Equipment } from '@/training/equipment';
import type { FamilySource, Variant } from './family';

const EQUIPMENT_OF: Record<Implement, Equipment[]> = {
  none: [],
  dumbbell: ['freeWeights'],
  barbell: ['freeWeights'],
  kettlebell: ['freeWeights'],
  plate: ['freeWeights'],
  smith: ['smithMachine'],
  band: ['resistanceBands'],
  roller: ['mobility'],
  strap: ['mobility'],
};

export function toId(name: string): string {
  return name
    .toLowerCase()
    .replaceAll("'", '')
    .replace(/[^a-z0-9]+/g, '_')
    .replace(/^_|_$/g, '');
}

function propFreeEquipment({ category, position }: Pick<Exercise, 'category' | 'position'>): Equipment {
  if (category === 'mobility') return 'mobility';
  // Push-ups and burpees are done on hands and toes, with no need of a mat.
  const needsNoMat = position === 'plank' && category !== 'core';
  return FLOOR_POSITIONS.some(floor => floor === position) && !needsNoMat ? 'mat' : 'bodyweight';
}

/** The variant's record, with its links still empty: they need the whole catalog. */
export function toRecord(familyId: string, family: FamilySource, variant: Variant): Exercise {
  const tags = { ...family.tags, ...variant };
  const id = variant.id ?? toId(variant.name);
  const implement = tags.implement ?? 'none';
  const alsoNeeds = tags.alsoNeeds ?? [];
  const hardware: Equipment[] = [
    ...EQUIPMENT_OF[implement],
    ...(tags.needsBench ? (['bench'] as const) : []),
  ];
  const isCardio = tags.category === 'cardio';
  return {
    id,
    name: variant.name,
    aliases: variant.aliases ?? [],
    category: tags.category,
    equipment: hardware.length ? hardware : [propFreeEquipment(tags)],
    isBodyweight: !hardware.length && !alsoNeeds.length,
    alsoNeeds,
    implement,
    videoFile: `${id}.mp4`,
    thumbFile: `${id}.webp`,
    isCardio,
    isTimed: isCardio || (tags.isTimed ?? false),
    isOneSided: tags.isOneSided ?? false,
    instructions: variant.steps.join('\n'),
    note: tags.note ?? family.cues[0],
    primaryMuscles: tags.primaryMuscles,
    secondaryMuscles: (tags.secondaryMuscles ?? []).filter(muscle => !tags.primaryMuscles.includes(muscle)),
    familyId,
    pattern: tags.pattern,
    level: tags.level ?? 1,
    staple: tags.staple ?? 2,
    position: tags.position,
    impact: tags.impact ?? 'none',
    loads: tags.loads,
    traits: tags.traits ?? [],
    easier: [],
    harder: [],
    substitutes: [],
  };
}
