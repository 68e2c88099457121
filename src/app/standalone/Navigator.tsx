import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ExportScreen } from '@/screens/export/ExportScreen';
import type { RootParams, TabParams } from '@/screens/navigation';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import { renderScreenFrame } from '../ScreenFrame';
import { TAB_NAMES, TAB_SCREENS } from '../tabs';

const Tabs = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<RootParams>();

// Shell draws the header and the tab bar, so that one of each spans both navigators.
const SCREEN_OPTIONS = { headerShown: false };

function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      backBehavior="history"
      detachInactiveScreens
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenFrame}
      tabBar={() => null}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} component={TAB_SCREENS[name]} />
      ))}
    </Tabs.Navigator>
  );
}

export function Navigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenFrame}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
    </Stack.Navigator>
  );
}
