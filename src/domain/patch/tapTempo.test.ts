import { appendTap, computeTappedTempoBpm } from './tapTempo';

const getTempoBpm = (timesMs) => computeTappedTempoBpm(timesMs.reduce(appendTap, []));

test('one tap gives no tempo', () => {
  expect(getTempoBpm([1000])).toBeNull();
});

test('uneven taps give their mean tempo', () => {
  expect(getTempoBpm([0, 620, 1190, 1800])).toBe(100);
});

test('a long pause starts a new series', () => {
  expect(getTempoBpm([0, 500, 1000, 9000, 10000])).toBe(60);
});

test('very fast taps give the highest tempo', () => {
  expect(getTempoBpm([0, 50, 100])).toBe(300);
});
