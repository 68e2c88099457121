import { MessageType, SettingId } from '@/domain/engine/protocol';
import { createUserPreset } from '@dev/testing/testPresets';
import { createEchoEngine } from '@dev/testing/testServices';

import { connectEngine } from './engineSync';
import { createSessionState } from './sessionState';
import { createSession } from './sessionStore';

function collectMessages(act) {
  const engine = createEchoEngine();
  const { store, actions } = createSession(createSessionState());
  connectEngine(engine, store);
  act(actions);
  return engine.messages;
}

test('an edit sends only its parameter', () => {
  expect(collectMessages((actions) => actions.setParameter('filterCutoffHz', 500))).toEqual([
    [MessageType.setParameter, 201, 500, 0],
  ]);
});

test('a preset load is one message', () => {
  const messages = collectMessages((actions) => actions.loadPreset(createUserPreset('Pad')));
  expect(messages.map(([type]) => type)).toEqual([MessageType.setPatch]);
});

test('a macro target is sent as a route with an offset', () => {
  const addTarget = (patch) =>
    patch.macros[0].targets.push({ paramId: 'filterCutoffHz', min: -0.25, max: 0.5 });
  expect(collectMessages((actions) => actions.editPatch(addTarget))).toEqual([
    [MessageType.setRoutes, 9, 201, -0.25, 0.75],
  ]);
});

test('a settings change sends only that setting', () => {
  expect(collectMessages((actions) => actions.updateSettings({ maxVoices: 4 }))).toEqual([
    [MessageType.setSetting, SettingId.maxVoices, 4, 0],
  ]);
});

test("Keep tuning reaches the engine, which loads the host's presets", () => {
  expect(collectMessages((actions) => actions.setTuningKept(true))).toEqual([
    [MessageType.setSetting, SettingId.keepTuning, 1, 0],
  ]);
});
