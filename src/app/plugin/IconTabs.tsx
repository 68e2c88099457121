import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { spacing } from '@/components/theme';
import type { TabName } from '@/screens/navigation';

import { TAB_ICONS, TAB_NAMES } from '../tabs';

interface IconTabsProps {
  activeTab: TabName;
  isRail: boolean;
  onSelect: (tab: TabName) => void;
}

/** The tabs of a view that has no room for their names. */
export function IconTabs({ activeTab, isRail, onSelect }: IconTabsProps): ReactElement {
  return (
    <View role="tablist" style={isRail ? styles.rail : styles.row}>
      {TAB_NAMES.map((tab) => (
        <IconButton
          key={tab}
          role="tab"
          label={tab}
          icon={TAB_ICONS[tab]}
          color={tab === activeTab ? 'accent' : 'textTertiary'}
          aria-selected={tab === activeTab}
          testID={`tab-${tab.toLowerCase()}`}
          onPress={() => onSelect(tab)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -spacing.sm },
  rail: { justifyContent: 'center', marginLeft: spacing.xs, marginRight: -spacing.sm, zIndex: 1 },
});
