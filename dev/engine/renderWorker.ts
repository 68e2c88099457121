import type { RenderRequest, StereoAudio } from '@/services/synthEngine';

import { renderAudio, renderWavChunks, type WavChunk } from './offlineRender';
import { serveCalls } from './remoteCalls';
import { WasmModule } from './wasmModule';

export class RenderWorker {
  private wasm!: WasmModule;
  private wavChunks: Generator<WavChunk> | null = null;

  initialize(wasmBytes: ArrayBuffer): void {
    this.wasm = new WasmModule(new WebAssembly.Module(wasmBytes));
  }

  renderAudio(request: RenderRequest): StereoAudio {
    return renderAudio(this.wasm, request);
  }

  startWav(request: RenderRequest): void {
    this.wavChunks?.return(undefined);
    this.wavChunks = renderWavChunks(this.wasm, request);
  }

  /** Returns null at the end of the file. */
  readWavChunk(): WavChunk | null {
    return this.wavChunks?.next().value ?? null;
  }
}

serveCalls(self as unknown as MessagePort, new RenderWorker());
