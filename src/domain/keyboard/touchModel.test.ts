import { getKeyCenter } from './geometry';
import { GLIDE_DEAD_ZONE } from './glide';
import { planKeyboard } from './keyboardPlan';
import { createKeyboardScale } from './keyboardScale';
import {
  MIN_VELOCITY,
  movePointers,
  pressPointers,
  releasePointers,
  sendStylusPressure,
  settleTouches,
  VERTICAL_DEAD_ZONE,
  VERTICAL_TRAVEL,
} from './touchModel';
import { MessageType } from '../engine/protocol';
import { findBuiltInTuning } from '../tuning/builtInTunings';

const { noteOn, noteOff, noteBend, notePressure, noteSlide } = MessageType;
const KEY_WIDTH = 50;
const HEIGHT = 200;

/** Two octaves in one row. Pointer 0 is the default finger. */
function createKeyboard({ tuningId = '12-tet', layout = 'piano', touchMode = 'glide', firstStep = 0 } = {}) {
  const scale = findBuiltInTuning(tuningId);
  const size = { width: 14 * KEY_WIDTH, height: HEIGHT };
  const geometry = planKeyboard(createKeyboardScale(scale), size, { layout, octaveCount: 2 }).createGeometry(
    0,
  );
  const commands = [];
  let lastNoteId = 0;
  const sendCommand = (...command) => commands.push(command);
  const context = { geometry, scale, firstStep, touchMode, sendCommand, createNoteId: () => ++lastNoteId };
  let touches = [];
  return {
    commands,
    geometry,
    listValues: (type) => commands.filter((command) => command[0] === type).map((command) => command[2]),
    press: (x, y, id = 0, isStylus = false) =>
      (touches = pressPointers(context, touches, [{ id, x, y }], isStylus)),
    move: (x, y, id = 0) => (touches = movePointers(context, touches, [{ id, x, y }])),
    release: (id = 0) => (touches = releasePointers(context, touches, [id])),
    setStylusPressure: (pressure) => sendStylusPressure(context, touches, pressure),
    rest: (durationMs) => {
      for (let timeMs = 0; timeMs < durationMs; timeMs += 16) touches = settleTouches(context, touches, 16);
    },
  };
}

describe('notes', () => {
  test('each finger starts and ends its own note', () => {
    const keyboard = createKeyboard();
    keyboard.press(25, HEIGHT, 0);
    keyboard.press(225, HEIGHT, 1);
    keyboard.release(0);
    expect(keyboard.commands).toEqual([
      [noteOn, 1, 0, 1],
      [noteOn, 2, 7, 1],
      [noteOff, 1, 0, 0],
    ]);
  });

  test('the first step transposes every key', () => {
    const keyboard = createKeyboard({ firstStep: -12 });
    keyboard.press(75, HEIGHT);
    expect(keyboard.listValues(noteOn)).toEqual([-10]);
  });

  test('velocity rises from the top of a key to its bottom', () => {
    const keyboard = createKeyboard();
    [0, HEIGHT / 2, HEIGHT].forEach((y, id) => keyboard.press(10, y, id));
    expect(keyboard.commands.map((command) => command[3])).toEqual(
      [MIN_VELOCITY, (MIN_VELOCITY + 1) / 2, 1].map((velocity) => expect.closeTo(velocity, 9)),
    );
  });

  test('a reused pointer id ends the note whose release was lost', () => {
    const keyboard = createKeyboard();
    keyboard.press(25, HEIGHT);
    keyboard.press(75, HEIGHT);
    expect(keyboard.commands[1]).toEqual([noteOff, 1, 0, 0]);
  });

  test('a touch outside the keys sends nothing', () => {
    const keyboard = createKeyboard();
    keyboard.press(-5, 0);
    keyboard.move(25, 100);
    keyboard.release();
    expect(keyboard.commands).toEqual([]);
  });
});

describe('glide', () => {
  test('movement within the dead zone does not bend', () => {
    const keyboard = createKeyboard();
    keyboard.press(25, 180);
    keyboard.move(25 + GLIDE_DEAD_ZONE, 180);
    expect(keyboard.listValues(noteBend)).toEqual([]);
  });

  test('pitch rises without a jump, across the dead zone and after settling', () => {
    const keyboard = createKeyboard();
    keyboard.press(25, 180);
    for (let x = 27; x <= 225; x += 2) {
      keyboard.move(x, 180);
      if (x === 85) keyboard.rest(400);
    }
    const bends = [0, ...keyboard.listValues(noteBend)];
    expect(Math.max(...bends.slice(1).map((cents, index) => Math.abs(cents - bends[index])))).toBeLessThan(
      20,
    );
  });

  test.each([
    ['12-tet', 2, 400],
    ['12-tet', 3, 500],
    ['31-edo', 4, (18 * 1200) / 31],
    ['just-5-limit', 2, 1200 * Math.log2(5 / 4)],
    ['12-tet', -1, -100],
  ])('in %s, resting near the key %d from C settles at %d cents', (tuningId, keyCount, expectedCents) => {
    const keyboard = createKeyboard({ tuningId });
    keyboard.press(25, 180);
    keyboard.move(25 + keyCount * KEY_WIDTH + 3, 180);
    keyboard.rest(400);
    expect(keyboard.listValues(noteBend).at(-1)).toBeCloseTo(expectedCents, 6);
  });

  test('on Hex, the distance to the octave key glides one period', () => {
    const keyboard = createKeyboard({ tuningId: 'bohlen-pierce', layout: 'hex' });
    const [start, end] = [0, 13].map((step) => getKeyCenter(keyboard.geometry.keys[step]));
    keyboard.press(start.x, start.y);
    keyboard.move(end.x, end.y);
    keyboard.rest(400);
    expect(keyboard.listValues(noteBend).at(-1)).toBeCloseTo(1200 * Math.log2(3), 4);
  });

  test('a note released between steps ends on the nearest one', () => {
    const keyboard = createKeyboard();
    keyboard.press(25, 180);
    keyboard.move(83, 180);
    keyboard.release();
    expect(keyboard.commands.slice(-2)).toEqual([
      [noteBend, 1, 200, 0],
      [noteOff, 1, 0, 0],
    ]);
  });

  test('vertical movement across other keys changes neither note nor pitch', () => {
    const keyboard = createKeyboard({ tuningId: '31-edo' });
    keyboard.press(45, 190);
    keyboard.move(45, 5);
    expect(keyboard.commands.map(([type]) => type)).toEqual([noteOn, noteSlide]);
  });
});

describe('retrigger', () => {
  test('crossing to another key starts its note, then ends the previous one', () => {
    const keyboard = createKeyboard({ touchMode: 'retrigger' });
    keyboard.press(25, HEIGHT);
    keyboard.move(45, HEIGHT);
    keyboard.move(55, HEIGHT);
    expect(keyboard.commands.slice(1)).toEqual([
      [noteOn, 2, 2, 1],
      [noteOff, 1, 0, 0],
    ]);
  });
});

describe('expression', () => {
  const halfTravel = VERTICAL_DEAD_ZONE + VERTICAL_TRAVEL / 2;

  test('moving up raises slide to at most 1', () => {
    const keyboard = createKeyboard();
    keyboard.press(10, 180);
    keyboard.move(10, 180 - halfTravel);
    keyboard.move(10, -500);
    expect(keyboard.listValues(noteSlide)).toEqual([0.5, 1]);
  });

  test('moving down raises pressure, and moving back up clears it', () => {
    const keyboard = createKeyboard();
    keyboard.press(10, 100);
    keyboard.move(10, 100 + halfTravel);
    keyboard.move(10, 100 - halfTravel);
    expect(keyboard.listValues(notePressure)).toEqual([0.5, 0]);
  });

  test('a stylus takes pressure from its sensor alone', () => {
    const keyboard = createKeyboard();
    keyboard.press(10, 100, 0, true);
    keyboard.move(10, 190);
    keyboard.setStylusPressure(0.8);
    expect(keyboard.listValues(notePressure)).toEqual([0.8]);
  });
});
