// The rows of fixtures/cases.tsv that need no engine, and the table of built-in tunings.

import path from 'node:path';

import { readTsvRows, readTuningFiles } from '@dev/tools/tuningFiles';

import { BUILT_IN_TUNINGS, findBuiltInTuning } from './builtInTunings';
import { computeFrequencyHz, computeKeyFrequenciesHz, computeTuningTable } from './pitch';

const getFixturePath = (fileName) => path.join(__dirname, 'fixtures', fileName);
const cases = readTsvRows(getFixturePath('cases.tsv'));
const selectCases = (kind) => cases.filter((row) => row.kind === kind);
const readCase = ({ scl, kbm }) =>
  readTuningFiles(getFixturePath(scl), kbm ? getFixturePath(kbm) : undefined);

test.each(selectCases('cents'))('imports $case', (row) => {
  const expectedCents = row.expected.split(' ').map((text) => expect.closeTo(Number(text), 5));
  expect(readCase(row).tuning.degreeCents).toEqual(expectedCents);
});

test.each(selectCases('refusal'))('refuses $case with $expected', (row) => {
  const { error } = readCase(row);
  expect(`${error.code} line=${error.lineNumber}`).toBe(row.expected);
});

test.each(selectCases('frequencies'))('tunes the keys of $case', (row) => {
  const referencePitchHz = Number(/reference (\d+)/.exec(row.action)?.[1] ?? 440);
  const frequenciesHz = computeKeyFrequenciesHz(computeTuningTable(readCase(row).tuning, referencePitchHz));
  for (const [key, expected] of row.expected.split(' ').map((pair) => pair.split('='))) {
    expect(frequenciesHz[key]).toEqual(expected === 'silent' ? null : expect.closeTo(Number(expected), 3));
  }
});

describe('built-in tunings', () => {
  const rows = readTsvRows(getFixturePath('built-in.tsv'));

  test('are the 16 of the table', () => {
    expect(BUILT_IN_TUNINGS.map(({ id, name }) => [id, name])).toEqual(
      rows.map(({ id, name }) => [id, name]),
    );
  });

  test.each(rows)('$name has the labels of the table', (row) => {
    expect(findBuiltInTuning(row.id).labels.join(' ')).toBe(row.labels_from_degree_0);
  });

  test.each(rows)('$name is within 0.01 cent over four periods around C3', (row) => {
    const table = computeTuningTable(findBuiltInTuning(row.id), 440);
    const ratios = row.pitches.split(' ').map((pitch) => {
      const [numerator, denominator] = pitch.split('/').map(Number);
      return denominator ? numerator / denominator : 2 ** (numerator / 1200);
    });
    for (const periodIndex of [-2, -1, 0, 1]) {
      ratios.forEach((ratio, index) => {
        const expectedHz = Number(row.c3_hz) * ratio * ratios.at(-1) ** periodIndex;
        const actualHz = computeFrequencyHz(table, periodIndex * ratios.length + index + 1);
        expect(Math.abs(1200 * Math.log2(actualHz / expectedHz))).toBeLessThan(0.01);
      });
    }
  });
});
