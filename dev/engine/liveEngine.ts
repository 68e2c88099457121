import type { Message } from '@/domain/engine/messages';
import type { Script } from '@/domain/engine/script';
import { TELEMETRY_LENGTH } from '@/domain/engine/telemetry';

import type { WasmModule } from './wasmModule';

const MAX_BLOCK_FRAME_COUNT = 4096;
const RECORDING_CHUNK_WORD_COUNT = 65536;

/** The C API of synth.h, for the AudioWorklet and for tests. */
export class LiveEngine {
  readonly pointer: number;
  private readonly leftPointer: number;
  private readonly rightPointer: number;

  constructor(
    readonly wasm: WasmModule,
    sampleRateHz: number,
  ) {
    this.pointer = wasm.api.synth_create(sampleRateHz);
    if (this.pointer === 0) throw new RangeError(`sampleRateHz=${sampleRateHz} is not supported`);
    this.leftPointer = wasm.api.malloc(MAX_BLOCK_FRAME_COUNT * Float32Array.BYTES_PER_ELEMENT);
    this.rightPointer = wasm.api.malloc(MAX_BLOCK_FRAME_COUNT * Float32Array.BYTES_PER_ELEMENT);
  }

  sendMessage(message: Message): void {
    this.wasm.withCopy(Float64Array.from(message), (words) =>
      this.wasm.api.synth_send_message(this.pointer, words, message.length),
    );
  }

  render(left: Float32Array, right: Float32Array): void {
    for (let offset = 0; offset < left.length; offset += MAX_BLOCK_FRAME_COUNT) {
      const frameCount = Math.min(MAX_BLOCK_FRAME_COUNT, left.length - offset);
      this.wasm.api.synth_render(this.pointer, this.leftPointer, this.rightPointer, frameCount);
      left.set(this.wasm.getFloats(this.leftPointer, frameCount), offset);
      right.set(this.wasm.getFloats(this.rightPointer, frameCount), offset);
    }
  }

  readTelemetry(): Float32Array {
    return this.wasm.withBuffer(TELEMETRY_LENGTH * Float32Array.BYTES_PER_ELEMENT, (values) => {
      this.wasm.api.synth_read_telemetry(this.pointer, values, TELEMETRY_LENGTH);
      return this.wasm.getFloats(values, TELEMETRY_LENGTH).slice();
    });
  }

  readRecording(): Script {
    return this.wasm.withBuffer(RECORDING_CHUNK_WORD_COUNT * Float64Array.BYTES_PER_ELEMENT, (words) => {
      const chunks: number[][] = [];
      for (;;) {
        const wordCount = this.wasm.api.synth_read_recording(this.pointer, words, RECORDING_CHUNK_WORD_COUNT);
        if (wordCount === 0) return Float64Array.from(chunks.flat());
        chunks.push(Array.from(this.wasm.getDoubles(words, wordCount)));
      }
    });
  }

  startPlayback(script: Script): void {
    this.wasm.withCopy(script, (words) =>
      this.wasm.api.synth_start_playback(this.pointer, words, script.length),
    );
  }

  stopPlayback(): void {
    this.wasm.api.synth_stop_playback(this.pointer);
  }
}
