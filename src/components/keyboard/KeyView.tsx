import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Key } from '@/domain/keyboard/geometry';

import type { KeyAppearance } from './keyAppearance';
import { KeyFace } from './KeyFace';
import { isStepLit, type LitSteps } from './useLitSteps';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface KeyViewProps {
  keyGeometry: Key;
  step: number;
  appearance: KeyAppearance;
  rotationRadians: number;
  litSteps: LitSteps;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  /** A screen reader's double tap. Touches go to the keyboard's gesture instead. */
  onActivate: () => void;
  testID: string;
}

/** The lit face is always mounted, so lighting a key changes one opacity on the UI thread. */
export function KeyView({
  keyGeometry: { x, y, width, height, shape },
  step,
  litSteps,
  isSelected,
  onActivate,
  testID,
  appearance,
  rotationRadians,
}: KeyViewProps): ReactElement {
  const faceProps = { width, height, shape, appearance, rotationRadians };
  const lightStyle = useAnimatedStyle(() => ({
    opacity: (isSelected ?? isStepLit(litSteps.get(), step)) ? 1 : 0,
  }));
  return (
    <View
      accessible
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={appearance.spokenName}
      aria-checked={isSelected}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onActivate}
      onAccessibilityTap={onActivate}
      testID={testID}
      style={[styles.key, { left: x, top: y, width, height }]}
    >
      <KeyFace {...faceProps} isLit={false} />
      <Animated.View aria-hidden testID={`${testID}-light`} style={[StyleSheet.absoluteFill, lightStyle]}>
        <KeyFace {...faceProps} isLit />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ key: { position: 'absolute' } });
