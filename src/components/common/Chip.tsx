import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  isSelected: boolean;
  /** For a column, which sets the chip's width. */
  isStretched?: boolean;
}

/** One of a row of exclusive choices. */
export function Chip({ label, isSelected, isStretched = false, ...props }: ChipProps): ReactElement {
  return (
    <Touchable role="radio" label={label} aria-checked={isSelected} {...props}>
      <View style={[styles.pill, isStretched && styles.stretched, isSelected && styles.selected]}>
        <Text variant="button" color={isSelected ? 'background' : 'textSecondary'} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.control,
  },
  stretched: { paddingHorizontal: spacing.xs },
  selected: { backgroundColor: colors.text },
});
