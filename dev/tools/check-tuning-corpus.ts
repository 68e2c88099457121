// Compares the Scala reader with a corpus of files and expected values.
//
// Usage: tsx dev/tools/check-tuning-corpus.ts DIRECTORY
// DIRECTORY holds scales/, mappings/, scales_expected.tsv and mappings_expected.tsv.

import path from 'node:path';

import { Limit } from '@/domain/engine/protocol';
import { convertRatioToCents } from '@/domain/tuning/cents';
import {
  computeKeyFrequenciesHz,
  computeTuningTable,
  DEFAULT_REFERENCE_PITCH_HZ,
} from '@/domain/tuning/pitch';
import type { Tuning, TuningResult } from '@/domain/tuning/tuning';

import { readTsvRows, readTuningFiles, type TsvRow } from './tuningFiles';

const TOLERANCE_CENTS = 0.001;

/** Null stands for a silent key. */
type CentsList = readonly (number | null)[];

/** Describes how `result` differs from its row; null if it matches. */
function findMismatch(
  result: TuningResult,
  row: TsvRow,
  expectedCents: CentsList,
  computeActualCents: (tuning: Tuning) => CentsList,
): string | null {
  const expectedRefusal = row.refusal_reason ?? '';
  if (result.error) {
    const refusal = `${result.error.code}: line ${result.error.lineNumber}:`;
    return expectedRefusal.startsWith(refusal) ? null : `refusal='${refusal}', expected='${expectedRefusal}'`;
  }
  if (expectedRefusal) return `accepted, expected='${expectedRefusal}'`;

  const actualCents = computeActualCents(result.tuning);
  if (actualCents.length !== expectedCents.length) {
    return `length=${actualCents.length}, expected=${expectedCents.length}`;
  }
  const index = expectedCents.findIndex((expected, index) => {
    const actual = actualCents[index] ?? null;
    return actual === null || expected === null
      ? actual !== expected
      : !(Math.abs(actual - expected) <= TOLERANCE_CENTS);
  });
  return index === -1
    ? null
    : `index=${index}: cents=${actualCents[index]}, expected=${expectedCents[index]}`;
}

function checkScale(directory: string, row: TsvRow): string | null {
  const result = readTuningFiles(path.join(directory, 'scales', row.file ?? ''));
  const expectedCents = (row.degree_cents ?? '').split(' ').map(Number);
  const mismatch = findMismatch(result, row, expectedCents, (tuning) => tuning.degreeCents);
  return mismatch && `${row.file}: ${mismatch}`;
}

function computeKeyCents(tuning: Tuning): CentsList {
  return computeKeyFrequenciesHz(computeTuningTable(tuning, DEFAULT_REFERENCE_PITCH_HZ)).map((frequencyHz) =>
    frequencyHz === null ? null : convertRatioToCents(frequencyHz),
  );
}

function checkMapping(directory: string, row: TsvRow): string | null {
  const result = readTuningFiles(
    path.join(directory, 'mappings', row.scl ?? ''),
    path.join(directory, 'mappings', row.kbm ?? ''),
  );
  const expectedCents = Array.from({ length: Limit.midiKeyCount }, (_, key) => row[`key_${key}`]).map(
    (text) => (text ? convertRatioToCents(Number(text)) : null),
  );
  const mismatch = findMismatch(result, row, expectedCents, computeKeyCents);
  return mismatch && `${row.scl} + ${row.kbm}: ${mismatch}`;
}

const [directory] = process.argv.slice(2);
if (!directory) {
  console.error('Usage: tsx dev/tools/check-tuning-corpus.ts DIRECTORY');
  process.exit(2);
}

const scaleRows = readTsvRows(path.join(directory, 'scales_expected.tsv'));
const mappingRows = readTsvRows(path.join(directory, 'mappings_expected.tsv'));
const mismatches = [
  ...scaleRows.map((row) => checkScale(directory, row)),
  ...mappingRows.map((row) => checkMapping(directory, row)),
].filter((mismatch) => mismatch !== null);

for (const mismatch of mismatches) console.error(mismatch);
console.log(`scales=${scaleRows.length} mappings=${mappingRows.length} mismatches=${mismatches.length}`);
process.exitCode = mismatches.length === 0 && scaleRows.length > 0 && mappingRows.length > 0 ? 0 : 1;
