import type { AppServices, LifecycleEvent } from '@/services/services';
import type { Unsubscribe } from '@/services/unsubscribe';

import { createBrowserDatabase } from './browserDatabase';
import { createBrowserFiles, downloadFile, subscribeToDroppedFiles } from './browserFiles';
import { createWebMidiInputs } from './midiInputs';
import { createWorkerExporter, createWorkerRenderer, startRenderWorker } from './workerRenderer';
import { createAudioContext, createWorkletEngine } from './workletEngine';

function subscribeToLifecycle(listener: (event: LifecycleEvent) => void): Unsubscribe {
  const handleChange = (): void => listener(document.hidden ? 'background' : 'foreground');
  document.addEventListener('visibilitychange', handleChange);
  return () => document.removeEventListener('visibilitychange', handleChange);
}

export async function createPreviewServices(): Promise<AppServices> {
  const wasmBytes = await (await fetch('/generated/engine.wasm')).arrayBuffer();
  const [audioContext, callWorker, database] = await Promise.all([
    createAudioContext(),
    startRenderWorker(wasmBytes),
    createBrowserDatabase(),
  ]);
  const engine = createWorkletEngine(audioContext, wasmBytes);
  const exportedFiles = new Map<string, File>();

  return {
    engine,
    offlineRenderer: createWorkerRenderer(callWorker),
    database,
    files: createBrowserFiles(),
    // A browser has no haptics, system settings or need to stay awake.
    haptics: { playDetent: () => {}, playImpact: () => {} },
    createUuid: () => crypto.randomUUID(),
    standalone: {
      midiInputs: createWebMidiInputs(engine),
      wavExporter: createWorkerExporter(callWorker, exportedFiles),
      shareFile: async (fileUri) => downloadFile(exportedFiles.get(fileUri)!),
      subscribeToOpenedFiles: subscribeToDroppedFiles,
      subscribeToLifecycle,
      setKeepAwake: () => {},
      openSystemSettings: () => {},
    },
  };
}
