import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatValue } from '@/domain/patch/formatValue';
import {
  addMacroTarget,
  applyOffset,
  computeOffset,
  findMacroTarget,
  isMacroFull,
  removeMacroTarget,
} from '@/domain/patch/macroTargets';
import { PARAMETER_BY_ID, type ParameterId } from '@/domain/patch/parameters';
import { MACRO_IDS, MAX_MACRO_TARGET_COUNT, type MacroTarget } from '@/domain/patch/patch';
import { selectPatch } from '@/session/sessionState';
import { useParameter, useSession, useSessionActions } from '@/session/useSession';

import { Button } from '../common/Button';
import { useLayoutClass } from '../common/LayoutRoot';
import { SettingRow } from '../common/SettingRow';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { Toggle } from '../common/Toggle';
import { Touchable } from '../common/Touchable';
import { colors, radius, spacing } from '../theme';
import { Slider } from './Slider';
import { useParameterControl } from './useParameterControl';
import type { ValueControl } from './valueControl';
import { ValueSheet } from './ValueSheet';

interface MacroAssignmentSheetProps {
  id: ParameterId;
  onClose: () => void;
}

/** Adds parameter `id` to macros or removes it, and sets the range of each. Changes sound at once. */
export function MacroAssignmentSheet({ id, onClose }: MacroAssignmentSheetProps): ReactElement {
  const { isShort } = useLayoutClass();
  const doneButton = (
    <Button label="Done" variant="primary" testID="sheet-confirm" style={styles.done} onPress={onClose} />
  );
  return (
    <Sheet
      title={PARAMETER_BY_ID[id].name}
      testID="macro-sheet"
      onClose={onClose}
      // A short view needs the height for the sliders, and Close does the same.
      footer={isShort ? undefined : doneButton}
    >
      <Text variant="secondary" color="textSecondary">
        Choose which macros move it, and how far.
      </Text>
      {MACRO_IDS.map((macroId, macroIndex) => (
        <MacroAssignment key={macroId} id={id} macroIndex={macroIndex} />
      ))}
    </Sheet>
  );
}

interface MacroAssignmentProps {
  id: ParameterId;
  macroIndex: number;
}

function MacroAssignment({ id, macroIndex }: MacroAssignmentProps): ReactElement {
  const { editPatch } = useSessionActions();
  const macro = useSession((state) => selectPatch(state).macros[macroIndex]);
  const target = findMacroTarget(macro, id);
  const isUnavailable = target === undefined && isMacroFull(macro);

  const setAssigned = (isAssigned: boolean): void =>
    editPatch(({ macros, params }) => {
      if (isAssigned) addMacroTarget(macros[macroIndex], id, params[id]);
      else removeMacroTarget(macros[macroIndex], id);
    });
  const description = isUnavailable
    ? 'Full. Remove one of its controls in Macros first.'
    : `${macro.targets.length} of ${MAX_MACRO_TARGET_COUNT} controls`;

  return (
    <View style={styles.assignment}>
      <SettingRow label={macro.name} description={description}>
        <Toggle
          label={macro.name}
          value={target !== undefined}
          disabled={isUnavailable}
          testID={`assign-${MACRO_IDS[macroIndex]}`}
          onChange={setAssigned}
        />
      </SettingRow>
      {target && <TargetRange target={target} macroIndex={macroIndex} />}
    </View>
  );
}

function TargetRange({ target, macroIndex }: { target: MacroTarget; macroIndex: number }): ReactElement {
  const { editPatch } = useSessionActions();
  const id = target.paramId;
  const macroId = MACRO_IDS[macroIndex];
  const storedValue = useParameter(id);
  const macroControl = useParameterControl(macroId);

  const createEndControl = (end: 'min' | 'max', macroPercent: number): ValueControl => ({
    name: `${PARAMETER_BY_ID[id].name} with ${macroControl.name} at ${macroPercent}%`,
    range: { ...PARAMETER_BY_ID[id], default: storedValue },
    value: applyOffset(id, storedValue, target[end]),
    onChange: (value) =>
      editPatch(({ macros }) => {
        const draftTarget = findMacroTarget(macros[macroIndex], id);
        if (draftTarget) draftTarget[end] = computeOffset(id, storedValue, value);
      }),
  });

  return (
    <View style={styles.range}>
      <SliderRow label="At 0%" control={createEndControl('min', 0)} testID={`${macroId}-min`} />
      <SliderRow label="At 100%" control={createEndControl('max', 100)} testID={`${macroId}-max`} />
      <SliderRow label="Try it" control={macroControl} testID={`${macroId}-position`} />
    </View>
  );
}

function SliderRow({
  label,
  control,
  testID,
}: {
  label: string;
  control: ValueControl;
  testID: string;
}): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const valueText = formatValue(control.range, control.value);
  return (
    <View style={styles.row}>
      <Text variant="secondary" color="textSecondary" numberOfLines={1} style={styles.rowLabel}>
        {label}
      </Text>
      <Slider control={control} color="macro" testID={testID} />
      <Touchable
        label={`Type ${control.name}, ${valueText}`}
        testID={`${testID}-value`}
        style={styles.rowValue}
        onPress={() => setIsSheetOpen(true)}
      >
        <Text variant="secondary" isNumeric numberOfLines={1}>
          {valueText}
        </Text>
      </Touchable>
      {isSheetOpen && <ValueSheet control={control} color="macro" onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  done: { flex: 1 },
  assignment: { gap: spacing.sm },
  range: { paddingHorizontal: spacing.md, borderRadius: radius.button, backgroundColor: colors.background },
  row: { flexDirection: 'row', alignItems: 'center' },
  rowLabel: { width: 68 },
  rowValue: { width: 76, alignItems: 'flex-end' },
});
