// Prints one JSON line for each .scl file: its pitches and key frequencies at A440, or its error.
//
// Usage: npm run -s inspect-tuning -- [--kbm FILE] FILE_OR_DIRECTORY...

import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import {
  computeKeyFrequenciesHz,
  computeTuningTable,
  DEFAULT_REFERENCE_PITCH_HZ,
} from '@/domain/tuning/pitch';
import { describeScalaError } from '@/domain/tuning/scala/describeScalaError';

import { readTuningFiles } from './tuningFiles';

const USAGE = 'Usage: npm run -s inspect-tuning -- [--kbm FILE] FILE_OR_DIRECTORY...';

function listScaleFiles(inputPath: string): string[] {
  if (!statSync(inputPath, { throwIfNoEntry: false })?.isDirectory()) return [inputPath];
  return readdirSync(inputPath, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.scl$/i.test(name))
    .sort()
    .map((name) => path.join(inputPath, name));
}

function inspectTuning(file: string, kbmPath: string | undefined): object {
  try {
    const { tuning, error } = readTuningFiles(file, kbmPath);
    if (error) {
      return {
        file,
        error: { code: error.code, lineNumber: error.lineNumber, message: describeScalaError(error) },
      };
    }
    const { name, description, degreeCents } = tuning;
    const keyFrequenciesHz = computeKeyFrequenciesHz(computeTuningTable(tuning, DEFAULT_REFERENCE_PITCH_HZ));
    return { file, name, description, degreeCents, keyFrequenciesHz };
  } catch (error) {
    const code = error instanceof RangeError ? 'file_too_large' : 'unreadable_file';
    return { file, error: { code, lineNumber: null, message: (error as Error).message } };
  }
}

function runCommand(): void {
  const { values, positionals } = parseArgs({ options: { kbm: { type: 'string' } }, allowPositionals: true });
  if (positionals.length === 0) throw new Error('No file or directory was given');
  for (const file of positionals.flatMap(listScaleFiles)) {
    console.log(JSON.stringify(inspectTuning(file, values.kbm)));
  }
}

try {
  runCommand();
} catch (error) {
  console.error(`${(error as Error).message}\n${USAGE}`);
  process.exitCode = 2;
}
