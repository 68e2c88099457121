import type { Services } from '@/services/services';
import { connectEngine } from '@/session/engineSync';
import { createInstrument, type Instrument } from '@/session/instrument';
import { createLibrary } from '@/session/library';
import { createSessionState } from '@/session/sessionState';

/** An instrument on the init patch in 12-TET, whose later changes reach `services.engine`. */
export function createTestInstrument(services: Services): Instrument {
  const instrument = createInstrument(services, createLibrary(services.database), createSessionState());
  connectEngine(services.engine, instrument.session.store);
  return instrument;
}
