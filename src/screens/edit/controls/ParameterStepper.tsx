import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Stepper } from '@/components/common/Stepper';
import { useEditGesture } from '@/components/knob/useEditGesture';
import { useParameterControl } from '@/components/knob/useParameterControl';
import type { ParameterId } from '@/domain/patch/parameters';

import { Highlight } from '../Highlight';

interface ParameterStepperProps {
  id: ParameterId;
  formatText: (value: number) => string;
  onPressValue?: () => void;
}

/** Steps a parameter by 1. Holding a button is one undo step. */
export function ParameterStepper({ id, formatText, onPressValue }: ParameterStepperProps): ReactElement {
  const { name, range, value, onChange } = useParameterControl(id);
  const editGesture = useEditGesture();
  return (
    <View>
      <Highlight control={id} />
      <Stepper
        label={name}
        value={value}
        valueText={formatText(value)}
        min={range.min}
        max={range.max}
        testID={`stepper-${id}`}
        onChange={onChange}
        onPressValue={onPressValue}
        onRepeatStart={editGesture.begin}
        onRepeatEnd={editGesture.end}
      />
    </View>
  );
}
