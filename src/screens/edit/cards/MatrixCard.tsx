import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { useOpenSheet } from '@/components/common/Overlay';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { Slider } from '@/components/knob/Slider';
import type { ValueControl } from '@/components/knob/valueControl';
import { ValueSheet } from '@/components/knob/ValueSheet';
import { colors, spacing, type ColorName } from '@/components/theme';
import { formatValue } from '@/domain/patch/formatValue';
import { getSourceLabel, SOURCE_DESCRIPTIONS } from '@/domain/patch/labels';
import { defineContinuous } from '@/domain/patch/parameterDefinition';
import { PARAMETER_BY_ID, type ParameterId } from '@/domain/patch/parameters';
import { MODULATION_SLOT_COUNT, type ModSlot, type ModulationSource } from '@/domain/patch/patch';
import { selectPatch } from '@/session/sessionState';
import { useSession } from '@/session/useSession';

import { DestinationSheet } from '../controls/DestinationSheet';
import { SourceSheet } from '../controls/SourceSheet';
import { Highlight } from '../Highlight';
import { NEW_SLOT_AMOUNT, useFirstEmptySlotIndex, useSlotUpdate } from '../modulationSlots';
import { ColorDot, SectionCard } from '../SectionCard';

const AMOUNT_RANGE = defineContinuous('percent', -1, 1, 0);

/** Asks for a source and then a destination, and changes nothing until both are chosen. */
function EmptySlot({ slotIndex }: { slotIndex: number }): ReactElement {
  const updateSlot = useSlotUpdate(slotIndex);
  const isFirstEmpty = useFirstEmptySlotIndex() === slotIndex;
  const [draft, setDraft] = useState<{ source: ModulationSource | null } | null>(null);
  const source = draft?.source ?? null;
  const color = isFirstEmpty ? 'accent' : 'textTertiary';
  return (
    <>
      <Touchable
        label={`Add modulation in slot ${slotIndex + 1}`}
        testID={`slot-${slotIndex}-add`}
        style={styles.emptySlot}
        onPress={() => setDraft({ source: null })}
      >
        <Icon glyph={Plus} size={14} color={color} />
        <Text variant={isFirstEmpty ? 'button' : 'secondary'} color={color}>
          {isFirstEmpty ? 'Add modulation' : `Slot ${slotIndex + 1}`}
        </Text>
      </Touchable>
      {draft !== null && source === null && (
        <SourceSheet
          selectedSource={null}
          onSelect={(newSource) => setDraft({ source: newSource })}
          onClose={() => setDraft(null)}
        />
      )}
      {source !== null && (
        <DestinationSheet
          source={source}
          selectedIds={[]}
          onSelect={(destination) => updateSlot({ source, destination, amount: NEW_SLOT_AMOUNT })}
          onClose={() => setDraft(null)}
        />
      )}
    </>
  );
}

function useAmountControl(slotIndex: number): ValueControl {
  const updateSlot = useSlotUpdate(slotIndex);
  const { source, destination, amount } = useSession((state) => selectPatch(state).modSlots[slotIndex]);
  const sourceLabel = useSession((state) => getSourceLabel(source, selectPatch(state).macros));
  return {
    name: destination === null ? sourceLabel : `${sourceLabel} to ${PARAMETER_BY_ID[destination].name}`,
    range: AMOUNT_RANGE,
    value: amount,
    onChange: (value) => updateSlot({ amount: value }),
  };
}

interface SlotSheetProps {
  slotIndex: number;
  onClose: () => void;
}

function RemoveButton({
  slotIndex,
  onClose,
  ...appearance
}: SlotSheetProps & Pick<ComponentProps<typeof Button>, 'variant' | 'style'>): ReactElement {
  const updateSlot = useSlotUpdate(slotIndex);
  const handlePress = (): void => {
    updateSlot({ destination: null, amount: 0 });
    onClose();
  };
  return <Button label="Remove this modulation" testID="slot-remove" onPress={handlePress} {...appearance} />;
}

function AmountSheet({ slotIndex, color, onClose }: SlotSheetProps & { color: ColorName }): ReactElement {
  const control = useAmountControl(slotIndex);
  return (
    <ValueSheet control={control} color={color} onClose={onClose}>
      <RemoveButton slotIndex={slotIndex} variant="link" onClose={onClose} />
    </ValueSheet>
  );
}

interface AssignedSlotProps extends ModSlot {
  destination: ParameterId;
  slotIndex: number;
}

function AssignedSlot({ slotIndex, source, destination, amount }: AssignedSlotProps): ReactElement {
  const updateSlot = useSlotUpdate(slotIndex);
  const amountControl = useAmountControl(slotIndex);
  const sourceLabel = useSession((state) => getSourceLabel(source, selectPatch(state).macros));
  const openSheet = useOpenSheet();
  const [openPicker, setOpenPicker] = useState<'source' | 'destination' | null>(null);

  const closePicker = (): void => setOpenPicker(null);
  const updateAndClose = (changes: Partial<ModSlot>): void => {
    updateSlot(changes);
    closePicker();
  };
  const color = SOURCE_DESCRIPTIONS[source].kind;
  const destinationName = PARAMETER_BY_ID[destination].name;
  const amountText = formatValue(AMOUNT_RANGE, amount);
  const testID = `slot-${slotIndex}`;

  return (
    <>
      <Touchable
        label={`Slot ${slotIndex + 1} source, ${sourceLabel}`}
        testID={`${testID}-source`}
        style={styles.source}
        onPress={() => setOpenPicker('source')}
      >
        <ColorDot color={color} />
        <Text variant="button" numberOfLines={2} style={styles.name}>
          {sourceLabel}
        </Text>
      </Touchable>
      <Touchable
        label={`Slot ${slotIndex + 1} destination, ${destinationName}`}
        testID={`${testID}-destination`}
        style={styles.destination}
        onPress={() => setOpenPicker('destination')}
      >
        <Icon glyph={ArrowRight} size={13} color="textTertiary" />
        <Text variant="secondary" numberOfLines={2} style={styles.name}>
          {destinationName}
        </Text>
      </Touchable>
      <Slider control={amountControl} color={color} testID={`${testID}-amount`} />
      <Touchable
        label={`Type slot ${slotIndex + 1} amount, ${amountText}`}
        testID={`${testID}-value`}
        style={styles.amount}
        onPress={() =>
          openSheet((close) => <AmountSheet slotIndex={slotIndex} color={color} onClose={close} />)
        }
      >
        <Text variant="label" color="textSecondary" isNumeric numberOfLines={1}>
          {amountText}
        </Text>
      </Touchable>
      {openPicker === 'source' && (
        <SourceSheet
          selectedSource={source}
          onSelect={(newSource) => updateAndClose({ source: newSource })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'destination' && (
        <DestinationSheet
          source={source}
          selectedIds={[destination]}
          footer={<RemoveButton slotIndex={slotIndex} style={styles.remove} onClose={closePicker} />}
          onSelect={(id) => updateAndClose({ destination: id })}
          onClose={closePicker}
        />
      )}
    </>
  );
}

function SlotRow({ slotIndex }: { slotIndex: number }): ReactElement {
  const { destination, ...slot } = useSession((state) => selectPatch(state).modSlots[slotIndex]);
  return (
    <View style={[styles.row, slotIndex > 0 && styles.separatedRow]}>
      <Highlight control={slotIndex} />
      {destination === null ? (
        <EmptySlot slotIndex={slotIndex} />
      ) : (
        <AssignedSlot slotIndex={slotIndex} destination={destination} {...slot} />
      )}
    </View>
  );
}

export function MatrixCard(): ReactElement {
  const usedCount = useSession(
    (state) => selectPatch(state).modSlots.filter(({ destination }) => destination !== null).length,
  );
  const usage = (
    <Text variant="secondary" color="textSecondary" isNumeric>
      {usedCount} of {MODULATION_SLOT_COUNT}
    </Text>
  );
  return (
    <SectionCard title="Mod matrix" headerControls={usage}>
      <View style={styles.rows}>
        {Array.from({ length: MODULATION_SLOT_COUNT }, (_, slotIndex) => (
          <SlotRow key={slotIndex} slotIndex={slotIndex} />
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  separatedRow: { borderTopWidth: 1, borderTopColor: colors.control },
  emptySlot: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.sm,
  },
  source: { width: '27%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  destination: { width: '38%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1, minWidth: 0, fontSize: 13, lineHeight: 16 },
  amount: { minWidth: 48, alignItems: 'flex-end' },
  remove: { flex: 1 },
});
