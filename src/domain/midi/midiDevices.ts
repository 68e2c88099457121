// The list of MIDI devices: which are present, which are enabled, and the engine source that each uses.
import { createRange } from '../arrays';
import { Limit } from '../engine/protocol';

export type MidiTransport = 'usb' | 'bluetooth' | 'virtual' | 'other';

export interface MidiPort {
  /** Stable across reconnections and restarts. */
  id: string;
  name: string;
  transport: MidiTransport;
}

/** The part of a device that persists. */
export interface KnownMidiDevice extends MidiPort {
  isEnabled: boolean;
}

export interface MidiDevice extends KnownMidiDevice {
  isPresent: boolean;
  /** Null while the device is offline or disabled, or while other devices use every source. */
  sourceIndex: number | null;
}

export type MidiDeviceEvent =
  | { type: 'portsChanged'; ports: readonly MidiPort[] }
  | { type: 'deviceToggled'; deviceId: string; isEnabled: boolean }
  | { type: 'deviceForgotten'; deviceId: string };

export interface MidiConnection {
  deviceId: string;
  sourceIndex: number;
}

/** Beyond this count, the offline devices that were seen first are forgotten. */
export const MAX_REMEMBERED_DEVICE_COUNT = 64;

export function restoreMidiDevices(knownDevices: readonly KnownMidiDevice[]): MidiDevice[] {
  return knownDevices.map((device) => ({ ...device, isPresent: false, sourceIndex: null }));
}

export function getKnownMidiDevices(devices: readonly MidiDevice[]): KnownMidiDevice[] {
  return devices.map(({ id, name, transport, isEnabled }) => ({ id, name, transport, isEnabled }));
}

/** Known devices keep their order and their toggle. A new device is appended, enabled. */
function mergePorts(devices: readonly MidiDevice[], ports: readonly MidiPort[]): MidiDevice[] {
  const deviceById = new Map(devices.map((device) => [device.id, { ...device, isPresent: false }]));
  for (const { id, name, transport } of ports) {
    const device = deviceById.get(id) ?? { id, isEnabled: true, sourceIndex: null };
    deviceById.set(id, { ...device, name, transport, isPresent: true });
  }
  return [...deviceById.values()];
}

function limitDeviceCount(devices: MidiDevice[]): MidiDevice[] {
  const excessCount = Math.max(0, devices.length - MAX_REMEMBERED_DEVICE_COUNT);
  const excessDevices = devices.filter((device) => !device.isPresent).slice(0, excessCount);
  return devices.filter((device) => !excessDevices.includes(device));
}

/** A connected device keeps its source index, because its held notes belong to that source. */
function assignSourceIndices(devices: readonly MidiDevice[]): MidiDevice[] {
  const needsSource = (device: MidiDevice) => device.isPresent && device.isEnabled;
  const usedIndices = new Set(devices.filter(needsSource).map((device) => device.sourceIndex));
  const freeIndices = createRange(Limit.midiSourceCount).filter((index) => !usedIndices.has(index));
  return devices.map((device) => ({
    ...device,
    sourceIndex: needsSource(device) ? (device.sourceIndex ?? freeIndices.shift() ?? null) : null,
  }));
}

export function reduceMidiDevices(devices: readonly MidiDevice[], event: MidiDeviceEvent): MidiDevice[] {
  switch (event.type) {
    case 'portsChanged':
      return assignSourceIndices(limitDeviceCount(mergePorts(devices, event.ports)));
    case 'deviceToggled':
      return assignSourceIndices(
        devices.map((device) =>
          device.id === event.deviceId ? { ...device, isEnabled: event.isEnabled } : device,
        ),
      );
    case 'deviceForgotten':
      return devices.filter((device) => device.id !== event.deviceId || device.isPresent);
  }
}

/** Returns the connections of `devices` that `otherDevices` lacks. */
export function subtractConnections(
  devices: readonly MidiDevice[],
  otherDevices: readonly MidiDevice[],
): MidiConnection[] {
  return devices.flatMap(({ id, sourceIndex }) => {
    const isShared = otherDevices.some((other) => other.id === id && other.sourceIndex === sourceIndex);
    return sourceIndex === null || isShared ? [] : [{ deviceId: id, sourceIndex }];
  });
}
