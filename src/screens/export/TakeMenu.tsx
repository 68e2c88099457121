import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { IconButton } from '@/components/common/IconButton';
import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { RenameSheet } from '@/components/common/RenameSheet';
import { useToast } from '@/components/common/Toast';
import { getTakeNameError, type Take } from '@/domain/take/take';
import { useLibrary } from '@/session/useLibrary';
import { useRecorderState, useTakeControllers } from '@/session/useTakes';
import { deleteTake, renameTake } from '@/storage/takes';

/** The button and the sheets that rename and delete a take. */
export function TakeMenu({ take: { id, name } }: { take: Take }): ReactElement {
  const library = useLibrary();
  const { recorder } = useTakeControllers();
  const isUnsaved = useRecorderState((state) =>
    state.unsavedRecordings.some((recording) => recording.id === id),
  );
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const submitName = (newName: string): string | null => {
    const error = getTakeNameError(newName);
    if (error !== null) return error;
    return library.write((database) => renameTake(database, id, newName))
      ? null
      : 'The name couldn’t be saved.';
  };
  const confirmDeletion = (): void => {
    // An unsaved take may have a stored checkpoint, whose deletion may fail as its write did.
    const write = isUnsaved ? library.writeSilently : library.write;
    if (!write((database) => deleteTake(database, id)) && !isUnsaved) return;
    recorder.discardRecording(id);
    library.refresh();
    showToast({ icon: Trash, message: `“${name}” deleted` });
  };
  const items: MenuItem[] = [
    {
      id: 'rename',
      label: 'Rename',
      icon: Pencil,
      isDisabled: isUnsaved,
      onPress: () => setOpenSheet('rename'),
    },
    {
      id: 'delete',
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    },
  ];

  return (
    <>
      <IconButton
        label={`Actions for ${name}`}
        icon={Ellipsis}
        testID="take-menu"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && <MenuSheet title={name} items={items} onClose={closeSheet} />}
      {openSheet === 'rename' && (
        <RenameSheet title="Rename take" name={name} onRename={submitName} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title="Delete this take?"
          message={`“${name}” will be deleted for good. Files that you exported from it are not affected.`}
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
