import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import type { PluginServices } from '@/services/services';
import { createHostSession } from '@/session/hostSession';
import { connectHost } from '@/session/hostSync';
import { createInstrument } from '@/session/instrument';
import { createLibrary } from '@/session/library';

import { PluginNavigator } from './PluginNavigator';
import { InstrumentRoot } from '../InstrumentRoot';
import { NAVIGATION_THEME } from '../ScreenFrame';

/** The view of one audio unit instance. Its session lives in the engine's state, never in the database. */
export function PluginApp({ services }: { services: PluginServices }): ReactElement {
  const [instrument] = useState(() =>
    createInstrument(
      services,
      createLibrary(services.database),
      createHostSession(services.pluginHost.readSnapshot()),
    ),
  );
  useEffect(() => connectHost(services, instrument.session), [services, instrument]);

  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <InstrumentRoot instrument={instrument}>
        <PluginNavigator />
      </InstrumentRoot>
    </NavigationContainer>
  );
}
