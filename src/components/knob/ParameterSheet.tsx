import type { ReactElement } from 'react';

import { PARAMETER_BY_ID, type ParameterId } from '@/domain/patch/parameters';

import { useParameterControl } from './useParameterControl';
import type { ValueControl } from './valueControl';
import { ValueSheet } from './ValueSheet';
import { Button } from '../common/Button';
import { MenuSheet, type MenuItem } from '../common/MenuSheet';
import type { ColorName } from '../theme';

const MAX_COLUMN_OPTION_COUNT = 8;

interface ParameterSheetProps {
  id: ParameterId;
  color?: ColorName;
  onAssignMacro?: () => void;
  onClose: () => void;
}

function createOptionItems({ range, value, onChange }: ValueControl): MenuItem[] {
  return range.options.map(({ id, label }, optionValue) => ({
    id,
    label,
    isSelected: optionValue === value,
    onPress: () => onChange(optionValue),
  }));
}

/** Edits parameter `id` of the session's patch: a menu for a choice, otherwise a ValueSheet. */
export function ParameterSheet({ id, color, onAssignMacro, onClose }: ParameterSheetProps): ReactElement {
  const control = useParameterControl(id);
  if (PARAMETER_BY_ID[id].kind === 'choice')
    return (
      <MenuSheet
        title={control.name}
        items={createOptionItems(control)}
        hasTwoColumns={control.range.options.length > MAX_COLUMN_OPTION_COUNT}
        testID="option-sheet"
        onClose={onClose}
      />
    );
  return (
    <ValueSheet control={control} color={color} onClose={onClose}>
      {onAssignMacro && (
        <Button label="Assign to a macro" variant="link" testID="assign-macro" onPress={onAssignMacro} />
      )}
    </ValueSheet>
  );
}
