import { type ReactElement } from 'react';

import { isModulationDestination, PARAMETER_BY_ID, type ParameterId } from '@/domain/patch/parameters';

import { DEFAULT_DIAL_SIZE, Knob, type KnobAppearance } from './Knob';
import { LiveValueDot } from './LiveValueDot';
import { MacroAssignmentSheet } from './MacroAssignmentSheet';
import { ParameterSheet } from './ParameterSheet';
import { useModulationRanges } from './useModulationRanges';
import { useParameterControl } from './useParameterControl';
import { useOpenSheet } from '../common/Overlay';

export interface ParameterKnobProps extends KnobAppearance {
  id: ParameterId;
  /** Defaults to the parameter's label, or to a macro's name. */
  label?: string;
  /** Defaults to `knob-${id}`. */
  testID?: string;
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
  const openSheet = useOpenSheet();

  const openMacroSheet = isModulationDestination(parameter)
    ? () => openSheet((close) => <MacroAssignmentSheet id={id} onClose={close} />)
    : undefined;
  const openValueSheet = (): void =>
    openSheet((close) => (
      <ParameterSheet id={id} color={appearance.color} onAssignMacro={openMacroSheet} onClose={close} />
    ));
  return (
    <Knob
      control={control}
      label={label ?? (parameter.section === 'macros' ? control.name : parameter.label)}
      modulationRanges={modulationRanges}
      testID={testID}
      onOpenValue={openValueSheet}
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
  );
}
