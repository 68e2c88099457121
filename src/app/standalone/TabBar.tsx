import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colors, spacing } from '@/components/theme';
import { formatClockTime } from '@/domain/take/take';
import type { TabName } from '@/screens/navigation';
import { useRecorderState } from '@/session/useTakes';

import { TAB_ICONS, TAB_NAMES } from '../tabs';

interface TabBarProps {
  activeTab: TabName;
  isRail: boolean;
  onSelect: (tab: TabName) => void;
}

/** While a take is recorded and another tab is open, the Play tab shows the recording's time. */
export function TabBar({ activeTab, isRail, onSelect }: TabBarProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const recordingTime = useRecorderState(({ isRecording, elapsedSeconds }) =>
    isRecording && activeTab !== 'Play' ? formatClockTime(elapsedSeconds) : null,
  );
  return (
    <View role="tablist" style={[isRail ? styles.rail : styles.bar, { paddingBottom: bottom }]}>
      {TAB_NAMES.map((tab) => {
        const isActive = tab === activeTab;
        const showsRecording = tab === 'Play' && recordingTime !== null;
        const inactiveColor = showsRecording ? 'danger' : 'textTertiary';
        const color = isActive ? 'accent' : inactiveColor;
        return (
          <Touchable
            key={tab}
            role="tab"
            label={showsRecording ? `${tab}, recording, ${recordingTime}` : tab}
            aria-selected={isActive}
            testID={`tab-${tab.toLowerCase()}`}
            style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
            onPress={() => onSelect(tab)}
          >
            <Icon glyph={showsRecording ? CircleDot : TAB_ICONS[tab]} size={22} color={color} />
            <Text variant="caption" color={color} isNumeric numberOfLines={1}>
              {showsRecording ? recordingTime : tab}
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
