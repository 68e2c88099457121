// Runs one WAV export at a time. It belongs to the instrument, so a render outlives the Export screen.
import { createStore, type StoreApi } from 'zustand/vanilla';

import { computeWavByteCount, createWavFileName, WAV_MIME_TYPE } from '@/domain/take/exportFormat';
import type { SoundNames } from '@/domain/take/takeDraft';
import type { LifecycleEvent, StandaloneServices } from '@/services/services';
import type { RenderRequest } from '@/services/synthEngine';

export const PROGRESS_POLL_INTERVAL_MS = 100;

export type ExportState =
  | { status: 'idle' }
  | { status: 'rendering'; progress: number }
  | { status: 'finished'; fileName: string; fileUri: string; byteCount: number; hasShareFailed: boolean }
  /** `freeByteCount` is null if storage ran out during the render. */
  | { status: 'storageFull'; byteCount: number; freeByteCount: number | null }
  | { status: 'failed' };

export interface Exporter {
  store: StoreApi<ExportState>;
  /** Does nothing while another export renders. Never rejects. */
  startExport: (request: RenderRequest, soundNames: SoundNames) => Promise<void>;
  cancelExport: () => void;
  /** Opens the share sheet with the finished file; in the background, once the app returns. */
  shareExport: () => Promise<void>;
  dismissResult: () => void;
  /** Deletes every exported file, those that an earlier launch left included. */
  deleteExports: () => void;
  handleLifecycleEvent: (event: LifecycleEvent) => void;
}

export function createExporter(services: StandaloneServices): Exporter {
  const { wavExporter } = services;
  const store = createStore<ExportState>(() => ({ status: 'idle' }));
  const setState = (state: ExportState): void => store.setState(state, true);
  /** Another app may read a shared file after the sheet has closed, so a later export does not replace it. */
  const fileNames = new Set<string>();
  let cancelJob: (() => void) | null = null;
  let isCancelled = false;
  let isSharing = false;
  let isSharePending = false;
  let isInBackground = false;

  function deleteExports(): void {
    try {
      wavExporter.deleteExports();
      fileNames.clear();
    } catch (error) {
      console.warn('Deleting the exports failed', error);
    }
  }

  /** Returns the free byte count, after deleting earlier exports if it was below `byteCount`. */
  async function reclaimStorage(byteCount: number): Promise<number> {
    const freeByteCount = await wavExporter.getFreeByteCount();
    if (freeByteCount >= byteCount || fileNames.size === 0 || isSharing) return freeByteCount;
    deleteExports();
    return wavExporter.getFreeByteCount();
  }

  async function renderFile(request: RenderRequest, soundNames: SoundNames): Promise<ExportState> {
    const byteCount = computeWavByteCount(request.lengthSeconds, request.tailSeconds);
    const freeByteCount = await reclaimStorage(byteCount);
    if (isCancelled) return { status: 'idle' };
    if (freeByteCount < byteCount) return { status: 'storageFull', byteCount, freeByteCount };

    const fileName = createWavFileName(soundNames, fileNames);
    const job = wavExporter.startExport(request, fileName);
    cancelJob = job.cancel;
    const progressTimer = setInterval(
      () => setState({ status: 'rendering', progress: job.getProgress() }),
      PROGRESS_POLL_INTERVAL_MS,
    );
    const result = await job.result.finally(() => clearInterval(progressTimer));
    switch (result.status) {
      case 'finished':
        if (isCancelled) {
          // The render ended before the cancellation reached it.
          wavExporter.deleteExport(fileName);
          return { status: 'idle' };
        }
        fileNames.add(fileName);
        return { status: 'finished', fileName, fileUri: result.fileUri, byteCount, hasShareFailed: false };
      case 'cancelled':
        return { status: 'idle' };
      case 'storageFull':
        return { status: 'storageFull', byteCount, freeByteCount: null };
      case 'failed':
        throw new Error(result.message);
    }
  }

  async function startExport(request: RenderRequest, soundNames: SoundNames): Promise<void> {
    if (store.getState().status === 'rendering') return;
    isCancelled = false;
    setState({ status: 'rendering', progress: 0 });
    const finalState = await renderFile(request, soundNames).catch((error): ExportState => {
      console.warn('The export failed', error);
      return { status: 'failed' };
    });
    cancelJob = null;
    setState(finalState);
  }

  function cancelExport(): void {
    isCancelled = true;
    cancelJob?.();
  }

  async function shareExport(): Promise<void> {
    const state = store.getState();
    if (state.status !== 'finished' || isSharing) return;
    isSharePending = isInBackground;
    if (isSharePending) return;
    isSharing = true;
    const hasShareFailed = await services.shareFile(state.fileUri, WAV_MIME_TYPE).then(
      () => false,
      (error) => {
        console.warn(`Sharing fileUri=${state.fileUri} failed`, error);
        return true;
      },
    );
    isSharing = false;
    if (store.getState() === state) setState({ ...state, hasShareFailed });
  }

  function dismissResult(): void {
    if (store.getState().status !== 'rendering') setState({ status: 'idle' });
  }

  function handleLifecycleEvent(event: LifecycleEvent): void {
    if (event === 'audioInterrupted') return;
    isInBackground = event === 'background';
    if (isSharePending) void shareExport();
  }

  return {
    store,
    startExport,
    cancelExport,
    shareExport,
    dismissResult,
    deleteExports,
    handleLifecycleEvent,
  };
}
