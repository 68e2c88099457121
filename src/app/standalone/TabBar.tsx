import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colors, spacing } from '@/components/theme';
import type { TabName } from '@/screens/navigation';

import { TAB_ICONS, TAB_NAMES } from '../tabs';

interface TabBarProps {
  activeTab: TabName;
  isRail: boolean;
  onSelect: (tab: TabName) => void;
}

export function TabBar({ activeTab, isRail, onSelect }: TabBarProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" style={[isRail ? styles.rail : styles.bar, { paddingBottom: bottom }]}>
      {TAB_NAMES.map((tab) => {
        const isActive = tab === activeTab;
        const color = isActive ? 'accent' : 'textTertiary';
        return (
          <Touchable
            key={tab}
            role="tab"
            label={tab}
            aria-selected={isActive}
            testID={`tab-${tab.toLowerCase()}`}
            style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
            onPress={() => onSelect(tab)}
          >
            <Icon glyph={TAB_ICONS[tab]} size={22} color={color} />
            <Text variant="caption" color={color} numberOfLines={1}>
              {tab}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.card },
  rail: { width: 68, marginRight: -spacing.sm, zIndex: 1, justifyContent: 'center' },
  tab: { alignItems: 'center', gap: 3 },
  barTab: { flex: 1, minHeight: 54 },
  railTab: { flexShrink: 1, height: 64 },
});
