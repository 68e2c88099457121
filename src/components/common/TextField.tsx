import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { colors, radius, spacing, textVariants } from '../theme';
import { Input } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string | null;
  /** For a scrolling form, where the software keyboard covers whatever is below the focused input. */
  isNoteAbove?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  isNoteAbove = false,
  style,
  testID,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const note = error ?? hint;
  const noteText = note !== undefined && (
    <Text
      variant="secondary"
      color={error ? 'danger' : 'textTertiary'}
      aria-live="polite"
      testID={testID && `${testID}-note`}
      style={isNoteAbove && styles.noteAbove}
    >
      {note}
    </Text>
  );
  return (
    <View style={styles.field}>
      <View style={hint === undefined && styles.labelRow}>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        {isNoteAbove && noteText}
      </View>
      <Input
        aria-label={label}
        testID={testID}
        style={[styles.input, isFocused && styles.focused, Boolean(error) && styles.invalid, style]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
      />
      {!isNoteAbove && noteText}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  // An error that fits beside the label does not move the input.
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  noteAbove: { flexShrink: 1, lineHeight: textVariants.label.lineHeight },
  input: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.button,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
