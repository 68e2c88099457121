import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Toggle } from '@/components/common/Toggle';
import { useParameterControl } from '@/components/knob/useParameterControl';
import type { ParameterId } from '@/domain/patch/parameters';

import { Highlight } from '../Highlight';

/** `label`, which a screen reader announces, defaults to the parameter's name. */
export function ParameterToggle({ id, label }: { id: ParameterId; label?: string }): ReactElement {
  const { name, value, onChange } = useParameterControl(id);
  return (
    <View>
      <Highlight control={id} />
      <Toggle
        label={label ?? name}
        value={value === 1}
        testID={`toggle-${id}`}
        onChange={(isOn) => onChange(Number(isOn))}
      />
    </View>
  );
}
