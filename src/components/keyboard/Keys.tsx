import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { KeyboardGeometry } from '@/domain/keyboard/geometry';
import type { KeyboardScale } from '@/domain/keyboard/keyboardScale';
import type { LabeledScale } from '@/domain/tuning/labels';

import { createKeyboardGesture } from './createKeyboardGesture';
import { createAppearanceLookup } from './keyAppearance';
import { KeyView } from './KeyView';
import { useLitSteps } from './useLitSteps';
import { useTouchContext } from './useTouchContext';
import { useTouches } from './useTouches';

/** Keys still sound while they are touched, but only `steps` are lit. */
export interface KeySelection {
  steps: readonly number[];
  onTapStep: (step: number) => void;
}

interface KeysProps {
  tuning: LabeledScale;
  scale: KeyboardScale;
  geometry: KeyboardGeometry;
  firstStep: number;
  selection: KeySelection | undefined;
  testID: string;
}

/** The visible keys, under one gesture. */
export function Keys({ tuning, scale, geometry, firstStep, selection, testID }: KeysProps): ReactElement {
  const context = useTouchContext(geometry, tuning, firstStep);
  const { touches, playKey } = useTouches(context);
  const litSteps = useLitSteps(tuning, touches);
  const getAppearance = useMemo(
    () => createAppearanceLookup(tuning, scale, firstStep),
    [tuning, scale, firstStep],
  );
  const onTapStep = selection?.onTapStep;
  const gesture = useMemo(
    () => createKeyboardGesture({ context, touches, onTapStep, testID: `${testID}-gesture` }),
    [context, touches, onTapStep, testID],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} testID={`${testID}-keys`} style={styles.surface}>
        {/* A key that unmounted under a finger would take the finger's events with it. */}
        <View style={styles.keys}>
          {geometry.keys.map((key) => {
            const step = firstStep + key.step;
            const handleActivate = (): void => {
              playKey(key);
              onTapStep?.(step);
            };
            return (
              <KeyView
                key={key.step}
                keyGeometry={key}
                step={step}
                appearance={getAppearance(key.step)}
                rotationRadians={geometry.hexagonRotationRadians}
                litSteps={litSteps}
                isSelected={selection?.steps.includes(step)}
                onActivate={handleActivate}
                testID={`${testID}-key-${step}`}
              />
            );
          })}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1 }, keys: { flex: 1, pointerEvents: 'none' } });
