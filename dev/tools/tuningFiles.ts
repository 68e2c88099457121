import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { decodeText } from '@/domain/text';
import { MAX_FILE_BYTE_COUNT } from '@/domain/tuning/scala/lines';
import { createTuning, type TuningResult } from '@/domain/tuning/tuning';
import { deriveTuningName } from '@/domain/tuning/tuningName';

export type TsvRow = Partial<Record<string, string>>;

function readScalaText(filePath: string): string {
  const { size } = statSync(filePath);
  if (size > MAX_FILE_BYTE_COUNT) {
    throw new RangeError(`file=${filePath} has byteCount=${size}, above the limit of ${MAX_FILE_BYTE_COUNT}`);
  }
  return decodeText(readFileSync(filePath));
}

/** Reads a .scl file, and optionally its .kbm file, as the app's import does. */
export function readTuningFiles(sclPath: string, kbmPath?: string): TuningResult {
  const sourceFile = path.basename(sclPath);
  return createTuning({
    id: `file:${sourceFile}`,
    name: deriveTuningName(sourceFile),
    sclText: readScalaText(sclPath),
    kbmText: kbmPath === undefined ? null : readScalaText(kbmPath),
    sourceFile,
  });
}

/** Reads a table of expected values: tab-separated, unquoted, with a header row. */
export function readTsvRows(tsvPath: string): TsvRow[] {
  const lines = readFileSync(tsvPath, 'utf8').split(/\r?\n/).filter(Boolean);
  const [columnNames = [], ...rows] = lines.map((line) => line.split('\t'));
  return rows.map((cells) => Object.fromEntries(columnNames.map((name, index) => [name, cells[index]])));
}
