import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { useLayoutClass } from '@/components/common/LayoutRoot';
import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { PromptSheet } from '@/components/common/PromptSheet';
import { RenameSheet } from '@/components/common/RenameSheet';
import { getNameError, getTagsError, parseTags, type LibraryPreset } from '@/domain/presets/preset';
import { useLibrary } from '@/session/useLibrary';
import { useSessionActions } from '@/session/useSession';
import { deleteTrashedPreset, updatePreset, type PresetChanges } from '@/storage/presets';

import { useLibraryTransfer } from './useLibraryTransfer';
import { usePresetActions } from './usePresetActions';

export interface OpenPresetSheet {
  kind: 'menu' | 'rename' | 'tags' | 'delete';
  preset: LibraryPreset;
}

interface PresetSheetsProps {
  sheet: OpenPresetSheet;
  onChange: (sheet: OpenPresetSheet | null) => void;
}

function useMenuItems({ sheet: { preset }, onChange }: PresetSheetsProps): MenuItem[] {
  const { duplicate, moveToTrash, restore } = usePresetActions();
  const { sharePreset } = useLibraryTransfer();
  const openSheet = (kind: OpenPresetSheet['kind']) => (): void => onChange({ kind, preset });

  if (preset.trashedAt !== null) {
    return [
      { id: 'restore', label: 'Restore', icon: Undo2, onPress: () => restore(preset) },
      {
        id: 'delete-for-good',
        label: 'Delete for good',
        icon: Trash2,
        isDestructive: true,
        onPress: openSheet('delete'),
      },
    ];
  }
  const commonItems: MenuItem[] = [
    { id: 'duplicate', label: 'Duplicate', icon: Copy, onPress: () => duplicate(preset) },
    { id: 'share', label: 'Share as a file', icon: Share, onPress: () => void sharePreset(preset) },
  ];
  if (preset.isFactory) return commonItems;
  return [
    { id: 'rename', label: 'Rename', icon: Pencil, onPress: openSheet('rename') },
    { id: 'tags', label: 'Edit tags', icon: Tag, onPress: openSheet('tags') },
    ...commonItems,
    {
      id: 'delete',
      label: 'Move to Trash',
      icon: Trash2,
      isDestructive: true,
      onPress: () => moveToTrash(preset),
    },
  ];
}

/** A row's menu, and the sheets that it leads to. */
export function PresetSheets(props: PresetSheetsProps): ReactElement {
  const { kind, preset } = props.sheet;
  const library = useLibrary();
  const { renamePreset } = useSessionActions();
  const { isShort } = useLayoutClass();
  const menuItems = useMenuItems(props);
  const close = (): void => props.onChange(null);

  function saveChanges(changes: PresetChanges): string | null {
    return library.write((database) => updatePreset(database, preset.id, changes, Date.now()))
      ? null
      : 'Not saved. Try again.';
  }
  function submitName(name: string): string | null {
    const error = getNameError(name) ?? saveChanges({ name });
    if (error === null) renamePreset(preset.id, name);
    return error;
  }
  function submitTags(text: string): string | null {
    const tags = parseTags(text);
    return getTagsError(tags) ?? saveChanges({ tags });
  }

  switch (kind) {
    case 'menu':
      return <MenuSheet hasTwoColumns={isShort} title={preset.name} items={menuItems} onClose={close} />;
    case 'rename':
      return <RenameSheet title="Rename sound" name={preset.name} onRename={submitName} onClose={close} />;
    case 'tags':
      return (
        <PromptSheet
          title="Edit tags"
          label="Tags"
          hint="With commas between them: Pad, warm, slow"
          selectTextOnFocus={false}
          autoCapitalize="none"
          initialValue={preset.tags.join(', ')}
          confirmLabel="Save"
          onSubmit={submitTags}
          onClose={close}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          title="Delete for good?"
          message={`“${preset.name}” can’t be restored afterwards.`}
          confirmLabel="Delete"
          onConfirm={() => library.write((database) => deleteTrashedPreset(database, preset.id))}
          onClose={close}
        />
      );
  }
}
