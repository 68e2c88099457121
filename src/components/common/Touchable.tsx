import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY, TOUCH_TARGET_SIZE } from '../theme';
import { MultitouchPressable, type MultitouchPressableProps } from './MultitouchPressable';

export interface TouchableProps extends Omit<MultitouchPressableProps, 'style' | 'children'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every tappable control: a labelled 44 pt target that shows its pressed and disabled states. */
export function Touchable({
  label,
  role = 'button',
  disabled,
  style,
  ...props
}: TouchableProps): ReactElement {
  return (
    <MultitouchPressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={[styles.target, disabled && styles.disabled, style]}
      pressedStyle={styles.pressed}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
