import { useState, type ReactElement } from 'react';

import { isModulationDestination, PARAMETER_BY_ID, type ParameterId } from '@/domain/patch/parameters';

import { DEFAULT_DIAL_SIZE, Knob, type KnobAppearance } from './Knob';
import { LiveValueDot } from './LiveValueDot';
import { MacroAssignmentSheet } from './MacroAssignmentSheet';
import { useModulationRanges } from './useModulationRanges';
import { useParameterControl } from './useParameterControl';
import type { ValueControl } from './valueControl';
import { ValueSheet } from './ValueSheet';
import { Button } from '../common/Button';
import { MenuSheet, type MenuItem } from '../common/MenuSheet';

export interface ParameterKnobProps extends KnobAppearance {
  id: ParameterId;
  /** Defaults to the parameter's label, or to a macro's name. */
  label?: string;
  /** Defaults to `knob-${id}`. */
  testID?: string;
}

function createOptionItems({ range, value, onChange }: ValueControl): MenuItem[] {
  return range.options.map(({ id, label }, optionValue) => ({
    id,
    label,
    isSelected: optionValue === value,
    onPress: () => onChange(optionValue),
  }));
}

/** A knob for one parameter of the session's patch, with its modulation ring and its sheets. */
export function ParameterKnob({
  id,
  label,
  testID = `knob-${id}`,
  ...appearance
}: ParameterKnobProps): ReactElement {
  const parameter = PARAMETER_BY_ID[id];
  const control = useParameterControl(id);
  const modulationRanges = useModulationRanges(id);
  const [openSheet, setOpenSheet] = useState<'value' | 'macro' | null>(null);

  const closeSheet = (): void => setOpenSheet(null);
  const openMacroSheet = isModulationDestination(parameter) ? () => setOpenSheet('macro') : undefined;
  return (
    <>
      <Knob
        control={control}
        label={label ?? (parameter.section === 'macros' ? control.name : parameter.label)}
        modulationRanges={modulationRanges}
        testID={testID}
        onOpenValue={() => setOpenSheet('value')}
        onAssignMacro={openMacroSheet}
        {...appearance}
      >
        {modulationRanges.length > 0 && (
          <LiveValueDot
            id={id}
            dialSize={appearance.size ?? DEFAULT_DIAL_SIZE}
            color={modulationRanges[0].kind}
          />
        )}
      </Knob>
      {openSheet === 'value' && parameter.kind === 'choice' && (
        <MenuSheet
          title={control.name}
          items={createOptionItems(control)}
          testID="option-sheet"
          onClose={closeSheet}
        />
      )}
      {openSheet === 'value' && parameter.kind !== 'choice' && (
        <ValueSheet control={control} color={appearance.color} onClose={closeSheet}>
          {openMacroSheet && (
            <Button label="Assign to a macro" variant="link" testID="assign-macro" onPress={openMacroSheet} />
          )}
        </ValueSheet>
      )}
      {openSheet === 'macro' && <MacroAssignmentSheet id={id} onClose={closeSheet} />}
    </>
  );
}
