import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, spacing, type ColorName } from '../theme';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, color: 'background' },
  secondary: { backgroundColor: colors.control, color: 'text' },
  danger: { backgroundColor: colors.danger, color: 'background' },
  link: { backgroundColor: 'transparent', color: 'accent' },
} as const satisfies Record<string, { backgroundColor: string; color: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: keyof typeof VARIANTS;
  icon?: IconGlyph;
}

export function Button({ label, variant = 'secondary', icon, style, ...props }: ButtonProps): ReactElement {
  const { backgroundColor, color } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      style={[styles.button, variant === 'link' && styles.link, { backgroundColor }, style]}
      {...props}
    >
      {icon && <Icon glyph={icon} size={18} color={color} />}
      <Text variant="button" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
  },
  link: { paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
