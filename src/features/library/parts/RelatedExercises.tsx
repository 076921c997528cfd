import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Exercise } from '@/catalog/exercise';
import { RowGroup, Section } from '@/kit';
import { ExerciseRow } from '@/shared/ExerciseRow';
import { useOpenExercise } from '@/shared/useOpenExercise';
import { t } from '@/wording';

const RELATIONS = ['easier', 'harder', 'substitutes'] as const;
const MOST_SHOWN = 3;

export function RelatedExercises({ exercise }: { exercise: Exercise }): ReactElement {
  const openExercise = useOpenExercise();
  const { easier, harder } = exercise;
  const substitutes = exercise.substitutes.filter(id => !easier.includes(id) && !harder.includes(id));
  const related = { easier, harder, substitutes };
  return (
    <>
      {RELATIONS.filter(relation => related[relation].length > 0).map(relation => (
        <Section key={relation} title={t(`library.detail.${relation}`)}>
          <RowGroup>
            {related[relation].slice(0, MOST_SHOWN).map(id => (
              <View key={id} className="px-3 py-0.5">
                <ExerciseRow exerciseId={id} onPress={() => openExercise(id)} />
              </View>
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}
