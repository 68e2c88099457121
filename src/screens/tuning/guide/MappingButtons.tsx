import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { useOpenSheet } from '@/components/common/Overlay';
import { useToast } from '@/components/common/Toast';
import { useFilePicker } from '@/components/common/useFilePicker';
import { createValidTuning, type Tuning } from '@/domain/tuning/tuning';
import { deriveTuningName } from '@/domain/tuning/tuningName';
import type { PickedFile } from '@/services/services';
import { useInstrument, useServices } from '@/session/instrument';
import { useLibrary } from '@/session/useLibrary';
import { useSessionActions } from '@/session/useSession';
import { insertTuning, updateTuning } from '@/storage/tunings';

import { ImportFailureSheet } from '../ImportFailureSheet';

interface MappingButtonsProps {
  tuning: Tuning;
  /** Otherwise a mapping goes to a new copy of the tuning. */
  isEditable: boolean;
  /** Called after the copy is saved and selected. */
  onCopy: (copy: Tuning) => void;
}

/** Adds, replaces or removes a tuning's .kbm. */
export function MappingButtons({ tuning, isEditable, onCopy }: MappingButtonsProps): ReactElement {
  const { createUuid } = useServices();
  const { store } = useInstrument().session;
  const library = useLibrary();
  const { setTuning } = useSessionActions();
  const showToast = useToast();
  const openSheet = useOpenSheet();

  const saveChange = (changedTuning: Tuning): boolean => {
    const isSaved = library.write((database) => updateTuning(database, changedTuning));
    if (isSaved && store.getState().tuning.id === changedTuning.id) setTuning(changedTuning);
    return isSaved;
  };

  const saveCopy = (copy: Tuning): void => {
    if (!library.write((database) => insertTuning(database, copy))) return;
    setTuning(copy);
    onCopy(copy);
    showToast({ message: `Saved with the mapping as “${copy.name}”` });
  };

  const addMapping = async ([file]: PickedFile[]): Promise<void> => {
    const { readMapping } = await import('@/domain/tuning/importTunings');
    const source = isEditable
      ? tuning
      : { ...tuning, id: createUuid(), name: deriveTuningName(`${tuning.name} + ${file.name}`) };
    const result = await readMapping(source, file);
    if ('message' in result) openSheet((close) => <ImportFailureSheet failures={[result]} onClose={close} />);
    else if (!isEditable) saveCopy(result);
    else if (saveChange(result)) showToast({ message: `Mapped with “${file.name}”` });
  };
  const { openPicker, isReading } = useFilePicker(addMapping);

  const removeMapping = (): void => {
    if (!saveChange(createValidTuning({ ...tuning, kbmText: null }))) return;
    showToast({ message: 'Mapping removed', action: { label: 'Undo', onPress: () => saveChange(tuning) } });
  };

  return (
    <>
      <Button
        label={tuning.mapping ? 'Replace .kbm' : 'Add a .kbm mapping'}
        icon={FileDown}
        disabled={isReading}
        testID="add-mapping"
        onPress={openPicker}
      />
      {tuning.mapping && isEditable && (
        <Button label="Remove mapping" testID="remove-mapping" onPress={removeMapping} />
      )}
    </>
  );
}
