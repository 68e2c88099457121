import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import KeyboardMusic from 'lucide-react-native/icons/keyboard-music';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { spacing } from '@/components/theme';
import { useMidiDevices, useStandaloneServices } from '@/session/midiDevicesContext';

import { MidiDeviceRow } from './MidiDeviceRow';
import { SettingsSection } from './SettingsSection';
import { useBluetoothPairing } from './useBluetoothPairing';

function BluetoothPairing(): ReactElement {
  const { permission, isPairing, pairDevice } = useBluetoothPairing();
  const { openSystemSettings } = useStandaloneServices();
  if (permission === 'denied') {
    return (
      <Notice
        title="Bluetooth access is off"
        message="Wireless keyboards can’t connect. USB still works."
        testID="bluetooth-denied"
      >
        <Button
          label="Open system settings"
          variant="link"
          testID="open-system-settings"
          onPress={() => openSystemSettings()}
        />
      </Notice>
    );
  }
  if (permission === 'unsupported') {
    return (
      <Text variant="secondary" color="textSecondary" testID="bluetooth-unsupported">
        This device can’t use Bluetooth MIDI.
      </Text>
    );
  }
  return (
    <Button
      label="Pair a Bluetooth device"
      icon={BluetoothSearching}
      disabled={isPairing}
      testID="pair-bluetooth"
      onPress={pairDevice}
    />
  );
}

function EmptyDeviceList(): ReactElement {
  return (
    <View testID="midi-empty" style={styles.empty}>
      <Icon glyph={KeyboardMusic} size={28} color="textSecondary" />
      <Text variant="heading">No MIDI devices</Text>
      <Text variant="secondary" color="textSecondary" style={styles.emptyMessage}>
        Plug in a USB keyboard or pair a wireless one. It appears here, ready to play.
      </Text>
    </View>
  );
}

export function MidiInputsSection(): ReactElement {
  const { devices, dispatch } = useMidiDevices();
  return (
    <SettingsSection title="MIDI inputs" footer={<BluetoothPairing />}>
      {devices.length === 0 && <EmptyDeviceList />}
      {devices.map((device) => (
        <MidiDeviceRow
          key={device.id}
          device={device}
          onToggle={(isEnabled) => dispatch({ type: 'deviceToggled', deviceId: device.id, isEnabled })}
          onForget={() => dispatch({ type: 'deviceForgotten', deviceId: device.id })}
        />
      ))}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  emptyMessage: { maxWidth: 280, textAlign: 'center' },
});
