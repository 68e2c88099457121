import { createMidiInputs } from './midiInputs';

const KEYS = {
  handle: '1/0',
  deviceKey: 'acme/keys',
  portNumber: 0,
  name: 'Keys',
  transport: 'usb',
  isUmp: false,
};
const CONNECTION_ID = 7;

function setUp() {
  let notifyChange;
  const device = {
    listMidiPorts: jest.fn(async () => []),
    openMidiPort: jest.fn(async () => {}),
    closeMidiPort: jest.fn(async () => {}),
    getBluetoothPermission: jest.fn(),
    requestBluetoothPermission: jest.fn(),
    presentBluetoothPairing: jest.fn(),
    addListener: (_name, listener) => (notifyChange = listener),
  };
  const binding = { openMidiConnection: jest.fn(() => CONNECTION_ID), closeMidiConnection: jest.fn() };
  const inputs = createMidiInputs(device, binding);
  const reports = [];
  inputs.subscribeToPorts((ports) => reports.push(ports));

  /** Returns the list that the subscriber ends up with. */
  async function setDevicePorts(...devicePorts) {
    device.listMidiPorts.mockResolvedValue(devicePorts);
    notifyChange();
    await new Promise(setImmediate);
    return reports.at(-1);
  }
  return { device, binding, inputs, reports, setDevicePorts };
}

describe('port list', () => {
  test('a device keeps its id when it returns under another handle', async () => {
    const { setDevicePorts } = setUp();
    const firstPorts = await setDevicePorts(KEYS);
    await setDevicePorts();
    expect(await setDevicePorts({ ...KEYS, handle: '2/0' })).toEqual(firstPorts);
  });

  test('a device replugged between two listings is reported as absent first', async () => {
    const { reports, setDevicePorts } = setUp();
    const ports = await setDevicePorts(KEYS);
    await setDevicePorts({ ...KEYS, handle: '2/0' });
    expect(reports.slice(-2)).toEqual([[], ports]);
  });

  test('identical devices and further ports get distinct names', async () => {
    const ports = await setUp().setDevicePorts(
      KEYS,
      { ...KEYS, handle: '1/1', portNumber: 1 },
      { ...KEYS, handle: '2/0' },
    );
    expect(ports.map(({ name }) => name)).toEqual(['Keys', 'Keys Port 2', 'Keys (2)']);
  });

  test('a device keeps its id when its twin is unplugged', async () => {
    const { setDevicePorts } = setUp();
    const twin = { ...KEYS, handle: '2/0' };
    const [, twinPort] = await setDevicePorts(KEYS, twin);
    expect(await setDevicePorts(twin)).toEqual([twinPort]);
  });
});

describe('connections', () => {
  test('a device with both protocols is opened as MIDI 2.0', async () => {
    const { device, inputs, setDevicePorts } = setUp();
    const ports = await setDevicePorts(KEYS, { ...KEYS, handle: '2/0', isUmp: true });
    for (const { id } of ports) inputs.connectPort(id, 3);
    expect(device.openMidiPort.mock.calls).toEqual([['2/0', CONNECTION_ID]]);
  });

  test('disconnecting an unplugged device closes its connection before returning', async () => {
    const { binding, inputs, setDevicePorts } = setUp();
    const [{ id }] = await setDevicePorts(KEYS);
    inputs.connectPort(id, 3);
    await setDevicePorts();
    inputs.disconnectPort(id);
    expect(binding.closeMidiConnection).toHaveBeenCalledWith(CONNECTION_ID);
  });
});

test.each([
  { before: 'undetermined', answer: 'granted', permission: 'granted', requestCount: 1, sheetCount: 1 },
  { before: 'undetermined', answer: 'denied', permission: 'denied', requestCount: 1, sheetCount: 0 },
  { before: 'granted', answer: null, permission: 'granted', requestCount: 0, sheetCount: 1 },
  { before: 'unsupported', answer: null, permission: 'unsupported', requestCount: 0, sheetCount: 0 },
])('pairing with permission $before and answer $answer', async ({ before, answer, ...expectedOutcome }) => {
  const { device, inputs } = setUp();
  device.getBluetoothPermission.mockResolvedValue(before);
  device.requestBluetoothPermission.mockResolvedValue(answer);
  expect({
    permission: await inputs.pairBluetoothDevice(),
    requestCount: device.requestBluetoothPermission.mock.calls.length,
    sheetCount: device.presentBluetoothPairing.mock.calls.length,
  }).toEqual(expectedOutcome);
});
