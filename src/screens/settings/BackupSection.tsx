import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';

import { MenuRow } from '@/components/common/MenuSheet';
import { useFilePicker } from '@/components/common/useFilePicker';

import { SettingsSection } from './SettingsSection';
import { useLibraryTransfer } from '../library/useLibraryTransfer';

export function BackupSection(): ReactElement {
  const { shareBackup, importFiles } = useLibraryTransfer();
  const { openPicker, isReading } = useFilePicker(importFiles);
  return (
    <SettingsSection title="Library">
      <MenuRow
        id="back-up"
        label="Back up library"
        description="Your sounds and tunings stay on this device, and cloud backup is off. Keep a copy somewhere safe."
        icon={Archive}
        onPress={shareBackup}
      />
      <MenuRow
        id="restore-backup"
        label="Restore from a backup"
        description="Adds what is missing. Nothing is replaced."
        icon={ArchiveRestore}
        isDisabled={isReading}
        onPress={openPicker}
      />
    </SettingsSection>
  );
}
