import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { BuilderScreen } from '@/features/builder/BuilderScreen';
import { CoachScreen } from '@/features/coach/CoachScreen';
import { HistoryScreen } from '@/features/history/HistoryScreen';
import { SessionDetailScreen } from '@/features/history/SessionDetailScreen';
import { ExerciseDetailScreen } from '@/features/library/ExerciseDetailScreen';
import { ExercisePickerScreen } from '@/features/library/ExercisePickerScreen';
import { LibraryScreen } from '@/features/library/LibraryScreen';
import { PlansScreen } from '@/features/plans/PlansScreen';
import type * as Progress from '@/features/progress/ProgressScreen';
import { NewerDataScreen } from '@/features/settings/NewerDataScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { useStorageToasts } from '@/features/settings/useStorageToasts';
import { WelcomeScreen } from '@/features/welcome/WelcomeScreen';
import { ResumeBar } from '@/features/workout/ResumeBar';
import { WorkoutHost } from '@/features/workout/WorkoutHost';
import { WorkoutScreen } from '@/features/workout/WorkoutScreen';
import { dataIsNewer } from '@/state/database';
import { useSettings } from '@/state/settings';
import type { StackRoutes, TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

// A native modal would cover the sheets, dialogs and toasts, so this is a page that arrives from below.
const FROM_BELOW = { animation: 'slide_from_bottom' } as const;

/** The chart library is large, so it is run when Progress first opens and not at every launch. */
function loadProgress(): typeof Progress.ProgressScreen {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return (require('@/features/progress/ProgressScreen') as typeof Progress).ProgressScreen;
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <ResumeBar />
      <TabBar {...props} />
    </>
  );
}

function Tabs(): ReactElement {
  return (
    <>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tab.Screen name="Coach" component={CoachScreen} />
        <Tab.Screen name="Library" component={LibraryScreen} />
        <Tab.Screen name="Plans" component={PlansScreen} />
        <Tab.Screen name="History" component={HistoryScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <WorkoutHost />
    </>
  );
}

export function Navigator(): ReactElement {
  const { onboarded } = useSettings();
  useStorageToasts();
  if (dataIsNewer) return <NewerDataScreen />;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {onboarded ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="ExerciseDetail" component={ExerciseDetailScreen} />
          <Stack.Screen name="ExercisePicker" component={ExercisePickerScreen} options={FROM_BELOW} />
          <Stack.Screen name="Builder" component={BuilderScreen} />
          <Stack.Screen name="Workout" component={WorkoutScreen} options={FROM_BELOW} />
          <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
          <Stack.Screen name="Progress" getComponent={loadProgress} />
        </>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
    </Stack.Navigator>
  );
}
