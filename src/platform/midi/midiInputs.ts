import type { BluetoothPermission, MidiInputs, MidiPort } from '@/services/midiInputs';

import { identifyPorts, type IdentifiedPort } from './identifyPorts';
import type { DeviceMidi, SynthDeviceModule } from '../../../modules/synth/src/expoModules';
import type { Synth } from '../../../modules/synth/src/Synth.nitro';
import { logFailure } from '../logFailure';

type MidiBinding = Pick<Synth, 'openMidiConnection' | 'closeMidiConnection'>;

interface Connection {
  handle: string;
  connectionId: number;
}

async function pairBluetoothDevice(device: DeviceMidi): Promise<BluetoothPermission> {
  let permission = await device.getBluetoothPermission();
  // Android may ask again after a refusal; where the system will not, the request returns at once.
  if (permission === 'undetermined' || permission === 'denied') {
    permission = await device.requestBluetoothPermission();
  }
  if (permission === 'granted') await device.presentBluetoothPairing();
  return permission;
}

export function createMidiInputs(device: SynthDeviceModule, binding: MidiBinding): MidiInputs {
  const listeners = new Set<(ports: MidiPort[]) => void>();
  const connectionByPortId = new Map<string, Connection>();
  let ports: IdentifiedPort[] = [];

  function publishPorts(newPorts: IdentifiedPort[]): void {
    ports = newPorts;
    for (const listener of listeners)
      listener(ports.map(({ id, name, transport }) => ({ id, name, transport })));
  }

  async function refreshPorts(): Promise<void> {
    const devicePorts = await device.listMidiPorts();
    const newPorts = identifyPorts(devicePorts, ports);
    // A device replugged between two listings has its old id and a new handle. It is reported as
    // absent first, so that its notes are released and the new handle is opened.
    const isReplugged = (port: IdentifiedPort): boolean =>
      ports.some(({ id, handle }) => id === port.id && handle !== port.handle);
    if (newPorts.some(isReplugged)) publishPorts(newPorts.filter((port) => !isReplugged(port)));
    publishPorts(newPorts);
  }

  function disconnectPort(portId: string): void {
    const connection = connectionByPortId.get(portId);
    if (!connection) return;
    connectionByPortId.delete(portId);
    binding.closeMidiConnection(connection.connectionId);
    logFailure('closeMidiPort', device.closeMidiPort(connection.handle));
  }

  function connectPort(portId: string, sourceIndex: number): void {
    disconnectPort(portId);
    const port = ports.find(({ id }) => id === portId);
    if (!port) return;
    const connectionId = binding.openMidiConnection(sourceIndex);
    connectionByPortId.set(portId, { handle: port.handle, connectionId });
    logFailure('openMidiPort', device.openMidiPort(port.handle, connectionId));
  }

  device.addListener('onMidiPortsChanged', () => logFailure('listMidiPorts', refreshPorts()));

  return {
    subscribeToPorts: (listener) => {
      listeners.add(listener);
      logFailure('listMidiPorts', refreshPorts());
      return () => listeners.delete(listener);
    },
    connectPort,
    disconnectPort,
    getBluetoothPermission: () => device.getBluetoothPermission(),
    pairBluetoothDevice: () => pairBluetoothDevice(device),
  };
}
