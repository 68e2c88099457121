import type { DatabaseAccess, PluginServices } from '@/services/services';

import { HostedInstance } from './hostedInstance';
import { WasmModule } from '../engine/wasmModule';
import { createCommonServices, loadWasmBytes } from '../standIns/previewServices';
import { startRenderWorker } from '../standIns/workerRenderer';
import { createAudioContext } from '../standIns/workletEngine';

const BLOCK_FRAME_COUNT = 2048;

export interface Track {
  instance: HostedInstance;
  services: PluginServices;
  remove: () => void;
}

/** Lets every view hear of the writes of the others, as the system's notifications do. */
function shareDatabase(database: DatabaseAccess): DatabaseAccess {
  const listeners = new Set<() => void>();
  return {
    open: database.open,
    notifyWrite: () => {
      database.notifyWrite();
      for (const listener of listeners) listener();
    },
    subscribeToExternalWrites: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Returns a function that adds a sounding instance. All instances share one module, as they share a process. */
export async function createTrackFactory(): Promise<() => Track> {
  const wasmBytes = await loadWasmBytes();
  const wasm = new WasmModule(await WebAssembly.compile(wasmBytes));
  const context = await createAudioContext();
  const commonServices = await createCommonServices(await startRenderWorker(wasmBytes));
  const database = shareDatabase(commonServices.database);

  return () => {
    const instance = new HostedInstance(wasm, context.sampleRate);
    // It renders on the main thread, where the view's calls into the engine can be synchronous, as on a phone.
    const node = context.createScriptProcessor(BLOCK_FRAME_COUNT, 0, 2);
    node.onaudioprocess = ({ outputBuffer }) =>
      instance.liveEngine.render(outputBuffer.getChannelData(0), outputBuffer.getChannelData(1));
    node.connect(context.destination);
    const remove = (): void => {
      node.onaudioprocess = null;
      node.disconnect();
      instance.destroy();
    };
    return {
      instance,
      services: { ...commonServices, database, engine: instance.engine, pluginHost: instance.pluginHost },
      remove,
    };
  };
}
