import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutClass, type LayoutClass } from '@/components/common/LayoutRoot';
import { Segmented } from '@/components/common/Segmented';
import { useToastPosition } from '@/components/common/Toast';
import { useSize } from '@/components/common/useSize';
import { MiniKeyboard } from '@/components/keyboard/MiniKeyboard';
import { spacing, TOUCH_TARGET_SIZE } from '@/components/theme';
import { VoiceBadge } from '@/components/VoiceBadge';
import type { TabName, TabParams } from '@/screens/navigation';

import { IconTabs } from './IconTabs';
import { PluginMenu } from './PluginMenu';
import { UndoButton } from '../header/HistoryButtons';
import { SaveButton } from '../header/SaveButton';
import { SlotToggle } from '../header/SlotToggle';
import { SoundNameButton } from '../header/SoundNameButton';
import { TuningButton } from '../header/TuningButton';
import { TAB_NAMES } from '../tabs';

const MIN_WIDTH_FOR_UNDO_AND_SAVE = { header: 1000, rail: 700, secondRow: 700 };
const MIN_WIDTH_FOR_TAB_NAMES = 900;
const MIN_WIDTH_FOR_RAIL = 480;
const TAB_OPTIONS = TAB_NAMES.map((name) => ({ value: name.toLowerCase(), label: name }));

function getTabPosition({ width, height }: LayoutClass): 'header' | 'rail' | 'secondRow' {
  if (width >= MIN_WIDTH_FOR_TAB_NAMES) return 'header';
  return width >= MIN_WIDTH_FOR_RAIL && height >= TAB_NAMES.length * TOUCH_TARGET_SIZE ? 'rail' : 'secondRow';
}

interface PluginShellProps {
  activeTab: TabName;
  onNavigate: (tab: TabName, params?: TabParams['Library']) => void;
  children: ReactNode;
}

/** The compact header and tabs around the current screen, for any size that a host gives the view. */
export function PluginShell({ activeTab, onNavigate, children }: PluginShellProps): ReactElement {
  const layoutClass = useLayoutClass();
  const tabPosition = getTabPosition(layoutClass);
  const hasUndoAndSave = layoutClass.width >= MIN_WIDTH_FOR_UNDO_AND_SAVE[tabPosition];
  const slotToggle = <SlotToggle isSlim={tabPosition !== 'header'} />;
  const voiceBadge = layoutClass.isShort && <VoiceBadge isWarningOnly isCompact />;
  const iconTabs = <IconTabs activeTab={activeTab} isRail={tabPosition === 'rail'} onSelect={onNavigate} />;
  const selectTabOption = (value: string): void =>
    onNavigate(TAB_NAMES[TAB_OPTIONS.findIndex((option) => option.value === value)]);
  // A host shows its own keyboard, so a short view spends no height on a second one.
  const hasMiniKeyboard = activeTab !== 'Play' && !layoutClass.isShort;

  // A toast covers neither the header nor a key.
  const [header, handleHeaderLayout] = useSize();
  const [miniKeyboard, handleKeyboardLayout] = useSize();
  useToastPosition(
    activeTab === 'Play'
      ? { edge: 'top', offset: header.height + 2, isCompact: layoutClass.isShort }
      : { edge: 'bottom', offset: (hasMiniKeyboard ? miniKeyboard.height : 0) + spacing.sm },
  );

  return (
    <View style={styles.shell}>
      {tabPosition === 'rail' && iconTabs}
      <View style={styles.column}>
        <View onLayout={handleHeaderLayout}>
          <View style={[styles.row, tabPosition === 'header' && styles.spaciousRow]}>
            <SoundNameButton
              variant={tabPosition === 'header' ? 'name' : 'heading'}
              onPress={() => onNavigate('Library', { isPicker: activeTab !== 'Library' })}
            />
            <TuningButton onPress={() => onNavigate('Tuning')} />
            {tabPosition !== 'secondRow' && voiceBadge}
            <View style={styles.spacer} />
            {tabPosition === 'header' && (
              <Segmented
                label="Screen"
                options={TAB_OPTIONS}
                value={activeTab.toLowerCase()}
                testID="tab"
                onChange={selectTabOption}
              />
            )}
            {hasUndoAndSave && <UndoButton />}
            {tabPosition !== 'secondRow' && slotToggle}
            {hasUndoAndSave && <SaveButton />}
            <PluginMenu />
          </View>
          {tabPosition === 'secondRow' && (
            <View style={styles.secondRow}>
              {iconTabs}
              {voiceBadge}
              {slotToggle}
            </View>
          )}
        </View>
        <View style={styles.column}>{children}</View>
        {hasMiniKeyboard && (
          <View onLayout={handleKeyboardLayout}>
            <MiniKeyboard />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, minWidth: 0, minHeight: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  secondRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  spaciousRow: { gap: spacing.sm, paddingVertical: spacing.xs },
  spacer: { flexGrow: 1, marginHorizontal: -spacing.xs },
});
