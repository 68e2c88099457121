import type { MidiPort } from '@/services/midiInputs';

import type { DeviceMidiPort } from '../../../modules/synth/src/expoModules';

export interface IdentifiedPort extends MidiPort {
  handle: string;
}

const UNNAMED_DEVICE = 'MIDI device';

/** Android lists a MIDI 2.0 device once per protocol, and only one of the two can be open. */
function preferUmpPorts(ports: readonly DeviceMidiPort[]): DeviceMidiPort[] {
  const umpDeviceKeys = new Set(ports.filter((port) => port.isUmp).map((port) => port.deviceKey));
  return ports.filter((port) => port.isUmp || !umpDeviceKeys.has(port.deviceKey));
}

/**
 * Gives each port an id that survives reconnection. Identical devices are numbered in order of
 * arrival, and a port in `previousPorts` keeps its id when its twin is unplugged.
 */
export function identifyPorts(
  devicePorts: readonly DeviceMidiPort[],
  previousPorts: readonly IdentifiedPort[],
): IdentifiedPort[] {
  const ports = preferUmpPorts(devicePorts);
  const retainedPorts = previousPorts.filter(({ handle }) => ports.some((port) => port.handle === handle));
  const usedIds = new Set(retainedPorts.map((port) => port.id));

  return ports.map(({ handle, deviceKey, portNumber, name, transport }) => {
    const retainedPort = retainedPorts.find((port) => port.handle === handle);
    if (retainedPort) return retainedPort;

    let ordinal = 1;
    while (usedIds.has(`${deviceKey}:${portNumber}:${ordinal}`)) ordinal += 1;
    const id = `${deviceKey}:${portNumber}:${ordinal}`;
    usedIds.add(id);

    const portSuffix = portNumber > 0 ? ` Port ${portNumber + 1}` : '';
    const ordinalSuffix = ordinal > 1 ? ` (${ordinal})` : '';
    return { id, handle, transport, name: `${name || UNNAMED_DEVICE}${portSuffix}${ordinalSuffix}` };
  });
}
