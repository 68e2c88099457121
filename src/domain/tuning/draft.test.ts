import { buildDraftScale, INITIAL_DRAFT } from './draft';
import { parseScale } from './scala/parseScale';

const build = (changes) => buildDraftScale({ ...INITIAL_DRAFT, ...changes });
const buildPitches = (changes) => parseScale(build(changes).sclText).pitches;
const buildNotations = (changes) => buildPitches(changes).map(({ notation }) => notation);

test('divides any period equally', () => {
  const fifthCents = 1200 * Math.log2(3 / 2);
  expect(buildPitches({ stepCount: '3', period: '3 / 2' }).map(({ cents }) => cents)).toEqual(
    [1, 2, 3].map((degree) => expect.closeTo((degree * fifthCents) / 3, 5)),
  );
});

test.each([
  ['2/1', '9-EDO'],
  ['3/1', '9-ED 3/1'],
  ['1210,5', '9-ED 1210.5¢'],
])('suggests a name for the period %s', (period, name) => {
  expect(build({ stepCount: '9', period }).suggestedName).toBe(name);
});

test('a harmonic segment holds reduced ratios to its first harmonic', () => {
  expect(buildNotations({ kind: 'harmonics', firstHarmonic: '4', lastHarmonic: '8' })).toEqual([
    '5/4',
    '3/2',
    '7/4',
    '2/1',
  ]);
});

test.each([
  ['5/4, 3/2; 2', ['5/4', '3/2', '2']],
  ['701,955', ['701.955']],
  ['700¢\n900 cents', ['700.0', '900.0']],
  ['7\\12', ['700.000000']],
  ['1/1\n\n3 / 2 ! fifth\n', ['3/2']],
])('reads the typed pitches %j', (pitches, notations) => {
  expect(buildNotations({ kind: 'typed', pitches })).toEqual(notations);
});

test.each([
  [{ stepCount: '257' }, 'stepCount', '1 to 256'],
  [{ stepCount: '' }, 'stepCount', '1 to 256'],
  [{ period: '1/2' }, 'period', 'above 1/1'],
  [{ period: '1200' }, 'period', 'cents or a ratio'],
  [{ kind: 'harmonics', firstHarmonic: '8', lastHarmonic: '8' }, 'lastHarmonic', '9 to 264'],
  [{ kind: 'typed', pitches: '5/4\n3//2' }, 'pitches', 'line 2'],
  [{ kind: 'typed', pitches: '5/4,3/2' }, 'pitches', 'comma'],
  [{ kind: 'typed', pitches: ' ' }, 'pitches', 'at least one'],
  [{ kind: 'typed', pitches: '2 '.repeat(257) }, 'pitches', 'at most 256'],
])('refusal %# names its field and cause', (changes, field, text) => {
  expect(build(changes)).toEqual({ field, message: expect.stringContaining(text) });
});
