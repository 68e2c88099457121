import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { colors, MAX_FONT_SCALE, textVariants, type ColorName } from '../theme';
import { useLayoutClass } from './LayoutRoot';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof textVariants;
  color?: ColorName;
  /** Tabular figures, for a value that changes. */
  isNumeric?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isNumeric = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { allowsFontScaling } = useLayoutClass();
  return (
    <NativeText
      allowFontScaling={allowsFontScaling}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textVariants[variant], { color: colors[color] }, isNumeric && styles.numeric, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ numeric: { fontVariant: ['tabular-nums'] } });
