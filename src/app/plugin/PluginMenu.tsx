import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { useOpenSheet } from '@/components/common/Overlay';
import { Sheet } from '@/components/common/Sheet';
import { InstrumentSettings } from '@/screens/settings/InstrumentSettings';

import { HeaderMenu } from '../header/HeaderMenu';

const SETTINGS_TITLE = 'Settings for this track';

/** The header menu, with the settings that each instance saves in its host's project. */
export function PluginMenu(): ReactElement {
  const openSheet = useOpenSheet();
  const openSettings = (): void =>
    openSheet((close) => (
      <Sheet title={SETTINGS_TITLE} testID="plugin-settings" onClose={close}>
        <InstrumentSettings isFlat />
      </Sheet>
    ));
  return (
    <HeaderMenu
      extraItems={[{ id: 'settings', label: SETTINGS_TITLE, icon: Settings, onPress: openSettings }]}
    />
  );
}
