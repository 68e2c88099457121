// The C API of synth_offline.h.
import { QUALITY_MODES } from '@/domain/engine/protocol';
import type { RenderRequest, StereoAudio } from '@/services/synthEngine';

import type { WasmModule } from './wasmModule';

const WAV_CHUNK_BYTE_COUNT = 48 * 1024;

export interface WavChunk {
  bytes: Uint8Array<ArrayBuffer>;
  /** Fraction of the file that ends with this chunk. */
  progress: number;
}

function createRenderer(
  wasm: WasmModule,
  { script, quality, lengthSeconds, tailSeconds }: RenderRequest,
): number {
  const renderer = wasm.withCopy(script, (words) =>
    wasm.api.synth_offline_create(
      words,
      script.length,
      QUALITY_MODES.indexOf(quality),
      lengthSeconds,
      tailSeconds,
    ),
  );
  if (renderer === 0) {
    throw new RangeError(
      `the script is malformed, or lengthSeconds=${lengthSeconds} or tailSeconds=${tailSeconds} is out of range`,
    );
  }
  return renderer;
}

export function renderAudio(wasm: WasmModule, request: RenderRequest): StereoAudio {
  const renderer = createRenderer(wasm, request);
  const frameCount = wasm.api.synth_offline_get_frame_count(renderer);
  const channelByteCount = frameCount * Float32Array.BYTES_PER_ELEMENT;
  return wasm.withBuffer(2 * channelByteCount, (left) => {
    const right = left + channelByteCount;
    wasm.api.synth_offline_read_frames(renderer, left, right, frameCount);
    wasm.api.synth_offline_destroy(renderer);
    return {
      left: wasm.getFloats(left, frameCount).slice(),
      right: wasm.getFloats(right, frameCount).slice(),
    };
  });
}

export function* renderWavChunks(wasm: WasmModule, request: RenderRequest): Generator<WavChunk> {
  const renderer = createRenderer(wasm, request);
  const buffer = wasm.api.malloc(WAV_CHUNK_BYTE_COUNT);
  try {
    const fileByteCount = wasm.api.synth_offline_get_wav_byte_count(renderer);
    for (let offset = 0; offset < fileByteCount;) {
      const byteCount = wasm.api.synth_offline_read_wav(renderer, buffer, WAV_CHUNK_BYTE_COUNT);
      offset += byteCount;
      yield { bytes: wasm.getBytes(buffer, byteCount).slice(), progress: offset / fileByteCount };
    }
  } finally {
    wasm.api.free(buffer);
    wasm.api.synth_offline_destroy(renderer);
  }
}
