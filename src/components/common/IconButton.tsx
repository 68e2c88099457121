import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, type ColorName } from '../theme';
import { Icon, type IconGlyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconGlyph;
  color?: ColorName;
  hasBackground?: boolean;
  isIconFilled?: boolean;
}

export function IconButton({
  icon,
  hasBackground = false,
  color = hasBackground ? 'text' : 'textSecondary',
  isIconFilled,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable style={[styles.button, hasBackground && styles.background, style]} {...props}>
      <Icon glyph={icon} color={color} isFilled={isIconFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.button },
  background: { backgroundColor: colors.control },
});
