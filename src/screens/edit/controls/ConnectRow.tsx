import Plus from 'lucide-react-native/icons/plus';
import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { useOpenSheet } from '@/components/common/Overlay';
import { Text } from '@/components/common/Text';
import { useToast } from '@/components/common/Toast';
import { spacing } from '@/components/theme';
import { SOURCE_DESCRIPTIONS } from '@/domain/patch/labels';
import { PARAMETER_BY_ID, type ParameterId } from '@/domain/patch/parameters';
import type { ModulationSource, Patch } from '@/domain/patch/patch';
import { selectPatch } from '@/session/sessionState';
import { useSession } from '@/session/useSession';

import { DestinationSheet } from './DestinationSheet';
import { NEW_SLOT_AMOUNT, useFirstEmptySlotIndex, useSlotUpdate } from '../modulationSlots';
import { CardSizeContext } from '../SectionCard';

/** Envelope 1 always controls the amplifier, and envelope 2 has its own amount in the filter. */
function isSourceConnected({ modSlots, params }: Patch, source: ModulationSource): boolean {
  if (source === 'env1' || (source === 'env2' && params.filterEnvOctaves !== 0)) return true;
  return modSlots.some((slot) => slot.source === source && slot.destination !== null);
}

function getHint(source: ModulationSource, isMatrixFull: boolean): string {
  if (source === 'env2') return 'Turn up the filter’s Env amount to hear this.';
  return isMatrixFull ? 'It moves nothing, and the matrix is full.' : 'It moves nothing yet.';
}

/** Shown while an envelope or an LFO has no destination. It assigns the first empty slot of the matrix. */
export function ConnectRow({ source }: { source: ModulationSource }): ReactElement | null {
  const isConnected = useSession((state) => isSourceConnected(selectPatch(state), source));
  const slotIndex = useFirstEmptySlotIndex();
  const updateSlot = useSlotUpdate(slotIndex);
  const showToast = useToast();
  const openSheet = useOpenSheet();
  const { isNoticeInHeader } = use(CardSizeContext);
  if (isConnected) return null;

  const { label } = SOURCE_DESCRIPTIONS[source];
  const isMatrixFull = slotIndex < 0;
  const connectSource = (destination: ParameterId): void => {
    updateSlot({ source, destination, amount: NEW_SLOT_AMOUNT });
    showToast({ message: `${label} now moves ${PARAMETER_BY_ID[destination].name}. Set how far in Matrix.` });
  };
  const openDestinationSheet = (): void =>
    openSheet((close) => (
      <DestinationSheet
        source={source}
        selectedIds={[]}
        onSelect={(destination) => {
          close();
          connectSource(destination);
        }}
        onClose={close}
      />
    ));
  return (
    <View testID={`unconnected-${source}`} style={styles.row}>
      {!isNoticeInHeader && (
        <Text variant="secondary" color="textSecondary" style={styles.hint}>
          {getHint(source, isMatrixFull)}
        </Text>
      )}
      <Button
        label={isNoticeInHeader && isMatrixFull ? 'Matrix full' : 'Connect'}
        aria-label={`Connect ${label}`}
        icon={Plus}
        variant={isNoticeInHeader ? 'link' : 'secondary'}
        disabled={isMatrixFull}
        testID={`connect-${source}`}
        onPress={openDestinationSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  hint: { flex: 1 },
});
