import fc from 'fast-check';

import { findKeyAt, getKeyCenter, KEYBOARD_LAYOUTS } from './geometry';
import { planKeyboard } from './keyboardPlan';
import { createKeyboardScale } from './keyboardScale';
import { findBuiltInTuning } from '../tuning/builtInTunings';
import { createLabels } from '../tuning/labels';

const PORTRAIT = { width: 381, height: 340 };
const SMALL_PORTRAIT = { width: 344, height: 222 };
const LANDSCAPE = { width: 730, height: 250 };
const TABLET = { width: 1060, height: 440 };
const MINI = { width: 381, height: 72 };

function createEqualScale(stepCount, periodCents = 1200) {
  const degreeCents = Array.from(
    { length: stepCount },
    (_, index) => ((index + 1) * periodCents) / stepCount,
  );
  return createKeyboardScale({ degreeCents, labels: createLabels({ degreeCents, mapping: null }) });
}

const getScale = (id) => createKeyboardScale(findBuiltInTuning(id));
const plan = (scale, size, choice = {}) =>
  planKeyboard(scale, size, { layout: null, octaveCount: null, isMini: false, ...choice });
const listKeys = (...args) => plan(...args).createGeometry(0).keys;
const findKey = (keys, step) => keys.find((key) => key.step === step);

describe('any scale, layout, span and size', () => {
  const keyboards = fc
    .record({
      stepCount: fc.oneof(fc.integer({ min: 1, max: 53 }), fc.integer({ min: 1, max: 256 })),
      size: fc.record({
        width: fc.integer({ min: 280, max: 1300 }),
        height: fc.integer({ min: 72, max: 700 }),
      }),
      layout: fc.constantFrom(null, ...KEYBOARD_LAYOUTS),
      octaveCount: fc.integer({ min: 2, max: 4 }),
    })
    .map(({ stepCount, size, layout, octaveCount }) => {
      const { createGeometry, stripHeight } = plan(createEqualScale(stepCount), size, {
        layout,
        octaveCount,
      });
      return {
        createGeometry,
        keyCount: stepCount * octaveCount,
        width: size.width,
        height: size.height - stripHeight,
      };
    });
  const assertProperty = (predicate, numRuns = 120) =>
    fc.assert(fc.property(keyboards, fc.double({ min: 0, max: 1, noNaN: true }), predicate), {
      seed: 31,
      numRuns,
    });

  test('every step of the span is visible at some scroll position', () => {
    assertProperty(({ createGeometry, keyCount }) => {
      const lastIndex = Math.max(1, createGeometry(0).scrollPositionCount - 1);
      const steps = new Set();
      for (let index = 0; index <= lastIndex; index++) {
        createGeometry(index / lastIndex).keys.forEach(({ step }) => steps.add(step));
      }
      return steps.size === keyCount;
    }, 30);
  });

  test('every key lies within the keyboard', () => {
    assertProperty(({ createGeometry, width, height }, fraction) =>
      createGeometry(fraction).keys.every(
        (key) => Math.min(key.x, key.y, width - key.x - key.width, height - key.y - key.height) > -0.001,
      ),
    );
  });

  test('no key is smaller than 19 points', () => {
    assertProperty(({ createGeometry }, fraction) =>
      createGeometry(fraction).keys.every((key) => Math.min(key.width, key.height) >= 19),
    );
  });

  test('a touch low on a key hits that key', () => {
    assertProperty(({ createGeometry }, fraction) => {
      const { keys } = createGeometry(fraction);
      return keys.every(
        (key) => findKeyAt(keys, { x: getKeyCenter(key).x, y: key.y + key.height * 0.8 }) === key,
      );
    }, 40);
  });
});

describe('automatic choice', () => {
  test.each([
    ['12-tet', 'piano'],
    ['31-edo', 'piano'],
    ['hirajoshi', 'steps'],
    ['bohlen-pierce', 'steps'],
  ])('%s opens in the %s layout', (id, layout) => {
    expect(plan(getScale(id), PORTRAIT).layout).toBe(layout);
  });

  test('53-EDO opens in the hex layout on a tablet', () => {
    expect(plan(createEqualScale(53), TABLET).layout).toBe('hex');
  });

  test('a tablet shows more octaves than a phone', () => {
    expect([PORTRAIT, TABLET].map((size) => plan(getScale('31-edo'), size).octaveCount)).toEqual([2, 4]);
  });

  test('only a scale whose keys would be too small gets a scroll strip', () => {
    expect([31, 256].map((stepCount) => plan(createEqualScale(stepCount), PORTRAIT).stripHeight > 0)).toEqual(
      [false, true],
    );
  });

  test('a 256-step tuning on a tablet scrolls instead of showing all 512 keys', () => {
    expect(listKeys(createEqualScale(256), TABLET).length).toBeLessThanOrEqual(256);
  });

  test('the scroll strip on the smallest phone is 44 points high', () => {
    expect(plan(getScale('31-edo'), SMALL_PORTRAIT).stripHeight).toBe(44);
  });

  test('Piano is ignored for a scale without seven naturals', () => {
    expect(plan(getScale('slendro'), PORTRAIT, { layout: 'piano' }).layout).toBe('steps');
  });

  test('a period of 100 cents repeats twelve times per octave', () => {
    expect(listKeys(createEqualScale(1, 100), PORTRAIT, { octaveCount: 2 })).toHaveLength(24);
  });

  test.each([0, -1200])('a period of %d cents has keys', (periodCents) => {
    expect(listKeys(createEqualScale(5, periodCents), PORTRAIT).length).toBeGreaterThanOrEqual(10);
  });
});

describe('Piano', () => {
  test('the steps between C and D in 31-EDO ascend upward in one stack', () => {
    const keys = listKeys(getScale('31-edo'), PORTRAIT);
    const stack = keys.filter((key) => key.step < 31 && key.x === findKey(keys, 1).x);
    expect(stack.sort((first, second) => second.y - first.y).map(({ step }) => step)).toEqual([1, 2, 3, 4]);
  });

  test.each([
    [2, PORTRAIT, 31],
    [4, PORTRAIT, 44],
    [2, SMALL_PORTRAIT, 33],
    [4, LANDSCAPE, 39],
  ])('%d octaves of 31-EDO in %j have no key lower than %d points', (octaveCount, size, minHeight) => {
    const heights = listKeys(getScale('31-edo'), size, { octaveCount }).map(({ height }) => height);
    expect(Math.min(...heights)).toBeGreaterThanOrEqual(minHeight);
  });

  test('a raised key takes the touch from the long key below it', () => {
    const keys = listKeys(getScale('12-tet'), PORTRAIT);
    expect(findKeyAt(keys, getKeyCenter(findKey(keys, 1))).step).toBe(1);
  });

  test('a mini keyboard in 31-EDO keeps the naturals, C♯, E♭, F♯, G♯ and B♭', () => {
    const steps = listKeys(getScale('31-edo'), MINI, { isMini: true }).map(({ step }) => step);
    expect(steps.sort((first, second) => first - second)).toEqual([
      0, 2, 5, 8, 10, 13, 15, 18, 20, 23, 26, 28,
    ]);
  });
});

describe('Hex', () => {
  test.each([
    ['19-edo', 3],
    ['24-edo', null],
    ['31-edo', 5],
  ])('in %s, each direction is one interval everywhere', (id, wholeToneStepCount) => {
    const keys = listKeys(getScale(id), LANDSCAPE, { layout: 'hex', octaveCount: 2 });
    const intervalsByDirection = new Map();
    for (const key of keys) {
      for (const other of keys) {
        if (Math.abs(Math.hypot((other.x - key.x) / key.width, (other.y - key.y) / key.height) - 1) > 0.01)
          continue;
        const direction = Math.atan2(other.y - key.y, other.x - key.x).toFixed(3);
        intervalsByDirection.set(
          direction,
          new Set(intervalsByDirection.get(direction)).add(other.step - key.step),
        );
      }
    }
    const intervalSets = [...intervalsByDirection.values()];
    expect(intervalSets.map(({ size }) => size)).toEqual([1, 1, 1, 1, 1, 1]);
    if (wholeToneStepCount) expect(intervalSets).toContainEqual(new Set([wholeToneStepCount]));
  });

  test('a touch far from every hexagon hits nothing', () => {
    expect(
      findKeyAt(listKeys(getScale('31-edo'), LANDSCAPE, { layout: 'hex' }), { x: -100, y: 0 }),
    ).toBeNull();
  });
});

describe('Steps', () => {
  test('a degree keeps its column in every octave', () => {
    const keys = listKeys(getScale('31-edo'), PORTRAIT, { layout: 'steps' });
    expect(findKey(keys, 18 + 31).x).toBe(findKey(keys, 18).x);
  });
});
