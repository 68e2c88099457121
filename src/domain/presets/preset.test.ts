import { appendNameSuffix, getNameError, parseTags } from './preset';
import { normalizeName } from '../name';

test('a name of 40 emoji is valid', () => {
  expect(getNameError('🎹'.repeat(40))).toBeNull();
});

test('a name of 41 characters is refused with its length', () => {
  expect(getNameError('a'.repeat(41))).toMatch(/41/);
});

test('pasted line breaks and padding leave a name', () => {
  expect(normalizeName('  Soft\r\n\tKeys\u00a0')).toBe('Soft Keys');
});

test('a suffix shortens a full-length name without splitting an emoji', () => {
  expect(appendNameSuffix('🎹'.repeat(40), ' 2')).toBe(`${'🎹'.repeat(38)} 2`);
});

test('tags lose blanks and repeats', () => {
  expect(parseTags('Pad, ,warm,pad ,')).toEqual(['Pad', 'warm']);
});
