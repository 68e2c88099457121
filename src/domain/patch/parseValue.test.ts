import fc from 'fast-check';

import { formatValue } from './formatValue';
import { PARAMETER_BY_ID, PARAMETERS } from './parameters';
import { denormalizeValue } from './parameterValue';
import { parseValue } from './parseValue';

test.each([
  ['filterCutoffHz', '1200', 1200],
  ['filterCutoffHz', '1.2k', 1200],
  ['filterCutoffHz', ' 1,2 kHz ', 1200],
  ['filterCutoffHz', '1.2', 1200],
  ['env1AttackSeconds', '5ms', 0.005],
  ['env1AttackSeconds', '2', 2],
  ['env1AttackSeconds', '420', 0.42],
  ['osc1Level', '-20', 0.1],
  ['osc1Level', '50%', 0.5],
  ['osc1Level', 'off', 0],
  ['osc1Pan', '30 L', -0.3],
  ['osc1Pan', '-30', -0.3],
  ['osc1Semitones', '702c', 7.02],
  ['osc1Octave', '1.4', 1],
  ['filterResonance', '42', 0.42],
  ['masterGainDb', '−6 dB', -6],
])('%s typed as "%s" is %d', (id, text, expectedValue) => {
  expect(parseValue(PARAMETER_BY_ID[id], text).value).toBeCloseTo(expectedValue, 9);
});

test.each([
  ['', 'notANumber'],
  ['loud', 'notANumber'],
  ['Infinity', 'notANumber'],
  ['1.2.3', 'unknownUnit'],
  ['300 ms', 'unknownUnit'],
  ['30k', 'outOfRange'],
  ['-440', 'outOfRange'],
])('a cutoff typed as "%s" is refused with %s', (text, error) => {
  expect(parseValue(PARAMETER_BY_ID.filterCutoffHz, text)).toEqual({ error });
});

test('every displayed value parses to a value that is displayed the same', () => {
  const numericParameters = PARAMETERS.filter(({ kind }) => kind === 'continuous' || kind === 'integer');
  fc.assert(
    fc.property(fc.constantFrom(...numericParameters), fc.nat(1000), (parameter, thousandths) => {
      const text = formatValue(parameter, denormalizeValue(parameter, thousandths / 1000));
      expect(formatValue(parameter, parseValue(parameter, text).value)).toBe(text);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
