import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';

import { Sheet } from '@/components/common/Sheet';
import { InstrumentSettings } from '@/screens/settings/InstrumentSettings';

import { HeaderMenu } from '../header/HeaderMenu';

/** The header menu, with the settings that each instance saves in its host's project. */
export function PluginMenu(): ReactElement {
  const [areSettingsOpen, setAreSettingsOpen] = useState(false);
  return (
    <>
      <HeaderMenu
        extraItems={[
          {
            id: 'settings',
            label: 'Settings for this track',
            icon: Settings,
            onPress: () => setAreSettingsOpen(true),
          },
        ]}
      />
      {areSettingsOpen && (
        <Sheet
          title="Settings for this track"
          testID="plugin-settings"
          onClose={() => setAreSettingsOpen(false)}
        >
          <InstrumentSettings isFlat />
        </Sheet>
      )}
    </>
  );
}
