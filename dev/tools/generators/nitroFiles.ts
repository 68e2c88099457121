import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { GeneratedFile } from './generatedFile';

const MODULE_DIRECTORY = 'modules/synth';

/** Runs Nitrogen on the binding's spec and returns its output. */
export function generateNitroFiles(): GeneratedFile[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'nitrogen-'));
  try {
    execFileSync('npx', ['nitrogen', '--out', outputDirectory], { cwd: MODULE_DIRECTORY });
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((path) => statSync(join(outputDirectory, path)).isFile())
      .map((path) => ({
        path: join(MODULE_DIRECTORY, 'nitrogen/generated', path),
        text: readFileSync(join(outputDirectory, path), 'utf8'),
      }));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
