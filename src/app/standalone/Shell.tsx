import type { NavigationContainerRef } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutClass } from '@/components/common/LayoutRoot';
import type { MenuItem } from '@/components/common/MenuSheet';
import { useToastPosition } from '@/components/common/Toast';
import { useSize } from '@/components/common/useSize';
import { MiniKeyboard } from '@/components/keyboard/MiniKeyboard';
import { spacing } from '@/components/theme';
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
  const { hasRail, isShort } = useLayoutClass();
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
  const hasMiniKeyboard = activeTab !== null && activeTab !== 'Play';

  // A toast covers neither the header nor a key. Play and Export have keys, so there it is below the header.
  const [header, handleHeaderLayout] = useSize();
  const [footer, handleFooterLayout] = useSize();
  const hasMonitor = activeTab === 'Play' && !isShort;
  useToastPosition(
    activeScreen === 'Play' || activeScreen === 'Export'
      ? {
          edge: 'top',
          offset: insets.top + header.height + (hasMonitor ? spacing.xs : 2),
          isCompact: !hasMonitor,
        }
      : { edge: 'bottom', offset: paddingBottom + footer.height + spacing.sm },
  );

  return (
    <View
      style={[styles.shell, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {hasRail && tabBar}
      <View style={[styles.column, { paddingBottom }]}>
        <View onLayout={handleHeaderLayout}>
          <Header menuItems={pageItems} onPressName={openPicker} onPressTuning={() => openTab('Tuning')} />
        </View>
        <View style={styles.column}>{children}</View>
        <View onLayout={handleFooterLayout}>
          {hasMiniKeyboard && <MiniKeyboard />}
          {!hasRail && tabBar}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, minWidth: 0, minHeight: 0 },
});
