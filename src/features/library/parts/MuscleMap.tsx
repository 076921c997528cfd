import type { ReactElement } from 'react';
import { View } from 'react-native';
import Body, { type Slug } from 'react-native-body-highlighter';
import type { Exercise } from '@/catalog/exercise';
import type { Muscle } from '@/catalog/tags';
import { Card, Section, Text, useColor } from '@/kit';
import { t } from '@/wording';

type Side = 'front' | 'back';

/** The drawing is coarser than the catalog, so the words under it are the exact account. */
const REGIONS: Record<Muscle, { slug: Slug; only?: Side }> = {
  chest: { slug: 'chest' },
  frontDelts: { slug: 'deltoids', only: 'front' },
  sideDelts: { slug: 'deltoids' },
  rearDelts: { slug: 'deltoids', only: 'back' },
  rotatorCuff: { slug: 'deltoids', only: 'back' },
  biceps: { slug: 'biceps' },
  triceps: { slug: 'triceps' },
  forearms: { slug: 'forearm' },
  lats: { slug: 'upper-back' },
  upperBack: { slug: 'upper-back' },
  traps: { slug: 'trapezius' },
  lowerBack: { slug: 'lower-back' },
  neck: { slug: 'neck' },
  abs: { slug: 'abs' },
  obliques: { slug: 'obliques' },
  glutes: { slug: 'gluteal' },
  abductors: { slug: 'gluteal' },
  adductors: { slug: 'adductors' },
  hipFlexors: { slug: 'quadriceps' },
  quads: { slug: 'quadriceps' },
  hamstrings: { slug: 'hamstring' },
  calves: { slug: 'calves' },
  shins: { slug: 'tibialis' },
};

const ALL_SLUGS: readonly Slug[] = [
  ...Object.values(REGIONS).map(({ slug }) => slug),
  'head',
  'hair',
  'hands',
  'knees',
  'ankles',
  'feet',
];

export function MuscleMap({ exercise }: { exercise: Exercise }): ReactElement {
  const [accent, resting] = [useColor('onSlabEmber'), useColor('stage')];
  const groups = [
    { title: t('library.detail.primary'), muscles: exercise.primaryMuscles, fill: accent },
    {
      title: t('library.detail.secondary'),
      muscles: exercise.secondaryMuscles,
      fill: useColor('onSlabSoft'),
    },
  ].filter(({ muscles }) => muscles.length > 0);

  const fillOf = (slug: Slug, side: Side): string => {
    const isThere = (muscle: Muscle): boolean =>
      REGIONS[muscle].slug === slug && (REGIONS[muscle].only ?? side) === side;
    return groups.find(({ muscles }) => muscles.some(isThere))?.fill ?? resting;
  };

  return (
    <Section title={t('library.detail.muscles')}>
      <Card kind="charcoal" className="gap-3">
        <View aria-hidden className="flex-row justify-center gap-4" style={{ pointerEvents: 'none' }}>
          {(['front', 'back'] as const).map(side => (
            <Body
              key={side}
              side={side}
              scale={0.52}
              border="none"
              data={ALL_SLUGS.map(slug => ({ slug, color: fillOf(slug, side) }))}
            />
          ))}
        </View>
        {groups.map(({ title, muscles, fill }) => (
          <View key={title} className="flex-row gap-2">
            <View className="mt-1 size-2.5 rounded-full" style={{ backgroundColor: fill }} />
            <View className="flex-1">
              <Text variant="caption" tone="onSlabSoft">
                {title}
              </Text>
              <Text variant="bodyBold" tone="onSlab">
                {muscles.map(muscle => t(`exercise.muscle.${muscle}`)).join(', ')}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}
