import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutClass } from '@/components/common/LayoutRoot';
import type { MenuItem } from '@/components/common/MenuSheet';
import { spacing } from '@/components/theme';
import { VoiceBadge } from '@/components/VoiceBadge';

import { AdjacentPresetButton } from '../header/AdjacentPresetButton';
import { HeaderMenu } from '../header/HeaderMenu';
import { RedoButton, UndoButton } from '../header/HistoryButtons';
import { SaveButton } from '../header/SaveButton';
import { SlotToggle } from '../header/SlotToggle';
import { SoundNameButton } from '../header/SoundNameButton';
import { TuningButton } from '../header/TuningButton';

const MIN_WIDTH_FOR_ALL_BUTTONS = 1000;
const MIN_WIDTH_FOR_LARGEST_NAME = 380;

interface HeaderProps {
  menuItems: readonly MenuItem[];
  onPressName: () => void;
  onPressTuning: () => void;
}

export function Header({ menuItems, onPressName, onPressTuning }: HeaderProps): ReactElement {
  const { width, isShort, isWide, hasRail } = useLayoutClass();
  const hasLargestName = hasRail ? isWide : width >= MIN_WIDTH_FOR_LARGEST_NAME;
  const name = <SoundNameButton variant={hasLargestName ? 'name' : 'title'} onPress={onPressName} />;
  const tuning = <TuningButton onPress={onPressTuning} />;
  const spacer = <View style={styles.spacer} />;
  const menu = <HeaderMenu extraItems={menuItems} />;

  if (hasRail) {
    const hasAllButtons = width >= MIN_WIDTH_FOR_ALL_BUTTONS;
    return (
      <View style={[styles.header, styles.row, !isShort && styles.spacious]}>
        {name}
        {tuning}
        {isShort && <VoiceBadge isWarningOnly={!hasAllButtons} isCompact={!hasAllButtons} />}
        {spacer}
        {hasAllButtons && <AdjacentPresetButton offset={-1} />}
        {hasAllButtons && <AdjacentPresetButton offset={1} />}
        {isWide && <UndoButton />}
        {hasAllButtons && <RedoButton />}
        <SlotToggle />
        <SaveButton />
        {menu}
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {name}
        {spacer}
        <SlotToggle />
        {menu}
      </View>
      <View style={[styles.row, styles.tightRow]}>
        {tuning}
        {spacer}
        <UndoButton />
        <RedoButton />
        <SaveButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  spacious: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  tightRow: { gap: 0, paddingRight: spacing.xs },
  spacer: { flexGrow: 1 },
});
