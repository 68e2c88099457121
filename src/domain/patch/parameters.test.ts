import { readFileSync } from 'node:fs';

import { PARAMETERS } from './parameters';
import { denormalizeValue, normalizeValue } from './parameterValue';

test('exactly 95 parameters are automatable', () => {
  expect(PARAMETERS.filter((parameter) => parameter.automatable)).toHaveLength(95);
});

test.each(['id', 'address', 'name'])('each parameter has a unique %s', (key) => {
  expect(new Set(PARAMETERS.map((parameter) => parameter[key])).size).toBe(PARAMETERS.length);
});

test('ids, addresses, ranges and option order are those that stored data relies on', () => {
  const rows = PARAMETERS.map(({ address, id, min, max, options }) =>
    [address, id, `${min}..${max}`, ...options.map((option) => option.id)].join(' '),
  );
  const releasedRows = readFileSync(`${__dirname}/fixtures/released-parameters.txt`, 'utf8')
    .trim()
    .split('\n');
  expect(rows).toEqual(releasedRows);
});

test.each(PARAMETERS)('normalizing $id is reversible', (parameter) => {
  expect(denormalizeValue(parameter, normalizeValue(parameter, parameter.default))).toBeCloseTo(
    parameter.default,
    6,
  );
});
