import { DragTracker } from './dragTracker';

const TRAVEL = 200;

function dragThrough(translations) {
  const tracker = new DragTracker();
  tracker.start(0.5, { translationX: 0, translationY: 0 });
  for (const [translationX, translationY] of translations)
    tracker.move({ translationX, translationY }, TRAVEL);
  return tracker;
}

test.each([
  ['up', [0, -50], 0.75],
  ['down', [0, 50], 0.25],
  ['right', [50, 0], 0.75],
  ['left', [-50, 0], 0.25],
])('a drag %s by a quarter of the travel changes the value by a quarter', (_, translation, expectedValue) => {
  expect(dragThrough([translation]).normalizedValue).toBe(expectedValue);
});

test('sideways drift does not change the value of a vertical drag', () => {
  expect(
    dragThrough([
      [0, -20],
      [60, -20],
    ]).normalizedValue,
  ).toBeCloseTo(0.6, 9);
});

test('far from its axis a drag is ten times finer', () => {
  expect(
    dragThrough([
      [0, -20],
      [100, -20],
      [100, -40],
    ]).normalizedValue,
  ).toBeCloseTo(0.61, 9);
});

test('a drag that overshoots the end responds as soon as it reverses', () => {
  expect(
    dragThrough([
      [0, -300],
      [0, -280],
    ]).normalizedValue,
  ).toBeCloseTo(0.9, 9);
});
