import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { IconButton } from '@/components/common/IconButton';
import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { useOpenSheet } from '@/components/common/Overlay';
import { RenameSheet } from '@/components/common/RenameSheet';
import { useToast } from '@/components/common/Toast';
import { exportMapping, exportScale, type ExportedFile } from '@/domain/tuning/exportTuning';
import type { Tuning } from '@/domain/tuning/tuning';
import { validateTuningName } from '@/domain/tuning/tuningName';
import { useServices } from '@/session/instrument';
import { useLibrary } from '@/session/useLibrary';
import { useSessionActions } from '@/session/useSession';
import { deleteTuning, updateTuning } from '@/storage/tunings';

interface TuningMenuProps {
  tuning: Tuning;
  onDeleted?: () => void;
}

/** Rename, share and delete, for one of the user's own tunings. */
export function TuningMenu({ tuning, onDeleted }: TuningMenuProps): ReactElement {
  const { files } = useServices();
  const library = useLibrary();
  const { renameTuning } = useSessionActions();
  const showToast = useToast();
  const openSheet = useOpenSheet();

  const submitName = (name: string): string | null => {
    const error = validateTuningName(name);
    if (error !== null) return error;
    if (!library.write((database) => updateTuning(database, { ...tuning, name })))
      return 'The name couldn’t be saved. Try again.';
    renameTuning(tuning.id, name);
    return null;
  };

  const openRenameSheet = (): void =>
    openSheet((close) => (
      <RenameSheet title="Rename tuning" name={tuning.name} onRename={submitName} onClose={close} />
    ));

  const shareFile = ({ fileName, text }: ExportedFile): void => {
    // With text/plain, some Android apps append .txt to the name.
    files.shareText(fileName, text, 'application/octet-stream').catch((error: unknown) => {
      console.warn(`Sharing fileName=${fileName} failed`, error);
      showToast({ isError: true, message: 'The file couldn’t be shared. Try again.' });
    });
  };

  const confirmDeletion = (): void => {
    if (!library.write((database) => deleteTuning(database, tuning.id))) return;
    onDeleted?.();
    showToast({ message: `Deleted “${tuning.name}”`, icon: Trash });
  };

  const openDeletionSheet = (): void =>
    openSheet((close) => (
      <ConfirmSheet
        title={`Delete “${tuning.name}”?`}
        message="It leaves your list. Sounds that were saved with it keep their tuning."
        confirmLabel="Delete"
        onConfirm={confirmDeletion}
        onClose={close}
      />
    ));

  const mappingFile = exportMapping(tuning);
  const items: MenuItem[] = [
    { id: 'rename', label: 'Rename', icon: Pencil, onPress: openRenameSheet },
    { id: 'share-scl', label: 'Share as .scl', icon: Share, onPress: () => shareFile(exportScale(tuning)) },
    ...(mappingFile
      ? [
          {
            id: 'share-kbm',
            label: 'Share its .kbm mapping',
            icon: Share,
            onPress: () => shareFile(mappingFile),
          },
        ]
      : []),
    { id: 'delete', label: 'Delete', icon: Trash, isDestructive: true, onPress: openDeletionSheet },
  ];

  return (
    <IconButton
      label={`Actions for ${tuning.name}`}
      icon={Ellipsis}
      testID="tuning-menu"
      onPress={() => openSheet((close) => <MenuSheet title={tuning.name} items={items} onClose={close} />)}
    />
  );
}
