import type { AppServices, LifecycleEvent } from '@/services/services';
import type { Unsubscribe } from '@/services/unsubscribe';

import { createBrowserDatabase } from './browserDatabase';
import { createBrowserFiles, downloadFile, subscribeToDroppedFiles } from './browserFiles';
import { createWebMidiInputs } from './midiInputs';
import { createWorkerExporter, createWorkerRenderer, startRenderWorker } from './workerRenderer';
import { createAudioContext, createWorkletEngine } from './workletEngine';
import type { RemoteCall } from '../engine/remoteCalls';
import type { RenderWorker } from '../engine/renderWorker';

function subscribeToLifecycle(listener: (event: LifecycleEvent) => void): Unsubscribe {
  const handleChange = (): void => listener(document.hidden ? 'background' : 'foreground');
  document.addEventListener('visibilitychange', handleChange);
  return () => document.removeEventListener('visibilitychange', handleChange);
}

export async function loadWasmBytes(): Promise<ArrayBuffer> {
  return (await fetch('/generated/engine.wasm')).arrayBuffer();
}

/** The services that the app and the plug-in have in common, apart from the engine. */
export async function createCommonServices(
  callWorker: RemoteCall<RenderWorker>,
): Promise<Omit<AppServices, 'engine' | 'standalone'>> {
  return {
    offlineRenderer: createWorkerRenderer(callWorker),
    database: await createBrowserDatabase(),
    files: createBrowserFiles(),
    // A browser has no haptics.
    haptics: { playDetent: () => {}, playImpact: () => {} },
    createUuid: () => crypto.randomUUID(),
  };
}

export async function createPreviewServices(): Promise<AppServices> {
  const wasmBytes = await loadWasmBytes();
  const [audioContext, callWorker] = await Promise.all([createAudioContext(), startRenderWorker(wasmBytes)]);
  const engine = createWorkletEngine(audioContext, wasmBytes);
  const exportedFiles = new Map<string, File>();

  return {
    ...(await createCommonServices(callWorker)),
    engine,
    standalone: {
      midiInputs: createWebMidiInputs(engine),
      wavExporter: createWorkerExporter(callWorker, exportedFiles),
      shareFile: async (fileUri) => downloadFile(exportedFiles.get(fileUri)!),
      subscribeToOpenedFiles: subscribeToDroppedFiles,
      subscribeToLifecycle,
      // A browser has no system settings, and no need to stay awake.
      setKeepAwake: () => {},
      openSystemSettings: () => {},
    },
  };
}
