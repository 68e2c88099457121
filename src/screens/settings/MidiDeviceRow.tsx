import AppWindow from 'lucide-react-native/icons/app-window';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Cable from 'lucide-react-native/icons/cable';
import Trash from 'lucide-react-native/icons/trash-2';
import Usb from 'lucide-react-native/icons/usb';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Toggle } from '@/components/common/Toggle';
import { spacing } from '@/components/theme';
import { Limit } from '@/domain/engine/protocol';
import type { MidiDevice, MidiTransport } from '@/domain/midi/midiDevices';

import { useIsReceiving } from './useIsReceiving';

const TRANSPORTS: Record<MidiTransport, { label: string; icon: IconGlyph }> = {
  usb: { label: 'USB', icon: Usb },
  bluetooth: { label: 'Bluetooth', icon: Bluetooth },
  virtual: { label: 'Other apps', icon: AppWindow },
  other: { label: 'MIDI', icon: Cable },
};

function describeStatus({ isPresent, isEnabled, sourceIndex }: MidiDevice, isReceiving: boolean): string {
  if (!isPresent) return 'offline';
  if (!isEnabled) return 'turned off';
  if (sourceIndex === null) return `waiting, ${Limit.midiSourceCount} inputs are in use`;
  return isReceiving ? 'receiving' : 'ready';
}

interface MidiDeviceRowProps {
  device: MidiDevice;
  onToggle: (isEnabled: boolean) => void;
  onForget: () => void;
}

export function MidiDeviceRow({ device, onToggle, onForget }: MidiDeviceRowProps): ReactElement {
  const { id, name, isPresent, isEnabled } = device;
  const transport = TRANSPORTS[device.transport];
  const isReceiving = useIsReceiving(device.sourceIndex);
  const textColor = isPresent ? 'text' : 'textTertiary';
  return (
    <View testID={`midi-device-${id}`} style={styles.row}>
      <Icon glyph={transport.icon} color={isReceiving ? 'lfo' : textColor} />
      <View style={styles.text}>
        <Text variant="heading" color={textColor} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {`${transport.label} · ${describeStatus(device, isReceiving)}`}
        </Text>
      </View>
      <View style={styles.controls}>
        {!isPresent && (
          <IconButton label={`Forget ${name}`} icon={Trash} testID={`midi-forget-${id}`} onPress={onForget} />
        )}
        <Toggle label={name} value={isEnabled} testID={`midi-toggle-${id}`} onChange={onToggle} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  controls: { flexDirection: 'row', gap: spacing.xs },
});
