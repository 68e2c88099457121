// Applies the decisions of the device list to the platform's ports, the engine and the session.
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MessageType } from '@/domain/engine/protocol';
import {
  getKnownMidiDevices,
  reduceMidiDevices,
  restoreMidiDevices,
  subtractConnections,
  type MidiDevice,
  type MidiDeviceEvent,
} from '@/domain/midi/midiDevices';
import type { MidiInputs } from '@/services/midiInputs';
import type { SynthEngine } from '@/services/synthEngine';
import type { Unsubscribe } from '@/services/unsubscribe';

import type { Session } from './sessionStore';

export interface MidiDeviceState {
  devices: MidiDevice[];
  dispatch: (event: MidiDeviceEvent) => void;
  /** Follows the platform's ports. The returned function disconnects them all. */
  watchPorts: () => Unsubscribe;
}

export type MidiDeviceStore = StoreApi<MidiDeviceState>;

export function createMidiDeviceStore(
  midiInputs: MidiInputs,
  engine: SynthEngine,
  session: Session,
): MidiDeviceStore {
  function updateConnections(previousDevices: MidiDevice[], devices: MidiDevice[]): void {
    // The port closes first, so that no note-on follows the release; its source is reused last.
    for (const { deviceId, sourceIndex } of subtractConnections(previousDevices, devices)) {
      midiInputs.disconnectPort(deviceId);
      engine.sendCommand(MessageType.releaseMidiSource, sourceIndex, 0, 0);
    }
    for (const { deviceId, sourceIndex } of subtractConnections(devices, previousDevices)) {
      midiInputs.connectPort(deviceId, sourceIndex);
    }
  }

  return createStore<MidiDeviceState>((setState, getState) => ({
    devices: restoreMidiDevices(session.store.getState().midiDevices),
    dispatch(event) {
      const previousDevices = getState().devices;
      const devices = reduceMidiDevices(previousDevices, event);
      setState({ devices });
      session.actions.setMidiDevices(getKnownMidiDevices(devices));
      updateConnections(previousDevices, devices);
    },
    watchPorts() {
      const { dispatch } = getState();
      const unsubscribe = midiInputs.subscribeToPorts((ports) => dispatch({ type: 'portsChanged', ports }));
      return () => {
        unsubscribe();
        dispatch({ type: 'portsChanged', ports: [] });
      };
    },
  }));
}
