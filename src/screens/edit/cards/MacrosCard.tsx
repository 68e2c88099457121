import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { useOpenSheet } from '@/components/common/Overlay';
import { RenameSheet } from '@/components/common/RenameSheet';
import { Segmented } from '@/components/common/Segmented';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MacroAssignmentSheet } from '@/components/knob/MacroAssignmentSheet';
import { colors, radius, spacing, TOUCH_TARGET_SIZE } from '@/components/theme';
import { findNameError } from '@/domain/name';
import { formatValue } from '@/domain/patch/formatValue';
import { addMacroTarget, applyOffset, isMacroFull, removeMacroTarget } from '@/domain/patch/macroTargets';
import { PARAMETER_BY_ID, type ParameterId } from '@/domain/patch/parameters';
import {
  MACRO_IDS,
  MAX_MACRO_NAME_LENGTH,
  MAX_MACRO_TARGET_COUNT,
  type MacroTarget,
} from '@/domain/patch/patch';
import { selectPatch } from '@/session/sessionState';
import { useParameter, useSession, useSessionActions } from '@/session/useSession';

import { ControlGrid, KnobCell } from '../controls/ControlGrid';
import { DestinationSheet } from '../controls/DestinationSheet';
import { SectionCard } from '../SectionCard';

const TABS = MACRO_IDS.map((_, macroIndex) => ({ value: macroIndex, label: `${macroIndex + 1}` }));

interface TargetRowProps {
  target: MacroTarget;
  onEdit: () => void;
  onRemove: () => void;
}

function TargetRow({ target: { paramId, min, max }, onEdit, onRemove }: TargetRowProps): ReactElement {
  const parameter = PARAMETER_BY_ID[paramId];
  const { name } = parameter;
  const storedValue = useParameter(paramId);
  const rangeText = [min, max]
    .map((offset) => formatValue(parameter, applyOffset(paramId, storedValue, offset)))
    .join(' to ');
  return (
    <View style={styles.row}>
      <Touchable
        label={`${name}, ${rangeText}`}
        testID={`macro-target-${paramId}`}
        style={styles.target}
        onPress={onEdit}
      >
        <Text variant="secondary" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Text variant="label" color="macro" isNumeric>
          {rangeText}
        </Text>
      </Touchable>
      <IconButton
        label={`Remove ${name}`}
        icon={X}
        testID={`macro-target-${paramId}-remove`}
        onPress={onRemove}
      />
    </View>
  );
}

function MacroEditor({ macroIndex }: { macroIndex: number }): ReactElement {
  const { editPatch } = useSessionActions();
  const macro = useSession((state) => selectPatch(state).macros[macroIndex]);
  const openSheet = useOpenSheet();

  const submitName = (name: string): string | null => {
    const error = findNameError(name, 'macro', MAX_MACRO_NAME_LENGTH);
    if (error === null) {
      editPatch(({ macros }) => {
        macros[macroIndex].name = name;
      });
    }
    return error;
  };
  const openNameSheet = (): void =>
    openSheet((close) => (
      <RenameSheet
        title={`Rename macro ${macroIndex + 1}`}
        hint={`Up to ${MAX_MACRO_NAME_LENGTH} characters`}
        name={macro.name}
        onRename={submitName}
        onClose={close}
      />
    ));
  const openRangeSheet = (id: ParameterId): void =>
    openSheet((close) => <MacroAssignmentSheet id={id} onClose={close} />);
  const addTarget = (id: ParameterId): void => {
    editPatch(({ macros, params }) => addMacroTarget(macros[macroIndex], id, params[id]));
    openRangeSheet(id);
  };
  const openDestinationSheet = (): void =>
    openSheet((close) => (
      <DestinationSheet
        source={MACRO_IDS[macroIndex]}
        selectedIds={macro.targets.map(({ paramId }) => paramId)}
        onSelect={addTarget}
        onClose={close}
      />
    ));

  return (
    <View style={styles.editor}>
      <View style={styles.row}>
        <Text variant="heading" numberOfLines={1} style={styles.name}>
          {macro.name}
        </Text>
        <IconButton
          label={`Rename ${macro.name}`}
          icon={Pencil}
          testID="macro-rename"
          onPress={openNameSheet}
        />
      </View>
      {macro.targets.map((target) => (
        <TargetRow
          key={target.paramId}
          target={target}
          onEdit={() => openRangeSheet(target.paramId)}
          onRemove={() => editPatch(({ macros }) => removeMacroTarget(macros[macroIndex], target.paramId))}
        />
      ))}
      {macro.targets.length === 0 && (
        <Text variant="secondary" color="textSecondary" style={styles.hint}>
          Add up to four controls here, or touch and hold any knob.
        </Text>
      )}
      {!isMacroFull(macro) && (
        <Button
          label="Add a control"
          icon={Plus}
          variant="link"
          testID="macro-add-target"
          style={styles.add}
          onPress={openDestinationSheet}
        />
      )}
    </View>
  );
}

export function MacrosCard(): ReactElement {
  const [macroIndex, setMacroIndex] = useState(0);
  return (
    <SectionCard title="Macros" sourceColor="macro">
      <ControlGrid>
        {MACRO_IDS.map((id) => (
          <KnobCell key={id} id={id} color="macro" labelLineCount={2} />
        ))}
      </ControlGrid>
      <Segmented
        label="Macro to edit"
        options={TABS}
        value={macroIndex}
        testID="macro-tab"
        onChange={setMacroIndex}
      />
      <MacroEditor macroIndex={macroIndex} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  editor: {
    flexGrow: 1,
    // Fits the name and every target, so that the end of the page stays still when another macro is shown.
    minHeight: (1 + MAX_MACRO_TARGET_COUNT) * TOUCH_TARGET_SIZE,
    paddingLeft: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  hint: { paddingRight: spacing.md },
  add: { alignSelf: 'flex-start', marginLeft: -spacing.xs },
});
