import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { fireLayout, renderWithInstrument } from '@dev/testing/renderWithInstrument';
import { createTestInstrument } from '@dev/testing/testInstrument';
import { createTestServices } from '@dev/testing/testServices';

import { EditScreen } from './EditScreen';

const Tabs = createBottomTabNavigator();

// The remaining rows mount in later animation frames, which these tests do not need.
jest.useFakeTimers();

/** Opens Edit as "Go to control" does, and returns the navigator's navigation object. */
async function goToControl(target) {
  let navigation;
  function AnatomyScreen(props) {
    navigation = props.navigation;
    return <Text>Cards</Text>;
  }
  renderWithInstrument(
    <Tabs.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Anatomy" component={AnatomyScreen} />
      <Tabs.Screen name="Edit" component={EditScreen} />
    </Tabs.Navigator>,
    createTestInstrument(await createTestServices()),
  );
  act(() => navigation.navigate('Edit', { target }));
  fireLayout('edit-screen', { width: 393, height: 520 });
  return navigation;
}

test('opening Edit renders the first two cards only', async () => {
  await goToControl(undefined);
  expect(screen.getAllByTestId(/^card-/).map(({ props }) => props.testID)).toEqual([
    'card-osc1',
    'card-osc2',
  ]);
});

test('a target selects the chip of its card', async () => {
  await goToControl({ parameterId: 'unisonBlend' });
  expect(screen.getByTestId('chip-unison')).toBeChecked();
});

test('the back button returns to Anatomy', async () => {
  const navigation = await goToControl({ parameterId: 'osc1Level' });
  fireEvent.press(screen.getByTestId('back-to-anatomy'));
  expect(navigation.isFocused()).toBe(true);
});

test('the outline is gone after leaving Edit and returning', async () => {
  const navigation = await goToControl({ parameterId: 'osc1Level' });
  act(() => navigation.navigate('Anatomy'));
  act(() => navigation.navigate('Edit', undefined, { merge: true }));
  expect(screen.queryByTestId('highlight-osc1Level')).toBeNull();
});
