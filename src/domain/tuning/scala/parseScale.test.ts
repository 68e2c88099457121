import { parseScale } from './parseScale';

const parseLine = (pitchLine) => parseScale(`Description\n1\n${pitchLine}\n`);

test.each([
  ['3', 1901.955],
  ['3/2, the fifth', 701.955],
  ['100.5c', 100.5],
  ['.5', 0.5],
  ['+700.', 700],
  ['700.0 / fifth', 700],
  [`3${'0'.repeat(400)}/2${'0'.repeat(400)}`, 701.955],
])('reads the leading value of line %#', (line, cents) => {
  expect(parseLine(line).pitches[0].cents).toBeCloseTo(cents, 3);
});

test.each([
  ['701,955', 'decimalComma'],
  ['7\\12', 'stepNotation'],
  ['3//2', 'malformedRatio'],
  ['3 /', 'malformedRatio'],
  ['3:2', 'malformedRatio'],
  ['1.5/1', 'malformedRatio'],
  ['3/2/1', 'malformedRatio'],
  ['3/2.5', 'malformedNumber'],
  ['1.200.0', 'malformedNumber'],
  ['1.2e3', 'malformedNumber'],
  ['2^(7/12)', 'malformedNumber'],
  ['fifth', 'notANumber'],
  ['120001.0', 'outOfRange'],
])('refuses %s as %s', (line, cause) => {
  expect(parseLine(line)).toMatchObject({ code: 'invalid_pitch', lineNumber: 3, cause });
});

test('counts comment lines in a line number', () => {
  expect(parseScale('! a\n!\nName\n2\n!\n3/2\nx\n')).toMatchObject({ lineNumber: 7 });
});

test('reports both numbers of a count mismatch', () => {
  expect(parseScale('Name\n1\n5/4\n3/2\n2/1\n')).toMatchObject({ declaredCount: 1, pitchCount: 3 });
});

test('ignores numbers that a blank line separates from the last pitch', () => {
  expect(parseScale('Name\n1\n2/1\n\n1998 edition\n').pitches).toHaveLength(1);
});

test('refuses a count that is not an integer', () => {
  expect(parseScale('1\n701.955\n')).toMatchObject({ code: 'invalid_count', lineNumber: 2 });
});

test('removes control characters from the description', () => {
  expect(parseScale('Name\0\n1\n2/1\n').description).toBe('Name');
});
