import { MessageType } from '@/domain/engine/protocol';

import { createMidiDeviceStore } from './midiDeviceStore';
import { createSessionState } from './sessionState';
import { createSession } from './sessionStore';

const createPort = (id) => ({ id, name: id, transport: 'usb' });

/** Starts with ports a and b connected, and logs the later calls to the platform and the engine. */
function startStore(session = createSession(createSessionState())) {
  const calls = [];
  let portListener;
  const midiInputs = {
    subscribeToPorts: (listener) => {
      portListener = listener;
      return () => {};
    },
    connectPort: (id, sourceIndex) => calls.push(`connect ${id} ${sourceIndex}`),
    disconnectPort: (id) => calls.push(`disconnect ${id}`),
  };
  const engine = {
    sendCommand: (type, sourceIndex) =>
      calls.push(type === MessageType.releaseMidiSource && `release ${sourceIndex}`),
  };
  const store = createMidiDeviceStore(midiInputs, engine, session);
  const stopWatching = store.getState().watchPorts();
  const listPorts = (...ids) => portListener(ids.map(createPort));
  listPorts('a', 'b');
  return {
    initialCalls: calls.splice(0),
    calls,
    listPorts,
    stopWatching,
    session,
    dispatch: store.getState().dispatch,
  };
}

test('each present device is connected to its own source', () => {
  expect(startStore().initialCalls).toEqual(['connect a 0', 'connect b 1']);
});

test('unplugging a device releases its source and no other', () => {
  const { calls, listPorts } = startStore();
  listPorts('a');
  expect(calls).toEqual(['disconnect b', 'release 1']);
});

test('disabling a device releases its source and no other', () => {
  const { calls, dispatch } = startStore();
  dispatch({ type: 'deviceToggled', deviceId: 'a', isEnabled: false });
  expect(calls).toEqual(['disconnect a', 'release 0']);
});

test('a source is released before another device takes it', () => {
  const { calls, listPorts } = startStore();
  listPorts('b', 'c');
  expect(calls).toEqual(['disconnect a', 'release 0', 'connect c 0']);
});

test('a device that the session has disabled is not connected', () => {
  const { session, dispatch } = startStore();
  dispatch({ type: 'deviceToggled', deviceId: 'a', isEnabled: false });
  expect(startStore(session).initialCalls).toEqual(['connect b 0']);
});

test('stopping disconnects every device', () => {
  const { calls, stopWatching } = startStore();
  stopWatching();
  expect(calls).toEqual(['disconnect a', 'release 0', 'disconnect b', 'release 1']);
});
