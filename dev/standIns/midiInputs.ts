// MidiInputs over the Web MIDI API. A browser asks for permission before it lists ports, so the stand-in
// requests access at load only if that is already granted, and otherwise from the pairing button. The
// MIDI permission stands in for the Bluetooth permission. The operating system pairs the devices.
import { encodeMidiBytes } from '@/domain/engine/messages';
import type { BluetoothPermission, MidiInputs, MidiPort } from '@/services/midiInputs';
import type { SynthEngine } from '@/services/synthEngine';

const PERMISSION_BY_STATE: Record<PermissionState, BluetoothPermission> = {
  prompt: 'undetermined',
  granted: 'granted',
  denied: 'denied',
};

async function queryMidiPermission(): Promise<BluetoothPermission> {
  if (!('requestMIDIAccess' in navigator)) return 'unsupported';
  try {
    return PERMISSION_BY_STATE[(await navigator.permissions.query({ name: 'midi' })).state];
  } catch {
    return 'undetermined';
  }
}

/** Web MIDI does not report the transport. Operating systems put "Bluetooth" in the name of such a port. */
function describeInput({ id, name }: MIDIInput): MidiPort {
  return { id, name: name ?? 'MIDI input', transport: /bluetooth/i.test(name ?? '') ? 'bluetooth' : 'usb' };
}

export function createWebMidiInputs(engine: SynthEngine): MidiInputs {
  const listeners = new Set<(ports: MidiPort[]) => void>();
  const connectedInputs = new Map<string, MIDIInput>();
  let access: MIDIAccess | null = null;

  function listInputs(): MIDIInput[] {
    const inputs: MIDIInput[] = [];
    access?.inputs.forEach((input) => inputs.push(input));
    return inputs.filter((input) => input.state !== 'disconnected');
  }

  function publishPorts(): void {
    listeners.forEach((listener) => listener(listInputs().map(describeInput)));
  }

  /** Resolves to false if the browser refuses. */
  async function requestAccess(): Promise<boolean> {
    try {
      access ??= await navigator.requestMIDIAccess();
    } catch {
      return false;
    }
    access.onstatechange = publishPorts;
    publishPorts();
    return true;
  }

  return {
    subscribeToPorts(listener) {
      listeners.add(listener);
      // With a settled permission, the request resolves or rejects without a prompt.
      void queryMidiPermission().then(async (permission) => {
        if (permission === 'undetermined' || !(await requestAccess())) publishPorts();
      });
      return () => listeners.delete(listener);
    },
    connectPort(portId, sourceIndex) {
      const input = listInputs().find(({ id }) => id === portId);
      if (!input) return;
      connectedInputs.set(portId, input);
      input.onmidimessage = ({ data }) => engine.sendMessage(encodeMidiBytes(sourceIndex, data ?? []));
    },
    disconnectPort(portId) {
      const input = connectedInputs.get(portId);
      if (input) input.onmidimessage = null;
      connectedInputs.delete(portId);
    },
    getBluetoothPermission: queryMidiPermission,
    async pairBluetoothDevice() {
      await requestAccess();
      return queryMidiPermission();
    },
  };
}
