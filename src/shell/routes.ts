import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  /** `askAbout` is an exercise id: the coach is asked how to do it. */
  Coach: { askAbout?: string } | undefined;
  Library: undefined;
  Plans: undefined;
  History: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ExerciseDetail: { exerciseId: string };
  /** For the Builder it adds to the draft; for Progress it lists logged exercises and returns one. */
  ExercisePicker: { purpose: 'builder' | 'progress' };
  Builder: undefined;
  Workout: undefined;
  /** `isSummary` when it follows Finish. */
  SessionDetail: { sessionId: string; isSummary?: boolean };
  Progress: { exerciseId?: string } | undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/consistent-type-definitions, @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
