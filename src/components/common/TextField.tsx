import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { colors, radius, spacing } from '../theme';
import { Input } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string | null;
}

export function TextField({ label, hint, error, style, testID, ...props }: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Input
        aria-label={label}
        testID={testID}
        style={[styles.input, isFocused && styles.focused, Boolean(error) && styles.invalid, style]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
      />
      {note !== undefined && (
        <Text
          variant="secondary"
          color={error ? 'danger' : 'textTertiary'}
          aria-live="polite"
          testID={testID && `${testID}-note`}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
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
