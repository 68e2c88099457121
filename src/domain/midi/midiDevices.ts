// The list of MIDI devices: which are present, which are enabled, and the engine source that each uses.
import { Limit } from '../engine/protocol';

export const MIDI_TRANSPORTS = ['usb', 'bluetooth', 'virtual', 'other'] as const;
export type MidiTransport = (typeof MIDI_TRANSPORTS)[number];

export interface MidiPort {
  /** Stable across reconnections and restarts. */
  id: string;
  name: string;
  transport: MidiTransport;
}

/** The part of a device that persists. */
export interface MidiInputSetting {
  deviceId: string;
  name: string;
  transport: MidiTransport;
  enabled: boolean;
}

export interface MidiDevice extends MidiInputSetting {
  isPresent: boolean;
  /** Null while the device is offline or disabled, or while other devices use every source. */
  sourceIndex: number | null;
}

export type MidiDeviceEvent =
  | { type: 'portsChanged'; ports: readonly MidiPort[] }
  | { type: 'deviceToggled'; deviceId: string; enabled: boolean }
  | { type: 'deviceForgotten'; deviceId: string };

export interface MidiConnection {
  deviceId: string;
  sourceIndex: number;
}

/** Beyond this count, the offline devices that were seen first are forgotten. */
export const MAX_REMEMBERED_DEVICE_COUNT = 64;

export function restoreMidiDevices(settings: readonly MidiInputSetting[]): MidiDevice[] {
  return settings.map((setting) => ({ ...setting, isPresent: false, sourceIndex: null }));
}

export function getMidiInputSettings(devices: readonly MidiDevice[]): MidiInputSetting[] {
  return devices.map(({ deviceId, name, transport, enabled }) => ({ deviceId, name, transport, enabled }));
}

/** Known devices keep their order and their toggle. A new device is appended, enabled. */
function mergePorts(devices: readonly MidiDevice[], ports: readonly MidiPort[]): MidiDevice[] {
  const deviceById = new Map(devices.map((device) => [device.deviceId, { ...device, isPresent: false }]));
  for (const { id, name, transport } of ports) {
    const device = deviceById.get(id) ?? { deviceId: id, enabled: true, sourceIndex: null };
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
  const needsSource = (device: MidiDevice) => device.isPresent && device.enabled;
  const usedIndices = new Set(devices.filter(needsSource).map((device) => device.sourceIndex));
  const freeIndices = Array.from({ length: Limit.midiSourceCount }, (_, index) => index).filter(
    (index) => !usedIndices.has(index),
  );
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
          device.deviceId === event.deviceId ? { ...device, enabled: event.enabled } : device,
        ),
      );
    case 'deviceForgotten':
      return devices.filter((device) => device.deviceId !== event.deviceId || device.isPresent);
  }
}

/** Returns the connections of `devices` that `otherDevices` lacks. */
export function subtractConnections(
  devices: readonly MidiDevice[],
  otherDevices: readonly MidiDevice[],
): MidiConnection[] {
  return devices.flatMap(({ deviceId, sourceIndex }) => {
    const isShared = otherDevices.some(
      (other) => other.deviceId === deviceId && other.sourceIndex === sourceIndex,
    );
    return sourceIndex === null || isShared ? [] : [{ deviceId, sourceIndex }];
  });
}
