import type { ReactElement } from 'react';
import { findExercise } from '@/catalog/catalog';
import { Card } from '@/kit';
import { ExerciseRow } from '@/shared/ExerciseRow';
import { exerciseName } from '@/shared/exerciseText';
import { categoryOf, workText } from '@/shared/logText';
import { useOpenExercise } from '@/shared/useOpenExercise';
import { savePastSession } from '@/state/history';
import type { Session } from '@/training/records';
import { doneSets, volumeKg } from '@/training/sessionFacts';
import { fieldsOf } from '@/training/setFields';
import type { WeightUnit } from '@/training/units';
import { editSet, type SetPlace } from '@/training/workout';
import { LoggedSet } from './LoggedSet';

type LoggedExerciseProps = {
  session: Session;
  entryIndex: number;
  unit: WeightUnit;
  onDeleteSet: (place: SetPlace) => void;
};

export function LoggedExercise({
  session,
  entryIndex,
  unit,
  onDeleteSet,
}: LoggedExerciseProps): ReactElement {
  const openExercise = useOpenExercise();
  const entry = session.entries[entryIndex];
  const { exerciseId } = entry;
  const sets = doneSets([entry]);
  return (
    <Card flush className="px-4 pt-2 pb-1">
      <ExerciseRow
        exerciseId={exerciseId}
        caption={workText({ sets: sets.length, volumeKg: volumeKg([entry], categoryOf) }, unit)}
        onPress={() => openExercise(exerciseId)}
      />
      {sets.map((set, position) => {
        const place = { entryIndex, setIndex: set.index };
        return (
          <LoggedSet
            // A deletion renumbers the sets, and an open editor must not pass to another one.
            key={`${set.index} of ${entry.sets.length}`}
            set={set}
            number={position + 1}
            exercise={exerciseName(exerciseId)}
            fields={fieldsOf(findExercise(exerciseId), entry)}
            unit={unit}
            onSave={values => savePastSession(editSet(session, place, values))}
            onDelete={() => onDeleteSet(place)}
          />
        );
      })}
    </Card>
  );
}
