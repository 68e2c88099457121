import type { ExportResult, OfflineRenderer, RenderRequest, WavExporter } from '@/services/synthEngine';

import { createRemoteCall, type RemoteCall } from '../engine/remoteCalls';
import type { RenderWorker } from '../engine/renderWorker';

export async function startRenderWorker(wasmBytes: ArrayBuffer): Promise<RemoteCall<RenderWorker>> {
  const call = createRemoteCall<RenderWorker>(new Worker('/generated/renderWorker.js'));
  await call('initialize', wasmBytes);
  return call;
}

export function createWorkerRenderer(call: RemoteCall<RenderWorker>): OfflineRenderer {
  return { renderAudio: (request) => call('renderAudio', request) };
}

async function getFreeByteCount(): Promise<number> {
  const { quota = 0, usage = 0 } = await navigator.storage.estimate();
  return quota - usage;
}

/** Exports into `exportedFiles`, which maps a file's URI to its content. */
export function createWorkerExporter(
  call: RemoteCall<RenderWorker>,
  exportedFiles: Map<string, File>,
): WavExporter {
  return {
    getFreeByteCount,
    deleteExport: (fileName) => exportedFiles.delete(fileName),
    deleteExports: () => exportedFiles.clear(),
    startExport: (request: RenderRequest, fileName: string) => {
      let progress = 0;
      let isCancelled = false;

      async function renderFile(): Promise<ExportResult> {
        const parts: BlobPart[] = [];
        await call('startWav', request);
        for (let chunk = await call('readWavChunk'); chunk !== null; chunk = await call('readWavChunk')) {
          if (isCancelled) return { status: 'cancelled' };
          parts.push(chunk.bytes);
          progress = chunk.progress;
        }
        const file = new File(parts, fileName, { type: 'audio/wav' });
        if (file.size > (await getFreeByteCount())) return { status: 'storageFull' };
        exportedFiles.set(fileName, file);
        return { status: 'finished', fileUri: fileName };
      }

      return {
        getProgress: () => progress,
        cancel: () => (isCancelled = true),
        result: renderFile().catch((error: Error) => ({ status: 'failed', message: error.message })),
      };
    },
  };
}
