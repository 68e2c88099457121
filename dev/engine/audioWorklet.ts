import { LiveEngine } from './liveEngine';
import { serveCalls } from './remoteCalls';
import { WasmModule } from './wasmModule';

// AudioWorkletGlobalScope, which TypeScript's DOM library omits.
declare const sampleRate: number;
declare class AudioWorkletProcessor {
  readonly port: MessagePort;
}
declare function registerProcessor(name: string, processor: unknown): void;

class SynthProcessor extends AudioWorkletProcessor {
  private readonly engine: LiveEngine;

  constructor({ processorOptions }: { processorOptions: { wasmBytes: ArrayBuffer } }) {
    super();
    this.engine = new LiveEngine(
      new WasmModule(new WebAssembly.Module(processorOptions.wasmBytes)),
      sampleRate,
    );
    serveCalls(this.port, this.engine);
  }

  process(_inputs: Float32Array[][], [[left, right]]: Float32Array[][]): boolean {
    this.engine.render(left, right);
    return true;
  }
}

registerProcessor('synth', SynthProcessor);
