import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentedOption<Value> {
  value: Value;
  label: string;
  isDisabled?: boolean;
}

interface SegmentedProps<Value> {
  label: string;
  options: readonly SegmentedOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Each segment's id is `${testID}-${value}`. */
  testID: string;
  /** Draws a lower track within the same targets, for a row that has no vertical margin. */
  isSlim?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  testID,
  isSlim = false,
  style,
}: SegmentedProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      testID={testID}
      style={[styles.track, isSlim && styles.transparent, style]}
    >
      {isSlim && <View style={[styles.track, styles.slimTrack]} />}
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            disabled={option.isDisabled}
            testID={`${testID}-${option.value}`}
            style={styles.segment}
            onPress={() => onChange(option.value)}
          >
            {isSelected && <View style={[styles.selection, isSlim && styles.slimSelection]} />}
            <Text
              variant="button"
              color={isSelected ? 'text' : 'textSecondary'}
              numberOfLines={1}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.button, backgroundColor: colors.control },
  transparent: { backgroundColor: 'transparent' },
  slimTrack: { position: 'absolute', inset: 0, marginVertical: spacing.xs },
  slimSelection: { marginVertical: spacing.xs },
  segment: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingHorizontal: spacing.md },
  selection: {
    position: 'absolute',
    top: 3,
    right: 3,
    bottom: 3,
    left: 3,
    borderRadius: radius.inset,
    backgroundColor: colors.selected,
  },
  label: { fontSize: 13 },
});
