import { useToast } from '@/components/common/Toast';
import type { ImportFailure } from '@/domain/tuning/importTunings';
import { computeContentKey, type Tuning } from '@/domain/tuning/tuning';
import type { PickedFile } from '@/services/services';
import { useServices } from '@/session/instrument';
import { useLibrary } from '@/session/useLibrary';
import { useSessionActions } from '@/session/useSession';
import { insertTuning, listUserTunings } from '@/storage/tunings';

type ImportFiles = (files: readonly PickedFile[]) => Promise<void>;

/** Separates the tunings to insert from those that the library has, and finds the row of the first. */
function matchLibrary(
  tunings: Tuning[],
  userTunings: Tuning[],
): { newTunings: Tuning[]; firstTuning: Tuning } {
  const tuningsByContent = new Map(userTunings.map((tuning) => [computeContentKey(tuning), tuning]));
  const newTunings: Tuning[] = [];
  for (const tuning of tunings) {
    const contentKey = computeContentKey(tuning);
    if (tuningsByContent.has(contentKey)) continue;
    tuningsByContent.set(contentKey, tuning);
    newTunings.push(tuning);
  }
  return { newTunings, firstTuning: newTunings[0] ?? tuningsByContent.get(computeContentKey(tunings[0])) };
}

function describeImport(tuningCount: number, newCount: number, firstName: string): string {
  if (tuningCount === 1)
    return newCount === 1 ? `Imported “${firstName}”` : `Already in your list as “${firstName}”`;
  if (newCount === 0) return `All ${tuningCount} tunings are already in your list`;
  if (newCount === tuningCount) return `Imported ${newCount} tunings`;
  return `Imported ${newCount} of ${tuningCount} tunings. You already had the rest.`;
}

/**
 * Returns a function that imports .scl and .kbm files and selects the first tuning.
 * Refused files go to `onFailures`; without it, the first one is shown in a toast.
 */
export function useTuningImport(onFailures?: (failures: ImportFailure[]) => void): ImportFiles {
  const { createUuid } = useServices();
  const library = useLibrary();
  const { setTuning } = useSessionActions();
  const showToast = useToast();

  const saveTunings = (tunings: Tuning[]): void => {
    const { newTunings, firstTuning } = matchLibrary(tunings, library.read(listUserTunings, []));
    const isSaved = library.write((database) =>
      newTunings.forEach((tuning) => insertTuning(database, tuning)),
    );
    // The shell reports a failed write. The tuning is still selected, so that it can be played.
    setTuning(firstTuning);
    if (isSaved) showToast({ message: describeImport(tunings.length, newTunings.length, firstTuning.name) });
  };

  return async (files) => {
    const { readTunings } = await import('@/domain/tuning/importTunings');
    const { tunings, failures } = await readTunings(files, createUuid);
    if (tunings.length > 0) saveTunings(tunings);
    if (failures.length === 0) return;
    if (onFailures) onFailures(failures);
    else showToast({ isError: true, message: `${failures[0].fileName}: ${failures[0].message}` });
  };
}
