import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { EditorScreen } from '../screens/EditorScreen';
import { FairnessScreen } from '../screens/FairnessScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { PresenterScreen } from '../screens/PresenterScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ShareScreen } from '../screens/ShareScreen';
import { SpinScreen } from '../screens/SpinScreen';
import { TemplatesScreen } from '../screens/TemplatesScreen';
import { WheelHistoryScreen } from '../screens/WheelHistoryScreen';
import { WheelsScreen } from '../screens/WheelsScreen';
import type { StackRoutes, TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Wheels" component={WheelsScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator(): ReactNode {
  return (
    // From iOS 26 a swipe anywhere goes back by default, which would take over flicks of the wheel.
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Templates" component={TemplatesScreen} />
      <Stack.Screen name="Editor" component={EditorScreen} />
      <Stack.Screen name="Spin" component={SpinScreen} />
      <Stack.Screen
        name="Presenter"
        component={PresenterScreen}
        options={{ animation: 'fade', gestureEnabled: false, autoHideHomeIndicator: true }}
      />
      <Stack.Screen name="WheelHistory" component={WheelHistoryScreen} />
      <Stack.Screen name="Share" component={ShareScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Fairness" component={FairnessScreen} />
    </Stack.Navigator>
  );
}
