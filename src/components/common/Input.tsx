import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, fonts, MAX_FONT_SCALE, TOUCH_TARGET_SIZE } from '../theme';
import { useLayoutClass } from './LayoutRoot';

/** A TextInput in the theme's type and colors, with no frame. */
export function Input({ style, ...props }: TextInputProps): ReactElement {
  const { allowsFontScaling } = useLayoutClass();
  return (
    <TextInput
      allowFontScaling={allowsFontScaling}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      autoCorrect={false}
      disableFullscreenUI
      keyboardAppearance="dark"
      placeholderTextColor={colors.textTertiary}
      selectionColor={colors.accent}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
