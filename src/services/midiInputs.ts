import type { MidiPort } from '@/domain/midi/midiDevices';

import type { Unsubscribe } from './unsubscribe';

export type { MidiPort };

export type BluetoothPermission = 'undetermined' | 'granted' | 'denied' | 'unsupported';

/** The platform's MIDI ports. It makes no decisions: it lists ports and forwards their data to the engine. */
export interface MidiInputs {
  /** `listener` receives the ports that are present, soon after the call and after each change. */
  subscribeToPorts: (listener: (ports: MidiPort[]) => void) => Unsubscribe;
  /** Forwards the port's data to the engine as `sourceIndex`, in [0, Limit.midiSourceCount). */
  connectPort: (portId: string, sourceIndex: number) => void;
  /** No data of the port reaches the engine after this returns. */
  disconnectPort: (portId: string) => void;
  getBluetoothPermission: () => Promise<BluetoothPermission>;
  /** Requests the permission if necessary, then lets the user pair a device. */
  pairBluetoothDevice: () => Promise<BluetoothPermission>;
}
