import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { InstrumentRoot } from '@/app/InstrumentRoot';
import type { Size } from '@/domain/geometry';
import type { Instrument } from '@/session/instrument';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const PHONE_SIZE: Size = { width: 393, height: 852 };

export function fireLayout(testId: string, size: Size): void {
  fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } } });
}

/** Renders `element` in the contexts of a screen, for a component test. */
export function renderWithInstrument(
  element: ReactElement,
  instrument: Instrument,
  size: Size = PHONE_SIZE,
): void {
  render(
    <SafeAreaInsetsContext value={NO_INSETS}>
      <NavigationContainer>
        <InstrumentRoot instrument={instrument}>{element}</InstrumentRoot>
      </NavigationContainer>
    </SafeAreaInsetsContext>,
  );
  fireLayout('layout-root', size);
}
