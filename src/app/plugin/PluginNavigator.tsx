// A tab navigator of plain views. The bottom-tabs package loads react-native-screens, which fails in an extension.
import {
  createNavigatorFactory,
  TabRouter,
  useNavigationBuilder,
  type DefaultNavigatorOptions,
  type ParamListBase,
  type TabNavigationState,
  type TabRouterOptions,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TabName } from '@/screens/navigation';

import { PluginShell } from './PluginShell';
import { renderScreenFrame } from '../ScreenFrame';
import { TAB_NAMES, TAB_SCREENS } from '../tabs';

type TabViewProps = TabRouterOptions &
  DefaultNavigatorOptions<
    ParamListBase,
    undefined,
    TabNavigationState<ParamListBase>,
    object,
    Record<never, never>,
    unknown
  >;

/** Mounts a tab when it is first shown, and then keeps it. */
function TabView(props: TabViewProps): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, props);
  const activeRoute = state.routes[state.index];
  const [mountedKeys, setMountedKeys] = useState([activeRoute.key]);
  if (!mountedKeys.includes(activeRoute.key)) setMountedKeys([...mountedKeys, activeRoute.key]);

  return (
    <NavigationContent>
      <PluginShell
        activeTab={activeRoute.name as TabName}
        onNavigate={(tab, params) => navigation.navigate(tab, params)}
      >
        {mountedKeys.map((key) => (
          <View
            key={key}
            collapsable={false}
            aria-hidden={key !== activeRoute.key}
            style={[StyleSheet.absoluteFill, key !== activeRoute.key && styles.hidden]}
          >
            {descriptors[key].render()}
          </View>
        ))}
      </PluginShell>
    </NavigationContent>
  );
}

const Tabs = createNavigatorFactory(TabView)();

export function PluginNavigator(): ReactElement {
  return (
    <Tabs.Navigator backBehavior="history" screenLayout={renderScreenFrame}>
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} component={TAB_SCREENS[name]} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  // With display: 'none', a list would measure its rows as 0 high and mount all of them.
  hidden: { opacity: 0, pointerEvents: 'none', zIndex: -1 },
});
