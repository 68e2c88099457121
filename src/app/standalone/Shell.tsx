import type { NavigationContainerRef } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutClass } from '@/components/common/LayoutRoot';
import type { MenuItem } from '@/components/common/MenuSheet';
import { MultitouchContext } from '@/components/common/Touchable';
import { MiniKeyboard } from '@/components/keyboard/MiniKeyboard';
import type { PageName, RootParams, TabName } from '@/screens/navigation';

import { Header } from './Header';
import { TabBar } from './TabBar';

interface ShellProps {
  activeScreen: TabName | PageName;
  navigation: NavigationContainerRef<RootParams>;
  children: ReactNode;
}

/** What surrounds the current screen: header, mini keyboard, and the tab bar or rail. */
export function Shell({ activeScreen, navigation, children }: ShellProps): ReactElement {
  const { hasRail } = useLayoutClass();
  const insets = useSafeAreaInsets();

  const activeTab = activeScreen === 'Settings' || activeScreen === 'Export' ? null : activeScreen;

  const openTab = (screen: TabName): void => navigation.navigate('Tabs', { screen }, { pop: true });
  const openPicker = (): void =>
    navigation.navigate(
      'Tabs',
      { screen: 'Library', params: { isPicker: activeTab !== 'Library' } },
      { pop: true },
    );
  const pageItems: MenuItem[] = [
    {
      id: 'export',
      label: 'Takes and export',
      icon: Download,
      onPress: () => navigation.navigate('Export', undefined, { pop: true }),
    },
    {
      id: 'settings',
      label: 'Settings',
      icon: Settings,
      onPress: () => navigation.navigate('Settings', undefined, { pop: true }),
    },
  ];
  const tabBar = activeTab && <TabBar activeTab={activeTab} isRail={hasRail} onSelect={openTab} />;
  const paddingBottom = hasRail || activeTab === null ? insets.bottom : 0;

  return (
    <View
      style={[styles.shell, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {hasRail && tabBar}
      <View style={[styles.column, { paddingBottom }]}>
        <MultitouchContext value>
          <Header menuItems={pageItems} onPressName={openPicker} onPressTuning={() => openTab('Tuning')} />
        </MultitouchContext>
        <View style={styles.column}>{children}</View>
        {activeTab !== null && activeTab !== 'Play' && <MiniKeyboard />}
        {!hasRail && tabBar}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, minWidth: 0, minHeight: 0 },
});
