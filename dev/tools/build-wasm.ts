// Writes what the preview serves beside its bundle: the engine as WebAssembly, its two worker
// scripts, and sql.js. The engine is compiled only when its sources have changed.
import { createHash } from 'node:crypto';
import { copyFileSync, existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Tree } from '@yowasp/clang';
import { buildSync } from 'esbuild';

const ENGINE_DIRECTORY = 'modules/synth/engine';
const OUTPUT_DIRECTORY = 'dev/public/generated';
const CACHE_DIRECTORY = 'build/wasm-cache';
/** It needs threads and a file system. */
const EXCLUDED_SOURCE = 'wav_file_export';
const COMPILER_FLAGS = [
  '-std=c++20',
  '-O2',
  '-msimd128',
  '-mnontrapping-fptoint',
  '-mbulk-memory',
  '-fno-exceptions',
  '-fno-rtti',
  '-mexec-model=reactor',
  '-Iinclude',
  '-Isrc',
  '-I.',
  '-Wl,-z,stack-size=1048576',
  '-Wl,--strip-debug',
];

/** Maps each path below ENGINE_DIRECTORY to its text. */
function readSources(): Map<string, string> {
  const paths = readdirSync(ENGINE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .map((sourcePath) => sourcePath.replaceAll(path.sep, '/'))
    .filter(
      (sourcePath) =>
        /^(include|generated|src)\/.*\.(h|cpp)$/.test(sourcePath) && !sourcePath.includes(EXCLUDED_SOURCE),
    )
    .sort();
  return new Map(
    paths.map((sourcePath) => [sourcePath, readFileSync(path.join(ENGINE_DIRECTORY, sourcePath), 'utf8')]),
  );
}

function createTree(sources: Map<string, string>): Tree {
  const root: Tree = {};
  for (const [sourcePath, text] of sources) {
    const directoryNames = sourcePath.split('/').slice(0, -1);
    const directory = directoryNames.reduce((parent, name) => (parent[name] ??= {}) as Tree, root);
    directory[path.basename(sourcePath)] = text;
  }
  return root;
}

function listApiFunctions(sources: Map<string, string>): string[] {
  const headerTexts = [...sources]
    .filter(([sourcePath]) => sourcePath.startsWith('include/'))
    .map(([, text]) => text);
  return headerTexts.join('\n').match(/\bsynth_\w+(?=\()/g) ?? [];
}

/** Compiles one translation unit, since starting the compiler takes seconds. */
async function compileEngine(sources: Map<string, string>): Promise<Uint8Array> {
  const { commands } = await import('@yowasp/clang');
  // With no arguments it only loads the compiler, which would otherwise report progress on standard output.
  await commands['clang++'](undefined, {}, { fetchProgress: () => {} });
  const includeLines = [...sources.keys()]
    .filter((sourcePath) => sourcePath.endsWith('.cpp'))
    .map((sourcePath) => `#include "${sourcePath}"\n`);
  const exportFlags = ['malloc', 'free', ...listApiFunctions(sources)].map((name) => `-Wl,--export=${name}`);
  const tree = { ...createTree(sources), 'unity.cpp': includeLines.join('') };
  const output = await commands['clang++'](
    [...COMPILER_FLAGS, ...exportFlags, 'unity.cpp', '-o', 'engine.wasm'],
    tree,
  );
  return output?.['engine.wasm'] as Uint8Array;
}

async function buildEngine(): Promise<void> {
  const sources = readSources();
  const hash = createHash('sha256')
    .update(JSON.stringify([COMPILER_FLAGS, ...sources]))
    .digest('hex');
  const cachePath = path.join(CACHE_DIRECTORY, `${hash}.wasm`);
  if (!existsSync(cachePath)) {
    console.error('Compiling the engine to WebAssembly…');
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeFileSync(cachePath, await compileEngine(sources));
  }
  copyFileSync(cachePath, path.join(OUTPUT_DIRECTORY, 'engine.wasm'));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
copyFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'), path.join(OUTPUT_DIRECTORY, 'sql-wasm.wasm'));
buildSync({
  entryPoints: ['dev/engine/audioWorklet.ts', 'dev/engine/renderWorker.ts'],
  bundle: true,
  outdir: OUTPUT_DIRECTORY,
  logLevel: 'warning',
});
buildEngine().catch((error: Error) => {
  console.error(`build-wasm: ${error.message}`);
  process.exitCode = 1;
});
