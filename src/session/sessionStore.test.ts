import { createPatch } from '@/domain/patch/patch';
import { findBuiltInTuning } from '@/domain/tuning/builtInTunings';
import { createUserPreset, USER_TUNING } from '@dev/testing/testPresets';

import { createSessionState, selectPatch, selectSound } from './sessionState';
import { createSession } from './sessionStore';
import { restoreSession, serializeSession } from './storedSession';

const DARK_PRESET = createUserPreset('Dark', { patch: createPatch({ params: { filterCutoffHz: 300 } }) });
const TUNED_PRESET = createUserPreset('Tuned', { tuning: { ...USER_TUNING, referencePitchHz: 432 } });

let actions;
let getState;
const getCutoffHz = () => selectPatch(getState()).params.filterCutoffHz;
const getSound = () => selectSound(getState());

beforeEach(() => {
  const session = createSession(createSessionState());
  actions = session.actions;
  getState = session.store.getState;
});

describe('editing', () => {
  test('marks the sound modified', () => {
    actions.setParameter('filterCutoffHz', 500);
    expect(getSound().isModified).toBe(true);
  });

  test('clamps a value to its range', () => {
    actions.setParameter('filterCutoffHz', 1);
    expect(getCutoffHz()).toBe(20);
  });

  test.each([NaN, 20000])('setting the cutoff to %d changes nothing', (value) => {
    const state = getState();
    actions.setParameter('filterCutoffHz', value);
    expect(getState()).toBe(state);
  });

  test('a host change marks the sound modified with no undo step', () => {
    actions.applyHostValues({ filterCutoffHz: 500 });
    expect([getSound().isModified, getState().undoStack]).toEqual([true, []]);
  });
});

describe('undo', () => {
  test('reverts a whole gesture', () => {
    actions.beginGesture();
    for (const value of [900, 800, 700]) actions.setParameter('filterCutoffHz', value);
    actions.endGesture();
    actions.undo();
    expect(getCutoffHz()).toBe(20000);
  });

  test('recovers an unsaved edit after a preset load', () => {
    actions.setParameter('filterCutoffHz', 500);
    actions.loadPreset(DARK_PRESET);
    actions.undo();
    expect(getCutoffHz()).toBe(500);
  });

  test('recovers the tuning that a preset replaced', () => {
    actions.loadPreset(TUNED_PRESET);
    actions.undo();
    expect([getState().tuning.id, getState().referencePitchHz]).toEqual(['12-tet', 440]);
  });

  test('is reverted by redo', () => {
    actions.setParameter('filterCutoffHz', 500);
    actions.undo();
    actions.redo();
    expect(getCutoffHz()).toBe(500);
  });

  test('is reverted by redo in the slot that was edited, after a switch of slots', () => {
    actions.setParameter('filterCutoffHz', 500);
    actions.selectSlot('B');
    actions.undo();
    actions.redo();
    expect([getState().activeSlot, getCutoffHz()]).toEqual(['A', 500]);
  });

  test.each([DARK_PRESET, TUNED_PRESET])('has one step after $name is loaded twice', (preset) => {
    actions.loadPreset(preset);
    actions.loadPreset(preset);
    expect(getState().undoStack).toHaveLength(1);
  });

  test('past a save shows the sound as modified', () => {
    actions.loadPreset(DARK_PRESET);
    actions.setParameter('filterCutoffHz', 500);
    actions.markSaved(DARK_PRESET);
    actions.undo();
    expect(getSound().isModified).toBe(true);
  });
});

describe('a host value', () => {
  const editResonance = (...values) =>
    values.forEach((value) => actions.setParameter('filterResonance', value));

  test('outlasts several undo steps', () => {
    editResonance(0.1, 0.2, 0.3);
    actions.applyHostValues({ filterCutoffHz: 500 });
    for (let index = 0; index < 3; index++) actions.undo();
    expect(selectPatch(getState()).params).toMatchObject({ filterResonance: 0, filterCutoffHz: 500 });
  });

  test('replaces an older one in earlier steps', () => {
    editResonance(0.1);
    actions.applyHostValues({ filterCutoffHz: 500 });
    editResonance(0.2);
    actions.applyHostValues({ filterCutoffHz: 700 });
    actions.undo();
    actions.undo();
    expect(getCutoffHz()).toBe(700);
  });

  test('does not replace a later edit that undo restores', () => {
    editResonance(0.1);
    actions.applyHostValues({ filterCutoffHz: 500 });
    actions.setParameter('filterCutoffHz', 900);
    editResonance(0.2);
    actions.undo();
    expect(getCutoffHz()).toBe(900);
  });

  test('leaves the other slot unchanged after undo', () => {
    editResonance(0.1);
    actions.applyHostValues({ filterCutoffHz: 500 });
    actions.undo();
    actions.selectSlot('B');
    expect(getCutoffHz()).toBe(20000);
  });

  test('copies no earlier undo step', () => {
    editResonance(0.1, 0.2);
    const [firstStep] = getState().undoStack;
    actions.applyHostValues({ filterCutoffHz: 500 });
    expect(getState().undoStack[0]).toBe(firstStep);
  });
});

describe('A/B', () => {
  test('each slot keeps its own patch', () => {
    actions.setParameter('filterCutoffHz', 500);
    actions.selectSlot('B');
    actions.loadPreset(DARK_PRESET);
    actions.selectSlot('A');
    expect(getCutoffHz()).toBe(500);
  });

  test('copying fills the other slot', () => {
    actions.loadPreset(DARK_PRESET);
    actions.copyToOtherSlot();
    expect(getState().slots.B.name).toBe('Dark');
  });
});

describe('loading a preset', () => {
  test('applies its tuning and reference', () => {
    actions.loadPreset(TUNED_PRESET);
    expect([getState().tuning.name, getState().referencePitchHz]).toEqual(['Triad', 432]);
  });

  test('again applies the tuning that Keep tuning had ignored', () => {
    actions.setTuningKept(true);
    actions.loadPreset(TUNED_PRESET);
    actions.setTuningKept(false);
    actions.loadPreset(TUNED_PRESET);
    expect(getState().tuning.name).toBe('Triad');
  });

  test('that has no tuning keeps the current one', () => {
    actions.setTuning(findBuiltInTuning('19-edo'));
    actions.loadPreset(DARK_PRESET);
    expect(getState().tuning.id).toBe('19-edo');
  });

  test('keeps the current tuning while Keep tuning is on', () => {
    actions.setTuningKept(true);
    actions.loadPreset(TUNED_PRESET);
    expect([getState().tuning.id, getState().referencePitchHz]).toEqual(['12-tet', 440]);
  });
});

test.each([
  [TUNED_PRESET, true],
  [DARK_PRESET, false],
])('a tuning change modifies only a preset that stores a tuning (%#)', (preset, isModified) => {
  actions.loadPreset(preset);
  actions.setReferencePitch(442);
  expect(getSound().isModified).toBe(isModified);
});

test('a stored session restores everything but its history', () => {
  actions.loadPreset(TUNED_PRESET);
  actions.selectSlot('B');
  actions.setHold(true);
  actions.updateSettings({ maxVoices: 6 });
  expect(restoreSession(JSON.parse(serializeSession(getState())))).toEqual({ ...getState(), undoStack: [] });
});
