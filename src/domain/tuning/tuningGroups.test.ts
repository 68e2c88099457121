import { BUILT_IN_TUNINGS, DEFAULT_TUNING } from './builtInTunings';
import { groupTunings } from './tuningGroups';

const USER_TUNING = { ...DEFAULT_TUNING, id: 'own', name: '100% (mine)', isBuiltIn: false };
const searchIds = (query) =>
  groupTunings([USER_TUNING], query).flatMap(({ tunings }) => tunings.map(({ id }) => id));

test('lists every tuning once', () => {
  expect(searchIds('').sort()).toEqual([USER_TUNING, ...BUILT_IN_TUNINGS].map(({ id }) => id).sort());
});

test('lists the user’s tunings first', () => {
  expect(searchIds('')[0]).toBe('own');
});

test.each([
  ['RYUKYU', ['ryukyu']],
  ['bohlen-pierce', ['bohlen-pierce']],
  ['koto five', ['hirajoshi']],
  ['31 steps', ['31-edo']],
  ['% (', ['own']],
  ['zither', []],
])('a search for "%s" finds %j', (query, ids) => {
  expect(searchIds(query)).toEqual(ids);
});
