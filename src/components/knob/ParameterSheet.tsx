import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PARAMETER_BY_ID, type ParameterId } from '@/domain/patch/parameters';

import { useParameterControl } from './useParameterControl';
import type { ValueControl } from './valueControl';
import { ValueSheet } from './ValueSheet';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { Sheet } from '../common/Sheet';
import { spacing, type ColorName } from '../theme';

interface ParameterSheetProps {
  id: ParameterId;
  color?: ColorName;
  onAssignMacro?: () => void;
  onClose: () => void;
}

function ChoiceSheet({ control, onClose }: { control: ValueControl; onClose: () => void }): ReactElement {
  const selectOption = (optionValue: number): void => {
    control.onChange(optionValue);
    onClose();
  };
  return (
    <Sheet title={control.name} testID="option-sheet" onClose={onClose}>
      <View role="radiogroup" aria-label={control.name} style={styles.options}>
        {control.range.options.map(({ id, label }, optionValue) => (
          <Chip
            key={id}
            label={label}
            isSelected={optionValue === control.value}
            isStretched
            testID={`option-${id}`}
            style={styles.option}
            onPress={() => selectOption(optionValue)}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** Edits parameter `id` of the session's patch: the options of a choice, otherwise a ValueSheet. */
export function ParameterSheet({ id, color, onAssignMacro, onClose }: ParameterSheetProps): ReactElement {
  const control = useParameterControl(id);
  if (PARAMETER_BY_ID[id].kind === 'choice') return <ChoiceSheet control={control} onClose={onClose} />;
  return (
    <ValueSheet control={control} color={color} onClose={onClose}>
      {onAssignMacro && (
        <Button label="Assign to a macro" variant="link" testID="assign-macro" onPress={onAssignMacro} />
      )}
    </ValueSheet>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  option: { width: '33.3%', paddingHorizontal: spacing.xs },
});
