type ApiFunction = (...args: (number | bigint)[]) => number;
type TypedArray = Uint8Array | Float32Array | Float64Array;

const WASI_SUCCESS = 0;
const WASI_BAD_DESCRIPTOR = 8;
const NANOSECONDS_PER_MILLISECOND = 1_000_000n;

/** An instance of the engine's WebAssembly module. `api` holds the functions of the C API. */
export class WasmModule {
  readonly api: Record<string, ApiFunction>;
  private readonly memory: WebAssembly.Memory;

  constructor(module: WebAssembly.Module) {
    const rejectFileAccess = (): number => WASI_BAD_DESCRIPTOR;
    const { exports } = new WebAssembly.Instance(module, {
      wasi_snapshot_preview1: {
        fd_close: rejectFileAccess,
        fd_seek: rejectFileAccess,
        fd_write: rejectFileAccess,
        // An AudioWorklet has no performance.now().
        clock_time_get: (_clockId: number, _precision: bigint, pointer: number): number => {
          new DataView(this.memory.buffer).setBigUint64(
            pointer,
            BigInt(Date.now()) * NANOSECONDS_PER_MILLISECOND,
            true,
          );
          return WASI_SUCCESS;
        },
      },
    });
    this.memory = exports.memory as WebAssembly.Memory;
    this.api = exports as Record<string, ApiFunction>;
    this.api._initialize();
  }

  /** A view is valid until the next allocation, which may grow the memory. */
  getBytes(pointer: number, length: number): Uint8Array {
    return new Uint8Array(this.memory.buffer, pointer, length);
  }

  getFloats(pointer: number, length: number): Float32Array {
    return new Float32Array(this.memory.buffer, pointer, length);
  }

  getDoubles(pointer: number, length: number): Float64Array {
    return new Float64Array(this.memory.buffer, pointer, length);
  }

  /** Calls `consume` with a temporary allocation. */
  withBuffer<Result>(byteCount: number, consume: (pointer: number) => Result): Result {
    const pointer = this.api.malloc(byteCount);
    try {
      return consume(pointer);
    } finally {
      this.api.free(pointer);
    }
  }

  /** Calls `consume` with a temporary copy of `values` in the module's memory. */
  withCopy<Result>(values: TypedArray, consume: (pointer: number) => Result): Result {
    return this.withBuffer(values.byteLength, (pointer) => {
      this.getBytes(pointer, values.byteLength).set(
        new Uint8Array(values.buffer, values.byteOffset, values.byteLength),
      );
      return consume(pointer);
    });
  }
}
