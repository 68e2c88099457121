import fc from 'fast-check';

import { DEFAULT_TUNING } from './builtInTunings';
import { buildDraftScale, INITIAL_DRAFT } from './draft';
import { exportScale } from './exportTuning';
import { computeTuningTable } from './pitch';
import { describeScalaError } from './scala/describeScalaError';
import { createTuning, createValidTuning } from './tuning';
import { decodeText } from '../text';

const OPTIONS = { seed: 1, numRuns: 400 };
const SOURCE = { id: 'test', name: 'Test', sclText: DEFAULT_TUNING.sclText, kbmText: null, sourceFile: null };

const ratio = fc.tuple(fc.bigInt(1n, 10n ** 25n), fc.bigInt(1n, 10n ** 25n)).map((terms) => terms.join('/'));
const cents = fc.double({ min: -9600, max: 9600, noNaN: true }).map((value) => value.toFixed(12));
const validScaleText = fc
  .tuple(fc.string({ unit: 'grapheme' }), fc.array(fc.oneof(ratio, cents), { minLength: 1, maxLength: 40 }))
  .map(([description, pitches]) => [`A ${description}`, pitches.length, ...pitches].join('\n'));
const validMappingText = fc
  .array(fc.oneof(fc.integer({ min: -30, max: 30 }), fc.constant('x')), { maxLength: 12 })
  .map((entries) => [entries.length, 0, 127, 60, 69, 440, 0, ...entries].join('\n'));

const SYNTAX_CHARACTERS = [...'0123456789 \n\r/\\.,!-xe\x1a'];

/** Random bytes rarely get past the count line, so most inputs are valid text with a few bytes replaced. */
function createArbitraryBytes(validText) {
  const syntaxByte = fc.constantFrom(...SYNTAX_CHARACTERS).map((character) => character.charCodeAt(0));
  const edits = fc.array(fc.tuple(fc.nat(), fc.oneof(fc.nat(255), syntaxByte)), { maxLength: 3 });
  const editedBytes = fc.tuple(validText, edits).map(([text, replacements]) => {
    const bytes = Buffer.from(text);
    for (const [index, byte] of replacements) bytes[index % bytes.length] = byte;
    return bytes;
  });
  return fc.oneof(fc.uint8Array({ maxLength: 200 }), editedBytes, editedBytes);
}

function expectTuningOrLocatedError({ tuning, error }, text) {
  if (error) {
    expect(error.lineNumber).toBeGreaterThanOrEqual(1);
    expect(error.lineNumber).toBeLessThanOrEqual(text.split(/\r\n|\r|\n/).length);
    expect(describeScalaError(error).toLowerCase()).toContain(`line ${error.lineNumber}`);
  } else {
    const { rootFrequencyHz, degreeCents, keySteps } = computeTuningTable(tuning, 440);
    expect([Math.log(rootFrequencyHz), ...degreeCents].every(Number.isFinite)).toBe(true);
    expect(keySteps.every((step) => step === null || Math.abs(step) < 2 ** 31)).toBe(true);
  }
}

test('arbitrary bytes as a .scl file yield a tuning or a located error', () => {
  fc.assert(
    fc.property(createArbitraryBytes(validScaleText), (bytes) => {
      const sclText = decodeText(bytes);
      expectTuningOrLocatedError(createTuning({ ...SOURCE, sclText }), sclText);
    }),
    OPTIONS,
  );
});

test('arbitrary bytes as a .kbm file yield a tuning or a located error', () => {
  fc.assert(
    fc.property(validScaleText, createArbitraryBytes(validMappingText), (sclText, bytes) => {
      const kbmText = decodeText(bytes);
      expectTuningOrLocatedError(createTuning({ ...SOURCE, sclText, kbmText }), kbmText);
    }),
    OPTIONS,
  );
});

test.each([...' \r\n0/.!'])('a megabyte of %j after a digit is parsed without a hang', (character) => {
  const sclText = `Name\n1\n1${character.repeat(2 ** 20)}?`;
  expectTuningOrLocatedError(createTuning({ ...SOURCE, sclText }), sclText);
});

test('a UTF-32 file, which TextDecoder lacks, yields an error and no exception', () => {
  const sclText = decodeText(Uint8Array.of(0xff, 0xfe, 0, 0, 0x41, 0, 0, 0));
  expect(createTuning({ ...SOURCE, sclText }).error.code).toBe('missing_count');
});

test('export followed by import is lossless', () => {
  fc.assert(
    fc.property(validScaleText, fc.string({ unit: 'binary' }), (sclText, name) => {
      const tuning = createValidTuning({ ...SOURCE, name, sclText });
      const exportedBytes = Buffer.from(exportScale(tuning).text);
      const { description, degreeCents } = createValidTuning({
        ...SOURCE,
        sclText: decodeText(exportedBytes),
      });
      expect({ description, degreeCents }).toEqual({
        description: tuning.description,
        degreeCents: tuning.degreeCents,
      });
    }),
    OPTIONS,
  );
});

test('any typed text yields a valid scale or a field error', () => {
  const typedText = fc.string({ unit: fc.constantFrom(...SYNTAX_CHARACTERS, 'c', '¢'), maxLength: 8 });
  fc.assert(
    fc.property(fc.constantFrom('equal', 'typed'), typedText, (kind, text) => {
      const result = buildDraftScale({ ...INITIAL_DRAFT, kind, period: text, pitches: text });
      if ('message' in result) expect(result.field).toBe(kind === 'equal' ? 'period' : 'pitches');
      else expect(createTuning({ ...SOURCE, sclText: result.sclText }).error).toBeUndefined();
    }),
    OPTIONS,
  );
});
