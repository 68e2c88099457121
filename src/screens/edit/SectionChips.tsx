import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { useSize } from '@/components/common/useSize';
import { colors, spacing } from '@/components/theme';

import { CHIP_COLUMN_WIDTH, PAGE_MARGIN, type ChipLabel } from './cardLayout';

interface SectionChipsProps {
  chips: readonly ChipLabel[];
  selectedChip: ChipLabel;
  isColumn: boolean;
  onSelect: (chip: ChipLabel) => void;
  /** Shows a button that returns to Anatomy. */
  onBack?: () => void;
}

/** A scrolling row or column of chips that keeps the selected one centered. */
export function SectionChips({
  chips,
  selectedChip,
  isColumn,
  onSelect,
  onBack,
}: SectionChipsProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [frames, setFrames] = useState<Partial<Record<ChipLabel, LayoutRectangle>>>({});
  const [viewport, handleLayout] = useSize();
  const isReducedMotion = useReducedMotion();

  const frame = frames[selectedChip];
  useEffect(() => {
    if (frame === undefined) return;
    const x = isColumn ? 0 : Math.max(0, frame.x + (frame.width - viewport.width) / 2);
    const y = isColumn ? Math.max(0, frame.y + (frame.height - viewport.height) / 2) : 0;
    scrollViewRef.current?.scrollTo({ x, y, animated: !isReducedMotion });
  }, [frame, viewport, isColumn, isReducedMotion]);

  return (
    <View style={isColumn ? styles.column : styles.row}>
      {onBack && (
        <Button
          label="Anatomy"
          aria-label="Back to Anatomy"
          icon={ChevronLeft}
          variant="link"
          testID="back-to-anatomy"
          style={isColumn ? styles.columnBack : styles.rowBack}
          onPress={onBack}
        />
      )}
      <ScrollView
        ref={scrollViewRef}
        role="radiogroup"
        aria-label="Sections"
        horizontal={!isColumn}
        showsHorizontalScrollIndicator={false}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={isColumn ? styles.columnContent : styles.rowContent}
        onLayout={handleLayout}
      >
        {chips.map((chip) => (
          <Chip
            key={chip}
            label={chip}
            isSelected={chip === selectedChip}
            isStretched={isColumn}
            testID={`chip-${chip.toLowerCase()}`}
            onPress={() => onSelect(chip)}
            onLayout={({ nativeEvent: { layout } }) =>
              setFrames((previous) => ({ ...previous, [chip]: layout }))
            }
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: spacing.xs },
  rowContent: { gap: spacing.sm, paddingHorizontal: PAGE_MARGIN },
  rowBack: {
    gap: 0,
    marginLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: 0,
    borderRightWidth: 1,
    borderColor: colors.line,
  },
  column: {
    width: CHIP_COLUMN_WIDTH + PAGE_MARGIN,
    paddingLeft: PAGE_MARGIN - spacing.xs,
    paddingRight: spacing.sm,
  },
  columnContent: { paddingBottom: spacing.sm },
  columnBack: { gap: 0, marginHorizontal: -spacing.sm, paddingHorizontal: 0 },
});
