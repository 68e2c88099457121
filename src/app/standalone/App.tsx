import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';

import type { PageName, RootParams, TabName } from '@/screens/navigation';
import { MidiDevicesProvider } from '@/session/midiDevicesContext';

import { Navigator } from './Navigator';
import { OpenedFiles } from './OpenedFiles';
import { Shell } from './Shell';
import type { AppInstrument } from './startInstrument';
import { TakeNotifications } from './TakeNotifications';
import { InstrumentRoot } from '../InstrumentRoot';
import { NAVIGATION_THEME } from '../ScreenFrame';
import { TAB_NAMES } from '../tabs';

export function App({ instrument }: { instrument: AppInstrument }): ReactElement {
  const navigation = useNavigationContainerRef<RootParams>();
  const [activeScreen, setActiveScreen] = useState<TabName | PageName>(TAB_NAMES[0]);
  const handleStateChange = (): void =>
    setActiveScreen(navigation.getCurrentRoute()?.name as TabName | PageName);

  return (
    <NavigationContainer
      ref={navigation}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onStateChange={handleStateChange}
    >
      <StatusBar style="light" />
      <InstrumentRoot instrument={instrument}>
        <Shell activeScreen={activeScreen} navigation={navigation}>
          <MidiDevicesProvider>
            <Navigator />
          </MidiDevicesProvider>
        </Shell>
        <OpenedFiles services={instrument.services.standalone} />
        <TakeNotifications
          isExportScreenOpen={activeScreen === 'Export'}
          onOpenExport={(takeId) =>
            navigation.navigate('Export', takeId ? { takeId } : undefined, { pop: true })
          }
        />
      </InstrumentRoot>
    </NavigationContainer>
  );
}
