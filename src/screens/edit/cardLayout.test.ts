import { CARD_IDS, computeCardLayout, findRowIndex } from './cardLayout';

describe.each([
  ['a phone', { width: 393, height: 520 }, false, 1],
  ['a tablet', { width: 820, height: 800 }, false, 2],
  ['a tablet in landscape', { width: 1100, height: 520 }, false, 3],
  ['a plug-in strip', { width: 1024, height: 283 }, true, 2],
  ['a small plug-in view', { width: 375, height: 220 }, true, 1],
])('on %s', (_, size, isShort, expectedColumnCount) => {
  const { rows } = computeCardLayout(size, isShort);

  test(`each row has ${expectedColumnCount} cards`, () => {
    expect(new Set(rows.map((row) => row.length))).toEqual(new Set([expectedColumnCount]));
  });

  test('each card appears once', () => {
    expect(rows.flat().sort()).toEqual(CARD_IDS.toSorted());
  });
});

test.each([
  [-40, 0],
  [99, 0],
  [100, 1],
  [5000, 2],
])('y=%d is in row %d', (y, expectedRowIndex) => {
  expect(findRowIndex([100, 200, 100], y)).toBe(expectedRowIndex);
});

test.each([
  ['a phone in landscape', { width: 700, height: 228 }, true],
  ['a plug-in strip', { width: 1024, height: 283 }, false],
])('on %s, a card of view size %j has hasSideGraph=%s', (_, size, expectedValue) => {
  expect(computeCardLayout(size, true).cardSize.hasSideGraph).toBe(expectedValue);
});
