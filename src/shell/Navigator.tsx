import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CoachScreen } from '@/features/coach/CoachScreen';
import { ExerciseDetailScreen } from '@/features/library/ExerciseDetailScreen';
import { ExercisePickerScreen } from '@/features/library/ExercisePickerScreen';
import { LibraryScreen } from '@/features/library/LibraryScreen';
import { WelcomeScreen } from '@/features/welcome/WelcomeScreen';
import { useSettings } from '@/state/settings';
import type { StackRoutes, TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

// A native modal would cover the sheets, dialogs and toasts, so this is a page that arrives from below.
const FROM_BELOW = { animation: 'slide_from_bottom' } as const;

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <TabBar {...props} />
    </>
  );
}

function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Coach" component={CoachScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
    </Tab.Navigator>
  );
}

export function Navigator(): ReactElement {
  const { onboarded } = useSettings();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {onboarded ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="ExerciseDetail" component={ExerciseDetailScreen} />
          <Stack.Screen name="ExercisePicker" component={ExercisePickerScreen} options={FROM_BELOW} />
        </>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
    </Stack.Navigator>
  );
}
