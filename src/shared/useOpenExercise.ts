import { StackActions, useNavigation } from '@react-navigation/native';

/** Always a new page, so that Back retraces a chain of easier and harder versions. */
export function useOpenExercise(): (exerciseId: string) => void {
  const navigation = useNavigation();
  return exerciseId => {
    // The second tap of a double tap lands on a page that is already being covered.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push('ExerciseDetail', { exerciseId }));
  };
}
