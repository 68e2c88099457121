import { createContext, use } from 'react';

import { createNoteIdBlockAllocator } from '@/domain/keyboard/noteIds';
import type { Services } from '@/services/services';

import type { Library } from './library';
import type { SessionState } from './sessionState';
import { createSession, type Session } from './sessionStore';
import { createTelemetryPoller, type TelemetryPoller } from './telemetryPoller';

/** Everything that belongs to one instance: the app, or one of the plug-in views that share a runtime. */
export interface Instrument {
  services: Services;
  library: Library;
  session: Session;
  telemetryPoller: TelemetryPoller;
  /** Returns the first of NOTE_ID_BLOCK_LENGTH note ids that no other keyboard of this instance uses. */
  allocateNoteIdBlock: () => number;
}

export function createInstrument(
  services: Services,
  library: Library,
  initialState: SessionState,
): Instrument {
  return {
    services,
    library,
    session: createSession(initialState),
    telemetryPoller: createTelemetryPoller(services.engine),
    allocateNoteIdBlock: createNoteIdBlockAllocator(),
  };
}

export const InstrumentContext = createContext<Instrument | null>(null);

export function useInstrument(): Instrument {
  const instrument = use(InstrumentContext);
  if (instrument === null) throw new Error('useInstrument requires an InstrumentContext ancestor');
  return instrument;
}

export function useServices(): Services {
  return useInstrument().services;
}
