import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { StandaloneServices } from '@/services/services';

import { useInstrument, useServices } from './instrument';
import { keepAwakeWhilePlaying } from './keepAwake';
import { createMidiDeviceStore, type MidiDeviceState, type MidiDeviceStore } from './midiDeviceStore';

const MidiDevicesContext = createContext<MidiDeviceStore | null>(null);

export function useStandaloneServices(): StandaloneServices {
  const { standalone } = useServices();
  if (standalone === undefined) throw new Error('useStandaloneServices is unavailable in the plug-in');
  return standalone;
}

/** Connects the MIDI devices and keeps the screen awake while playing. The standalone app mounts it once. */
export function MidiDevicesProvider({ children }: { children: ReactNode }): ReactElement {
  const { services, session } = useInstrument();
  const { midiInputs, setKeepAwake } = useStandaloneServices();
  const [store] = useState(() => createMidiDeviceStore(midiInputs, services.engine, session));
  useEffect(() => store.getState().watchPorts(), [store]);
  useEffect(() => keepAwakeWhilePlaying(services.engine, setKeepAwake), [services.engine, setKeepAwake]);
  return <MidiDevicesContext value={store}>{children}</MidiDevicesContext>;
}

export function useMidiDevices(): MidiDeviceState {
  const store = use(MidiDevicesContext);
  if (store === null) throw new Error('useMidiDevices requires a MidiDevicesProvider ancestor');
  return useStore(store);
}
