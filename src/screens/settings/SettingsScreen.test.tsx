import { act, fireEvent, screen } from '@testing-library/react-native';

import { MidiDevicesProvider } from '@/session/midiDevicesContext';
import { renderWithInstrument } from '@dev/testing/renderWithInstrument';
import { createTestInstrument } from '@dev/testing/testInstrument';
import { createTestServices } from '@dev/testing/testServices';

import { loadLicenseCatalog } from './licenseCatalog';
import { SettingsScreen } from './SettingsScreen';

async function renderSettings(editInstrument = (_instrument) => {}) {
  const instrument = createTestInstrument(await createTestServices());
  editInstrument(instrument);
  renderWithInstrument(
    <MidiDevicesProvider>
      <SettingsScreen />
    </MidiDevicesProvider>,
    instrument,
  );
  // Lets the Bluetooth permission arrive.
  await act(async () => {});
}

const press = (testId) => fireEvent.press(screen.getByTestId(testId));

test('switching MPE sets the standard bend range of each mode', async () => {
  await renderSettings();
  press('settings-mpe');
  expect(screen.getByTestId('settings-bend-range-value')).toHaveTextContent('48 st');
  press('settings-mpe');
  expect(screen.getByTestId('settings-bend-range-value')).toHaveTextContent('2 st');
});

test('channel per period is unavailable while MPE is on', async () => {
  await renderSettings();
  press('menu-channelPerPeriod');
  press('settings-mpe');
  expect(screen.getByTestId('menu-channelPerPeriod')).toBeDisabled();
  expect(screen.getByTestId('menu-stepPerKey')).toBeChecked();
});

test('forgetting an offline device removes it', async () => {
  await renderSettings(({ session }) =>
    session.actions.setMidiDevices([{ id: 'a', name: 'Keys', transport: 'usb', isEnabled: true }]),
  );
  press('midi-forget-a');
  expect(screen.getByTestId('midi-empty')).toBeVisible();
});

test('the Bluetooth notice disappears when the user returns with the permission granted', async () => {
  let lifecycleListener;
  await renderSettings(({ services: { standalone } }) => {
    standalone.midiInputs.getBluetoothPermission = jest
      .fn()
      .mockResolvedValueOnce('denied')
      .mockResolvedValue('granted');
    standalone.subscribeToLifecycle = (listener) => {
      lifecycleListener = listener;
      return () => {};
    };
  });
  expect(screen.getByTestId('bluetooth-denied')).toBeVisible();
  await act(async () => lifecycleListener('foreground'));
  expect(screen.queryByTestId('bluetooth-denied')).toBeNull();
});

test.each([
  ['Inter', 'SIL Open Font License'],
  ['Oboe', 'Apache License'],
  ['lucide-react-native', 'Permission to use, copy, modify'],
])('the license catalog has the terms of %s', (name, expectedText) => {
  const { notices, terms } = loadLicenseCatalog();
  expect(terms[notices.find((notice) => notice.name === name).termsIndex]).toContain(expectedText);
});
