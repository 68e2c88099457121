import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY, TOUCH_TARGET_SIZE } from '../theme';
import { MultitouchPressable, type MultitouchPressableProps } from './MultitouchPressable';

/**
 * True around controls that are used while keys are held. Do not provide it inside React Native's own
 * scroll views, where on Android a tap that stops a fling would press the control.
 */
export const MultitouchContext = createContext(false);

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
  const PressableView = use(MultitouchContext) ? MultitouchPressable : Pressable;
  return (
    <PressableView
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, disabled && styles.disabled, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
