import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { PageName, RootParams, TabParams } from '@/screens/navigation';

import { PAGE_SCREENS } from './pageTable';
import { renderScreenFrame } from '../ScreenFrame';
import { TAB_SCREENS } from '../screenTable';
import { TAB_NAMES } from '../tabs';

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
        <Tabs.Screen key={name} name={name} component={TAB_SCREENS[name]!} />
      ))}
    </Tabs.Navigator>
  );
}

export function Navigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenFrame}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {Object.entries(PAGE_SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name as PageName} component={component} />
      ))}
    </Stack.Navigator>
  );
}
