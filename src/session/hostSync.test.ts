import { readFileSync } from 'node:fs';

import { MessageType } from '@/domain/engine/protocol';
import { FACTORY_PRESETS } from '@/domain/presets/factoryPresets';
import { findBuiltInTuning } from '@/domain/tuning/builtInTunings';
import { loadWasmModule } from '@dev/engine/nodeEngine';
import { HostedInstance } from '@dev/host/hostedInstance';
import { measurePitchHz } from '@dev/testing/audioAnalysis';
import { createUserPreset } from '@dev/testing/testPresets';

import { createHostSession } from './hostSession';
import { connectHost } from './hostSync';
import { selectPatch, selectSound } from './sessionState';
import { createSession } from './sessionStore';

const CUTOFF_ADDRESS = 201;
const wasm = loadWasmModule();
const createInstance = () => new HostedInstance(wasm, 48000);

function openView(instance) {
  const session = createSession(createHostSession(instance.pluginHost.readSnapshot()));
  return {
    actions: session.actions,
    getState: session.store.getState,
    close: connectHost(instance, session),
  };
}

function reopenProject(instance) {
  const restoredInstance = createInstance();
  restoredInstance.restoreState(instance.saveState());
  return restoredInstance;
}

function measureKeyHz(instance, key) {
  const [left, right] = [new Float32Array(48000), new Float32Array(48000)];
  instance.engine.sendMessage([MessageType.midiBytes, 0, 0x90, key, 100]);
  instance.liveEngine.render(left, right);
  return measurePitchHz(left);
}

test('a new instance has the first factory preset, unmodified', () => {
  expect(selectSound(openView(createInstance()).getState())).toMatchObject({
    name: FACTORY_PRESETS[0].name,
    isModified: false,
  });
});

test('a reopened project has the whole session', () => {
  const instance = createInstance();
  const { actions, getState } = openView(instance);
  actions.loadPreset(FACTORY_PRESETS[1]);
  actions.setParameter('filterResonance', 0.123);
  actions.selectSlot('B');
  actions.setTuning(findBuiltInTuning('19-edo'));
  actions.updateSettings({ mpeEnabled: true, bendRangeSemitones: 24, maxVoices: 8 });
  expect(openView(reopenProject(instance)).getState()).toEqual({ ...getState(), undoStack: [] });
});

test('automation moves the session and marks it modified, with no undo step', () => {
  const instance = createInstance();
  const { getState } = openView(instance);
  instance.automate(CUTOFF_ADDRESS, 500);
  expect(getState()).toMatchObject({
    slots: { A: { isModified: true, patch: { params: { filterCutoffHz: 500 } } } },
    undoStack: [],
  });
});

describe('after an edit and then automation', () => {
  function editAndAutomate() {
    const instance = createInstance();
    const view = openView(instance);
    view.actions.setParameter('filterResonance', 0.123);
    instance.automate(CUTOFF_ADDRESS, 500);
    return { instance, ...view };
  }

  test("undo reverts the edit and keeps the host's value", () => {
    const { actions, getState } = editAndAutomate();
    actions.undo();
    expect(selectPatch(getState()).params).toEqual({
      ...FACTORY_PRESETS[0].patch.params,
      filterCutoffHz: 500,
    });
  });

  test("redo keeps the host's latest value", () => {
    const { instance, actions, getState } = editAndAutomate();
    actions.undo();
    instance.automate(CUTOFF_ADDRESS, 700);
    actions.redo();
    expect(selectPatch(getState()).params).toMatchObject({ filterResonance: 0.123, filterCutoffHz: 700 });
  });

  test('undo of a preset load restores the previous sound without later automation', () => {
    const { instance, actions, getState } = editAndAutomate();
    actions.loadPreset(FACTORY_PRESETS[1]);
    instance.automate(CUTOFF_ADDRESS, 700);
    actions.undo();
    expect(selectPatch(getState()).params.filterCutoffHz).toBe(500);
  });
});

test('automation is not reported back to the host', () => {
  const instance = createInstance();
  openView(instance);
  instance.automate(CUTOFF_ADDRESS, 500);
  expect(instance.recordedEdits).toEqual([]);
});

test('automation with the view closed is in the saved state', () => {
  const instance = createInstance();
  const view = openView(instance);
  view.actions.setParameter('filterCutoffHz', 900);
  view.close();
  instance.automate(CUTOFF_ADDRESS, 500);
  expect(selectPatch(openView(reopenProject(instance)).getState()).params.filterCutoffHz).toBe(500);
});

test('a drag is reported as touch, values and release', () => {
  const instance = createInstance();
  const { actions } = openView(instance);
  actions.beginGesture();
  for (const value of [900, 800]) actions.setParameter('filterCutoffHz', value);
  actions.endGesture();
  expect(instance.recordedEdits.map(({ phase, value }) => [phase, value])).toEqual([
    ['touch', 900],
    ['value', 800],
    ['release', 800],
  ]);
});

describe('during a drag', () => {
  function startDrag() {
    const instance = createInstance();
    const view = openView(instance);
    view.actions.beginGesture();
    view.actions.setParameter('filterCutoffHz', 800);
    return { instance, ...view };
  }

  test("the host's value does not move the control", () => {
    const { instance, getState } = startDrag();
    instance.automate(CUTOFF_ADDRESS, 500);
    expect(selectPatch(getState()).params.filterCutoffHz).toBe(800);
  });

  test("the host's value does not outlast the release", () => {
    const { instance, actions } = startDrag();
    instance.automate(CUTOFF_ADDRESS, 500);
    actions.endGesture();
    expect(selectPatch(openView(reopenProject(instance)).getState()).params.filterCutoffHz).toBe(800);
  });

  test("a preset from the host's menu releases the parameter", () => {
    const { instance } = startDrag();
    instance.selectFactoryPreset(1);
    expect(instance.recordedEdits.at(-1).phase).toBe('release');
  });
});

test("a preset from the host's menu ends a tuning preview in the engine", () => {
  const saveAfterPreview = (previewTuning) => {
    const instance = createInstance();
    const { actions } = openView(instance);
    actions.setTuning(findBuiltInTuning('24-edo'));
    actions.setPreviewTuning(previewTuning);
    instance.selectFactoryPreset(FACTORY_PRESETS.findIndex(({ tuning }) => tuning === null));
    return instance.saveState();
  };
  expect(saveAfterPreview(findBuiltInTuning('19-edo'))).toEqual(saveAfterPreview(null));
});

test('closing the view during a drag releases the parameter', () => {
  const instance = createInstance();
  const { actions, close } = openView(instance);
  actions.beginGesture();
  actions.setParameter('filterCutoffHz', 900);
  close();
  expect(instance.recordedEdits.at(-1).phase).toBe('release');
});

test("presets from the host's menu show their name and the latest tuning when the view opens", () => {
  const instance = createInstance();
  const tunedIndex = FACTORY_PRESETS.findIndex(({ tuning }) => tuning !== null);
  const untunedIndex = FACTORY_PRESETS.findIndex(({ tuning }) => tuning === null);
  instance.selectFactoryPreset(tunedIndex);
  instance.selectFactoryPreset(untunedIndex);
  expect(openView(reopenProject(instance)).getState()).toMatchObject({
    slots: { A: { name: FACTORY_PRESETS[untunedIndex].name, isModified: false } },
    tuning: { id: FACTORY_PRESETS[tunedIndex].tuning.id },
  });
});

test("Keep tuning applies to a preset from the host's menu", () => {
  const instance = createInstance();
  const { actions, getState } = openView(instance);
  actions.setTuning(findBuiltInTuning('12-tet'));
  actions.setTuningKept(true);
  instance.selectFactoryPreset(FACTORY_PRESETS.findIndex(({ tuning }) => tuning?.id === '31-edo'));
  expect(getState().tuning.id).toBe('12-tet');
});

test('a keyboard mapping restores with no library and no view', () => {
  const readCase = (fileName) => readFileSync(`src/domain/tuning/fixtures/${fileName}`, 'utf8');
  const tuning = {
    id: 'imported',
    name: 'JI',
    sclText: readCase('ji12.scl'),
    kbmText: readCase('c_256.kbm'),
    sourceFile: null,
    referencePitchHz: 440,
  };
  const instance = createInstance();
  openView(instance).actions.loadPreset(createUserPreset('Mapped', { tuning }));
  expect(measureKeyHz(reopenProject(instance), 60)).toBeCloseTo(256, 1);
});

test('corrupt state leaves the session unchanged', () => {
  const instance = createInstance();
  const { actions, getState } = openView(instance);
  actions.loadPreset(FACTORY_PRESETS[1]);
  const state = getState();
  instance.restoreState(createInstance().saveState().slice(0, -1));
  expect(getState()).toBe(state);
});

test('a version 1 session opens whole', () => {
  const instance = createInstance();
  instance.restoreState(readFileSync(`${__dirname}/fixtures/host-state-v1.bin`));
  expect(openView(instance).getState()).toMatchObject({
    slots: { A: { name: 'Café Pad', patch: { params: { filterCutoffHz: 800 } } } },
    tuning: { name: 'Triad' },
    referencePitchHz: 432,
    settings: { maxVoices: 8 },
  });
});
