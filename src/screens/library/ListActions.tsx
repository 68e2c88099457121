import FileDown from 'lucide-react-native/icons/file-down';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { IconButton } from '@/components/common/IconButton';
import { useOpenSheet } from '@/components/common/Overlay';
import { useFilePicker } from '@/components/common/useFilePicker';
import { formatCount } from '@/domain/formatCount';
import { useLibrary } from '@/session/useLibrary';
import { emptyTrash, listPresetIds } from '@/storage/presets';

import { useLibraryTransfer } from './useLibraryTransfer';

export function ImportButton({ onImported }: { onImported: () => void }): ReactElement {
  const { importFiles } = useLibraryTransfer();
  const { openPicker, isReading } = useFilePicker(async (files) => {
    if (await importFiles(files)) onImported();
  });
  return (
    <IconButton
      label="Import sounds"
      icon={FileDown}
      hasBackground
      disabled={isReading}
      testID="import-presets"
      onPress={openPicker}
    />
  );
}

export function EmptyTrashButton(): ReactElement {
  const library = useLibrary();
  const openSheet = useOpenSheet();
  const askForConfirmation = (): void => {
    // The whole trash is emptied, whatever a search shows of it.
    const trashedCount = library.read((database) => listPresetIds(database, 'trash').length, 0);
    openSheet((close) => (
      <ConfirmSheet
        title="Empty trash?"
        message={`${formatCount(trashedCount, 'sound')} will be deleted for good.`}
        confirmLabel="Empty trash"
        onConfirm={() => library.write(emptyTrash)}
        onClose={close}
      />
    ));
  };
  return (
    <Button
      label="Empty trash"
      icon={Trash2}
      testID="empty-trash"
      style={styles.emptyTrashButton}
      onPress={askForConfirmation}
    />
  );
}

const styles = StyleSheet.create({ emptyTrashButton: { alignSelf: 'center' } });
