import { createFileName } from './fileName';

test.each([
  ['Soft Keys', 'Soft Keys.wav'],
  ['../a/b:c?', '-a-b-c-.wav'],
  ['100% #1', '100- -1.wav'],
  ['Pad [2]', 'Pad -2-.wav'],
  [' . ', 'Untitled.wav'],
])('%s becomes %s', (text, fileName) => {
  expect(createFileName(text, 'wav')).toBe(fileName);
});

test('a long name of emoji stays within 255 bytes', () => {
  expect(Buffer.byteLength(createFileName('🎹'.repeat(100), 'json'))).toBeLessThanOrEqual(255);
});
