import Trash2 from 'lucide-react-native/icons/trash-2';

import { useToast } from '@/components/common/Toast';
import type { LibraryPreset, Preset } from '@/domain/presets/preset';
import { useInstrument } from '@/session/instrument';
import { suggestPresetName } from '@/session/presetSaving';
import { insertPreset, setFavorite, setTrashedAt } from '@/storage/presets';

type PresetActions = Record<
  'toggleFavorite' | 'duplicate' | 'moveToTrash' | 'restore',
  (preset: LibraryPreset) => void
>;

/** The row actions that need no question. */
export function usePresetActions(): PresetActions {
  const { library, services } = useInstrument();
  const showToast = useToast();

  function toggleFavorite({ id, isFavorite }: LibraryPreset): void {
    library.write((database) => setFavorite(database, id, !isFavorite));
  }

  function duplicate({ name, tags, patch, tuning }: LibraryPreset): void {
    const copy: Preset = {
      id: services.createUuid(),
      name: suggestPresetName(library, name),
      isFactory: false,
      tags,
      patch,
      tuning,
    };
    if (library.write((database) => insertPreset(database, copy, Date.now())))
      showToast({ message: `“${copy.name}” added to User` });
  }

  function restore({ id, name }: LibraryPreset): void {
    if (library.write((database) => setTrashedAt(database, id, null)))
      showToast({ message: `“${name}” restored` });
  }

  function moveToTrash(preset: LibraryPreset): void {
    if (!library.write((database) => setTrashedAt(database, preset.id, Date.now()))) return;
    showToast({
      icon: Trash2,
      message: `“${preset.name}” moved to Trash`,
      action: { label: 'Undo', onPress: () => restore(preset) },
    });
  }

  return { toggleFavorite, duplicate, moveToTrash, restore };
}
