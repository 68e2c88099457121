import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { parsePresetFile, PresetFileError } from './parsePresetFile';

const FIXTURE_TEXT = readFileSync(`${__dirname}/fixtures/preset-v1.json`, 'utf8');

function parseEdited(edit) {
  const file = JSON.parse(FIXTURE_TEXT);
  edit(file, file.presets[0]);
  return parsePresetFile(Buffer.from(JSON.stringify(file)));
}

test('a version 1 file opens whole', () => {
  const { presets, tunings } = JSON.parse(FIXTURE_TEXT);
  expect(parsePresetFile(Buffer.from(FIXTURE_TEXT))).toMatchObject({ presets, tunings });
});

test.each([
  ['CRLF line ends', Buffer.from(FIXTURE_TEXT.replaceAll('\n', '\r\n'))],
  ['a UTF-8 byte order mark', Buffer.from(`\ufeff${FIXTURE_TEXT}`)],
  ['UTF-16', Buffer.from(`\ufeff${FIXTURE_TEXT}`, 'utf16le')],
])('a file with %s gives the same result', (_, bytes) => {
  expect(parsePresetFile(bytes)).toEqual(parsePresetFile(Buffer.from(FIXTURE_TEXT)));
});

test('a missing parameter takes its default', () => {
  const { presets } = parseEdited((_, preset) => delete preset.patch.params.filterCutoffHz);
  expect(presets[0].patch.params.filterCutoffHz).toBe(20000);
});

test.each([
  ['a newer version', (file) => (file.version = 2), /newer version/],
  ['a version in quotes', (file) => (file.version = '1'), /version must be a number/],
  ['another format', (file) => delete file.format, /isn’t a preset file/],
  [
    'a value out of range',
    (_, preset) => (preset.patch.params.filterCutoffHz = 5),
    /Sound 1 .*filterCutoffHz must be at least 20/,
  ],
  ['an unknown parameter', (_, preset) => (preset.patch.params.warmth = 1), /warmth/],
  [
    'a fractional choice',
    (_, preset) => (preset.patch.params.filterType = 1.5),
    /filterType must be an integer/,
  ],
  [
    'an invalid destination',
    (_, preset) => (preset.patch.modSlots[0].destination = 'macro1'),
    /destination must be a control/,
  ],
  ['an empty name', (_, preset) => (preset.name = ' '), /Give the sound a name/],
  ['a damaged tuning', (_, preset) => (preset.tuning.sclText = 'x'), /tuning “Triad” is damaged/],
])('a file with %s is refused with its fault', (_, edit, message) => {
  expect(() => parseEdited(edit)).toThrow(message);
});

test('a truncated file is refused as cut short', () => {
  expect(() => parsePresetFile(Buffer.from(FIXTURE_TEXT.slice(0, 500)))).toThrow(/cut short/);
});

test('a Windows-1252 file is refused, not misread', () => {
  expect(() => parsePresetFile(Buffer.from(FIXTURE_TEXT, 'latin1'))).toThrow(/encoding/);
});

test('any value in any field yields content or a PresetFileError', () => {
  const field = fc.constantFrom('id', 'name', 'tags', 'createdAt', 'trashedAt', 'tuning', 'patch');
  const property = fc.property(field, fc.jsonValue(), (name, value) => {
    try {
      expect(parseEdited((_, preset) => (preset[name] = value)).presets).toHaveLength(1);
    } catch (error) {
      expect(error).toBeInstanceOf(PresetFileError);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});
