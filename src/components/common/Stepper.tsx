import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '@/domain/math';

import { colors, radius } from '../theme';
import { RepeatButton } from './RepeatButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StepperProps {
  label: string;
  value: number;
  /** The value as it is displayed, such as "48 st". */
  valueText: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  /** Makes the value a button, for typing it. */
  onPressValue?: () => void;
  onRepeatStart?: () => void;
  onRepeatEnd?: () => void;
  /** The parts' ids end in -decrease, -value and -increase. */
  testID: string;
}

export function Stepper({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
  onPressValue,
  testID,
  ...repeatHandlers
}: StepperProps): ReactElement {
  const changeBy = (delta: number): void => onChange(clamp(value + delta, min, max));
  const valueLabel = (
    <Text variant="button" isNumeric numberOfLines={1} testID={`${testID}-value`} style={styles.value}>
      {valueText}
    </Text>
  );
  return (
    <View role="group" aria-label={label} testID={testID} style={styles.stepper}>
      <RepeatButton
        label={`Decrease ${label}`}
        icon={Minus}
        disabled={value <= min}
        testID={`${testID}-decrease`}
        onStep={() => changeBy(-step)}
        {...repeatHandlers}
      />
      {onPressValue ? (
        <Touchable label={`${label}, ${valueText}`} onPress={onPressValue}>
          {valueLabel}
        </Touchable>
      ) : (
        valueLabel
      )}
      <RepeatButton
        label={`Increase ${label}`}
        icon={Plus}
        disabled={value >= max}
        testID={`${testID}-increase`}
        onStep={() => changeBy(step)}
        {...repeatHandlers}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.control,
  },
  value: { minWidth: 24, textAlign: 'center' },
});
