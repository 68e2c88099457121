import { readFileSync } from 'node:fs';
import path from 'node:path';

import { WasmModule } from './wasmModule';

/** Loads the output of `npm run build-wasm`, for tests and command-line tools. */
export function loadWasmModule(): WasmModule {
  const bytes = readFileSync(path.join(__dirname, '../public/generated/engine.wasm'));
  return new WasmModule(new WebAssembly.Module(bytes));
}
