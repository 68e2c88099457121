import { parseMapping } from './parseMapping';

/** Lines 1 to 7 are the header. */
function parseFields(
  { size = 3, firstKey = 0, lastKey = 127, referenceKey = 60, frequency = '440.0' },
  entries = ['0', '1', '2'],
) {
  return parseMapping([size, firstKey, lastKey, 60, referenceKey, frequency, 0, ...entries].join('\n'));
}

test('reads x in either case as a silent key', () => {
  expect(parseFields({}, ['0', 'x', 'X ! silent']).entries).toEqual([0, null, null]);
});

test('skips a blank line inside a complete map', () => {
  expect(parseFields({}, ['0', '', '1', '2']).entries).toEqual([0, 1, 2]);
});

test('refuses a blank line inside a map that is short of entries', () => {
  expect(parseFields({}, ['0', '', '2'])).toMatchObject({ code: 'invalid_entry', lineNumber: 9 });
});

test('accepts blank lines after a map that is short of entries', () => {
  expect(parseFields({}, ['0', '1', '', '']).entries).toEqual([0, 1]);
});

test('refuses an entry that is not a degree', () => {
  expect(parseFields({}, ['0', '1.5', '2'])).toMatchObject({ code: 'invalid_entry', lineNumber: 9 });
});

test('refuses a reference key that is unmapped', () => {
  expect(parseFields({ referenceKey: 61 }, ['0', 'x', '2'])).toMatchObject({
    code: 'unmapped_reference_key',
    lineNumber: 5,
  });
});

test.each(['0.0', '-440', '440,5', 'A4'])('refuses the frequency %s', (frequency) => {
  expect(parseFields({ frequency })).toMatchObject({ code: 'invalid_frequency', lineNumber: 6 });
});

test('refuses a negative size', () => {
  expect(parseFields({ size: -1 })).toMatchObject({ code: 'invalid_header', field: 'size', lineNumber: 1 });
});

test('refuses a key range that holds no key', () => {
  expect(parseFields({ firstKey: 72, lastKey: 48 })).toMatchObject({ code: 'invalid_header', lineNumber: 3 });
});

test('refuses a header of six fields', () => {
  expect(parseMapping('0\n0\n127\n60\n69\n440.0\n')).toEqual({
    code: 'incomplete_header',
    lineNumber: 6,
    fieldCount: 6,
  });
});
