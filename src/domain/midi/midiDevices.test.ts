import fc from 'fast-check';

import {
  getKnownMidiDevices,
  MAX_REMEMBERED_DEVICE_COUNT,
  reduceMidiDevices,
  restoreMidiDevices,
} from './midiDevices';

const createIds = (count) => Array.from({ length: count }, (_, index) => `port${index}`);
const listPorts = (...ids) => ({
  type: 'portsChanged',
  ports: ids.map((id) => ({ id, name: id.toUpperCase(), transport: 'usb' })),
});
const toggleDevice = (deviceId, isEnabled) => ({ type: 'deviceToggled', deviceId, isEnabled });
const forgetDevice = (deviceId) => ({ type: 'deviceForgotten', deviceId });
const replayEvents = (...events) => events.reduce(reduceMidiDevices, []);

test('a new device is enabled and gets a source', () => {
  expect(replayEvents(listPorts('a'))).toEqual([
    { id: 'a', name: 'A', transport: 'usb', isEnabled: true, isPresent: true, sourceIndex: 0 },
  ]);
});

test('an unplugged device stays in the list, offline', () => {
  expect(replayEvents(listPorts('a'), listPorts())).toMatchObject([{ isPresent: false, sourceIndex: null }]);
});

test('a device keeps its source when another one leaves', () => {
  expect(replayEvents(listPorts('a', 'b'), listPorts('b'))[1].sourceIndex).toBe(1);
});

test('a disabled device stays disabled after a restart', () => {
  const knownDevices = getKnownMidiDevices(replayEvents(listPorts('a'), toggleDevice('a', false)));
  expect(reduceMidiDevices(restoreMidiDevices(knownDevices), listPorts('a'))).toMatchObject([
    { isPresent: true, isEnabled: false, sourceIndex: null },
  ]);
});

test('a port that is listed twice is one device', () => {
  expect(replayEvents(listPorts('a', 'a'))).toHaveLength(1);
});

test('a 17th device waits until a source is free', () => {
  const devices = replayEvents(listPorts(...createIds(17)));
  expect(devices[16].sourceIndex).toBeNull();
  expect(reduceMidiDevices(devices, toggleDevice('port3', false))[16].sourceIndex).toBe(3);
});

test('only an offline device can be forgotten', () => {
  const devices = replayEvents(listPorts('a', 'b'), listPorts('b'), forgetDevice('a'), forgetDevice('b'));
  expect(devices).toMatchObject([{ id: 'b' }]);
});

test('a full list forgets its first offline device', () => {
  const [firstId, secondId, ...otherIds] = createIds(MAX_REMEMBERED_DEVICE_COUNT);
  const devices = replayEvents(listPorts(firstId, secondId, ...otherIds), listPorts(firstId, 'new'));
  expect(devices.map((device) => device.id)).toEqual([firstId, ...otherIds, 'new']);
});

test('no two devices share a source after any events', () => {
  const ids = createIds(20);
  const event = fc.oneof(
    fc.shuffledSubarray(ids).map((presentIds) => listPorts(...presentIds)),
    fc.tuple(fc.constantFrom(...ids), fc.boolean()).map(([id, isEnabled]) => toggleDevice(id, isEnabled)),
    fc.constantFrom(...ids).map(forgetDevice),
  );
  fc.assert(
    fc.property(fc.array(event, { maxLength: 30 }), (events) => {
      const indices = replayEvents(...events).flatMap((device) => device.sourceIndex ?? []);
      expect(new Set(indices).size).toBe(indices.length);
    }),
    { seed: 1 },
  );
});
