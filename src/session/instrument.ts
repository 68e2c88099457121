import { createContext, use } from 'react';

import { createNoteIdBlockAllocator } from '@/domain/keyboard/noteIds';
import type { Services } from '@/services/services';

import { createExporter, type Exporter } from './exporter';
import type { Library } from './library';
import type { SessionState } from './sessionState';
import { createSession, type Session } from './sessionStore';
import { createTakeRecorder, type TakeRecorder } from './takeRecorder';
import { createTelemetryPoller, type TelemetryPoller } from './telemetryPoller';

export interface TakeControllers {
  recorder: TakeRecorder;
  exporter: Exporter;
}

/** Everything that belongs to one instance: the app, or one of the plug-in views that share a runtime. */
export interface Instrument {
  services: Services;
  library: Library;
  session: Session;
  telemetryPoller: TelemetryPoller;
  /** null in the plug-in, where the host records and exports. */
  takeControllers: TakeControllers | null;
  /** Returns the first of NOTE_ID_BLOCK_LENGTH note ids that no other keyboard of this instance uses. */
  allocateNoteIdBlock: () => number;
}

export function createInstrument(
  services: Services,
  library: Library,
  initialState: SessionState,
): Instrument {
  const session = createSession(initialState);
  return {
    services,
    library,
    session,
    telemetryPoller: createTelemetryPoller(services.engine),
    takeControllers: services.standalone
      ? {
          recorder: createTakeRecorder(services, library, session.store),
          exporter: createExporter(services.standalone),
        }
      : null,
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
