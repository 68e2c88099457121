import type { AppServices } from '@/services/services';
import { connectEngine, sendSession } from '@/session/engineSync';
import { createInstrument, type Instrument } from '@/session/instrument';
import { createLibrary } from '@/session/library';
import { persistSession, readSession } from '@/session/sessionPersistence';

export type AppInstrument = Instrument & { services: AppServices };

/** Restores the last session and keeps the engine and the database in step with it, for the life of the process. */
export function startInstrument(services: AppServices): AppInstrument {
  const library = createLibrary(services.database);
  const instrument = createInstrument(services, library, readSession(library));
  const { store } = instrument.session;
  sendSession(services.engine, store.getState());
  connectEngine(services.engine, store);
  persistSession(store, library, services.standalone.subscribeToLifecycle);

  const { recorder, exporter } = instrument.takeControllers!;
  services.standalone.subscribeToLifecycle(recorder.handleLifecycleEvent);
  services.standalone.subscribeToLifecycle(exporter.handleLifecycleEvent);
  exporter.deleteExports();
  return { ...instrument, services };
}
